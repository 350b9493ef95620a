"""Close the last gaps in a subject's outline, through which a fill would leak into the background."""

import numpy as np
from skimage.segmentation import watershed

from tintling.line_art.arrays import Mask, Points
from tintling.line_art.photo.filters import compute_distance_to, dilate_mask, label_components
from tintling.line_art.photo.strokes import draw_strokes

BAND_WIDTH_PX = 30
MARKER_WIDTH_PX = 3
SEAL_RADIUS_PX = 1.5


def seal_outline(line_mask: Mask, outline: list[Points]) -> Mask:
    """Return `line_mask` with a line across the narrowest point of each gap along `outline`. All in page units."""
    band_mask = draw_strokes(outline, line_mask.shape, BAND_WIDTH_PX)
    search_mask = draw_strokes(outline, line_mask.shape, BAND_WIDTH_PX + 2 * MARKER_WIDTH_PX) & ~line_mask
    sides = watershed(-compute_distance_to(line_mask), label_components(~band_mask), mask=search_mask)
    gap_mask = np.zeros_like(line_mask)
    for here, there in ((np.s_[:, :-1], np.s_[:, 1:]), (np.s_[:-1, :], np.s_[1:, :])):
        gap_mask[here] |= (sides[here] != sides[there]) & search_mask[here] & search_mask[there]
    return line_mask | dilate_mask(gap_mask, SEAL_RADIUS_PX)
