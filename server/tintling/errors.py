"""The base class of API errors, and the errors that several features share."""

from http import HTTPStatus

from starlette.exceptions import HTTPException


class ApiError(HTTPException):
    """An error that is sent as `{code, message}`. A subclass sets the three class attributes."""

    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code: str = "internal_error"
    message: str = "The server failed to process the request."

    def __init__(self, message: str | None = None, *, headers: dict[str, str] | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.status_code, self.message, headers)


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "The bearer token is missing or invalid."


class ProRequiredError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "pro_required"
    message = "This request requires a Pro subscription."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "The resource does not exist."


class RequestTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"
    message = "The request body is too large."


class ValidationFailedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"
    message = "The request is invalid."


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many requests. Retry after the number of seconds in the Retry-After header."


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "The database is unavailable. Retry the request."
