"""Bearer tokens, stored as SHA-256 hashes."""

import hashlib
import secrets
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import AccessToken, User

TOKEN_BYTE_COUNT = 32


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


async def find_user_by_token(session: AsyncSession, token: str) -> User | None:
    statement = select(User).join(AccessToken).where(AccessToken.token_hash == hash_token(token))
    return (await session.exec(statement)).first()


class HashedTokenStrategy(Strategy[Any, UUID]):
    """Replaces fastapi-users' `DatabaseStrategy`, which stores tokens in clear text."""

    def __init__(self, session: AsyncSession) -> None:
        self.session = session

    async def read_token(self, token: str | None, user_manager: BaseUserManager[Any, UUID]) -> User | None:
        return None if token is None else await find_user_by_token(self.session, token)

    async def write_token(self, user: User) -> str:
        token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
        self.session.add(AccessToken(token_hash=hash_token(token), user_id=user.id, created_at=datetime.now(UTC)))
        return token

    async def destroy_token(self, token: str, user: User) -> None:
        await self.session.exec(delete(AccessToken).where(col(AccessToken.token_hash) == hash_token(token)))
