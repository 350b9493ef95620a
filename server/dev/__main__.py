"""The development entry point: the real server, with stand-ins for the services outside it."""

import asyncio
import os
import shutil
import signal
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from dev import log_mailer
from dev.databases import connect_to_maintenance_database, create_database_if_missing, create_temporary_database
from dev.fake_image_service.router import API_PATH, create_router
from dev.fake_image_service.scenarios import FakeImageService
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.settings import DEFAULT_ENVIRONMENT
from dev.test_logins import seed_test_logins
from tintling.app import create_app
from tintling.config import Settings, load_settings
from tintling.database import migrate_database, open_database
from tintling.logs import configure_logging
from tintling.templates.commands import seed_with_progress
from tintling.templates.files import TEMPLATES_BUCKET

SHUTDOWN_TIMEOUT_SECONDS = 2


def load_development_settings(port: int) -> Settings:
    defaults = {**DEFAULT_ENVIRONMENT, "IMAGE_API_URL": f"http://127.0.0.1:{port}{API_PATH}"}
    os.environ.update({name: value for name, value in defaults.items() if not os.environ.get(name)})
    return load_settings(Settings)


async def create_test_logins(database_url: str) -> None:
    async with open_database(database_url) as session_factory, session_factory() as session:
        await seed_test_logins(session)


def check_database_connection(database_url: str) -> None:
    try:
        connect_to_maintenance_database(database_url).close()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}): "
            "start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/tintling."
        ) from None


def prepare_database(settings: Settings) -> None:
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    seed_with_progress(settings)
    asyncio.run(create_test_logins(settings.database_url))


@contextmanager
def use_temporary_storage(settings: Settings) -> Iterator[None]:
    """Point `settings` at a new database and media directory, and delete both afterward."""
    with create_temporary_database() as database_url, TemporaryDirectory(prefix="tintling-") as media_directory:
        settings.database_url = database_url
        # Templates are converted in the permanent directory, where the next run finds them.
        seed_with_progress(settings)
        shutil.copytree(settings.media_directory / TEMPLATES_BUCKET, Path(media_directory, TEMPLATES_BUCKET))
        settings.media_directory = Path(media_directory)
        yield


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings, mailer=log_mailer.LogMailer(), receipt_verifier=FakeReceiptVerifier())
    app.include_router(log_mailer.router)
    app.include_router(create_router(FakeImageService()))
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["Retry-After"]
    )
    return app


def run_server(
    port: int = 8000,
    host: str = "0.0.0.0",
    temporary: Annotated[
        bool, typer.Option(help="Use a database and media directory that are deleted at exit.")
    ] = False,
) -> None:
    """Create and migrate the database, seed the templates, and serve the API on the local network."""
    configure_logging()
    # SIGTERM then raises KeyboardInterrupt as Ctrl-C does, so the cleanup below runs for both.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    settings = load_development_settings(port)
    check_database_connection(settings.database_url)
    with use_temporary_storage(settings) if temporary else nullcontext():
        prepare_database(settings)
        app = create_development_app(settings)
        uvicorn.run(app, host=host, port=port, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS)


if __name__ == "__main__":
    typer.run(run_server)
