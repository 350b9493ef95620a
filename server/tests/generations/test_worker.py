import asyncio
from dataclasses import replace

import pytest

from tests.generations.helpers import create_generation, get_outcome
from tintling.generations.worker import GenerationWorker

TIMEOUT_SECONDS = 30


class BlockedPipeline:
    """Holds each generation until `release_event` is set."""

    def __init__(self):
        self.started_ids = asyncio.Queue()
        self.release_event = asyncio.Event()

    async def create_pages(self, generation):
        self.started_ids.put_nowait(str(generation.id))
        await self.release_event.wait()
        return []

    async def wait_for_start(self):
        return await asyncio.wait_for(self.started_ids.get(), TIMEOUT_SECONDS)


@pytest.fixture
def pipeline():
    return BlockedPipeline()


@pytest.fixture
def single_slot_worker(app, resources, pipeline):
    settings = resources.settings.model_copy(update={"generation_concurrency": 1})
    return GenerationWorker(replace(resources, settings=settings), pipeline, app.state.notification_listener)


@pytest.fixture(autouse=True)
async def worker_task(single_slot_worker, pipeline, user_client):
    """Run the worker, with its only slot taken by a generation."""
    task = asyncio.create_task(single_slot_worker.work_forever())
    await create_generation(user_client)
    await pipeline.wait_for_start()
    yield task
    task.cancel()
    await asyncio.wait([task])


async def test_busy_worker_leaves_other_generations_in_the_queue(user_client, worker):
    generation_id = await create_generation(user_client)

    assert await get_outcome(user_client, generation_id) == ("queued", None)
    assert len(await worker.claim_generations()) == 1


async def test_worker_starts_the_next_generation_when_a_slot_is_free(user_client, pipeline):
    generation_id = await create_generation(user_client)

    pipeline.release_event.set()

    assert await pipeline.wait_for_start() == generation_id


async def test_renewed_lease_cannot_be_claimed(single_slot_worker, worker):
    await worker.expire_leases_and_delays()

    await single_slot_worker.renew_leases()

    assert await worker.claim_generations() == []


async def test_stopped_worker_releases_its_leases(worker_task, worker):
    worker_task.cancel()
    await asyncio.wait([worker_task])

    assert len(await worker.claim_generations()) == 1
