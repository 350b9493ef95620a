from sqlmodel import select

from tintling.resources import Resources
from tintling.templates.files import TEMPLATES_BUCKET, build_file_keys
from tintling.templates.models import Template


async def delete_orphaned_template_files(resources: Resources) -> None:
    """Delete the pages and previews of sources that have since changed."""
    async with resources.session_factory() as session:
        source_hashes = await session.exec(select(Template.source_hash))
        referenced_keys = {key for source_hash in source_hashes for key in build_file_keys(source_hash)}

    async def find_referenced_keys(keys: list[str]) -> set[str]:
        return referenced_keys.intersection(keys)

    await resources.media_storage.delete_orphaned_files(TEMPLATES_BUCKET, find_referenced_keys)
