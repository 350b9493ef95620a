"""Draw a face's features and jaw from contrast relative to its own skin tone."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Floats, Indices, Mask, Points, RgbImage
from tintling.line_art.photo.faces import EYES_OVAL, FACE_OVAL, FEATURES_OVAL, Face, draw_ovals
from tintling.line_art.photo.filters import blur_image, remove_small_components, select_components
from tintling.line_art.photo.flow_lines import compute_line_response, narrow_lines
from tintling.line_art.photo.strokes import draw_strokes, sample_stroke, smooth_stroke

# Values for a small and a large face; other sizes are interpolated.
FACE_SIZES_PX = (120, 700)
NOISE_SIGMAS_PX = (0.3, 1.5)
LINE_SIGMAS_PX = (1.3, 2.8)
INK_FRACTIONS = (0.19, 0.1)
MIN_LINE_AREAS_PX = (20, 170)

BLACK_OFFSET = 0.25
SEED_SHARE = 0.45
MIN_RESPONSE = 0.005
FEATURE_WIDTH_PER_FACE_SIZE = 0.09
SOLID_QUANTILE = 0.965
SOLID_WEIGHT = 0.6

MIN_JAW_FACE_SIZE_PX = 300
JAW_ANGLES_RADIANS = np.linspace(0.2, np.pi - 0.2, 100)
JAW_RADII_PER_FACE_SIZE = np.linspace(0.28, 0.75, 60)
TYPICAL_JAW_WIDTH, TYPICAL_JAW_HEIGHT = 0.46, 0.6
MOUTH_AREA_WIDTH, MOUTH_AREA_HEIGHT = 0.2, 0.52
JAW_DISTANCE_PENALTY = 0.7
JAW_LINE_BONUS = 0.3
JAW_LINE_WIDTH_PX = 5


def draw_face_lines(image: RgbImage, face: Face) -> Mask:
    """Draw the face's strongest lines. Faces of one size get the same share of ink, whatever their skin tone."""
    noise_sigma_px, line_sigma_px, ink_fraction, min_area_px = (
        float(np.interp(face.size, FACE_SIZES_PX, values))
        for values in (NOISE_SIGMAS_PX, LINE_SIGMAS_PX, INK_FRACTIONS, MIN_LINE_AREAS_PX)
    )
    face_mask = draw_ovals([face], [FACE_OVAL], image.shape)
    left, top, width, height = cv2.boundingRect(face_mask.view(np.uint8))
    window = np.s_[top : top + height, left : left + width]
    features_mask = draw_ovals([face], [FEATURES_OVAL], image.shape)[window]
    eyes_mask = draw_ovals([face], [EYES_OVAL], image.shape)[window]
    # Lips differ from skin most in the green channel.
    green = blur_image(image[..., 1].astype(np.float32) + 1, noise_sigma_px)
    tone = np.log(green / np.median(green[face_mask]) + BLACK_OFFSET)

    response = narrow_lines(compute_line_response(tone[window], line_sigma_px))
    feature_width_px = round(FEATURE_WIDTH_PER_FACE_SIZE * face.size) | 1
    darkness = eyes_mask * measure_feature_darkness(blur_image(tone[window], line_sigma_px), feature_width_px)
    quantiles = np.quantile(response[features_mask], [1 - ink_fraction, 1 - SEED_SHARE * ink_fraction])
    response += SOLID_WEIGHT * np.maximum(darkness - np.quantile(darkness[features_mask], SOLID_QUANTILE), 0)
    line_threshold, seed_threshold = np.maximum(quantiles, MIN_RESPONSE)
    lines = select_components(response > line_threshold, response > seed_threshold) & face_mask[window]

    line_mask = np.zeros_like(face_mask)
    line_mask[window] = remove_small_components(lines, round(min_area_px))
    if face.size >= MIN_JAW_FACE_SIZE_PX:
        line_mask |= draw_strokes([trace_jaw(tone, line_mask, face)], image.shape, JAW_LINE_WIDTH_PX)
    return line_mask


def measure_feature_darkness(tone: FloatImage, width_px: int) -> FloatImage:
    """Return how much darker than the skin around them the irises, eyebrows and nostrils are."""
    closed = cv2.morphologyEx(tone, cv2.MORPH_CLOSE, np.ones((width_px, width_px), np.uint8))
    return np.asarray(np.minimum(closed, cv2.blur(tone, (2 * width_px + 1,) * 2)) - tone, np.float32)


def trace_jaw(tone: FloatImage, line_mask: Mask, face: Face) -> Points:
    """Follow the arc below the face's center along which the tone changes most. A jaw is too soft for a line."""
    offsets = np.outer(np.exp(1j * JAW_ANGLES_RADIANS), JAW_RADII_PER_FACE_SIZE)
    polar_grid = complex(face.x, face.y) + offsets * face.size
    # Highlights and earrings are lighter than the skin's median, so the limit hides them.
    shading = blur_image(np.minimum(tone, np.float32(np.log(1 + BLACK_OFFSET))), 3)
    polar_shading = blur_image(sample_stroke(shading, polar_grid).astype(np.float32), 1)
    jaw_distances = np.hypot(offsets.real / TYPICAL_JAW_WIDTH, offsets.imag / TYPICAL_JAW_HEIGHT) - 1
    scores = np.sqrt(abs(np.gradient(polar_shading, axis=1))) - JAW_DISTANCE_PENALTY * jaw_distances**2
    scores += JAW_LINE_BONUS * sample_stroke(blur_image(line_mask, 3), polar_grid)
    scores[np.hypot(offsets.real / MOUTH_AREA_WIDTH, offsets.imag / MOUTH_AREA_HEIGHT) < 1] = -1
    return smooth_stroke(polar_grid[np.arange(len(scores)), find_best_path(scores)], 3)


def find_best_path(scores: Floats) -> Indices:
    """Return the column in each row of the connected path with the highest total score."""
    totals = np.pad(scores, ((0, 0), (1, 1)), constant_values=-np.inf)
    for row in reversed(range(len(totals) - 1)):
        totals[row, 1:-1] += np.maximum.reduce([totals[row + 1, :-2], totals[row + 1, 1:-1], totals[row + 1, 2:]])
    columns = [totals[0].argmax()]
    for row_totals in totals[1:]:
        columns.append(columns[-1] - 1 + row_totals[columns[-1] - 1 : columns[-1] + 2].argmax())
    return np.array([column - 1 for column in columns], np.intp)
