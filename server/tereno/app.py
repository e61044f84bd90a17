"""The API process: `uvicorn --factory tereno.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from tereno.actions.router import router as actions_router
from tereno.agendas.router import router as agendas_router
from tereno.assets.router import router as assets_router
from tereno.attachments.router import router as attachments_router
from tereno.auth.router import router as auth_router
from tereno.core.background import run_in_background
from tereno.core.database import Database
from tereno.core.error_handlers import register_error_handlers
from tereno.core.logs import RequestLogMiddleware, configure_logging
from tereno.core.middleware import (
    BodyLimitMiddleware,
    EncodedPathMiddleware,
    HttpsOnlyMiddleware,
    JsonCompressionMiddleware,
    NoStoreMiddleware,
)
from tereno.core.schemas import ErrorBody
from tereno.core.settings import Settings
from tereno.documents.router import router as documents_router
from tereno.health.router import router as health_router
from tereno.integration.router import router as integration_router
from tereno.mail.settings import load_mail_settings
from tereno.payments.nexo.terminal import get_terminal
from tereno.payments.router import router as payments_router
from tereno.records.router import router as records_router
from tereno.sync.feed import ChangeFeed
from tereno.sync.hub import NotificationHub
from tereno.sync.push import create_push_queue
from tereno.sync.router import router as sync_router
from tereno.tasks.router import router as tasks_router
from tereno.users.router import router as users_router

# Routes are matched in this order, so the most frequent requests come first.
ROUTERS = (
    sync_router,
    records_router,
    health_router,
    auth_router,
    users_router,
    agendas_router,
    actions_router,
    tasks_router,
    assets_router,
    attachments_router,
    documents_router,
    payments_router,
    integration_router,
)


def tune_garbage_collector() -> None:
    """With the defaults, rescanning the imported modules takes half the time of a feed page."""
    gc.freeze()
    gc.set_threshold(50_000)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    database = app.state.database = Database(settings)
    hub = app.state.notification_hub = NotificationHub()
    push_queue = app.state.push_queue = create_push_queue(database)
    feed = app.state.change_feed = ChangeFeed(database)
    tune_garbage_collector()
    async with (
        run_in_background(hub.relay_with_reconnect(settings.database_url)),
        run_in_background(push_queue.process_requests()),
        run_in_background(feed.queue.process_requests()),
    ):
        yield
    await database.close_pools()


def build_api() -> FastAPI:
    """Assemble the routes. This needs no settings, so the OpenAPI export can use it."""
    app = FastAPI(
        title="Tereno",
        version=version("tereno"),
        lifespan=manage_resources,
        responses={"4XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        openapi_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    # Invalid terminal or mail settings must stop the start, not the first request.
    load_mail_settings()
    get_terminal()
    app = build_api()
    app.state.settings = settings
    # The middleware added last runs first.
    app.add_middleware(JsonCompressionMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(EncodedPathMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(HttpsOnlyMiddleware, allow_loopback_http=settings.allow_loopback_http)
    app.add_middleware(RequestLogMiddleware)
    return app
