import pytest

from tests.support.api import get_error, get_json, list_items


async def test_list_has_active_resources_by_name(client, factory, member):
    await factory.create_resource(name="Van")
    await factory.create_resource(name="camera")
    await factory.create_resource(name="Old printer", active=False)

    items = await list_items(client, member, "/resources")

    assert [item["name"] for item in items] == ["camera", "Van"]


async def test_new_resource_has_every_rule_off(client, member, resource):
    assert await get_json(client, member, f"/resources/{resource.id}") == {
        "id": resource.id,
        "name": "Boardroom",
        "type": "room",
        "description": None,
        "maxBookingMinutes": 120,
        "location": None,
        "capacity": None,
        "icon": None,
        "active": True,
        "administrators": [],
        "photoId": None,
        "rules": {
            "openingHours": [],
            "bufferMinutes": 0,
            "maxAdvanceDays": None,
            "weeklyQuotaMinutes": None,
            "approval": "manual",
            "allowRelease": False,
            "checkInMinutes": None,
            "allowedGroups": [],
            "automaticGroups": [],
        },
        "canReserve": True,
        "isInstant": False,
        "isFavorite": False,
        "pendingOverlapCount": None,
    }


async def test_resource_shows_its_rules(client, factory, member):
    resource = await factory.create_resource(
        buffer_minutes=10, max_advance_days=30, weekly_quota_minutes=240
    )
    await factory.create_opening_hours(resource, 8.5, 24, weekdays=[7])

    assert (await get_json(client, member, f"/resources/{resource.id}"))["rules"] == {
        "openingHours": [{"weekday": 7, "opensAt": "08:30", "closesAt": "24:00"}],
        "bufferMinutes": 10,
        "maxAdvanceDays": 30,
        "weeklyQuotaMinutes": 240,
        "approval": "manual",
        "allowRelease": False,
        "checkInMinutes": None,
        "allowedGroups": [],
        "automaticGroups": [],
    }


async def test_resource_lists_only_active_administrators(client, factory, member, admin, resource):
    await factory.create_admin(resource, active=False)

    body = await get_json(client, member, f"/resources/{resource.id}")

    assert body["administrators"] == [{"id": admin.id, "displayName": "Andrei Admin"}]


async def test_inactive_resource_returns_404(client, factory, member):
    resource = await factory.create_resource(active=False)

    response = await client.get(f"/resources/{resource.id}", headers=member.headers)

    assert get_error(response) == (404, "not_found")


async def test_names_are_in_alphabetical_order(client, factory, member):
    for name in ("Zona", "Șura", "Lab 10", "Lab 2", "ălbum"):
        await factory.create_resource(name=name)

    items = await list_items(client, member, "/resources")

    assert [item["name"] for item in items] == ["ălbum", "Lab 2", "Lab 10", "Șura", "Zona"]


async def test_administrators_are_in_alphabetical_order(client, factory, member, resource):
    for name in ("Zoe", "Ștefan", "ana"):
        await factory.create_admin(resource, display_name=name)

    body = await get_json(client, member, f"/resources/{resource.id}")

    assert [item["displayName"] for item in body["administrators"]] == ["ana", "Ștefan", "Zoe"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"location": "cluj"}, ["Booth", "Hall"]),
        ({"minCapacity": 8}, ["Hall", "Studio"]),
        ({"location": "Cluj", "minCapacity": 8}, ["Hall"]),
    ],
)
async def test_list_filters_by_location_and_capacity(client, factory, member, params, expected):
    await factory.create_resource(name="Booth", location="Cluj", capacity=1)
    await factory.create_resource(name="Hall", location="Cluj", capacity=8)
    await factory.create_resource(name="Studio", location="Iași", capacity=20)
    await factory.create_resource(name="Van")

    items = await list_items(client, member, "/resources", **params)

    assert [item["name"] for item in items] == expected
