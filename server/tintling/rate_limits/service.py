"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.errors import ApiError, RateLimitedError
from tintling.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta
    error_class: type[ApiError] = RateLimitedError


async def count_request(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one request in the current transaction, or raise `limit.error_class`. `subject` is stored as a hash."""
    now = datetime.now(UTC)
    key = f"{limit.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
    is_expired = col(RateLimitCounter.expires_at) <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((is_expired, 1), else_=col(RateLimitCounter.request_count) + 1),
                "expires_at": case((is_expired, now + limit.window), else_=col(RateLimitCounter.expires_at)),
            },
        )
        .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at))
    )
    request_count, expires_at = (await session.exec(statement)).one()
    if request_count > limit.max_request_count:
        raise limit.error_class(headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))})


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one request and commit, so that it stays counted if the request then fails."""
    await count_request(session, limit, subject)
    await session.commit()
