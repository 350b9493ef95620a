"""HTTP calls to an OpenAI-compatible API, with every failure mapped to a typed error."""

import asyncio
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from tintling.image_service.errors import (
    ContentRefusedError,
    ImageServiceError,
    ImageServiceTimeoutError,
    InvalidRequestError,
)

REFUSAL_CODES = {"moderation_blocked", "content_policy_violation"}
BILLING_CODES = {"insufficient_quota", "billing_hard_limit_reached"}
TRANSIENT_STATUSES = {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}
INVALID_REQUEST_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.UNPROCESSABLE_ENTITY}

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ErrorDetail(BaseModel):
    code: str | None = None


class ErrorReply(BaseModel):
    error: ErrorDetail


def read_error_code(response: httpx.Response) -> str | None:
    """Return None for the error bodies of self-hosted services, where `error` is a string or absent."""
    try:
        return ErrorReply.model_validate_json(response.content).error.code
    except ValidationError:
        return None


def build_error(response: httpx.Response) -> Exception:
    code = read_error_code(response)
    message = f"{response.url.path} returned status {response.status_code}, code {code}."
    if code in REFUSAL_CODES:
        return ContentRefusedError()
    if code in BILLING_CODES:
        return ImageServiceError(message, is_retryable=False)
    if response.status_code in INVALID_REQUEST_STATUSES:
        return InvalidRequestError(message, is_retryable=False)
    retry_after = response.headers.get("Retry-After", "")
    return ImageServiceError(
        message,
        is_retryable=response.is_server_error or response.status_code in TRANSIENT_STATUSES,
        retry_after_seconds=int(retry_after) if retry_after.isdecimal() else 0,
    )


class ApiConnection:
    """Makes each call once; the generation queue does the retrying."""

    def __init__(self, http_client: httpx.AsyncClient, base_url: str, api_key: SecretStr, timeout_seconds: float):
        self._http_client = http_client
        self._base_url = httpx.URL(f"{base_url.rstrip('/')}/")
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"}
        self._timeout_seconds = timeout_seconds

    async def post_request(self, path: str, reply_class: type[ReplyT], **body: Any) -> ReplyT:
        response = await self._send_request("POST", self._base_url.join(path), **body)
        try:
            return reply_class.model_validate_json(response.content)
        except ValidationError:
            raise ImageServiceError(f"{response.url.path} returned a malformed body.") from None

    async def download_file(self, url: str) -> bytes:
        """Fetch a file from the service itself. A reply cannot direct this server to any other host."""
        file_url = self._base_url.join(url)
        if (file_url.scheme, file_url.netloc) != (self._base_url.scheme, self._base_url.netloc):
            raise ImageServiceError(f"The image URL is on another origin: {file_url.host}.", is_retryable=False)
        return (await self._send_request("GET", file_url)).content

    async def _send_request(self, method: str, url: httpx.URL, **body: Any) -> httpx.Response:
        try:
            # httpx's own timeout applies to each read, so a slow reply could outlast it.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._http_client.request(method, url, headers=self._headers, timeout=None, **body)
        except TimeoutError:
            raise ImageServiceTimeoutError(f"{url.path} timed out after {self._timeout_seconds} s.") from None
        except httpx.HTTPError as error:
            raise ImageServiceError(f"{url.path} failed with {type(error).__name__}.") from None
        if not response.is_success:
            raise build_error(response)
        return response
