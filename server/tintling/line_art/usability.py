"""Reject conversions that nobody could color."""

import numpy as np

from tintling.line_art.arrays import LabelImage, Mask
from tintling.line_art.errors import UnusablePageError

MIN_INK_FRACTION = 0.0005
MAX_INK_FRACTION = 0.45
MIN_LARGE_REGION_AREA_PX = 400


def check_ink_coverage(line_mask: Mask) -> None:
    ink_fraction = np.count_nonzero(line_mask) / line_mask.size
    if ink_fraction < MIN_INK_FRACTION:
        raise UnusablePageError("The page is blank.")
    if ink_fraction > MAX_INK_FRACTION:
        raise UnusablePageError(f"The page is {ink_fraction:.0%} black; the limit is {MAX_INK_FRACTION:.0%}.")


def check_region_count(region_labels: LabelImage, min_region_count: int) -> None:
    region_count = np.count_nonzero(np.bincount(region_labels.ravel())[1:] >= MIN_LARGE_REGION_AREA_PX)
    if region_count < min_region_count:
        raise UnusablePageError(f"The page has too few regions: {region_count}; the minimum is {min_region_count}.")
