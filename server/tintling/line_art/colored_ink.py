"""Separate dark outlines from the flat colors between them, however dark those colors are."""

import cv2
import numpy as np

from tintling.line_art.arrays import Floats, InkMap, RgbImage
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.ink import apply_closing, compute_max_channel, remove_noise

MAX_LINE_WIDTH_PX = 25
MIN_LINE_CONTRAST = 40
MAX_OUTLINE_LEVEL = 110
LINE_CENTER_TOLERANCE = 8
EDGE_WINDOW = np.ones((5, 5), np.uint8)
# In RGB space. A color within half of this distance of the outline's color is outline.
MIN_FILL_DISTANCE = 56


def extract_colored_ink(image: RgbImage) -> InkMap:
    """An edge pixel mixes the outline's color with the fill beside it; its ink is the outline's share of that mix."""
    # Channels darker than the outline count as outline.
    differences = np.maximum(image - estimate_outline_color(image).astype(np.float32), 0)
    distances = np.sqrt(np.einsum("ijk,ijk->ij", differences, differences))
    fill_distances = np.maximum(cv2.dilate(distances, EDGE_WINDOW), MIN_FILL_DISTANCE)
    return remove_noise(np.asarray(1 - distances / fill_distances, np.float32))


def estimate_outline_color(image: RgbImage) -> Floats:
    """Return the median color along the centers of narrow dark features."""
    brightness = compute_max_channel(image)
    is_narrow = apply_closing(brightness, MAX_LINE_WIDTH_PX) - brightness >= MIN_LINE_CONTRAST
    is_center = brightness - cv2.erode(brightness, EDGE_WINDOW) <= LINE_CENTER_TOLERANCE
    outline_colors = image[is_narrow & is_center & (brightness <= MAX_OUTLINE_LEVEL)]
    if len(outline_colors) == 0:
        raise UnusablePageError("The image has no dark outlines.")
    return np.asarray(np.median(outline_colors, axis=0))
