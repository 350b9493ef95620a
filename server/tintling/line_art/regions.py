"""Flood-fill every region of a page at once."""

from collections import defaultdict

import cv2
import numpy as np
from scipy.cluster.hierarchy import DisjointSet

from tintling.line_art.arrays import FloatImage, Indices, LabelImage, Mask
from tintling.line_art.gaps import Link

MIN_REGION_AREA_PX = 24
MIN_LINKED_REGION_AREA_PX = 400
FOUR_NEIGHBOR_OFFSETS = ((-1, 0), (1, 0), (0, -1), (0, 1))


def flood_fill_regions(boundary_mask: Mask, links: list[Link]) -> LabelImage:
    """Label the 4-connected areas between boundaries and links. Those, and areas too small to tap, get label 0."""
    link_numbers = np.zeros(boundary_mask.shape, np.int32)
    for link_number, link in enumerate(links, start=1):
        cv2.line(link_numbers, link.start, link.end, link_number)
    link_mask = (link_numbers > 0) & ~boundary_mask
    _, labels, stats, _ = cv2.connectedComponentsWithStats(
        (~(boundary_mask | link_mask)).view(np.uint8), connectivity=4
    )
    fragment_labels, areas = np.asarray(labels, np.int32), stats[:, cv2.CC_STAT_AREA].tolist()

    merged_labels = merge_small_fragments(areas, list_link_sides(fragment_labels, link_numbers, link_mask))
    is_region = np.bincount(merged_labels, weights=areas) >= MIN_REGION_AREA_PX
    is_region[0] = False
    region_labels = (np.cumsum(is_region) * is_region).astype(np.int32)
    return region_labels[merged_labels].take(fragment_labels)


def list_link_sides(fragment_labels: LabelImage, link_numbers: LabelImage, link_mask: Mask) -> list[set[int]]:
    """Return the labels of the fragments that each link touches, in the order of the links."""
    height, width = link_mask.shape
    rows, columns = np.divmod(np.flatnonzero(link_mask), width)
    sides: defaultdict[int, set[int]] = defaultdict(set)
    for row_offset, column_offset in FOUR_NEIGHBOR_OFFSETS:
        labels = fragment_labels[(rows + row_offset).clip(0, height - 1), (columns + column_offset).clip(0, width - 1)]
        for link_number, label in zip(link_numbers[rows, columns].tolist(), labels.tolist(), strict=True):
            sides[link_number].add(label)
    return [sides[link_number] - {0} for link_number in sorted(sides)]


def merge_small_fragments(fragment_areas: list[int], link_sides: list[set[int]]) -> Indices:
    """Undo the links that cut off less than MIN_LINKED_REGION_AREA_PX. Return each fragment's new label."""
    groups = DisjointSet(range(len(fragment_areas)))
    areas = fragment_areas.copy()
    for labels in filter(None, link_sides):
        *smaller_roots, largest_root = sorted({groups[label] for label in labels}, key=lambda root: areas[root])
        for root in smaller_roots:
            if areas[root] < MIN_LINKED_REGION_AREA_PX:
                groups.merge(root, largest_root)
                # A group is only as large as its largest fragment, so the slivers of hatching never add up to a region.
                areas[groups[root]] = areas[largest_root]
    return np.array([groups[label] for label in range(len(areas))])


def expand_regions(region_labels: LabelImage) -> tuple[LabelImage, FloatImage]:
    """Give every pixel with label 0 to the nearest region. Return the new labels and the distance to that region."""
    is_unlabeled = region_labels == 0
    distances, nearest_pixel_numbers = cv2.distanceTransformWithLabels(
        is_unlabeled.view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5, labelType=cv2.DIST_LABEL_PIXEL
    )
    # OpenCV numbers the labeled pixels from 1 in row order.
    labels = region_labels.copy()
    labels[is_unlabeled] = region_labels[~is_unlabeled][np.asarray(nearest_pixel_numbers, np.int32)[is_unlabeled] - 1]
    return labels, np.asarray(distances, np.float32)
