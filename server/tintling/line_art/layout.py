"""Resize images to page units."""

import cv2
import numpy as np

from tintling.line_art.arrays import RgbImage
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.page import PAGE_SHORT_EDGE_PX

MAX_ASPECT_RATIO = 4
MAX_INK_LEVEL = 128
MIN_BAR_WIDTH_PX = 19
BAR_OUTLINE_WIDTH_PX = 5


def compute_page_size(width: int, height: int) -> tuple[int, int]:
    """Return the width and height of the page that has the same aspect ratio."""
    if max(width, height) > MAX_ASPECT_RATIO * min(width, height):
        raise UnusablePageError(f"The aspect ratio of {width}x{height} exceeds {MAX_ASPECT_RATIO}:1.")
    scale = PAGE_SHORT_EDGE_PX / min(width, height)
    return round(width * scale), round(height * scale)


def resize_image(image: RgbImage, width: int, height: int) -> RgbImage:
    interpolation = cv2.INTER_AREA if width < image.shape[1] else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def resize_to_page(image: RgbImage) -> RgbImage:
    """Scale `image` so that its short edge is PAGE_SHORT_EDGE_PX."""
    height, width = image.shape[:2]
    return resize_image(image, *compute_page_size(width, height))


def pad_to_size(image: RgbImage, width: int, height: int) -> RgbImage:
    """Scale `image` to fit `width` x `height` without stretching, centered.

    The margins repeat the edge pixels, so a horizon runs on to the edge of the page and still separates sky and ground.
    """
    scale = min(width / image.shape[1], height / image.shape[0])
    fitted_width = max(1, round(image.shape[1] * scale))
    fitted_height = max(1, round(image.shape[0] * scale))
    left, top = (width - fitted_width) // 2, (height - fitted_height) // 2
    right, bottom = width - fitted_width - left, height - fitted_height - top
    fitted_image = resize_image(image, fitted_width, fitted_height)
    padded_image = np.pad(fitted_image, ((top, bottom), (left, right), (0, 0)), mode="edge")
    for window in np.s_[:top], np.s_[height - bottom :], np.s_[:, :left], np.s_[:, width - right :]:
        if padded_image[window].size:
            clear_bar_interiors(padded_image[window])
    return padded_image


def clear_bar_interiors(margin: RgbImage) -> None:
    """Reduce to its outline each black bar in `margin`, which a line that runs along the image's edge repeats into."""
    ink_mask = (margin.max(axis=2) < MAX_INK_LEVEL).astype(np.uint8)
    bar_mask = cv2.morphologyEx(ink_mask, cv2.MORPH_OPEN, np.ones((MIN_BAR_WIDTH_PX, MIN_BAR_WIDTH_PX), np.uint8))
    margin[cv2.erode(bar_mask, np.ones((3, 3), np.uint8), iterations=BAR_OUTLINE_WIDTH_PX) > 0] = 255


def compute_enlargement(image: RgbImage) -> float:
    """Return the factor by which `resize_to_page` enlarges `image`, or 1 if it does not."""
    return max(1.0, PAGE_SHORT_EDGE_PX / int(min(image.shape[:2])))
