"""Flood-fill every region of a page at once."""

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, LabelImage, Mask

MIN_REGION_AREA_PX = 24


def flood_fill_regions(boundary_mask: Mask) -> LabelImage:
    """Label the 4-connected areas between boundaries. Boundaries and areas too small to tap get label 0."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats((~boundary_mask).view(np.uint8), connectivity=4)
    is_region = stats[:, cv2.CC_STAT_AREA] >= MIN_REGION_AREA_PX
    is_region[0] = False
    new_labels = (np.cumsum(is_region) * is_region).astype(np.int32)
    return new_labels.take(np.asarray(labels, np.int32))


def expand_regions(region_labels: LabelImage) -> tuple[LabelImage, FloatImage]:
    """Give every pixel with label 0 to the nearest region. Return the new labels and the distance to that region."""
    is_unlabeled = region_labels == 0
    distances, nearest_pixel_numbers = cv2.distanceTransformWithLabels(
        is_unlabeled.view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_5, labelType=cv2.DIST_LABEL_PIXEL
    )
    # OpenCV numbers the labeled pixels from 1 in row order.
    labels = region_labels[~is_unlabeled].take(np.asarray(nearest_pixel_numbers, np.int32) - 1)
    return labels, np.asarray(distances, np.float32)
