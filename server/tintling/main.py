"""The production entry point: `uvicorn tintling.main:app`."""

import gc

from tintling.app import create_app
from tintling.auth.mailer import SmtpMailer
from tintling.billing.verifier import UnavailableReceiptVerifier
from tintling.config import Settings, load_settings
from tintling.logs import configure_logging

configure_logging()
settings = load_settings(Settings)
app = create_app(
    settings,
    mailer=SmtpMailer(settings.smtp_url, settings.mail_sender),
    receipt_verifier=UnavailableReceiptVerifier(),
)
# Keeps full collections short by exempting the objects that live as long as the process.
gc.freeze()
