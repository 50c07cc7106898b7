import pytest

from slotline.domains.reservations.no_shows import release_no_shows
from slotline.domains.reservations.uptime import record_heartbeat
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from slotline.models.uptime import UptimeRow
from tests.support.api import get_json, list_items, post_action
from tests.support.clock import DEFAULT_NOW, parse_time


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(check_in_minutes=10, check_in_since=DEFAULT_NOW)


@pytest.fixture
def run_job(app, factory, clock, approved_reservation):
    async def run_job_at(time, up_since="09:00", last_seen_at=None):
        """Return the status of the approved reservation of 10:00 after the job."""
        clock.now = parse_time(time)
        await factory.insert_row(
            UptimeRow,
            id=1,
            up_since=parse_time(up_since),
            last_seen_at=parse_time(last_seen_at or time),
        )
        await release_no_shows(app.state.context)
        return (await factory.load_row(ReservationRow, approved_reservation.id)).status

    return run_job_at


async def test_reservation_is_released_at_its_deadline(run_job):
    assert await run_job("10:10") == "cancelled"


async def test_reservation_stays_before_its_deadline(run_job):
    assert await run_job("10:09") == "approved"


async def test_no_show_is_recorded(client, run_job, member, approved_reservation):
    await run_job("10:10")

    detail = await get_json(client, member, f"/reservations/{approved_reservation.id}")

    assert [(event["type"], event["actorId"]) for event in detail["history"]] == [("no_show", None)]


async def test_owner_is_told_once(app, client, run_job, member):
    await run_job("10:10")
    await release_no_shows(app.state.context)

    notifications = await list_items(client, member, "/notifications")

    assert [item["type"] for item in notifications] == ["reservation_no_show"]


async def test_checked_in_reservation_stays(client, clock, run_job, member, approved_reservation):
    clock.now = parse_time("10:05")
    await post_action(client, member, approved_reservation, "check-in")

    assert await run_job("10:10") == "approved"


async def test_reservation_stays_after_an_outage_in_its_window(run_job):
    assert await run_job("10:30", up_since="09:50") == "approved"


async def test_reservation_stays_while_only_the_worker_runs(run_job):
    assert await run_job("10:30", last_seen_at="10:05") == "approved"


async def test_reservation_that_ended_before_the_job_ran_stays(run_job):
    assert await run_job("11:00") == "approved"


async def test_reservation_that_began_before_the_rule_stays(factory, run_job, resource):
    await factory.update_row(ResourceRow, resource.id, check_in_since=parse_time("10:01"))

    assert await run_job("10:30") == "approved"


async def test_reservation_in_a_blackout_stays(factory, run_job, resource):
    await factory.create_blackout(resource)

    assert await run_job("10:10") == "approved"


@pytest.mark.parametrize(
    ("silent_seconds", "was_interrupted", "expected_seconds"),
    [(10, False, 10), (31, False, 0), (10, True, 0)],
    ids=["steady", "silence", "restart"],
)
async def test_uptime_starts_again_after_any_interruption(
    app, factory, clock, silent_seconds, was_interrupted, expected_seconds
):
    await record_heartbeat(app.state.context, was_interrupted=True)
    clock.advance(seconds=silent_seconds)

    await record_heartbeat(app.state.context, was_interrupted=was_interrupted)

    uptime = await factory.load_row(UptimeRow, 1)
    assert (uptime.last_seen_at - uptime.up_since).seconds == expected_seconds
