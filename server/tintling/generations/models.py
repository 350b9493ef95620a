from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Column, Enum, Index, String, text
from sqlmodel import Field, SQLModel, col

from tintling.generations.enums import (
    ConversionMode,
    GenerationErrorCode,
    GenerationKind,
    GenerationStatus,
    GenerationStyle,
    PageLayout,
    ReportReason,
)


def build_enum_column(enum_class: type[StrEnum], *, nullable: bool = False) -> Column[Any]:
    """Store the enum's values as text, so that a new member needs no migration."""
    column_type = Enum(enum_class, native_enum=False, length=32, values_callable=lambda enum: list(map(str, enum)))
    return Column(column_type, nullable=nullable)


class Generation(SQLModel, table=True):
    """One request for four pages. The table is also the work queue."""

    __tablename__ = "generations"
    __table_args__ = (
        Index("ix_generations_user_id_created_at", "user_id", "created_at"),
        Index("ix_generations_queue", "claimable_at", postgresql_where=text("finished_at IS NULL")),
        Index("ix_generations_reservations", "user_id", postgresql_where=text("finished_at IS NULL")),
        Index("ix_generations_reported_at", "reported_at", postgresql_where=text("reported_at IS NOT NULL")),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: GenerationKind = Field(sa_column=build_enum_column(GenerationKind))
    prompt: str
    style: GenerationStyle = Field(default=GenerationStyle.SIMPLE, sa_column=build_enum_column(GenerationStyle))
    page_layout: PageLayout = Field(default=PageLayout.SQUARE, sa_column=build_enum_column(PageLayout))
    conversion_mode: ConversionMode = Field(
        default=ConversionMode.ILLUSTRATE, sa_column=build_enum_column(ConversionMode)
    )
    is_colored: bool = False
    input_image_key: str | None = None
    # The day on which a success is counted; None for a generation that is free of charge.
    usage_day: date | None = None

    status: GenerationStatus = Field(default=GenerationStatus.QUEUED, sa_column=build_enum_column(GenerationStatus))
    attempt_number: int = 0
    # While queued, the end of the retry delay; while running, the end of the worker's lease.
    claimable_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    result_keys: list[str] = Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
    error_code: GenerationErrorCode | None = Field(
        default=None, sa_column=build_enum_column(GenerationErrorCode, nullable=True)
    )
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC), index=True)
    finished_at: datetime | None = None

    report_reason: ReportReason | None = Field(default=None, sa_column=build_enum_column(ReportReason, nullable=True))
    reported_at: datetime | None = None


IS_UNFINISHED = col(Generation.finished_at).is_(None)


class DailyUsage(SQLModel, table=True):
    """The number of successful generations that a user requested on one local day."""

    __tablename__ = "daily_usage"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    day: date = Field(primary_key=True)
    success_count: int
