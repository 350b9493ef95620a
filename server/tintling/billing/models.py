from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Purchase(SQLModel, table=True):
    """A verified subscription. One subscription has a row for each user who presented its receipt."""

    __tablename__ = "purchases"

    transaction_id: str = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE", index=True)
    plan_id: str
    expires_at: datetime
    verified_at: datetime
