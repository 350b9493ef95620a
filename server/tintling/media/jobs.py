from collections.abc import Sequence

from sqlmodel import col, delete, func, select

from tintling.database import DELETION_BATCH_SIZE
from tintling.media.models import UPLOAD_BUCKET, Upload
from tintling.resources import Resources


async def delete_expired_uploads(resources: Resources) -> None:
    expired_keys = (
        select(Upload.key)
        .where(Upload.expires_at <= func.now())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with resources.session_factory() as session:
        while keys := (await session.exec(expired_keys)).all():
            # Files go first: after a crash, the remaining rows make the next run finish the batch.
            await resources.media_storage.delete_files(UPLOAD_BUCKET, keys)
            await session.exec(delete(Upload).where(col(Upload.key).in_(keys)))
            await session.commit()


async def delete_orphaned_uploads(resources: Resources) -> None:
    async def find_referenced_keys(keys: list[str]) -> Sequence[str]:
        async with resources.session_factory() as session:
            return (await session.exec(select(Upload.key).where(col(Upload.key).in_(keys)))).all()

    await resources.media_storage.delete_orphaned_files(UPLOAD_BUCKET, find_referenced_keys)
