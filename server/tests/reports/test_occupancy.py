from datetime import date
from zoneinfo import ZoneInfo

import pytest

from slotline.booking.local_time import build_period
from slotline.domains.reports.occupancy import load_busiest_hours, load_utilisation

UTC = ZoneInfo("UTC")
# The day of the factory's reservations, a Tuesday.
DAY = build_period(date(2027, 2, 2), date(2027, 2, 2), UTC)
TUESDAY = 1


@pytest.fixture
async def connection(database):
    async with database.connect() as connection:
        yield connection


@pytest.fixture
def reserve(factory, resource, member):
    return lambda start, end: factory.create_reservation(
        resource, member, start, end, status="approved"
    )


async def test_utilisation_is_the_used_share_of_opening_hours(
    connection, factory, resource, reserve
):
    await factory.create_opening_hours(resource, 8, 16)
    await reserve("10:00", "12:00")

    assert (await load_utilisation(connection, DAY)).ratio == 2 / 8


async def test_time_outside_opening_hours_does_not_raise_utilisation(
    connection, factory, resource, reserve
):
    await factory.create_opening_hours(resource, 8, 16)
    await reserve("06:00", "20:00")

    utilisation = await load_utilisation(connection, DAY)

    assert (utilisation.used_minutes, utilisation.ratio) == (14 * 60, 1)


async def test_overlapping_blackouts_are_subtracted_once(connection, factory, resource, reserve):
    await factory.create_opening_hours(resource, 8, 16)
    await reserve("10:00", "12:00")
    await factory.create_blackout(resource, "11:00", "13:00")
    await factory.create_blackout(resource, "11:30", "18:00")

    utilisation = await load_utilisation(connection, DAY)

    assert (utilisation.used_minutes, utilisation.open_minutes) == (60, 180)


async def test_unused_inactive_resource_is_left_out(connection, factory, resource):
    await factory.create_resource(active=False)

    utilisation = await load_utilisation(connection, DAY)

    assert [item.name for item in utilisation.resources] == ["Boardroom"]


async def test_busiest_hours_split_a_reservation_at_local_hours(connection, reserve):
    await reserve("10:00", "11:00")

    minutes = await load_busiest_hours(connection, DAY, ZoneInfo("Asia/Kolkata"))

    assert minutes[TUESDAY][14:18] == [0, 30, 30, 0]


async def test_busiest_hours_leave_out_blackouts(connection, factory, resource, reserve):
    await reserve("10:00", "12:00")
    await factory.create_blackout(resource, "10:15", "11:00")

    minutes = await load_busiest_hours(connection, DAY, UTC)

    assert minutes[TUESDAY][10:12] == [15, 60]
