"""Trace a photo to coloring pages."""

import cv2

from tintling.line_art.arrays import Mask, RgbImage
from tintling.line_art.conversion import convert_line_mask
from tintling.line_art.layout import resize_to_page
from tintling.line_art.page import Page


def trace_line_masks(image: RgbImage) -> list[Mask]:
    gray = cv2.GaussianBlur(cv2.cvtColor(resize_to_page(image), cv2.COLOR_RGB2GRAY), (0, 0), 3)
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (5, 5))
    return [cv2.dilate(cv2.Canny(gray, threshold / 3, threshold), kernel) > 0 for threshold in (30, 40, 50, 60)]


def trace_photo(image: RgbImage) -> list[Page]:
    return [convert_line_mask(line_mask, image) for line_mask in trace_line_masks(image)]
