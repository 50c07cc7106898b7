import asyncio
from contextlib import asynccontextmanager

import httpx
import pytest

from slotline.accounts.operator import Credential, set_password
from slotline.accounts.password_queue import (
    MAX_QUEUE_LENGTH,
    MAX_QUEUE_LENGTH_PER_ADDRESS,
    PasswordQueue,
)
from slotline.app import create_app
from slotline.errors import RateLimitError
from slotline.http.client_address import normalize_address
from tests.support.api import get_error, get_field_codes
from tests.support.factory import PASSWORD, PASSWORD_HASH

OFFICE_ADDRESS = "192.0.2.1"
HOME_ADDRESS = "198.51.100.1"
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_password_failures": 1})


@pytest.fixture
async def other_worker(settings, clock, database):
    app = create_app(settings, clock)
    yield app
    await app.state.context.database.close()


async def post_from_address(app, address, path, **options):
    transport = httpx.ASGITransport(app, client=(address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="https://slotline.test") as client:
        return await client.post(path, **options)


async def log_in(app, username="member1", password=PASSWORD, address=OFFICE_ADDRESS):
    body = {"username": username, "password": password}
    return await post_from_address(app, address, "/login", json=body)


async def fail_login(app, username="member1"):
    assert (await log_in(app, username, "wrong password")).status_code == 401


async def change_password(app, user, current_password):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return await post_from_address(
        app, OFFICE_ADDRESS, "/me/password", json=body, headers=user.headers
    )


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


async def test_failures_throttle_the_correct_password_on_another_worker(app, other_worker, member):
    await fail_login(app)

    assert get_error(await log_in(other_worker)) == RATE_LIMITED


async def test_account_can_sign_in_from_another_address(app, member):
    await fail_login(app)

    assert (await log_in(app, address=HOME_ADDRESS)).status_code == 200


async def test_other_account_can_sign_in_from_the_same_address(app, member, other_member):
    await fail_login(app)

    assert (await log_in(app, other_member.username)).status_code == 200


async def test_other_spelling_of_the_username_shares_the_count(app, member):
    await fail_login(app)

    assert get_error(await log_in(app, " MEMBER1")) == RATE_LIMITED


async def test_unknown_username_is_throttled_like_a_known_one(app, member):
    await fail_login(app)
    await fail_login(app, "nobody")

    assert (await log_in(app, "nobody")).json() == (await log_in(app)).json()


async def test_retry_after_is_the_rest_of_the_window(app, clock, member):
    await fail_login(app)
    clock.advance(minutes=10)

    assert (await log_in(app)).headers["Retry-After"] == "300"


async def test_refused_attempts_do_not_extend_the_window(app, clock, member):
    await fail_login(app)
    clock.advance(minutes=14)
    await log_in(app)
    clock.advance(minutes=1)

    assert (await log_in(app)).status_code == 200


async def test_correct_sign_ins_are_never_throttled(app, member):
    responses = await asyncio.gather(*(log_in(app) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3


async def test_concurrent_guesses_cannot_exceed_the_limit(app, other_worker, member):
    guesses = (log_in(worker, password="wrong password") for worker in [app, other_worker] * 2)

    responses = await asyncio.gather(*guesses)

    assert sorted(response.status_code for response in responses) == [401, 429, 429, 429]


async def test_current_password_check_is_throttled(app, member):
    first_response = await change_password(app, member, "wrong password")

    assert get_field_codes(first_response) == {"currentPassword": "incorrect_password"}
    assert get_error(await change_password(app, member, PASSWORD)) == RATE_LIMITED


async def test_password_set_by_the_operator_works_at_once(app, database, member):
    await fail_login(app)

    async with database.begin() as connection:
        await set_password(connection, member.username, Credential(PASSWORD_HASH, None))

    assert (await log_in(app)).status_code == 200


async def test_full_queue_refuses_a_sign_in_without_waiting(app, member):
    async with fill_queue(app, [f"203.0.113.{index}" for index in range(MAX_QUEUE_LENGTH)]):
        assert get_error(await log_in(app)) == RATE_LIMITED


async def test_one_address_cannot_fill_the_queue(app, member):
    async with fill_queue(app, [OFFICE_ADDRESS] * MAX_QUEUE_LENGTH_PER_ADDRESS):
        assert get_error(await log_in(app)) == RATE_LIMITED


async def test_check_that_waits_too_long_is_refused():
    queue = PasswordQueue(max_wait_seconds=0)

    async with queue.acquire_slot(OFFICE_ADDRESS):
        with pytest.raises(RateLimitError):
            await queue.acquire_slot(HOME_ADDRESS).__aenter__()


async def test_full_queue_leaves_other_requests_working(app, client, member):
    async with fill_queue(app, [f"203.0.113.{index}" for index in range(MAX_QUEUE_LENGTH)]):
        assert (await client.get("/me", headers=member.headers)).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
        ("not an address", "unknown"),
    ],
)
def test_address_is_normalized(host, expected):
    assert normalize_address(host) == expected
