"""Draw strokes whose width varies, as a brush pen does."""

import cv2
import numpy as np
from scipy.ndimage import uniform_filter1d

from tintling.line_art.arrays import Floats, Mask, Points
from tintling.line_art.photo.strokes import SUBPIXEL_BITS, compute_normals, convert_to_polyline, smooth_stroke

TAPER_POINT_COUNT = 16
TIP_WIDTH_SHARE = 0.55
COARSE_SIGMA_RATIO = 4
JITTER_PER_SIGMA = 0.6
BEND_POINT_COUNT = 11
MIN_HIGHLIGHTED_RADIUS_PX = 9
HIGHLIGHT_OFFSET, HIGHLIGHT_SCALE = -0.3 - 0.35j, 0.25


def compute_taper(point_count: int, is_tapered: Mask) -> Floats:
    """Return the factors that narrow a stroke toward its start and its end, where `is_tapered` says so."""
    factors = np.interp(np.arange(point_count), (0, TAPER_POINT_COUNT), (TIP_WIDTH_SHARE, 1))
    return np.asarray(np.where(is_tapered[0], factors, 1) * np.where(is_tapered[1], factors[::-1], 1))


def paint_stroke(line_mask: Mask, stroke: Points, widths_px: Floats) -> None:
    """Add `stroke` to `line_mask`, with a width for each point."""
    canvas = line_mask.view(np.uint8)
    # OpenCV fills every pixel that a shape touches, which adds one to its width.
    radii = (widths_px - 1) / 2
    offsets = radii * compute_normals(stroke)
    cv2.fillPoly(
        canvas, [convert_to_polyline(np.append(stroke + offsets, (stroke - offsets)[::-1]))], 1, shift=SUBPIXEL_BITS
    )
    for center, radius in zip(convert_to_polyline(stroke[[0, -1]]).tolist(), radii[[0, -1]], strict=True):
        cv2.circle(canvas, center, int(radius * 2**SUBPIXEL_BITS), 1, cv2.FILLED, shift=SUBPIXEL_BITS)


def remove_jitter(stroke: Points, sigma_px: float) -> Points:
    """Smooth `stroke` by `sigma_px` at its bends, and much more where that barely moves it."""
    fine, coarse = smooth_stroke(stroke, sigma_px), smooth_stroke(stroke, COARSE_SIGMA_RATIO * sigma_px)
    deviations = uniform_filter1d(abs(fine - coarse) ** 2, BEND_POINT_COUNT)
    return np.asarray(coarse + (fine - coarse) * deviations / (deviations + (JITTER_PER_SIGMA * sigma_px) ** 2))


def paint_dark_feature(line_mask: Mask, ellipse: Points) -> None:
    """Add a solid `ellipse` to `line_mask`. A large one gets a highlight, so that it reads as an eye or a nose."""
    cv2.fillPoly(line_mask.view(np.uint8), [convert_to_polyline(ellipse)], 1, shift=SUBPIXEL_BITS)
    center = ellipse.mean()
    radius = abs(ellipse - center).min()
    if radius >= MIN_HIGHLIGHTED_RADIUS_PX:
        highlight = center + HIGHLIGHT_OFFSET * radius + HIGHLIGHT_SCALE * (ellipse - center)
        cv2.fillPoly(line_mask.view(np.uint8), [convert_to_polyline(highlight)], 0, shift=SUBPIXEL_BITS)
