import pytest

from slotline.domains.context import AppContext
from slotline.domains.resources.operator import activate_resource
from slotline.domains.resources.operator_rules import set_opening_hours, set_rules
from slotline.domains.resources.operator_schemas import RuleChanges
from slotline.domains.settings.operator import SettingChanges, update_settings
from slotline.domains.waitlist.offers import offer_freed_slots
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.accounts import create_group, run_as_operator
from tests.support.api import build_times, list_ids, post_action, put_reservation
from tests.support.blackouts import delete_blackout
from tests.support.clock import parse_time
from tests.support.notifications import list_notifications
from tests.support.waitlist import create_waitlist_entry

FULL_INTERVAL = [build_times("10:00", "11:00")]


@pytest.fixture
async def list_offers(client, factory, resource, other_member):
    """Put `other_member` on the waitlist for 10:00 to 11:00, and read the times offered."""
    await create_waitlist_entry(factory, resource, other_member)

    async def list_offered_times():
        items = await list_notifications(client, other_member, "slot_available")
        return [{key: item["params"][key] for key in ("start", "end")} for item in items]

    return list_offered_times


@pytest.fixture
def run_job(settings, clock, database):
    return lambda: offer_freed_slots(AppContext(settings, clock, database))


async def test_release_offers_the_time(
    client, factory, resource, member, approved_reservation, list_offers
):
    await factory.update_row(ResourceRow, resource.id, allow_release=True)

    await post_action(client, member, approved_reservation, "release")

    assert await list_offers() == FULL_INTERVAL


@pytest.mark.parametrize(("buffer_minutes", "start"), [(0, "10:21"), (10, "10:31")])
async def test_ending_early_offers_the_rest(
    client,
    factory,
    clock,
    resource,
    member,
    approved_reservation,
    list_offers,
    buffer_minutes,
    start,
):
    await factory.update_row(
        ResourceRow, resource.id, allow_release=True, buffer_minutes=buffer_minutes
    )
    clock.now = parse_time("10:20")

    await post_action(client, member, approved_reservation, "release")

    assert await list_offers() == [build_times(start, "11:00")]


async def test_rejection_offers_the_time(client, factory, admin, reservation, list_offers):
    await factory.set_setting("allow_overlap_pending", "false")

    await post_action(client, admin, reservation, "reject")

    assert await list_offers() == FULL_INTERVAL


async def test_edit_offers_the_time(client, factory, member, reservation, list_offers):
    await factory.set_setting("allow_overlap_pending", "false")

    await put_reservation(client, member, reservation, "12:00", "13:00")

    assert await list_offers() == FULL_INTERVAL


async def test_member_outside_the_allowed_groups_gets_no_offer(factory, resource, list_offers):
    await create_group(factory, "Trained")

    await run_as_operator(factory, set_rules, resource.id, RuleChanges(allowed_groups=["Trained"]))

    assert await list_offers() == []


async def test_removed_blackout_offers_the_time(client, factory, admin, resource, list_offers):
    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    assert await list_offers() == FULL_INTERVAL


async def test_time_that_is_still_taken_is_not_offered(
    client, factory, admin, resource, approved_reservation, list_offers
):
    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    assert await list_offers() == []


async def test_longer_opening_hours_offer_the_time(factory, resource, list_offers):
    await factory.create_opening_hours(resource, 12, 18)

    await run_as_operator(factory, set_opening_hours, resource.id, [])

    assert await list_offers() == FULL_INTERVAL


async def test_removed_buffer_offers_the_time(factory, resource, member, list_offers):
    await factory.update_row(ResourceRow, resource.id, buffer_minutes=15)
    await factory.create_reservation(resource, member, "09:00", "10:00", status="approved")

    await run_as_operator(factory, set_rules, resource.id, RuleChanges(buffer_minutes=0))

    assert await list_offers() == FULL_INTERVAL


async def test_reactivation_offers_the_time(factory, resource, list_offers):
    await factory.update_row(ResourceRow, resource.id, active=False)

    await run_as_operator(factory, activate_resource, resource.id)

    assert await list_offers() == FULL_INTERVAL


async def test_allowing_pending_overlaps_offers_the_time(factory, reservation, list_offers):
    await factory.set_setting("allow_overlap_pending", "false")

    await run_as_operator(factory, update_settings, SettingChanges(allow_overlap_pending=True))

    assert await list_offers() == FULL_INTERVAL


@pytest.mark.parametrize(("hours", "expected"), [(1, []), (2, FULL_INTERVAL)])
async def test_job_offers_the_time_when_the_advance_limit_reaches_it(
    factory, clock, resource, list_offers, run_job, hours, expected
):
    await factory.update_row(ResourceRow, resource.id, max_advance_days=1)
    clock.advance(hours=hours)

    await run_job()

    assert await list_offers() == expected


async def test_job_offers_nothing_on_an_inactive_resource(factory, resource, list_offers, run_job):
    await factory.update_row(ResourceRow, resource.id, active=False)

    await run_job()

    assert await list_offers() == []


async def test_job_does_not_offer_the_rest_of_a_time_that_nothing_freed(
    factory, clock, approved_reservation, list_offers, run_job
):
    await factory.update_row(ReservationRow, approved_reservation.id, end_at=parse_time("10:30"))
    clock.now = parse_time("10:31")

    await run_job()

    assert await list_offers() == []


async def test_time_is_offered_once(list_offers, run_job):
    await run_job()

    await run_job()

    assert await list_offers() == FULL_INTERVAL


async def test_offered_entry_leaves_the_waitlist(client, other_member, list_offers, run_job):
    await run_job()

    assert await list_ids(client, other_member, "/waitlist") == []


async def test_everyone_who_waits_gets_the_offer(
    client, factory, resource, member, list_offers, run_job
):
    await create_waitlist_entry(factory, resource, member)

    await run_job()

    assert len(await list_notifications(client, member, "slot_available")) == 1
    assert len(await list_offers()) == 1


async def test_member_without_quota_left_gets_no_offer(
    factory, resource, other_member, list_offers, run_job
):
    await factory.update_row(ResourceRow, resource.id, weekly_quota_minutes=60)
    await factory.create_reservation(resource, other_member, "14:00", "15:00")

    await run_job()

    assert await list_offers() == []


async def test_time_freed_after_its_start_is_offered_from_the_next_minute(
    client, factory, clock, admin, resource, list_offers
):
    blackout = await factory.create_blackout(resource)
    clock.now = parse_time("10:20")

    await delete_blackout(client, admin, resource, blackout)

    assert await list_offers() == [build_times("10:21", "11:00")]


async def test_offer_is_unread_for_the_user_who_freed_the_time(client, factory, admin, resource):
    await create_waitlist_entry(factory, resource, admin)

    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    [offer] = await list_notifications(client, admin, "slot_available")
    assert offer["readAt"] is None
