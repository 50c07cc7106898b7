from datetime import timedelta

import pytest
from icalendar import Calendar

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.api import post_action
from tests.support.blackouts import delete_blackout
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


async def test_feed_states_its_refresh_interval_in_both_forms(client, feed_path):
    lines = (await client.get(feed_path)).text.splitlines()

    assert {"REFRESH-INTERVAL;VALUE=DURATION:PT15M", "X-PUBLISHED-TTL:PT15M"} <= set(lines)


async def test_empty_feed_has_a_component(client, feed_path):
    calendar = Calendar.from_ical((await client.get(feed_path)).content)

    assert [component.name for component in calendar.subcomponents] == ["VTIMEZONE"]


async def test_event_has_the_location_and_capacity(client, factory, member, feed_path):
    resource = await factory.create_resource(location="Cluj, floor 2", capacity=8)
    await factory.create_reservation(resource, member)

    [event] = await read_events(client, feed_path)

    assert (event["location"], event["description"]) == ("Cluj, floor 2", "Capacity: 8")


@pytest.mark.parametrize(("language", "word"), [("en", "Closed"), ("ro", "Închis")])
async def test_event_in_a_blackout_says_so(
    client, factory, resource, member, approved_reservation, feed_path, language, word
):
    await factory.update_row(UserRow, member.id, language=language)
    await factory.create_blackout(resource, reason="Painting")

    [event] = await read_events(client, feed_path)

    assert (event["status"], event["summary"], event["description"]) == (
        "TENTATIVE",
        f"{word}: Boardroom",
        f"{word}: Painting",
    )


async def test_removing_the_blackout_confirms_the_event_again(
    client, factory, admin, resource, approved_reservation, feed_path
):
    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    [event] = await read_events(client, feed_path)

    assert (event["status"], event["summary"]) == ("CONFIRMED", "Boardroom")


async def test_deactivation_closes_only_the_events_ahead(
    client, factory, clock, resource, member, approved_reservation, feed_path
):
    await factory.create_reservation(resource, member, "14:00", "15:00", status="approved")
    clock.now = parse_time("12:00")

    await factory.update_row(ResourceRow, resource.id, active=False)

    statuses = [event["status"] for event in await read_events(client, feed_path)]
    assert statuses == ["CONFIRMED", "TENTATIVE"]


@pytest.mark.parametrize(("now", "expected_ends"), [("09:00", []), ("10:20", ["10:21"])])
async def test_feed_follows_a_release(
    client, factory, clock, resource, member, approved_reservation, feed_path, now, expected_ends
):
    await factory.update_row(ResourceRow, resource.id, allow_release=True)
    clock.now = parse_time(now)

    await post_action(client, member, approved_reservation, "release")

    ends = [event.end for event in await read_events(client, feed_path)]
    assert ends == [parse_time(end) for end in expected_ends]
