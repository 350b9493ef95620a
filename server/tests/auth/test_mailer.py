import asyncio
import logging
import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from tests.auth.helpers import EMAIL, get_error, verify_code
from tintling.auth.errors import MailUnavailableError
from tintling.auth.mailer import SmtpMailer

SENDER = "Tintling <hello@tintling.example>"
UNKNOWN_EMAIL = "unknown@example.com"


class SmtpHandler:
    def __init__(self):
        self.envelopes = []
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_EMAIL:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply


@pytest.fixture
def smtp_handler():
    return SmtpHandler()


@pytest.fixture
async def smtp_server(smtp_handler):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0) as server:
        yield server


@pytest.fixture
def smtp_address(smtp_server):
    host, port = smtp_server.sockets[0].getsockname()
    return f"{host}:{port}"


@pytest.fixture
def mailer(smtp_address):
    return SmtpMailer(f"smtp://{smtp_address}", SENDER)


def extract_code(envelope):
    message = message_from_bytes(envelope.content, policy=policy.default)
    return re.search(r"\d{6}", message.get_body(("plain",)).get_content()).group()


async def test_mailed_code_signs_the_user_in(user_client, smtp_handler):
    await user_client.post("/auth/email-code", json={"email": EMAIL})

    [envelope] = smtp_handler.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("hello@tintling.example", [EMAIL])
    assert (await verify_code(user_client, extract_code(envelope))).json()["email"] == EMAIL


async def test_refused_recipient_has_its_own_error(user_client):
    response = await user_client.post("/auth/email-code", json={"email": UNKNOWN_EMAIL})

    assert get_error(response) == (422, "recipient_refused")


async def test_smtp_failure_is_reported_as_unavailable(user_client, smtp_handler):
    smtp_handler.data_reply = "451 Try again later"

    assert get_error(await user_client.post("/auth/email-code", json={"email": EMAIL})) == (503, "mail_unavailable")


async def test_smtp_failure_logs_neither_the_address_nor_the_code(user_client, smtp_handler, caplog):
    caplog.set_level(logging.DEBUG, logger="tintling")
    smtp_handler.data_reply = f"451 Cannot deliver to {EMAIL}"

    await user_client.post("/auth/email-code", json={"email": EMAIL})

    assert caplog.messages == ["Sending a sign-in code failed with SMTPDataError."]


async def test_credentials_are_not_sent_to_a_server_without_tls(smtp_address, smtp_handler):
    mailer = SmtpMailer(f"smtp://user:password@{smtp_address}", SENDER)

    with pytest.raises(MailUnavailableError):
        await mailer.send_sign_in_code(EMAIL, "123456")

    assert smtp_handler.envelopes == []
