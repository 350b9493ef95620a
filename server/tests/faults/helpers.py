import asyncio
import json
from contextlib import asynccontextmanager

import psycopg
from websockets.asyncio.client import connect

from dev.fake_image_service.scenarios import Scenario
from tests.generations.helpers import create_generation

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(is_done, timeout_seconds=TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while not is_done():  # noqa: ASYNC110  The state belongs to another process, so there is no event to await.
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def execute_sql(database_url, statement):
    with psycopg.connect(database_url) as connection:
        cursor = connection.execute(statement)
        return cursor.fetchall() if cursor.description else None


async def wait_for_empty_queue(database_url, timeout_seconds=TIMEOUT_SECONDS):
    """Wait until every generation has finished, skipping the delays between attempts."""
    with psycopg.connect(database_url, autocommit=True) as connection:

        def is_queue_empty():
            connection.execute(
                "UPDATE generations SET claimable_at = now() WHERE status = 'queued' AND claimable_at > now()"
            )
            return connection.execute("SELECT 1 FROM generations WHERE finished_at IS NULL").fetchone() is None

        await wait_until(is_queue_empty, timeout_seconds)


@asynccontextmanager
async def open_event_socket(client, generation_id, first_message=None):
    url = client.base_url.copy_with(scheme="ws", path=f"/generations/{generation_id}/events")
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(str(url)) as socket:
        await socket.send(first_message or json.dumps({"token": client.token}))
        yield socket


async def receive_status(socket):
    return json.loads(await socket.recv())["status"]


async def start_hanging_generation(client, image_service):
    """Return the id of a generation that waits on the image service until its scenario changes."""
    image_service.behavior.scenario = Scenario.TIMEOUT
    generation_id = await create_generation(client)
    await wait_until(lambda: image_service.image_request_count > 0)
    return generation_id


def expire_leases(database_url):
    execute_sql(database_url, "UPDATE generations SET claimable_at = now()")
