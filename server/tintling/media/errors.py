from http import HTTPStatus

from tintling.errors import ApiError
from tintling.line_art.errors import ImageDecodingError


class UnsupportedImageFormatError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_image_format"


class ImageTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_too_large"


class ImageTooManyPixelsError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "image_too_many_pixels"


class ImageDamagedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "image_damaged"


class UploadNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "upload_not_found"
    message = "inputImageKey names no upload of this user; it may have expired."


DECODING_ERRORS_BY_CODE = {
    error_class.code: error_class
    for error_class in (UnsupportedImageFormatError, ImageTooLargeError, ImageTooManyPixelsError, ImageDamagedError)
}


def convert_decoding_error(error: ImageDecodingError) -> ApiError:
    return DECODING_ERRORS_BY_CODE[error.code](error.message)
