"""Dependencies that identify the caller of a route."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends

from tintling.auth.backend import fastapi_users
from tintling.auth.errors import SignInRequiredError
from tintling.auth.models import User
from tintling.auth.tokens import hash_token
from tintling.errors import UnauthorizedError

Credentials = Annotated[
    tuple[User | None, str | None], Depends(fastapi_users.authenticator.current_user_token(optional=True))
]


@dataclass(frozen=True)
class AuthenticatedToken:
    token_hash: str
    user: User


async def get_optional_user(credentials: Credentials) -> User | None:
    user, _ = credentials
    return user


async def get_current_token(credentials: Credentials) -> AuthenticatedToken:
    user, token = credentials
    if user is None or token is None:
        raise UnauthorizedError
    return AuthenticatedToken(token_hash=hash_token(token), user=user)


OptionalUser = Annotated[User | None, Depends(get_optional_user)]
CurrentToken = Annotated[AuthenticatedToken, Depends(get_current_token)]


async def get_current_user(token: CurrentToken) -> User:
    return token.user


async def get_signed_in_user(token: CurrentToken) -> User:
    if token.user.email is None:
        raise SignInRequiredError
    return token.user


CurrentUser = Annotated[User, Depends(get_current_user)]
SignedInUser = Annotated[User, Depends(get_signed_in_user)]
