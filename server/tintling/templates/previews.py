"""Small WebP pictures of a page."""

from io import BytesIO

from PIL import Image, ImageDraw

from tintling.line_art.page import Page
from tintling.line_art.svg import render_page_svg
from tintling.templates.rendering import rasterize_svg

PREVIEW_DOWNSCALE = 2
WEBP_QUALITY = 82
# Where the diagonal meets the top and bottom edges, as fractions of the width.
SPLIT_TOP_FRACTION = 0.7
SPLIT_BOTTOM_FRACTION = 0.3


def render_half_colored_preview(page: Page) -> bytes:
    """Show the suggested colors left of a diagonal, and the line art right of it."""
    colored_side = Image.new("L", (page.width, page.height))
    split_top, split_bottom = (page.width * SPLIT_TOP_FRACTION, 0), (page.width * SPLIT_BOTTOM_FRACTION, page.height)
    ImageDraw.Draw(colored_side).polygon([(0, 0), split_top, split_bottom, (0, page.height)], fill=255)
    colored_art, line_art = rasterize_page(page, is_colored=True), rasterize_page(page, is_colored=False)
    return encode_webp(Image.composite(colored_art, line_art, colored_side.resize(line_art.size)))


def render_colored_preview(page: Page) -> bytes:
    return encode_webp(rasterize_page(page, is_colored=True))


def rasterize_page(page: Page, is_colored: bool) -> Image.Image:
    return rasterize_svg(render_page_svg(page, is_colored), width=page.width // PREVIEW_DOWNSCALE)


def encode_webp(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "WEBP", quality=WEBP_QUALITY)
    return buffer.getvalue()
