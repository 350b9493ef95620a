"""Find the small dark shapes that read best as solid black: pupils, noses and buttons."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, Points
from tintling.line_art.photo.filters import apply_morphology, blur_image
from tintling.line_art.photo.strokes import compute_normals, sample_stroke

NOISE_SIGMA_PX = 0.8
LIGHTNESS_THRESHOLDS = (0.1, 0.17, 0.25, 0.35, 0.45, 0.55)
OPENING_DIAMETER_PX = 5
# Limits for the smallest and the largest feature; other areas are interpolated.
AREAS_PX = (12, 300, 1000, 2400)
MAX_ELONGATIONS = (2.4, 2.3, 1.9, 1.6)
MIN_CONTRASTS = (0.26, 0.18, 0.12, 0.12)
MAX_LIGHTNESSES = (0.38, 0.26, 0.09, 0.06)
MIN_ELLIPSE_FILL = 0.87
RIM_ANGLES_RADIANS = np.linspace(0, 2 * np.pi, 40)
SURROUND_OFFSET_PX = 3.5
SURROUND_RANK = 7
LIGHTNESS_PENALTY = 1.3
TEXTURE_PENALTY_PX = 60
RING_OFFSET_PX, RING_OFFSET_PER_RADIUS = 4, 0.6
MAX_RING_DEVIATION = 0.305
MIN_DISTANCE_PER_RADIUS = 4.5
# A fainter spot counts where an eye would be.
MIN_NEIGHBOR_DISTINCTNESS = 0.5
MAX_EYE_DISTANCE_PER_NOSE_RADIUS = 7.5
MIN_EYE_TO_NOSE_RATIO, MAX_EYE_TO_NOSE_RATIO = 0.22, 0.7


def find_dark_features(colors: FloatImage, texture: FloatImage, search_mask: Mask) -> list[Points]:
    """Return an ellipse for each oval spot that is darker than its surroundings, at its most distinct threshold."""
    lightness = blur_image(colors[..., 0], NOISE_SIGMA_PX)
    candidates = [
        (ellipse, distinctness)
        for threshold in LIGHTNESS_THRESHOLDS
        for ellipse, area in fit_ellipses(lightness < threshold)
        if sample_stroke(search_mask, ellipse).all()
        and (distinctness := measure_distinctness(lightness, texture, ellipse, area)) > MIN_NEIGHBOR_DISTINCTNESS
        and has_even_surround(colors, ellipse)
    ]
    candidates.sort(key=lambda candidate: (candidate[1] < 1, -measure_contrast(lightness, candidate[0])))
    features: list[Points] = []
    for ellipse, distinctness in candidates:
        is_likely = distinctness >= 1 or any(is_eye_beside_nose(ellipse, feature) for feature in features)
        if is_likely and not any(is_too_close(ellipse, feature) for feature in features):
            features.append(ellipse)
    return features


def fit_ellipses(mask: Mask) -> list[tuple[Points, float]]:
    """Return the ellipse and the area of each component of `mask` that is oval and of a feature's size."""
    opened = apply_morphology(mask.view(np.uint8), cv2.MORPH_OPEN, OPENING_DIAMETER_PX)
    ellipses = []
    for contour in cv2.findContours(opened, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
        moments = cv2.moments(contour)
        area = moments["m00"]
        if not AREAS_PX[0] <= area <= AREAS_PX[-1]:
            continue
        anisotropy = complex(moments["mu20"] - moments["mu02"], 2 * moments["mu11"])
        major_radius, minor_radius = (
            np.sqrt(2 * (moments["mu20"] + moments["mu02"] + sign * abs(anisotropy)) / area) for sign in (1, -1)
        )
        is_compact = major_radius < np.interp(area, AREAS_PX, MAX_ELONGATIONS) * minor_radius
        if is_compact and area > MIN_ELLIPSE_FILL * np.pi * minor_radius * major_radius:
            rim = major_radius * np.cos(RIM_ANGLES_RADIANS) + 1j * minor_radius * np.sin(RIM_ANGLES_RADIANS)
            center = complex(moments["m10"], moments["m01"]) / area
            ellipses.append((center + rim * np.exp(0.5j * np.angle(anisotropy)), area))
    return ellipses


def measure_distinctness(lightness: FloatImage, texture: FloatImage, ellipse: Points, area: float) -> float:
    """Return at least 1 if the spot is dark enough for its size and has more contrast than a gap in fur."""
    texture_contrast = TEXTURE_PENALTY_PX * sample_stroke(texture, ellipse).mean() / np.sqrt(area)
    min_contrast = max(np.interp(area, AREAS_PX, MIN_CONTRASTS), texture_contrast)
    is_dark = measure_inner_lightness(lightness, ellipse) < np.interp(area, AREAS_PX, MAX_LIGHTNESSES)
    return float(is_dark * measure_contrast(lightness, ellipse) / min_contrast)


def has_even_surround(colors: FloatImage, ellipse: Points) -> bool:
    """Tell a spot on one surface from a dark gap between several things."""
    ring = ellipse - (RING_OFFSET_PX + RING_OFFSET_PER_RADIUS * ellipse.std()) * compute_normals(ellipse)
    return bool(np.linalg.norm(sample_stroke(colors, ring).std(axis=0)) < MAX_RING_DEVIATION)


def measure_inner_lightness(lightness: FloatImage, ellipse: Points) -> float:
    return float(sample_stroke(lightness, (2 * ellipse + ellipse.mean()) / 3).mean())


def measure_contrast(lightness: FloatImage, ellipse: Points) -> float:
    """Compare the inside of `ellipse` with the darker side of its surroundings. A shadow fades out on one side."""
    surround = np.sort(sample_stroke(lightness, ellipse - SURROUND_OFFSET_PX * compute_normals(ellipse)))
    return float(surround[SURROUND_RANK] - LIGHTNESS_PENALTY * measure_inner_lightness(lightness, ellipse))


def is_too_close(first: Points, second: Points) -> bool:
    radii = first.std(), second.std()
    return bool(abs(first.mean() - second.mean()) < max(sum(radii), MIN_DISTANCE_PER_RADIUS * min(radii)))


def is_eye_beside_nose(eye: Points, nose: Points) -> bool:
    is_near = abs(eye.mean() - nose.mean()) < MAX_EYE_DISTANCE_PER_NOSE_RADIUS * nose.std()
    is_smaller = MIN_EYE_TO_NOSE_RATIO < eye.std() / nose.std() < MAX_EYE_TO_NOSE_RATIO
    return bool(is_near and is_smaller and eye.mean().imag < nose.mean().imag)
