"""Measure edge strength, edge direction and texture."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage
from tintling.line_art.photo.filters import blur_image

TEXTURE_GRADIENT_SIGMA_PX = 0.7
TEXTURE_DIRECTION_SIGMA_PX = 3
TEXTURE_WINDOW_PX = 31
MAX_TEXTURE = 0.1


def multiply_channels(first: FloatImage, second: FloatImage) -> FloatImage:
    """Return the dot product over the channels at each pixel."""
    products = first * second
    return products if products.ndim == 2 else np.asarray(products @ np.ones(products.shape[2], np.float32))


def compute_structure_tensor(image: FloatImage, sigma_px: float) -> tuple[FloatImage, FloatImage, FloatImage]:
    """Return the xx, xy and yy products of the gradient, summed over the channels."""
    blurred = blur_image(image, sigma_px)
    dx = np.asarray(cv2.Sobel(blurred, -1, 1, 0, scale=1 / 8), np.float32)
    dy = np.asarray(cv2.Sobel(blurred, -1, 0, 1, scale=1 / 8), np.float32)
    return multiply_channels(dx, dx), multiply_channels(dx, dy), multiply_channels(dy, dy)


def compute_edge_contrast(image: FloatImage, sigma_px: float) -> FloatImage:
    """Return the gradient's magnitude, scaled so that a step edge gives its height."""
    xx, _, yy = compute_structure_tensor(image, sigma_px)
    return np.asarray(np.sqrt(2 * np.pi * (xx + yy)) * sigma_px, np.float32)


def compute_edge_normals(image: FloatImage, sigma_px: float, window_sigma_px: float) -> tuple[FloatImage, FloatImage]:
    """Return x and y of the unit vector across the dominant edge near each pixel."""
    xx, xy, yy = compute_structure_tensor(image, sigma_px)
    angles = np.asarray(cv2.phase(blur_image(xx - yy, window_sigma_px), blur_image(2 * xy, window_sigma_px))) / 2
    return np.cos(angles), np.sin(angles)


def measure_texture(image: FloatImage) -> FloatImage:
    """Return the typical fine gradient that has no common direction: high on grass and fur, zero on a clean edge."""
    tensor = compute_structure_tensor(image, TEXTURE_GRADIENT_SIGMA_PX)
    xx, xy, yy = (blur_image(product, TEXTURE_DIRECTION_SIGMA_PX) for product in tensor)
    minor_eigenvalue = np.maximum(xx + yy - np.hypot(xx - yy, 2 * xy), 0) / 2
    levels = cv2.convertScaleAbs(np.sqrt(minor_eigenvalue), alpha=255 / MAX_TEXTURE)
    return np.asarray(cv2.medianBlur(levels, TEXTURE_WINDOW_PX), np.float32) * np.float32(MAX_TEXTURE / 255)
