import asyncio
from contextlib import asynccontextmanager

import pytest

from slotline.core.errors import RateLimitError
from slotline.core.password_queue import MAX_QUEUE_LENGTH_PER_ADDRESS, PasswordQueue
from tests.support.api import get_error, log_in

CLIENT_ADDRESS = "127.0.0.1"
OTHER_ADDRESS = "203.0.113.1"
FULL_QUEUE = [CLIENT_ADDRESS] * MAX_QUEUE_LENGTH_PER_ADDRESS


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
    async with fill_queue(app, FULL_QUEUE):
        assert get_error(await log_in(client)) == (429, "rate_limited")


async def test_refusal_says_that_the_server_is_busy(app, client, member):
    async with fill_queue(app, FULL_QUEUE):
        response = await log_in(client)

    assert response.json()["params"] == {"reason": "busy", "retryAfterSeconds": 3}


async def test_other_address_waits_for_only_one_check_of_a_full_queue():
    queue = PasswordQueue()
    served_addresses = []

    async def run_check(address):
        async with queue.acquire_slot(address):
            served_addresses.append(address)
            await asyncio.sleep(0)

    await asyncio.gather(*map(run_check, [*FULL_QUEUE, OTHER_ADDRESS]))

    assert served_addresses.index(OTHER_ADDRESS) == 1


async def test_check_that_waits_too_long_is_refused():
    queue = PasswordQueue(max_wait_seconds=0)

    async with queue.acquire_slot(CLIENT_ADDRESS):
        with pytest.raises(RateLimitError):
            await queue.acquire_slot(OTHER_ADDRESS).__aenter__()


async def test_full_queue_leaves_other_requests_working(app, client, member):
    async with fill_queue(app, FULL_QUEUE):
        assert (await client.get("/me", headers=member.headers)).status_code == 200
