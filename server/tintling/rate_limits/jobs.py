from datetime import UTC, datetime

from sqlmodel import col, delete

from tintling.rate_limits.models import RateLimitCounter
from tintling.resources import Resources


async def delete_expired_counters(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= datetime.now(UTC)))
