"""Find the links across wide gaps that turn an open outline into a shape."""

from collections import defaultdict

import numpy as np
from scipy.spatial import KDTree

from tintling.line_art.arrays import Indices, Mask, Points
from tintling.line_art.photo.filters import label_components
from tintling.line_art.photo.strokes import compute_start_direction, draw_strokes, sample_stroke

MAX_EDGE_DISTANCE_PX = 36
MAX_LINK_ANGLE_RADIANS = 1.2
MAX_END_TO_END_ANGLE_RADIANS = 2.0
END_TO_END_COST_FACTOR = 0.6
MIN_SHAPE_AREA_PX = 500
MIN_OUTER_AREA_PER_SQUARED_GAP = 2.5
# Higher, because a smile or an eyebrow that ends near the face's outline should not split the face.
MIN_INNER_AREA_PER_SQUARED_GAP = 9
LINK_WIDTH_PX = 2
SIDE_OFFSET_PX = 3


def find_links(
    strokes: list[Points], shape: tuple[int, ...], max_length_px: int, max_edge_distance_px: int = MAX_EDGE_DISTANCE_PX
) -> list[Points]:
    """Return straight links from the free ends of `strokes` to other strokes or to the page's edge."""
    if not strokes:
        return []
    points, point_counts = np.unique(np.concatenate(strokes), return_counts=True)
    shared_points = set(points[point_counts > 1])
    free_ends = [end for stroke in strokes for end in (stroke, stroke[::-1]) if end[0] not in shared_points]
    is_endpoint = np.isin(points, [end[0] for end in free_ends])
    point_tree = KDTree(np.column_stack([points.real, points.imag]))
    links: dict[frozenset[complex], Points] = {}
    for end in free_ends:
        near_indices = point_tree.query_ball_point([end[0].real, end[0].imag], max_length_px)
        edge_points = project_to_edges(end[0], shape)
        edge_points = edge_points[abs(edge_points - end[0]) <= max_edge_distance_px]
        targets = np.append(points[near_indices], edge_points)
        target = choose_target(end, targets, np.append(is_endpoint[near_indices], np.zeros(len(edge_points), np.bool_)))
        if target is not None:
            point_count = int(abs(target - end[0])) + 2
            links[frozenset((end[0], target))] = np.linspace(end[0], target, point_count, dtype=np.complex128)
    return select_enclosing_links(list(links.values()), draw_strokes(strokes, shape, LINK_WIDTH_PX))


def project_to_edges(point: complex, shape: tuple[int, ...]) -> Points:
    x, y = point.real, point.imag
    return np.array([complex(0, y), complex(shape[1] - 1, y), complex(x, 0), complex(x, shape[0] - 1)])


def choose_target(stroke: Points, targets: Points, is_endpoint: Mask) -> complex | None:
    """Return the target that best continues `stroke` from its first point: near, ahead, and an endpoint if possible."""
    offsets = targets - stroke[0]
    angles = abs(np.angle(-offsets / compute_start_direction(stroke)))
    is_reachable = (offsets != 0) & (
        angles < np.where(is_endpoint, MAX_END_TO_END_ANGLE_RADIANS, MAX_LINK_ANGLE_RADIANS)
    )
    if not is_reachable.any():
        return None
    costs = abs(offsets) * (1 + angles / 2) * np.where(is_endpoint, END_TO_END_COST_FACTOR, 1)
    return complex(targets[is_reachable][costs[is_reachable].argmin()])


def select_enclosing_links(links: list[Points], line_mask: Mask) -> list[Points]:
    """Keep the links that separate two areas, each large compared with the total gap between them."""
    labels = label_components(~(line_mask | draw_strokes(links, line_mask.shape, LINK_WIDTH_PX)), connectivity=4)
    areas = np.bincount(labels.ravel())
    side_labels = np.array([sample_stroke(labels, get_side_points(link)) for link in links], int).reshape(-1, 2)
    # A link with a line right beside it spans a hairline gap, and is always kept.
    is_hairline = (side_labels == 0).any(axis=1)
    side_labels = merge_weak_splits(side_labels, [len(link) for link in links], areas.tolist())
    is_kept = is_hairline | (side_labels[:, 0] != side_labels[:, 1])
    return [links[index] for index in np.flatnonzero(is_kept)]


def merge_weak_splits(side_labels: Indices, link_lengths: list[int], areas: list[int]) -> Indices:
    """Give an area that is no shape of its own its neighbor's label, the weakest first. Label 0 is the lines."""
    side_labels, areas = side_labels.copy(), [0, *areas[1:]]
    while weak_splits := find_weak_splits(side_labels, link_lengths, areas):
        changed_labels: set[int] = set()
        for smaller, larger in weak_splits:
            if smaller not in changed_labels and areas[larger] > 0:
                changed_labels.update((smaller, larger))
                areas[larger], areas[smaller] = areas[larger] + areas[smaller], 0
                side_labels[side_labels == smaller] = larger
    return side_labels


def find_weak_splits(side_labels: Indices, link_lengths: list[int], areas: list[int]) -> list[tuple[int, int]]:
    """Return the smaller and the larger label of each pair whose smaller area is too small for their gap."""
    gap_lengths: dict[tuple[int, int], int] = defaultdict(int)
    for labels, length in zip(side_labels.tolist(), link_lengths, strict=True):
        smaller, larger = sorted(labels, key=lambda label: (areas[label], label))
        if smaller not in (0, larger):
            gap_lengths[smaller, larger] += length
    outer_area = max(areas)
    scores = {}
    for (smaller, larger), gap_length in gap_lengths.items():
        area_ratio = MIN_OUTER_AREA_PER_SQUARED_GAP if areas[larger] == outer_area else MIN_INNER_AREA_PER_SQUARED_GAP
        scores[smaller, larger] = areas[smaller] / max(MIN_SHAPE_AREA_PX, area_ratio * gap_length**2)
    return sorted((pair for pair in scores if scores[pair] < 1), key=lambda pair: scores[pair])


def get_side_points(link: Points) -> Points:
    """Return one point on each side of the middle of `link`."""
    offset = 1j * SIDE_OFFSET_PX * compute_start_direction(link)
    return np.array([link.mean() + offset, link.mean() - offset])
