"""Rasterize a template's SVG source, colored and as line art."""

import re
from io import BytesIO

import numpy as np
import resvg_py
from PIL import Image, ImageColor

from tintling.line_art.arrays import RgbImage
from tintling.line_art.layout import compute_page_size
from tintling.line_art.page import OUTLINE_COLOR
from tintling.line_art.svg import PAPER_COLOR
from tintling.templates.svg_validation import InvalidSvgError, validate_svg

CSS_PIXELS_PER_INCH = 96
PROBE_SIZE_PX = 256
MAX_INK_CHANNEL_VALUE = max(ImageColor.getrgb(OUTLINE_COLOR))
# Matches the attribute fill="value" and the CSS declaration fill: value.
FILL_PATTERN = re.compile(r'(?P<prefix>\bfill(?:="|\s*:))(?P<value>[^";}<!]+)')


def render_colored_art(svg_text: str) -> RgbImage:
    """Render the drawing in page units."""
    return render_in_page_units(validate_svg(svg_text))


def render_line_art(svg_text: str) -> RgbImage:
    """Render the drawing in page units, with white in place of every fill that is lighter than the outline."""
    return render_in_page_units(FILL_PATTERN.sub(whiten_fill, validate_svg(svg_text)))


def whiten_fill(match: re.Match[str]) -> str:
    return match["prefix"] + PAPER_COLOR if is_colored_fill(match["value"].strip()) else match[0]


def is_colored_fill(fill: str) -> bool:
    try:
        return max(ImageColor.getrgb(fill)[:3]) > MAX_INK_CHANNEL_VALUE
    except ValueError:
        return fill not in {"none", "transparent", "inherit", "currentColor"}


def render_in_page_units(svg_text: str) -> RgbImage:
    # A small render reveals the aspect ratio, however the document states its size.
    probe = rasterize_svg(svg_text, width=PROBE_SIZE_PX, height=PROBE_SIZE_PX)
    width, height = compute_page_size(*probe.size)
    return np.array(rasterize_svg(svg_text, width=width) if width <= height else rasterize_svg(svg_text, height=height))


def rasterize_svg(svg_text: str, width: int | None = None, height: int | None = None) -> Image.Image:
    """Render a trusted or validated document on white, scaled to fit `width` and `height`."""
    try:
        png_data = resvg_py.svg_to_bytes(
            svg_string=svg_text,
            width=width,
            height=height,
            dpi=CSS_PIXELS_PER_INCH,
            background=PAPER_COLOR,
            skip_system_fonts=True,
        )
    except ValueError as error:
        raise InvalidSvgError(f"The SVG cannot be rendered: {error}.") from error
    return Image.open(BytesIO(png_data)).convert("RGB")
