"""Resize images to page units."""

import cv2
import numpy as np

from tintling.line_art.arrays import RgbImage
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.page import PAGE_SHORT_EDGE_PX

MAX_ASPECT_RATIO = 4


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
    """Scale `image` to fit `width` x `height` without stretching, centered on white."""
    scale = min(width / image.shape[1], height / image.shape[0])
    fitted_width = max(1, round(image.shape[1] * scale))
    fitted_height = max(1, round(image.shape[0] * scale))
    left, top = (width - fitted_width) // 2, (height - fitted_height) // 2
    padded_image = np.full((height, width, 3), 255, np.uint8)
    padded_image[top : top + fitted_height, left : left + fitted_width] = resize_image(
        image, fitted_width, fitted_height
    )
    return padded_image


def compute_enlargement(image: RgbImage) -> float:
    """Return the factor by which `resize_to_page` enlarges `image`, or 1 if it does not."""
    return max(1.0, PAGE_SHORT_EDGE_PX / int(min(image.shape[:2])))
