"""What the fake service does with a request, as chosen through `PUT /dev/image-service`."""

import asyncio
import time
from base64 import b64encode
from enum import StrEnum, auto
from http import HTTPStatus

import numpy as np
from fastapi import Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

from dev.fake_image_service.drawings import draw_images, encode_png
from tintling.schemas import ApiModel

HANG_POLL_INTERVAL_SECONDS = 0.1


class Scenario(StrEnum):
    SUCCESS = auto()
    CONTENT_REFUSED = auto()
    TIMEOUT = auto()  # Hangs until the caller gives up or the scenario changes.
    SERVER_ERROR = auto()
    RATE_LIMITED = auto()
    BROKEN_IMAGE = auto()
    BLANK_IMAGE = auto()
    MISSING_IMAGE = auto()


class Behavior(ApiModel):
    scenario: Scenario = Scenario.SUCCESS
    delay_seconds: float = Field(default=2, ge=0)


class ImagesRequest(BaseModel):
    model: str
    prompt: str
    n: int = Field(default=1, ge=1, le=10)
    size: str = Field(default="1024x1024", pattern=r"^(1024x1024|1024x1536|1536x1024)$")


ERRORS_BY_SCENARIO = {
    Scenario.CONTENT_REFUSED: (HTTPStatus.BAD_REQUEST, "moderation_blocked"),
    Scenario.SERVER_ERROR: (HTTPStatus.INTERNAL_SERVER_ERROR, "server_error"),
    Scenario.RATE_LIMITED: (HTTPStatus.TOO_MANY_REQUESTS, "rate_limit_exceeded"),
    Scenario.TIMEOUT: (HTTPStatus.GATEWAY_TIMEOUT, "timeout"),
}


class FakeImageService:
    def __init__(self) -> None:
        self.behavior = Behavior()
        self.image_request_count = 0

    async def answer_request(self, request: Request, fields: ImagesRequest, input_image: bytes | None) -> JSONResponse:
        self.image_request_count += 1
        while self.behavior.scenario is Scenario.TIMEOUT:
            if await request.is_disconnected():
                break
            await asyncio.sleep(HANG_POLL_INTERVAL_SECONDS)
        response, _ = await asyncio.gather(
            asyncio.to_thread(build_response, self.behavior.scenario, fields, input_image),
            asyncio.sleep(self.behavior.delay_seconds),
        )
        return response


def build_response(scenario: Scenario, fields: ImagesRequest, input_image: bytes | None) -> JSONResponse:
    if scenario in ERRORS_BY_SCENARIO:
        status, code = ERRORS_BY_SCENARIO[scenario]
        error = {"type": "fake_error", "code": code, "message": f"The scenario is {scenario}.", "param": None}
        return JSONResponse({"error": error}, status)
    images = [{"b64_json": b64encode(file).decode()} for file in build_image_files(scenario, fields, input_image)]
    return JSONResponse({"created": int(time.time()), "data": images})


def build_image_files(scenario: Scenario, fields: ImagesRequest, input_image: bytes | None) -> list[bytes]:
    width, height = map(int, fields.size.split("x"))
    if scenario is Scenario.MISSING_IMAGE:
        return []
    if scenario is Scenario.BLANK_IMAGE:
        return [encode_png(np.full((height, width, 3), 255, np.uint8), width, height)] * fields.n
    image_files = draw_images(fields.prompt, width, height, fields.n, input_image)
    if scenario is Scenario.BROKEN_IMAGE:
        return [image_file[: len(image_file) // 2] for image_file in image_files]
    return image_files
