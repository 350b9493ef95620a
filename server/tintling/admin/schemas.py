from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, ConfigDict, Field

from tintling.generations.enums import (
    ConversionMode,
    GenerationErrorCode,
    GenerationKind,
    GenerationStatus,
    GenerationStyle,
    ReportReason,
)
from tintling.schemas import ApiModel, UserText
from tintling.templates.enums import TemplateCategory
from tintling.templates.schemas import TemplateResponse


def normalize_keywords(entries: list[str]) -> list[str]:
    """Split entries at commas, as the docs page sends them, and drop case, blanks and repeats."""
    keywords = (keyword.strip().lower() for entry in entries for keyword in entry.split(","))
    return list(dict.fromkeys(filter(None, keywords)))


TemplateTitle = Annotated[UserText, Field(min_length=1, max_length=60)]
Keywords = Annotated[
    list[Annotated[UserText, Field(max_length=400)]], Field(max_length=30), AfterValidator(normalize_keywords)
]


class AdminTemplateResponse(TemplateResponse):
    is_retired: bool


class TemplateCreateRequest(ApiModel):
    file: UploadFile = Field(description="An SVG, JPEG, PNG or WebP drawing with dark outlines, up to 20 MB.")
    title: TemplateTitle
    category: TemplateCategory
    is_pro: bool = False
    keywords: Keywords = Field(default=[])


class TemplateUpdateRequest(ApiModel):
    """A field that is left out or null keeps its value."""

    model_config = ConfigDict(extra="forbid", json_schema_extra={"examples": [{"title": "Sleepy fox"}]})

    title: TemplateTitle | None = None
    category: TemplateCategory | None = None
    is_pro: bool | None = None
    keywords: Keywords | None = None
    is_retired: bool | None = None


class TemplateOrderRequest(ApiModel):
    template_ids: list[UserText] = Field(min_length=1, description="These come first; the rest keep their order.")


class LatencyPercentiles(ApiModel):
    """Seconds from request to final status."""

    p50: float
    p95: float
    p99: float


class UsageGroup(ApiModel):
    day: date = Field(description="The UTC day of the request.")
    kind: GenerationKind
    outcome: GenerationStatus | GenerationErrorCode = Field(description="The status, or a failure's error code.")
    count: int
    latency_seconds: LatencyPercentiles | None


class QueueDepth(ApiModel):
    queued_count: int
    running_count: int
    oldest_queued_at: datetime | None


class UsageStatistics(ApiModel):
    queue: QueueDepth
    latency_seconds: LatencyPercentiles | None = Field(description="Of all successful generations in the period.")
    groups: list[UsageGroup]


class ReportedGeneration(ApiModel):
    id: UUID
    kind: GenerationKind
    prompt: str
    style: GenerationStyle
    conversion_mode: ConversionMode
    result_keys: list[str] = Field(description="Show each with GET /admin/reports/results/{key}.")
    created_at: datetime
    report_reason: ReportReason
    reported_at: datetime
