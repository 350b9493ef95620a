"""Stores uploads, and reads a user's uploads and generated pages."""

from datetime import UTC, datetime
from pathlib import PurePath
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.errors import NotFoundError, UnauthorizedError
from tintling.generations.results import RESULT_BUCKET, find_generation_by_result_key
from tintling.line_art.errors import ImageDecodingError
from tintling.media.encoding import reencode_image
from tintling.media.errors import UploadNotFoundError, convert_decoding_error
from tintling.media.models import UPLOAD_BUCKET, UPLOAD_RETENTION, Upload
from tintling.media.storage import MediaStorage
from tintling.resources import Resources

MEDIA_TYPES_BY_SUFFIX = {".json": "application/json", ".jpg": "image/jpeg", ".png": "image/png"}


def get_media_type(key: str) -> str:
    return MEDIA_TYPES_BY_SUFFIX[PurePath(key).suffix]


async def create_upload(resources: Resources, *, user_id: UUID, content: bytes) -> Upload:
    try:
        image = await resources.process_pool.run_task(reencode_image, content)
    except ImageDecodingError as error:
        raise convert_decoding_error(error) from None

    key = f"{uuid4().hex}.{image.extension}"
    upload = Upload(key=key, user_id=user_id, expires_at=datetime.now(UTC) + UPLOAD_RETENTION)
    await resources.media_storage.write_file(UPLOAD_BUCKET, key, image.content)
    try:
        async with resources.session_factory.begin() as session:
            session.add(upload)
    except IntegrityError:
        await resources.media_storage.delete_files(UPLOAD_BUCKET, [key])
        raise UnauthorizedError("The user was deleted during the upload.") from None
    return upload


async def check_upload_owner(session: AsyncSession, *, user_id: UUID, key: str) -> None:
    """Also locks the row, so that the retention job leaves it alone until the transaction ends."""
    upload = await session.get(Upload, key, with_for_update=True)
    if upload is None or upload.user_id != user_id:
        raise UploadNotFoundError()


async def restart_upload_retention(session: AsyncSession, key: str) -> None:
    await session.exec(update(Upload).where(col(Upload.key) == key).values(expires_at=func.now() + UPLOAD_RETENTION))


async def read_media(session: AsyncSession, media_storage: MediaStorage, *, user_id: UUID, key: str) -> bytes:
    generation = await find_generation_by_result_key(session, key)
    upload = None if generation else await session.get(Upload, key)
    record = generation or upload
    if record is None or record.user_id != user_id:
        raise NotFoundError()
    try:
        return await media_storage.read_file(RESULT_BUCKET if generation else UPLOAD_BUCKET, key)
    except FileNotFoundError:
        raise NotFoundError() from None
