import asyncio
import json

import pytest

from tests.support.api import post_action, post_message, post_series, put_reservation
from tests.support.waiting import TIMEOUT_SECONDS


@pytest.fixture
async def list_events(client, open_socket, other_member, resource):
    """Return a function that gives the events that an uninvolved member has received."""
    websocket = await open_socket(other_member.token)

    async def receive_events():
        await post_message(client, other_member, resource, "The last event")
        events = []
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (event := json.loads(await websocket.recv()))["type"] != "message_new":
                events.append(event)
        return events

    return receive_events


def build_event(resource, reservation_ids):
    return {
        "type": "reservations_changed",
        "resourceId": resource.id,
        "reservationIds": reservation_ids,
    }


async def test_series_is_one_event(client, list_events, member, resource):
    items = (await post_series(client, member, resource)).json()["items"]

    assert await list_events() == [build_event(resource, [item["id"] for item in items])]


async def test_edit_and_review_are_an_event_each(
    client, list_events, member, admin, resource, reservation
):
    await put_reservation(client, member, reservation)
    await post_action(client, admin, reservation, "approve")

    assert await list_events() == [build_event(resource, [reservation.id])] * 2
