"""The `convert-images` command."""

import os
from concurrent.futures import Executor, ProcessPoolExecutor, ThreadPoolExecutor
from enum import StrEnum, auto
from functools import partial
from pathlib import Path
from typing import Annotated

import cv2
import typer

from tintling.line_art.conversion import convert_colored_art, convert_line_art
from tintling.line_art.decoding import MAX_IMAGE_BYTES, decode_image
from tintling.line_art.errors import ImageDecodingError, UnusablePageError
from tintling.line_art.page import Page
from tintling.line_art.photo.scanning import scan_drawing
from tintling.line_art.photo.tracing import trace_photo
from tintling.line_art.svg import render_page_svg


class FileConversionMode(StrEnum):
    LINE_ART = "line-art"
    COLORED = auto()
    TRACE = auto()
    SCAN = auto()


CONVERSION_MODE_HELP = (
    "line-art: black lines on white. colored: flat colors inside black outlines. "
    "trace: a photo. scan: a photo of a drawing. The last two write four variants, <stem>-1 to <stem>-4."
)


def convert_images(
    image_paths: Annotated[list[Path], typer.Argument(metavar="IMAGE...", readable=False, help="JPEG, PNG or WebP.")],
    output_directory: Annotated[Path, typer.Option(file_okay=False, help="Created if it is missing.")],
    conversion_mode: Annotated[
        FileConversionMode, typer.Option(help=CONVERSION_MODE_HELP)
    ] = FileConversionMode.LINE_ART,
) -> None:
    """Convert each image to a page, written as <stem>.json and <stem>.svg. Exits with 1 if any image fails."""
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        raise typer.BadParameter(f"{error.strerror}.", param_hint="--output-directory") from error
    unique_paths = remove_duplicate_stems(image_paths)
    converted_count = 0
    convert = partial(convert_file, output_directory=output_directory, conversion_mode=conversion_mode)
    executor = create_executor(len(unique_paths))
    try:
        futures = {image_path: executor.submit(convert, image_path) for image_path in unique_paths}
        for number, (image_path, future) in enumerate(futures.items(), start=1):
            prefix = f"[{number}/{len(futures)}] {image_path}"
            try:
                typer.echo(f"{prefix}: {', '.join(map(str, future.result()))} regions")
                converted_count += 1
            except (ImageDecodingError, UnusablePageError, OSError) as error:
                typer.echo(f"{prefix}: {error}", err=True)
    finally:
        executor.shutdown(cancel_futures=True)
    typer.echo(f"Converted {converted_count} of {len(image_paths)} images to {output_directory}.")
    if converted_count < len(image_paths):
        raise typer.Exit(1)


def remove_duplicate_stems(image_paths: list[Path]) -> list[Path]:
    """Report and drop each image whose output would overwrite an earlier one's, on any file system."""
    paths_by_stem: dict[str, Path] = {}
    for image_path in image_paths:
        stem = image_path.stem.casefold()
        if stem in paths_by_stem:
            typer.echo(f"{image_path}: Its output would overwrite that of {paths_by_stem[stem]}.", err=True)
        else:
            paths_by_stem[stem] = image_path
    return list(paths_by_stem.values())


def create_executor(image_count: int) -> Executor:
    worker_count = min(image_count, os.cpu_count() or 1)
    if worker_count == 1:
        # Starting a process can take longer than converting one image.
        return ThreadPoolExecutor(worker_count)
    return ProcessPoolExecutor(worker_count, initializer=limit_opencv_threads)


def limit_opencv_threads() -> None:
    cv2.setNumThreads(1)


def convert_file(image_path: Path, output_directory: Path, conversion_mode: FileConversionMode) -> list[int]:
    """Write the pages of one image, and return the region count of each."""
    with image_path.open("rb") as image_file:
        image = decode_image(image_file.read(MAX_IMAGE_BYTES + 1))
    match conversion_mode:
        case FileConversionMode.LINE_ART:
            pages_by_stem = {image_path.stem: convert_line_art(image)}
        case FileConversionMode.COLORED:
            pages_by_stem = {image_path.stem: convert_colored_art(image)}
        case FileConversionMode.TRACE:
            pages_by_stem = number_variants(image_path.stem, trace_photo(image))
        case FileConversionMode.SCAN:
            pages_by_stem = number_variants(image_path.stem, scan_drawing(image))
    for stem, page in pages_by_stem.items():
        (output_directory / f"{stem}.json").write_text(page.model_dump_json())
        (output_directory / f"{stem}.svg").write_text(
            render_page_svg(page, is_colored=conversion_mode == FileConversionMode.COLORED)
        )
    return [len(page.regions) for page in pages_by_stem.values()]


def number_variants(stem: str, pages: list[Page]) -> dict[str, Page]:
    return {f"{stem}-{number}": page for number, page in enumerate(pages, start=1)}
