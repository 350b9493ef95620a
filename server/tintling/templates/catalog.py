"""The templates that ship with the server: `sources/<category>/catalog.json` and an SVG file for each entry."""

import json
from enum import StrEnum
from pathlib import Path

from pydantic import BaseModel, Field

SOURCES_DIRECTORY = Path(__file__).parent / "sources"


class TemplateCategory(StrEnum):
    ANIMALS = "animals"
    OCEAN = "ocean"
    DINOSAURS = "dinosaurs"
    FANTASY = "fantasy"
    VEHICLES_SPACE = "vehicles-space"
    SEASONS_HOLIDAYS = "seasons-holidays"
    FLOWERS_PATTERNS = "flowers-patterns"
    MANDALAS = "mandalas"


class TemplateSource(BaseModel):
    slug: str
    title: str
    category: TemplateCategory
    is_pro: bool = Field(validation_alias="isPro")
    keywords: list[str]
    svg_text: str


def load_template_sources(sources_directory: Path = SOURCES_DIRECTORY) -> list[TemplateSource]:
    """Return the sources in gallery order: by category, then as each catalog lists them."""
    sources = []
    for catalog_path in sources_directory.glob("*/catalog.json"):
        for entry in json.loads(catalog_path.read_bytes()):
            svg_text = catalog_path.with_name(f"{entry['slug']}.svg").read_text(encoding="utf-8")
            category = TemplateCategory(catalog_path.parent.name)
            sources.append(TemplateSource(**entry, category=category, svg_text=svg_text))
    return sorted(sources, key=lambda source: list(TemplateCategory).index(source.category))
