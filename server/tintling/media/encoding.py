"""Re-encodes an uploaded image from its pixels alone, which leaves all metadata behind."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image

from tintling.line_art.decoding import decode_image

MAX_UPLOAD_EDGE_PX = 2048
JPEG_QUALITY = 92
PNG_COMPRESSION_LEVEL = 3
PNG_SIGNATURE = b"\x89PNG"


class EncodedImage(NamedTuple):
    content: bytes
    extension: str


def reencode_image(content: bytes) -> EncodedImage:
    """Return the image upright and on white. A PNG stays lossless, since doodles and character sheets are PNGs."""
    image = Image.fromarray(decode_image(content))
    image.thumbnail((MAX_UPLOAD_EDGE_PX, MAX_UPLOAD_EDGE_PX))
    output = BytesIO()
    if content.startswith(PNG_SIGNATURE):
        image.save(output, "PNG", compress_level=PNG_COMPRESSION_LEVEL)
        return EncodedImage(output.getvalue(), "png")
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), "jpg")
