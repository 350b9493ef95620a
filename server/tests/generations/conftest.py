import pytest
from sqlmodel import func

from tests.generations.helpers import update_rows
from tests.image_service.scripted_service import ScriptedImageService
from tintling.generations import queue
from tintling.generations.attempts import run_attempt
from tintling.generations.models import Generation
from tintling.generations.pipeline import GenerationPipeline


class ManualWorker:
    """Takes the worker's steps one at a time, when the test says so."""

    def __init__(self, resources, image_service):
        self.resources = resources
        self.pipeline = GenerationPipeline(resources, image_service.create_client(resources.settings))

    async def claim_generations(self, max_count=10):
        async with self.resources.session_factory.begin() as session:
            return await queue.claim_generations(session, max_count)

    async def complete_generation(self, generation):
        async with self.resources.session_factory.begin() as session:
            return await queue.complete_generation(session, generation, result_keys=[])

    async def complete_queued_generations(self):
        for generation in await self.claim_generations():
            await self.complete_generation(generation)

    async def run_attempt(self, generation):
        await run_attempt(self.resources, self.pipeline, generation)

    async def run_queued_generations(self):
        for generation in await self.claim_generations():
            await self.run_attempt(generation)

    async def expire_leases_and_delays(self):
        await update_rows(self.resources, Generation, claimable_at=func.now())


@pytest.fixture
def image_service():
    return ScriptedImageService()


@pytest.fixture
def worker(resources, image_service):
    return ManualWorker(resources, image_service)
