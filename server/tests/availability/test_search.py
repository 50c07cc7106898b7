import pytest

from tests.support.api import get_field_codes, list_items
from tests.support.clock import format_time


async def search_resources(client, user, start="10:00", end="11:00"):
    interval = {"availableFrom": format_time(start), "availableTo": format_time(end)}
    return await list_items(client, user, "/resources", **interval)


async def test_search_omits_booked_and_marks_resources_with_pending_requests(
    client, factory, member, resource
):
    await factory.create_reservation(resource, member)
    await factory.create_reservation(await factory.create_resource(), member, status="approved")

    items = await search_resources(client, member)

    assert [(item["id"], item["pendingOverlapCount"]) for item in items] == [(resource.id, 1)]


@pytest.mark.parametrize(
    ("start", "end"),
    [("11:00", "10:00"), ("10:00", "10:01"), ("2027-01-01T10:00:00Z", "2027-01-01T11:00:00Z")],
)
async def test_search_for_an_impossible_interval_is_empty(client, member, resource, start, end):
    assert await search_resources(client, member, start, end) == []


async def test_search_needs_both_ends(client, member):
    params = {"availableFrom": format_time("10:00")}

    response = await client.get("/resources", params=params, headers=member.headers)

    assert get_field_codes(response) == {"availableTo": "required"}
