"""Trace a large face's jaw and hairline, which are often too soft for an edge filter."""

import numpy as np
from scipy.ndimage import gaussian_filter, maximum_filter1d

from tintling.line_art.arrays import Floats, Indices, Mask, Points, RgbImage
from tintling.line_art.photo.faces import Face, Oval
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.strokes import sample_stroke, smooth_stroke

# Lengths are multiples of the face's size. The search runs along rays from the face's center.
RAY_COUNT = 200
RAY_OFFSETS = np.outer(np.exp(2j * np.pi * np.arange(RAY_COUNT) / RAY_COUNT), np.linspace(0.25, 0.8, 64))
IS_JAW = RAY_OFFSETS.imag >= 0
TYPICAL_OUTLINE = Oval(offset_y=0.02, width=0.92, height=1.2)
FEATURES_AREA = Oval(offset_y=0.075, width=0.56, height=0.95)
NOISE_SIGMA = 0.006

BLACK_OFFSET = 0.15
MIN_SKIN_REDNESS = 8
DISTANCE_PENALTY = 0.5
SUBJECT_EDGE_WEIGHT = 0.3
SMOOTHING_SIGMA_RAYS = 2.5
MAX_COLUMN_STEP = 1


def trace_face_outline(image: RgbImage, subject_mask: Mask, face: Face) -> Points:
    """Return a loop along the jaw, where the shading changes most, and the hairline, where the skin's redness ends."""
    grid = np.asarray(complex(face.x, face.y) + face.size * RAY_OFFSETS, np.complex128)
    red, green = (
        sample_stroke(blur_image(image[..., channel].astype(np.float32), NOISE_SIGMA * face.size), grid)
        for channel in (0, 1)
    )
    shading_slopes = measure_radial_slopes(compare_with_skin(green + 1))
    # A highlight adds as much green as red, so it leaves their difference unchanged.
    redness_slopes = measure_radial_slopes(compare_with_skin(np.maximum(red - green, 0) + MIN_SKIN_REDNESS))
    contrasts = np.where(IS_JAW, abs(shading_slopes), np.maximum(-redness_slopes - shading_slopes / 4, 0))
    contrasts *= measure_oval_radii(FEATURES_AREA) > 1

    is_subject = sample_stroke(subject_mask, grid)
    scores = np.sqrt(contrasts + SUBJECT_EDGE_WEIGHT * np.maximum(-measure_radial_slopes(is_subject), 0))
    scores -= DISTANCE_PENALTY * (measure_oval_radii(TYPICAL_OUTLINE) - 1) ** 2
    scores -= (1 - is_subject).cumsum(axis=1) > 1
    # The middle of three laps starts where it ends.
    columns = find_best_path(np.tile(scores, (3, 1)))[RAY_COUNT : 2 * RAY_COUNT]
    outline = grid[np.arange(RAY_COUNT), columns]
    return smooth_stroke(np.append(outline, outline[0]), SMOOTHING_SIGMA_RAYS)


def compare_with_skin(samples: Floats) -> Floats:
    """Return the log ratio of `samples` to their median on the face. Its upper limit hides highlights and earrings."""
    skin_level = np.median(samples[measure_oval_radii(FEATURES_AREA) < 1])
    return np.asarray(np.log(np.minimum(samples / skin_level, 1) + BLACK_OFFSET))


def measure_oval_radii(oval: Oval) -> Floats:
    """Return each of RAY_OFFSETS as a multiple of the radius of `oval` in its direction."""
    return np.asarray(2 * np.hypot(RAY_OFFSETS.real / oval.width, (RAY_OFFSETS.imag - oval.offset_y) / oval.height))


def measure_radial_slopes(samples: Floats) -> Floats:
    return np.asarray(gaussian_filter(samples, 1, order=(0, 1), mode=("wrap", "nearest")))


def find_best_path(scores: Floats) -> Indices:
    """Return the column in each row of the connected path with the highest total score."""
    totals = scores.copy()
    for row in reversed(range(len(totals) - 1)):
        totals[row] += maximum_filter1d(totals[row + 1], 2 * MAX_COLUMN_STEP + 1)
    columns = [int(totals[0].argmax())]
    for row_totals in totals[1:]:
        start = max(columns[-1] - MAX_COLUMN_STEP, 0)
        columns.append(start + int(row_totals[start : columns[-1] + MAX_COLUMN_STEP + 1].argmax()))
    return np.array(columns, np.intp)
