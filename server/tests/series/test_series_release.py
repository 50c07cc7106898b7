import pytest

from tests.support.api import list_items, post_series
from tests.support.clock import parse_time


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(approval="automatic")


@pytest.fixture
async def series(client, clock, member, resource):
    """Three approved dates, the first of which is in progress."""
    created = (await post_series(client, member, resource)).json()
    clock.now = parse_time("10:30")
    return created


async def release_series(client, user, series, **body):
    path = f"/reservations/series/{series['seriesId']}/release"
    return (await client.post(path, json=body, headers=user.headers)).json()["results"]


async def test_release_takes_the_dates_ahead_by_default(client, member, series):
    await release_series(client, member, series)

    items = await list_items(client, member, "/reservations")

    assert [(item["status"], item["end"][11:16]) for item in items] == [
        ("approved", "11:00"),
        ("cancelled", "11:00"),
        ("cancelled", "11:00"),
    ]


async def test_named_date_in_progress_ends_early(client, member, series):
    occurrences = [{"id": item["id"]} for item in series["items"][:2]]

    results = await release_series(client, member, series, occurrences=occurrences)

    changed = [result["reservation"] for result in results]
    assert [(item["status"], item["end"][11:16]) for item in changed] == [
        ("approved", "10:31"),
        ("cancelled", "11:00"),
    ]


async def test_release_sends_one_notification_for_all_dates(client, member, admin, series):
    await release_series(client, member, series)

    latest = (await list_items(client, admin, "/notifications"))[0]

    assert (latest["type"], latest["params"]["occurrenceCount"]) == ("reservation_released", 2)
