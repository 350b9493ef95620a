"""Signing in and out. Both rebind the caller's token instead of issuing one, so a lost reply loses nothing."""

from datetime import UTC, datetime

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import AccessToken, User
from tintling.errors import UnauthorizedError
from tintling.generations.ownership import copy_usage, merge_user_data


async def sign_in(session: AsyncSession, *, token_hash: str, email: str) -> User:
    """Bind the token to the account of the verified `email`, which takes over the anonymous user's data."""
    # The account's row may not exist yet, so concurrent first sign-ins are serialized on the address.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    access_token, user = await lock_token(session, token_hash)
    if user.email != email:
        anonymous_user = await bind_to_anonymous_user(session, access_token, user)
        user = await bind_to_account(session, access_token, anonymous_user, email)
    await session.commit()
    return user


async def sign_out(session: AsyncSession, *, token_hash: str) -> User:
    """Bind the token to an anonymous user. The account's other tokens stay signed in."""
    access_token, user = await lock_token(session, token_hash)
    anonymous_user = await bind_to_anonymous_user(session, access_token, user)
    await session.commit()
    return anonymous_user


async def lock_token(session: AsyncSession, token_hash: str) -> tuple[AccessToken, User]:
    """Lock a token and its user, which a concurrent request may have changed since authentication."""
    access_token = await session.get(AccessToken, token_hash, with_for_update=True)
    if access_token is None:
        raise UnauthorizedError
    user = await session.get_one(User, access_token.user_id, with_for_update=True, populate_existing=True)
    return access_token, user


async def bind_to_anonymous_user(session: AsyncSession, access_token: AccessToken, user: User) -> User:
    """Return `user` if it is anonymous, or else a new anonymous user that continues its usage day."""
    if user.email is None:
        return user
    now = datetime.now(UTC)
    user.advance_usage_day(now)
    anonymous_user = User(
        time_zone=user.time_zone, created_at=now, usage_day=user.usage_day, usage_resets_at=user.usage_resets_at
    )
    session.add(anonymous_user)
    await session.flush()
    await copy_usage(session, source=user, target=anonymous_user)
    access_token.user_id = anonymous_user.id
    return anonymous_user


async def bind_to_account(session: AsyncSession, access_token: AccessToken, anonymous_user: User, email: str) -> User:
    """Merge `anonymous_user` into the account of `email`, or make it that account if there is none."""
    account = (await session.exec(select(User).where(User.email == email).with_for_update())).first()
    if account is None:
        anonymous_user.email = email
        return anonymous_user
    await merge_user_data(session, source=anonymous_user, target=account)
    access_token.user_id = account.id
    await session.flush()
    await session.delete(anonymous_user)
    return account
