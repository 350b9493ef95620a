from datetime import datetime

from pydantic import Field

from tintling.schemas import ApiModel, UserText


class VerifyReceiptRequest(ApiModel):
    receipt: UserText | None = Field(default=None, description="The store's receipt, or null to read the status.")


class ProStatusResponse(ApiModel):
    is_pro: bool
    pro_expires_at: datetime | None
