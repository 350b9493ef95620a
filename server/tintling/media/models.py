from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Field, SQLModel

UPLOAD_BUCKET = "uploads"
UPLOAD_RETENTION = timedelta(hours=24)


class Upload(SQLModel, table=True):
    """A photo, doodle or character sheet that a generation can take as its input image."""

    __tablename__ = "uploads"

    key: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
