"""Reject conversions that nobody could color."""

import cv2
import numpy as np

from tintling.line_art.arrays import LabelImage, Mask, RgbImage
from tintling.line_art.errors import UnusablePageError

MIN_INK_FRACTION = 0.0005
MAX_INK_FRACTION = 0.45
MIN_LARGE_REGION_AREA_PX = 400
MAX_REGION_COUNT = 3000
MIN_PAPER_LEVEL = 200
MAX_PHOTO_PAPER_FRACTION = 0.6
MIN_PHOTO_TEXTURE_FRACTION = 0.1
MIN_TEXTURE_CONTRAST = 16
TEXTURE_DOWNSCALE = 2
TEXTURE_WINDOW = np.ones((3, 3), np.uint8)
LINE_MARGIN_WINDOW = np.ones((7, 7), np.uint8)


def check_is_drawing(image: RgbImage, line_mask: Mask) -> None:
    """A drawing is mostly white paper, or flat between its lines. A photo is neither."""
    is_near_line = cv2.dilate(line_mask[::TEXTURE_DOWNSCALE, ::TEXTURE_DOWNSCALE].astype(np.uint8), LINE_MARGIN_WINDOW)
    gray = cv2.resize(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), is_near_line.shape[::-1], interpolation=cv2.INTER_AREA)
    if np.mean(gray >= MIN_PAPER_LEVEL) > MAX_PHOTO_PAPER_FRACTION:
        return
    contrasts = cv2.morphologyEx(gray, cv2.MORPH_GRADIENT, TEXTURE_WINDOW)[is_near_line == 0]
    if np.count_nonzero(contrasts > MIN_TEXTURE_CONTRAST) > MIN_PHOTO_TEXTURE_FRACTION * contrasts.size:
        raise UnusablePageError("The image is a photo or a painting, not a drawing with outlines.")


def check_ink_coverage(line_mask: Mask) -> None:
    ink_fraction = np.count_nonzero(line_mask) / line_mask.size
    if ink_fraction < MIN_INK_FRACTION:
        raise UnusablePageError("The page is blank.")
    if ink_fraction > MAX_INK_FRACTION:
        raise UnusablePageError(f"The page is {ink_fraction:.0%} black; the limit is {MAX_INK_FRACTION:.0%}.")


def check_region_count(region_labels: LabelImage, min_region_count: int) -> None:
    areas = np.bincount(region_labels.ravel())[1:]
    if len(areas) > MAX_REGION_COUNT:
        raise UnusablePageError(f"The page has too many regions: {len(areas)}; the limit is {MAX_REGION_COUNT}.")
    region_count = np.count_nonzero(areas >= MIN_LARGE_REGION_AREA_PX)
    if region_count < min_region_count:
        raise UnusablePageError(f"The page has too few regions: {region_count}; the minimum is {min_region_count}.")
