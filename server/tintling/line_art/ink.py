"""Separate the lines of an image from its paper, shading and noise."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, GrayImage, InkMap, Mask, RgbImage

EDGE_LEVEL = 0.5
LUMA_WEIGHT = 0.3
PAPER_WINDOW_PX = 245
PAPER_DOWNSCALE = 8
MIN_PAPER_LEVEL = 128
SHADING_WINDOW_PX = 25
MIN_SHADING_LEVEL = 0.5
BLACK_PERCENTILE = 0.1
MAX_BLACK_LEVEL = 0.6
PEAK_WINDOW_PX = 5
MIN_PEAK_DARKNESS = 0.5
MIN_SPECK_AREA_PX = 16
MIN_HOLE_AREA_PX = 6
MASK_BLUR_SIGMA_PX = 0.8
MIN_MASK_INK_LEVEL = 0.55


def extract_ink(image: RgbImage) -> InkMap:
    """Return the ink of dark lines on light paper."""
    darkness = 1 - remove_shading(normalize_tone(convert_to_gray(image)))
    peak_darkness = cv2.dilate(darkness, np.ones((PEAK_WINDOW_PX, PEAK_WINDOW_PX), np.uint8))
    return remove_noise(np.asarray(darkness / np.maximum(peak_darkness, MIN_PEAK_DARKNESS), np.float32))


def smooth_line_mask(line_mask: Mask) -> InkMap:
    """Return antialiased ink for a binary mask, in which no line pixel is lost."""
    ink = cv2.GaussianBlur(line_mask.astype(np.float32), (0, 0), MASK_BLUR_SIGMA_PX)
    return remove_noise(np.maximum(ink, line_mask * np.float32(MIN_MASK_INK_LEVEL), dtype=np.float32))


def convert_to_gray(image: RgbImage) -> GrayImage:
    """Weight the brightest channel above luma, so that stray colors count as paper."""
    luma = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    return np.asarray(cv2.addWeighted(compute_max_channel(image), 1 - LUMA_WEIGHT, luma, LUMA_WEIGHT, 0), np.uint8)


def compute_max_channel(image: RgbImage) -> GrayImage:
    red, green, blue = cv2.split(image)
    return np.asarray(cv2.max(cv2.max(red, green), blue), np.uint8)


def normalize_tone(gray: GrayImage) -> GrayImage:
    """Make the paper white under uneven light, and the darkest lines black."""
    height, width = gray.shape
    thumbnail = np.ascontiguousarray(gray[::PAPER_DOWNSCALE, ::PAPER_DOWNSCALE])
    paper = np.maximum(apply_closing(thumbnail, PAPER_WINDOW_PX // PAPER_DOWNSCALE | 1), MIN_PAPER_LEVEL)
    even_gray = cv2.divide(gray, cv2.resize(paper, (width, height)), scale=255)
    black_level = min(float(np.percentile(even_gray[::2, ::2], BLACK_PERCENTILE)), MAX_BLACK_LEVEL * 255)
    levels = np.interp(np.arange(256), [black_level, 255], [0, 255]).round().astype(np.uint8)
    return np.asarray(cv2.LUT(even_gray, levels), np.uint8)


def remove_shading(gray: GrayImage) -> FloatImage:
    """Return lightness from 0 to 1 with gray areas whitened. Solid black areas, such as pupils, stay."""
    shading = np.maximum(apply_closing(gray, SHADING_WINDOW_PX), round(MIN_SHADING_LEVEL * 255))
    return np.asarray(np.divide(gray, shading, dtype=np.float32))


def apply_closing(gray: GrayImage, window_px: int) -> GrayImage:
    """Remove dark features narrower than `window_px`."""
    return np.asarray(cv2.morphologyEx(gray, cv2.MORPH_CLOSE, np.ones((window_px, window_px), np.uint8)), np.uint8)


def remove_noise(ink: InkMap) -> InkMap:
    """Erase specks and fill pinholes."""
    contours, _ = cv2.findContours((ink > EDGE_LEVEL).view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    holes, specks = [], []
    for contour in contours:
        # A contour runs through line pixels, clockwise around a hole. Pick's theorem counts the pixels inside it.
        signed_area = cv2.contourArea(contour, oriented=True)
        inner_pixel_count = abs(signed_area) - len(contour) / 2 + 1
        if signed_area > 0 and inner_pixel_count < MIN_HOLE_AREA_PX:
            holes.append(contour)
        elif signed_area <= 0 and inner_pixel_count + len(contour) < MIN_SPECK_AREA_PX:
            specks.append(contour)
    clean_ink = ink.copy()
    cv2.drawContours(clean_ink, holes, -1, 1, cv2.FILLED)
    cv2.drawContours(clean_ink, specks, -1, 0, cv2.FILLED)
    return clean_ink
