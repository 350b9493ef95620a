"""Statistics on the generations that are still stored."""

from collections.abc import Sequence
from datetime import UTC, datetime, time, timedelta

from sqlalchemy import ARRAY, Date, Float, String, cast, type_coerce
from sqlalchemy.dialects.postgresql import array
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.admin.schemas import LatencyPercentiles, QueueDepth, UsageGroup, UsageStatistics
from tintling.generations.enums import GenerationStatus
from tintling.generations.models import Generation

PERCENTILE_FRACTIONS = {"p50": 0.5, "p95": 0.95, "p99": 0.99}
LATENCY_SECONDS = cast(func.extract("epoch", col(Generation.finished_at) - col(Generation.created_at)), Float)
LATENCY_PERCENTILES = type_coerce(
    func.percentile_cont(array(PERCENTILE_FRACTIONS.values())).within_group(LATENCY_SECONDS), ARRAY(Float)
)


async def compute_usage_statistics(session: AsyncSession, day_count: int) -> UsageStatistics:
    period_start = datetime.combine(datetime.now(UTC).date() - timedelta(days=day_count - 1), time.min, UTC)
    success_percentiles = await session.scalar(
        select(LATENCY_PERCENTILES).where(
            Generation.created_at >= period_start, Generation.status == GenerationStatus.SUCCEEDED
        )
    )
    return UsageStatistics(
        queue=await measure_queue_depth(session),
        latency_seconds=build_percentiles(success_percentiles),
        groups=await list_usage_groups(session, period_start),
    )


async def measure_queue_depth(session: AsyncSession) -> QueueDepth:
    is_queued = col(Generation.status) == GenerationStatus.QUEUED
    query = select(
        func.count().filter(is_queued),
        func.count().filter(~is_queued),
        func.min(Generation.created_at).filter(is_queued),
    ).where(col(Generation.finished_at).is_(None))
    queued_count, running_count, oldest_queued_at = (await session.exec(query)).one()
    return QueueDepth(queued_count=queued_count, running_count=running_count, oldest_queued_at=oldest_queued_at)


async def list_usage_groups(session: AsyncSession, period_start: datetime) -> list[UsageGroup]:
    day_column = cast(func.timezone("UTC", Generation.created_at), Date).label("day")
    outcome_column = func.coalesce(Generation.error_code, Generation.status, type_=String).label("outcome")
    query = (
        select(day_column, col(Generation.kind), outcome_column)
        .add_columns(func.count(), LATENCY_PERCENTILES)
        .where(col(Generation.created_at) >= period_start)
        .group_by("day", "kind", "outcome")
        .order_by(day_column.desc(), "kind", "outcome")
    )
    connection = await session.connection()
    return [
        UsageGroup(day=day, kind=kind, outcome=outcome, count=count, latency_seconds=build_percentiles(percentiles))
        for day, kind, outcome, count, percentiles in await connection.execute(query)
    ]


def build_percentiles(values: Sequence[float] | None) -> LatencyPercentiles | None:
    if values is None:
        return None
    return LatencyPercentiles(
        **{name: round(value, 3) for name, value in zip(PERCENTILE_FRACTIONS, values, strict=True)}
    )
