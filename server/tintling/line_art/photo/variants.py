"""Convert the variants of one picture."""

from contextlib import suppress

from tintling.line_art.arrays import Mask, RgbImage
from tintling.line_art.conversion import MAX_GAP_WIDTH_PX, convert_line_mask
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.page import Page


def convert_variants(
    line_masks: list[Mask],
    color_source: RgbImage | None,
    link_mask: Mask | None = None,
    max_gap_width_px: int = MAX_GAP_WIDTH_PX,
) -> list[Page]:
    """Return a page for each mask that is neither blank nor mostly black. A page needs no closed shape."""
    pages = []
    for line_mask in line_masks:
        with suppress(UnusablePageError):
            pages.append(
                convert_line_mask(line_mask, color_source, max_gap_width_px, min_region_count=1, link_mask=link_mask)
            )
    if not pages:
        raise UnusablePageError("Every variant is blank or mostly black.")
    return pages
