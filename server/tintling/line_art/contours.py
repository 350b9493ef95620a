"""Find sub-pixel contours and restore the corners that rasterization rounded."""

import cv2
import numpy as np
from numpy.typing import ArrayLike

from tintling.line_art.arrays import Floats, Indices, InkMap, Points

MIN_POINT_COUNT = 8
# One pixel of padding comes before the first pixel, whose center is at 0.5.
PADDED_ORIGIN = -0.5 - 0.5j
MIN_CORNER_ANGLE_RAD = np.radians(32)
MIN_TIP_ANGLE_RAD = np.radians(115)
# On an arc, the turn over twice the distance is twice as large (ratio 0.5); at a corner it is the same (ratio 1).
# Where lines meet, the paper has a corner. The ink's own bends are mostly round caps and joins, so they need more.
MIN_PAPER_CORNER_RATIO = 0.6
MIN_INK_CORNER_RATIO = 0.8
ROUNDED_POINT_COUNT = 2
TANGENT_POINT_COUNT = 2
MAX_CORNER_SHIFT_PX = 1.5


def convert_to_points(coordinates: ArrayLike) -> Points:
    """Convert (x, y) pairs, as OpenCV returns them."""
    return np.asarray(coordinates, np.float64).ravel().view(np.complex128)


def convert_to_coordinates(points: Points) -> Floats:
    return np.column_stack([points.real, points.imag])


def find_contours(ink: InkMap, level: float) -> list[Points]:
    """Return the closed curves on which `ink` equals `level`, clockwise around ink. Each ends with its first point."""
    padded_ink = np.pad(ink, 1)
    chains, _ = cv2.findContours((padded_ink > level).view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    contours = (locate_edge(convert_to_points(chain), padded_ink, level) for chain in chains if len(chain) > 1)
    return [np.append(contour, contour[0])[::-1] + PADDED_ORIGIN for contour in contours]


def locate_edge(border_pixels: Points, ink: InkMap, level: float) -> Points:
    """Interpolate where `ink` crosses `level` between each border pixel and the paper pixels beside it."""
    next_pixels = shift_points(border_pixels, 1)
    steps = next_pixels - border_pixels
    ink_pixels = np.column_stack([border_pixels, next_pixels])
    # A straight step has paper beside both of its pixels; a diagonal step's pixels share one paper neighbor.
    shared_neighbors = border_pixels + steps * (1 + 1j) / 2
    paper_pixels = np.where(np.abs(steps[:, None]) > 1, shared_neighbors[:, None], ink_pixels + 1j * steps[:, None])
    pixels = np.array([ink_pixels.ravel(), paper_pixels.ravel()])
    ink_levels, paper_levels = ink[pixels.imag.astype(int), pixels.real.astype(int)]
    return np.asarray(pixels[0] + (pixels[1] - pixels[0]) * (ink_levels - level) / (ink_levels - paper_levels))


def resample_contour(contour: Points, spacing_px: float) -> Points:
    """Return evenly spaced points along a closed contour, without repeating the first."""
    distances = measure_arc_lengths(contour)
    point_count = max(MIN_POINT_COUNT, round(distances[-1] / spacing_px))
    return np.asarray(np.interp(np.arange(point_count) * distances[-1] / point_count, distances, contour))


def measure_arc_lengths(points: Points) -> Floats:
    return np.concatenate(([0], np.abs(points[1:] - points[:-1]).cumsum()))


def shift_points(points: Points, offset: int) -> Points:
    """Return, for each point of a closed contour, the one `offset` positions after it."""
    return np.concatenate((points[offset:], points[:offset]))


def measure_turns(points: Points, offset: int) -> Floats:
    """Return the signed angle at each point between the chords to the points `offset` before and after it."""
    chords = shift_points(points, offset) - points
    return np.asarray(np.angle(chords * shift_points(chords, -offset).conj()))


def find_corners(points: Points) -> Indices:
    turns = measure_turns(points, ROUNDED_POINT_COUNT)
    wide_turns = measure_turns(points, 2 * ROUNDED_POINT_COUNT) * np.sign(turns)
    min_ratios = np.where(turns > 0, MIN_INK_CORNER_RATIO, MIN_PAPER_CORNER_RATIO)
    turns = np.abs(turns)
    is_angular = (np.minimum(turns, wide_turns) > MIN_CORNER_ANGLE_RAD) & (turns > min_ratios * wide_turns)
    candidates = np.flatnonzero(is_angular | (turns > MIN_TIP_ANGLE_RAD))
    neighborhoods = candidates[:, None] + np.arange(-ROUNDED_POINT_COUNT, ROUNDED_POINT_COUNT + 1)
    is_peak = turns.take(neighborhoods, mode="wrap").argmax(axis=1) == ROUNDED_POINT_COUNT
    return np.asarray(candidates[is_peak])


def sharpen_corners(points: Points, corners: Indices) -> Points:
    """Move each corner to where the edges on its two sides intersect."""
    tangent_offset = ROUNDED_POINT_COUNT + TANGENT_POINT_COUNT
    offsets = np.array([[-tangent_offset], [-ROUNDED_POINT_COUNT], [ROUNDED_POINT_COUNT], [tangent_offset]])
    before_start, start, end, after_end = points.take(corners + offsets, mode="wrap")
    incoming, outgoing = start - before_start, after_end - end
    with np.errstate(divide="ignore", invalid="ignore"):
        determinant = (incoming.conj() * outgoing).imag
        incoming_distance = ((end - start).conj() * outgoing).imag / determinant
        outgoing_distance = (incoming.conj() * (end - start)).imag / determinant
        shifts = start + incoming * incoming_distance - points[corners]
        shifts *= np.minimum(1, MAX_CORNER_SHIFT_PX / np.abs(shifts))
    do_edges_converge = (incoming_distance > 0) & (outgoing_distance > 0) & np.isfinite(shifts)
    tips = points[corners] + np.where(do_edges_converge, shifts, 0)
    sharp_points = points.copy()
    sharp_points[corners] = tips
    sharp_points.put(corners - 1, (start + tips) / 2, mode="wrap")
    sharp_points.put(corners + 1, (end + tips) / 2, mode="wrap")
    return sharp_points
