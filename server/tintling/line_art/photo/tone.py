"""Give every photo the same contrast, whatever its exposure and its subject's skin or fur color."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter1d

from tintling.line_art.arrays import FloatImage, RgbImage

CENTER_SIGMA = 0.33
HISTOGRAM_BIN_COUNT = 32
MIN_TONE_SLOPE = 0.15
MAX_EQUALIZED_SLOPE = 2.5
SHADOW_SLOPE, HIGHLIGHT_SLOPE = 1.2, 0.4
CHROMA_SCALE = 0.015
CHROMA_LIGHTNESS_OFFSET = 0.2


def compute_center_weights(shape: tuple[int, ...], sigma: float = CENTER_SIGMA) -> FloatImage:
    """Return a Gaussian that is 1 at the center. `sigma` is a fraction of each edge."""
    rows, columns = (np.exp(-(np.linspace(-0.5, 0.5, size) ** 2) / (2 * sigma**2)) for size in shape[:2])
    return np.outer(rows, columns).astype(np.float32)


def normalize_colors(image: RgbImage) -> FloatImage:
    """Return CIELAB with equalized lightness from 0 to 1, and chroma on a like scale that shade does not weaken."""
    lab = np.asarray(cv2.cvtColor(image.astype(np.float32) / 255, cv2.COLOR_RGB2Lab), np.float32)
    lightness = lab[..., 0] / np.float32(100)
    lab[..., 1:] *= (CHROMA_SCALE / np.sqrt(lightness + CHROMA_LIGHTNESS_OFFSET))[..., None]
    lab[..., 0] = equalize_lightness(lightness)
    return lab


def equalize_lightness(lightness: FloatImage) -> FloatImage:
    """Stretch the tones that are common near the center. Rare ones, such as highlights on dark skin, flatten."""
    samples = lightness[::4, ::4]
    weights = compute_center_weights(samples.shape)
    density, bin_edges = np.histogram(samples, HISTOGRAM_BIN_COUNT, (0, 1), weights=weights, density=True)
    density = gaussian_filter1d(density, 2)
    occupancy = np.sqrt(np.minimum(density, 1))
    base_slopes = occupancy * np.linspace(SHADOW_SLOPE, HIGHLIGHT_SLOPE, HISTOGRAM_BIN_COUNT)
    slopes = MIN_TONE_SLOPE + base_slopes + np.minimum(density, MAX_EQUALIZED_SLOPE)
    tone_curve = np.append(0, np.cumsum(slopes)) / slopes.sum()
    return np.asarray(np.interp(lightness, bin_edges, tone_curve), np.float32)
