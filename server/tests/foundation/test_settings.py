import pytest

from dev.settings import DEFAULT_ENVIRONMENT
from tintling.config import Settings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in {**DEFAULT_ENVIRONMENT, "IMAGE_API_URL": "https://images.invalid/v1"}.items():
        monkeypatch.setenv(name, value)


def test_exit_message_names_every_missing_setting(monkeypatch):
    monkeypatch.delenv("ADMIN_TOKEN")
    monkeypatch.setenv("IMAGE_MODEL", "")

    with pytest.raises(SystemExit, match="ADMIN_TOKEN is not set; IMAGE_MODEL is not set"):
        load_settings(Settings)


def test_exit_message_does_not_show_an_invalid_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as caught:
        load_settings(Settings)

    assert "hunter2" not in str(caught.value)


def test_separate_moderation_service_needs_its_own_key(monkeypatch):
    monkeypatch.setenv("MODERATION_API_URL", "https://moderation.invalid/v1")

    with pytest.raises(SystemExit, match="MODERATION_API_KEY"):
        load_settings(Settings)


def test_trusted_proxies_are_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1, 198.51.100.0/24")

    assert list(map(str, load_settings(Settings).trusted_proxies)) == ["192.0.2.1/32", "198.51.100.0/24"]
