from http import HTTPStatus

from tintling.errors import ApiError


class AudioTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "audio_too_large"
    message = "The audio file is too large."


class UnsupportedAudioError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupported_audio"
    message = "The file is not a complete m4a or WebM file with an audio track."


class AudioTooLongError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "audio_too_long"
    message = "The recording is too long."
