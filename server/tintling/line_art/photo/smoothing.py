"""Smooth texture away and keep the edges of objects, by relative total variation."""

import cv2
import numpy as np
from scipy.linalg import solveh_banded

from tintling.line_art.arrays import FloatImage
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.gradients import multiply_channels

TEXTURE_SIGMAS_PX = (3, 2, 1.2)
PASS_STRENGTHS = (0.0032, 0.0008)
MIN_VARIATION = 0.02
MIN_NET_VARIATION = 0.001


def remove_texture(image: FloatImage) -> FloatImage:
    """Solve rows and columns in turn, which approximates the two-dimensional system in linear time."""
    smooth_image = image
    for sigma_px in TEXTURE_SIGMAS_PX:
        row_weights = compute_row_weights(smooth_image, sigma_px)
        column_weights = compute_row_weights(transpose_image(smooth_image), sigma_px)
        smooth_image = image
        for strength in PASS_STRENGTHS:
            smooth_image = transpose_image(smooth_rows(smooth_image, strength * row_weights))
            smooth_image = transpose_image(smooth_rows(smooth_image, strength * column_weights))
    return smooth_image


def compute_row_weights(image: FloatImage, sigma_px: float) -> FloatImage:
    """Return how strongly each pixel is tied to the next in its row: most where nearby differences cancel out."""
    differences = np.diff(image, axis=1, append=image[:, -1:])
    net_differences = blur_image(differences, sigma_px)
    variation = np.maximum(np.sqrt(multiply_channels(differences, differences)), MIN_VARIATION)
    net_variation = np.maximum(np.sqrt(multiply_channels(net_differences, net_differences)), MIN_NET_VARIATION)
    weights = np.asarray(1 / (variation * net_variation), np.float32)
    weights[:, -1] = 0
    return weights


def smooth_rows(image: FloatImage, weights: FloatImage) -> FloatImage:
    """Solve the weighted least-squares smoothing of all rows as one tridiagonal system."""
    flat_weights = weights.ravel()
    bands = np.stack([1 + flat_weights + np.roll(flat_weights, 1), -flat_weights])
    solution = solveh_banded(bands, image.reshape(flat_weights.size, -1), lower=True, check_finite=False)
    return np.asarray(solution.reshape(image.shape), np.float32)


def transpose_image(image: FloatImage) -> FloatImage:
    return np.asarray(cv2.transpose(image), np.float32)
