import pytest

from slotline.models.resources import ResourceRow
from tests.support.api import get_error, get_json, post_action, post_reservation
from tests.support.clock import DEFAULT_NOW, format_time, parse_time


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(
        approval="automatic", check_in_minutes=10, check_in_since=DEFAULT_NOW
    )


async def get_deadline(client, user, reservation):
    return (await get_json(client, user, f"/reservations/{reservation.id}"))["checkInDeadline"]


@pytest.mark.parametrize("time", ["09:45", "10:59"])
async def test_check_in_is_open_from_15_minutes_before_the_start(
    client, clock, member, approved_reservation, time
):
    clock.now = parse_time(time)

    checked_in = (await post_action(client, member, approved_reservation, "check-in")).json()

    assert (checked_in["checkedInAt"], checked_in["checkInDeadline"]) == (format_time(time), None)


@pytest.mark.parametrize("time", ["09:44", "11:00"])
async def test_check_in_outside_its_window_is_refused(
    client, clock, member, approved_reservation, time
):
    clock.now = parse_time(time)

    response = await post_action(client, member, approved_reservation, "check-in")

    assert get_error(response) == (409, "check_in_not_open")


async def test_pending_request_has_no_check_in(client, clock, member, reservation):
    clock.now = parse_time("10:00")

    response = await post_action(client, member, reservation, "check-in")

    assert get_error(response) == (409, "check_in_not_open")


async def test_resource_without_the_rule_has_no_check_in(
    client, factory, clock, member, resource, approved_reservation
):
    await factory.update_row(ResourceRow, resource.id, check_in_minutes=None)
    clock.now = parse_time("10:00")

    response = await post_action(client, member, approved_reservation, "check-in")

    assert get_error(response) == (409, "check_in_not_open")


async def test_repeated_check_in_returns_the_first(client, clock, member, approved_reservation):
    clock.now = parse_time("10:00")
    first = await post_action(client, member, approved_reservation, "check-in")
    clock.advance(minutes=1)

    repeat = await post_action(client, member, approved_reservation, "check-in")

    assert repeat.json() == first.json()


async def test_deadline_counts_from_the_start(client, member, approved_reservation):
    assert await get_deadline(client, member, approved_reservation) == format_time("10:10")


async def test_deadline_counts_from_a_late_approval(client, clock, member, admin, reservation):
    clock.now = parse_time("10:20")
    await post_action(client, admin, reservation, "approve")

    assert await get_deadline(client, member, reservation) == format_time("10:30")


async def test_extension_of_a_checked_in_reservation_is_checked_in(
    client, clock, member, resource, approved_reservation
):
    clock.now = parse_time("10:00")
    await post_action(client, member, approved_reservation, "check-in")

    extension = (await post_reservation(client, member, resource, "11:00", "12:00")).json()

    assert (extension["checkedInAt"], extension["checkInDeadline"]) == (format_time("10:00"), None)


async def test_booking_made_in_the_minute_of_the_rule_has_a_deadline(
    client, factory, clock, member, resource
):
    clock.now = parse_time("2027-02-02T10:00:20Z")
    await factory.update_row(ResourceRow, resource.id, check_in_since=clock.now)
    clock.advance(seconds=10)

    booked = (await post_reservation(client, member, resource, "10:00", "11:00")).json()

    assert booked["checkInDeadline"] == "2027-02-02T10:10:30Z"


async def test_check_in_covers_the_extensions_made_before_it(
    client, factory, clock, member, resource, approved_reservation
):
    extensions = [
        await factory.create_reservation(resource, member, start, end, status="approved")
        for start, end in (("11:00", "11:30"), ("11:30", "12:00"))
    ]
    clock.now = parse_time("10:00")

    await post_action(client, member, approved_reservation, "check-in")

    assert [await get_deadline(client, member, item) for item in extensions] == [None, None]


async def test_check_in_does_not_cover_a_reservation_after_a_gap(
    client, factory, clock, member, resource, approved_reservation
):
    later = await factory.create_reservation(resource, member, "11:01", "12:00", status="approved")
    clock.now = parse_time("10:00")

    await post_action(client, member, approved_reservation, "check-in")

    assert await get_deadline(client, member, later) == format_time("11:11")


async def test_check_in_does_not_cover_the_next_owner(
    client, factory, clock, member, other_member, resource, approved_reservation
):
    following = await factory.create_reservation(
        resource, other_member, "11:00", "12:00", status="approved"
    )
    clock.now = parse_time("10:00")

    await post_action(client, member, approved_reservation, "check-in")

    assert await get_deadline(client, other_member, following) == format_time("11:10")
