import asyncio
from collections import Counter

import pytest

from tests.support.api import get_field_codes, get_json, list_items, post_reservation, post_series


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(approval="automatic")


async def test_request_is_approved_at_once(client, member, resource):
    booked = (await post_reservation(client, member, resource)).json()

    assert (booked["status"], booked["reviewedBy"]) == ("approved", None)


async def test_every_date_of_a_series_is_approved(client, member, resource):
    items = (await post_series(client, member, resource)).json()["items"]

    assert [item["status"] for item in items] == ["approved"] * 3


async def test_history_says_that_the_approval_was_automatic(client, member, resource):
    booked = (await post_reservation(client, member, resource)).json()

    history = (await get_json(client, member, f"/reservations/{booked['id']}"))["history"]

    assert [(event["type"], event["actorId"]) for event in history] == [
        ("requested", member.id),
        ("auto_approved", None),
    ]


async def test_administrator_is_informed(client, member, admin, resource):
    await post_reservation(client, member, resource)

    [notification] = await list_items(client, admin, "/notifications")

    assert (notification["type"], notification["params"]["status"]) == (
        "reservation_new",
        "approved",
    )


async def test_administrator_has_nothing_to_review(client, member, admin, resource):
    await post_reservation(client, member, resource)

    assert await list_items(client, admin, "/approvals") == []


async def test_booking_can_be_released(client, member, resource):
    booked = (await post_reservation(client, member, resource)).json()

    response = await client.post(f"/reservations/{booked['id']}/release", headers=member.headers)

    assert response.json()["status"] == "cancelled"


async def test_repeated_key_returns_the_booking_and_not_an_overlap(client, member, resource):
    first = await post_reservation(client, member, resource, key="a")

    assert (await post_reservation(client, member, resource, key="a")).json() == first.json()


async def test_one_of_50_simultaneous_requests_wins(client, factory, resource):
    users = [await factory.create_user() for _ in range(50)]

    responses = await asyncio.gather(*(post_reservation(client, user, resource) for user in users))

    outcomes = Counter(
        "booked" if response.is_success else get_field_codes(response)["start"]
        for response in responses
    )
    assert outcomes == {"booked": 1, "overlaps_approved": 49}
