"""The long-lived objects of one server process, for routers, jobs and the generation worker."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from tintling.config import Settings
from tintling.database import SessionFactory, open_database
from tintling.media.storage import MediaStorage
from tintling.process_pool import ProcessPool


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: SessionFactory
    media_storage: MediaStorage
    process_pool: ProcessPool


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    process_pool = ProcessPool(settings.process_pool_size)
    try:
        async with open_database(settings.database_url) as session_factory:
            yield Resources(settings, session_factory, MediaStorage(settings.media_directory), process_pool)
    finally:
        await process_pool.close()


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
