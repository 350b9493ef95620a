"""Maps every exception to a `{code, message}` response."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tintling.database import DATABASE_UNAVAILABLE_ERRORS
from tintling.errors import ApiError, ServiceUnavailableError, ValidationFailedError

MAX_REPORTED_FIELD_COUNT = 5

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": error.message}, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        problems = [f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details]
        return build_error_response(ValidationFailedError("; ".join(problems)))

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", error)
        return build_error_response(ServiceUnavailableError())

    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(ApiError())
