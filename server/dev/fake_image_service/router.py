from typing import Annotated

from fastapi import APIRouter, Form, Request, UploadFile
from fastapi.responses import JSONResponse

from dev.fake_image_service.scenarios import Behavior, FakeImageService, ImagesRequest
from tintling.body_limits import limit_body_size

MAX_REQUEST_BYTES = 50 * 1024 * 1024
CONTROL_PATH = "/dev/image-service"
API_PATH = f"{CONTROL_PATH}/v1"
MODERATION_CATEGORIES = (
    "harassment", "harassment/threatening", "hate", "hate/threatening", "illicit", "illicit/violent", "self-harm",
    "self-harm/instructions", "self-harm/intent", "sexual", "sexual/minors", "violence", "violence/graphic",
)  # fmt: skip


class ImageEditRequest(ImagesRequest):
    image: UploadFile


def create_router(service: FakeImageService) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.put(CONTROL_PATH)
    async def set_behavior(behavior: Behavior) -> Behavior:
        service.behavior = behavior
        return behavior

    @router.post(f"{API_PATH}/images/generations")
    async def generate_images(fields: ImagesRequest, request: Request) -> JSONResponse:
        return await service.answer_request(request, fields, input_image=None)

    @router.post(f"{API_PATH}/images/edits")
    @limit_body_size(MAX_REQUEST_BYTES)
    async def edit_image(fields: Annotated[ImageEditRequest, Form()], request: Request) -> JSONResponse:
        return await service.answer_request(request, fields, await fields.image.read())

    @router.post(f"{API_PATH}/moderations")
    @limit_body_size(MAX_REQUEST_BYTES)
    async def moderate_content(body: dict[str, object]) -> JSONResponse:
        result = {
            "flagged": False,
            "categories": dict.fromkeys(MODERATION_CATEGORIES, False),
            "category_scores": dict.fromkeys(MODERATION_CATEGORIES, 0),
            "category_applied_input_types": {category: ["text"] for category in MODERATION_CATEGORIES},
        }
        return JSONResponse({"id": "modr-fake", "model": body.get("model"), "results": [result]})

    return router
