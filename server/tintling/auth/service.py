"""Creating, changing and deleting users."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User, build_user
from tintling.auth.schemas import AccountUpdate
from tintling.auth.tokens import HashedTokenStrategy
from tintling.generations.ownership import delete_user_data
from tintling.media.storage import MediaStorage


async def create_anonymous_user(session: AsyncSession, *, time_zone: str) -> tuple[User, str]:
    """Create a user and return it with its bearer token."""
    user = build_user(time_zone)
    session.add(user)
    await session.flush()
    token = await HashedTokenStrategy(session).write_token(user)
    await session.commit()
    return user, token


async def update_user(session: AsyncSession, user: User, update: AccountUpdate) -> None:
    user.sqlmodel_update(update.model_dump(exclude_none=True))
    await session.commit()


async def delete_user(session: AsyncSession, media_storage: MediaStorage, user_id: UUID) -> None:
    """Delete a user's files and its row. Foreign keys cascade to its tokens and to every other row of it."""
    # The lock keeps uploads and workers from adding files between the listing and the deletion.
    await session.exec(select(User.id).where(User.id == user_id).with_for_update())
    keys_by_bucket = await delete_user_data(session, user_id)
    await session.exec(delete(User).where(col(User.id) == user_id))
    await session.commit()
    for bucket, keys in keys_by_bucket.items():
        await media_storage.delete_files(bucket, keys)
