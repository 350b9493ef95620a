import numpy as np

from tintling.line_art.photo.filters import label_components
from tintling.line_art.photo.sealing import seal_outline
from tintling.line_art.photo.strokes import draw_strokes

SHAPE = (300, 300)
CIRCLE = 150 + 150j + 100 * np.exp(1j * np.linspace(0, 2 * np.pi, 200))


def test_gap_in_the_outline_is_closed():
    line_mask = seal_outline(draw_strokes([CIRCLE[8:]], SHAPE, 5), [CIRCLE + 6])

    labels = label_components(~line_mask, connectivity=4)
    assert labels[150, 150] != labels[0, 0]


def test_closed_outline_is_unchanged():
    line_mask = draw_strokes([CIRCLE], SHAPE, 5)

    assert (seal_outline(line_mask, [CIRCLE + 6]) == line_mask).all()
