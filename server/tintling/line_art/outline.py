"""Trace ink as smooth curves with sharp corners."""

from itertools import pairwise

import numpy as np
from scipy.interpolate import BSpline, splprep

from tintling.line_art.arrays import Floats, InkMap, Points
from tintling.line_art.contours import (
    find_contours,
    find_corners,
    measure_arc_lengths,
    measure_turns,
    resample_contour,
    sharpen_corners,
    shift_points,
)
from tintling.line_art.ink import EDGE_LEVEL
from tintling.line_art.path_data import format_curves

SPLINE_DEGREE = 3
MIN_TOLERANCE_PX = 0.12
MAX_TOLERANCE_PX = 0.3
TOLERANCE_PER_NOISE = 2.0
NOISE_POINT_COUNT = 3
# The fit bounds the mean error of a whole edge. Extra weight keeps that error out of tight bends and corners.
BEND_POINT_COUNT = 5
BEND_WEIGHT_PER_RAD = 2.0
CORNER_WEIGHT = 10.0
MIN_PARAMETER_STEP = 0.01


def trace_outline(ink: InkMap, source_pixel_size: float) -> str:
    """Return the edge of `ink` as SVG path data. `source_pixel_size` is the factor by which it was enlarged."""
    contours = [resample_contour(contour, source_pixel_size) for contour in find_contours(ink, EDGE_LEVEL)]
    noise_px = measure_edge_noise(np.concatenate(contours))
    tolerance_px = min(max(TOLERANCE_PER_NOISE * noise_px, MIN_TOLERANCE_PX), MAX_TOLERANCE_PX * source_pixel_size)
    return "".join(format_curves(fit_contour(points, tolerance_px)) for points in contours)


def measure_edge_noise(points: Points) -> float:
    """Return how far the median point lies from the cubic through four neighbors: pixel steps, JPEG artifacts."""
    near_sum = shift_points(points, -NOISE_POINT_COUNT) + shift_points(points, NOISE_POINT_COUNT)
    far_sum = shift_points(points, -2 * NOISE_POINT_COUNT) + shift_points(points, 2 * NOISE_POINT_COUNT)
    return float(np.median(np.abs(points - (4 * near_sum - far_sum) / 6)))


def fit_contour(points: Points, tolerance_px: float) -> Points:
    """Return a closed chain of cubic Bezier curves, four control points a row: one spline from corner to corner."""
    corners = find_corners(points)
    weights = 1 + BEND_WEIGHT_PER_RAD * np.abs(measure_turns(points, BEND_POINT_COUNT))
    if len(corners) == 0:
        return fit_spline(np.append(points, points[0]), np.append(weights, weights[0]), tolerance_px, is_closed=True)
    weights[corners] = CORNER_WEIGHT
    points, weights = np.tile(sharpen_corners(points, corners), 2), np.tile(weights, 2)
    edges = (slice(start, end + 1) for start, end in pairwise([*corners, corners[0] + len(points) // 2]))
    return np.concatenate([fit_spline(points[edge], weights[edge], tolerance_px, is_closed=False) for edge in edges])


def fit_spline(points: Points, weights: Floats, tolerance_px: float, is_closed: bool) -> Points:
    parameters = measure_arc_lengths(points) + MIN_PARAMETER_STEP * np.arange(len(points))
    # With full_output, a fit that misses the exact residual `s` is returned without a warning.
    ((all_knots, (x, y), _), _), *_ = splprep(
        [points.real, points.imag],
        w=weights,
        u=parameters,
        k=SPLINE_DEGREE,
        s=len(points) * tolerance_px**2,
        per=is_closed,
        full_output=True,
    )
    spline = BSpline.construct_fast(all_knots, x + 1j * y, SPLINE_DEGREE)
    knots = all_knots[SPLINE_DEGREE:-SPLINE_DEGREE]
    anchors, tangents = spline(knots), spline(knots, nu=1)
    if not is_closed:
        anchors[[0, -1]] = points[[0, -1]]
    handle_lengths = np.diff(knots) / SPLINE_DEGREE
    starts, ends = anchors[:-1], anchors[1:]
    return np.array([starts, starts + tangents[:-1] * handle_lengths, ends - tangents[1:] * handle_lengths, ends]).T
