from tests.support.api import post_action, post_series, put_reservation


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
