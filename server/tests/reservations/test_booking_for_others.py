import pytest

from slotline.models.resources import ResourceRow
from tests.support.api import (
    get_error,
    get_field_codes,
    get_json,
    list_ids,
    list_items,
    post_reservation,
    post_series,
)


@pytest.mark.parametrize("post_request", [post_reservation, post_series])
async def test_member_cannot_name_another_owner(
    client, member, other_member, resource, post_request
):
    response = await post_request(client, member, resource, ownerId=other_member.id)

    assert get_error(response) == (403, "forbidden")


async def test_history_names_the_administrator_beside_the_owner(client, admin, member, resource):
    created = (await post_reservation(client, admin, resource, ownerId=member.id)).json()

    detail = await get_json(client, member, f"/reservations/{created['id']}")

    assert (detail["userId"], detail["history"][0]["actorId"]) == (member.id, admin.id)


async def test_owner_is_told(client, admin, member, resource):
    await post_series(client, admin, resource, ownerId=member.id)

    [notification] = await list_items(client, member, "/notifications")

    assert (notification["type"], notification["params"]["actorDisplayName"]) == (
        "reservation_assigned",
        "Andrei Admin",
    )


async def test_owners_quota_applies(client, factory, admin, member, resource, reservation):
    await factory.update_row(ResourceRow, resource.id, weekly_quota_minutes=60)

    response = await post_reservation(client, admin, resource, "14:00", "15:00", ownerId=member.id)

    assert get_field_codes(response) == {"end": "quota_exceeded"}


async def test_inactive_owner_is_refused(client, factory, admin, resource):
    leaver = await factory.create_user(active=False)

    response = await post_reservation(client, admin, resource, ownerId=leaver.id)

    assert get_field_codes(response) == {"ownerId": "invalid"}


@pytest.mark.parametrize("search", ["stefan", "ȘTEFAN", "s.pop"])
async def test_owner_is_found_by_name_or_username(client, factory, admin, member, search):
    owner = await factory.create_user(display_name="Ștefan Pop", username="s.pop")

    assert await list_ids(client, admin, "/users", search=search) == [owner.id]


async def test_search_lists_active_users_alphabetically(client, factory, admin):
    await factory.create_user(display_name="Zoe")
    await factory.create_user(display_name="Ștefan")
    await factory.create_user(display_name="Leaver", active=False)

    items = await list_items(client, admin, "/users")

    assert [item["displayName"] for item in items] == ["Andrei Admin", "Ștefan", "Zoe"]


async def test_administrator_without_a_resource_cannot_search(client, factory):
    unassigned = await factory.create_admin()

    assert get_error(await client.get("/users", headers=unassigned.headers)) == (403, "forbidden")
