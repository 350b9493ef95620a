"""Connect traced strokes to each other. Edge filters lose a curve at its corners and where it meets another."""

import numpy as np
from scipy.spatial import KDTree

from tintling.line_art.arrays import Floats, Points
from tintling.line_art.photo.strokes import (
    compute_start_direction,
    draw_strokes,
    is_loop,
    join_branches,
    resample_stroke,
    sample_stroke,
)

# A longer stroke reaches farther; other lengths are interpolated.
STROKE_LENGTHS_PX, REACHES_PX = (20, 150), (9, 34)
MAX_BRIDGE_ANGLE_RADIANS = 1.4
BRIDGE_ANGLE_PENALTY = 0.7
BRIDGE_POSITIONS = np.linspace(0, 1, 9)[1:-1]
EXTENSION_ANGLE_PENALTY = 2.5
EXTENSION_OFFSETS = np.outer(np.arange(2.5, REACHES_PX[-1], 0.7), np.exp(1j * np.linspace(-1, 1, 11))).ravel()
EXTENSION_COSTS = abs(EXTENSION_OFFSETS) * (1 + EXTENSION_ANGLE_PENALTY * np.angle(EXTENSION_OFFSETS) ** 2)


def measure_ends(strokes: list[Points]) -> tuple[Points, Points, Floats]:
    """Return the position, outward direction and reach of each end. Stroke i has the ends 2i and 2i + 1."""
    ends = [end for stroke in strokes for end in (stroke, stroke[::-1])]
    positions = np.array([end[0] for end in ends], np.complex128)
    directions = np.array([-compute_start_direction(end) for end in ends], np.complex128)
    is_open = [not is_loop(end) for end in ends]
    return positions, directions, np.interp(list(map(len, ends)), STROKE_LENGTHS_PX, REACHES_PX) * is_open


def bridge_strokes(strokes: list[Points]) -> list[Points]:
    """Join the ends that point at each other, the nearest first."""
    positions, directions, reaches = measure_ends(strokes)
    tree = KDTree(np.column_stack([positions.real, positions.imag]))
    pairs = tree.query_pairs(REACHES_PX[-1], output_type="ndarray")
    pairs = pairs[positions[pairs[:, 0]] != positions[pairs[:, 1]]]
    gaps = positions[pairs[:, ::-1]] - positions[pairs]
    angles = abs(np.angle(gaps / directions[pairs]))
    costs = abs(gaps[:, 0]) * (1 + BRIDGE_ANGLE_PENALTY * (angles**2).sum(axis=1))
    is_reachable = (angles.max(axis=1) < MAX_BRIDGE_ANGLE_RADIANS) & (costs < reaches[pairs].mean(axis=1))
    bridged_ends: set[int] = set()
    bridges = []
    for pair in pairs[is_reachable][costs[is_reachable].argsort()].tolist():
        if bridged_ends.isdisjoint(pair):
            bridged_ends.update(pair)
            bridges.append(build_bridge(positions[pair], directions[pair]))
    return [resample_stroke(stroke) for stroke in join_branches(strokes + bridges)]


def build_bridge(positions: Points, directions: Points) -> Points:
    """Return the cubic curve that leaves both `positions` in their `directions`."""
    start, end = positions
    start_handle, end_handle = positions + directions * abs(end - start) / 3
    t, u = BRIDGE_POSITIONS, 1 - BRIDGE_POSITIONS
    return np.array([start, *(u**3 * start + 3 * u * t * (u * start_handle + t * end_handle) + t**3 * end), end])


def find_extensions(strokes: list[Points], shape: tuple[int, ...]) -> Points:
    """Return, for both ends of each stroke, the offset to the stroke or page edge ahead, or 0 if none is in reach."""
    positions, directions, reaches = measure_ends(strokes)
    target_mask = draw_strokes(strokes, shape, 1)
    target_mask[[0, -1]] = target_mask[:, [0, -1]] = True
    is_hit = reaches[:, None] > EXTENSION_COSTS
    end_indices, offset_indices = np.nonzero(is_hit)
    targets = positions[end_indices] + directions[end_indices] * EXTENSION_OFFSETS[offset_indices]
    is_hit[end_indices, offset_indices] = sample_stroke(target_mask, targets)
    offsets = EXTENSION_OFFSETS[np.where(is_hit, EXTENSION_COSTS, np.inf).argmin(axis=1)]
    return np.asarray(directions * offsets * is_hit.any(axis=1)).reshape(-1, 2)


def extend_stroke(stroke: Points, extensions: Points) -> Points:
    return np.concatenate([stroke[:1] + extensions[0], stroke, stroke[-1:] + extensions[1]])
