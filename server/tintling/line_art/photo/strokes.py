"""Turn a line mask into center-line strokes, and draw strokes as a line mask."""

import cmath
from collections import defaultdict
from typing import TypeAlias

import cv2
import numpy as np
from numpy.typing import NDArray
from skimage.morphology import skeletonize

from tintling.line_art.arrays import FloatImage, Floats, LabelImage, Mask, Points

PixelGraph: TypeAlias = dict[complex, list[complex]]
"""The steps from each skeleton pixel to its neighbors."""

STEPS = (1 + 0j, -1 + 0j, 1j, -1j, 1 + 1j, 1 - 1j, -1 + 1j, -1 - 1j)
STEPS_BY_CODE = [[step for bit, step in enumerate(STEPS) if code >> bit & 1] for code in range(2 ** len(STEPS))]

SUBPIXEL_BITS = 4
DIRECTION_WINDOW_PX = 10
MAX_JOIN_ANGLE_RADIANS = 0.8


def extract_strokes(line_mask: Mask, min_spur_length_px: int) -> list[Points]:
    """Return the center lines of `line_mask`. A stroke continues through a junction along the straightest branch."""
    return join_branches(extract_branches(line_mask, min_spur_length_px))


def extract_branches(line_mask: Mask, min_spur_length_px: int = 0) -> list[Points]:
    """Return the center lines of `line_mask`, cut at every junction."""
    graph = build_pixel_graph(skeletonize(line_mask))
    return [branch for branch in trace_branches(graph) if not is_spur(branch, graph, min_spur_length_px)]


def build_pixel_graph(skeleton: Mask) -> PixelGraph:
    """Connect adjacent pixels. A diagonal step is left out where two straight steps make the same connection."""
    padded = np.pad(skeleton, 1)
    rows, columns = np.nonzero(skeleton)
    codes = np.zeros(len(rows), int)
    for bit, step in enumerate(STEPS):
        next_rows, next_columns = rows + 1 + int(step.imag), columns + 1 + int(step.real)
        is_connected = padded[next_rows, next_columns]
        if abs(step) > 1:
            is_connected &= ~padded[next_rows, columns + 1] & ~padded[rows + 1, next_columns]
        codes += is_connected * (1 << bit)
    return dict(zip((columns + 1j * rows).tolist(), (STEPS_BY_CODE[code] for code in codes.tolist()), strict=True))


def trace_branches(graph: PixelGraph) -> list[Points]:
    """Return the paths between junctions and endpoints, then the loops that have neither."""
    visited_steps: set[tuple[complex, complex]] = set()
    visited_pixels: set[complex] = set()
    branches = []
    for start in sorted(graph, key=lambda pixel: len(graph[pixel]) == 2):
        if start in visited_pixels:
            continue
        for neighbor in (start + step for step in graph[start]):
            if (start, neighbor) not in visited_steps:
                path = follow_path(graph, start, neighbor)
                visited_steps.add((path[-1], path[-2]))
                visited_pixels.update(path[1:-1])
                branches.append(np.array(path))
    return branches


def follow_path(graph: PixelGraph, start: complex, pixel: complex) -> list[complex]:
    path = [start, pixel]
    while pixel != start and len(steps := graph[pixel]) == 2:
        pixel += steps[1] if pixel + steps[0] == path[-2] else steps[0]
        path.append(pixel)
    return path


def is_spur(branch: Points, graph: PixelGraph, min_length_px: int) -> bool:
    """Tell whether `branch` is a short dead end on another line."""
    low_degree, high_degree = sorted([len(graph[branch[0]]), len(graph[branch[-1]])])
    return len(branch) < min_length_px and low_degree == 1 and high_degree > 2


def join_branches(branches: list[Points]) -> list[Points]:
    """Concatenate the branches that continue one another."""
    # Branch i has the directed branches 2i and 2i + 1, so `index ^ 1` reverses one.
    directed_branches = [directed for branch in branches for directed in (branch, branch[::-1])]
    partners = pair_branches(directed_branches)
    visited: set[int] = set()
    strokes = []
    for start_index in sorted(range(len(directed_branches)), key=lambda index: index in partners):
        parts = [directed_branches[start_index][:1]]
        index: int | None = start_index
        while index is not None and index not in visited:
            visited.update((index, index ^ 1))
            parts.append(directed_branches[index][1:])
            index = partners.get(index ^ 1)
        if len(parts) > 1:
            strokes.append(np.concatenate(parts))
    return strokes


