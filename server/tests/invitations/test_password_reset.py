import pytest

from slotline.domains.invitations.reset import (
    MAX_OPEN_RESET_LINKS,
    MAX_REQUESTS_PER_ADDRESS,
    MAX_REQUESTS_PER_USERNAME,
)
from tests.support.api import get_error, log_in
from tests.support.application import create_client, open_app
from tests.support.statements import StatementCounter


async def request_reset(client, username="ana"):
    return await client.post("/password-reset", json={"username": username})


@pytest.mark.parametrize("username", ["ana", "ANA@example.test"])
async def test_request_sends_a_link(client, smtp, ana, send_links, username):
    await request_reset(client, username)

    await send_links()

    assert smtp.list_recipients() == ["ana@example.test"]


async def test_unknown_username_gets_the_same_answer(client, ana):
    responses = [await request_reset(client, username) for username in ("ana", "nobody")]

    assert [(item.status_code, item.text) for item in responses] == [(202, "null")] * 2


async def test_unknown_username_runs_as_many_statements(app, client, ana):
    await request_reset(client, "first connection")
    counter = StatementCounter(app.state.context.database)

    await request_reset(client)
    known_count = counter.take_count()
    await request_reset(client, "nobody")

    assert counter.take_count() == known_count


@pytest.mark.parametrize(
    "values",
    [{"active": False}, {"is_directory_user": True, "password_hash": None}, {"email": None}],
)
async def test_account_that_cannot_use_a_link_gets_none(client, factory, send_links, values):
    await factory.create_user(**{"username": "radu", "email": "radu@example.test"} | values)

    await request_reset(client, "radu")

    assert await send_links() == []


async def test_request_keeps_the_password(client, ana):
    await request_reset(client)

    assert (await log_in(client, "ana")).status_code == 200


async def test_request_keeps_the_sessions(client, ana):
    await request_reset(client)

    assert (await client.get("/me", headers=ana.headers)).status_code == 200


async def test_request_keeps_an_invitation(client, invitation_url):
    await request_reset(client)

    assert (await client.get(invitation_url)).status_code == 200


async def test_link_expires_after_an_hour(client, clock, ana, send_links):
    await request_reset(client)
    [url] = await send_links()

    clock.advance(hours=1)

    assert (await client.get(url)).status_code == 404


async def test_link_ignores_the_host_header(client, ana, send_links):
    await client.post("/password-reset", json={"username": "ana"}, headers={"Host": "other.test"})

    assert (await send_links())[0].startswith("https://slotline.test/password/")


async def test_mailbox_gets_a_bounded_number_of_links(client, ana, send_links):
    for _ in range(MAX_OPEN_RESET_LINKS + 1):
        await request_reset(client)

    assert len(await send_links()) == MAX_OPEN_RESET_LINKS


@pytest.mark.parametrize("username", ["ana", "nobody"])
async def test_requests_for_one_username_are_throttled(client, ana, username):
    for _ in range(MAX_REQUESTS_PER_USERNAME):
        await request_reset(client, username)

    assert get_error(await request_reset(client, username)) == (429, "rate_limited")


async def test_requests_from_one_address_are_throttled(client):
    for index in range(MAX_REQUESTS_PER_ADDRESS):
        await request_reset(client, f"user{index}")

    assert get_error(await request_reset(client)) == (429, "rate_limited")


async def test_sign_in_options_offer_the_reset(client):
    assert (await client.get("/sign-in-options")).json()["passwordResetEnabled"] is True


async def test_sign_in_options_say_whom_to_ask_without_mail(settings, factory):
    await factory.set_setting("help_contact", "Reception")

    async with (
        open_app(settings.model_copy(update={"smtp_host": None})) as app,
        create_client(app) as client,
    ):
        options = (await client.get("/sign-in-options")).json()

    assert options == {
        "passwordResetEnabled": False,
        "directoryEnabled": False,
        "helpContact": "Reception",
    }
