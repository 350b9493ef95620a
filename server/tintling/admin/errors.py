from http import HTTPStatus

from tintling.errors import ApiError


class SvgRefusedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_svg"


class UnusableImageError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "unusable_image"
