"""Moves or deletes a user's generations, uploads, purchases and usage. The caller locks the users and commits."""

from datetime import UTC, datetime
from itertools import chain
from uuid import UUID

from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User
from tintling.billing.service import transfer_purchases
from tintling.generations.models import IS_UNFINISHED, Generation
from tintling.generations.results import RESULT_BUCKET
from tintling.generations.usage import add_usage, count_used_slots
from tintling.media.models import UPLOAD_BUCKET, Upload


async def merge_user_data(session: AsyncSession, *, source: User, target: User) -> None:
    """Give `target` all that belongs to `source`, and add up what the two have used today."""
    for user in (source, target):
        user.advance_usage_day(datetime.now(UTC))
    source_count = await count_used_slots(session, source)
    target_count = await count_used_slots(session, target)
    merged_count = max(source_count, target_count + source_count - source.inherited_usage_count)

    source_generations = update(Generation).where(col(Generation.user_id) == source.id)
    reservations = source_generations.where(IS_UNFINISHED, col(Generation.usage_day) == source.usage_day)
    await session.exec(reservations.values(usage_day=target.usage_day))
    await session.exec(source_generations.values(user_id=target.id))
    await session.exec(update(Upload).where(col(Upload.user_id) == source.id).values(user_id=target.id))
    await transfer_purchases(session, source=source, target=target)

    # The reservations moved with their rows; the rest of the count is successes.
    await add_usage(session, target.id, target.usage_day, merged_count - await count_used_slots(session, target))


async def copy_usage(session: AsyncSession, *, source: User, target: User) -> None:
    """Start a new user with what `source` has used today, so that signing out grants no generations."""
    target.inherited_usage_count = await count_used_slots(session, source)
    await add_usage(session, target.id, target.usage_day, target.inherited_usage_count)


async def delete_user_data(session: AsyncSession, user_id: UUID) -> dict[str, list[str]]:
    """Delete the rows that have files, and return the keys of those files by bucket."""
    result_keys = await session.exec(
        delete(Generation).where(col(Generation.user_id) == user_id).returning(col(Generation.result_keys))
    )
    upload_keys = await session.exec(delete(Upload).where(col(Upload.user_id) == user_id).returning(col(Upload.key)))
    return {RESULT_BUCKET: list(chain.from_iterable(result_keys.scalars())), UPLOAD_BUCKET: list(upload_keys.scalars())}
