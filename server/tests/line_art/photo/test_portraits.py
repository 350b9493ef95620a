import cv2
import numpy as np
import pytest
from skimage import data

from tests.line_art.shapes import draw_image
from tintling.line_art.layout import resize_to_page
from tintling.line_art.photo.faces import Face, detect_faces
from tintling.line_art.photo.filters import label_components
from tintling.line_art.photo.portraits import trace_portraits
from tintling.line_art.photo.scale import convert_to_page_units
from tintling.line_art.photo.tone import normalize_colors

FULL_MASK = np.ones((1024, 1024), bool)
ASTRONAUT_FACE = Face(x=451, y=229, size=206)
DARK_FACE = Face(x=512, y=500, size=600)
DARK_FACE_SHAPES = """<g stroke="none">
<rect width="1024" height="1024" fill="#2A2018"/><ellipse cx="512" cy="510" rx="270" ry="360" fill="#5A3A28"/>
<g fill="#100804"><ellipse cx="400" cy="435" rx="45" ry="16"/><ellipse cx="624" cy="435" rx="45" ry="16"/></g>
<ellipse cx="512" cy="690" rx="95" ry="34" fill="#583626"/></g>
<path d="M320 365 Q385 335 450 365 M574 365 Q639 335 704 365" fill="none" stroke="#563726" stroke-width="18"/>
<path d="M417 690 H607" stroke="#201008" stroke-width="7"/>"""


@pytest.fixture(scope="module")
def dark_portrait():
    return trace_portraits(cv2.GaussianBlur(draw_image(DARK_FACE_SHAPES), (0, 0), 5), [DARK_FACE], FULL_MASK)


def load_astronaut(brightness):
    return (data.astronaut() * brightness).astype(np.uint8)


@pytest.mark.parametrize("brightness", [1, 0.3])
def test_face_is_found_at_any_brightness(brightness):
    faces = detect_faces(normalize_colors(load_astronaut(brightness))[..., 0])

    assert pytest.approx((ASTRONAUT_FACE.x, ASTRONAUT_FACE.y), abs=15) in [(face.x, face.y) for face in faces]


def test_darker_face_gets_the_same_lines():
    light_lines, dark_lines = (
        trace_portraits(resize_to_page(load_astronaut(brightness)), [ASTRONAUT_FACE], FULL_MASK).line_mask
        for brightness in (1, 0.3)
    )

    assert (light_lines & dark_lines).sum() / (light_lines | dark_lines).sum() > 0.85


def test_outline_follows_a_soft_hairline_and_jaw(dark_portrait):
    rows = convert_to_page_units(dark_portrait.outlines[0]).imag

    assert (rows.min(), rows.max()) == pytest.approx((150, 870), abs=15)


@pytest.mark.parametrize("column", [385, 639])
def test_eyebrow_that_is_barely_darker_than_the_skin_is_drawn(dark_portrait, column):
    assert np.flatnonzero(dark_portrait.line_mask[:400, column]).mean() == pytest.approx(350, abs=8)


def test_upper_lip_is_a_closed_shape(dark_portrait):
    labels = label_components(~dark_portrait.line_mask, connectivity=4)

    assert labels[676, 485] not in (0, labels[600, 485])


def test_featureless_face_gets_no_lips():
    portraits = trace_portraits(np.full((1024, 1024, 3), 120, np.uint8), [DARK_FACE], FULL_MASK)

    assert not portraits.line_mask[500:].any()


def test_face_outside_the_subject_is_ignored():
    portraits = trace_portraits(resize_to_page(load_astronaut(1)), [ASTRONAUT_FACE], ~FULL_MASK)

    assert not portraits.line_mask.any()
