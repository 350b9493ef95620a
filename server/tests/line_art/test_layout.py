import numpy as np

from tests.line_art.shapes import CIRCLE, draw_image
from tintling.line_art.layout import pad_to_size


def test_padding_centers_a_circle_without_stretching_it():
    image = pad_to_size(draw_image(CIRCLE), 1024, 1448)

    rows, columns = np.nonzero(image[..., 0] < 128)
    assert image.shape == (1448, 1024, 3)
    assert (columns.min(), columns.max(), rows.min(), rows.max()) == (309, 714, 521, 926)


def test_horizon_runs_through_the_margins():
    image = pad_to_size(draw_image('<path d="M0 600H1024"/>'), 1448, 1024)

    assert (image[600] < 128).all()


def test_frame_does_not_become_a_black_bar():
    image = pad_to_size(draw_image('<rect width="1024" height="1024"/>'), 1448, 1024)

    assert (image[:, :212] == 255).all()


def test_padding_does_not_repeat_a_line_along_the_edge_into_a_bar():
    image = pad_to_size(draw_image('<path d="M0 400V600"/>'), 1448, 1024)

    assert image[500, 100].tolist() == [255, 255, 255]
