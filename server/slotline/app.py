"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from slotline import health
from slotline.clock import Clock, get_utc_now
from slotline.config import Settings
from slotline.context import AppContext
from slotline.database import Database
from slotline.errors import Error
from slotline.http.error_handlers import add_error_handlers
from slotline.http.headers import ResponseHeadersMiddleware
from slotline.messages.router import router as messages_router
from slotline.notifications.router import router as notifications_router

# Routes are matched in order, so the most frequently used come first.
ROUTERS = [
    notifications_router,
    messages_router,
    health.router,
]


def create_app(settings: Settings, clock: Clock = get_utc_now) -> FastAPI:
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    context = AppContext(settings, clock, database)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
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
    app.add_middleware(ResponseHeadersMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each uvicorn worker calls."""
    return create_app(Settings())
