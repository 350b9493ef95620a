"""Fit a large face's eyebrows and lips. One that barely differs from the skin still shows along its whole arch."""

from itertools import product

import numpy as np

from tintling.line_art.arrays import FloatImage, Floats, Mask, Points, RgbImage
from tintling.line_art.photo.faces import Face
from tintling.line_art.photo.filters import blur_image, select_widest_component
from tintling.line_art.photo.strokes import sample_stroke

# Lengths are multiples of the face's size, with x toward the temple and y down.
EYE_SEARCH_XS, EYE_SEARCH_YS = np.linspace(0.05, 0.33, 29), np.linspace(-0.19, 0, 20)
EYE_SIGMA_STEPS = 3
POSITIONS = np.linspace(-1, 1, 40)
EYEBROW_XS = 0.025 + 0.115 * POSITIONS
HEIGHTS, SLOPES, ARCHES = np.linspace(0.095, 0.2, 19), np.linspace(-0.015, 0.045, 9), (0.015, 0.025, 0.035)
CANDIDATE_YS = np.array(
    [arch * POSITIONS**2 + slope * POSITIONS - height for height, slope, arch in product(HEIGHTS, SLOPES, ARCHES)]
)
SKIN_OFFSET = 0.03
NOISE_SIGMA = 0.006
WIDTHS = np.interp(POSITIONS, (-1, -0.75, 0.2, 1), (0.014, 0.024, 0.019, 0.004))
# A faint eyebrow is drawn thinner.
CONTRASTS, WIDTH_SHARES = (0, 0.8), (0.6, 1.4)

MIN_MOUTH_WIDTH, MAX_MOUTH_WIDTH = 0.2, 0.46
UPPER_LIP_PROFILE = np.cos(np.pi / 2 * POSITIONS) ** 1.3 - 0.2 * np.exp(-((POSITIONS / 0.16) ** 2))
UPPER_LIP_THICKNESSES = np.linspace(0.025, 0.075, 11)
MAX_UPPER_LIP_HEIGHT = 0.08
LOWER_LIP_PROFILE = 1 - abs(POSITIONS) ** 2.4
LOWER_LIP_DEPTHS = np.linspace(0.045, 0.15, 22)
LIP_EDGE_OFFSET = 0.01
MOUTH_TOP_PERCENTILE = 30

BLACK_OFFSET = 0.25
SKIN_TONE = np.log(1 + BLACK_OFFSET)


def measure_tone(image: RgbImage, face_mask: Mask, noise_sigma_px: float) -> FloatImage:
    """Return log brightness relative to the skin, which is at SKIN_TONE. Lips differ from skin most in green."""
    green = blur_image(image[..., 1].astype(np.float32) + 1, noise_sigma_px)
    return np.asarray(np.log(green / np.median(green[face_mask]) + BLACK_OFFSET), np.float32)


def fit_eyebrows(tone: FloatImage, face: Face) -> list[tuple[Points, Floats]]:
    """Return the center line of each eyebrow and its width at each point."""
    tone = blur_image(tone, NOISE_SIGMA * face.size)
    # The limit hides highlights and eye shadow, beside which plain skin would look like an eyebrow.
    shading = np.minimum(tone, np.float32(SKIN_TONE))
    eyebrows = []
    for side in (-1, 1):
        candidates = find_eye(tone, face, side) + face.size * (side * EYEBROW_XS + 1j * CANDIDATE_YS)
        above, center, below = (
            sample_stroke(shading, candidates + step * SKIN_OFFSET * face.size) for step in (-1j, 0, 1j)
        )
        contrasts = (np.minimum(above, below) - center).mean(axis=1)
        width_share = np.interp(contrasts.max(), CONTRASTS, WIDTH_SHARES)
        eyebrows.append((candidates[contrasts.argmax()], 1 + width_share * face.size * WIDTHS))
    return eyebrows


def find_eye(tone: FloatImage, face: Face, side: int) -> complex:
    """Return the point with the most contrast where an eye can be. `side` is -1 for the left and 1 for the right."""
    grid = complex(face.x, face.y) + face.size * np.add.outer(1j * EYE_SEARCH_YS, side * EYE_SEARCH_XS)
    contrast = blur_image(np.hypot(*np.gradient(sample_stroke(tone, grid))), EYE_SIGMA_STEPS)
    return complex(grid.flat[contrast.argmax()])


def fit_lips(tone: FloatImage, line_mask: Mask, face: Face) -> Points | None:
    """Return a loop around the lips, or None if the widest mark in `line_mask` does not have a mouth's shape."""
    mouth_mask = select_widest_component(line_mask)
    columns = np.flatnonzero(mouth_mask.any(axis=0))
    if not MIN_MOUTH_WIDTH < len(columns) / face.size < MAX_MOUTH_WIDTH:
        return None
    top_edge = columns + 1j * mouth_mask[:, columns].argmax(axis=0)
    chord = np.linspace(top_edge[0], top_edge[-1], len(POSITIONS))
    upward = -1j * np.sign(chord[-1] - chord[0]) * face.size

    middle_heights = np.array_split(((top_edge - chord[0]) / upward).real, 3)[1]
    heights = np.percentile(middle_heights, MOUTH_TOP_PERCENTILE) + UPPER_LIP_THICKNESSES
    upper_edges = chord + upward * np.outer(heights, UPPER_LIP_PROFILE / UPPER_LIP_PROFILE.max())
    above, below = (sample_stroke(tone, upper_edges + sign * LIP_EDGE_OFFSET * upward) for sign in (1, -1))
    upper_index = (above - below).mean(axis=1).argmax()
    if heights[upper_index] > MAX_UPPER_LIP_HEIGHT:
        return None

    lower_edges = chord - upward * np.outer(LOWER_LIP_DEPTHS, LOWER_LIP_PROFILE)
    ink_shares = sample_stroke(blur_image(line_mask, NOISE_SIGMA * face.size), lower_edges).mean(axis=1)
    return np.append(upper_edges[upper_index], lower_edges[ink_shares.argmax(), -2::-1])
