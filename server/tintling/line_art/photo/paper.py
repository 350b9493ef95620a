"""Make the paper in a photo of a drawing white."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, RgbImage
from tintling.line_art.photo.filters import blur_image, erode_mask, resize_array

THUMBNAIL_SCALE = 8
LINE_WINDOW_PX = 9
BRIGHT_PAPER_PERCENTILE = 90
MIN_SHADOW_BRIGHTNESS = 0.3
MAX_PAPER_TINT_DISTANCE = 0.1
FILL_SIGMAS_PX = (16, 4, 1)
MIN_FILL_WEIGHT = 0.02


def whiten_paper(image: RgbImage) -> RgbImage:
    """Divide out the paper's tint and the shadows on it. Colored areas keep their colors."""
    thumbnail = resize_array(image, tuple(size // THUMBNAIL_SCALE for size in image.shape)).astype(np.float32) + 1
    window = np.ones((LINE_WINDOW_PX, LINE_WINDOW_PX), np.uint8)
    surface = np.asarray(cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, window), np.float32)
    paper = interpolate_paper(surface, find_bare_paper(surface))
    return np.clip(255 * (image + np.float32(1)) / resize_array(paper, image.shape), 0, 255).round().astype(np.uint8)


def find_bare_paper(surface: FloatImage) -> Mask:
    """Return the pixels that have the tint of the brightest ones, in light or in shadow."""
    brightness = surface.mean(axis=2)
    tints = surface / brightness[..., None]
    is_lit = brightness > MIN_SHADOW_BRIGHTNESS * np.percentile(brightness, BRIGHT_PAPER_PERCENTILE)
    paper_tint = np.median(tints[brightness >= np.percentile(brightness, BRIGHT_PAPER_PERCENTILE)], axis=0)
    return erode_mask(is_lit & (np.linalg.norm(tints - paper_tint, axis=2) < MAX_PAPER_TINT_DISTANCE), 1)


def interpolate_paper(surface: FloatImage, paper_mask: Mask) -> FloatImage:
    """Continue the bare paper's color under the rest of `surface`, from coarse to fine."""
    paper = np.percentile(surface, BRIGHT_PAPER_PERCENTILE, axis=(0, 1)).astype(np.float32)
    for sigma_px in FILL_SIGMAS_PX:
        weights = blur_image(paper_mask, sigma_px)[..., None] + MIN_FILL_WEIGHT
        paper = (blur_image(surface * paper_mask[..., None], sigma_px) + MIN_FILL_WEIGHT * paper) / weights
    return np.asarray(paper, np.float32)
