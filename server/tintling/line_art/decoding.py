"""Decode an image file to upright sRGB pixels on white."""

from io import BytesIO

import numpy as np
from PIL import Image, ImageOps, UnidentifiedImageError

from tintling.line_art.arrays import RgbImage
from tintling.line_art.errors import ImageDecodingError

__all__ = ["MAX_IMAGE_BYTES", "MAX_IMAGE_PIXELS", "ImageDecodingError", "decode_image"]

MAX_IMAGE_BYTES = 20 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")


def decode_image(data: bytes) -> RgbImage:
    """Decode a JPEG, PNG or WebP file. Size, format and pixel count are checked before any pixel is decoded."""
    if len(data) > MAX_IMAGE_BYTES:
        raise ImageDecodingError("image_too_large", "The file is larger than 20 MB.")
    try:
        image = Image.open(BytesIO(data), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        return convert_to_rgb(ImageOps.exif_transpose(image))
    except UnidentifiedImageError as error:
        raise ImageDecodingError("unsupported_image_format", "The file is not a JPEG, PNG or WebP image.") from error
    except Image.DecompressionBombError as error:
        raise ImageDecodingError("image_too_many_pixels", "The image has more than 50 megapixels.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageDecodingError("image_damaged", "The image data is truncated or damaged.") from error


def convert_to_rgb(image: Image.Image) -> RgbImage:
    if image.mode == "I;16":
        image = Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return np.array(image.convert("RGB"))
