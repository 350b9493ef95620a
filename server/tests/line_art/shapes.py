"""Build test drawings from SVG elements, and inspect pages by rendering their paths."""

from io import BytesIO

import numpy as np
from PIL import Image

from tintling.templates.rendering import rasterize_svg

CENTER = (512, 512)
CORNER = (20, 20)
CIRCLE = '<circle cx="512" cy="512" r="200"/>'


def build_svg(elements, width=1024, height=1024):
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {width} {height}">'
        f'<g fill="none" stroke="#221F33" stroke-width="6">{elements}</g></svg>'
    )


def draw_image(elements, width=1024, height=1024):
    return np.array(rasterize_svg(build_svg(elements, width, height)))


def build_open_circle(gap_width, stroke_width=6, line_cap="butt"):
    half_gap = gap_width / 2 + (stroke_width / 2 if line_cap == "round" else 0)
    return (
        f'<path d="M{512 + half_gap} 312A200 200 0 1 1 {512 - half_gap} 312" transform="rotate(30 512 512)"'
        f' stroke-width="{stroke_width}" stroke-linecap="{line_cap}"/>'
    )


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    (Image.fromarray(image) if isinstance(image, np.ndarray) else image).save(buffer, image_format, **options)
    return buffer.getvalue()


def render_paths(paths, view_box, scale=1):
    """Return the mask of `paths` within `view_box`, which is (x, y, width, height)."""
    elements = "".join(f'<path d="{path}"/>' for path in paths)
    svg_text = (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{" ".join(map(str, view_box))}"'
        f' fill-rule="evenodd" shape-rendering="crispEdges">{elements}</svg>'
    )
    return np.asarray(rasterize_svg(svg_text, width=view_box[2] * scale))[..., 0] < 128


def find_region(page, point):
    return next(region for region in page.regions if render_paths([region.path], (*point, 1, 1)).all())


def is_on_outline(page, point):
    return render_paths([page.outline_path], (*point, 1, 1)).all()
