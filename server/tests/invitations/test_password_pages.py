import asyncio
import logging

import pytest

from slotline.domains.accounts.credentials import Credential, set_password
from slotline.domains.accounts.schemas import UserChanges
from slotline.domains.accounts.users import update_user
from slotline.domains.invitations.service import invite_users
from slotline.domains.membership.deactivation import activate_user, deactivate_user
from tests.support.accounts import create_calendar_feed, run_as_operator
from tests.support.api import NEW_PASSWORD, log_in
from tests.support.browser import HtmlPage
from tests.support.factory import PASSWORD_HASH


async def choose_password(client, url, password=NEW_PASSWORD, repeated_password=None):
    form = {"password": password, "repeated_password": repeated_password or password}
    return HtmlPage(await client.post(url, data=form))


async def test_chosen_password_signs_in(client, invitation_url):
    await choose_password(client, invitation_url)

    assert (await log_in(client, "ana", NEW_PASSWORD)).status_code == 200


async def test_saved_page_opens_the_app_with_the_address_and_username(client, invitation_url):
    page = await choose_password(client, invitation_url)

    assert (
        page.find_control("a", "Open Slotline")["href"]
        == "slotline://sign-in?server=https%3A%2F%2Fslotline.test&username=ana"
    )


async def test_link_survives_a_mail_scanner(client, invitation_url):
    await client.head(invitation_url)
    await client.get(invitation_url)

    assert "Your password is saved" in (await choose_password(client, invitation_url)).text


async def test_link_works_once(client, invitation_url):
    await choose_password(client, invitation_url)

    assert "no longer works" in (await choose_password(client, invitation_url)).text


async def test_one_of_two_simultaneous_uses_succeeds(client, invitation_url):
    pages = await asyncio.gather(*(choose_password(client, invitation_url) for _ in range(2)))

    assert sorted(page.status_code for page in pages) == [200, 404]


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (168, 404)])
async def test_invitation_lasts_seven_days(client, clock, invitation_url, hours, expected_status):
    clock.advance(hours=hours)

    assert (await client.get(invitation_url)).status_code == expected_status


async def test_using_a_link_ends_the_sessions(client, ana, invitation_url):
    await choose_password(client, invitation_url)

    assert (await client.get("/me", headers=ana.headers)).status_code == 401


async def test_using_a_link_ends_the_calendar_feed(client, ana, invitation_url):
    feed_path = await create_calendar_feed(client, ana)

    await choose_password(client, invitation_url)

    assert (await client.get(feed_path)).status_code == 404


async def test_previous_password_works_until_the_link_is_used(client, invitation_url):
    assert (await log_in(client, "ana")).status_code == 200


async def test_new_invitation_replaces_the_link(client, factory, ana, invitation_url):
    await run_as_operator(factory, invite_users, [ana.id])

    assert (await client.get(invitation_url)).status_code == 404


async def test_new_email_address_revokes_the_link(client, factory, ana, invitation_url):
    await run_as_operator(factory, update_user, ana.id, UserChanges(email="pop@example.test"))

    assert (await client.get(invitation_url)).status_code == 404


async def test_new_password_revokes_the_link(client, factory, ana, invitation_url):
    await run_as_operator(factory, set_password, ana.id, Credential(PASSWORD_HASH))

    assert (await client.get(invitation_url)).status_code == 404


async def test_activation_does_not_revive_a_link(client, factory, ana, invitation_url):
    await run_as_operator(factory, deactivate_user, ana.id)
    await run_as_operator(factory, activate_user, ana.id)

    assert (await client.get(invitation_url)).status_code == 404


@pytest.mark.parametrize(
    ("password", "repeated_password", "expected_field"),
    [
        ("short", "short", "password"),
        ("x" * 129, "x" * 129, "password"),
        (NEW_PASSWORD, "another password", "repeated_password"),
    ],
)
async def test_error_is_shown_beside_its_field(
    client, invitation_url, password, repeated_password, expected_field
):
    page = await choose_password(client, invitation_url, password, repeated_password)

    assert list(page.field_errors) == [expected_field]


async def test_page_sends_no_referer(client, invitation_url):
    assert (await client.get(invitation_url)).headers["Referrer-Policy"] == "no-referrer"


def test_access_log_omits_the_token(app, caplog):
    with caplog.at_level(logging.INFO):
        logging.getLogger("uvicorn.access").info("%s %s", "GET", "/password/0123abcd?language=ro")

    assert caplog.messages == ["GET /password/[redacted]"]


async def test_display_name_stays_text(client, factory, ana, invitation_url):
    await run_as_operator(factory, update_user, ana.id, UserChanges(display_name="<b>Ana</b>"))

    assert "Welcome, <b>Ana</b>" in HtmlPage(await client.get(invitation_url)).text


async def test_forgot_page_sends_a_link(client, ana, send_links):
    await client.post("/password/forgot", data={"username": "ana"})

    assert len(await send_links()) == 1


async def test_forgot_page_answers_alike_for_an_unknown_username(client, ana):
    known = await client.post("/password/forgot", data={"username": "ana"})

    assert (await client.post("/password/forgot", data={"username": "nobody"})).text == known.text


async def test_forgot_page_requires_a_username(client):
    page = HtmlPage(await client.post("/password/forgot", data={"username": " "}))

    assert list(page.field_errors) == ["username"]
