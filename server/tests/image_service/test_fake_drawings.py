import numpy as np
import pytest

from dev.fake_image_service.drawings import draw_images, rank_templates
from tests.image_service.scripted_service import draw_circle, encode_image
from tintling.generations.enums import GenerationKind
from tintling.generations.models import Generation
from tintling.image_service.prompts import build_prompt
from tintling.line_art.decoding import decode_image


@pytest.mark.parametrize(
    ("subject", "expected_slug"), [("a dragon reading a book", "reading-dragon"), ("Two happy WHALES", "happy-whale")]
)
def test_best_matching_template_comes_first(subject, expected_slug):
    prompt = build_prompt(Generation(kind=GenerationKind.TEXT, prompt=subject))

    assert rank_templates(prompt)[0].slug == expected_slug


@pytest.mark.parametrize("is_colored", [False, True])
def test_drawing_is_colored_only_when_requested(is_colored):
    prompt = build_prompt(Generation(kind=GenerationKind.TEXT, prompt="a fox", is_colored=is_colored))

    [image_file] = draw_images(prompt, 1024, 1024, 1, input_image=None)

    max_chroma = np.ptp(decode_image(image_file), axis=2).max()
    assert (max_chroma > 100) == is_colored


def test_photo_is_answered_with_its_traced_lines():
    photo_file = encode_image(draw_circle(fill="teal"))
    prompt = build_prompt(Generation(kind=GenerationKind.PHOTO, prompt="", input_image_key="key.png"))

    [image_file] = draw_images(prompt, 1024, 1024, 1, photo_file)

    rows, columns = np.nonzero(decode_image(image_file)[..., 0] < 128)
    assert np.median(np.hypot(rows - 512, columns - 512)) == pytest.approx(200, abs=15)
