import numpy as np

from tintling.line_art.photo.strokes import draw_strokes
from tintling.line_art.photo.subject import estimate_vegetation, find_attached_parts

# One green segment and one red segment.
REDNESS, YELLOWNESS = np.array([-0.5, 0.5]), np.array([0.5, 0.5])


def test_green_is_vegetation_when_the_photo_edges_are_green():
    assert estimate_vegetation(REDNESS, YELLOWNESS, edge_lengths=np.array([100, 10])).tolist() == [1, 0]


def test_green_subject_on_another_color_is_not_vegetation():
    assert estimate_vegetation(REDNESS, YELLOWNESS, edge_lengths=np.array([0, 100])).tolist() == [0, 0]


def test_only_a_shape_that_touches_the_subject_is_attached():
    subject_mask = np.zeros((200, 200), bool)
    subject_mask[100:] = True
    square = np.array([0, 24, 24 + 24j, 24j, 0])
    line_mask = draw_strokes([square + 40 + 76j, square + 140 + 20j], subject_mask.shape, 1)

    parts = find_attached_parts(subject_mask, line_mask)

    assert (parts[88, 52], parts[32, 152]) == (True, False)
