import asyncio
from collections import Counter
from pathlib import Path

import pytest
from fastapi.responses import JSONResponse

from dev.fake_image_service.scenarios import FakeImageService
from tests.faults.helpers import execute_sql, wait_for_empty_queue
from tests.generations.helpers import create_generation, list_media_files
from tests.image_service.scripted_service import CIRCLE_PNG, build_images_reply
from tintling.generations.pipeline import VARIANT_COUNT

GENERATIONS_PER_USER = 100
COMPLETION_TIMEOUT_SECONDS = 600


class SingleImageService(FakeImageService):
    """Gives each generation one simple picture, which keeps 200 generations quick to convert."""

    def __init__(self):
        super().__init__()
        self.attempt_counts_by_prompt = Counter()

    async def answer_request(self, request, fields, input_image):
        if fields.n < VARIANT_COUNT:
            return JSONResponse(build_images_reply().json())
        self.attempt_counts_by_prompt[fields.prompt] += 1
        return JSONResponse(build_images_reply(CIRCLE_PNG).json())


@pytest.fixture(scope="module")
def image_service():
    return SingleImageService()


async def create_generations(client):
    for index in range(GENERATIONS_PER_USER):
        await create_generation(client, prompt=f"picture {index} through port {client.base_url.port}")


async def test_two_servers_complete_200_generations_exactly_once(
    start_server, connect_user, image_service, environment, database_url
):
    servers = [start_server(PROCESS_POOL_SIZE="1") for _ in range(2)]
    clients = [await connect_user(server) for server in servers]
    execute_sql(database_url, "UPDATE users SET pro_expires_at = now() + interval '1 day'")

    await asyncio.gather(*map(create_generations, clients))
    await wait_for_empty_queue(database_url, COMPLETION_TIMEOUT_SECONDS)

    outcomes = execute_sql(database_url, "SELECT status, attempt_number, count(*) FROM generations GROUP BY 1, 2")
    assert outcomes == [("succeeded", 1, 200)]
    assert list(image_service.attempt_counts_by_prompt.values()) == [1] * 200
    assert execute_sql(database_url, "SELECT sum(success_count) FROM daily_usage") == [(200,)]
    assert len(list_media_files(Path(environment["MEDIA_DIRECTORY"]))) == 200
    assert all("succeeded" in server.log_path.read_text() for server in servers)
