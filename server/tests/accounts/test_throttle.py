import asyncio

import pytest

from slotline.domains.accounts.credentials import Credential, set_password
from tests.support.accounts import run_as_operator
from tests.support.api import change_password, get_error, log_in
from tests.support.application import create_client, open_app
from tests.support.factory import PASSWORD, PASSWORD_HASH

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_password_failures": 1})


@pytest.fixture
async def other_worker_client(settings, clock, database):
    async with open_app(settings, clock) as app, create_client(app) as client:
        yield client


async def record_failed_login(client, username="member1"):
    assert (await log_in(client, username, "wrong password")).status_code == 401


async def test_failures_throttle_the_correct_password_on_another_worker(
    client, other_worker_client, member
):
    await record_failed_login(client)

    assert get_error(await log_in(other_worker_client)) == RATE_LIMITED


async def test_account_can_sign_in_from_another_address(app, client, member):
    await record_failed_login(client)

    async with create_client(app, client=("198.51.100.1", 50000)) as other_address_client:
        response = await log_in(other_address_client)

    assert response.status_code == 200


async def test_other_account_can_sign_in_from_the_same_address(client, member, other_member):
    await record_failed_login(client)

    assert (await log_in(client, other_member.username)).status_code == 200


async def test_other_spelling_of_the_username_shares_the_count(client, member):
    await record_failed_login(client)

    assert get_error(await log_in(client, " MEMBER1")) == RATE_LIMITED


async def test_count_does_not_link_an_email_address_to_its_username(client, factory):
    await factory.create_user(username="ana", email="ana@example.org")
    await record_failed_login(client, "ana")

    assert (await log_in(client, "ana@example.org", "wrong password")).status_code == 401


async def test_email_address_is_throttled(client, factory):
    await factory.create_user(email="ana@example.org")
    await record_failed_login(client, "ana@example.org")

    assert get_error(await log_in(client, "Ana@example.org\u200b")) == RATE_LIMITED


async def test_refusal_says_that_a_retry_will_not_help(client, member):
    await record_failed_login(client)

    assert (await log_in(client)).json()["params"]["reason"] == "too_many_attempts"


async def test_unknown_username_is_throttled_like_a_known_one(client, member):
    await record_failed_login(client)
    await record_failed_login(client, "nobody")

    assert (await log_in(client, "nobody")).json() == (await log_in(client)).json()


async def test_retry_after_is_the_rest_of_the_window(client, clock, member):
    await record_failed_login(client)
    clock.advance(minutes=10)

    assert (await log_in(client)).headers["Retry-After"] == "300"


async def test_refused_attempts_do_not_extend_the_window(client, clock, member):
    await record_failed_login(client)
    clock.advance(minutes=14)
    await log_in(client)
    clock.advance(minutes=1)

    assert (await log_in(client)).status_code == 200


async def test_correct_sign_ins_are_never_throttled(client, member):
    responses = await asyncio.gather(*(log_in(client) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3


async def test_concurrent_guesses_cannot_exceed_the_limit(client, other_worker_client, member):
    guesses = (
        log_in(sender, password="wrong password") for sender in [client, other_worker_client] * 2
    )

    responses = await asyncio.gather(*guesses)

    assert sorted(response.status_code for response in responses) == [401, 429, 429, 429]


async def test_current_password_check_is_throttled(client, member):
    await change_password(client, member, "wrong password")

    assert get_error(await change_password(client, member, PASSWORD)) == RATE_LIMITED


@pytest.mark.parametrize("name", ["ana", "ana@example.org"])
async def test_password_set_by_the_operator_works_at_once(client, factory, name):
    user = await factory.create_user(username="ana", email="ana@example.org")
    await record_failed_login(client, name)

    await run_as_operator(factory, set_password, user.id, Credential(PASSWORD_HASH))

    assert (await log_in(client, name)).status_code == 200
