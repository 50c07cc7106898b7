"""The ASGI application."""

import gc
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from slotline.api import health
from slotline.api.accounts import router as accounts_router
from slotline.api.availability import router as availability_router
from slotline.api.blackouts import router as blackouts_router
from slotline.api.calendar_feed import router as calendar_feed_router
from slotline.api.error_handlers import add_error_handlers
from slotline.api.live.hub import SocketHub
from slotline.api.live.lifespan import run_socket_tasks
from slotline.api.live.router import router as live_router
from slotline.api.messages import router as messages_router
from slotline.api.notifications import router as notifications_router
from slotline.api.organisation import router as organisation_router
from slotline.api.photos import UPLOAD_LIMITS
from slotline.api.photos import router as photos_router
from slotline.api.reservations import router as reservations_router
from slotline.api.resources import router as resources_router
from slotline.api.series import router as series_router
from slotline.api.waitlist import router as waitlist_router
from slotline.console import app as console
from slotline.core.clock import Clock, get_utc_now
from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.core.errors import Error
from slotline.domains.context import AppContext
from slotline.domains.reservations.uptime import record_uptime
from slotline.pages.home import router as home_router
from slotline.pages.password import router as password_router
from slotline.web.assets import router as assets_router
from slotline.web.body_limits import BodyLimitsMiddleware
from slotline.web.headers import ResponseHeadersMiddleware
from slotline.web.log_redaction import install_log_redaction

GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in order, so the most frequently used come first.
ROUTERS = [
    notifications_router,
    reservations_router,
    resources_router,
    availability_router,
    accounts_router,
    organisation_router,
    series_router,
    blackouts_router,
    messages_router,
    waitlist_router,
    live_router,
    photos_router,
    calendar_feed_router,
    health.router,
    assets_router,
    home_router,
    password_router,
]


def create_app(
    settings: Settings,
    clock: Clock = get_utc_now,
    create_database: Callable[..., Database] = Database,
) -> FastAPI:
    """`create_database` takes the arguments of Database, and may return one that already exists."""
    database = create_database(
        settings.database_url,
        pool_size=settings.database_pool_size,
        statement_timeout_ms=settings.database_timeout_ms,
    )
    context = AppContext(settings, clock, database)
    socket_hub = SocketHub()
    install_log_redaction()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with run_socket_tasks(context, socket_hub), record_uptime(context):
            yield
        await database.close()

    app = FastAPI(
        title="Slotline",
        version=health.SERVER_VERSION,
        lifespan=run_lifespan,
        # Without openapi_url there are no documentation pages, which load another host's assets.
        openapi_url=None,
        redirect_slashes=False,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        responses={
            "4XX": {"model": Error, "description": "The request was refused"},
            "5XX": {"model": Error, "description": "The server failed or is unavailable"},
        },
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    app.state.socket_hub = socket_hub
    app.add_middleware(
        BodyLimitsMiddleware,
        upload_limits=UPLOAD_LIMITS | console.UPLOAD_LIMITS,
        timeout_seconds=settings.body_timeout_seconds,
    )
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(
        GZipMiddleware,
        # A smaller body fits in one packet either way.
        minimum_size=1400,
        compresslevel=1,
        # A page holds a CSRF token beside reflected input, which its compressed size would leak.
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "text/html"),
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    console.mount_console(app)
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each uvicorn worker calls."""
    # At the default of 700, one large response triggers a full collection, which takes 100 ms.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return create_app(Settings())
