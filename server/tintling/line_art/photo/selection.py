"""Choose the strokes of one variant of a traced photo. Lengths are in analysis pixels."""

import heapq

import numpy as np

from tintling.line_art.arrays import FloatImage, Mask, Points
from tintling.line_art.photo.analysis import PhotoAnalysis
from tintling.line_art.photo.curves import Curve
from tintling.line_art.photo.filters import compute_distance_to, dilate_mask
from tintling.line_art.photo.junctions import bridge_strokes
from tintling.line_art.photo.pruning import remove_loose_strokes, remove_small_groups, trim_to_subject
from tintling.line_art.photo.strokes import (
    add_strokes,
    average_along_strokes,
    draw_strokes,
    fill_loops,
    find_runs,
    resample_stroke,
    sample_stroke,
    split_stroke,
)
from tintling.line_art.photo.styles import TraceStyle

MIN_SKIN_SALIENCE, MIN_LOOSE_SKIN_SALIENCE = 40, 100
MIN_PROTRUSION_SALIENCE = 60
MAX_PROTRUSION_LENGTH_PX = 45
BACKGROUND_SUPPORT_MARGIN = 0.25
FEATURE_MARGIN_PX = 3
GAP_MARGIN_PX = 4
MIN_POINT_COUNT = 5


def select_strokes(analysis: PhotoAnalysis, style: TraceStyle) -> list[Points]:
    """Return the salient curves, with their gaps filled from the subject's outline and the segment boundaries."""
    subject, portraits = analysis.subject, analysis.portraits
    shape = subject.mask.shape
    is_isolated = subject.is_separable and not style.has_background
    min_saliences = np.full(
        shape, MIN_PROTRUSION_SALIENCE if is_isolated else style.min_background_salience, np.float32
    )
    min_saliences[subject.mask] = style.min_subject_salience
    min_saliences[portraits.skin_mask] = MIN_SKIN_SALIENCE
    reserved_mask = portraits.face_mask | dilate_mask(fill_loops(analysis.dark_features, shape), FEATURE_MARGIN_PX)

    curves = select_subject_curves(analysis.curves, subject.mask) if is_isolated else analysis.curves
    strokes = select_spaced_strokes(curves, min_saliences, reserved_mask, style.spacing_px)
    outline = subject.outline if subject.is_separable else subject.silhouette
    strokes += find_gap_strokes(outline, strokes, portraits.face_mask)
    excluded_mask = reserved_mask | portraits.skin_mask | (~subject.mask & is_isolated)
    strokes += find_gap_strokes(select_boundaries(analysis, style), strokes, excluded_mask)

    strokes = bridge_strokes(strokes)
    if is_isolated:
        strokes = trim_to_subject(strokes, subject.mask)
    min_saliences[portraits.skin_mask] = MIN_LOOSE_SKIN_SALIENCE
    strokes = remove_loose_strokes(strokes + portraits.outlines, min_saliences * ~subject.outline_mask)
    strokes = remove_small_groups(strokes, min_saliences)
    # Pruning can reopen the outline.
    return strokes + find_gap_strokes(outline, strokes, portraits.face_mask)


def select_subject_curves(curves: list[Curve], subject_mask: Mask) -> list[Curve]:
    """Return the curves on the subject and on the protrusions that its mask often misses, such as ears."""
    distances = compute_distance_to(subject_mask)
    return [
        curve
        for curve in curves
        if (curve_distances := sample_stroke(distances, curve.points)).min() == 0
        and curve_distances.max() < MAX_PROTRUSION_LENGTH_PX
    ]


def select_spaced_strokes(
    curves: list[Curve], min_saliences: FloatImage, reserved_mask: Mask, spacing_px: int
) -> list[Points]:
    """Return the salient parts of `curves` that keep `spacing_px` from every more salient part."""
    thresholds = 1 / average_along_strokes(np.reciprocal(min_saliences), [curve.points for curve in curves])
    candidates = [
        candidate for candidate in zip(curves, thresholds, strict=True) if candidate[0].salience > candidate[1]
    ]
    queue = sorted((-curve.salience, index) for index, (curve, _) in enumerate(candidates))
    occupied_mask = reserved_mask.copy()
    strokes = []
    while queue:
        curve, threshold = candidates[heapq.heappop(queue)[1]]
        is_free = sample_stroke(occupied_mask, curve.points) == 0
        if is_free.all():
            strokes.append(resample_stroke(curve.points))
            add_strokes(occupied_mask, strokes[-1:], 2 * spacing_px)
            continue
        for part in (Curve(curve.points[run], curve.strengths[run]) for run in find_runs(is_free, MIN_POINT_COUNT)):
            if part.salience > threshold:
                heapq.heappush(queue, (-part.salience, len(candidates)))
                candidates.append((part, threshold))
    return strokes


def select_boundaries(analysis: PhotoAnalysis, style: TraceStyle) -> list[Points]:
    """Return the well-supported segment boundaries, which close the shapes that curves leave open."""
    background_shares = average_along_strokes(~analysis.subject.mask, [stroke for stroke, _ in analysis.boundaries])
    return [
        stroke
        for (stroke, support), background_share in zip(analysis.boundaries, background_shares, strict=True)
        if support > style.min_boundary_support + BACKGROUND_SUPPORT_MARGIN * background_share
    ]


def find_gap_strokes(boundaries: list[Points], strokes: list[Points], reserved_mask: Mask) -> list[Points]:
    """Return the parts of `boundaries` that none of `strokes` already follows."""
    occupied_mask = reserved_mask | dilate_mask(draw_strokes(strokes, reserved_mask.shape, 1), GAP_MARGIN_PX)
    return [
        part
        for boundary in boundaries
        for part in split_stroke(boundary, sample_stroke(occupied_mask, boundary) == 0, MIN_POINT_COUNT)
    ]
