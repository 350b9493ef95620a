import psycopg
import pytest
from sqlmodel import SQLModel

from dev.databases import create_temporary_database
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.log_mailer import LogMailer
from tests.auth.helpers import sign_in
from tests.clients import ApiClient
from tests.settings import ADMIN_TOKEN, build_settings
from tintling.app import create_app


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
    overrides = {}
    for marker in reversed(list(request.node.iter_markers("settings"))):
        overrides.update(marker.kwargs)
    return build_settings(database_url, tmp_path / "media", **overrides)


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
