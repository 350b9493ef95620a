from tintling.config import Settings

ADMIN_TOKEN = "test-admin-token-0123456789abcdef"


def build_settings(database_url, media_directory, **overrides):
    values = {
        "database_url": database_url,
        "media_directory": media_directory,
        "secret_key": "test-secret-key-0123456789abcdef0",
        "admin_token": ADMIN_TOKEN,
        "image_api_url": "http://images.invalid/v1",
        "image_api_key": "test-image-key",
        "image_model": "test-image-model",
        "moderation_api_url": None,
        "smtp_url": "smtp://mail.invalid",
        "mail_sender": "Tintling <hello@tintling.example>",
        "generation_concurrency": 0,
        "process_pool_size": 2,
    }
    return Settings(**values | overrides)
