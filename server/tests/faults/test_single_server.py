"""One long-running server, while the image service, the database and the pool workers fail around it."""

import asyncio
import json
from contextlib import AsyncExitStack, contextmanager
from uuid import uuid4

import psutil
import pytest
from sqlalchemy import make_url

from dev.databases import connect_to_maintenance_database
from dev.fake_image_service.scenarios import Scenario
from tests.auth.helpers import EMAIL, get_error
from tests.faults.helpers import (
    expire_leases,
    open_event_socket,
    receive_status,
    start_hanging_generation,
    wait_for_empty_queue,
    wait_until,
)
from tests.generations.helpers import PROMPT, create_generation, get_outcome, get_remaining_count, upload_image
from tintling.database import CONNECTION_POOL_SIZE


@contextmanager
def cut_database_connections(database_url):
    """End every connection to the test's own database, and refuse new ones until the block ends."""
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false')
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s", [name]
            )
            yield
        finally:
            connection.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true')


@pytest.mark.parametrize(
    ("scenario", "expected_error_code", "expected_request_count"),
    [
        (Scenario.CONTENT_REFUSED, "content_refused", 1),
        (Scenario.RATE_LIMITED, "generation_failed", 3),
        (Scenario.SERVER_ERROR, "generation_failed", 3),
        (Scenario.BROKEN_IMAGE, "unusable_image", 2),
        (Scenario.BLANK_IMAGE, "unusable_image", 2),
        (Scenario.MISSING_IMAGE, "unusable_image", 2),
    ],
)
async def test_persistent_service_fault_ends_in_an_uncounted_failure(
    user_client, image_service, database_url, scenario, expected_error_code, expected_request_count
):
    image_service.behavior.scenario = scenario

    generation_id = await create_generation(user_client)
    await wait_for_empty_queue(database_url)

    assert await get_outcome(user_client, generation_id) == ("failed", expected_error_code)
    assert image_service.image_request_count == expected_request_count
    assert await get_remaining_count(user_client) == 3


async def test_transient_service_fault_ends_in_one_counted_success(user_client, image_service, database_url):
    image_service.behavior.scenario = Scenario.SERVER_ERROR
    generation_id = await create_generation(user_client)
    await wait_until(lambda: image_service.image_request_count > 0)

    image_service.behavior.scenario = Scenario.SUCCESS
    await wait_for_empty_queue(database_url)

    assert await get_outcome(user_client, generation_id) == ("succeeded", None)
    assert await get_remaining_count(user_client) == 2


async def test_requests_get_503_while_the_database_is_unreachable(user_client, database_url):
    with cut_database_connections(database_url):
        assert get_error(await user_client.get("/usage")) == (503, "service_unavailable")
        assert get_error(await user_client.get("/health")) == (503, "service_unavailable")


async def test_running_generation_survives_cut_database_connections(user_client, image_service, database_url):
    generation_id = await start_hanging_generation(user_client, image_service)
    async with open_event_socket(user_client, generation_id) as socket:
        await receive_status(socket)

        with cut_database_connections(database_url):
            await user_client.get("/health")
        image_service.behavior.scenario = Scenario.SUCCESS

        assert await receive_status(socket) == "succeeded"
    assert await get_remaining_count(user_client) == 2


async def test_outcome_that_could_not_be_recorded_is_produced_again(server, user_client, image_service, database_url):
    generation_id = await start_hanging_generation(user_client, image_service)
    with cut_database_connections(database_url):
        image_service.behavior.scenario = Scenario.SUCCESS
        await wait_until(lambda: f"{generation_id} has no recorded outcome" in server.log_path.read_text())

    expire_leases(database_url)
    await wait_for_empty_queue(database_url)

    assert await get_outcome(user_client, generation_id) == ("succeeded", None)
    assert await get_remaining_count(user_client) == 2


async def test_killed_pool_worker_is_replaced(server, user_client):
    await upload_image(user_client)
    # Pool workers are the children of the server's fork server.
    pool_workers = [worker for child in psutil.Process(server.process.pid).children() for worker in child.children()]

    pool_workers[0].kill()
    await wait_until(lambda: not any(worker.is_running() for worker in pool_workers))

    assert (await upload_image(user_client)).endswith(".png")


async def test_log_holds_no_prompt_token_or_email_address(server, user_client, image_service, database_url):
    image_service.behavior.scenario = Scenario.CONTENT_REFUSED
    generation_id = await create_generation(user_client)
    await wait_for_empty_queue(database_url)
    async with open_event_socket(user_client, generation_id) as socket:
        await receive_status(socket)
    with cut_database_connections(database_url):
        await user_client.post("/auth/email-code", json={"email": EMAIL})

    log_text = server.log_path.read_text()

    assert generation_id in log_text
    assert [value for value in (PROMPT, user_client.token, EMAIL) if value in log_text] == []


async def test_socket_sends_each_change_and_closes_after_the_last(user_client, image_service):
    generation_id = await start_hanging_generation(user_client, image_service)
    async with open_event_socket(user_client, generation_id) as socket:
        assert await receive_status(socket) == "running"

        image_service.behavior.scenario = Scenario.SUCCESS

        [event] = [json.loads(message) async for message in socket]
    assert (event["status"], len(event["resultKeys"]), event["remainingCount"]) == ("succeeded", 4, 2)
    assert socket.close_code == 1000


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "not JSON", b"binary"])
async def test_socket_without_a_valid_token_is_closed(user_client, first_message):
    async with open_event_socket(user_client, uuid4(), first_message) as socket:
        await socket.wait_closed()

    assert socket.close_code == 4401


async def test_socket_of_another_user_is_closed(server, user_client, connect_user, image_service, database_url):
    image_service.behavior.scenario = Scenario.CONTENT_REFUSED
    generation_id = await create_generation(await connect_user(server))
    await wait_for_empty_queue(database_url)

    async with open_event_socket(user_client, generation_id) as socket:
        await socket.wait_closed()

    assert socket.close_code == 4404


async def test_waiting_sockets_hold_no_database_connections(user_client, image_service):
    generation_id = await start_hanging_generation(user_client, image_service)
    async with AsyncExitStack() as exit_stack:
        sockets = [
            await exit_stack.enter_async_context(open_event_socket(user_client, generation_id))
            for _ in range(2 * CONNECTION_POOL_SIZE)
        ]
        await asyncio.gather(*map(receive_status, sockets))

        image_service.behavior.scenario = Scenario.CONTENT_REFUSED

        assert set(await asyncio.gather(*map(receive_status, sockets))) == {"failed"}
