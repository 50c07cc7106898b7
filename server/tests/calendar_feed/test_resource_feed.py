import pytest
from icalendar import Calendar

from slotline.domains.calendar_feed.resource_feed import create_resource_feed
from slotline.models.resources import ResourceRow
from tests.support.accounts import run_as_operator


@pytest.fixture
async def feed_path(factory, resource):
    return await run_as_operator(factory, create_resource_feed, resource.id)


@pytest.fixture
def read_calendar(client, feed_path):
    async def fetch_calendar(**params):
        return Calendar.from_ical((await client.get(feed_path, params=params)).content)

    return fetch_calendar


async def test_calendar_is_named_for_the_resource(read_calendar):
    assert (await read_calendar())["x-wr-calname"] == "Boardroom"


async def test_feed_names_the_owners_of_only_this_resource(
    factory, other_member, approved_reservation, read_calendar
):
    await factory.create_reservation(await factory.create_resource(), other_member)

    assert [event["summary"] for event in (await read_calendar()).events] == ["Maria Member"]


@pytest.mark.parametrize("is_shared", [False, True])
async def test_description_appears_only_if_shared(
    client, factory, resource, member, feed_path, is_shared
):
    await factory.create_reservation(
        resource, member, description="Interview", description_shared=is_shared
    )

    assert ("Interview" in (await client.get(feed_path)).text) is is_shared


async def test_blackout_is_an_event_in_the_requested_language(factory, resource, read_calendar):
    await factory.create_blackout(resource, reason="Zugrăvit")

    [event] = (await read_calendar(language="ro")).events

    assert event["summary"] == "Închis: Zugrăvit"


async def test_new_feed_revokes_the_previous_one(client, factory, resource, feed_path):
    await run_as_operator(factory, create_resource_feed, resource.id)

    assert (await client.get(feed_path)).status_code == 404


async def test_feed_of_an_inactive_resource_returns_404(client, factory, resource, feed_path):
    await factory.update_row(ResourceRow, resource.id, active=False)

    assert (await client.get(feed_path)).status_code == 404


async def test_stored_value_does_not_open_the_feed(client, factory, resource, feed_path):
    stored_value = (await factory.load_row(ResourceRow, resource.id)).calendar_feed_hash

    assert (await client.get(f"/calendar/resources/{stored_value}.ics")).status_code == 404
