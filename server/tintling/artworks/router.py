from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tintling.artworks import schemas, service
from tintling.artworks.errors import ArtworkTooLargeError
from tintling.artworks.models import RecordKind
from tintling.auth.dependencies import SignedInUser
from tintling.body_limits import limit_body_size
from tintling.database import DatabaseSession
from tintling.rate_limits.dependencies import limit_per_token
from tintling.rate_limits.service import RateLimit

# High enough for the first upload of a library of 1,000 artworks.
UPLOAD_RATE_LIMIT = RateLimit("sync_uploads", 2000, timedelta(minutes=10))

Cursor = Annotated[int, Query(ge=0, lt=2**53)]
BaseRevision = Annotated[schemas.Revision, Query(alias="baseRevision")]

router = APIRouter(tags=["sync"])


@router.get("/artworks")
async def list_artwork_changes(user: SignedInUser, session: DatabaseSession, cursor: Cursor = 0) -> schemas.ChangeList:
    return await service.list_changes(session, user.id, RecordKind.ARTWORK, cursor)


@router.get("/artworks/{artwork_id}")
async def get_artwork(artwork_id: UUID, user: SignedInUser, session: DatabaseSession) -> schemas.ArtworkResponse:
    record = await service.get_record(session, user.id, RecordKind.ARTWORK, artwork_id)
    return schemas.ArtworkResponse.model_validate(record)


@router.put("/artworks/{artwork_id}/sync", dependencies=[limit_per_token(UPLOAD_RATE_LIMIT)])
@limit_body_size(service.MAX_ARTWORK_SIZE_BYTES, ArtworkTooLargeError)
async def sync_artwork(
    artwork_id: UUID, body: schemas.ArtworkUpload, user: SignedInUser, session: DatabaseSession
) -> schemas.RecordRevision:
    return await service.save_record(session, user.id, RecordKind.ARTWORK, artwork_id, body)


@router.delete("/artworks/{artwork_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_artwork(
    artwork_id: UUID, base_revision: BaseRevision, user: SignedInUser, session: DatabaseSession
) -> None:
    await service.delete_record(session, user.id, RecordKind.ARTWORK, artwork_id, base_revision)


@router.get("/characters")
async def list_character_changes(
    user: SignedInUser, session: DatabaseSession, cursor: Cursor = 0
) -> schemas.ChangeList:
    return await service.list_changes(session, user.id, RecordKind.CHARACTER, cursor)


@router.get("/characters/{character_id}")
async def get_character(character_id: UUID, user: SignedInUser, session: DatabaseSession) -> schemas.CharacterResponse:
    record = await service.get_record(session, user.id, RecordKind.CHARACTER, character_id)
    return schemas.CharacterResponse.model_validate(record)


@router.put("/characters/{character_id}/sync", dependencies=[limit_per_token(UPLOAD_RATE_LIMIT)])
async def sync_character(
    character_id: UUID, body: schemas.CharacterUpload, user: SignedInUser, session: DatabaseSession
) -> schemas.RecordRevision:
    return await service.save_record(session, user.id, RecordKind.CHARACTER, character_id, body)


@router.delete("/characters/{character_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_character(
    character_id: UUID, base_revision: BaseRevision, user: SignedInUser, session: DatabaseSession
) -> None:
    await service.delete_record(session, user.id, RecordKind.CHARACTER, character_id, base_revision)


@router.get("/stories")
async def list_story_changes(user: SignedInUser, session: DatabaseSession, cursor: Cursor = 0) -> schemas.ChangeList:
    return await service.list_changes(session, user.id, RecordKind.STORY, cursor)


@router.get("/stories/{story_id}")
async def get_story(story_id: UUID, user: SignedInUser, session: DatabaseSession) -> schemas.StoryResponse:
    record = await service.get_record(session, user.id, RecordKind.STORY, story_id)
    return schemas.StoryResponse.model_validate(record)


@router.put("/stories/{story_id}/sync", dependencies=[limit_per_token(UPLOAD_RATE_LIMIT)])
@limit_body_size(service.MAX_STORY_SIZE_BYTES)
async def sync_story(
    story_id: UUID, body: schemas.StoryUpload, user: SignedInUser, session: DatabaseSession
) -> schemas.RecordRevision:
    return await service.save_record(session, user.id, RecordKind.STORY, story_id, body)


@router.delete("/stories/{story_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_story(
    story_id: UUID, base_revision: BaseRevision, user: SignedInUser, session: DatabaseSession
) -> None:
    await service.delete_record(session, user.id, RecordKind.STORY, story_id, base_revision)
