import numpy as np
import pytest

from tintling.line_art.photo.curves import Curve
from tintling.line_art.photo.junctions import bridge_strokes, find_extensions
from tintling.line_art.photo.pruning import remove_loose_strokes, trim_to_subject
from tintling.line_art.photo.selection import select_spaced_strokes

SHAPE = (300, 300)


def build_line(start, end):
    return np.linspace(start, end, round(abs(end - start)) + 1)


def test_only_the_stronger_of_two_adjacent_curves_is_selected():
    weak_curve = Curve(build_line(50 + 100j, 250 + 100j), np.full(201, 1.0))
    strong_curve = Curve(build_line(50 + 102j, 250 + 102j), np.full(201, 2.0))

    strokes = select_spaced_strokes([weak_curve, strong_curve], np.ones(SHAPE), np.zeros(SHAPE, bool), spacing_px=3)

    assert [stroke[0] for stroke in strokes] == [50 + 102j]


def test_strokes_that_point_at_each_other_are_joined():
    strokes = bridge_strokes([build_line(50 + 100j, 140 + 100j), build_line(152 + 100j, 250 + 100j)])

    assert [sorted(stroke[[0, -1]].real) for stroke in strokes] == [[50, 250]]


def test_end_is_extended_to_the_stroke_ahead():
    strokes = [build_line(150 + 108j, 150 + 200j), build_line(50 + 100j, 250 + 100j)]

    assert list(find_extensions(strokes, SHAPE)[0]) == pytest.approx([-8j, 0], abs=1)


def test_short_stroke_that_meets_nothing_is_removed():
    strokes = [build_line(50 + 100j, 250 + 100j), build_line(150 + 200j, 165 + 200j)]

    assert list(map(len, remove_loose_strokes(strokes, np.full(SHAPE, 20.0)))) == [201]


def test_loose_end_is_cut_where_it_leaves_the_subject():
    subject_mask = np.zeros(SHAPE, bool)
    subject_mask[:, :151] = True

    assert trim_to_subject([build_line(50 + 100j, 200 + 100j)], subject_mask)[0][-1] == 150 + 100j
