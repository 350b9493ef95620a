from collections import Counter

import numpy as np
import pytest

from tintling.line_art.conversion import find_regions
from tintling.line_art.ink import extract_ink
from tintling.line_art.page import Page, Region
from tintling.line_art.regions import expand_regions
from tintling.line_art.usability import MIN_LARGE_REGION_AREA_PX
from tintling.templates.catalog import load_template_sources
from tintling.templates.conversion import rate_difficulty
from tintling.templates.enums import TemplateCategory
from tintling.templates.rendering import rasterize_svg, render_line_art
from tintling.templates.svg_validation import validate_svg

SOURCES = load_template_sources()


def count_large_regions(source):
    """Count without tracing any path, which is most of a conversion's time."""
    region_labels, _ = expand_regions(find_regions(extract_ink(render_line_art(source.svg_text))))
    return np.count_nonzero(np.bincount(region_labels.ravel()) >= MIN_LARGE_REGION_AREA_PX)


def test_each_category_has_six_templates():
    assert Counter(source.category for source in SOURCES) == dict.fromkeys(TemplateCategory, 6)


def test_slugs_are_unique():
    assert len({source.slug for source in SOURCES}) == len(SOURCES)


def test_a_third_of_the_templates_are_pro():
    assert sum(source.is_pro for source in SOURCES) == len(SOURCES) / 3


def test_every_drawing_is_square_or_a4():
    sizes = {rasterize_svg(validate_svg(source.svg_text), width=41, height=41).size for source in SOURCES}

    assert sizes == {(41, 41), (29, 41), (41, 29)}


@pytest.mark.parametrize("category", TemplateCategory)
def test_category_runs_from_easy_to_detailed(category):
    first_source, *_, last_source = (source for source in SOURCES if source.category == category)

    assert count_large_regions(first_source) < 30
    assert count_large_regions(last_source) > 100


@pytest.mark.parametrize(
    ("large_region_count", "expected_difficulty"), [(29, "easy"), (30, "medium"), (100, "medium"), (101, "detailed")]
)
def test_difficulty_counts_only_large_regions(large_region_count, expected_difficulty):
    areas = [400] * large_region_count + [399] * 200
    regions = [Region(path="", bounds=(0, 0, 20, 20), area=area, suggested_color=None) for area in areas]

    assert rate_difficulty(Page(width=1024, height=1024, outline_path="", regions=regions)) == expected_difficulty
