"""Separate a photo's subject from its background with a graph cut over segments."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import breadth_first_order, maximum_flow
from scipy.spatial.distance import cdist

from tintling.line_art.arrays import FloatImage, Floats, Mask
from tintling.line_art.photo.filters import (
    blur_image,
    compute_distance_to,
    dilate_mask,
    fill_small_holes,
    open_mask,
    remove_small_components,
    resize_array,
    resize_mask,
    select_components,
)
from tintling.line_art.photo.gradients import compute_edge_contrast
from tintling.line_art.photo.segmentation import Segmentation, average_by_label, measure_borders
from tintling.line_art.photo.tone import compute_center_weights

SEGMENT_COUNT = 300
ITERATION_COUNT = 3
CENTER_SIGMA = 0.22
FEATURE_SIGMA = 0.07
MIN_SIMILARITY = 0.001
NEUTRAL_CHROMA = 0.2
MIN_GREENNESS, FULL_GREENNESS = 0.12, 0.3
MIN_GREEN_EDGE_SHARE, FULL_GREEN_EDGE_SHARE = 0.05, 0.2
# Subjects often reach the bottom of a photo, so that edge says less about the background.
BOTTOM_EDGE_WEIGHT = 0.4
# Evidence per pixel of area, as a log-likelihood ratio.
MAX_COLOR_EVIDENCE = 2.5
CENTER_EVIDENCE = 1.6
PERSON_EVIDENCE = 4
VEGETATION_EVIDENCE = 2
TIGHT_SUBJECT_EVIDENCE = 0.7
# Costs per pixel of length.
PHOTO_EDGE_COST = 7
MIN_CUT_COST, MAX_CUT_COST = 1, 45
CUT_STRENGTH_SCALE = 0.38

MIN_PART_SHARE = 0.12
MIN_HOLE_AREA_PX = 200
MAX_PART_AREA_PX = 700
MIN_PART_RADIUS_PX, MAX_PART_LENGTH_PX = 3.5, 40
PART_GAP_RADIUS_PX, PART_MARGIN_PX = 2, 8


class SubjectFinder:
    """Starts from the sharp segments near the center, against those on the photo's edges, and refines both."""

    def __init__(self, segmentation: Segmentation, lightness: FloatImage, person_mask: Mask) -> None:
        labels = self._labels = segmentation.merge_segments(min_segment_count=SEGMENT_COUNT)
        self._areas = np.bincount(labels.ravel())
        count = len(self._areas)
        side_lengths = np.bincount(np.concatenate([labels[0], labels[:, 0], labels[:, -1]]), minlength=count)
        self._edge_lengths = side_lengths + BOTTOM_EDGE_WEIGHT * np.bincount(labels[-1], minlength=count)
        self._centrality = average_by_label(labels, compute_center_weights(labels.shape, CENTER_SIGMA))[:, 0]
        fine_contrast = resize_array(compute_edge_contrast(lightness, 0.7), labels.shape)
        self._sharpness = average_by_label(labels, blur_image(fine_contrast, 3))[:, 0]
        self._person_shares = average_by_label(labels, resize_mask(person_mask, labels.shape))[:, 0]
        means = average_by_label(labels, segmentation.features)
        self._similarities = np.exp(-cdist(means, means, "sqeuclidean") / (2 * FEATURE_SIGMA**2)) + MIN_SIMILARITY
        self._vegetation_shares = estimate_vegetation(means[:, 1], means[:, 2], self._edge_lengths)
        self._cut_costs = np.zeros((count, count))
        for label, borders in enumerate(measure_borders(labels, segmentation.edge_strength)):
            for neighbor, (total_strength, length) in borders.items():
                weakness = np.exp(-((total_strength / length / CUT_STRENGTH_SCALE) ** 2))
                self._cut_costs[label, neighbor] = length * (MIN_CUT_COST + MAX_CUT_COST * weakness)

    def find_subject(self) -> Mask:
        """Return the subject, which may be empty. One that spans the photo has often taken in the ground behind it."""
        mask = self._cut_subject(min_evidence=0)
        if count_touched_sides(mask) < 2:
            return mask
        tight_mask = self._cut_subject(TIGHT_SUBJECT_EVIDENCE)
        return tight_mask if tight_mask.any() and count_touched_sides(tight_mask) == 0 else mask

    def _cut_subject(self, min_evidence: float) -> Mask:
        prior = CENTER_EVIDENCE * (np.sqrt(self._centrality) - 0.5) + PERSON_EVIDENCE * self._person_shares
        prior -= VEGETATION_EVIDENCE * self._vegetation_shares
        area_shares = self._areas / self._areas.sum()
        edge_shares = self._edge_lengths / self._edge_lengths.sum()
        subject_weights = area_shares * self._centrality**2 * np.sqrt(self._sharpness)
        background_weights = edge_shares + 2 * area_shares * (1 - self._centrality) ** 8
        is_subject = np.zeros(len(self._areas), np.bool_)
        for _ in range(ITERATION_COUNT):
            if not subject_weights.any() or not background_weights.any():
                break
            evidence = self._compare_colors(subject_weights, background_weights) + prior - min_evidence
            is_subject = cut_graph(evidence * self._areas - PHOTO_EDGE_COST * self._edge_lengths, self._cut_costs)
            subject_weights = area_shares * is_subject * (self._centrality + 0.2)
            background_weights = area_shares * ~is_subject + min_evidence / 3 * edge_shares
        mask = is_subject.take(self._labels)
        mask = remove_small_components(mask, int(MIN_PART_SHARE * mask.sum()) + 1)
        return blur_image(fill_small_holes(mask, MIN_HOLE_AREA_PX), 0.8) > 0.5

    def _compare_colors(self, subject_weights: Floats, background_weights: Floats) -> Floats:
        subject_likelihoods = self._similarities @ subject_weights / subject_weights.sum()
        background_likelihoods = self._similarities @ background_weights / background_weights.sum()
        log_ratios = np.log(subject_likelihoods / background_likelihoods)
        return np.asarray(np.clip(log_ratios, -MAX_COLOR_EVIDENCE, MAX_COLOR_EVIDENCE))


