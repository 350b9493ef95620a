"""The fake service's pictures: templates chosen by the prompt's words, or the tracer's version of a photo."""

import re
import zlib
from functools import cache, lru_cache
from io import BytesIO

import numpy as np
from PIL import Image

from tintling.generations.enums import GenerationKind, GenerationStyle
from tintling.image_service.prompts import COLORED_INSTRUCTION, INSTRUCTIONS_WITH_IMAGE, STYLE_INSTRUCTIONS
from tintling.line_art.arrays import RgbImage
from tintling.line_art.decoding import decode_image
from tintling.line_art.errors import UnusablePageError
from tintling.line_art.layout import pad_to_size
from tintling.line_art.photo.tracing import trace_line_masks, trace_photo
from tintling.line_art.svg import render_page_svg
from tintling.templates.catalog import TemplateSource, load_template_sources
from tintling.templates.rendering import render_colored_art, render_line_art

SUBJECT_PATTERN = re.compile(r'^Subject: "(.*)"$', re.MULTILINE)
PHOTO_INSTRUCTIONS = (INSTRUCTIONS_WITH_IMAGE[GenerationKind.PHOTO], INSTRUCTIONS_WITH_IMAGE[GenerationKind.CHARACTER])
STOP_WORDS = {"a", "an", "and", "at", "in", "my", "of", "on", "the", "to", "with"}

get_template_sources = cache(load_template_sources)


def draw_images(prompt: str, width: int, height: int, image_count: int, input_image: bytes | None) -> list[bytes]:
    is_colored = prompt.endswith(COLORED_INSTRUCTION)
    if input_image and prompt.startswith(PHOTO_INSTRUCTIONS):
        drawings = redraw_photo(decode_image(input_image), is_colored)[:image_count]
        return [encode_png(drawing, width, height) for drawing in drawings]
    sources = rank_templates(prompt)[:image_count]
    return [render_template(source.svg_text, width, height, is_colored) for source in sources]


def rank_templates(prompt: str) -> list[TemplateSource]:
    """Sort by the words in common with the subject. Ties go to the best match's category, then vary by prompt."""
    subject_words = extract_words(*SUBJECT_PATTERN.findall(prompt))
    if STYLE_INSTRUCTIONS[GenerationStyle.MANDALA] in prompt:
        subject_words.add("mandala")

    def score_source(source: TemplateSource) -> int:
        title_words = extract_words(source.title)
        all_words = title_words | extract_words(source.category, *source.keywords)
        return len(subject_words & title_words) + len(subject_words & all_words)

    sources = sorted(get_template_sources(), key=lambda source: zlib.crc32(f"{prompt}{source.slug}".encode()))
    best_category = max(sources, key=score_source).category
    return sorted(sources, key=lambda source: (-score_source(source), source.category != best_category))


def extract_words(*texts: str) -> set[str]:
    return {word.removesuffix("s") for word in re.findall(r"[a-z]{2,}", " ".join(texts).lower())} - STOP_WORDS


def redraw_photo(photo: RgbImage, is_colored: bool) -> list[RgbImage]:
    try:
        if is_colored:
            return [render_colored_art(render_page_svg(page)) for page in trace_photo(photo)]
        return [np.array(Image.fromarray(~line_mask).convert("RGB")) for line_mask in trace_line_masks(photo)]
    except UnusablePageError:
        return []


@lru_cache(maxsize=256)
def render_template(svg_text: str, width: int, height: int, is_colored: bool) -> bytes:
    return encode_png(render_colored_art(svg_text) if is_colored else render_line_art(svg_text), width, height)


def encode_png(drawing: RgbImage, width: int, height: int) -> bytes:
    output = BytesIO()
    Image.fromarray(pad_to_size(drawing, width, height)).save(output, "PNG", compress_level=1)
    return output.getvalue()
