import json

import numpy as np
import pytest
from scipy import ndimage

from tests.line_art.shapes import CENTER, CIRCLE, CORNER, draw_image, find_region, is_on_outline, render_paths
from tintling.line_art.conversion import convert_colored_art, convert_line_art, convert_line_mask
from tintling.line_art.errors import UnusablePageError

HOUSE = '<path d="M0 800H1024M300 800V500L512 250 724 500V800M300 500H724"/><circle cx="512" cy="650" r="60"/>'


@pytest.fixture(scope="module")
def house_page():
    return convert_line_art(draw_image(HOUSE))


def test_each_enclosed_area_is_one_region(house_page):
    assert len(house_page.regions) == 5


def test_page_serializes_as_format_version_1(house_page):
    document = json.loads(house_page.model_dump_json())

    assert document["version"] == 1
    assert set(document) == {"version", "width", "height", "outlinePath", "regions"}
    assert set(document["regions"][0]) == {"path", "bounds", "area", "suggestedColor"}


def test_regions_cover_the_whole_page(house_page):
    assert render_paths([region.path for region in house_page.regions], (0, 0, 1024, 1024), scale=2).all()


def test_regions_overlap_only_under_the_outline(house_page):
    layer_counts = sum(render_paths([region.path], (0, 0, 1024, 1024)).astype(int) for region in house_page.regions)

    assert render_paths([house_page.outline_path], (0, 0, 1024, 1024))[layer_counts > 1].all()


def test_region_areas_sum_to_the_page_area(house_page):
    assert sum(region.area for region in house_page.regions) == 1024 * 1024


def test_region_bounds_reach_the_middle_of_its_outline(house_page):
    assert find_region(house_page, (512, 650)).bounds == pytest.approx((451, 589, 122, 122), abs=2)


def test_line_art_has_no_suggested_colors(house_page):
    assert {region.suggested_color for region in house_page.regions} == {None}


def test_corner_is_sharp_at_8x(house_page):
    # The wall's edge (x = 303) meets the ground's edge (y = 797) in the middle of this view.
    expected_mask = np.ones((64, 64), bool)
    expected_mask[:32, 32:] = False

    outline_mask = render_paths([house_page.outline_path], (299, 793, 8, 8), scale=8)

    assert not outline_mask[30, 33]
    assert np.mean(outline_mask == expected_mask) > 0.97


def test_curve_is_within_half_a_pixel_at_8x(house_page):
    rows, columns = np.indices((1120, 1120))
    distances = np.abs(np.hypot(rows - 559.5, columns - 559.5) / 8 - 60)

    outline_mask = render_paths([house_page.outline_path], (442, 580, 140, 140), scale=8)

    assert outline_mask[distances < 2.5].all()
    assert not outline_mask[distances > 3.5].any()


@pytest.mark.parametrize(("size", "expected_size"), [((300, 200), (1536, 1024)), ((1200, 1500), (1024, 1280))])
def test_page_keeps_the_aspect_ratio(size, expected_size):
    page = convert_line_art(draw_image('<circle cx="100" cy="100" r="80"/>', *size))

    assert (page.width, page.height) == expected_size


def test_speck_is_removed():
    page = convert_line_art(draw_image(CIRCLE + '<rect x="19" y="19" width="3" height="3" fill="#000" stroke="none"/>'))

    assert not is_on_outline(page, CORNER)


def test_pinhole_is_filled():
    image = draw_image(CIRCLE + '<circle cx="512" cy="512" r="40" fill="#221F33"/>')
    image[512:514, 512:514] = 255

    assert is_on_outline(convert_line_art(image), CENTER)


def test_gray_shading_becomes_paper():
    page = convert_line_art(draw_image('<circle cx="512" cy="512" r="80" fill="#999"/>'))

    assert not is_on_outline(page, CENTER)


def test_uneven_light_adds_no_region():
    image = (draw_image(HOUSE) * np.linspace(0.5, 1, 1024)[:, None]).astype(np.uint8)

    assert len(convert_line_art(image).regions) == 5


def test_one_pixel_line_of_a_mask_separates_regions():
    assert len(convert_line_mask(np.eye(1024, dtype=bool)).regions) == 2


@pytest.mark.parametrize(
    ("elements", "expected_message"),
    [
        ("", "blank"),
        ('<rect width="1024" height="800" fill="#000"/>', "% black"),
        ('<path d="M200 200L800 800"/>', "too few regions"),
    ],
)
def test_unusable_page_is_rejected_with_its_cause(elements, expected_message):
    with pytest.raises(UnusablePageError, match=expected_message):
        convert_line_art(draw_image(elements))


@pytest.mark.parametrize("convert", [convert_line_art, convert_colored_art])
def test_photographic_texture_is_rejected(convert):
    texture = ndimage.zoom(np.random.default_rng(0).uniform(0.3, 0.9, (128, 128)), 8, order=1)

    with pytest.raises(UnusablePageError, match="photo"):
        convert((draw_image(HOUSE) * texture[..., None]).astype(np.uint8))


def test_fine_grid_is_rejected():
    grid = "".join(f"M{offset} 0V1024M0 {offset}H1024" for offset in range(0, 1024, 16))

    with pytest.raises(UnusablePageError, match="too many regions"):
        convert_line_art(draw_image(f'<path d="{grid}" stroke-width="2"/>'))


def test_extreme_aspect_ratio_is_rejected():
    with pytest.raises(UnusablePageError, match="aspect ratio"):
        convert_line_art(np.zeros((1, 5000, 3), np.uint8))
