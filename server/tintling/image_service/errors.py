from http import HTTPStatus

from tintling.errors import ApiError


class ContentRefusedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "content_refused"
    message = "The prompt or input image did not pass moderation."


class ImageServiceError(Exception):
    """A failed call to the image or moderation service. The message is safe to log: it quotes no reply body."""

    def __init__(self, message: str, *, is_retryable: bool = True, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable
        self.retry_after_seconds = retry_after_seconds


class ImageServiceTimeoutError(ImageServiceError):
    pass


class InvalidRequestError(ImageServiceError):
    """The service does not accept one of the request's parameters."""
