"""The state transitions of the generation queue. The caller commits each one.

A worker passes back the generation as it claimed it. A transition applies only while the row still has that attempt
number, so a worker whose lease expired cannot overwrite its successor's work.
"""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User
from tintling.generations.enums import GenerationErrorCode, GenerationStatus
from tintling.generations.models import IS_UNFINISHED, Generation
from tintling.generations.notifications import publish_notification
from tintling.generations.usage import add_usage
from tintling.media.service import restart_upload_retention

LEASE_DURATION = timedelta(seconds=60)
GENERATION_TIMEOUT = timedelta(minutes=20)
MAX_ATTEMPT_COUNT = 3

IS_CLAIMABLE = col(Generation.claimable_at) <= func.now()
HAS_ATTEMPTS_LEFT = col(Generation.attempt_number) < MAX_ATTEMPT_COUNT
IS_PAST_DEADLINE = func.now() - col(Generation.created_at) >= GENERATION_TIMEOUT


def match_attempts(generations: Iterable[Generation]) -> ColumnElement[bool]:
    attempts = [(generation.id, generation.attempt_number) for generation in generations]
    return and_(IS_UNFINISHED, tuple_(Generation.id, Generation.attempt_number).in_(attempts))


async def claim_generations(session: AsyncSession, max_count: int) -> Sequence[Generation]:
    """Lease the generations that have waited longest, including those whose lease has expired."""
    claimable_ids = await session.exec(
        select(Generation.id)
        .where(IS_UNFINISHED, IS_CLAIMABLE, HAS_ATTEMPTS_LEFT, ~IS_PAST_DEADLINE)
        .order_by(col(Generation.claimable_at))
        .limit(max_count)
        .with_for_update(skip_locked=True)
    )
    if not (generation_ids := claimable_ids.all()):
        return []
    return await change_status(
        session,
        col(Generation.id).in_(generation_ids),
        GenerationStatus.RUNNING,
        attempt_number=Generation.attempt_number + 1,
        claimable_at=func.now() + LEASE_DURATION,
    )


async def set_leases(session: AsyncSession, generations: Iterable[Generation], duration: timedelta) -> None:
    """Make the leases of `generations` end `duration` from now."""
    is_running = col(Generation.status) == GenerationStatus.RUNNING
    statement = update(Generation).where(match_attempts(generations), is_running)
    await session.exec(statement.values(claimable_at=func.now() + duration))


async def schedule_retry(session: AsyncSession, generation: Generation, delay: timedelta) -> None:
    await change_status(session, match_attempts([generation]), GenerationStatus.QUEUED, claimable_at=func.now() + delay)


async def complete_generation(session: AsyncSession, generation: Generation, result_keys: list[str]) -> bool:
    """Record a success and count it. Returns False if the attempt was superseded or its row was deleted."""
    completed = await finish_generation(session, generation, GenerationStatus.SUCCEEDED, result_keys=result_keys)
    if completed and completed.usage_day:
        await add_usage(session, completed.user_id, completed.usage_day, 1)
    return completed is not None


async def fail_generation(session: AsyncSession, generation: Generation, error_code: GenerationErrorCode) -> None:
    await finish_generation(session, generation, GenerationStatus.FAILED, error_code=error_code)


async def find_overdue_generations(session: AsyncSession) -> Sequence[Generation]:
    """Find those that no worker will claim again: past the deadline, or abandoned during the last attempt."""
    is_overdue = IS_PAST_DEADLINE | (IS_CLAIMABLE & ~HAS_ATTEMPTS_LEFT)
    return (await session.exec(select(Generation).where(IS_UNFINISHED, is_overdue))).all()


async def finish_generation(
    session: AsyncSession, generation: Generation, status: GenerationStatus, **values: object
) -> Generation | None:
    # Like every transaction that changes a user's data, this locks the user first, which rules out deadlocks.
    owner_id = select(User.id).join(Generation).where(Generation.id == generation.id)
    await session.exec(owner_id.with_for_update(of=User, key_share=True))
    rows = await change_status(session, match_attempts([generation]), status, finished_at=func.now(), **values)
    if not rows:
        return None
    if generation.input_image_key:
        await restart_upload_retention(session, generation.input_image_key)
    return rows[0]


async def change_status(
    session: AsyncSession, condition: ColumnElement[bool], status: GenerationStatus, **values: object
) -> Sequence[Generation]:
    """Update the rows that match `condition`, notify their subscribers, and return them."""
    statement = update(Generation).where(condition).values(status=status, **values).returning(Generation)
    generations: Sequence[Generation] = (await session.exec(statement)).scalars().all()
    for generation in generations:
        await publish_notification(session, str(generation.id))
    return generations
