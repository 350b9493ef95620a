import cv2
import numpy as np
import pytest
from PIL import ImageColor

from tests.line_art.shapes import draw_image, find_region, is_on_outline, render_paths
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.photo.tracing import trace_line_masks, trace_photo

TOY_ON_GRASS = """<g stroke="none">
<rect width="1024" height="400" fill="#A8D4F5"/><rect y="400" width="1024" height="624" fill="#3F8A35"/>
<circle cx="512" cy="512" r="240" fill="#E8703A"/><circle cx="440" cy="450" r="16" fill="#101010"/></g>"""
TOY, TOY_EYE, SKY, GRASS = (560, 600), (445, 455), (60, 60), (60, 900)


@pytest.fixture(scope="module")
def toy_pages():
    texture = cv2.GaussianBlur(np.random.default_rng(0).normal(0, 60, (1024, 1024)), (0, 0), 1.5)
    return trace_photo(np.clip(draw_image(TOY_ON_GRASS) + texture[..., None], 0, 255).astype(np.uint8))


def test_subject_is_a_closed_region_in_all_four_variants(toy_pages):
    assert [find_region(page, TOY).area for page in toy_pages] == pytest.approx([np.pi * 240**2] * 4, rel=0.05)


def test_two_variants_leave_out_the_background(toy_pages):
    assert [find_region(page, SKY) == find_region(page, GRASS) for page in toy_pages] == [False, True, False, True]


def test_texture_leaves_no_specks(toy_pages):
    assert not render_paths([page.outline_path for page in toy_pages], (0, 780, 1024, 244)).any()


def test_small_dark_feature_is_solid(toy_pages):
    assert all(is_on_outline(page, TOY_EYE) for page in toy_pages)


def test_suggested_color_comes_from_the_photo(toy_pages):
    assert ImageColor.getrgb(find_region(toy_pages[0], TOY).suggested_color) == pytest.approx((232, 112, 58), abs=10)


@pytest.mark.parametrize("level", [0, 255])
def test_featureless_photo_is_unusable(level):
    with pytest.raises(UnusablePageError):
        trace_photo(np.full((40, 41, 3), level, np.uint8))


def test_edge_between_equally_light_colors_is_drawn():
    colors = '<rect width="1024" height="1024" fill="#D06060"/><rect x="512" width="512" height="1024" fill="#5A82D0"/>'

    line_mask = trace_line_masks(draw_image(f'<g stroke="none">{colors}</g>'))[0]

    assert line_mask[:, 508:516].any(axis=1).all()
