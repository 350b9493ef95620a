from typing import Any

from pydantic import Field

from tintling.schemas import ApiModel
from tintling.templates.enums import TemplateCategory, TemplateDifficulty

WEBP_MEDIA_TYPE = "image/webp"
WEBP_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {WEBP_MEDIA_TYPE: {}}}}


class TemplateResponse(ApiModel):
    id: str
    title: str
    category: TemplateCategory
    is_pro: bool
    sort: int
    difficulty: TemplateDifficulty
    width: int
    height: int
    keywords: list[str]
    image_url: str = Field(description="Server-relative path of the half-colored preview. It needs no token.")
    page_url: str = Field(description="Server-relative path of the page. A Pro template's needs a Pro user's token.")
