"""Tests that need servers of their own."""

import psutil

from dev.fake_image_service.scenarios import Scenario
from tests.faults.helpers import expire_leases, start_hanging_generation, wait_for_empty_queue, wait_until
from tests.generations.helpers import create_generation, get_outcome, get_pages, get_remaining_count, upload_image


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


async def test_generation_of_a_killed_server_is_finished_by_the_next(
    start_server, connect_user, image_service, database_url
):
    killed_server = start_server()
    client = await connect_user(killed_server)
    generation_id = await start_hanging_generation(client, image_service)

    killed_server.process.kill()
    client.base_url = start_server().url
    image_service.behavior.scenario = Scenario.SUCCESS
    expire_leases(database_url)
    await wait_for_empty_queue(database_url)

    assert len(await get_pages(client, generation_id)) == 4
    assert await get_remaining_count(client) == 2


async def test_killed_server_leaves_no_processes_behind(start_server, connect_user):
    server = start_server()
    await upload_image(await connect_user(server))
    descendants = psutil.Process(server.process.pid).children(recursive=True)
    assert descendants

    server.process.kill()

    await wait_until(lambda: all(map(has_exited, descendants)))


async def test_hanging_service_ends_in_an_uncounted_timeout(start_server, connect_user, image_service, database_url):
    image_service.behavior.scenario = Scenario.TIMEOUT
    client = await connect_user(start_server(IMAGE_TIMEOUT_SECONDS="0.3"))

    generation_id = await create_generation(client)
    await wait_for_empty_queue(database_url)

    assert await get_outcome(client, generation_id) == ("failed", "generation_timeout")
    assert await get_remaining_count(client) == 3
