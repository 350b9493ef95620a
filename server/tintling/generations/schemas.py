from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tintling.generations.enums import (
    ConversionMode,
    GenerationErrorCode,
    GenerationKind,
    GenerationStatus,
    GenerationStyle,
    PageLayout,
    ReportReason,
)
from tintling.schemas import ApiModel, UserText

MIN_PROMPT_LENGTH = 3
MAX_PROMPT_LENGTH = 400

IMAGE_BASED_KINDS = {GenerationKind.DOODLE, GenerationKind.PHOTO}
KINDS_BY_CONVERSION_MODE = {
    ConversionMode.ILLUSTRATE: set(GenerationKind),
    ConversionMode.TRACE: {GenerationKind.PHOTO},
    ConversionMode.SCAN: IMAGE_BASED_KINDS,
}


class GenerationRequest(ApiModel):
    id: UUID = Field(description="Made by the app. A repeated id returns the existing generation.")
    kind: GenerationKind
    prompt: UserText = Field(
        default="", max_length=MAX_PROMPT_LENGTH, description="At least 3 characters; optional for doodle and photo."
    )
    style: GenerationStyle = GenerationStyle.SIMPLE
    page_layout: PageLayout = PageLayout.SQUARE
    conversion_mode: ConversionMode = ConversionMode.ILLUSTRATE
    is_colored: bool = False
    input_image_key: UserText | None = Field(
        default=None,
        min_length=1,
        description="Required for doodle and photo; optional for character (a photo) and scene (character sheets).",
    )

    @model_validator(mode="after")
    def check_fields_of_kind(self) -> Self:
        if self.kind not in KINDS_BY_CONVERSION_MODE[self.conversion_mode]:
            raise ValueError(f"conversionMode {self.conversion_mode} is not available for kind {self.kind}")
        if self.kind in IMAGE_BASED_KINDS:
            if self.input_image_key is None:
                raise ValueError(f"kind {self.kind} requires inputImageKey")
        elif len(self.prompt) < MIN_PROMPT_LENGTH:
            raise ValueError(f"kind {self.kind} requires a prompt of at least {MIN_PROMPT_LENGTH} characters")
        if self.kind is GenerationKind.TEXT and self.input_image_key is not None:
            raise ValueError("kind text takes no inputImageKey")
        return self

    @property
    def requires_pro(self) -> bool:
        is_character_from_photo = self.kind is GenerationKind.CHARACTER and self.input_image_key is not None
        return self.kind is GenerationKind.PHOTO or self.page_layout is PageLayout.STICKER or is_character_from_photo

    @property
    def is_counted(self) -> bool:
        """Whether a success counts toward the daily limit. Scanning the user's own doodle does not."""
        return not (self.kind is GenerationKind.DOODLE and self.conversion_mode is ConversionMode.SCAN)


class GenerationResponse(ApiModel):
    id: UUID
    kind: GenerationKind
    prompt: str
    style: GenerationStyle
    page_layout: PageLayout
    conversion_mode: ConversionMode
    is_colored: bool
    status: GenerationStatus
    result_keys: list[str] = Field(description="After a success, one to four keys of pages for GET /media/{key}.")
    error_code: GenerationErrorCode | None
    remaining_count: int
    created_at: datetime


class UsageResponse(ApiModel):
    daily_limit: int
    remaining_count: int = Field(description="An unfinished generation holds one; a failure gives it back.")
    resets_at: datetime


class ReportRequest(ApiModel):
    reason: ReportReason


class SocketAuthentication(ApiModel):
    """The client's first WebSocket message."""

    token: str
