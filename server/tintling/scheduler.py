"""The background work of one server process. Every job is safe to run in several processes at once."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta

import httpx
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tintling.database import DATABASE_UNAVAILABLE_ERRORS
from tintling.generations.jobs import delete_expired_generations, delete_orphaned_results, fail_overdue_generations
from tintling.generations.notifications import NotificationListener
from tintling.generations.pipeline import GenerationPipeline
from tintling.generations.worker import GenerationWorker
from tintling.image_service.client import ImageServiceClient
from tintling.media.jobs import delete_expired_uploads, delete_orphaned_uploads
from tintling.memory import release_unused_memory
from tintling.rate_limits.jobs import delete_expired_counters
from tintling.resources import Resources
from tintling.templates.jobs import delete_orphaned_template_files

QUEUE_POLL_INTERVAL_SECONDS = 1
LEASE_RENEWAL_INTERVAL_SECONDS = 15
MEMORY_RELEASE_INTERVAL_SECONDS = 30
# Each maintenance job first runs this soon after start, which catches up after downtime.
FIRST_RUN_DELAY = timedelta(seconds=5)

MAINTENANCE_JOBS = (
    (fail_overdue_generations, timedelta(seconds=5)),
    (delete_expired_uploads, timedelta(minutes=1)),
    (delete_expired_generations, timedelta(hours=1)),
    (delete_expired_counters, timedelta(hours=1)),
    (delete_orphaned_uploads, timedelta(hours=6)),
    (delete_orphaned_results, timedelta(days=1)),
    (delete_orphaned_template_files, timedelta(days=1)),
)

logger = logging.getLogger(__name__)


async def run_maintenance_job(job: Callable[[Resources], Awaitable[None]], resources: Resources) -> None:
    # APScheduler cancels running jobs at shutdown, and would log each as an error.
    with suppress(asyncio.CancelledError):
        try:
            await job(resources)
        except DATABASE_UNAVAILABLE_ERRORS:
            logger.warning("The database is unavailable; %s waits for its next run.", job.__name__)


def create_scheduler(resources: Resources, worker: GenerationWorker) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    scheduler.add_job(worker.poll_queue, "interval", seconds=QUEUE_POLL_INTERVAL_SECONDS)
    scheduler.add_job(worker.renew_leases, "interval", seconds=LEASE_RENEWAL_INTERVAL_SECONDS)
    scheduler.add_job(release_unused_memory, "interval", seconds=MEMORY_RELEASE_INTERVAL_SECONDS)
    first_run_time = datetime.now(UTC) + FIRST_RUN_DELAY
    for job, interval in MAINTENANCE_JOBS:
        scheduler.add_job(
            run_maintenance_job,
            "interval",
            [job, resources],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=first_run_time,
        )
    return scheduler


@asynccontextmanager
async def run_background_work(resources: Resources, listener: NotificationListener) -> AsyncIterator[None]:
    # The worker's concurrency already bounds the number of connections.
    async with httpx.AsyncClient(limits=httpx.Limits(max_connections=None)) as http_client:
        pipeline = GenerationPipeline(resources, ImageServiceClient(http_client, resources.settings))
        worker = GenerationWorker(resources, pipeline, listener)
        tasks = [asyncio.create_task(listener.listen_forever()), asyncio.create_task(worker.work_forever())]
        scheduler = create_scheduler(resources, worker)
        scheduler.start()
        try:
            yield
        finally:
            scheduler.shutdown()
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