def estimate_vegetation(redness: Floats, yellowness: Floats, edge_lengths: Floats) -> Floats:
    """Rate each segment from 0 to 1. Green is grass or leaves, in sun or shade, if the photo's edges are green too."""
    greenness = -redness / np.sqrt(redness**2 + yellowness**2 + NEUTRAL_CHROMA**2) * (yellowness > 0)
    green_shares = np.interp(greenness, (MIN_GREENNESS, FULL_GREENNESS), (0, 1))
    edge_share = np.average(green_shares, weights=edge_lengths)
    return np.asarray(green_shares * np.interp(edge_share, (MIN_GREEN_EDGE_SHARE, FULL_GREEN_EDGE_SHARE), (0, 1)))


def find_attached_parts(subject_mask: Mask, line_mask: Mask) -> Mask:
    """Return the small shapes that lines enclose against the subject. The cut often misses a hat, an ear or a shoe."""
    walls = dilate_mask(subject_mask | line_mask, PART_GAP_RADIUS_PX)
    enclosed_mask = fill_small_holes(walls, MAX_PART_AREA_PX) & ~walls
    distances = compute_distance_to(subject_mask)
    parts = select_components(
        enclosed_mask, open_mask(enclosed_mask, MIN_PART_RADIUS_PX) & (distances <= PART_MARGIN_PX)
    )
    parts &= ~select_components(parts, distances > MAX_PART_LENGTH_PX)
    return dilate_mask(parts, PART_MARGIN_PX)


def count_touched_sides(mask: Mask) -> int:
    return int(mask[:, [0, -1]].any(axis=0).sum())


def cut_graph(gains: Floats, cut_costs: Floats) -> Mask:
    """Select the nodes that maximize the sum of their `gains` minus the `cut_costs` to unselected nodes."""
    source, sink = len(gains), len(gains) + 1
    capacities = np.pad(cut_costs, (0, 2))
    capacities[source, :source] = np.maximum(gains, 0)
    capacities[:source, sink] = np.maximum(-gains, 0)
    graph = csr_array(capacities.astype(np.int32))
    residual_graph = graph - maximum_flow(graph, source, sink).flow
    return np.isin(np.arange(source), breadth_first_order(residual_graph > 0, source, return_predecessors=False))