def pair_branches(directed_branches: list[Points]) -> dict[int, int]:
    """Map each branch's index to that of the branch which leaves the same point in the opposite direction."""
    indices_by_start = defaultdict(list)
    for index, branch in enumerate(directed_branches):
        indices_by_start[branch[0]].append(index)
    directions = [compute_start_direction(branch) for branch in directed_branches]
    partners: dict[int, int] = {}
    for indices in indices_by_start.values():
        turns = [(abs(np.angle(-directions[a] / directions[b])), a, b) for a in indices for b in indices if a < b]
        for angle, first, second in sorted(turns):
            is_continuation = angle < MAX_JOIN_ANGLE_RADIANS or len(indices) == 2
            if is_continuation and first not in partners and second not in partners:
                partners[first], partners[second] = second, first
    return partners


def compute_start_direction(stroke: Points) -> complex:
    """Return the unit vector along which `stroke` leaves its first point."""
    start, *points = stroke[: DIRECTION_WINDOW_PX + 1].tolist()
    return cmath.rect(1, cmath.phase(sum(points) / len(points) - start))


def is_loop(stroke: Points) -> bool:
    return bool(stroke[0] == stroke[-1])


def compute_normals(stroke: Points) -> Points:
    padded = np.concatenate([stroke[:1], stroke, stroke[-1:]])
    return np.asarray(1j * np.sign(padded[2:] - padded[:-2]))


def smooth_stroke(stroke: Points, sigma_px: float) -> Points:
    """Smooth `stroke`. An open stroke keeps its endpoints, and a loop stays closed and about as large."""
    sigma_px = min(sigma_px, len(stroke) / (16 if is_loop(stroke) else 6))
    margin = min(int(3 * sigma_px) + 1, len(stroke) - 1)
    head, tail = stroke[1 : margin + 1], stroke[-margin - 1 : -1]
    before, after = (tail, head) if is_loop(stroke) else (2 * stroke[0] - head[::-1], 2 * stroke[-1] - tail[::-1])
    kernel = cv2.getGaussianKernel(2 * margin + 1, sigma_px).ravel()
    smoothed = np.convolve(np.concatenate([before, stroke, after]), kernel, mode="valid")
    return np.concatenate([stroke[:1], smoothed[1:-1], stroke[-1:]])


def resample_stroke(stroke: Points) -> Points:
    """Return `stroke` with its points about one pixel apart."""
    distances = np.concatenate([[0], abs(stroke[1:] - stroke[:-1]).cumsum()])
    return np.asarray(np.interp(np.arange(distances[-1] + 1), distances, stroke))


def sample_stroke(image: FloatImage | LabelImage | Mask, stroke: Points) -> Floats:
    """Return the value of `image` at each point of `stroke`."""
    rows = np.minimum(np.maximum(stroke.imag + 0.5, 0), image.shape[0] - 1).astype(int)
    columns = np.minimum(np.maximum(stroke.real + 0.5, 0), image.shape[1] - 1).astype(int)
    return np.asarray(image[rows, columns], np.float64)


def average_along_strokes(image: FloatImage | Mask, strokes: list[Points]) -> Floats:
    """Return the mean of `image` along each of `strokes`."""
    point_counts = np.array(list(map(len, strokes)), int)
    samples = sample_stroke(image, np.concatenate([[], *strokes]))
    return np.asarray(np.add.reduceat(samples, point_counts.cumsum() - point_counts) / point_counts)


def find_runs(is_kept: Mask, min_length: int) -> list[slice]:
    """Return the runs of at least `min_length` true values."""
    padded = np.concatenate([[False], is_kept, [False]])
    bounds = np.flatnonzero(padded[1:] != padded[:-1]).reshape(-1, 2).tolist()
    return [slice(start, stop) for start, stop in bounds if stop - start >= min_length]


def split_stroke(stroke: Points, is_kept: Mask, min_length_px: int) -> list[Points]:
    """Return the runs of at least `min_length_px` points for which `is_kept` is true."""
    return [stroke[run] for run in find_runs(is_kept, min_length_px)]


def convert_to_polyline(stroke: Points) -> NDArray[np.int32]:
    """Return the fixed-point coordinates that OpenCV draws with a shift of SUBPIXEL_BITS."""
    return np.asarray(np.rint((stroke * 2**SUBPIXEL_BITS).view(np.float64)), np.int32).reshape(-1, 2)


def draw_strokes(strokes: list[Points], shape: tuple[int, ...], width_px: int) -> Mask:
    mask = np.zeros(shape[:2], np.bool_)
    add_strokes(mask, strokes, width_px)
    return mask


def add_strokes(mask: Mask, strokes: list[Points], width_px: int) -> None:
    cv2.polylines(mask.view(np.uint8), list(map(convert_to_polyline, strokes)), False, 1, width_px, shift=SUBPIXEL_BITS)


def fill_loops(loops: list[Points], shape: tuple[int, ...]) -> Mask:
    canvas = np.zeros(shape[:2], np.uint8)
    cv2.fillPoly(canvas, list(map(convert_to_polyline, loops)), 1, shift=SUBPIXEL_BITS)
    return canvas.view(np.bool_)
