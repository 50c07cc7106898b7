import asyncio

import pytest

from tests.support.api import get_error, post_reservation
from tests.support.application import create_client, open_app
from tests.support.relay import DatabaseRelay

# Far above the time that either takes, and far below a TCP timeout.
HANG_SECONDS = 30


@pytest.fixture
async def hung_app(settings, clock, member, resource):
    """An application with connections in both pools, none of which gets an answer any more."""
    relay = DatabaseRelay(settings.database_url)
    async with relay.listen() as url:
        settings = settings.model_copy(update={"database_url": url, "database_timeout_ms": 1000})
        async with open_app(settings, clock) as app:
            async with create_client(app) as client:
                await asyncio.gather(*(client.get("/me", headers=member.headers) for _ in range(4)))
                await post_reservation(client, member, resource)
            relay.stall_open_connections()
            yield app


async def test_one_timeout_replaces_the_connections_of_both_pools(hung_app, member, resource):
    async with asyncio.timeout(HANG_SECONDS), create_client(hung_app) as client:
        first_read = await client.get("/me", headers=member.headers)
        second_read = await client.get("/me", headers=member.headers)
        write = await post_reservation(client, member, resource)

    assert get_error(first_read) == (503, "unavailable")
    assert (second_read.status_code, write.status_code) == (200, 201)


async def test_close_does_not_wait_for_hung_connections(hung_app):
    database = hung_app.state.context.database

    await asyncio.wait_for(database.close(), HANG_SECONDS)

    assert database.read_engine.pool.checkedin() == 0
