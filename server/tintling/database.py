"""The PostgreSQL engine, sessions and migrations."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Annotated

from alembic import command
from alembic.config import Config
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECTION_POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 10
DELETION_BATCH_SIZE = 500
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    """Add the driver name to a plain `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        build_driver_url(database_url),
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        hide_parameters=True,  # Keeps prompts and email addresses out of logged errors.
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def open_request_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.resources.session_factory() as session:
        yield session


# The "function" scope returns the connection to the pool before the response is sent to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
