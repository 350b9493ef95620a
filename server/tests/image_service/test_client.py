import httpx
import pytest

from tests.image_service.scripted_service import CIRCLE_PNG, build_error_reply, build_moderation_reply
from tintling.image_service.errors import ContentRefusedError, ImageServiceError


async def generate_image(image_client, size="1024x1024"):
    return await image_client.generate_images("a fox", size=size, image_count=1)


async def catch_service_error(image_client):
    with pytest.raises(ImageServiceError) as caught:
        await generate_image(image_client)
    return caught.value


@pytest.mark.parametrize("code", ["moderation_blocked", "content_policy_violation"])
async def test_refusal_code_raises_content_refused(image_client, image_service, code):
    image_service.image_replies = [build_error_reply(400, code)]

    with pytest.raises(ContentRefusedError):
        await generate_image(image_client)


@pytest.mark.parametrize(
    "reply",
    [
        build_error_reply(429, "rate_limit_exceeded"),
        httpx.Response(500, json={"error": "out of memory"}),
        httpx.Response(500, json={"error": {"code": 500}}),
        httpx.Response(502, text="<html>Bad Gateway</html>"),
        httpx.Response(200, text='{"data": ['),
        httpx.ConnectError("refused"),
    ],
)
async def test_transient_failure_is_retryable(image_client, image_service, reply):
    image_service.image_replies = [reply]

    assert (await catch_service_error(image_client)).is_retryable


@pytest.mark.parametrize(
    ("status", "code"),
    [(429, "insufficient_quota"), (400, "billing_hard_limit_reached"), (401, "invalid_api_key"), (400, None)],
)
async def test_permanent_failure_is_not_retryable(image_client, image_service, status, code):
    image_service.image_replies = [build_error_reply(status, code)]

    assert not (await catch_service_error(image_client)).is_retryable


async def test_error_does_not_quote_the_reply(image_client, image_service):
    image_service.image_replies = [httpx.Response(500, json={"error": {"message": "Cannot draw a fox."}})]

    assert "fox" not in str(await catch_service_error(image_client))


async def test_rejected_size_is_requested_again_as_a_square(image_client, image_service):
    image_service.image_replies = [build_error_reply(400, "invalid_value")]

    await generate_image(image_client, size="1024x1536")

    assert [request["size"] for request in image_service.list_image_requests()] == ["1024x1536", "1024x1024"]


async def test_image_url_on_the_service_is_downloaded(image_client, image_service):
    image_service.image_replies = [
        httpx.Response(200, json={"data": [{"url": "http://images.invalid/generated/1.png"}]}),
        httpx.Response(200, content=CIRCLE_PNG),
    ]

    assert await generate_image(image_client) == [CIRCLE_PNG]


async def test_image_url_on_another_host_is_not_requested(image_client, image_service):
    image_service.image_replies = [httpx.Response(200, json={"data": [{"url": "http://other.invalid/1.png"}]})]

    await catch_service_error(image_client)

    assert [request.url.host for request in image_service.requests] == ["images.invalid"]


async def test_entries_without_a_readable_image_are_left_out(image_client, image_service):
    image_service.image_replies = [httpx.Response(200, json={"data": [{}, {"b64_json": "x"}]})]

    assert await image_client.generate_images("a fox", size="1024x1024", image_count=2) == []


async def test_moderation_refuses_a_strict_category_that_is_not_flagged(image_client, image_service):
    image_service.moderation_reply = build_moderation_reply(category_scores={"sexual": 0.3})

    with pytest.raises(ContentRefusedError):
        await image_client.moderation.check_content("a prompt", None)


async def test_moderation_reply_without_results_is_an_error(image_client, image_service):
    image_service.moderation_reply = httpx.Response(200, json={"results": []})

    with pytest.raises(ImageServiceError):
        await image_client.moderation.check_content("a prompt", None)


@pytest.mark.settings(moderation_api_url="http://moderation.invalid/v1", moderation_api_key="moderation-key")
async def test_moderation_can_use_a_separate_service(image_client, image_service):
    await image_client.moderation.check_content("a fox", None)

    [request] = image_service.requests
    assert (request.url.host, request.headers["Authorization"]) == ("moderation.invalid", "Bearer moderation-key")
