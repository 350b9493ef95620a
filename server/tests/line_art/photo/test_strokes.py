import numpy as np
import pytest

from tests.line_art.shapes import CIRCLE, build_open_circle, draw_image
from tintling.line_art.photo.linking import find_links
from tintling.line_art.photo.strokes import extract_strokes, smooth_stroke

PAGE_SHAPE = (1024, 1024)


def build_strokes(elements):
    return extract_strokes(draw_image(elements)[..., 0] < 128, min_spur_length_px=12)


def test_empty_mask_has_no_strokes():
    assert build_strokes("") == []


def test_circle_is_one_closed_stroke():
    [stroke] = build_strokes(CIRCLE)

    assert stroke[0] == stroke[-1]


def test_strokes_continue_straight_through_a_crossing():
    strokes = build_strokes('<path d="M100 300H500M300 100V500"/>')

    assert [abs(stroke[-1] - stroke[0]) for stroke in strokes] == pytest.approx([400, 400], abs=10)


def test_short_spur_is_dropped():
    assert len(build_strokes('<path d="M100 300H500M300 300v10"/>')) == 1


@pytest.mark.parametrize("point_count", [2, 3, 100])
def test_smoothing_keeps_the_endpoints(point_count):
    stroke = np.arange(point_count) + 1j * (np.arange(point_count) % 2)

    assert list(smooth_stroke(stroke, 6)[[0, -1]]) == list(stroke[[0, -1]])


def test_smoothing_removes_jitter():
    stroke = np.arange(100) + 4j * (np.arange(100) % 2)

    assert np.ptp(smooth_stroke(stroke, 6)[20:80].imag) < 0.1


def test_gap_in_an_outline_is_linked_once():
    assert len(find_links(build_strokes(build_open_circle(45)), PAGE_SHAPE, 60)) == 1


def test_gap_past_the_limit_stays_open():
    assert find_links(build_strokes(build_open_circle(90)), PAGE_SHAPE, 60) == []


def test_shape_with_two_gaps_gets_both_links():
    strokes = build_strokes('<path d="M480 300H300V700H480M520 300H700V700H520"/>')

    assert len(find_links(strokes, PAGE_SHAPE, 60)) == 2


def test_cropped_shape_is_linked_to_the_page_edge():
    links = find_links(build_strokes('<path d="M300 940V500H700V940"/>'), PAGE_SHAPE, 60, max_edge_distance_px=110)

    assert [link[-1].imag for link in links] == [1023, 1023]


def test_gap_that_encloses_nothing_stays_open():
    assert find_links(build_strokes('<path d="M200 300H480M520 300H800"/>'), PAGE_SHAPE, 60) == []


def test_smile_is_not_linked_to_the_face():
    assert find_links(build_strokes(CIRCLE + '<path d="M372 580Q512 700 652 580"/>'), PAGE_SHAPE, 60) == []
