import numpy as np
import pytest
from PIL import ImageColor

from tests.line_art.shapes import CENTER, CORNER, draw_image, encode_image, find_region
from tintling.line_art.conversion import convert_colored_art, convert_line_art
from tintling.line_art.decoding import decode_image
from tintling.line_art.errors import UnusablePageError
from tintling.templates.catalog import load_template_sources
from tintling.templates.rendering import render_colored_art, render_line_art

NIGHT_SKY = '<rect width="1024" height="1024" fill="#1A2A6C" stroke="none"/>'
DARK_MOON = '<circle cx="512" cy="512" r="200" fill="#6B1F1F" stroke="#000"/>'


def find_closest_region(page, bounds):
    return min(page.regions, key=lambda region: np.abs(np.subtract(region.bounds, bounds)).sum())


@pytest.mark.parametrize("slug", ["forest-fox", "happy-whale", "lotus-mandala", "moon-rocket", "reading-dragon"])
def test_colored_render_gives_the_same_page_as_its_line_art(slug):
    svg_text = next(source.svg_text for source in load_template_sources() if source.slug == slug)
    colored_art = render_colored_art(svg_text)
    expected_page = convert_line_art(render_line_art(svg_text), colored_art)

    page = convert_colored_art(colored_art)

    assert len(page.regions) == len(expected_page.regions)
    for expected_region in expected_page.regions:
        region = find_closest_region(page, expected_region.bounds)
        assert region.area == pytest.approx(expected_region.area, rel=0.03, abs=20)
        assert region.suggested_color == expected_region.suggested_color
        assert f'fill="{region.suggested_color}"' in svg_text


def test_dark_fills_in_a_jpeg_keep_their_colors():
    image = decode_image(encode_image(draw_image(NIGHT_SKY + DARK_MOON), "JPEG", quality=85))

    page = convert_colored_art(image)

    assert ImageColor.getrgb(find_region(page, CORNER).suggested_color) == pytest.approx((0x1A, 0x2A, 0x6C), abs=3)
    assert ImageColor.getrgb(find_region(page, CENTER).suggested_color) == pytest.approx((0x6B, 0x1F, 0x1F), abs=3)


def test_colors_without_outlines_are_rejected():
    with pytest.raises(UnusablePageError, match="no dark outlines"):
        convert_colored_art(draw_image('<circle cx="512" cy="512" r="200" fill="#FF7A66" stroke="none"/>'))
