"""The templates that ship with the server: `sources/<category>/catalog.json` and an SVG file for each entry."""

import json
from pathlib import Path

from tintling.schemas import ApiModel
from tintling.templates.enums import TemplateCategory

SOURCES_DIRECTORY = Path(__file__).parent / "sources"


class TemplateSource(ApiModel):
    slug: str
    title: str
    category: TemplateCategory
    is_pro: bool
    keywords: list[str]
    svg_text: str


def load_template_sources() -> list[TemplateSource]:
    """Return the sources in gallery order: by category, then as each catalog lists them."""
    sources = []
    for catalog_path in SOURCES_DIRECTORY.glob("*/catalog.json"):
        category = TemplateCategory(catalog_path.parent.name)
        for entry in json.loads(catalog_path.read_bytes()):
            svg_text = catalog_path.with_name(f"{entry['slug']}.svg").read_text(encoding="utf-8")
            sources.append(TemplateSource(**entry, category=category, svg_text=svg_text))
    return sorted(sources, key=lambda source: list(TemplateCategory).index(source.category))
