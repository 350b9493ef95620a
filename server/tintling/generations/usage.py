"""Daily limits: each user's, and the one across all free users."""

from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User, get_day_end
from tintling.errors import UnauthorizedError
from tintling.generations.errors import CapacityReachedError, DailyLimitReachedError, FairUseLimitReachedError
from tintling.generations.models import IS_UNFINISHED, DailyUsage, Generation
from tintling.generations.schemas import UsageResponse
from tintling.rate_limits.service import RateLimit, count_request

FREE_DAILY_LIMIT = 3
PRO_DAILY_LIMIT = 100


async def lock_user(session: AsyncSession, user: User) -> None:
    """Lock the user's row until the transaction ends, reload `user` from it, and bring its usage day up to date."""
    if await session.get(User, user.id, with_for_update={"key_share": True}, populate_existing=True) is None:
        raise UnauthorizedError("The user was deleted during the request.")
    user.advance_usage_day(datetime.now(UTC))


async def count_used_slots(session: AsyncSession, user: User) -> int:
    """Count the usage day's successes and reservations, in one statement so that none is missed or counted twice."""
    success_count = select(DailyUsage.success_count).where(
        DailyUsage.user_id == user.id, DailyUsage.day == user.usage_day
    )
    reservation_count = select(func.count()).where(
        Generation.user_id == user.id, Generation.usage_day == user.usage_day, IS_UNFINISHED
    )
    total_count = func.coalesce(success_count.scalar_subquery(), 0) + reservation_count.scalar_subquery()
    return int((await session.exec(select(total_count))).one())


async def compute_usage(session: AsyncSession, user: User) -> UsageResponse:
    daily_limit = PRO_DAILY_LIMIT if user.is_pro else FREE_DAILY_LIMIT
    remaining_count = max(daily_limit - await count_used_slots(session, user), 0)
    return UsageResponse(daily_limit=daily_limit, remaining_count=remaining_count, resets_at=user.usage_resets_at)


async def get_usage(session: AsyncSession, user: User) -> UsageResponse:
    if user.usage_resets_at <= datetime.now(UTC):
        await lock_user(session, user)
        await session.commit()
    return await compute_usage(session, user)


async def check_daily_limit(session: AsyncSession, locked_user: User) -> None:
    if (await compute_usage(session, locked_user)).remaining_count == 0:
        raise FairUseLimitReachedError() if locked_user.is_pro else DailyLimitReachedError()


async def count_free_attempt(session: AsyncSession, daily_free_attempt_limit: int) -> None:
    """Count one attempt against the limit that all free users share until midnight UTC."""
    now = datetime.now(UTC)
    window = get_day_end(now.date(), "UTC") - now
    limit = RateLimit("free-attempts", daily_free_attempt_limit, window, CapacityReachedError)
    await count_request(session, limit, subject="all-users")


async def add_usage(session: AsyncSession, user_id: UUID, day: date, count: int) -> None:
    await session.exec(
        insert(DailyUsage)
        .values(user_id=user_id, day=day, success_count=count)
        .on_conflict_do_update(
            index_elements=["user_id", "day"], set_={"success_count": col(DailyUsage.success_count) + count}
        )
    )
