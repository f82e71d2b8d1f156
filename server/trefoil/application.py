"""Assembly of the routes, the middleware and the resources of one worker."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from trefoil import health
from trefoil.auth import routes as auth_routes
from trefoil.auth.write_queue import WriteQueue
from trefoil.body_timeout import BodyTimeoutMiddleware
from trefoil.cache_control import NoStoreMiddleware
from trefoil.config import Settings
from trefoil.database import create_request_engine
from trefoil.errors import (
    ApiError,
    DatabaseUnavailableError,
    describe_errors,
    handle_api_error,
    handle_validation_error,
)
from trefoil.jobs import create_scheduler
from trefoil.journal import routes as journal_routes
from trefoil.logs import RequestLogMiddleware
from trefoil.signals import live as live_routes
from trefoil.signals import routes as signal_routes
from trefoil.signals.notifications import RegionNotifier
from trefoil.signals.pacing import NotificationPacer
from trefoil.signals.region_cache import RegionCache
from trefoil.signals.socket_limit import SocketLimit


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[dict[str, object]]:
    """Start without waiting for the database: requests get 503 until it is available."""
    settings: Settings = app.state.settings
    engine = create_request_engine(settings)
    scheduler = create_scheduler(settings.database_url)
    scheduler.start()
    async with RegionNotifier(settings.database_url) as notifier:
        yield {
            "settings": settings,
            "engine": engine,
            "write_queue": WriteQueue(settings.write_queue_timeout_seconds),
            "notifier": notifier,
            "pacer": NotificationPacer(settings.live_notifications_per_second),
            "region_cache": RegionCache(),
            "socket_limit": SocketLimit(settings.max_sockets_per_device),
        }
    scheduler.shutdown()
    await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Trefoil API",
        version="1.1.0",
        lifespan=manage_resources,
        exception_handlers={
            ApiError: handle_api_error,
            RequestValidationError: handle_validation_error,
        },
        responses=describe_errors(DatabaseUnavailableError),
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.include_router(auth_routes.sign_in_router)
    for module in (auth_routes, journal_routes, signal_routes, live_routes, health):
        app.include_router(module.router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_body_bytes)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(BodyTimeoutMiddleware, timeout_seconds=settings.body_timeout_seconds)
    app.add_middleware(RequestLogMiddleware)
    return app
