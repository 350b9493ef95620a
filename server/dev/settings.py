"""Values for the settings that have no default in production."""

from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "MEDIA_DIRECTORY": str(Path(__file__).parent.parent / ".media"),
    "SECRET_KEY": "development-secret-key-0123456789",
    "ADMIN_TOKEN": "development-admin-token-0123456789",
    "IMAGE_API_KEY": "development-image-key",
    "IMAGE_MODEL": "development-image-model",
    "SMTP_URL": "smtp://mail.invalid",
    "MAIL_SENDER": "Tintling <hello@tintling.example>",
}
