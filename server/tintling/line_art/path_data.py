"""Write compact SVG path data, with one decimal."""

import numpy as np

from tintling.line_art.arrays import Points
from tintling.line_art.contours import convert_to_coordinates


def format_polygon(vertices: Points) -> str:
    # Rounding before taking differences keeps errors from accumulating along the path.
    vertices = vertices.round(1)
    return f"M{format_points(vertices[:1])}l{format_points(np.diff(vertices))}z"


def format_curves(curves: Points) -> str:
    """Format a closed chain of cubic Bezier curves, given as four control points a row."""
    curves = curves.round(1)
    return f"M{format_points(curves[0, :1])}c{format_points((curves[:, 1:] - curves[:, :1]).ravel())}z"


def format_points(points: Points) -> str:
    coordinates = convert_to_coordinates(points).ravel().round(1).tolist()
    return " ".join(f"{coordinate:zg}" for coordinate in coordinates).replace(" -", "-")
