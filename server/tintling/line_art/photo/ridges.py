"""Follow the ridges of a filter response to subpixel precision."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.spatial import KDTree

from tintling.line_art.arrays import FloatImage, Mask, Points
from tintling.line_art.photo.filters import remove_small_components

MIN_RIDGE_AREA_PX = 5
MAX_STEP_PX = 3.3
MAX_TURN_SINE = 0.75
MAX_DRIFT_PX, MAX_DRIFT_PER_STEP = 0.6, 0.7
TURN_COST_PX = 2


@dataclass(frozen=True)
class NormalField:
    """The unit vector across the dominant edge at each pixel."""

    x: FloatImage
    y: FloatImage

    def sample_image(self, image: FloatImage, offset_px: complex) -> FloatImage:
        """Sample `image` beside each pixel. The real part of `offset_px` is across the edge, the imaginary along it."""
        rows, columns = (np.arange(size, dtype=np.float32) for size in self.x.shape)
        map_x = cv2.addWeighted(self.x, offset_px.real, self.y, -offset_px.imag, 0) + columns
        map_y = cv2.addWeighted(self.y, offset_px.real, self.x, offset_px.imag, 0) + rows[:, None]
        return np.asarray(cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), np.float32)


def find_ridge_points(response: FloatImage, normals: NormalField, search_mask: Mask) -> tuple[Points, Points]:
    """Return the points at which `response` peaks across the edge, and their normals."""
    ahead, behind = normals.sample_image(response, 1), normals.sample_image(response, -1)
    peaks = np.nonzero(
        remove_small_components(search_mask & (response > ahead) & (response >= behind), MIN_RIDGE_AREA_PX)
    )
    drop_ahead, drop_behind = response[peaks] - ahead[peaks], response[peaks] - behind[peaks]
    offsets = (drop_behind - drop_ahead) / (drop_behind + drop_ahead) / 2
    peak_normals = np.asarray(normals.x[peaks] + 1j * normals.y[peaks], np.complex128)
    return peaks[1] + 1j * peaks[0] + offsets * peak_normals, peak_normals


def chain_points(points: Points, normals: Points) -> list[list[int]]:
    """Return the indices of the points along each ridge, in order."""
    partners = pair_sides(points, normals)
    is_visited = [False] * len(points)
    chains = []
    for start_side in sorted(range(2 * len(points)), key=partners.__contains__):
        chain = []
        side: int | None = start_side
        while side is not None and not is_visited[side // 2]:
            is_visited[side // 2] = True
            chain.append(side // 2)
            side = partners.get(side ^ 1)
        if chain:
            chains.append(chain)
    return chains


def pair_sides(points: Points, normals: Points) -> dict[int, int]:
    """Connect each side of a point to one neighbor, the best aligned first. Point i has the sides 2i and 2i + 1."""
    tree = KDTree(np.column_stack([points.real, points.imag]), balanced_tree=False)
    first, second = tree.query_pairs(MAX_STEP_PX, output_type="ndarray").T
    steps = (points[second] - points[first]) / normals[first]
    turns = normals[first] / normals[second]
    drifts = abs(steps.real) + abs((steps * turns).real)
    is_aligned = (abs(turns.imag) < MAX_TURN_SINE) & (drifts < MAX_DRIFT_PX + MAX_DRIFT_PER_STEP * abs(steps))
    costs = abs(steps) + drifts + TURN_COST_PX * abs(turns.imag)
    is_ahead = steps.imag > 0
    sides = np.array([2 * first + is_ahead, 2 * second + (is_ahead ^ (turns.real > 0))])
    partners: dict[int, int] = {}
    for side, other_side in zip(*sides[:, is_aligned][:, costs[is_aligned].argsort()].tolist(), strict=True):
        if side not in partners and other_side not in partners:
            partners[side], partners[other_side] = other_side, side
    return partners
