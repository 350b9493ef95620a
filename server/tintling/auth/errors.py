from http import HTTPStatus

from tintling.errors import ApiError


class SignInRequiredError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "sign_in_required"
    message = "The token belongs to an anonymous user."


class InvalidCodeError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "invalid_code"
    message = "`code` is not the latest code that this token requested for `email`."


class CodeExpiredError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "code_expired"
    message = "This token has no pending code: it expired, was used or was never requested."


class TooManyAttemptsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_attempts"
    message = "The pending code has no attempts left. Request a new one."


class RecipientRefusedError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "recipient_refused"
    message = "The SMTP server refused `email`."


class MailUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"
    message = "The SMTP server is unavailable. Retry the request."
