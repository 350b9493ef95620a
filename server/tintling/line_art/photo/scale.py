"""A photo is analyzed at a lower resolution than its page is drawn."""

from tintling.line_art.arrays import Points

ANALYSIS_SCALE = 2
"""Page units per analysis pixel."""

PIXEL_CENTER = (1 + 1j) * (ANALYSIS_SCALE - 1) / 2


def compute_analysis_shape(page_shape: tuple[int, ...]) -> tuple[int, int]:
    return page_shape[0] // ANALYSIS_SCALE, page_shape[1] // ANALYSIS_SCALE


def convert_to_page_units(points: Points) -> Points:
    return points * ANALYSIS_SCALE + PIXEL_CENTER


def convert_to_analysis_pixels(points: Points) -> Points:
    return (points - PIXEL_CENTER) / ANALYSIS_SCALE
