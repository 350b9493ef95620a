"""A mailer that logs sign-in codes instead of sending them, and a route that reads the latest one."""

import logging

from fastapi import APIRouter, Request

from tintling.auth.schemas import EmailAddress
from tintling.errors import NotFoundError

logger = logging.getLogger(__name__)

router = APIRouter(include_in_schema=False)


class LogMailer:
    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_sign_in_code(self, recipient: str, code: str) -> None:
        self.latest_codes[recipient] = code
        logger.warning("Sign-in code for %s: %s", recipient, code)


@router.get("/dev/email-code")
async def get_latest_email_code(email: EmailAddress, request: Request) -> dict[str, str]:
    mailer: LogMailer = request.app.state.mailer
    if email not in mailer.latest_codes:
        raise NotFoundError("No code was requested for `email`.")
    return {"code": mailer.latest_codes[email]}
