"""The page format, version 1: a vector outline and the regions that a tap fills."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

PAGE_SHORT_EDGE_PX = 1024
A4_LONG_EDGE_PX = 1448
OUTLINE_COLOR = "#221F33"


class PageModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        frozen=True,
    )


class Region(PageModel):
    path: str = Field(description="SVG path data in page units, filled even-odd.")
    bounds: tuple[int, int, int, int] = Field(description="x, y, width and height of the path.")
    area: int = Field(description="Square page units, including the region's share of the outline.")
    suggested_color: str | None = Field(description="#RRGGBB, or null where the page has no colored source.")


class Page(PageModel):
    """A coloring page. Its regions tile it and meet under the outline, largest first."""

    version: Literal[1] = 1
    width: int
    height: int
    outline_path: str = Field(description="SVG path data in page units, filled even-odd.")
    regions: list[Region]
