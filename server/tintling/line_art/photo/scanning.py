"""Turn a drawing, on paper or from the doodle pad, into coloring pages."""

from tintling.line_art.arrays import RgbImage
from tintling.line_art.conversion import convert_line_mask
from tintling.line_art.ink import EDGE_LEVEL, extract_ink
from tintling.line_art.layout import resize_to_page
from tintling.line_art.page import Page


def scan_drawing(image: RgbImage) -> list[Page]:
    line_mask = extract_ink(resize_to_page(image)) > EDGE_LEVEL
    return [convert_line_mask(line_mask, image, gap_width, min_region_count=1) for gap_width in (60, 40, 25, 14)]
