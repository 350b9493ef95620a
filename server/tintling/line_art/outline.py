"""Trace ink as a vector outline."""

import cv2
import numpy as np

from tintling.line_art.arrays import InkMap
from tintling.line_art.path_data import format_polygon


def trace_outline(ink: InkMap) -> str:
    """Return the edge of `ink` as SVG path data."""
    mask = cv2.resize(ink, None, fx=3, fy=3) > 0.42
    contours, _ = cv2.findContours(mask.view(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    polygons = [(cv2.approxPolyDP(contour, 1.2, True)[:, 0] + 0.5) / 3 @ [1, 1j] for contour in contours]
    return "".join(format_polygon(polygon) for polygon in polygons if len(polygon) > 2)
