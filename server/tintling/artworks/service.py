"""Revisioned storage of whole records, the same for every `RecordKind`."""

import json
from typing import Any
from uuid import UUID

from pydantic_core import PydanticSerializationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.artworks.errors import RevisionConflictError, StorageLimitReachedError
from tintling.artworks.models import RecordKind, SyncedLibrary, SyncedRecord
from tintling.artworks.schemas import ChangeList, RecordChange, RecordContent, RecordRevision, RecordUpload
from tintling.errors import NotFoundError, ValidationFailedError

MAX_ARTWORK_SIZE_BYTES = 16 * 1024 * 1024
MAX_STORY_SIZE_BYTES = 256 * 1024
MAX_LIBRARY_SIZE_BYTES = 1024 * 1024 * 1024
CHANGE_PAGE_SIZE = 200


async def list_changes(session: AsyncSession, user_id: UUID, kind: RecordKind, cursor: int) -> ChangeList:
    """Return one page of changes. It is an index range scan that reads no content."""
    statement = (
        select(SyncedRecord.id, SyncedRecord.revision, SyncedRecord.sequence, SyncedRecord.is_deleted)
        .where(SyncedRecord.user_id == user_id, SyncedRecord.kind == kind, SyncedRecord.sequence > cursor)
        .order_by(col(SyncedRecord.sequence))
        .limit(CHANGE_PAGE_SIZE)
    )
    rows = (await session.exec(statement)).all()
    return ChangeList(
        changes=[RecordChange.model_validate(row) for row in rows],
        cursor=max((sequence for _, _, sequence, _ in rows), default=cursor),
        has_more=len(rows) == CHANGE_PAGE_SIZE,
    )


async def get_record(session: AsyncSession, user_id: UUID, kind: RecordKind, record_id: UUID) -> dict[str, Any]:
    record = await session.get(SyncedRecord, (user_id, kind, record_id))
    if record is None or record.is_deleted:
        raise NotFoundError
    return {"id": record.id, "revision": record.revision, "content": json.loads(record.content)}


async def save_record(
    session: AsyncSession, user_id: UUID, kind: RecordKind, record_id: UUID, upload: RecordUpload
) -> RecordRevision:
    """Store `upload` if it is based on the current revision. Repeating the latest upload changes nothing."""
    content = serialize_content(upload.content)
    library, record = await lock_record(session, user_id, kind, record_id)
    if record is None:
        if upload.base_revision is not None:
            raise NotFoundError
        record = SyncedRecord(user_id=user_id, kind=kind, id=record_id, revision=upload.revision)
        session.add(record)
    elif record.is_deleted or record.revision not in (upload.base_revision, upload.revision):
        raise RevisionConflictError
    elif record.revision == upload.revision:
        return RecordRevision.model_validate(record)

    record.revision = upload.revision
    replace_content(library, record, content)
    await session.commit()
    return RecordRevision.model_validate(record)


async def delete_record(
    session: AsyncSession, user_id: UUID, kind: RecordKind, record_id: UUID, base_revision: str
) -> None:
    """Replace a record with a tombstone if `base_revision` is current. Deleting a tombstone changes nothing."""
    library, record = await lock_record(session, user_id, kind, record_id)
    if record is None:
        raise NotFoundError
    if record.is_deleted:
        return
    if record.revision != base_revision:
        raise RevisionConflictError
    record.is_deleted = True
    replace_content(library, record, "")
    await session.commit()


async def lock_record(
    session: AsyncSession, user_id: UUID, kind: RecordKind, record_id: UUID
) -> tuple[SyncedLibrary, SyncedRecord | None]:
    """Lock the user's library, then read the record without its content."""
    await session.exec(insert(SyncedLibrary).values(user_id=user_id).on_conflict_do_nothing())
    library = await session.get_one(SyncedLibrary, user_id, with_for_update=True)
    without_content = defer(SyncedRecord.content)  # type: ignore[arg-type]
    return library, await session.get(SyncedRecord, (user_id, kind, record_id), options=[without_content])


def serialize_content(content: RecordContent) -> str:
    try:
        return content.model_dump_json(by_alias=True)
    except PydanticSerializationError:
        raise ValidationFailedError("`content` contains an unpaired surrogate.") from None


def replace_content(library: SyncedLibrary, record: SyncedRecord, content: str) -> None:
    """Set the record's content, account for its size and move it to the end of the change list."""
    added_byte_count = len(content.encode()) - record.byte_count
    if added_byte_count > 0 and library.byte_count + added_byte_count > MAX_LIBRARY_SIZE_BYTES:
        raise StorageLimitReachedError
    library.byte_count += added_byte_count
    library.last_sequence += 1
    record.content = content
    record.byte_count += added_byte_count
    record.sequence = library.last_sequence
