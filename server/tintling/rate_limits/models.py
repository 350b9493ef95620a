from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """The requests of one subject against one limit, in a window that starts at the first of them."""

    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
