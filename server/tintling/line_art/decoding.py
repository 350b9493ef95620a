"""Decode an image file to upright sRGB pixels on white."""

import re
import struct
import warnings
from contextlib import suppress
from io import BytesIO

import numpy as np
from PIL import Image, ImageCms, ImageOps

from tintling.line_art.arrays import RgbImage
from tintling.line_art.errors import ImageDecodingError

__all__ = ["MAX_IMAGE_BYTES", "MAX_IMAGE_PIXELS", "ImageDecodingError", "decode_image"]

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Pillow reports a truncated WebP as an unknown format; the signature tells the two causes apart.
SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP", re.DOTALL)


def decode_image(data: bytes) -> RgbImage:
    """Decode a JPEG, PNG or WebP file. Size, format and pixel count are checked before any pixel is decoded."""
    if len(data) > MAX_IMAGE_BYTES:
        raise ImageDecodingError("image_too_large", "The file is larger than 20 MB.")
    if not SIGNATURE_PATTERN.match(data):
        raise ImageDecodingError("unsupported_image_format", "The file is not a JPEG, PNG or WebP image.")
    try:
        image = read_header(data)
        image.load()
        # Damaged EXIF data is no reason to refuse intact pixels.
        with suppress(SyntaxError, struct.error):
            ImageOps.exif_transpose(image, in_place=True)
        return np.array(composite_on_white(apply_color_profile(reduce_bit_depth(image))))
    except Image.DecompressionBombError as error:
        raise ImageDecodingError("image_too_many_pixels", "The image has more than 50 megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageDecodingError("image_damaged", "The image data is truncated or damaged.") from error


def read_header(data: bytes) -> Image.Image:
    with warnings.catch_warnings(action="ignore", category=Image.DecompressionBombWarning):
        image = Image.open(BytesIO(data), formats=SUPPORTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError(f"{image.width}x{image.height} exceeds MAX_IMAGE_PIXELS.")
    return image


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit gray to 8 bits; `Image.convert` would clip it to white."""
    if image.mode != "I;16":
        return image
    levels = np.asarray(image)
    return Image.fromarray(np.where(levels == image.info.get("transparency", -1), 255, levels >> 8).astype(np.uint8))


def apply_color_profile(image: Image.Image) -> Image.Image:
    """Convert from an embedded profile, such as a phone's Display P3. Like a browser, ignore an unusable profile."""
    profile_data = image.info.get("icc_profile")
    if not profile_data or image.mode not in ("RGB", "RGBA", "CMYK"):
        return image
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    try:
        transform = ImageCms.buildTransform(
            BytesIO(profile_data), ImageCms.createProfile("sRGB"), image.mode, output_mode
        )
    except ImageCms.PyCMSError:
        return image
    return transform.apply(image)


def composite_on_white(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
