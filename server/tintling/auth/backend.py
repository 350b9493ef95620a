"""The fastapi-users configuration.

Its generics take `Any` for the user type: the library's protocol requires a password and an email address, and an
anonymous user has neither.
"""

from typing import Any
from uuid import UUID

from fastapi_users import BaseUserManager, FastAPIUsers, UUIDIDMixin
from fastapi_users.authentication import AuthenticationBackend, BearerTransport
from fastapi_users.db import BaseUserDatabase
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User
from tintling.auth.tokens import HashedTokenStrategy
from tintling.database import DatabaseSession


class UserDatabase(BaseUserDatabase[Any, UUID]):
    def __init__(self, session: AsyncSession) -> None:
        self.session = session

    async def get(self, id: UUID) -> User | None:
        return await self.session.get(User, id)


class UserManager(UUIDIDMixin, BaseUserManager[Any, UUID]):
    pass


async def get_user_manager(session: DatabaseSession) -> UserManager:
    return UserManager(UserDatabase(session))


async def get_token_strategy(session: DatabaseSession) -> HashedTokenStrategy:
    return HashedTokenStrategy(session)


bearer_backend = AuthenticationBackend[Any, UUID](
    name="bearer", transport=BearerTransport(tokenUrl="auth/anonymous"), get_strategy=get_token_strategy
)
fastapi_users = FastAPIUsers[Any, UUID](get_user_manager, [bearer_backend])
