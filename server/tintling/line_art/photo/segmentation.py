"""Split a photo into segments of like color and texture, from fine to coarse."""

import heapq
import math

import numpy as np
from skimage.segmentation import watershed

from tintling.line_art.arrays import FloatImage, Floats, LabelImage, Mask
from tintling.line_art.photo.filters import blur_image, resize_array
from tintling.line_art.photo.gradients import compute_edge_contrast
from tintling.line_art.photo.tone import compute_center_weights

SEGMENT_SCALE = 2
"""Pixels of the image per pixel of the labels."""

# Shading changes lightness inside one object, so hue counts for more.
LAB_WEIGHTS = np.array([0.55, 1.5, 1.5], np.float32)
TEXTURE_WEIGHT = 1.5
DETAIL_SHARE = 0.25
FINE_SIGMA_PX, COARSE_SIGMA_PX = 1.2, 3
COARSE_WEIGHT = 0.6
FLAT_CONTRAST = 0.012
BASIN_SIGMA_PX = 0.9
# The values at which each factor of a merge's cost reaches one half.
HALF_CONTRAST = 0.1
HALF_CONTRAST_PER_TEXTURE = 3
HALF_AREA_PX = 175
HALF_FEATURE_DISTANCE = 0.15


class Segmentation:
    """Watershed basins that merge greedily, the weakest border first."""

    def __init__(self, colors: FloatImage, smooth_colors: FloatImage, texture: FloatImage) -> None:
        shape = (texture.shape[0] // SEGMENT_SCALE, texture.shape[1] // SEGMENT_SCALE)
        texture = resize_array(texture, shape)
        weighted_colors = resize_array(smooth_colors, shape) * LAB_WEIGHTS
        detailed_colors = (smooth_colors + DETAIL_SHARE * (colors - smooth_colors)) * LAB_WEIGHTS
        fine_contrast = resize_array(compute_edge_contrast(detailed_colors, FINE_SIGMA_PX), shape)
        contrast = fine_contrast + COARSE_WEIGHT * compute_edge_contrast(
            weighted_colors, COARSE_SIGMA_PX / SEGMENT_SCALE
        )
        half_contrast = HALF_CONTRAST + HALF_CONTRAST_PER_TEXTURE * texture
        self.edge_strength = np.asarray(contrast / (contrast + half_contrast), np.float32)
        self.features: FloatImage = np.dstack([weighted_colors, TEXTURE_WEIGHT * np.sqrt(texture)])

        self._basins: LabelImage = watershed(np.maximum(blur_image(fine_contrast, BASIN_SIGMA_PX), FLAT_CONTRAST))
        self._basins -= self._basins.min()
        center_weights = compute_center_weights(shape)
        self._areas: list[float] = np.bincount(self._basins.ravel(), center_weights.ravel()).tolist()
        self._means: list[list[float]] = average_by_label(self._basins, self.features).tolist()
        self._borders = measure_borders(self._basins, self.edge_strength)
        self._merges: list[tuple[int, int]] = []
        self._queue = [(self._compute_cost(a, b), a, b) for a, row in enumerate(self._borders) for b in row if a < b]
        heapq.heapify(self._queue)

    def merge_segments(self, max_cost: float = 1, min_segment_count: int = 1) -> LabelImage:
        """Continue merging until either limit is reached, and return labels from 0. Costs run from 0 to 1."""
        max_merge_count = len(self._areas) - min_segment_count
        while self._queue and self._queue[0][0] < max_cost and len(self._merges) < max_merge_count:
            queued_cost, first, second = heapq.heappop(self._queue)
            if second not in self._borders[first]:
                continue
            cost = self._compute_cost(first, second)
            if cost > queued_cost:
                heapq.heappush(self._queue, (cost, first, second))
            elif len(self._borders[first]) >= len(self._borders[second]):
                self._merge_pair(first, second)
            else:
                self._merge_pair(second, first)
        roots = np.arange(len(self._areas))
        for target, source in reversed(self._merges):
            roots[source] = roots[target]
        return np.unique(roots, return_inverse=True)[1].astype(np.int32).take(self._basins)

    def _compute_cost(self, first: int, second: int) -> float:
        total_strength, length = self._borders[first][second]
        area = min(self._areas[first], self._areas[second])
        distance = math.dist(self._means[first], self._means[second])
        significance = area / (area + HALF_AREA_PX) * distance / (distance + HALF_FEATURE_DISTANCE)
        return total_strength / length * math.sqrt(significance)

    def _merge_pair(self, target: int, source: int) -> None:
        self._merges.append((target, source))
        self._areas[target] += self._areas[source]
        share = self._areas[source] / self._areas[target]
        mean_pairs = zip(self._means[target], self._means[source], strict=True)
        self._means[target] = [mean + share * (source_mean - mean) for mean, source_mean in mean_pairs]
        borders = self._borders
        del borders[target][source], borders[source][target]
        for neighbor, (total_strength, length) in borders[source].items():
            del borders[neighbor][source]
            old_strength, old_length = borders[target].get(neighbor, (0, 0))
            borders[target][neighbor] = borders[neighbor][target] = (old_strength + total_strength, old_length + length)
            heapq.heappush(self._queue, (self._compute_cost(target, neighbor), target, neighbor))
        borders[source].clear()


def average_by_label(labels: LabelImage, image: FloatImage | Mask) -> Floats:
    """Return the mean of `image` with a row for each label and a column for each channel."""
    channels = image.reshape(labels.size, -1).T
    sums = np.array([np.bincount(labels.ravel(), channel) for channel in channels])
    return np.asarray((sums / np.bincount(labels.ravel())).T)


def measure_borders(labels: LabelImage, edge_strength: FloatImage) -> list[dict[int, tuple[float, int]]]:
    """Return, for each label and each of its neighbors, the total edge strength and the length of their border."""
    label_count = int(labels.max()) + 1
    pair_keys, strengths = [], []
    for here, there in ((np.s_[:, :-1], np.s_[:, 1:]), (np.s_[:-1, :], np.s_[1:, :])):
        is_border = labels[here] != labels[there]
        first, second = np.sort([labels[here][is_border], labels[there][is_border]], axis=0).astype(np.int64)
        pair_keys.append(first * label_count + second)
        strengths.append(np.maximum(edge_strength[here], edge_strength[there])[is_border])
    keys, key_indices, lengths = np.unique(np.concatenate(pair_keys), return_inverse=True, return_counts=True)
    totals = np.bincount(key_indices, np.concatenate(strengths))
    borders: list[dict[int, tuple[float, int]]] = [{} for _ in range(label_count)]
    for key, total, length in zip(keys.tolist(), totals.tolist(), lengths.tolist(), strict=True):
        first, second = divmod(key, label_count)
        borders[first][second] = borders[second][first] = (total, length)
    return borders
