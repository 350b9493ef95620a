"""Issuing and redeeming six-digit sign-in codes. Nothing here reads `users`, so no reply reveals an account."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from tintling.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from tintling.auth.mailer import Mailer
from tintling.auth.models import EmailCode
from tintling.rate_limits.service import RateLimit, count_request

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
ADDRESS_RATE_LIMITS = (
    RateLimit("email_codes_per_address_hour", 5, timedelta(hours=1)),
    RateLimit("email_codes_per_address_day", 20, timedelta(days=1)),
)


def compute_keyed_hash(secret_key: SecretStr, text: str) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


async def send_code(
    session: AsyncSession, mailer: Mailer, *, secret_key: SecretStr, token_hash: str, email: str
) -> None:
    """Replace the token's pending code with a new one for `email`, and mail it."""
    for limit in ADDRESS_RATE_LIMITS:
        await count_request(session, limit, compute_keyed_hash(secret_key, email))
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": compute_keyed_hash(secret_key, f"{code}:{email}"),
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
        "attempt_count": 0,
    }
    statement = insert(EmailCode).values(token_hash=token_hash, **values)
    await session.exec(statement.on_conflict_do_update(index_elements=["token_hash"], set_=values))
    await session.commit()
    await mailer.send_sign_in_code(email, code)


async def redeem_code(session: AsyncSession, *, secret_key: SecretStr, token_hash: str, email: str, code: str) -> None:
    """Delete the token's pending code in the current transaction if it matches. A mismatch commits one attempt."""
    email_code = await session.get(EmailCode, token_hash, with_for_update=True)
    if email_code is None or email_code.expires_at <= datetime.now(UTC):
        raise CodeExpiredError
    if email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    if not hmac.compare_digest(email_code.code_hash, compute_keyed_hash(secret_key, f"{code}:{email}")):
        email_code.attempt_count += 1
        await session.commit()
        raise TooManyAttemptsError if email_code.attempt_count >= MAX_ATTEMPT_COUNT else InvalidCodeError
    await session.delete(email_code)
