from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, Response

from tintling.admin import reports, templates, usage
from tintling.admin.dependencies import require_admin_token
from tintling.admin.schemas import (
    AdminTemplateResponse,
    ReportedGeneration,
    TemplateCreateRequest,
    TemplateOrderRequest,
    TemplateUpdateRequest,
    UsageStatistics,
)
from tintling.body_limits import limit_body_size
from tintling.database import DatabaseSession
from tintling.line_art.decoding import MAX_IMAGE_BYTES
from tintling.media.errors import ImageTooLargeError
from tintling.media.router import MULTIPART_OVERHEAD_BYTES
from tintling.resources import AppResources
from tintling.schemas import UserText
from tintling.templates.schemas import WEBP_MEDIA_TYPE, WEBP_RESPONSES
from tintling.templates.service import list_templates

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin_token)])


@router.get("/templates")
async def list_all_templates(session: DatabaseSession) -> list[AdminTemplateResponse]:
    """List every template in gallery order, retired ones included."""
    all_templates = await list_templates(session, include_retired=True)
    return [AdminTemplateResponse.model_validate(template) for template in all_templates]


@router.post("/templates")
@limit_body_size(MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES, ImageTooLargeError)
async def create_template(
    request: Annotated[TemplateCreateRequest, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    resources: AppResources,
) -> AdminTemplateResponse:
    """Add a template at the end of the gallery. If the drawing is colored, its colors become the suggested colors.

    An SVG must be self-contained: no image, text, script, entity or reference to a file or URL.
    """
    return AdminTemplateResponse.model_validate(await templates.create_template(session, resources, request))


@router.put("/template-order")
async def reorder_templates(request: TemplateOrderRequest, session: DatabaseSession) -> list[AdminTemplateResponse]:
    """Move the given templates to the start of the gallery, in the given order."""
    ordered_templates = await templates.reorder_templates(session, request.template_ids)
    return [AdminTemplateResponse.model_validate(template) for template in ordered_templates]


@router.patch("/templates/{template_id}")
async def update_template(
    template_id: UserText, request: TemplateUpdateRequest, session: DatabaseSession
) -> AdminTemplateResponse:
    """Change a template's `title`, `category`, `isPro`, `keywords` or `isRetired`. Seeding keeps these edits."""
    return AdminTemplateResponse.model_validate(await templates.update_template(session, template_id, request))


@router.delete("/templates/{template_id}")
async def retire_template(template_id: UserText, session: DatabaseSession) -> AdminTemplateResponse:
    """Take a template out of the gallery. Artworks made from it stay whole. To restore it, set `isRetired` to false."""
    template = await templates.update_template(session, template_id, TemplateUpdateRequest(is_retired=True))
    return AdminTemplateResponse.model_validate(template)


@router.get("/usage")
async def get_usage_statistics(
    session: DatabaseSession,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=30, description="UTC days, today included.")] = 7,
) -> UsageStatistics:
    """Count generations by day, kind and outcome, with latency percentiles and the current queue depth."""
    return await usage.compute_usage_statistics(session, day_count)


@router.get("/reports")
async def list_reported_generations(
    session: DatabaseSession,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> list[ReportedGeneration]:
    """List the generations that users have reported, newest report first."""
    generations = await reports.list_reported_generations(session, limit=limit, offset=offset)
    return [ReportedGeneration.model_validate(generation) for generation in generations]


@router.get("/reports/results/{key}", response_class=Response, responses=WEBP_RESPONSES)
async def get_reported_result(key: UserText, resources: AppResources) -> Response:
    """Show one page of a reported generation as a picture."""
    image_data = await reports.render_reported_result(resources, key)
    return Response(image_data, media_type=WEBP_MEDIA_TYPE, headers={"Cache-Control": "no-store"})
