from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tintling.database import DatabaseSession
from tintling.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 while this process can reach the database, and 503 otherwise."""
    await session.exec(select(1))
    return HealthResponse(status="ok")
