"""Find the gaps in lines that a fill must not leak through."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.spatial import KDTree

from tintling.line_art.arrays import Floats, Indices, Mask, Points
from tintling.line_art.contours import convert_to_coordinates, convert_to_points

# Turns are measured over several distances, which suit stubs, thin lines and thick lines.
TURN_OFFSETS_PX = np.array([4, 8, 14, 24])
MAX_OFFSET_CONTOUR_FRACTION = 0.3
DIRECTION_OFFSET_PX = 6
NEIGHBOR_OFFSETS_PX = np.arange(-4, 5)
MIN_TIP_TURN_DEG = 40
MIN_ALIGNMENT = 0.45
MIN_ONE_SIDED_ALIGNMENT = 0.8
# A link runs between the centers of two line pixels, so it is this much longer than the gap, at most.
LINK_EXCESS_PX = 1.5
LINK_END_CLEARANCE_PX = 2
LENGTH_PENALTY_DEG_PER_PX = 3
MIN_FACING_END_SCORE_DEG = 60
MIN_LINK_SCORE_DEG = 98


@dataclass(frozen=True)
class Link:
    """An invisible boundary between two line pixels, each as (x, y)."""

    start: tuple[int, int]
    end: tuple[int, int]


class LineEdges:
    """The edge pixels of all lines in one array, contour after contour. The page's border counts as a line."""

    def __init__(self, framed_mask: Mask) -> None:
        contours, _ = cv2.findContours(framed_mask.view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
        lengths = np.array([len(contour) for contour in contours])
        self.points = convert_to_points(np.concatenate(contours))
        self._contour_starts = np.repeat(np.cumsum(lengths) - lengths, lengths)
        self._contour_lengths = np.repeat(lengths, lengths)

    def shift_indices(self, indices: Indices, offsets: Indices | int) -> Indices:
        starts = self._contour_starts[indices]
        return np.asarray(starts + (indices - starts + offsets) % self._contour_lengths[indices])

    def list_neighbors(self, indices: Indices) -> Indices:
        return self.shift_indices(indices[:, None], NEIGHBOR_OFFSETS_PX)

    def measure_turns(self) -> Floats:
        """Return how many degrees the edge turns around the ink, in one row for each of TURN_OFFSETS_PX.

        The turn nears 180 at a line's end, and is 0 along its side.
        """
        indices, offsets = np.arange(len(self.points)), TURN_OFFSETS_PX[:, None]
        incoming = self.points - self.points[self.shift_indices(indices, -offsets)]
        outgoing = self.points[self.shift_indices(indices, offsets)] - self.points
        turns = np.angle(incoming * outgoing.conj(), deg=True)
        # The edge of a line that is one pixel wide reverses exactly, which has no sign.
        turns[turns == -180] = 180
        return np.asarray(turns * (offsets < MAX_OFFSET_CONTOUR_FRACTION * self._contour_lengths))

    def measure_alignments(self, indices: Indices, targets: Indices) -> Floats:
        """Return the cosine between the direction in which the ink points and the direction to the target."""
        before, after = (self.points[self.shift_indices(indices, sign * DIRECTION_OFFSET_PX)] for sign in (-1, 1))
        # Both directions start inside the line, so that the two sides of a narrow slanted gap still face each other.
        bases = (before + after) / 2
        return np.asarray(np.sign((self.points[targets] - bases) * (self.points[indices] - bases).conj()).real)

    def find_closest_neighbors(self, indices: Indices, targets: Indices) -> Indices:
        neighbors = self.list_neighbors(indices)
        return select_highest(neighbors, -np.abs(self.points[neighbors] - self.points[targets, None]))


def find_links(line_mask: Mask, max_gap_width_px: int) -> list[Link]:
    """Link each line end to the lines just ahead of it, least convincing link first.

    A link scores the turns of its two ends, as far as they point at each other, less a penalty for its length.
    So two facing ends link across the widest gap, an end and a line's side across most, and two bumps only when close.
    """
    framed_mask = np.pad(line_mask, 1, constant_values=True)
    edges = LineEdges(framed_mask)
    turns_by_offset = edges.measure_turns()
    # The mean peaks at the very end of a line, and the maximum is the same for any line width.
    sharpness, turns = turns_by_offset.mean(axis=0), turns_by_offset.max(axis=0)
    tips, ends = find_facing_points(edges, find_tips(edges, sharpness), max_gap_width_px + NEIGHBOR_OFFSETS_PX[-1])
    starts = edges.find_closest_neighbors(tips, ends)
    ends = edges.find_closest_neighbors(ends, starts)
    opposite_tips = find_sharpest_neighbors(edges, sharpness, ends)

    lengths = np.abs(edges.points[ends] - edges.points[starts])
    alignments = edges.measure_alignments(tips, ends)
    opposite_scores = turns[opposite_tips].clip(0) * edges.measure_alignments(opposite_tips, tips).clip(0)
    scores = turns[tips] * alignments + opposite_scores - LENGTH_PENALTY_DEG_PER_PX * lengths
    # Only two ends that face each other, as at an open corner, link at a wide angle.
    is_aimed = (alignments >= MIN_ONE_SIDED_ALIGNMENT) | (opposite_scores >= MIN_FACING_END_SCORE_DEG)
    is_short = lengths <= max_gap_width_px + LINK_EXCESS_PX
    candidates = np.flatnonzero(is_aimed & is_short & (scores >= MIN_LINK_SCORE_DEG))
    candidates = candidates[np.argsort(scores[candidates])]
    segments = edges.points[np.column_stack([starts, ends])[candidates]]
    segments = segments[~crosses_ink(segments, framed_mask, max_gap_width_px)] - (1 + 1j)
    return [Link((int(start.real), int(start.imag)), (int(end.real), int(end.imag))) for start, end in segments]


def find_tips(edges: LineEdges, sharpness: Floats) -> Indices:
    indices = np.flatnonzero(sharpness >= MIN_TIP_TURN_DEG)
    return np.asarray(indices[find_sharpest_neighbors(edges, sharpness, indices) == indices])


def find_sharpest_neighbors(edges: LineEdges, sharpness: Floats, indices: Indices) -> Indices:
    neighbors = edges.list_neighbors(indices)
    return select_highest(neighbors, sharpness[neighbors])


def find_facing_points(edges: LineEdges, tips: Indices, max_distance_px: float) -> tuple[Indices, Indices]:
    """Pair each tip with the closest point of every edge that lies ahead of it."""
    coordinates = convert_to_coordinates(edges.points)
    edge_tree = KDTree(coordinates, balanced_tree=False)
    pairs = KDTree(coordinates[tips]).sparse_distance_matrix(edge_tree, max_distance_px, output_type="ndarray")
    sources, targets = tips[pairs["i"]], pairs["j"]
    is_ahead = (edges.measure_alignments(sources, targets) > MIN_ALIGNMENT) & (pairs["v"] > LINK_EXCESS_PX)
    sources, targets = sources[is_ahead], targets[is_ahead]
    is_closest = edges.find_closest_neighbors(targets, sources) == targets
    return sources[is_closest], targets[is_closest]


def crosses_ink(segments: Points, mask: Mask, sample_count: int) -> Mask:
    starts, ends = segments.T
    insets = np.sign(ends - starts) * np.minimum(LINK_END_CLEARANCE_PX, np.abs(ends - starts) / 2)
    samples = np.linspace(starts + insets, ends - insets, sample_count).round()
    return np.asarray(mask[samples.imag.astype(int), samples.real.astype(int)].any(axis=0))


def select_highest(indices: Indices, values: Floats) -> Indices:
    """Return, from each row of `indices`, the entry with the highest value."""
    return np.asarray(indices[np.arange(len(indices)), values.argmax(axis=1)])
