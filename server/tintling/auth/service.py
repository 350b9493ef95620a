"""Creating, changing and deleting users."""

from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User, build_user
from tintling.auth.tokens import HashedTokenStrategy


async def create_anonymous_user(session: AsyncSession, *, time_zone: str) -> tuple[User, str]:
    """Create a user and return it with its bearer token."""
    user = build_user(time_zone)
    session.add(user)
    await session.flush()
    token = await HashedTokenStrategy(session).write_token(user)
    await session.commit()
    return user, token
