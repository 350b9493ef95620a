"""Find ink-like lines: the second derivative across the local edge direction, averaged along it."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage
from tintling.line_art.photo.filters import apply_morphology, blur_image
from tintling.line_art.photo.gradients import compute_edge_normals

# Lengths are multiples of the line's sigma.
GRADIENT_SIGMA = 0.7
DIRECTION_SIGMA = 1.8
BLUR_SIGMA = 1.25
FLOW_SIGMA = 1.7
FLOW_OFFSETS = (-3.0, -1.5, 1.5, 3.0)

RESPONSE_SCALE = 0.3
PEAK_WINDOW_PX = 7
MIN_FRACTION_OF_PEAK = 0.4


def compute_line_response(lightness: FloatImage, sigma_px: float) -> FloatImage:
    """Return a response that is positive on dark lines and along the dark side of edges, about 2 sigmas wide."""
    normal_x, normal_y = compute_edge_normals(lightness, GRADIENT_SIGMA * sigma_px, DIRECTION_SIGMA * sigma_px)
    blurred = blur_image(lightness, BLUR_SIGMA * sigma_px)
    scale = RESPONSE_SCALE * sigma_px**2 / 4
    xx, xy, yy = (np.asarray(cv2.Sobel(blurred, -1, 2 - order, order, scale=scale), np.float32) for order in range(3))
    curvature = xx * normal_x**2 + 2 * xy * normal_x * normal_y + yy * normal_y**2

    rows, columns = np.indices(lightness.shape, dtype=np.float32)
    response: FloatImage = curvature.copy()
    for offset in FLOW_OFFSETS:
        map_x, map_y = columns - offset * sigma_px * normal_y, rows + offset * sigma_px * normal_x
        samples = cv2.remap(curvature, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
        cv2.scaleAdd(samples, np.exp(-(offset**2) / (2 * FLOW_SIGMA**2)), response, dst=response)
    return response


def narrow_lines(response: FloatImage) -> FloatImage:
    """Cut the flanks of each line, which keeps a high-contrast line as narrow as a faint one."""
    peaks = apply_morphology(response, cv2.MORPH_DILATE, PEAK_WINDOW_PX)
    return response * (response > MIN_FRACTION_OF_PEAK * peaks)
