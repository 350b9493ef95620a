"""Builds the image service's prompt from a generation.

Example nouns leak into the picture and the word "border" doubles frames, so the instructions use neither.
"""

from tintling.generations.enums import GenerationKind, GenerationStyle, PageLayout
from tintling.generations.models import Generation

INSTRUCTIONS_WITHOUT_IMAGE = {
    GenerationKind.TEXT: "Draw a friendly page for a children's coloring book.",
    GenerationKind.CHARACTER: (
        "Draw a character sheet for a children's book: one friendly character, whole body, facing the viewer, "
        "with a distinctive face, markings and accessories, and no scenery."
    ),
    GenerationKind.SCENE: "Draw one friendly scene of a children's picture book.",
}

INSTRUCTIONS_WITH_IMAGE = {
    GenerationKind.DOODLE: (
        "Redraw the attached sketch as a finished page for a children's coloring book. "
        "Keep its subject, pose and arrangement."
    ),
    GenerationKind.PHOTO: (
        "Redraw the attached photo as a coloring book page. "
        "Keep the likeness of all people and pets, with their expressions, hair, clothing and poses."
    ),
    GenerationKind.CHARACTER: (
        "Redraw the main subject of the attached photo as a character sheet for a children's book: one character, "
        "whole body, facing the viewer, with no scenery. Keep the likeness: face, hair, markings and clothing."
    ),
    GenerationKind.SCENE: (
        "Draw one friendly scene of a children's picture book with the characters on the attached sheet. "
        "Keep each one's face, proportions, markings and accessories exactly. "
        "Show each once, in a new pose and a new setting."
    ),
}

STYLE_INSTRUCTIONS = {
    GenerationStyle.SIMPLE: "Use thick lines and a few large, simple shapes that a young child can fill.",
    GenerationStyle.DETAILED: "Use fine, even lines and many small shapes, with rich decorative detail.",
    GenerationStyle.CUTE: "Use bold, rounded lines, soft chubby proportions and happy expressions.",
    GenerationStyle.MANDALA: "Work the subject into a radially symmetric mandala of repeating ornamental shapes.",
}

LAYOUT_INSTRUCTIONS = {
    PageLayout.SQUARE: "Compose it for a square page, with the whole subject in view.",
    PageLayout.PORTRAIT: "Compose it for a tall page, with the whole subject in view.",
    PageLayout.LANDSCAPE: "Compose it for a wide page, with the whole subject in view.",
    PageLayout.STICKER: (
        "Show the subject alone, centered, as one compact shape with an unbroken outer contour "
        "and empty white space on every side."
    ),
}

LINE_ART_INSTRUCTION = (
    "No letters or text. Every shape is a closed contour with a white interior, including skin, hair and clothing. "
    "No shading, hatching, gray or solid fills. Use only black lines on pure white, whatever colors were named."
)

COLORED_INSTRUCTION = (
    "No letters or text. Every shape is a closed, solid black contour filled with one flat, cheerful color "
    "that is clearly lighter than the lines. No shading, gradients, texture or black fills."
)


def build_prompt(generation: Generation) -> str:
    kind_instructions = INSTRUCTIONS_WITH_IMAGE if generation.input_image_key else INSTRUCTIONS_WITHOUT_IMAGE
    # The user's text stays on one line, inside one pair of quotes.
    subject = " ".join(generation.prompt.replace('"', "'").split())
    lines = [
        kind_instructions[generation.kind],
        f'Subject: "{subject}"' if subject else None,
        STYLE_INSTRUCTIONS[generation.style],
        LAYOUT_INSTRUCTIONS[generation.page_layout],
        # This comes last because color words in the subject override an earlier instruction.
        COLORED_INSTRUCTION if generation.is_colored else LINE_ART_INSTRUCTION,
    ]
    return "\n".join(line for line in lines if line)
