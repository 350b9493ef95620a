from collections.abc import Iterable
from datetime import timedelta
from itertools import chain

from sqlmodel import col, delete, func, select

from tintling.database import DELETION_BATCH_SIZE
from tintling.generations.attempts import record_failure
from tintling.generations.enums import GenerationErrorCode
from tintling.generations.models import DailyUsage, Generation
from tintling.generations.queue import find_overdue_generations
from tintling.generations.results import RESULT_BUCKET, parse_generation_id
from tintling.resources import Resources

GENERATION_RETENTION = timedelta(days=30)


async def fail_overdue_generations(resources: Resources) -> None:
    async with resources.session_factory() as session:
        generations = await find_overdue_generations(session)
    for generation in generations:
        await record_failure(resources, generation, GenerationErrorCode.GENERATION_TIMEOUT)


async def delete_expired_generations(resources: Resources) -> None:
    """Delete the prompts, results and usage counts that are older than `GENERATION_RETENTION`."""
    cutoff = func.now() - GENERATION_RETENTION
    expired_rows = (
        select(Generation.id, Generation.result_keys)
        .where(col(Generation.created_at) <= cutoff)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with resources.session_factory() as session:
        while keys_by_id := dict((await session.exec(expired_rows)).all()):
            await resources.media_storage.delete_files(RESULT_BUCKET, chain.from_iterable(keys_by_id.values()))
            await session.exec(delete(Generation).where(col(Generation.id).in_(keys_by_id)))
            await session.commit()
        await session.exec(delete(DailyUsage).where(col(DailyUsage.day) < cutoff))
        await session.commit()


async def delete_orphaned_results(resources: Resources) -> None:
    async def find_referenced_keys(keys: list[str]) -> Iterable[str]:
        generation_ids = set(filter(None, map(parse_generation_id, keys)))
        async with resources.session_factory() as session:
            rows = await session.exec(select(Generation.result_keys).where(col(Generation.id).in_(generation_ids)))
            return chain.from_iterable(rows.all())

    await resources.media_storage.delete_orphaned_files(RESULT_BUCKET, find_referenced_keys)
