import re

from tests.templates.helpers import build_source
from tintling.templates.bundling import BUNDLED_SLUGS, format_literal, write_bundle
from tintling.templates.catalog import load_template_sources
from tintling.templates.enums import TemplateCategory

BUNDLED_SOURCES = [source for source in load_template_sources() if source.slug in BUNDLED_SLUGS]


def test_twelve_free_templates_are_bundled():
    assert [source.is_pro for source in BUNDLED_SOURCES] == [False] * 12


def test_bundle_covers_every_category():
    assert {source.category for source in BUNDLED_SOURCES} == set(TemplateCategory)


def test_directory_holds_exactly_the_files_that_the_index_requires(tmp_path):
    (tmp_path / "stale.page.json").touch()

    write_bundle([build_source("fox"), build_source("owl")], ("owl",), tmp_path)

    required_names = re.findall(r"require\('\./(.+)'\)", (tmp_path / "index.js").read_text())
    assert required_names == ["owl.preview.webp", "owl.page.json"]
    assert {path.name for path in tmp_path.iterdir()} == {"index.js", *required_names}


def test_text_with_an_apostrophe_is_double_quoted():
    assert format_literal("Santa's sleigh") == '"Santa\'s sleigh"'
