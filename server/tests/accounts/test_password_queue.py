import asyncio
from contextlib import asynccontextmanager

import pytest

from slotline.core.errors import RateLimitError
from slotline.core.password_queue import (
    MAX_QUEUE_LENGTH,
    MAX_QUEUE_LENGTH_PER_ADDRESS,
    PasswordQueue,
)
from tests.support.api import get_error, log_in

RATE_LIMITED = (429, "rate_limited")
CLIENT_ADDRESS = "127.0.0.1"
OTHER_ADDRESSES = [f"203.0.113.{index}" for index in range(MAX_QUEUE_LENGTH)]


@asynccontextmanager
async def fill_queue(app, addresses):
    """Hold one position in the password queue for each item of `addresses`."""
    release = asyncio.Event()

    async def hold_slot(address):
        async with app.state.context.password_queue.acquire_slot(address):
            await release.wait()

    tasks = [asyncio.create_task(hold_slot(address)) for address in addresses]
    await asyncio.sleep(0)
    yield
    release.set()
    await asyncio.gather(*tasks)


async def test_full_queue_refuses_a_sign_in_without_waiting(app, client, member):
    async with fill_queue(app, OTHER_ADDRESSES):
        assert get_error(await log_in(client)) == RATE_LIMITED


async def test_one_address_cannot_fill_the_queue(app, client, member):
    async with fill_queue(app, [CLIENT_ADDRESS] * MAX_QUEUE_LENGTH_PER_ADDRESS):
        assert get_error(await log_in(client)) == RATE_LIMITED


async def test_check_that_waits_too_long_is_refused():
    queue = PasswordQueue(max_wait_seconds=0)

    async with queue.acquire_slot(CLIENT_ADDRESS):
        with pytest.raises(RateLimitError):
            await queue.acquire_slot(OTHER_ADDRESSES[0]).__aenter__()


async def test_full_queue_leaves_other_requests_working(app, client, member):
    async with fill_queue(app, OTHER_ADDRESSES):
        assert (await client.get("/me", headers=member.headers)).status_code == 200
