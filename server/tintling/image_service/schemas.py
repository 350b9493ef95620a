"""What the image service is given, and the fields of its replies that the server reads."""

from dataclasses import dataclass

from pydantic import BaseModel, Field


@dataclass(frozen=True)
class InputImage:
    content: bytes
    media_type: str


class GeneratedImage(BaseModel):
    b64_json: str | None = None
    url: str | None = None


class ImagesReply(BaseModel):
    data: list[GeneratedImage] = []


class ModerationResult(BaseModel):
    flagged: bool
    category_scores: dict[str, float | None] = {}


class ModerationReply(BaseModel):
    results: list[ModerationResult] = Field(min_length=1)
