import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect

from slotline.app import create_app
from tests.support.api import post_message
from tests.support.server import run_server
from tests.support.waiting import TIMEOUT_SECONDS, wait_for_connections

IS_LISTENING = "application_name = 'slotline-listener' AND state = 'idle' AND query <> ''"


@pytest.fixture
async def servers(settings, clock, factory):
    """Two uvicorn servers that share only the database, with each other and with `client`."""

    async with (
        run_server(create_app(settings, clock)) as first,
        run_server(create_app(settings, clock)) as second,
    ):
        await wait_for_connections(factory, IS_LISTENING, 2)
        yield first, second


@pytest.fixture
async def open_socket(servers):
    async with AsyncExitStack() as stack:

        async def open_socket(token, server=servers[0]):
            url = f"ws://{server.address}/ws?token={token}"
            return await stack.enter_async_context(connect(url, proxy=None))

        yield open_socket


@pytest.fixture
async def list_events(client, open_socket, other_member, resource):
    """Return a function that gives the events that an uninvolved member has received."""
    websocket = await open_socket(other_member.token)

    async def receive_events():
        await post_message(client, other_member, resource, "The last event")
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (event := json.loads(await websocket.recv()))["type"] != "message_new":
                events.append(event)
        return events

    return receive_events
