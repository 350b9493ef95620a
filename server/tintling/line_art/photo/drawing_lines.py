"""Find the lines of a drawing on white paper: dark lines, colored lines, and the edges of colored areas."""

import cv2
import numpy as np

from tintling.line_art.arrays import GrayImage, Mask, RgbImage
from tintling.line_art.photo.color_edges import draw_color_edges
from tintling.line_art.photo.filters import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_small_holes,
    label_components,
    open_mask,
    remove_small_components,
    select_components,
)

GRAIN_SIGMA_PX = 1.3
LINE_WINDOW_PX = 41
PEAK_WINDOW_PX = 13
GRAIN_WINDOW_PX = 51
MIN_LINE_CONTRAST = 0.065
CONTRAST_PER_GRAIN = 1.5
MAX_LINE_THRESHOLD = 0.3
SEED_CONTRAST_RATIO = 1.5
MIN_SEED_AREA_PX = 10

MAX_SOLID_GRAY = 150
MAX_SOLID_SATURATION_LEVELS = 60
MIN_SOLID_RADIUS_PX = 8
MAX_SOLID_RADIUS_PX = 60
HOLLOW_OUTLINE_WIDTH_PX = 10

MIN_SATURATION_LEVELS = 33
MAX_GRAIN_AREA_PX = 400
MAX_MARKER_LEVEL = 128
MAX_MARKER_RADIUS_PX = 26
MAX_MARKER_WIDE_SHARE = 0.3
MAX_MARKER_OUTLINED_SHARE = 0.35
MIN_COLORED_AREA_RADIUS_PX = 10
LINE_FRINGE_PX = 6
MIN_COLORED_LINE_AREA_PX = 60
MIN_SPECK_AREA_PX = 30
MIN_HOLE_AREA_PX = 50


def extract_drawing_lines(image: RgbImage) -> tuple[Mask, Mask]:
    """Return the lines and the colored areas of `image`, which is in page units and has white paper."""
    smooth_image = np.asarray(cv2.GaussianBlur(image, (0, 0), GRAIN_SIGMA_PX), np.uint8)
    # Crayon absorbs little in its lightest channel and much in its darkest; pencil and ink absorb in all.
    channels = cv2.split(smooth_image)
    lightest, darkest = np.maximum.reduce(channels), np.minimum.reduce(channels)
    luma = np.asarray(cv2.cvtColor(smooth_image, cv2.COLOR_RGB2GRAY), np.uint8)
    gray = np.asarray(cv2.addWeighted(lightest, 0.75, luma, 0.25, 0), np.uint8)
    saturation = blur_image((lightest - darkest).astype(np.float32), 2)
    is_dark = gray < MAX_SOLID_GRAY
    is_solid = blur_image(is_dark & (saturation < MAX_SOLID_SATURATION_LEVELS), 3) > 0.5
    dark_lines = find_lines(gray) | open_mask(is_solid, MIN_SOLID_RADIUS_PX)

    is_colored = saturation > MIN_SATURATION_LEVELS
    colored_areas = find_colored_areas(fill_small_holes(is_colored, MAX_GRAIN_AREA_PX), dark_lines)
    is_near_color = dilate_mask(colored_areas, LINE_FRINGE_PX)
    colored_lines = (find_lines(darkest) | (darkest < MAX_MARKER_LEVEL)) & ~is_near_color
    lines = dark_lines | remove_small_components(colored_lines, MIN_COLORED_LINE_AREA_PX)
    lines = blur_image(lines, 1.6) > 0.4
    # Inside a colored area, a small mark that is not dark is the crayon's grain.
    lines = remove_small_components(lines, MAX_GRAIN_AREA_PX) | select_components(
        lines, is_dark | ~is_near_color, MIN_SPECK_AREA_PX
    )
    lines = hollow_large_solids(fill_small_holes(lines, MIN_HOLE_AREA_PX))
    return lines | draw_color_edges(image, colored_areas, lines), colored_areas


def find_colored_areas(is_colored: Mask, dark_lines: Mask) -> Mask:
    """Leave out the colored marks that are lines themselves: mostly narrow, and not inside a dark outline."""
    labels = label_components(dilate_mask(is_colored, LINE_FRINGE_PX))
    rim = (labels > 0) & ~is_colored
    areas, wide_areas, rim_areas, outlined_areas = (
        np.bincount(labels[mask], minlength=labels.max() + 1)
        for mask in (is_colored, open_mask(is_colored, MAX_MARKER_RADIUS_PX), rim, rim & dark_lines)
    )
    is_area = (wide_areas > MAX_MARKER_WIDE_SHARE * areas) | (outlined_areas > MAX_MARKER_OUTLINED_SHARE * rim_areas)
    return open_mask(is_colored & is_area.take(labels), MIN_COLORED_AREA_RADIUS_PX)


def hollow_large_solids(lines: Mask) -> Mask:
    """Reduce dark areas that are large enough to color, such as black hair, to their outline."""
    interior = erode_mask(lines, HOLLOW_OUTLINE_WIDTH_PX)
    return lines & ~select_components(open_mask(interior, MIN_SOLID_RADIUS_PX), erode_mask(lines, MAX_SOLID_RADIUS_PX))


def find_lines(gray: GrayImage) -> Mask:
    """Return the narrow dark marks that stand out from the grain around them, cut at half their own contrast."""
    levels = cv2.morphologyEx(gray, cv2.MORPH_BLACKHAT, np.ones((LINE_WINDOW_PX, LINE_WINDOW_PX), np.uint8))
    contrast = levels.astype(np.float32) / 255
    grain = cv2.medianBlur(levels, GRAIN_WINDOW_PX).astype(np.float32) / 255
    thresholds = np.minimum(MIN_LINE_CONTRAST + CONTRAST_PER_GRAIN * grain, MAX_LINE_THRESHOLD)
    peaks = cv2.dilate(contrast, np.ones((PEAK_WINDOW_PX, PEAK_WINDOW_PX), np.uint8))
    is_line = contrast > np.maximum(thresholds, (peaks + np.minimum(grain, MAX_LINE_THRESHOLD)) / 2)
    return select_components(is_line, contrast > SEED_CONTRAST_RATIO * thresholds, MIN_SEED_AREA_PX)
