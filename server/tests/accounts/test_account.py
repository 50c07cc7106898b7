import asyncio

import pytest

from slotline.domains.accounts.revocation import revoke_access
from tests.support.accounts import create_calendar_feed, create_group
from tests.support.api import (
    NEW_PASSWORD,
    change_password,
    get_error,
    get_field_codes,
    get_json,
    get_with_token,
    log_in,
)
from tests.support.factory import PASSWORD
from tests.support.waiting import IS_BLOCKED, wait_for_connections


async def test_me_describes_the_caller(client, admin, resource):
    assert await get_json(client, admin, "/me") == {
        "id": admin.id,
        "username": "admin1",
        "displayName": "Andrei Admin",
        "role": "admin",
        "active": True,
        "assignedResourceIds": [resource.id],
        "groups": [],
        "email": None,
        "language": "en",
        "emailNotifications": True,
        "mustChangePassword": False,
        "passwordChangedAt": None,
        "calendarFeedActive": False,
        "calendarFeedCreatedAt": None,
        "calendarFeedRevokedAt": None,
        "isDirectoryUser": False,
    }


async def test_me_lists_the_groups(client, factory, member):
    await create_group(factory, "Lab", member)

    assert (await get_json(client, member, "/me"))["groups"] == ["Lab"]


async def test_preferences_change_only_the_given_field(client, member):
    await client.patch("/me/preferences", json={"language": "ro"}, headers=member.headers)

    response = await client.patch(
        "/me/preferences", json={"emailNotifications": False}, headers=member.headers
    )

    assert (response.json()["language"], response.json()["emailNotifications"]) == ("ro", False)


async def test_changed_password_signs_in(client, member):
    await change_password(client, member)

    response = await log_in(client, password=NEW_PASSWORD)

    assert response.status_code == 200


async def test_password_change_revokes_other_tokens(client, factory, member):
    other_token = await factory.create_token(member)

    await change_password(client, member)

    assert (await get_with_token(client, other_token)).status_code == 401


async def test_password_change_keeps_its_own_token(client, member):
    await change_password(client, member)

    assert (await client.get("/me", headers=member.headers)).status_code == 200


async def test_me_has_the_time_of_the_password_change(client, member):
    await change_password(client, member)

    assert (await get_json(client, member, "/me"))["passwordChangedAt"] == "2027-02-01T08:00:00Z"


async def test_password_change_ends_the_calendar_feed(client, member):
    feed_path = await create_calendar_feed(client, member)

    await change_password(client, member)

    assert (await client.get(feed_path)).status_code == 404


async def test_feed_created_during_a_revocation_is_refused(client, database, factory, member):
    async with database.begin() as transaction:
        await revoke_access(transaction, [member.id], factory.clock())
        creation = asyncio.create_task(client.post("/me/calendar-feed", headers=member.headers))
        await wait_for_connections(factory, IS_BLOCKED, 1)

    assert (await creation).status_code == 401


async def test_me_says_that_the_calendar_feed_was_revoked(client, member):
    await create_calendar_feed(client, member)

    await change_password(client, member)

    me = await get_json(client, member, "/me")
    assert me["calendarFeedRevokedAt"] == "2027-02-01T08:00:00Z"


async def test_new_calendar_feed_clears_the_revocation(client, member):
    await create_calendar_feed(client, member)
    await change_password(client, member)

    await create_calendar_feed(client, member)

    assert (await get_json(client, member, "/me"))["calendarFeedRevokedAt"] is None


@pytest.mark.parametrize(
    ("current", "new", "expected"),
    [
        ("wrong password", NEW_PASSWORD, {"currentPassword": "incorrect_password"}),
        (PASSWORD, PASSWORD, {"newPassword": "password_unchanged"}),
        (PASSWORD, "x" * 7, {"newPassword": "too_short"}),
        (PASSWORD, "x" * 129, {"newPassword": "too_long"}),
    ],
)
async def test_invalid_password_change_returns_422(client, member, current, new, expected):
    assert get_field_codes(await change_password(client, member, current, new)) == expected


async def test_one_time_password_blocks_other_routes(client, factory):
    user = await factory.create_user(must_change_password=True)

    response = await client.get("/resources", headers=user.headers)

    assert get_error(response) == (403, "password_change_required")


@pytest.mark.parametrize("path", ["/me", "/config"])
async def test_one_time_password_allows_account_routes(client, factory, path):
    user = await factory.create_user(must_change_password=True)

    assert (await client.get(path, headers=user.headers)).status_code == 200


async def test_password_change_allows_the_other_routes(client, factory):
    user = await factory.create_user(must_change_password=True)

    await change_password(client, user)

    assert (await client.get("/resources", headers=user.headers)).status_code == 200
