"""The application in the test's process, and a client that calls it without a socket."""

from contextlib import asynccontextmanager
from pathlib import Path

import httpx

from slotline.app import create_app
from slotline.core.clock import get_utc_now

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@asynccontextmanager
async def open_app(settings, clock=get_utc_now):
    """Yield the application. Its lifespan is not run, so it starts no background task."""
    app = create_app(settings, clock)
    async with app.state.context.database:
        yield app


def create_client(app, **transport_options):
    transport = httpx.ASGITransport(app, **transport_options)
    return httpx.AsyncClient(transport=transport, base_url="https://slotline.test")
