"""What a user can do with generations: create, read and report them."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.dependencies import AuthenticatedToken
from tintling.auth.models import User
from tintling.config import Settings
from tintling.errors import NotFoundError, ProRequiredError
from tintling.generations import usage
from tintling.generations.enums import ConversionMode, ReportReason
from tintling.generations.models import Generation
from tintling.generations.notifications import QUEUE_TOPIC, publish_notification
from tintling.generations.schemas import GenerationRequest, GenerationResponse
from tintling.image_service.errors import ContentRefusedError
from tintling.image_service.word_list import contains_blocked_term
from tintling.media.service import check_upload_owner, restart_upload_retention
from tintling.rate_limits.service import RateLimit, count_request

GENERATION_RATE_LIMIT = RateLimit("generations", 200, timedelta(hours=1))
LIST_PAGE_SIZE = 100


async def create_generation(
    session: AsyncSession, settings: Settings, *, token: AuthenticatedToken, request: GenerationRequest
) -> Generation:
    """Queue a generation. Its row reserves a daily slot, under a lock that makes the user's requests take turns."""
    user = token.user
    await usage.lock_user(session, user)
    if await session.get(Generation, request.id):
        return await get_generation(session, user_id=user.id, generation_id=request.id)

    await count_request(session, GENERATION_RATE_LIMIT, token.token_hash)
    if request.requires_pro and not user.is_pro:
        raise ProRequiredError()
    if request.conversion_mode is ConversionMode.ILLUSTRATE and contains_blocked_term(request.prompt):
        raise ContentRefusedError()
    if request.input_image_key:
        await check_upload_owner(session, user_id=user.id, key=request.input_image_key)
        await restart_upload_retention(session, request.input_image_key)
    if request.is_counted:
        await usage.check_daily_limit(session, user)
        if not user.is_pro:
            await usage.count_free_attempt(session, settings.daily_free_attempt_limit)

    usage_day = user.usage_day if request.is_counted else None
    generation = Generation(**request.model_dump(), user_id=user.id, usage_day=usage_day)
    await publish_notification(session, QUEUE_TOPIC)
    session.add(generation)
    try:
        await session.commit()
    except IntegrityError:
        # Another user took the same id at the same moment.
        raise NotFoundError() from None
    return generation


async def get_generation(session: AsyncSession, *, user_id: UUID, generation_id: UUID) -> Generation:
    generation = await session.get(Generation, generation_id)
    if generation is None or generation.user_id != user_id:
        raise NotFoundError()
    return generation


async def list_generations(session: AsyncSession, *, user_id: UUID, offset: int = 0) -> Sequence[Generation]:
    newest_first = select(Generation).where(Generation.user_id == user_id).order_by(col(Generation.created_at).desc())
    return (await session.exec(newest_first.offset(offset).limit(LIST_PAGE_SIZE))).all()


async def report_generation(session: AsyncSession, *, user_id: UUID, generation_id: UUID, reason: ReportReason) -> None:
    generation = await get_generation(session, user_id=user_id, generation_id=generation_id)
    generation.report_reason = reason
    generation.reported_at = datetime.now(UTC)
    await session.commit()


async def build_responses(
    session: AsyncSession, user: User, generations: Sequence[Generation]
) -> list[GenerationResponse]:
    remaining_count = (await usage.get_usage(session, user)).remaining_count
    return [
        GenerationResponse(**generation.model_dump(), remaining_count=remaining_count) for generation in generations
    ]


async def build_response(session: AsyncSession, user: User, generation: Generation) -> GenerationResponse:
    [response] = await build_responses(session, user, [generation])
    return response
