from http import HTTPStatus

from tintling.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"
    message = "The store did not accept the receipt."


class BillingUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "billing_unavailable"
    message = "No store is available to verify the receipt."
