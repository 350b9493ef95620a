"""The `convert-images` command."""

from pathlib import Path
from typing import Annotated

import typer

from tintling.line_art.conversion import convert_line_art
from tintling.line_art.decoding import decode_image
from tintling.line_art.svg import render_page_svg


def convert_images(images: list[Path], output_directory: Annotated[Path, typer.Option(file_okay=False)]) -> None:
    """Convert images to pages, as JSON and SVG."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for image_path in images:
        page = convert_line_art(decode_image(image_path.read_bytes()))
        (output_directory / f"{image_path.stem}.json").write_text(page.model_dump_json())
        (output_directory / f"{image_path.stem}.svg").write_text(render_page_svg(page))
