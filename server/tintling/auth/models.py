"""Tables for users, their bearer tokens and their pending sign-in codes."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlmodel import Field, SQLModel


class User(SQLModel, table=True):
    """An account, or an anonymous user while `email` is None."""

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(default=None, unique=True)
    time_zone: str
    created_at: datetime
    pro_expires_at: datetime | None = None
    tracking_allowed: bool = False
    usage_day: date
    usage_resets_at: datetime
    # The part of `usage_day`'s count that was copied from an account at sign-out. A merge does not add it again.
    inherited_usage_count: int = 0

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > datetime.now(UTC)

    def advance_usage_day(self, now: datetime) -> None:
        """Start a new usage day only if `usage_resets_at` has passed, so changing `time_zone` ends no day early."""
        if now < self.usage_resets_at:
            return
        local_day = now.astimezone(ZoneInfo(self.time_zone)).date()
        self.usage_day = max(local_day, self.usage_day + timedelta(days=1))
        self.usage_resets_at = get_day_end(self.usage_day, self.time_zone)
        self.inherited_usage_count = 0


class AccessToken(SQLModel, table=True):
    """One device's credential. Signing in and out changes `user_id` and keeps the token."""

    __tablename__ = "access_tokens"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime


class EmailCode(SQLModel, table=True):
    """The sign-in code that a token requested last. Only that token can redeem it."""

    __tablename__ = "email_codes"

    token_hash: str = Field(primary_key=True, foreign_key="access_tokens.token_hash", ondelete="CASCADE")
    # A keyed hash of the email address and the code together, so that neither is stored.
    code_hash: str
    expires_at: datetime
    attempt_count: int = 0


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the midnight that ends `day` in `time_zone`, in UTC."""
    return datetime.combine(day + timedelta(days=1), time.min, ZoneInfo(time_zone)).astimezone(UTC)


def build_user(time_zone: str) -> User:
    """Return an unsaved anonymous user whose usage day is today in `time_zone`."""
    now = datetime.now(UTC)
    today = now.astimezone(ZoneInfo(time_zone)).date()
    return User(time_zone=time_zone, created_at=now, usage_day=today, usage_resets_at=get_day_end(today, time_zone))
