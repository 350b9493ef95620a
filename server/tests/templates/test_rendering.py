import pytest

from tests.line_art.shapes import CIRCLE, build_svg
from tintling.templates.rendering import render_colored_art, render_line_art
from tintling.templates.svg_validation import InvalidSvgError

GRADIENT = '<linearGradient id="sky"><stop stop-color="blue"/></linearGradient>'


@pytest.mark.parametrize(
    ("definitions", "attribute"),
    [
        ("", 'fill="#4B4592"'),
        ("", "fill='navy'"),
        ("", 'style="fill: rgb(200, 0, 0)"'),
        ("<style>.red { fill: red }</style>", 'class="red"'),
        (GRADIENT, 'fill="url(#sky)"'),
    ],
)
def test_colored_fill_is_white_in_line_art(definitions, attribute):
    image = render_line_art(build_svg(f'{definitions}<circle cx="512" cy="512" r="99" {attribute}/>'))

    assert image[512, 512].tolist() == [255, 255, 255]


def test_fill_in_the_outline_color_stays_in_line_art():
    image = render_line_art(build_svg('<circle cx="512" cy="512" r="99" fill="#221f33"/>'))

    assert image[512, 512].tolist() == [0x22, 0x1F, 0x33]


def test_small_view_box_is_rendered_in_page_units():
    assert render_colored_art(build_svg(CIRCLE, 30, 20)).shape == (1024, 1536, 3)


def test_reference_to_an_id_is_rendered():
    elements = (
        '<defs><circle id="dot" r="99" fill="red"/></defs>'
        '<use xmlns:xlink="http://www.w3.org/1999/xlink" xlink:href="#dot" x="512" y="512"/>'
    )

    assert render_colored_art(build_svg(elements))[512, 512].tolist() == [255, 0, 0]


@pytest.mark.parametrize(
    "elements",
    [
        '<image href="TARGET"/>',
        '<image href="#/../TARGET"/>',
        '<s:image xmlns:s="http://www.w3.org/2000/svg" href="TARGET"/>',
        '<filter id="f"><feImage href="TARGET"/></filter>',
        '<use href="file://TARGET#shape"/>',
        '<use xmlns:x="http://www.w3.org/1999/xlink" x:href="TARGET#shape"/>',
        '<rect fill="url(file://TARGET#paint)"/>',
        '<style>@import "TARGET";</style>',
        '<include xmlns="http://www.w3.org/2001/XInclude" href="TARGET"/>',
    ],
)
def test_external_reference_is_refused(tmp_path, elements):
    target_path = tmp_path / "other.svg"
    target_path.write_text(build_svg(CIRCLE))

    with pytest.raises(InvalidSvgError, match=r"must not contain|refers to a file or URL"):
        render_colored_art(build_svg(elements.replace("TARGET", str(target_path))))


def test_entity_is_refused(tmp_path):
    doctype = f'<!DOCTYPE svg [<!ENTITY content SYSTEM "{(tmp_path / "other.txt").as_uri()}">]>'

    with pytest.raises(InvalidSvgError, match="entities"):
        render_colored_art(doctype + build_svg("&content;"))


@pytest.mark.parametrize(
    ("svg_text", "expected_message"),
    [
        ("<svg", "not well-formed"),
        ("<html/>", "root element"),
        (build_svg("<text>Hello</text>"), "convert <text> to paths"),
        (build_svg("<g>" * 5000 + "</g>" * 5000), "nested too deeply"),
        ('<svg xmlns="http://www.w3.org/2000/svg" width="0" height="0"/>', "invalid size"),
    ],
    ids=["truncated", "html", "text", "deep", "empty"],
)
def test_invalid_document_is_refused_with_its_cause(svg_text, expected_message):
    with pytest.raises(InvalidSvgError, match=expected_message):
        render_colored_art(svg_text)
