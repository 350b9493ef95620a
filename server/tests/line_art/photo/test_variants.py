import numpy as np

from tests.line_art.shapes import CIRCLE, draw_image
from tintling.line_art.photo.variants import convert_variants


def test_blank_variant_is_left_out():
    circle_mask = draw_image(CIRCLE)[..., 0] < 128

    assert len(convert_variants([np.zeros_like(circle_mask), circle_mask], color_source=None)) == 1
