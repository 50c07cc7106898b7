import pytest

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from tests.support.accounts import create_group
from tests.support.api import log_in


@pytest.fixture
def settings(settings):
    values = {"public_url": "https://slotline.test", "smtp_host": "127.0.0.1"}
    return settings.model_copy(update=values)


async def add_person(browser, **values):
    page = await browser.open("people/new")
    return await browser.submit(
        page, "Add", **{"display_name": "Ana Pop", "username": "ana"} | values
    )


async def list_usernames(browser, query=""):
    return (await browser.open(f"people{query}")).list_texts(".username")


async def test_search_ignores_diacritics(browser, factory):
    await factory.create_user(username="stefan", display_name="Ștefan Țepeș")

    assert await list_usernames(browser, "?search=tepes") == ["stefan"]


async def test_status_filter_finds_those_without_a_password(browser, factory, member):
    await factory.create_user(username="ana", password_hash=None)

    assert await list_usernames(browser, "?status=new") == ["ana"]


async def test_group_filter_finds_the_members(browser, factory, member, other_member):
    group = await create_group(factory, "Lab", member)

    assert await list_usernames(browser, f"?groupId={group.id}") == ["member1"]


async def test_added_person_is_invited_by_email(browser):
    page = await add_person(browser, email="ana@example.test")

    assert page.flash == "A link is on its way to ana@example.test."


async def test_added_person_without_an_address_gets_a_working_link(browser, client):
    [url] = (await add_person(browser)).list_texts(".secret code")

    assert "Welcome, Ana Pop" in (await client.get(url)).text


async def test_one_time_password_signs_in(browser, client):
    password = (await add_person(browser, method="password")).list_texts(".secret code")[-1]

    assert (await log_in(client, "ana", password)).status_code == 200


async def test_repeat_says_that_the_password_cannot_be_shown_again(browser):
    form = await browser.open("people/new")
    values = {"display_name": "Ana Pop", "username": "ana", "method": "password"}
    await browser.submit(form, "Add", **values)

    page = await browser.submit(form, "Add", **values)

    assert (page.list_texts("h1"), "shown only once" in page.flash) == (["Ana Pop"], True)


async def test_added_person_joins_the_chosen_groups(browser, factory):
    group = await create_group(factory, "Lab")

    await add_person(browser, group_ids=[group.id])

    assert await list_usernames(browser, f"?groupId={group.id}") == ["ana"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"username": "OPERATOR1"}, {"username": "The username “operator1” is already in use."}),
        ({"username": "a;b"}, {"username": "Leave out commas and semicolons."}),
        ({"email": "ana"}, {"email": "Enter an address such as ana@example.org."}),
    ],
)
async def test_error_is_shown_beside_its_field(browser, values, expected):
    assert (await add_person(browser, **values)).field_errors == expected


async def test_edit_changes_the_account(browser, factory, member):
    await browser.submit(await browser.open(f"people/{member.id}"), "Save", role="admin")

    assert (await factory.load_row(UserRow, member.id)).role == "admin"


async def test_edit_removes_a_group(browser, factory, member):
    group = await create_group(factory, "Lab", member)

    await browser.submit(await browser.open(f"people/{member.id}"), "Save", group_ids=[])

    assert await list_usernames(browser, f"?groupId={group.id}") == []


async def test_stale_edit_keeps_the_newer_change(browser, factory, member):
    page = await browser.open(f"people/{member.id}")
    await factory.update_row(UserRow, member.id, email="maria@example.test")

    await browser.submit(page, "Save", display_name="Maria Pop")

    assert (await factory.load_row(UserRow, member.id)).email == "maria@example.test"


async def test_last_operator_keeps_the_flag(browser, operator):
    page = await browser.open(f"people/{operator.id}")

    page = await browser.submit(page, "Save", is_operator=False)

    assert "last operator" in page.field_errors["is_operator"]


async def test_last_operator_is_not_offered_deactivation(browser, operator):
    assert (await browser.open(f"people/{operator.id}/deactivate")).select("main form") == []


async def test_reset_link_opens_the_reset_form(browser, client, member):
    page = await browser.submit(await browser.open(f"people/{member.id}/access"), "Continue")

    [url] = page.list_texts(".secret code")

    assert "Choose a new password" in (await client.get(url)).text


async def test_directory_is_refused_when_it_is_not_configured(browser, factory, member):
    page = await browser.open(f"people/{member.id}/access")

    await browser.submit(page, "Continue", method="directory")

    assert not (await factory.load_row(UserRow, member.id)).is_directory_user


async def test_sign_out_ends_the_sessions(browser, client, member):
    await browser.submit(await browser.open(f"people/{member.id}/sign-out"), "Sign out everywhere")

    assert (await client.get("/me", headers=member.headers)).status_code == 401


async def test_deactivation_first_shows_the_reservations(browser, member, approved_reservation):
    page = await browser.open(f"people/{member.id}/deactivate")

    assert "1 approved reservation remains" in page.text


async def test_deactivation_first_shows_the_resources_without_a_reviewer(browser, admin):
    page = await browser.open(f"people/{admin.id}/deactivate")

    assert "1 resource loses its only administrator Boardroom" in page.text


async def test_deactivation_cancels_the_requests(browser, factory, member, reservation):
    await browser.submit(await browser.open(f"people/{member.id}/deactivate"), "Deactivate")

    assert (await factory.load_row(ReservationRow, reservation.id)).status == "cancelled"


async def test_request_that_was_not_shown_stops_the_deactivation(
    browser, factory, resource, member
):
    page = await browser.open(f"people/{member.id}/deactivate")
    await factory.create_reservation(resource, member)

    await browser.submit(page, "Deactivate")

    assert (await factory.load_row(UserRow, member.id)).active


async def test_deactivated_person_is_activated(browser, factory):
    user = await factory.create_user(active=False)

    await browser.submit(await browser.open(f"people/{user.id}"), "Activate")

    assert (await factory.load_row(UserRow, user.id)).active


async def test_everyone_new_is_invited(browser, factory, member):
    await factory.create_user(username="ana", email="ana@example.test", password_hash=None)
    await factory.create_user(username="radu", must_change_password=True)

    await browser.submit(await browser.open("people/invite"), "Invite 2 people")

    assert await list_usernames(browser, "?status=invited") == ["ana", "radu"]
