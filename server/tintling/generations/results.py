"""The stored pages of successful generations."""

import re
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.generations.models import Generation
from tintling.line_art.page import Page
from tintling.media.storage import MediaStorage

RESULT_BUCKET = "results"
RESULT_KEY_PATTERN = re.compile(r"(?P<generation_id>[0-9a-f]{32})-\d+-\d+\.json")


def parse_generation_id(key: str) -> UUID | None:
    match = RESULT_KEY_PATTERN.fullmatch(key)
    return UUID(match["generation_id"]) if match else None


async def find_generation_by_result_key(session: AsyncSession, key: str) -> Generation | None:
    generation_id = parse_generation_id(key)
    generation = await session.get(Generation, generation_id) if generation_id else None
    return generation if generation and key in generation.result_keys else None


async def write_results(media_storage: MediaStorage, generation: Generation, pages: list[Page]) -> list[str]:
    """Return the pages' keys. They include the attempt number, so a superseded attempt overwrites nothing."""
    keys = [f"{generation.id.hex}-{generation.attempt_number}-{index}.json" for index in range(len(pages))]
    for key, page in zip(keys, pages, strict=True):
        await media_storage.write_file(RESULT_BUCKET, key, page.model_dump_json().encode())
    return keys


async def read_result(media_storage: MediaStorage, key: str) -> Page:
    return Page.model_validate_json(await media_storage.read_file(RESULT_BUCKET, key))
