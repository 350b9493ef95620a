"""Accounts to sign in with during development. Their codes are random, and `LogMailer` prints them."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.models import User, build_user

FREE_EMAIL = "free@example.com"
PRO_EMAIL = "pro@example.com"
PRO_DURATION = timedelta(days=365)


async def seed_test_logins(session: AsyncSession) -> None:
    """Create a free and a Pro account, unless they exist."""
    for email, pro_expires_at in ((FREE_EMAIL, None), (PRO_EMAIL, datetime.now(UTC) + PRO_DURATION)):
        values = build_user("UTC").model_dump() | {"email": email, "pro_expires_at": pro_expires_at}
        await session.exec(insert(User).values(values).on_conflict_do_nothing())
    await session.commit()
