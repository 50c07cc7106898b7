"""In seeded random organisations, search and suggestions agree with create."""

from datetime import timedelta
from random import Random

import pytest

from tests.support.api import list_items, post_reservation
from tests.support.clock import parse_time

# The week ahead holds a DST change and the start of a new quota week.
NOW = parse_time("2027-03-25T08:07:30Z")
FIRST_SLOT = parse_time("2027-03-25T00:00:00Z")
QUARTER_HOUR = timedelta(minutes=15)


def draw_interval(random, max_quarter_hours=10):
    start = FIRST_SLOT + random.randrange(6 * 96) * QUARTER_HOUR
    return start, start + random.randint(1, max_quarter_hours) * QUARTER_HOUR


async def create_random_resource(random, factory, users):
    resource = await factory.create_resource(
        max_booking_minutes=random.choice([90, 600]),
        buffer_minutes=random.choice([0, 10, 60]),
        max_advance_days=random.choice([None, None, 4]),
        weekly_quota_minutes=random.choice([None, None, 400]),
    )
    if random.random() < 0.5:
        hours = random.choice([(0, 24), (3.5, 22), (8, 18)])
        await factory.create_opening_hours(resource, *hours, random.sample(range(1, 8), 6))
    await factory.create_blackout(resource, *draw_interval(random, max_quarter_hours=60))
    previous_end = FIRST_SLOT
    for start, end in sorted(draw_interval(random) for _ in range(20)):
        status = random.choice(["approved", "pending"]) if start >= previous_end else "pending"
        await factory.create_reservation(resource, random.choice(users), start, end, status=status)
        previous_end = max(previous_end, end)
    return resource


@pytest.fixture
def clock(clock):
    clock.now = NOW
    return clock


@pytest.fixture(params=range(5))
def random(request):
    return Random(request.param)


@pytest.fixture
async def resources(random, factory, member, other_member):
    await factory.set_setting("time_zone", "Europe/Bucharest")
    await factory.set_setting("min_minutes", random.choice(["15", "30"]))
    await factory.set_setting("allow_overlap_pending", random.choice(["true", "false"]))
    return [await create_random_resource(random, factory, [member, other_member]) for _ in range(4)]


@pytest.fixture
def try_reservation(client, member):
    async def create_and_cancel(resource, start, end):
        """Return whether create accepts the interval, leaving the schedule as it was."""
        response = await post_reservation(client, member, resource, start, end)
        assert response.status_code in (201, 422)
        if response.is_success:
            path = f"/reservations/{response.json()['id']}/cancel"
            (await client.post(path, headers=member.headers)).raise_for_status()
        return response.is_success

    return create_and_cancel


async def test_search_offers_exactly_what_create_accepts(
    client, member, random, resources, try_reservation
):
    outcomes = set()
    for _ in range(15):
        start, end = (moment.isoformat() for moment in draw_interval(random))
        found = await list_items(client, member, "/resources", availableFrom=start, availableTo=end)
        for resource in resources:
            is_offered = resource.id in {item["id"] for item in found}
            assert await try_reservation(resource, start, end) == is_offered, (resource, start, end)
            outcomes.add(is_offered)

    assert outcomes == {True, False}


async def test_every_suggestion_saves(client, member, random, resources, try_reservation):
    suggestion_count = 0
    for resource in resources * 3:
        start, end = (moment.isoformat() for moment in draw_interval(random))
        path = f"/resources/{resource.id}/suggestions"
        for slot in await list_items(client, member, path, start=start, end=end):
            assert await try_reservation(resource, slot["start"], slot["end"]), (resource, slot)
            suggestion_count += 1

    assert suggestion_count > 0
