"""Refuses an oversized request body before it is read."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tintling.errors import ApiError, RequestTooLargeError

EndpointT = TypeVar("EndpointT")


@dataclass(frozen=True)
class BodyLimit:
    max_size_bytes: int
    error_class: type[ApiError]

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_size_bytes:
            raise self.error_class(f"The request body exceeds {self.max_size_bytes} bytes.")


DEFAULT_BODY_LIMIT = BodyLimit(64 * 1024, RequestTooLargeError)

_limits_by_endpoint: dict[object, BodyLimit] = {}


def limit_body_size(
    max_size_bytes: int, error_class: type[ApiError] = RequestTooLargeError
) -> Callable[[EndpointT], EndpointT]:
    """Decorate an endpoint to give it a limit other than `DEFAULT_BODY_LIMIT`."""

    def register_endpoint(endpoint: EndpointT) -> EndpointT:
        _limits_by_endpoint[endpoint] = BodyLimit(max_size_bytes, error_class)
        return endpoint

    return register_endpoint


class BodyLimitMiddleware:
    """Enforces each endpoint's limit. Starlette's own middleware cannot send a JSON error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            # The router has set scope["endpoint"] by the time the body is read.
            limit = _limits_by_endpoint.get(scope.get("endpoint"), DEFAULT_BODY_LIMIT)
            limit.check_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            limit.check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)
