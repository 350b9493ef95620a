from datetime import timedelta

from fastapi import APIRouter, Request

from tintling.auth import service
from tintling.auth.schemas import AnonymousUserRequest, AnonymousUserResponse
from tintling.database import DatabaseSession
from tintling.rate_limits.service import RateLimit, enforce_rate_limit

ANONYMOUS_USER_RATE_LIMIT = RateLimit("anonymous_users", 300, timedelta(hours=1))

router = APIRouter(tags=["accounts"])


@router.post("/auth/anonymous")
async def create_anonymous_user(
    body: AnonymousUserRequest, request: Request, session: DatabaseSession
) -> AnonymousUserResponse:
    await enforce_rate_limit(session, ANONYMOUS_USER_RATE_LIMIT, request.client.host if request.client else "")
    user, token = await service.create_anonymous_user(session, time_zone=body.time_zone)
    return AnonymousUserResponse(user_id=user.id, token=token)
