"""Settings, read from environment variables of the same name in upper case."""

import os
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import DirectoryPath, Field, IPvAnyNetwork, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32

HttpUrlText = Annotated[str, Field(pattern=r"^https?://\S+$")]


class DatabaseSettings(BaseSettings):
    """The settings that migrating needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class StorageSettings(DatabaseSettings):
    """The settings that seeding needs."""

    media_directory: Path


class Settings(StorageSettings):
    """The settings that the server needs."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    admin_token: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    image_api_url: HttpUrlText
    image_api_key: SecretStr
    image_model: str
    image_timeout_seconds: float = Field(default=180, gt=0)
    moderation_api_url: HttpUrlText | None = None
    moderation_api_key: SecretStr | None = None
    moderation_model: str = "omni-moderation-latest"

    smtp_url: str = Field(pattern=r"^smtps?://", repr=False)
    mail_sender: str

    speech_model_directory: DirectoryPath | None = None

    daily_free_attempt_limit: int = Field(default=1000, ge=0)
    generation_concurrency: int = Field(default=32, ge=0)
    process_pool_size: int = Field(default=min(os.cpu_count() or 1, 4), ge=1)

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_comma_separated(cls, value: object) -> object:
        return [item.strip() for item in value.split(",")] if isinstance(value, str) else value

    @field_validator("moderation_api_key")
    @classmethod
    def require_key_with_url(cls, key: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if key is None and info.data.get("moderation_api_url"):
            raise ValueError("required when MODERATION_API_URL is set")
        return key


def describe_invalid_settings(error: ValidationError) -> str:
    """Name each missing or invalid variable. Values are left out because some are secrets."""
    problems = [
        f"{str(detail['loc'][0]).upper()} " + ("is not set" if detail["type"] == "missing" else f"({detail['msg']})")
        for detail in error.errors()
    ]
    return f"Invalid settings: {'; '.join(problems)}."


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line that names what is wrong."""
    try:
        return settings_class()
    except ValidationError as error:
        raise SystemExit(describe_invalid_settings(error)) from None
