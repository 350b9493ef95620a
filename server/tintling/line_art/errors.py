"""Failures of decoding and conversion. They are picklable, so they cross the process pool."""

from typing import Literal

ImageErrorCode = Literal["unsupported_image_format", "image_too_large", "image_too_many_pixels", "image_damaged"]


class ImageDecodingError(Exception):
    """The data is not an image that the server accepts; `code` names the cause."""

    def __init__(self, code: ImageErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message

    def __str__(self) -> str:
        return self.message


class UnusablePageError(Exception):
    """The image does not convert to a page that can be colored."""
