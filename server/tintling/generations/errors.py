from http import HTTPStatus

from tintling.errors import ApiError


class DailyLimitReachedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "daily_limit_reached"
    message = "The user has no free generations left today."


class FairUseLimitReachedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "fair_use_limit_reached"
    message = "The user has reached today's fair-use limit."


class CapacityReachedError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "capacity_reached"
    message = "The server has reached today's limit of free generation attempts across all users."


class UpgradeRequiredError(ApiError):
    status_code = HTTPStatus.UPGRADE_REQUIRED
    code = "upgrade_required"
    message = "Connect to this path with a WebSocket."
