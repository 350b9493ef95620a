from typing import Annotated

from fastapi import APIRouter, Path, Response

from tintling.auth.dependencies import OptionalUser
from tintling.database import DatabaseSession
from tintling.line_art.page import Page
from tintling.resources import AppResources
from tintling.schemas import UserText
from tintling.templates import service
from tintling.templates.files import SOURCE_HASH_LENGTH
from tintling.templates.schemas import WEBP_MEDIA_TYPE, WEBP_RESPONSES, TemplateResponse

router = APIRouter(prefix="/templates", tags=["templates"])

SourceHash = Annotated[str, Path(pattern=f"^[0-9a-f]{{{SOURCE_HASH_LENGTH}}}$")]


@router.get("")
async def list_templates(session: DatabaseSession) -> list[TemplateResponse]:
    """List the templates in gallery order."""
    return [TemplateResponse.model_validate(template) for template in await service.list_templates(session)]


@router.get("/previews/{source_hash}.webp", response_class=Response, responses=WEBP_RESPONSES)
async def get_template_preview(source_hash: SourceHash, resources: AppResources) -> Response:
    """Get the picture at a template's `imageUrl`. A changed drawing gets a new URL, so this one is cached for good."""
    preview_data = await service.read_template_preview(resources.media_storage, source_hash)
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(preview_data, media_type=WEBP_MEDIA_TYPE, headers=headers)


@router.get("/{template_id}/page", response_model=Page, openapi_extra={"security": [{}]})
async def get_template_page(
    template_id: UserText, user: OptionalUser, session: DatabaseSession, resources: AppResources
) -> Response:
    """Get a template's page. A free template needs no token; a Pro template answers a free user with `pro_required`."""
    page_json = await service.read_template_page(session, resources.media_storage, template_id=template_id, user=user)
    return Response(page_json, media_type="application/json", headers={"Cache-Control": "private, no-cache"})
