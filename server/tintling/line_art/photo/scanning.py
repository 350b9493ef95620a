"""Turn a drawing, on paper or from the doodle pad, into coloring pages."""

from dataclasses import dataclass

import numpy as np

from tintling.line_art.arrays import Mask, Points, RgbImage
from tintling.line_art.layout import resize_to_page
from tintling.line_art.page import Page
from tintling.line_art.photo.drawing_lines import extract_drawing_lines
from tintling.line_art.photo.filters import compute_distance_to, open_mask, select_components
from tintling.line_art.photo.linking import LINK_WIDTH_PX, find_links
from tintling.line_art.photo.paper import whiten_paper
from tintling.line_art.photo.strokes import (
    compute_start_direction,
    draw_strokes,
    extract_strokes,
    join_branches,
    sample_stroke,
    smooth_stroke,
)
from tintling.line_art.photo.variants import convert_variants

MAX_GAP_WIDTH_PX = 60
MAX_SHORT_LINK_LENGTH_PX = 36
LINK_OVERSHOOT_PX = 3
MIN_SPUR_LENGTH_PX = 12
MIN_SOLID_RADIUS_PX = 12
SOLID_RADIUS_PER_LINE_WIDTH = 1.0


@dataclass(frozen=True)
class Pen:
    width_px: int
    sigma_px: float


EVEN_PEN = Pen(width_px=8, sigma_px=6)
BOLD_PEN = Pen(width_px=15, sigma_px=9)
FINE_PEN = Pen(width_px=3, sigma_px=3)


def scan_drawing(image: RgbImage) -> list[Page]:
    """Return four pages: the lines redrawn with an even pen, exactly as drawn, bold, and fine."""
    drawing = whiten_paper(resize_to_page(image))
    lines, colored_areas = extract_drawing_lines(drawing)
    strokes = extract_strokes(lines, MIN_SPUR_LENGTH_PX)
    line_width_px = measure_line_width(lines, strokes)
    links = find_links(strokes, lines.shape, MAX_GAP_WIDTH_PX + 2 * round(line_width_px))
    closed_strokes = join_branches(strokes + select_visible_links(links, strokes))
    solids = find_solids(lines, strokes, line_width_px)
    even_lines, bold_lines, fine_lines = (
        solids | redraw_strokes(closed_strokes, lines.shape, pen) for pen in (EVEN_PEN, BOLD_PEN, FINE_PEN)
    )
    link_mask = draw_strokes([extend_link(link) for link in links], lines.shape, LINK_WIDTH_PX)
    # A drawing with no colored area suggests no colors, so that automatic coloring does not paint it white.
    color_source = drawing if colored_areas.any() else None
    return convert_variants([even_lines, lines, bold_lines, fine_lines], color_source, link_mask)


def redraw_strokes(strokes: list[Points], shape: tuple[int, ...], pen: Pen) -> Mask:
    return draw_strokes([smooth_stroke(stroke, pen.sigma_px) for stroke in strokes], shape, pen.width_px)


def select_visible_links(links: list[Points], strokes: list[Points]) -> list[Points]:
    """Return the links that the drawing clearly implies: the short ones, and those between two line ends."""
    endpoints = {point for stroke in strokes for point in stroke[[0, -1]]}
    return [link for link in links if len(link) <= MAX_SHORT_LINK_LENGTH_PX or link[-1] in endpoints]


def extend_link(link: Points) -> Points:
    """Lengthen `link` so that it still meets its target after smoothing has moved that line."""
    return np.append(link, link[-1] + LINK_OVERSHOOT_PX * compute_start_direction(link))


def measure_line_width(lines: Mask, strokes: list[Points]) -> float:
    if not strokes:
        return 0
    return 2 * float(np.median(sample_stroke(compute_distance_to(~lines), np.concatenate(strokes))))


def find_solids(lines: Mask, strokes: list[Points], line_width_px: float) -> Mask:
    """Return the dots and filled shapes, which have no center line to redraw."""
    filled_shapes = open_mask(lines, max(MIN_SOLID_RADIUS_PX, SOLID_RADIUS_PER_LINE_WIDTH * line_width_px))
    long_marks = select_components(lines, draw_strokes(strokes, lines.shape, 1), MIN_SPUR_LENGTH_PX)
    return filled_shapes | (lines & ~long_marks)
