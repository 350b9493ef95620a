"""Convert a template's source file to its page and preview."""

import re
from dataclasses import dataclass
from typing import Any

import numpy as np

from tintling.line_art.arrays import RgbImage
from tintling.line_art.conversion import convert_colored_art, convert_line_art
from tintling.line_art.decoding import decode_image
from tintling.line_art.page import Page
from tintling.line_art.usability import MIN_LARGE_REGION_AREA_PX
from tintling.templates.enums import TemplateDifficulty
from tintling.templates.previews import render_half_colored_preview
from tintling.templates.rendering import render_colored_art, render_line_art
from tintling.templates.svg_validation import validate_svg

XML_START_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*<")
MIN_COLOR_CHROMA = 24
MIN_COLORED_FRACTION = 0.02
COLOR_SAMPLE_STEP_PX = 4
MIN_MEDIUM_REGION_COUNT = 30
MAX_MEDIUM_REGION_COUNT = 100


@dataclass(frozen=True)
class TemplateFiles:
    page: Page
    preview_data: bytes


def convert_source(source_data: bytes) -> TemplateFiles:
    """Convert an SVG, JPEG, PNG or WebP file. If it is colored, its colors become the suggested colors."""
    page = convert_svg(source_data) if XML_START_PATTERN.match(source_data) else convert_raster(source_data)
    return TemplateFiles(page, render_half_colored_preview(page))


def convert_svg(svg_data: bytes) -> Page:
    svg_text = validate_svg(svg_data)
    colored_art = render_colored_art(svg_text)
    return convert_line_art(render_line_art(svg_text), colored_art if has_colors(colored_art) else None)


def convert_raster(image_data: bytes) -> Page:
    image = decode_image(image_data)
    return convert_colored_art(image) if has_colors(image) else convert_line_art(image)


def has_colors(image: RgbImage) -> bool:
    chroma = np.ptp(image[::COLOR_SAMPLE_STEP_PX, ::COLOR_SAMPLE_STEP_PX], axis=2)
    return bool(np.mean(chroma >= MIN_COLOR_CHROMA) >= MIN_COLORED_FRACTION)


def rate_difficulty(page: Page) -> TemplateDifficulty:
    large_region_count = sum(region.area >= MIN_LARGE_REGION_AREA_PX for region in page.regions)
    if large_region_count < MIN_MEDIUM_REGION_COUNT:
        return TemplateDifficulty.EASY
    if large_region_count > MAX_MEDIUM_REGION_COUNT:
        return TemplateDifficulty.DETAILED
    return TemplateDifficulty.MEDIUM


def describe_page(page: Page) -> dict[str, Any]:
    """Return the template fields that follow from its page."""
    return {"difficulty": rate_difficulty(page), "width": page.width, "height": page.height}
