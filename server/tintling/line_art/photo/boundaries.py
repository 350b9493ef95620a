"""Turn segment boundaries into strokes, where the photo shows an edge along them."""

import numpy as np
from scipy.ndimage import binary_closing, gaussian_filter1d

from tintling.line_art.arrays import FloatImage, Floats, LabelImage, Mask, Points
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.gradients import multiply_channels
from tintling.line_art.photo.segmentation import SEGMENT_SCALE
from tintling.line_art.photo.strokes import (
    compute_normals,
    extract_branches,
    join_branches,
    resample_stroke,
    sample_stroke,
    smooth_stroke,
    split_stroke,
)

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
        self._hue = blur_image(chroma / np.sqrt(multiply_channels(chroma, chroma) + NEUTRAL_CHROMA**2)[..., None], 1.5)
        self._lightness = blur_image(smooth_colors[..., 0], 1)
        self._line_mask = line_mask

    def trace_segments(self, labels: LabelImage) -> list[tuple[Points, float]]:
        """Return the supported boundaries, each with its mean support."""
        boundaries = [enlarge_boundary(boundary) for boundary in trace_boundaries(labels)]
        return [
            (boundary, support)
            for boundary in boundaries
            if (support := self._measure_support(boundary).mean()) > MIN_SEGMENT_SUPPORT
        ]

    def trace_silhouette(self, subject_mask: Mask) -> tuple[list[Points], list[Points]]:
        """Return the subject's whole outline and its supported stretches."""
        outlines, supported_strokes = [], []
        for boundary in join_branches(trace_boundaries(subject_mask)):
            outline = enlarge_boundary(boundary)
            support = gaussian_filter1d(self._measure_support(outline), SILHOUETTE_SIGMA_PX)
            is_kept = binary_closing(support > MIN_SILHOUETTE_SUPPORT, np.ones(MAX_SILHOUETTE_GAP_PX), border_value=1)
            outlines.append(outline)
            supported_strokes += split_stroke(outline, is_kept, MIN_SILHOUETTE_LENGTH_PX)
        return outlines, supported_strokes

    def _measure_support(self, boundary: Points) -> Floats:
        hue_steps = np.linalg.norm(measure_steps(self._hue, boundary, HUE_OFFSET_PX), axis=1)
        lightness_steps = abs(measure_steps(self._lightness, boundary, LIGHTNESS_OFFSET_PX))
        support = hue_steps / FULL_HUE_STEP + lightness_steps / FULL_LIGHTNESS_STEP
        support += LINE_SUPPORT * sample_stroke(self._line_mask, boundary)
        roughness = np.minimum(abs(boundary - smooth_stroke(boundary, ROUGHNESS_SIGMA_PX)), MAX_ROUGHNESS_PX)
        return np.asarray(np.minimum(support, MAX_SUPPORT) - ROUGHNESS_PENALTY_PER_PX * roughness)


def enlarge_boundary(boundary: Points) -> Points:
    """Convert `boundary` from the labels' pixels to the image's. It lies half a pixel past its label pixels."""
    return resample_stroke((smooth_stroke(boundary, 1.8) + 0.8 + 0.8j) * SEGMENT_SCALE - 0.5 - 0.5j)


def measure_steps(image: FloatImage, stroke: Points, offset_px: float) -> Floats:
    """Return the signed difference of `image` across `stroke`, averaged along it so that texture cancels out."""
    offsets = offset_px * compute_normals(stroke)
    steps = sample_stroke(image, stroke + offsets) - sample_stroke(image, stroke - offsets)
    return np.asarray(gaussian_filter1d(steps, STEP_SIGMA_PX, axis=0))
