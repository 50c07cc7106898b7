from datetime import timedelta

import pytest
from icalendar import Calendar

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from tests.support.clock import parse_time


async def create_feed(client, user):
    return (await client.post("/me/calendar-feed", headers=user.headers)).json()["feedPath"]


async def read_events(client, feed_path):
    return Calendar.from_ical((await client.get(feed_path)).content).events


@pytest.fixture
async def feed_path(client, member):
    return await create_feed(client, member)


async def test_feed_is_served_without_a_token(client, feed_path):
    response = await client.get(feed_path)

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


async def test_times_are_written_in_utc(client, factory, resource, member, feed_path):
    await factory.create_reservation(resource, member, "10:00", "11:30")

    response = await client.get(feed_path)

    assert "DTSTART:20270202T100000Z\r\nDTEND:20270202T113000Z\r\n" in response.text


@pytest.mark.parametrize(
    ("status", "expected"),
    [("pending", ["TENTATIVE"]), ("approved", ["CONFIRMED"]), ("rejected", []), ("cancelled", [])],
)
async def test_status_decides_the_event(
    client, factory, resource, member, feed_path, status, expected
):
    await factory.create_reservation(resource, member, status=status)

    assert [event["status"] for event in await read_events(client, feed_path)] == expected


async def test_feed_omits_other_users_reservations(
    client, factory, resource, other_member, feed_path
):
    await factory.create_reservation(resource, other_member)

    assert await read_events(client, feed_path) == []


async def test_feed_keeps_90_days_of_history(client, factory, clock, resource, member, feed_path):
    starts = [clock() - timedelta(days=days) for days in (91, 89)]
    for start in starts:
        await factory.create_reservation(resource, member, start, start + timedelta(hours=1))

    assert [event.start for event in await read_events(client, feed_path)] == [starts[1]]


@pytest.mark.parametrize(
    "description",
    ["ș" * 100, "Keys\nEND:VEVENT\nBEGIN:VEVENT", r"C:\temp\new, 50%2C; done", r"C:\New"],
)
async def test_text_survives_a_parser_unchanged(client, factory, member, feed_path, description):
    resource = await factory.create_resource(name="Sala 1, etaj 2; vest")
    await factory.create_reservation(resource, member, description=description)

    [event] = await read_events(client, feed_path)

    assert (event["summary"], event["description"]) == ("Sala 1, etaj 2; vest", description)


async def test_edit_keeps_the_uid_and_raises_the_sequence(
    client, factory, resource, member, feed_path
):
    reservation = await factory.create_reservation(resource, member)
    [before] = await read_events(client, feed_path)

    await factory.update_row(ReservationRow, reservation.id, end_at=parse_time("11:30"), version=2)

    [after] = await read_events(client, feed_path)
    assert (after.uid, after.sequence) == (before.uid, before.sequence + 1)


async def test_new_feed_revokes_the_previous_one(client, member, feed_path):
    await create_feed(client, member)

    assert (await client.get(feed_path)).status_code == 404


async def test_delete_revokes_the_feed(client, member, feed_path):
    response = await client.delete("/me/calendar-feed", headers=member.headers)

    assert (response.status_code, (await client.get(feed_path)).status_code) == (204, 404)


async def test_feed_of_an_inactive_user_returns_404(client, factory, member, feed_path):
    await factory.update_row(UserRow, member.id, active=False)

    assert (await client.get(feed_path)).status_code == 404


async def test_stored_value_does_not_open_the_feed(client, factory, member, feed_path):
    stored_value = (await factory.load_row(UserRow, member.id)).calendar_feed_hash

    assert (await client.get(f"/calendar/{stored_value}.ics")).status_code == 404
