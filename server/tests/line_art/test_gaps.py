import numpy as np
import pytest

from tests.line_art.shapes import CIRCLE, build_open_circle, draw_image
from tintling.line_art.conversion import find_regions
from tintling.line_art.ink import extract_ink


def count_regions(elements, **options):
    return find_regions(extract_ink(draw_image(elements, 768, 768)), min_region_count=1, **options).max()


@pytest.mark.parametrize("gap_width", [2, 12])
@pytest.mark.parametrize("stroke_width", [2, 12])
@pytest.mark.parametrize("line_cap", ["butt", "round"])
def test_gap_between_two_line_ends_is_closed(gap_width, stroke_width, line_cap):
    assert count_regions(build_open_circle(gap_width, stroke_width, line_cap)) == 2


def test_wide_opening_stays_open():
    assert count_regions(build_open_circle(24)) == 1


def test_max_gap_width_extends_the_reach():
    assert count_regions(build_open_circle(24), max_gap_width_px=30) == 2


def test_line_that_stops_short_of_another_is_linked():
    assert count_regions(CIRCLE + '<path d="M312 512H699"/>') == 3


def test_line_that_stops_short_of_the_page_border_is_linked():
    assert count_regions('<path d="M8 400H760"/>') == 2


def test_open_corner_is_closed():
    assert count_regions('<path d="M210 200H600V600H200V210"/>') == 2


def test_narrow_passage_between_smooth_lines_stays_open():
    assert count_regions('<path d="M200 100Q584 400 200 700H600Q216 400 600 100Z"/>') == 2


def test_hatching_makes_no_fragments():
    hatching = "".join(f'<path d="M{x} 200v20" stroke-width="3"/>' for x in range(212, 600, 12))

    assert count_regions('<rect x="200" y="200" width="400" height="32"/>' + hatching) == 2


def test_link_mask_separates_regions():
    link_mask = np.zeros((768, 768), bool)
    link_mask[512, 312:712] = True

    assert count_regions(CIRCLE, link_mask=link_mask) == 3
