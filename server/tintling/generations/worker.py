"""Claims generations from the queue and runs a bounded number of them at once."""

import asyncio
import logging
from datetime import timedelta

from tintling.database import DATABASE_UNAVAILABLE_ERRORS
from tintling.generations import queue
from tintling.generations.attempts import run_attempt
from tintling.generations.models import Generation
from tintling.generations.notifications import QUEUE_TOPIC, NotificationListener
from tintling.generations.pipeline import GenerationPipeline
from tintling.resources import Resources

logger = logging.getLogger(__name__)


class GenerationWorker:
    def __init__(self, resources: Resources, pipeline: GenerationPipeline, listener: NotificationListener) -> None:
        self._resources = resources
        self._pipeline = pipeline
        self._listener = listener
        self._generations_by_task: dict[asyncio.Task[None], Generation] = {}

    async def work_forever(self) -> None:
        """Claim work at each wake-up. When cancelled, hand the running generations back to the queue."""
        try:
            with self._listener.subscribe(QUEUE_TOPIC) as wake_event:
                while True:
                    wake_event.clear()
                    await self._start_attempts()
                    await wake_event.wait()
        finally:
            await self._release_attempts()

    async def poll_queue(self) -> None:
        """Look for work that no notification announces: retries that are due, and expired leases."""
        self._listener.wake_subscribers([QUEUE_TOPIC])

    async def renew_leases(self) -> None:
        await self._set_leases(list(self._generations_by_task.values()), queue.LEASE_DURATION)

    async def _start_attempts(self) -> None:
        free_slot_count = self._resources.settings.generation_concurrency - len(self._generations_by_task)
        if free_slot_count == 0:
            return
        try:
            async with self._resources.session_factory.begin() as session:
                generations = await queue.claim_generations(session, free_slot_count)
        except Exception as error:
            logger.warning("Claiming generations failed with %s; the next poll retries.", type(error).__name__)
            return
        for generation in generations:
            task = asyncio.create_task(run_attempt(self._resources, self._pipeline, generation))
            self._generations_by_task[task] = generation
            task.add_done_callback(self._release_slot)

    def _release_slot(self, task: asyncio.Task[None]) -> None:
        generation = self._generations_by_task.pop(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("Generation %s has no recorded outcome; its lease will expire.", generation.id, exc_info=error)
        self._listener.wake_subscribers([QUEUE_TOPIC])

    async def _release_attempts(self) -> None:
        attempts = dict(self._generations_by_task)
        for task in attempts:
            task.cancel()
        await asyncio.gather(*attempts, return_exceptions=True)
        await self._set_leases(list(attempts.values()), timedelta(0))

    async def _set_leases(self, generations: list[Generation], duration: timedelta) -> None:
        if not generations:
            return
        try:
            async with self._resources.session_factory.begin() as session:
                await queue.set_leases(session, generations, duration)
        except DATABASE_UNAVAILABLE_ERRORS:
            logger.warning("The database is unavailable; %d leases were not updated.", len(generations))
