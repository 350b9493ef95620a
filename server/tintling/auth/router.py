from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from tintling.auth import email_codes, service, sessions
from tintling.auth.dependencies import CurrentToken, CurrentUser
from tintling.auth.schemas import (
    AccountResponse,
    AccountUpdate,
    AnonymousUserRequest,
    AnonymousUserResponse,
    EmailCodeRequest,
    VerifyRequest,
)
from tintling.database import DatabaseSession
from tintling.rate_limits.dependencies import limit_per_token
from tintling.rate_limits.service import RateLimit, enforce_rate_limit
from tintling.resources import AppResources

# Counted per IP address, and high enough for a school behind one address.
ANONYMOUS_USER_RATE_LIMIT = RateLimit("anonymous_users", 300, timedelta(hours=1))
EMAIL_CODE_RATE_LIMIT = RateLimit("email_codes_per_token", 10, timedelta(hours=1))

router = APIRouter(tags=["accounts"])


@router.post("/auth/anonymous")
async def create_anonymous_user(
    body: AnonymousUserRequest, request: Request, session: DatabaseSession
) -> AnonymousUserResponse:
    """Create an anonymous user and its bearer token."""
    await enforce_rate_limit(session, ANONYMOUS_USER_RATE_LIMIT, request.client.host if request.client else "")
    user, token = await service.create_anonymous_user(session, time_zone=body.time_zone)
    return AnonymousUserResponse(user_id=user.id, token=token)


@router.post(
    "/auth/email-code", status_code=HTTPStatus.NO_CONTENT, dependencies=[limit_per_token(EMAIL_CODE_RATE_LIMIT)]
)
async def send_email_code(
    body: EmailCodeRequest, token: CurrentToken, request: Request, resources: AppResources, session: DatabaseSession
) -> None:
    """Mail a six-digit code that this token can redeem once, within 10 minutes and five attempts."""
    await email_codes.send_code(
        session,
        request.app.state.mailer,
        secret_key=resources.settings.secret_key,
        token_hash=token.token_hash,
        email=body.email,
    )


@router.post("/auth/verify")
async def verify_email_code(
    body: VerifyRequest, token: CurrentToken, resources: AppResources, session: DatabaseSession
) -> AccountResponse:
    """Redeem a code and bind the caller's token to the account of `email`."""
    await email_codes.redeem_code(
        session, secret_key=resources.settings.secret_key, token_hash=token.token_hash, email=body.email, code=body.code
    )
    account = await sessions.sign_in(session, token_hash=token.token_hash, email=body.email)
    return AccountResponse.model_validate(account)


@router.post("/auth/logout")
async def sign_out(token: CurrentToken, session: DatabaseSession) -> AccountResponse:
    """Bind the caller's token to an anonymous user that keeps today's usage."""
    anonymous_user = await sessions.sign_out(session, token_hash=token.token_hash)
    return AccountResponse.model_validate(anonymous_user)


@router.get("/account")
async def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse.model_validate(user)


@router.patch("/account")
async def update_account(body: AccountUpdate, user: CurrentUser, session: DatabaseSession) -> AccountResponse:
    await service.update_user(session, user, body)
    return AccountResponse.model_validate(user)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, resources: AppResources, session: DatabaseSession) -> None:
    """Delete the user, anonymous or not, with all of its tokens, rows and files."""
    await service.delete_user(session, resources.media_storage, user.id)
