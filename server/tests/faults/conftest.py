"""Fixtures that run the production entry point in real processes, against the fake image service."""

from contextlib import AsyncExitStack, ExitStack

import pytest

from dev.fake_image_service.scenarios import Behavior, FakeImageService
from dev.server_process import run_server_process, serve_image_service
from tests.clients import UserClient
from tests.faults.helpers import TIMEOUT_SECONDS


@pytest.fixture(scope="module")
def image_service():
    return FakeImageService()


@pytest.fixture(autouse=True)
def reset_state(image_service, database_url):
    image_service.behavior = Behavior(delay_seconds=0)
    image_service.image_request_count = 0


@pytest.fixture(scope="module")
def environment(migrated_database_url, image_service, tmp_path_factory):
    with serve_image_service(image_service) as image_api_url:
        yield {
            "DATABASE_URL": migrated_database_url,
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "IMAGE_API_URL": image_api_url,
            "PROCESS_POOL_SIZE": "2",
        }


@pytest.fixture(scope="module")
def server(environment, tmp_path_factory):
    """One server that all tests of a module share."""
    with run_server_process(environment, tmp_path_factory.mktemp("logs")) as server:
        yield server


@pytest.fixture
def start_server(environment, tmp_path):
    """Start a server for this test alone."""
    with ExitStack() as exit_stack:
        yield lambda **overrides: exit_stack.enter_context(run_server_process(environment | overrides, tmp_path))


@pytest.fixture
async def connect_user():
    async with AsyncExitStack() as exit_stack:

        async def connect(server):
            client = await exit_stack.enter_async_context(UserClient(base_url=server.url, timeout=TIMEOUT_SECONDS))
            await client.sign_up()
            return client

        yield connect


@pytest.fixture
async def user_client(server, connect_user):
    return await connect_user(server)
