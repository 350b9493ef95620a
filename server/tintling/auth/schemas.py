from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, StringConstraints

from tintling.schemas import ApiModel

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as Europe/Paris")
    return time_zone


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class AnonymousUserRequest(ApiModel):
    time_zone: TimeZone


class AnonymousUserResponse(ApiModel):
    user_id: UUID
    token: str


class EmailCodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class AccountUpdate(ApiModel):
    time_zone: TimeZone | None = None
    tracking_allowed: bool | None = None


class AccountResponse(ApiModel):
    """The user that the token is bound to. `email` is null for an anonymous user."""

    id: UUID
    email: str | None
    time_zone: str
    tracking_allowed: bool
    is_pro: bool
    pro_expires_at: datetime | None
    created_at: datetime
