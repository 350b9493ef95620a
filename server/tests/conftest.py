from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import httpx
import psycopg
import pytest
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.fake_receipt_verifier import FakeReceipt, FakeReceiptVerifier
from dev.log_mailer import LogMailer
from tests.auth.helpers import sign_in
from tintling.app import create_app
from tintling.config import Settings

ADMIN_TOKEN = "test-admin-token-0123456789abcdef"


class ApiClient(httpx.AsyncClient):
    """An in-process client. After `sign_up`, it sends the token of its own anonymous user."""

    def __init__(self, app, **options):
        super().__init__(transport=httpx.ASGITransport(app), base_url="http://testserver", **options)

    async def sign_up(self, time_zone="UTC"):
        response = await self.post("/auth/anonymous", json={"timeZone": time_zone})
        credentials = response.raise_for_status().json()
        self.user_id = UUID(credentials["userId"])
        self.token = credentials["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def purchase_pro(self, transaction_id=None, duration=timedelta(days=30)):
        receipt = FakeReceipt(
            transaction_id=transaction_id or uuid4().hex, plan_id="monthly", expires_at=datetime.now(UTC) + duration
        )
        response = await self.post("/billing/verify", json={"receipt": receipt.model_dump_json(by_alias=True)})
        return response.raise_for_status().json()


def pytest_xdist_auto_num_workers(config):
    """Run named paths in this process, and the whole suite on all cores."""
    return 0 if config.option.file_or_dir else None


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of a migrated database with no rows."""
    with psycopg.connect(migrated_database_url) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(f'DELETE FROM "{table.name}"')
    return migrated_database_url


@pytest.fixture
def settings(request, database_url, tmp_path):
    """Test settings. `@pytest.mark.settings(name=value)` overrides one. The generation worker is off."""
    values = {
        "database_url": database_url,
        "media_directory": tmp_path / "media",
        "secret_key": "test-secret-key-0123456789abcdef0",
        "admin_token": ADMIN_TOKEN,
        "image_api_url": "http://images.invalid/v1",
        "image_api_key": "test-image-key",
        "image_model": "test-image-model",
        "smtp_url": "smtp://mail.invalid",
        "mail_sender": "Tintling <hello@tintling.example>",
        "generation_concurrency": 0,
        "process_pool_size": 2,
    }
    for marker in reversed(list(request.node.iter_markers("settings"))):
        values.update(marker.kwargs)
    return Settings(**values)


@pytest.fixture
def mailer():
    return LogMailer()


@pytest.fixture
def receipt_verifier():
    return FakeReceiptVerifier()


@pytest.fixture
async def app(settings, mailer, receipt_verifier):
    app = create_app(settings, mailer=mailer, receipt_verifier=receipt_verifier)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
def client(app):
    """A client with no token."""
    return ApiClient(app)


@pytest.fixture
def create_user_client(app):
    async def create(time_zone="UTC"):
        user_client = ApiClient(app)
        await user_client.sign_up(time_zone)
        return user_client

    return create


@pytest.fixture
async def user_client(create_user_client):
    return await create_user_client()


@pytest.fixture
async def pro_client(create_user_client):
    pro_client = await create_user_client()
    await pro_client.purchase_pro()
    return pro_client


@pytest.fixture
async def account_client(create_user_client, mailer):
    """A client that is signed in."""
    account_client = await create_user_client()
    await sign_in(account_client, mailer)
    return account_client


@pytest.fixture
def admin_client(app):
    return ApiClient(app, headers={"Authorization": f"Bearer {ADMIN_TOKEN}"})
