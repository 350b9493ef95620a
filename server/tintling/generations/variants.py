"""Turns image files into pages. These functions run in the process pool."""

from tintling.generations.enums import ConversionMode, PageLayout
from tintling.line_art.conversion import convert_colored_art, convert_line_art
from tintling.line_art.decoding import decode_image
from tintling.line_art.errors import ImageDecodingError, UnusablePageError
from tintling.line_art.layout import pad_to_size
from tintling.line_art.page import A4_LONG_EDGE_PX, PAGE_SHORT_EDGE_PX, Page
from tintling.line_art.photo.scanning import scan_drawing
from tintling.line_art.photo.tracing import trace_photo

PAGE_SIZES = {
    PageLayout.SQUARE: (PAGE_SHORT_EDGE_PX, PAGE_SHORT_EDGE_PX),
    PageLayout.PORTRAIT: (PAGE_SHORT_EDGE_PX, A4_LONG_EDGE_PX),
    PageLayout.LANDSCAPE: (A4_LONG_EDGE_PX, PAGE_SHORT_EDGE_PX),
    PageLayout.STICKER: (PAGE_SHORT_EDGE_PX, PAGE_SHORT_EDGE_PX),
}
LOCAL_CONVERTERS = {ConversionMode.TRACE: trace_photo, ConversionMode.SCAN: scan_drawing}


def convert_generated_image(content: bytes, page_layout: PageLayout, is_colored: bool) -> Page | None:
    """Return the page for one of the image service's files, or None if it is unusable."""
    try:
        image = pad_to_size(decode_image(content), *PAGE_SIZES[page_layout])
        return convert_colored_art(image) if is_colored else convert_line_art(image)
    except (ImageDecodingError, UnusablePageError):
        return None


def convert_input_image(content: bytes, conversion_mode: ConversionMode) -> list[Page]:
    """Return the usable variants of a traced photo or a scanned drawing, in the aspect ratio of the input."""
    try:
        return LOCAL_CONVERTERS[conversion_mode](decode_image(content))
    except UnusablePageError:
        return []
