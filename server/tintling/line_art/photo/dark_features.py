"""Find the small dark shapes that read best as solid black: pupils, noses and buttons."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Mask
from tintling.line_art.photo.filters import apply_morphology, blur_image, compute_distance_to

LIGHTNESS_THRESHOLDS = (0.1, 0.17, 0.25, 0.35, 0.45)
# Limits for the smallest and the largest feature; other areas are interpolated.
AREAS_PX = (12, 300, 2200)
MAX_ELONGATIONS = (2.0, 2.6, 1.4)
MIN_CONTRASTS = (0.18, 0.12, 0.1)
MIN_ELLIPSE_FILLS = (0.85, 0.88, 0.84)
SURROUND_START_PX, SURROUND_END_PX = 3, 7
SURROUND_PERCENTILE = 18
LIGHTNESS_PENALTY = 1.3


def find_dark_features(lightness: FloatImage) -> Mask:
    """Return the oval spots that are darker than all of their surroundings, each at its most distinct threshold."""
    lightness = blur_image(lightness, 0.8)
    candidates = []
    for threshold in LIGHTNESS_THRESHOLDS:
        dark_mask = apply_morphology((lightness < threshold).view(np.uint8), cv2.MORPH_OPEN, 5)
        _, labels, stats, _ = cv2.connectedComponentsWithStats(dark_mask, connectivity=4)
        for label, (left, top, width, height, area) in enumerate(stats.tolist()):
            if not AREAS_PX[0] <= area <= AREAS_PX[-1]:
                continue
            margin = SURROUND_END_PX
            window = np.s_[max(top - margin, 0) : top + height + margin, max(left - margin, 0) : left + width + margin]
            spot = labels[window] == label
            if is_oval(spot):
                candidates.append((measure_contrast(lightness[window], spot), area, window, spot))
    feature_mask = np.zeros(lightness.shape, np.bool_)
    for contrast, area, window, spot in sorted(candidates, key=lambda candidate: -candidate[0]):
        if contrast > np.interp(area, AREAS_PX, MIN_CONTRASTS) and not feature_mask[window][spot].any():
            feature_mask[window] |= spot
    return blur_image(feature_mask, 1.2) > 0.45


def is_oval(spot: Mask) -> bool:
    moments = cv2.moments(spot.view(np.uint8))
    area = moments["m00"]
    covariance = np.array([[moments["mu20"], moments["mu11"]], [moments["mu11"], moments["mu02"]]]) / area
    minor_radius, major_radius = 2 * np.sqrt(np.linalg.eigvalsh(covariance))
    is_compact = major_radius < np.interp(area, AREAS_PX, MAX_ELONGATIONS) * minor_radius
    return bool(
        is_compact and area > np.interp(area, AREAS_PX, MIN_ELLIPSE_FILLS) * np.pi * minor_radius * major_radius
    )


def measure_contrast(lightness: FloatImage, spot: Mask) -> float:
    distances = compute_distance_to(spot)
    surround = lightness[(distances > SURROUND_START_PX) & (distances < SURROUND_END_PX)]
    return float(np.percentile(surround, SURROUND_PERCENTILE) - LIGHTNESS_PENALTY * lightness[spot].mean())
