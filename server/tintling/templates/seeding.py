"""Bring the database and the media volume up to date with the catalog's sources."""

import asyncio
import os
from collections.abc import Callable

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.config import StorageSettings
from tintling.database import open_database
from tintling.line_art.page import Page
from tintling.media.storage import MediaStorage
from tintling.process_pool import ProcessPool
from tintling.templates.catalog import TemplateSource
from tintling.templates.conversion import convert_source, describe_page
from tintling.templates.files import has_files, hash_source, read_page_json, write_files
from tintling.templates.models import Template
from tintling.templates.service import lock_templates


async def seed_catalog(
    settings: StorageSettings, sources: list[TemplateSource], report_progress: Callable[[], None] = lambda: None
) -> int:
    """Store `sources` and return how many needed converting. `report_progress` is called once for each source."""
    media_storage = MediaStorage(settings.media_directory)
    converted_count = await convert_changed_sources(media_storage, sources, report_progress)
    async with open_database(settings.database_url) as session_factory, session_factory() as session:
        await save_templates(session, media_storage, sources)
    return converted_count


async def convert_changed_sources(
    media_storage: MediaStorage, sources: list[TemplateSource], report_progress: Callable[[], None]
) -> int:
    process_pool = ProcessPool(os.cpu_count() or 1)

    async def convert_if_changed(source: TemplateSource) -> bool:
        source_data = source.svg_text.encode()
        source_hash = hash_source(source_data)
        is_changed = not await has_files(media_storage, source_hash)
        if is_changed:
            try:
                files = await process_pool.run_task(convert_source, source_data)
            except Exception as error:
                error.add_note(f"Source: {source.category}/{source.slug}.svg")
                raise
            await write_files(media_storage, source_hash, files)
        report_progress()
        return is_changed

    try:
        return sum(await asyncio.gather(*map(convert_if_changed, sources)))
    finally:
        await process_pool.close()


async def save_templates(session: AsyncSession, media_storage: MediaStorage, sources: list[TemplateSource]) -> None:
    """Insert or update a row for each source, and retire the seeded templates whose source is gone."""
    await lock_templates(session)
    seeded_templates = await session.exec(select(Template).where(Template.is_seeded))
    unmatched_templates = {template.id: template for template in seeded_templates}
    for sort, source in enumerate(sources):
        source_hash = hash_source(source.svg_text.encode())
        page = Page.model_validate_json(await read_page_json(media_storage, source_hash))
        values = {
            **source.model_dump(include={"title", "category", "is_pro", "keywords"}),
            **describe_page(page),
            "source_hash": source_hash,
            "sort": sort,
            "is_retired": False,
        }
        if template := unmatched_templates.pop(source.slug, None):
            update_unedited_fields(template, values)
        else:
            session.add(Template(id=source.slug, is_seeded=True, **values))
    for template in unmatched_templates.values():
        update_unedited_fields(template, {"is_retired": True})
    await session.commit()


def update_unedited_fields(template: Template, values: dict[str, object]) -> None:
    template.sqlmodel_update({name: value for name, value in values.items() if name not in template.edited_fields})
