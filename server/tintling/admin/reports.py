"""Generations that users have reported. An operator sees no other generation's prompt or pages."""

from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.errors import NotFoundError
from tintling.generations.models import Generation
from tintling.generations.results import find_generation_by_result_key, read_result
from tintling.resources import Resources
from tintling.templates.previews import render_colored_preview


async def list_reported_generations(session: AsyncSession, *, limit: int, offset: int) -> Sequence[Generation]:
    reported_at = col(Generation.reported_at)
    query = select(Generation).where(reported_at.is_not(None)).order_by(reported_at.desc(), col(Generation.id))
    return (await session.exec(query.limit(limit).offset(offset))).all()


async def render_reported_result(resources: Resources, key: str) -> bytes:
    async with resources.session_factory() as session:
        generation = await find_generation_by_result_key(session, key)
    if generation is None or generation.reported_at is None:
        raise NotFoundError
    page = await read_result(resources.media_storage, key)
    return await resources.process_pool.run_task(render_colored_preview, page)
