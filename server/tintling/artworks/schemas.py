"""The sync payload, format version 1."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, PlainSerializer, StringConstraints, WithJsonSchema

from tintling.line_art.page import Page
from tintling.schemas import ApiModel


def format_timestamp(timestamp: datetime) -> str:
    """Format like JavaScript's `toISOString`, because the app sorts timestamps as text."""
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime, PlainSerializer(format_timestamp), WithJsonSchema({"type": "string", "format": "date-time"})
]
Revision = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class RecordContent(ApiModel):
    """The timestamps come from a phone's clock. They order the library and never decide a conflict."""

    version: Literal[1]
    created_at: Timestamp
    updated_at: Timestamp


class ArtworkContent(RecordContent):
    title: str = Field(min_length=1, max_length=60)
    source: Literal["text", "voice", "doodle", "photo", "template", "character"]
    status: Literal["draft", "finished"]
    template_id: str | None = Field(max_length=200)
    character_id: UUID | None
    page: Page
    operation_log: str = Field(description="The text of operations.jsonl. The server does not parse it.")


class CharacterContent(RecordContent):
    name: str = Field(min_length=1, max_length=30)
    traits: list[str] = Field(max_length=5)
    description: str
    sheet_artwork_id: UUID | None


class StoryPage(ApiModel):
    artwork_id: UUID
    caption: str = Field(max_length=140)


class StoryContent(RecordContent):
    title: str
    character_ids: list[UUID]
    pages: list[StoryPage]


class RecordUpload(ApiModel):
    base_revision: Revision | None = Field(description="The revision that was edited, or null for a new record.")
    revision: Revision = Field(description="Made by the app, so that a repeated request is recognized.")
    content: RecordContent


class ArtworkUpload(RecordUpload):
    content: ArtworkContent


class CharacterUpload(RecordUpload):
    content: CharacterContent


class StoryUpload(RecordUpload):
    content: StoryContent


class RecordRevision(ApiModel):
    id: UUID
    revision: str


class ArtworkResponse(RecordRevision):
    content: ArtworkContent


class CharacterResponse(RecordRevision):
    content: CharacterContent


class StoryResponse(RecordRevision):
    content: StoryContent


class RecordChange(RecordRevision):
    is_deleted: bool


class ChangeList(ApiModel):
    changes: list[RecordChange] = Field(description="The records changed after `cursor`, oldest change first.")
    cursor: int = Field(description="The `cursor` of the next request.")
    has_more: bool
