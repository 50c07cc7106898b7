"""What the owners of reservations are told of a blackout or a deactivation."""

from types import SimpleNamespace

import pytest

from slotline.domains.resources.operator import activate_resource, deactivate_resource
from slotline.models.resources import ResourceRow
from tests.support.accounts import run_as_operator
from tests.support.api import get_json, post_series
from tests.support.blackouts import delete_blackout, post_blackout
from tests.support.clock import format_time, parse_time
from tests.support.notifications import list_notifications, list_recipient_ids


@pytest.fixture
def list_closures(client, member):
    return lambda user=member: list_notifications(client, user, "resource_closed")


async def test_blackout_tells_the_owner_why(
    client, admin, resource, approved_reservation, list_closures
):
    await post_blackout(client, admin, resource, reason="Painting")

    [notification] = await list_closures()

    params = notification["params"]
    assert (notification["refId"], params["start"], params["reason"]) == (
        approved_reservation.id,
        format_time("10:00"),
        "Painting",
    )


async def test_blackout_tells_nobody_outside_it(client, factory, admin, resource, reservation):
    await post_blackout(client, admin, resource, "11:00", "12:00")

    assert await list_recipient_ids(factory) == []


async def test_series_gets_one_notification_with_the_affected_count(
    client, admin, member, resource, list_closures
):
    await post_series(client, member, resource)

    await post_blackout(client, admin, resource, "2027-02-03T00:00:00Z", "2027-02-10T00:00:00Z")

    assert [item["params"]["occurrenceCount"] for item in await list_closures()] == [2]


async def test_separate_reservations_get_one_notification_each(
    client, factory, admin, member, resource, reservation, list_closures
):
    await factory.create_reservation(resource, member, "11:00", "12:00")

    await post_blackout(client, admin, resource)

    assert len(await list_closures()) == 2


async def test_administrators_own_closure_is_already_read(
    client, factory, admin, resource, list_closures
):
    await factory.create_reservation(resource, admin)

    await post_blackout(client, admin, resource)

    assert (await list_closures(admin))[0]["readAt"] is not None


async def test_removing_the_blackout_marks_its_notification_read(
    client, admin, resource, reservation, list_closures
):
    blackout = SimpleNamespace(**(await post_blackout(client, admin, resource)).json())

    await delete_blackout(client, admin, resource, blackout)

    assert (await list_closures())[0]["readAt"] is not None


async def test_removing_another_blackout_leaves_the_notification_unread(
    client, factory, admin, resource, reservation, list_closures
):
    await post_blackout(client, admin, resource)
    other_blackout = await factory.create_blackout(resource, "15:00", "16:00")

    await delete_blackout(client, admin, resource, other_blackout)

    assert (await list_closures())[0]["readAt"] is None


async def test_deactivation_tells_the_owners_of_approved_and_pending_reservations(
    factory, resource, member, other_member, approved_reservation
):
    await factory.create_reservation(resource, other_member, "12:00", "13:00")

    await run_as_operator(factory, deactivate_resource, resource.id)

    assert await list_recipient_ids(factory) == [member.id, other_member.id]


async def test_repeated_deactivation_notifies_once(factory, resource, reservation, list_closures):
    await run_as_operator(factory, deactivate_resource, resource.id)

    await run_as_operator(factory, deactivate_resource, resource.id)

    assert len(await list_closures()) == 1


async def test_reactivation_marks_the_notification_read(
    factory, resource, reservation, list_closures
):
    await run_as_operator(factory, deactivate_resource, resource.id)

    await run_as_operator(factory, activate_resource, resource.id)

    assert (await list_closures())[0]["readAt"] is not None


@pytest.fixture
async def get_check_in_deadline(client, factory, clock, member, resource, approved_reservation):
    """Turn check-in on, and move the clock into the reservation."""
    await factory.update_row(ResourceRow, resource.id, check_in_minutes=10, check_in_since=clock())
    clock.now = parse_time("10:30")

    async def get_deadline():
        body = await get_json(client, member, f"/reservations/{approved_reservation.id}")
        return body["checkInDeadline"]

    return get_deadline


async def test_lifted_closure_asks_no_check_in_of_a_reservation_in_progress(
    client, factory, admin, resource, get_check_in_deadline
):
    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    assert await get_check_in_deadline() is None


async def test_reactivation_asks_no_check_in_of_a_reservation_in_progress(
    factory, resource, get_check_in_deadline
):
    await run_as_operator(factory, deactivate_resource, resource.id)

    await run_as_operator(factory, activate_resource, resource.id)

    assert await get_check_in_deadline() is None


async def test_lifted_closure_of_another_time_keeps_the_check_in_deadline(
    client, factory, admin, member, resource, get_check_in_deadline
):
    await factory.create_reservation(resource, member, "15:00", "16:00", status="approved")
    blackout = await factory.create_blackout(resource, "15:00", "16:00")

    await delete_blackout(client, admin, resource, blackout)

    assert await get_check_in_deadline() == format_time("10:10")
