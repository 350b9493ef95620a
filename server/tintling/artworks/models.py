"""Tables for the synced library: artworks, characters and stories."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, String, Text
from sqlmodel import Field, SQLModel


class RecordKind(StrEnum):
    ARTWORK = "artwork"
    CHARACTER = "character"
    STORY = "story"


class SyncedLibrary(SQLModel, table=True):
    """An account's running totals. Every write locks this row, so sequence numbers commit in order."""

    __tablename__ = "synced_libraries"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    last_sequence: int = Field(default=0, sa_type=BigInteger)
    byte_count: int = Field(default=0, sa_type=BigInteger)


class SyncedRecord(SQLModel, table=True):
    """The latest revision of a record, or its tombstone, which has no content."""

    __tablename__ = "synced_records"
    __table_args__ = (Index("ix_synced_records_changes", "user_id", "kind", "sequence"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    kind: RecordKind = Field(primary_key=True, sa_type=String)
    id: UUID = Field(primary_key=True)
    revision: str
    sequence: int = Field(default=0, sa_type=BigInteger)
    is_deleted: bool = False
    # JSON text, which PostgreSQL compresses and stores out of line. No query looks inside it.
    content: str = Field(default="", sa_type=Text)
    byte_count: int = 0
