"""Accepts the receipts that the app's FakeBilling issues."""

from pydantic import AwareDatetime, Field, ValidationError

from tintling.billing.errors import InvalidReceiptError
from tintling.billing.verifier import VerifiedReceipt
from tintling.schemas import ApiModel, UserText


class FakeReceipt(ApiModel):
    transaction_id: UserText = Field(min_length=1, max_length=200)
    plan_id: UserText = Field(min_length=1, max_length=200)
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            fields = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            raise InvalidReceiptError() from None
        return VerifiedReceipt(fields.transaction_id, fields.plan_id, fields.expires_at)
