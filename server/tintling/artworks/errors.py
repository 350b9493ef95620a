from http import HTTPStatus

from tintling.errors import ApiError


class RevisionConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "revision_conflict"
    message = "`baseRevision` is not the record's current revision, or the record was deleted."


class ArtworkTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "artwork_too_large"
    message = "The artwork is too large."


class StorageLimitReachedError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "storage_limit_reached"
    message = "The record does not fit in the account's remaining storage."
