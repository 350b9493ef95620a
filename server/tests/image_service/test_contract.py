"""Holds the client's requests and the fake service's replies against the protocol."""

import httpx
import pytest
from fastapi import FastAPI
from jsonschema import validate

from dev.fake_image_service.router import API_PATH, create_router
from dev.fake_image_service.scenarios import Behavior, FakeImageService, Scenario
from tests.image_service import protocol
from tests.image_service.scripted_service import CIRCLE_PNG, read_fields
from tintling.image_service.schemas import InputImage

INPUT_IMAGE = InputImage(CIRCLE_PNG, "image/png")
REQUEST_FIELDS = {"model": "any", "prompt": "a fox"}


@pytest.fixture
def fake_service():
    service = FakeImageService()
    service.behavior = Behavior(delay_seconds=0)
    return service


@pytest.fixture
def fake_service_client(fake_service):
    app = FastAPI()
    app.include_router(create_router(fake_service))
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=f"http://testserver{API_PATH}")


async def test_generation_request_follows_the_protocol(image_client, image_service):
    await image_client.generate_images("a fox", size="1024x1536", image_count=4)

    [request] = image_service.requests
    assert request.url.path == "/v1/images/generations"
    assert request.headers["Authorization"] == "Bearer test-image-key"
    validate(read_fields(request), protocol.GENERATION_REQUEST)


@pytest.mark.parametrize("media_type", ["image/png", "image/jpeg"])
async def test_edit_request_follows_the_protocol(image_client, image_service, media_type):
    input_image = InputImage(b"content", media_type)

    await image_client.generate_images("a fox", size="1024x1024", image_count=4, input_image=input_image)

    [request] = image_service.requests
    assert request.url.path == "/v1/images/edits"
    validate(read_fields(request), protocol.EDIT_REQUEST)


@pytest.mark.parametrize(("text", "image"), [("a fox", None), ("", INPUT_IMAGE), ("a fox", INPUT_IMAGE)])
async def test_moderation_request_follows_the_protocol(image_client, image_service, text, image):
    await image_client.moderation.check_content(text, image)

    [request] = image_service.requests
    assert request.url.path == "/v1/moderations"
    validate(read_fields(request), protocol.MODERATION_REQUEST)


async def test_fake_generation_reply_follows_the_protocol(fake_service_client):
    response = await fake_service_client.post("/images/generations", json=REQUEST_FIELDS)

    validate(response.json(), protocol.IMAGES_REPLY)


async def test_fake_edit_reply_follows_the_protocol(fake_service_client):
    response = await fake_service_client.post("/images/edits", data=REQUEST_FIELDS, files={"image": CIRCLE_PNG})

    validate(response.json(), protocol.IMAGES_REPLY)


async def test_fake_moderation_reply_follows_the_protocol(fake_service_client):
    response = await fake_service_client.post("/moderations", json={"model": "any", "input": "a fox"})

    validate(response.json(), protocol.MODERATION_REPLY)


@pytest.mark.parametrize(
    ("scenario", "expected_status"),
    [(Scenario.CONTENT_REFUSED, 400), (Scenario.RATE_LIMITED, 429), (Scenario.SERVER_ERROR, 500)],
)
async def test_fake_error_reply_follows_the_protocol(fake_service, fake_service_client, scenario, expected_status):
    fake_service.behavior.scenario = scenario

    response = await fake_service_client.post("/images/generations", json=REQUEST_FIELDS)

    assert response.status_code == expected_status
    validate(response.json(), protocol.ERROR_REPLY)
