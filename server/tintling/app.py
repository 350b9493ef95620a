"""Assembles the application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from tintling.admin.router import router as admin_router
from tintling.artworks.router import router as artworks_router
from tintling.auth.mailer import Mailer
from tintling.auth.router import router as auth_router
from tintling.billing.router import router as billing_router
from tintling.billing.verifier import ReceiptVerifier
from tintling.body_limits import BodyLimitMiddleware
from tintling.config import Settings
from tintling.error_handlers import add_error_handlers
from tintling.generations.notifications import NotificationListener
from tintling.generations.router import router as generations_router
from tintling.health import router as health_router
from tintling.media.router import router as media_router
from tintling.resources import open_resources
from tintling.scheduler import run_background_work
from tintling.schemas import ErrorResponse
from tintling.speech.router import router as speech_router
from tintling.templates.router import router as templates_router

MIN_GZIP_SIZE_BYTES = 1024
GZIP_LEVEL = 4

ROUTERS = (
    health_router,
    auth_router,
    generations_router,
    media_router,
    templates_router,
    speech_router,
    billing_router,
    artworks_router,
    admin_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    listener = NotificationListener(app.state.settings.database_url)
    async with open_resources(app.state.settings) as resources, run_background_work(resources, listener):
        app.state.resources = resources
        app.state.notification_listener = listener
        yield


def create_api() -> FastAPI:
    """Create the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Tintling API",
        version=version("tintling"),
        lifespan=run_lifespan,
        redoc_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused; `code` names the cause."},
            "5XX": {"model": ErrorResponse, "description": "The server is unavailable; `code` names the cause."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_GZIP_SIZE_BYTES, compresslevel=GZIP_LEVEL)
    return app


def create_app(settings: Settings, *, mailer: Mailer, receipt_verifier: ReceiptVerifier) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.receipt_verifier = receipt_verifier
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=[str(network) for network in settings.trusted_proxies])
    return app
