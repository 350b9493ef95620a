from datetime import timedelta

import pytest
from sqlmodel import func

from tests.auth.helpers import get_error
from tests.generations.helpers import create_generation, post_generation, update_rows
from tintling.body_limits import DEFAULT_BODY_LIMIT
from tintling.generations.service import GENERATION_RATE_LIMIT
from tintling.rate_limits.models import RateLimitCounter

CHUNK = b" " * 1024


class MeasuredBody:
    """A 100 MB request body that records how much of it was read."""

    def __init__(self):
        self.size = 100 * 1024 * len(CHUNK)
        self.read_size = 0

    async def __aiter__(self):
        while self.read_size < self.size:
            self.read_size += len(CHUNK)
            yield CHUNK


@pytest.fixture
async def rate_limited_client(user_client, resources):
    await create_generation(user_client)
    await update_rows(resources, RateLimitCounter, request_count=GENERATION_RATE_LIMIT.max_request_count)
    return user_client


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_needs_no_token(client, method):
    assert (await client.request(method, "/health")).status_code == 200


async def test_unknown_path_has_the_common_error_body(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/generations", "application/json"),
        ("/uploads", "multipart/form-data; boundary=x"),
        ("/transcriptions", "multipart/form-data; boundary=x"),
    ],
)
async def test_declared_oversized_body_is_refused_unread(user_client, path, content_type):
    body = MeasuredBody()
    headers = {"Content-Type": content_type, "Content-Length": str(body.size)}

    response = await user_client.post(path, content=body, headers=headers)

    assert (response.status_code, body.read_size) == (413, 0)


async def test_chunked_oversized_body_is_read_only_to_the_limit(user_client):
    body = MeasuredBody()

    response = await user_client.post("/generations", content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == (413, "request_too_large")
    assert body.read_size == DEFAULT_BODY_LIMIT.max_size_bytes + len(CHUNK)


async def test_rate_limit_says_when_to_retry(rate_limited_client):
    response = await post_generation(rate_limited_client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_rate_limit_applies_to_one_token_only(rate_limited_client, create_user_client):
    assert (await post_generation(await create_user_client())).status_code == 200


async def test_rate_limit_ends_with_its_window(rate_limited_client, resources):
    await update_rows(resources, RateLimitCounter, expires_at=func.now() - timedelta(seconds=1))

    assert (await post_generation(rate_limited_client)).status_code == 200
