"""Rasterize a template's SVG source, colored and as line art."""

import re
from io import BytesIO

import numpy as np
import resvg_py
from PIL import Image

from tintling.line_art.arrays import RgbImage

COLORED_FILL_PATTERN = re.compile(r'fill="(?!none|#221F33)[^"]*"', re.IGNORECASE)


def render_colored_art(svg_text: str) -> RgbImage:
    png_data = resvg_py.svg_to_bytes(svg_string=svg_text, background="#FFFFFF", skip_system_fonts=True)
    return np.array(Image.open(BytesIO(bytes(png_data))).convert("RGB"))


def render_line_art(svg_text: str) -> RgbImage:
    """Render with white in place of every fill but the outline color."""
    return render_colored_art(COLORED_FILL_PATTERN.sub('fill="#FFFFFF"', svg_text))
