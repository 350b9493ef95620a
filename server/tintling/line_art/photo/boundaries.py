"""Turn segment boundaries into strokes, where the photo shows an edge along them."""

import numpy as np
from scipy.ndimage import binary_closing, gaussian_filter1d

from tintling.line_art.arrays import FloatImage, Floats, LabelImage, Mask, Points
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.strokes import (
    extract_branches,
    join_branches,
    sample_stroke,
    smooth_stroke,
    split_stroke,
)

ANALYSIS_SCALE = 2
"""Page units per pixel of the images that are segmented. Lengths in this module are in those pixels."""

NEUTRAL_CHROMA = 0.3
HUE_OFFSET_PX, LIGHTNESS_OFFSET_PX = 5, 2.5
STEP_SIGMA_PX = 6
# A boundary's support is 1 for either of these steps across it.
FULL_HUE_STEP, FULL_LIGHTNESS_STEP = 0.42, 0.6
LINE_SUPPORT = 0.45
MAX_SUPPORT = 1.5
ROUGHNESS_SIGMA_PX = 8
ROUGHNESS_PENALTY_PER_PX = 0.2
MAX_ROUGHNESS_PX = 3
MIN_SEGMENT_SUPPORT = 0.8
SILHOUETTE_SIGMA_PX = 16
MIN_SILHOUETTE_SUPPORT = 0.5
MIN_SILHOUETTE_LENGTH_PX = 90
MAX_SILHOUETTE_GAP_PX = 60
STROKE_SIGMA_PX = 3
DARK_SIDE_OFFSET_PX = 1.1
DARK_SIDE_STEP = 0.1


def trace_boundaries(labels: LabelImage | Mask) -> list[Points]:
    """Return each stretch of boundary between two junctions."""
    is_boundary = np.zeros(labels.shape, np.bool_)
    is_boundary[:, :-1] |= labels[:, :-1] != labels[:, 1:]
    is_boundary[:-1] |= labels[:-1] != labels[1:]
    return extract_branches(is_boundary)


class BoundaryTracer:
    """Scores boundaries by the change of hue and lightness across them, nearby lines, and smoothness."""

    def __init__(self, smooth_colors: FloatImage, line_mask: Mask) -> None:
        chroma = smooth_colors[..., 1:]
        self._hue = blur_image(chroma / np.hypot(np.linalg.norm(chroma, axis=2, keepdims=True), NEUTRAL_CHROMA), 1.5)
        self._lightness = blur_image(smooth_colors[..., 0], 1)
        self._line_mask = line_mask

    def trace_segments(self, labels: LabelImage) -> list[tuple[Points, float]]:
        """Return the supported boundaries in page units, each with its mean support."""
        boundaries = [smooth_stroke(boundary, 2) for boundary in trace_boundaries(labels)]
        return [
            (self._transform_to_page(boundary), support)
            for boundary in boundaries
            if (support := self._measure_support(boundary).mean()) > MIN_SEGMENT_SUPPORT
        ]

    def trace_silhouette(self, subject_mask: Mask) -> tuple[list[Points], list[Points]]:
        """Return the subject's whole outline and its supported stretches, in page units."""
        outlines, supported_strokes = [], []
        for boundary in join_branches(trace_boundaries(subject_mask)):
            outline = smooth_stroke(boundary, 2)
            support = gaussian_filter1d(self._measure_support(outline), SILHOUETTE_SIGMA_PX)
            is_kept = binary_closing(support > MIN_SILHOUETTE_SUPPORT, np.ones(MAX_SILHOUETTE_GAP_PX), border_value=1)
            outlines.append(self._transform_to_page(outline))
            supported_strokes += split_stroke(outlines[-1], is_kept, MIN_SILHOUETTE_LENGTH_PX)
        return outlines, supported_strokes

    def _measure_support(self, boundary: Points) -> Floats:
        hue_steps = np.linalg.norm(measure_steps(self._hue, boundary, HUE_OFFSET_PX), axis=1)
        lightness_steps = abs(measure_steps(self._lightness, boundary, LIGHTNESS_OFFSET_PX))
        support = hue_steps / FULL_HUE_STEP + lightness_steps / FULL_LIGHTNESS_STEP
        support += LINE_SUPPORT * sample_stroke(self._line_mask, boundary)
        roughness = np.minimum(abs(boundary - smooth_stroke(boundary, ROUGHNESS_SIGMA_PX)), MAX_ROUGHNESS_PX)
        return np.asarray(np.minimum(support, MAX_SUPPORT) - ROUGHNESS_PENALTY_PER_PX * roughness)

    def _transform_to_page(self, boundary: Points) -> Points:
        """Shift `boundary` to its dark side, where flow lines run, so that the two do not double each other."""
        steps = measure_steps(self._lightness, boundary, LIGHTNESS_OFFSET_PX)
        shifted = boundary - DARK_SIDE_OFFSET_PX * np.tanh(steps / DARK_SIDE_STEP) * compute_normals(boundary)
        shifted[[0, -1]] = boundary[[0, -1]]
        return (smooth_stroke(shifted, STROKE_SIGMA_PX) + 0.75 + 0.75j) * ANALYSIS_SCALE


def compute_normals(stroke: Points) -> Points:
    return np.asarray(1j * np.exp(1j * np.angle(np.gradient(stroke))))


def measure_steps(image: FloatImage, stroke: Points, offset_px: float) -> Floats:
    """Return the signed difference of `image` across `stroke`, averaged along it so that texture cancels out."""
    offsets = offset_px * compute_normals(stroke)
    steps = sample_stroke(image, stroke + offsets) - sample_stroke(image, stroke - offsets)
    return np.asarray(gaussian_filter1d(steps, STEP_SIGMA_PX, axis=0))
