from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Upload(SQLModel, table=True):
    """A photo, doodle or character sheet that a generation can take as its input image."""

    __tablename__ = "uploads"

    key: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
