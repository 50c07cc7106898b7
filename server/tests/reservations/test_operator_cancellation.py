from datetime import date

import pytest

from slotline.core.errors import ApiError, InvalidFieldError
from slotline.domains.reservations.operator import cancel_requests_of_users, cancel_reservations
from slotline.domains.reservations.schemas import ReservationCancellation
from slotline.models.notifications import NotificationRow
from tests.support.accounts import run_as_operator
from tests.support.api import get_json, list_ids, list_items, post_reservation, post_series
from tests.support.clock import parse_time


@pytest.fixture
def cancel_as_operator(factory):
    async def cancel_selection(*reservations, **selection):
        """Return the ids of the selected reservations."""
        references = [{"id": item.id, "version": item.version} for item in reservations]
        fields = ReservationCancellation(reservations=references, reason="Flooded", **selection)
        return [item.id for item in await run_as_operator(factory, cancel_reservations, fields)]

    return cancel_selection


async def test_cancellation_releases_the_slot(
    client, member, resource, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    assert (await post_reservation(client, member, resource)).status_code == 201


async def test_cancellation_is_recorded_without_an_actor(
    client, member, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    detail = await get_json(client, member, f"/reservations/{approved_reservation.id}")

    [event] = detail["history"]
    assert (event["type"], event["actorId"], event["reason"]) == ("cancelled", None, "Flooded")


async def test_cancellation_notifies_the_owner(
    factory, member, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    assert await factory.count_rows(NotificationRow, NotificationRow.user_id == member.id) == 1


async def test_second_cancellation_is_refused(approved_reservation, cancel_as_operator):
    await cancel_as_operator(approved_reservation)

    with pytest.raises(ApiError, match="already cancelled"):
        await cancel_as_operator(approved_reservation)


async def test_stale_version_is_refused(approved_reservation, cancel_as_operator):
    approved_reservation.version = 7

    with pytest.raises(ApiError, match="has changed"):
        await cancel_as_operator(approved_reservation)


async def test_empty_selection_is_refused(approved_reservation, cancel_as_operator):
    with pytest.raises(InvalidFieldError, match="Select reservations"):
        await cancel_as_operator()


async def test_series_is_cancelled_with_one_notification(
    client, member, resource, cancel_as_operator
):
    series_id = (await post_series(client, member, resource)).json()["seriesId"]

    await cancel_as_operator(series_id=series_id)

    [notification] = await list_items(client, member, "/notifications")
    assert notification["params"]["occurrenceCount"] == 3


async def test_conditions_combine(
    factory, member, other_member, resource, reservation, cancel_as_operator
):
    await factory.create_reservation(resource, other_member)
    await factory.create_reservation(await factory.create_resource(), member)

    assert await cancel_as_operator(user_id=member.id, resource_id=resource.id) == [reservation.id]


async def test_dates_follow_the_organisations_time_zone(
    factory, member, resource, reservation, cancel_as_operator
):
    await factory.set_setting("time_zone", "Europe/Bucharest")
    after_midnight = await factory.create_reservation(resource, member, "22:00", "23:00")

    assert await cancel_as_operator(first_day=date(2027, 2, 3)) == [after_midnight.id]


async def test_selection_leaves_what_has_ended(
    clock, member, approved_reservation, cancel_as_operator
):
    clock.now = parse_time("11:00")

    assert await cancel_as_operator(user_id=member.id) == []


async def test_dry_run_lists_and_changes_nothing(client, member, reservation, cancel_as_operator):
    listed_ids = await cancel_as_operator(user_id=member.id, dry_run=True)

    pending_ids = await list_ids(client, member, "/reservations", status="pending")
    assert listed_ids == pending_ids == [reservation.id]


async def test_only_the_users_pending_requests_are_cancelled(
    factory, member, other_member, resource, reservation, approved_reservation
):
    await factory.create_reservation(resource, other_member)

    cancelled = await run_as_operator(factory, cancel_requests_of_users, [member.id])

    assert [(item.id, item.status) for item in cancelled] == [(reservation.id, "cancelled")]


async def test_operators_cancellation_of_their_own_reservation_is_already_read(
    client, factory, member, approved_reservation
):
    fields = ReservationCancellation(user_id=member.id, reason="Flooded")

    await run_as_operator(factory, cancel_reservations, fields, operator=member)

    assert (await get_json(client, member, "/notifications"))["unreadCount"] == 0
