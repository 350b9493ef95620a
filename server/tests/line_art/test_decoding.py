import pickle
import zlib

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms

from tests.line_art.shapes import encode_image
from tintling.line_art.decoding import MAX_IMAGE_BYTES, decode_image
from tintling.line_art.errors import ImageDecodingError

NOISE = np.random.default_rng(0).integers(256, size=(48, 64, 3), dtype=np.uint8)
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def get_error_code(data):
    with pytest.raises(ImageDecodingError) as error_info:
        decode_image(data)
    return error_info.value.code


def build_png_with_declared_size(width, height):
    data = encode_image(NOISE)
    header = b"IHDR" + width.to_bytes(4) + height.to_bytes(4) + data[24:29]
    return data[:12] + header + zlib.crc32(header).to_bytes(4) + data[33:]


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_exif_orientation_is_applied(orientation, transposition):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = decode_image(encode_image(Image.fromarray(NOISE).transpose(transposition), exif=exif))

    assert np.array_equal(image, NOISE)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("RGBA", (255, 0, 0, 128), "WEBP", (255, 127, 127)),
        ("LA", (0, 128), "PNG", (127, 127, 127)),
        ("I;16", 0x4000, "PNG", (64, 64, 64)),
        ("1", 0, "PNG", (0, 0, 0)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_color_mode_keeps_its_tone_on_white(mode, color, image_format, expected_color):
    image = decode_image(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image[8, 8].tolist() == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize("mode", ["P", "L", "I;16"])
def test_transparent_color_key_becomes_white(mode):
    assert (decode_image(encode_image(Image.new(mode, (4, 4), 0), transparency=0)) == 255).all()


def test_color_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")

    image = decode_image(encode_image(Image.new("RGB", (4, 4), "red"), icc_profile=swapped_profile))

    assert image[0, 0].tolist() == pytest.approx((0, 0, 255), abs=3)


@pytest.mark.filterwarnings("ignore:Corrupt EXIF")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("metadata", [{"icc_profile": b"invalid"}, {"exif": b"Exif\0\0invalid data"}])
def test_invalid_metadata_is_ignored(image_format, metadata):
    assert decode_image(encode_image(NOISE, image_format, **metadata)).shape == NOISE.shape


@pytest.mark.parametrize("data", [b"", b"\0\0\0\x18ftypheic", encode_image(NOISE, "GIF")], ids=["empty", "heic", "gif"])
def test_other_format_is_unsupported(data):
    assert get_error_code(data) == "unsupported_image_format"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("length", [20, 1000])
def test_truncated_file_is_damaged(image_format, length):
    assert get_error_code(encode_image(NOISE, image_format)[:length]) == "image_damaged"


def test_file_over_20_mb_is_too_large():
    assert get_error_code(encode_image(NOISE).ljust(MAX_IMAGE_BYTES + 1)) == "image_too_large"


@pytest.mark.parametrize("edge_px", [7072, 10_000, 60_000])
def test_pixel_count_is_checked_before_decoding(edge_px):
    assert get_error_code(build_png_with_declared_size(edge_px, edge_px)) == "image_too_many_pixels"


def test_error_survives_pickling():
    error = pickle.loads(pickle.dumps(ImageDecodingError("image_damaged", "Damaged.")))

    assert (error.code, str(error)) == ("image_damaged", "Damaged.")
