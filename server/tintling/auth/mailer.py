"""Delivery of sign-in codes."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from tintling.auth.errors import MailUnavailableError, RecipientRefusedError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10

TEXT_TEMPLATE = """\
Your Tintling sign-in code is {code}.

It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.
"""

HTML_TEMPLATE = """\
<div style="background:#FAF7F2;padding:32px 20px;font-family:Helvetica,Arial,sans-serif;color:#221F33">
  <div style="max-width:400px;margin:auto;padding:28px;border-radius:18px;background:#FFFFFF;text-align:center">
    <h1 style="margin:0;font-size:22px">Your Tintling sign-in code</h1>
    <p style="margin:20px 0;padding:14px;border-radius:14px;background:#FFF1CF;font-size:34px;font-weight:bold;
      letter-spacing:8px">{code}</p>
    <p style="margin:0;color:#6A6679;line-height:22px">It works once, for 10 minutes.
      If you didn't ask for it, you can ignore this email.</p>
  </div>
</div>
"""


class Mailer(Protocol):
    async def send_sign_in_code(self, recipient: str, code: str) -> None: ...


class SmtpMailer:
    """Sends mail through `smtp_url`: `smtp://user:password@host:port` for STARTTLS, or `smtps://` for implicit TLS."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self.url = urlsplit(smtp_url)
        self.sender = sender

    async def send_sign_in_code(self, recipient: str, code: str) -> None:
        uses_implicit_tls = self.url.scheme == "smtps"
        # Credentials never travel in clear text. Without them, STARTTLS is used if the server offers it.
        requires_start_tls = self.url.username is not None and not uses_implicit_tls
        try:
            await aiosmtplib.send(
                build_sign_in_message(sender=self.sender, recipient=recipient, code=code),
                hostname=self.url.hostname,
                port=self.url.port,
                username=self.url.username and unquote(self.url.username),
                password=self.url.password and unquote(self.url.password),
                use_tls=uses_implicit_tls,
                start_tls=requires_start_tls or None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused:
            raise RecipientRefusedError from None
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type is logged because an SMTP reply can quote the recipient's address.
            logger.error("Sending a sign-in code failed with %s.", type(error).__name__)
            raise MailUnavailableError from None


def build_sign_in_message(*, sender: str, recipient: str, code: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Tintling code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(TEXT_TEMPLATE.format(code=code))
    message.add_alternative(HTML_TEMPLATE.format(code=code), subtype="html")
    return message
