"""Draw a face's features from contrast relative to its own skin tone."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, RgbImage
from tintling.line_art.photo.face_features import fit_eyebrows, fit_lips, measure_tone
from tintling.line_art.photo.faces import EYES_OVAL, FACE_OVAL, FEATURES_OVAL, MOUTH_OVAL, Face, draw_ovals
from tintling.line_art.photo.filters import blur_image, compute_distance_to, remove_small_components, select_components
from tintling.line_art.photo.flow_lines import compute_line_response, narrow_lines
from tintling.line_art.photo.pen import paint_stroke
from tintling.line_art.photo.strokes import add_strokes, fill_loops

# Values for a small and a large face; other sizes are interpolated.
FACE_SIZES_PX = (120, 700)
NOISE_SIGMAS_PX = (0.3, 1.5)
LINE_SIGMAS_PX = (1.3, 2.8)
INK_FRACTIONS = (0.19, 0.1)
MIN_LINE_AREAS_PX = (20, 170)
LIP_LINE_WIDTHS_PX = (2, 5)

SEED_SHARE = 0.45
MIN_RESPONSE = 0.005
FEATURE_WIDTH_PER_FACE_SIZE = 0.09
SOLID_QUANTILE = 0.965
SOLID_WEIGHT = 0.6
EYEBROW_CLEARANCE_PER_FACE_SIZE, LIP_CLEARANCE_PER_FACE_SIZE = 0.035, 0.06


def draw_face_lines(image: RgbImage, face: Face, visible_mask: Mask) -> Mask:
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
    tone = measure_tone(image, face_mask, noise_sigma_px)

    response = narrow_lines(compute_line_response(tone[window], line_sigma_px))
    feature_width_px = round(FEATURE_WIDTH_PER_FACE_SIZE * face.size) | 1
    darkness = eyes_mask * measure_feature_darkness(blur_image(tone[window], line_sigma_px), feature_width_px)
    quantiles = np.quantile(response[features_mask], [1 - ink_fraction, 1 - SEED_SHARE * ink_fraction])
    response += SOLID_WEIGHT * np.maximum(darkness - np.quantile(darkness[features_mask], SOLID_QUANTILE), 0)
    line_threshold, seed_threshold = np.maximum(quantiles, MIN_RESPONSE)
    lines = select_components(response > line_threshold, response > seed_threshold) & face_mask[window]

    line_mask = np.zeros_like(face_mask)
    line_mask[window] = (blur_image(lines, noise_sigma_px) > 0.5) & visible_mask[window]
    if face.is_large:
        redraw_eyebrows(line_mask, tone, face)
        redraw_lips(line_mask, tone, face)
    line_mask[window] = remove_small_components(line_mask[window] & visible_mask[window], round(min_area_px))
    return line_mask


def redraw_eyebrows(line_mask: Mask, tone: FloatImage, face: Face) -> None:
    """Replace the marks from the eyebrows upward with one stroke for each eyebrow."""
    eyebrows = fit_eyebrows(tone, face)
    arches = np.sort(np.concatenate([stroke for stroke, _ in eyebrows]))
    rows, columns = (np.arange(size) for size in line_mask.shape)
    line_mask &= (
        rows[:, None] > np.interp(columns, arches.real, arches.imag) + EYEBROW_CLEARANCE_PER_FACE_SIZE * face.size
    )
    for stroke, widths_px in eyebrows:
        paint_stroke(line_mask, stroke, widths_px)


def redraw_lips(line_mask: Mask, tone: FloatImage, face: Face) -> None:
    """Replace the fragments along the edge of the lips with one closed stroke."""
    lips = fit_lips(tone, line_mask & draw_ovals([face], [MOUTH_OVAL], line_mask.shape), face)
    if lips is None:
        return
    width_px = round(np.interp(face.size, FACE_SIZES_PX, LIP_LINE_WIDTHS_PX))
    distances = compute_distance_to(fill_loops([lips], line_mask.shape))
    outer_marks = line_mask & (distances > width_px)
    line_mask &= (distances == 0) | select_components(outer_marks, distances > LIP_CLEARANCE_PER_FACE_SIZE * face.size)
    add_strokes(line_mask, [lips], width_px)


def measure_feature_darkness(tone: FloatImage, width_px: int) -> FloatImage:
    """Return how much darker than the skin around them the irises, eyebrows and nostrils are."""
    closed = cv2.morphologyEx(tone, cv2.MORPH_CLOSE, np.ones((width_px, width_px), np.uint8))
    return np.asarray(np.minimum(closed, cv2.blur(tone, (2 * width_px + 1,) * 2)) - tone, np.float32)
