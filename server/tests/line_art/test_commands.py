import subprocess
import sys

import numpy as np
import pytest
from typer.testing import CliRunner

from tests.line_art.shapes import draw_image, encode_image
from tintling.cli import app
from tintling.line_art.page import Page
from tintling.templates.rendering import rasterize_svg


@pytest.fixture
def image_path(tmp_path):
    path = tmp_path / "ball.v2.png"
    path.write_bytes(encode_image(draw_image('<circle cx="512" cy="512" r="300" fill="#FF7A66"/>')))
    return path


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "output" / "pages"


def run_command(output_directory, *arguments):
    return CliRunner().invoke(
        app, ["convert-images", *map(str, arguments), "--output-directory", str(output_directory)]
    )


def test_json_holds_the_page(image_path, output_directory):
    result = run_command(output_directory, image_path)

    assert result.exit_code == 0
    assert len(Page.model_validate_json((output_directory / "ball.v2.json").read_text()).regions) == 2


def test_svg_of_colored_mode_shows_the_colors(image_path, output_directory):
    run_command(output_directory, image_path, "--conversion-mode", "colored")

    image = np.asarray(rasterize_svg((output_directory / "ball.v2.svg").read_text()))
    assert image[512, 512].tolist() == [0xFF, 0x7A, 0x66]


@pytest.mark.parametrize("conversion_mode", ["trace", "scan"])
def test_photo_mode_writes_four_variants(image_path, output_directory, conversion_mode):
    run_command(output_directory, image_path, "--conversion-mode", conversion_mode)

    assert {path.stem for path in output_directory.glob("*.json")} == {f"ball.v2-{number}" for number in (1, 2, 3, 4)}


def test_each_bad_file_gets_one_line_and_the_rest_continue(tmp_path, image_path, output_directory):
    text_path = tmp_path / "notes.txt"
    text_path.write_text("not an image")
    # Several images fork workers, which is unsafe in pytest's multi-threaded process.
    command = [sys.executable, "-c", "from tintling.cli import app; app()", "convert-images"]
    arguments = [text_path, tmp_path / "missing.png", image_path, "--output-directory", output_directory]

    result = subprocess.run(command + arguments, capture_output=True, text=True)

    format_line, missing_line = result.stderr.splitlines()
    assert "notes.txt: The file is not a JPEG, PNG or WebP image." in format_line
    assert "No such file" in missing_line
    assert (output_directory / "ball.v2.json").exists()
    assert result.returncode == 1


def test_second_image_with_the_same_stem_is_refused(image_path, output_directory):
    result = run_command(output_directory, image_path, image_path.with_suffix(".jpg"))

    assert "would overwrite" in result.stderr
    assert result.exit_code == 1
