import re
from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from tests.auth.helpers import get_error
from tests.generations.helpers import upload_image
from tests.image_service.scripted_service import CIRCLE_PNG, draw_circle, encode_image

ROTATE_90_CLOCKWISE = 6


async def upload_and_download(client, content):
    response = await client.get(f"/media/{await upload_image(client, content)}")
    return Image.open(BytesIO(response.raise_for_status().content))


async def test_rotated_photo_is_stored_upright(user_client):
    image = Image.new("RGB", (80, 40), "white")
    image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    stored_image = await upload_and_download(user_client, encode_image(image, "JPEG", exif=exif))

    assert stored_image.size == (40, 80)
    assert stored_image.getpixel((20, 10)) == (0, 0, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_metadata_is_removed(user_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Robin Example"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)

    stored_image = await upload_and_download(
        user_client, encode_image(Image.new("RGB", (8, 8)), image_format, exif=exif)
    )

    assert [name for name in stored_image.info if not name.startswith("jfif")] == []


@pytest.mark.parametrize(
    ("image", "expected_pixel"),
    [
        (Image.fromarray(np.full((8, 8), 0x8080, np.uint16)), (128, 128, 128)),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), (255, 255, 255)),
    ],
    ids=["16-bit gray", "transparent"],
)
async def test_png_keeps_its_tone_on_white(user_client, image, expected_pixel):
    stored_image = await upload_and_download(user_client, encode_image(image))

    assert stored_image.getpixel((0, 0)) == expected_pixel


async def test_large_photo_is_scaled_down(user_client):
    stored_image = await upload_and_download(user_client, encode_image(Image.new("RGB", (4096, 1024)), "JPEG"))

    assert stored_image.size == (2048, 512)


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        pytest.param(lambda: b"", (415, "unsupported_image_format"), id="empty"),
        pytest.param(lambda: encode_image(draw_circle(), "GIF"), (415, "unsupported_image_format"), id="GIF"),
        pytest.param(lambda: CIRCLE_PNG[: len(CIRCLE_PNG) // 2], (422, "image_damaged"), id="truncated"),
        pytest.param(lambda: bytes(21 * 1024 * 1024), (413, "image_too_large"), id="21 MB"),
        pytest.param(lambda: encode_image(Image.new("1", (8000, 6400))), (413, "image_too_many_pixels"), id="51 MP"),
    ],
)
async def test_refused_upload_names_the_cause(user_client, build_content, expected_error):
    response = await user_client.post("/uploads", files={"file": ("photo.jpg", build_content(), "image/jpeg")})

    assert get_error(response) == expected_error


async def test_file_name_has_no_effect_on_the_key(user_client):
    response = await user_client.post("/uploads", files={"file": ("../Zoë's.html", CIRCLE_PNG)})

    assert re.fullmatch(r"[0-9a-f]{32}\.png", response.json()["inputImageKey"])
