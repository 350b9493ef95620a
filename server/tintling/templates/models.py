from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, SQLModel

from tintling.generations.models import build_enum_column
from tintling.templates.enums import TemplateCategory, TemplateDifficulty


class Template(SQLModel, table=True):
    """A ready-made page. An artwork keeps its own copy of the page, so no change here affects one."""

    __tablename__ = "templates"

    id: str = Field(primary_key=True)
    title: str
    category: TemplateCategory = Field(sa_column=build_enum_column(TemplateCategory))
    is_pro: bool
    keywords: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    sort: int
    is_retired: bool = False

    # Names the page and preview files.
    source_hash: str
    difficulty: TemplateDifficulty = Field(sa_column=build_enum_column(TemplateDifficulty))
    width: int
    height: int

    is_seeded: bool = False
    # The fields that an operator has set, which seeding leaves alone.
    edited_fields: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))

    @property
    def image_url(self) -> str:
        return f"/templates/previews/{self.source_hash}.webp"

    @property
    def page_url(self) -> str:
        return f"/templates/{self.id}/page"
