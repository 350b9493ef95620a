"""Find the curves that a pen could follow: edges between colors, and thin dark lines."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from tintling.line_art.arrays import FloatImage, Floats, Points
from tintling.line_art.photo.filters import blur_image
from tintling.line_art.photo.gradients import compute_edge_contrast, compute_edge_normals
from tintling.line_art.photo.ridges import NormalField, chain_points, find_ridge_points
from tintling.line_art.photo.strokes import sample_stroke

GRADIENT_SIGMA_PX = 0.8
CLUTTER_WINDOW_PX = 71
MIN_STRENGTH, MAX_STRENGTH = 0.45, 3.5
MIN_POINT_COUNT = 8
MIN_SALIENCE = 6

EDGE_SIGMA_PX, EDGE_DIRECTION_SIGMA_PX = 0.95, 1.6
EDGE_FLOW_OFFSETS_PX = (1.9,)
EDGE_TEXTURE_SHARE = 0.45
BASE_EDGE_CONTRAST, EDGE_CONTRAST_PER_TEXTURE, EDGE_CONTRAST_PER_CLUTTER = 0.03, 2.4, 0.5
FLANK_OFFSET_PX = 3.5
FLANK_PENALTY = 0.7

LINE_SIGMA_PX, LINE_DIRECTION_SIGMA_PX = 1.0, 1.9
LINE_FLOW_OFFSETS_PX = (1.4, 2.4)
LINE_RADIUS_PX = 2.4
LINE_REDNESS_WEIGHT = 0.4
MEAN_DEPTH_WEIGHT, MIN_DEPTH_WEIGHT = 0.9, 0.5
BASE_LINE_DEPTH, LINE_DEPTH_PER_TEXTURE, LINE_DEPTH_PER_CLUTTER = 0.007, 1.1, 2.4


@dataclass(frozen=True)
class Curve:
    points: Points
    strengths: Floats
    """One for each point. At 1, the curve just stands out from the texture around it."""

    @cached_property
    def salience(self) -> float:
        """The curve's length, weighted by how far it stands out from noise."""
        weights = np.minimum(self.strengths[1:], MAX_STRENGTH) - MIN_STRENGTH
        return float(weights @ abs(self.points[1:] - self.points[:-1]))


def find_edges(colors: FloatImage, smooth_colors: FloatImage, texture: FloatImage) -> list[Curve]:
    """Find the sharp changes of color. Shading, blur and stripes have as much contrast on their flanks, and fade."""
    image = smooth_colors + np.float32(EDGE_TEXTURE_SHARE) * (colors - smooth_colors)
    field = NormalField(*compute_edge_normals(image, GRADIENT_SIGMA_PX, EDGE_DIRECTION_SIGMA_PX))
    contrast = compute_edge_contrast(smooth_along_edges(image, field, EDGE_FLOW_OFFSETS_PX), EDGE_SIGMA_PX)
    unit_contrast = BASE_EDGE_CONTRAST + EDGE_CONTRAST_PER_TEXTURE * texture
    unit_contrast += EDGE_CONTRAST_PER_CLUTTER * measure_clutter(contrast)
    points, normals = find_ridge_points(contrast, field, contrast > MIN_STRENGTH * unit_contrast)
    flank_contrasts = sample_lower_flank(contrast, points, FLANK_OFFSET_PX * normals)
    net_contrasts = sample_stroke(contrast, points) - FLANK_PENALTY * flank_contrasts
    return build_curves(points, normals, net_contrasts / sample_stroke(unit_contrast, points))


def find_dark_lines(colors: FloatImage, texture: FloatImage) -> list[Curve]:
    """Find seams, creases and mouths, which are darker than both of their sides. Lines among many others fade."""
    tone = colors[..., 0] - np.float32(LINE_REDNESS_WEIGHT) * colors[..., 1]
    field = NormalField(*compute_edge_normals(tone, GRADIENT_SIGMA_PX, LINE_DIRECTION_SIGMA_PX))
    tone = blur_image(smooth_along_edges(tone, field, LINE_FLOW_OFFSETS_PX), LINE_SIGMA_PX)
    depth = (field.sample_image(tone, LINE_RADIUS_PX) + field.sample_image(tone, -LINE_RADIUS_PX)) / 2 - tone
    unit_depth = BASE_LINE_DEPTH + LINE_DEPTH_PER_TEXTURE * texture + LINE_DEPTH_PER_CLUTTER * measure_clutter(depth)
    points, normals = find_ridge_points(depth, field, depth > MIN_STRENGTH * unit_depth)
    min_depths = sample_lower_flank(tone, points, LINE_RADIUS_PX * normals) - sample_stroke(tone, points)
    depths = MEAN_DEPTH_WEIGHT * sample_stroke(depth, points) + MIN_DEPTH_WEIGHT * min_depths
    return build_curves(points, normals, depths / sample_stroke(unit_depth, points))


def measure_clutter(response: FloatImage) -> FloatImage:
    """Return the typical magnitude of `response` near each pixel. One strong curve adds little to it."""
    return np.square(np.asarray(cv2.blur(np.sqrt(abs(response)), (CLUTTER_WINDOW_PX,) * 2), np.float32))


def smooth_along_edges(image: FloatImage, field: NormalField, offsets_px: tuple[float, ...]) -> FloatImage:
    for offset_px in offsets_px:
        ahead, behind = field.sample_image(image, 1j * offset_px), field.sample_image(image, -1j * offset_px)
        image = np.asarray((2 * image + ahead + behind) / 4, np.float32)
    return image


def sample_lower_flank(image: FloatImage, points: Points, offsets: Points) -> Floats:
    return np.minimum(sample_stroke(image, points + offsets), sample_stroke(image, points - offsets))


def build_curves(points: Points, normals: Points, strengths: Floats) -> list[Curve]:
    chains = chain_points(points, normals)
    curves = (Curve(points[chain], strengths[chain]) for chain in chains if len(chain) >= MIN_POINT_COUNT)
    return [curve for curve in curves if curve.salience > MIN_SALIENCE]
