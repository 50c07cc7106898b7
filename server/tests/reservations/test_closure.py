from slotline.models.resources import ResourceRow
from tests.support.api import build_times, get_json, list_items


async def get_closure(client, user, reservation):
    return (await get_json(client, user, f"/reservations/{reservation.id}"))["closure"]


async def test_row_names_the_earliest_blackout_that_overlaps_it(
    client, factory, member, resource, approved_reservation
):
    await factory.create_blackout(resource, "10:45", "12:00", reason="Painting")
    await factory.create_blackout(resource, "09:00", "10:15", reason="New carpet")

    [item] = await list_items(client, member, "/reservations")

    expected = {"cause": "blackout", "reason": "New carpet", **build_times("09:00", "10:15")}
    assert (item["status"], item["closure"]) == ("approved", expected)


async def test_adjoining_blackout_is_no_closure(client, factory, member, resource, reservation):
    await factory.create_blackout(resource, "11:00", "12:00")

    assert await get_closure(client, member, reservation) is None


async def test_inactive_resource_is_a_closure(client, factory, member, resource, reservation):
    await factory.update_row(ResourceRow, resource.id, active=False)

    assert (await get_closure(client, member, reservation))["cause"] == "inactive"


async def test_cancelled_reservation_has_no_closure(client, factory, member, resource):
    cancelled = await factory.create_reservation(resource, member, status="cancelled")
    await factory.create_blackout(resource)

    assert await get_closure(client, member, cancelled) is None
