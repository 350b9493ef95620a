import numpy as np
import pytest
from PIL import ImageColor

from tests.line_art.shapes import CENTER, CIRCLE, CORNER, draw_image, find_region, is_on_outline, render_paths
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.photo.drawing_lines import extract_drawing_lines
from tintling.line_art.photo.filters import dilate_mask
from tintling.line_art.photo.paper import whiten_paper
from tintling.line_art.photo.scanning import scan_drawing

GAP_CENTER = (512, 300)
DOT_CENTER = (420, 420)
DOODLE = '<path d="M482 300H300V700H700V300H542"/><circle cx="420" cy="420" r="3" fill="#221F33"/>'
TOLERANCE_PX = 8


@pytest.fixture(scope="module")
def doodle_pages():
    return scan_drawing(draw_image(DOODLE))


def photograph_drawing(elements):
    """Put the drawing on dim, yellowish, grainy paper, with a hand's shadow across its right side."""
    shadow = np.interp(np.arange(1024), [560, 640], [1, 0.55])[None, :, None]
    grain = np.random.default_rng(0).normal(0, 3, (1024, 1024, 1))
    return np.clip(draw_image(elements) * [0.85, 0.78, 0.6] * shadow + grain, 0, 255).astype(np.uint8)


def assert_scanned_lines(elements, expected_elements):
    lines, _ = extract_drawing_lines(whiten_paper(photograph_drawing(elements)))
    expected_lines = draw_image(expected_elements)[..., 0] < 128
    assert dilate_mask(lines, TOLERANCE_PX)[expected_lines].mean() > 0.99
    assert dilate_mask(expected_lines, TOLERANCE_PX)[lines].mean() > 0.99


def test_gap_of_60_px_is_closed_in_all_four_variants(doodle_pages):
    assert [find_region(page, CENTER) != find_region(page, CORNER) for page in doodle_pages] == [True] * 4


def test_only_the_as_drawn_variant_leaves_the_gap_undrawn(doodle_pages):
    assert [is_on_outline(page, GAP_CENTER) for page in doodle_pages] == [True, False, True, True]


def test_variants_differ_in_line_width(doodle_pages):
    even, as_drawn, bold, fine = (render_paths([page.outline_path], (280, 500, 40, 20)).sum() for page in doodle_pages)

    assert fine < as_drawn < even < bold


def test_dot_is_kept_in_every_variant(doodle_pages):
    assert all(is_on_outline(page, DOT_CENTER) for page in doodle_pages)


def test_uncolored_drawing_suggests_no_colors(doodle_pages):
    assert {region.suggested_color for region in doodle_pages[0].regions} == {None}


@pytest.mark.parametrize(
    ("color", "width"),
    [("#B0B0B0", 4), ("#FF8C1A", 6), ("#FFE01A", 8), ("#FF8C1A", 30)],
    ids=["faint pencil", "orange crayon", "yellow crayon", "wide marker"],
)
def test_line_is_kept_on_tinted_paper_in_shadow(color, width):
    assert_scanned_lines(
        f'<g stroke="{color}" stroke-width="{width}">{CIRCLE}</g>', f'<g stroke-width="{width}">{CIRCLE}</g>'
    )


@pytest.mark.parametrize(
    ("fill", "stroke"),
    [("#E8505B", "#221F33"), ("#FF8C1A", "none"), ("#221F33", "none")],
    ids=["colored inside a line", "colored with no line", "solid black"],
)
def test_filled_shape_becomes_its_outline(fill, stroke):
    assert_scanned_lines(f'<g fill="{fill}" stroke="{stroke}">{CIRCLE}</g>', CIRCLE)


def test_two_colors_that_meet_get_a_line():
    areas = '<path d="M300 300H500V700H300z" fill="#FF8C1A"/><path d="M500 300H720V700H500z" fill="#FFE81A"/>'

    assert_scanned_lines(f'<g stroke="none">{areas}</g>', '<path d="M300 300H720V700H300zM500 300V700"/>')


def test_suggested_color_is_the_crayon_without_tint_or_shadow():
    page = scan_drawing(photograph_drawing(f'<g fill="#66BBF0">{CIRCLE}</g>'))[0]

    assert ImageColor.getrgb(find_region(page, CENTER).suggested_color) == pytest.approx((102, 187, 240), abs=25)


def test_drawing_with_no_closed_shape_is_accepted():
    assert len(scan_drawing(draw_image('<path d="M200 300L800 700"/>'))[0].regions) == 1


def test_blank_paper_is_unusable():
    with pytest.raises(UnusablePageError):
        scan_drawing(photograph_drawing(""))
