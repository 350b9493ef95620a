"""Find the links across wide gaps that turn an open outline into a shape."""

from collections import defaultdict

import numpy as np

from tintling.line_art.arrays import Indices, Mask, Points
from tintling.line_art.photo.filters import label_components
from tintling.line_art.photo.strokes import compute_start_direction, draw_strokes, sample_stroke

MAX_LINK_ANGLE_RADIANS = 1.2
MAX_END_TO_END_ANGLE_RADIANS = 2.0
END_TO_END_COST_FACTOR = 0.6
MIN_SHAPE_AREA_PX = 500
MIN_OUTER_AREA_PER_SQUARED_GAP = 2.5
# Higher, because a smile or an eyebrow that ends near the face's outline should not split the face.
MIN_INNER_AREA_PER_SQUARED_GAP = 9
LINK_WIDTH_PX = 2
SIDE_OFFSET_PX = 3


def find_links(strokes: list[Points], shape: tuple[int, ...], max_length_px: int) -> list[Points]:
    """Return straight links from the free ends of `strokes` to other strokes or to the page's edge."""
    if not strokes:
        return []
    points, point_counts = np.unique(np.concatenate(strokes), return_counts=True)
    shared_points = set(points[point_counts > 1])
    free_ends = [end for stroke in strokes for end in (stroke, stroke[::-1]) if end[0] not in shared_points]
    is_endpoint = np.isin(points, [end[0] for end in free_ends])
    links = {}
    for end in free_ends:
        is_near = abs(points - end[0]) <= max_length_px
        edge_points = project_to_edges(end[0], shape)
        edge_points = edge_points[abs(edge_points - end[0]) <= max_length_px / 2]
        targets = np.append(points[is_near], edge_points)
        target = choose_target(end, targets, np.append(is_endpoint[is_near], np.zeros(len(edge_points), np.bool_)))
        if target is not None:
            links[frozenset((end[0], target))] = np.linspace(end[0], target, int(abs(target - end[0])) + 2)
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
    while True:
        gap_lengths: dict[tuple[int, int], int] = defaultdict(int)
        for link, (first, second) in zip(links, np.sort(side_labels).tolist(), strict=True):
            if 0 < first < second:
                gap_lengths[first, second] += len(link)
        scores = {pair: score_split(areas, pair, gap) for pair, gap in gap_lengths.items()}
        if min(scores.values(), default=1) >= 1:
            break
        first, second = min(scores, key=lambda pair: scores[pair])
        areas[first] += areas[second]
        side_labels[side_labels == second] = first
    is_kept = is_hairline | (side_labels[:, 0] != side_labels[:, 1])
    return [links[index] for index in np.flatnonzero(is_kept)]


def get_side_points(link: Points) -> Points:
    """Return one point on each side of the middle of `link`."""
    offset = 1j * SIDE_OFFSET_PX * compute_start_direction(link)
    return np.array([link.mean() + offset, link.mean() - offset])


def score_split(areas: Indices, labels: tuple[int, int], gap_length_px: int) -> float:
    """Return 1 or more if both `labels` read as shapes of their own with a gap of `gap_length_px` between them."""
    smaller_area, larger_area = sorted(areas[list(labels)])
    area_ratio = MIN_OUTER_AREA_PER_SQUARED_GAP if larger_area == areas[1:].max() else MIN_INNER_AREA_PER_SQUARED_GAP
    return float(smaller_area / max(MIN_SHAPE_AREA_PX, area_ratio * gap_length_px**2))
