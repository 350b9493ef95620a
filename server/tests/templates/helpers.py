from functools import cache

from tests.line_art.shapes import build_svg
from tintling.media.storage import MediaStorage
from tintling.templates.catalog import TemplateSource
from tintling.templates.conversion import convert_source
from tintling.templates.files import hash_source, write_files
from tintling.templates.seeding import seed_catalog

BALL_SVG = build_svg('<circle cx="512" cy="512" r="400" fill="#FF7A66"/>')
BOX_SVG = build_svg('<rect x="200" y="200" width="600" height="600" fill="#6FA8FF"/>', 1024, 1448)

convert_source_once = cache(convert_source)


def build_source(slug, **overrides):
    values = {"title": slug.title(), "category": "animals", "is_pro": False, "keywords": [slug], "svg_text": BALL_SVG}
    return TemplateSource(slug=slug, **values | overrides)


async def seed_sources(settings, *sources):
    """Seed with the converted files already stored, which saves starting a process pool."""
    for source in sources:
        data = source.svg_text.encode()
        await write_files(MediaStorage(settings.media_directory), hash_source(data), convert_source_once(data))
    await seed_catalog(settings, list(sources))


async def fetch_templates(client):
    """Return the public list by id, in its order."""
    return {template["id"]: template for template in (await client.get("/templates")).raise_for_status().json()}
