"""Trace labeled regions as polygons that meet under the outline."""

import cv2
import numpy as np
from scipy import ndimage

from tintling.line_art.arrays import FloatImage, Floats, InkMap, LabelImage, Points, RgbImage
from tintling.line_art.contours import convert_to_coordinates, convert_to_points, shift_points
from tintling.line_art.page import Region
from tintling.line_art.path_data import format_polygon
from tintling.line_art.regions import expand_regions

# A polygon's edge may stray from the middle of a line as far as the line hides it.
TOLERANCE_PER_HALF_WIDTH = 0.3
MIN_TOLERANCE_PX = 0.3
MAX_TOLERANCE_PX = 0.9
THIN_LINE_RANK_DIVISOR = 10
MIN_OVERLAP_PX = 0.25
PIXEL_RADIUS = 0.5
MAX_COLOR_SAMPLE_COUNT = 2000


def trace_regions(region_labels: LabelImage, ink: InkMap, color_source: RgbImage | None) -> list[Region]:
    """Return regions that tile the page, largest first."""
    tiling_labels, line_depths = expand_regions(region_labels)
    regions = []
    for label, window in enumerate(ndimage.find_objects(tiling_labels), start=1):
        mask = tiling_labels[window] == label
        origin = (window[1].start, window[0].start)
        contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE, offset=origin)
        polygons = [build_polygon(convert_to_points(contour), ink, line_depths) for contour in contours]
        color = None if color_source is None else find_median_color(color_source[window], region_labels[window], label)
        regions.append(
            Region(
                path="".join(format_polygon(polygon) for polygon in polygons if len(polygon) > 2),
                bounds=measure_bounds(np.concatenate(polygons)),
                area=int(np.count_nonzero(mask)),
                suggested_color=color,
            )
        )
    return sorted(regions, key=lambda region: region.area, reverse=True)


def build_polygon(border_pixels: Points, ink: InkMap, line_depths: FloatImage) -> Points:
    """Simplify a region's border to a polygon that reaches just past the middle of the lines around it."""
    height, width = ink.shape
    centers = border_pixels + complex(PIXEL_RADIUS, PIXEL_RADIUS)
    half_width = np.sort(sample_image(line_depths, centers))[len(centers) // THIN_LINE_RANK_DIVISOR]
    tolerance = min(max(TOLERANCE_PER_HALF_WIDTH * float(half_width), MIN_TOLERANCE_PX), MAX_TOLERANCE_PX)
    overlap = tolerance + MIN_OVERLAP_PX

    normals = 1j * np.sign(shift_points(centers, 2) - shift_points(centers, -2))
    points = (shift_points(centers, -1) + 2 * centers + shift_points(centers, 1)) / 4
    # A hairline's pixels all belong to one of its two sides, so the border moves toward the darker side.
    darkness_steps = sample_image(ink, points + normals) - sample_image(ink, points)
    points += normals * (PIXEL_RADIUS * (1 + darkness_steps) + overlap)
    for coordinates, pixels, size in (
        (points.real, border_pixels.real, width),
        (points.imag, border_pixels.imag, height),
    ):
        coordinates[pixels == 0] = -overlap
        coordinates[pixels == size - 1] = size + overlap

    vertices = cv2.approxPolyDP(convert_to_coordinates(points).astype(np.float32), tolerance, closed=True)
    return convert_to_points(vertices.clip(0, [width, height]))


def sample_image(image: FloatImage, points: Points) -> Floats:
    coordinates = [points.imag - PIXEL_RADIUS, points.real - PIXEL_RADIUS]
    return np.asarray(ndimage.map_coordinates(image, coordinates, order=1, mode="nearest"), np.float64)


def measure_bounds(vertices: Points) -> tuple[int, int, int, int]:
    left, top = int(vertices.real.min()), int(vertices.imag.min())
    return left, top, int(np.ceil(vertices.real.max())) - left, int(np.ceil(vertices.imag.max())) - top


def find_median_color(image: RgbImage, region_labels: LabelImage, label: int) -> str:
    indices = np.flatnonzero(region_labels == label)
    samples = image[np.unravel_index(indices[:: len(indices) // MAX_COLOR_SAMPLE_COUNT + 1], region_labels.shape)]
    return "#{:02X}{:02X}{:02X}".format(*np.median(samples, axis=0).astype(int))
