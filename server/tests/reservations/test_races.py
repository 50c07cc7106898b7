"""Concurrent writes on separate connections.

A third connection holds every write to reservations until both requests wait in PostgreSQL.
Without the resource lock, both would have passed their checks by then.
"""

import asyncio

import pytest
from sqlalchemy import text

from slotline.domains.membership.deactivation import deactivate_user
from slotline.models.notifications import NotificationRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.accounts import run_as_operator
from tests.support.api import (
    get_error,
    get_field_codes,
    post_action,
    post_reservation,
    post_series,
    put_reservation,
)
from tests.support.waiting import IS_BLOCKED, wait_for_connections


@pytest.fixture
def run_race(database, factory):

    async def run_requests(*requests):
        """Start the requests in order, release them together, and return their responses."""
        tasks = []
        async with database.begin() as barrier:
            await barrier.execute(text("LOCK TABLE reservations IN SHARE MODE"))
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_connections(factory, IS_BLOCKED, len(tasks))
        return await asyncio.gather(*tasks)

    return run_requests


async def test_one_of_two_overlapping_approvals_wins(
    client, factory, run_race, admin, other_member, resource, reservation
):
    competitor = await factory.create_reservation(resource, other_member, "10:30", "11:30")

    first, second = await run_race(
        post_action(client, admin, reservation, "approve"),
        post_action(client, admin, competitor, "approve"),
    )

    assert (first.status_code, get_error(second)) == (200, (409, "approved_conflict"))
    assert await factory.count_rows(NotificationRow) == 1


async def test_one_of_two_approvals_within_the_buffer_wins(
    client, factory, run_race, admin, other_member, resource, reservation
):
    await factory.update_row(ResourceRow, resource.id, buffer_minutes=10)
    competitor = await factory.create_reservation(resource, other_member, "11:00", "12:00")

    first, second = await run_race(
        post_action(client, admin, reservation, "approve"),
        post_action(client, admin, competitor, "approve"),
    )

    assert (first.status_code, get_error(second)) == (200, (409, "buffer_conflict"))


async def test_approval_during_an_edit_sees_the_new_version(
    client, run_race, member, admin, reservation
):
    edit, approval = await run_race(
        put_reservation(client, member, reservation, "12:00", "13:00", version=1),
        post_action(client, admin, reservation, "approve", version=1),
    )

    assert (edit.status_code, get_error(approval)) == (200, (409, "version_mismatch"))


async def test_edit_during_an_approval_is_refused(client, run_race, member, admin, reservation):
    approval, edit = await run_race(
        post_action(client, admin, reservation, "approve"),
        put_reservation(client, member, reservation, "12:00", "13:00"),
    )

    assert (approval.status_code, get_error(edit)) == (200, (409, "already_reviewed"))


async def test_approval_during_a_cancellation_is_refused(
    client, run_race, member, admin, reservation
):
    cancellation, approval = await run_race(
        post_action(client, member, reservation, "cancel"),
        post_action(client, admin, reservation, "approve"),
    )

    assert (cancellation.status_code, get_error(approval)) == (200, (409, "already_cancelled"))


async def test_one_of_two_overlapping_requests_wins_when_overlap_is_off(
    client, factory, run_race, member, other_member, resource
):
    await factory.set_setting("allow_overlap_pending", "false")

    first, second = await run_race(
        post_reservation(client, member, resource), post_reservation(client, other_member, resource)
    )

    assert (first.status_code, get_field_codes(second)) == (201, {"start": "overlaps_pending"})


async def test_series_and_request_cannot_exceed_the_quota_together(
    client, factory, run_race, member
):
    resource = await factory.create_resource(weekly_quota_minutes=180)

    series, single = await run_race(
        post_series(client, member, resource),
        post_reservation(client, member, resource, "14:00", "15:00"),
    )

    assert (series.status_code, get_field_codes(single)) == (201, {"end": "quota_exceeded"})


async def test_concurrent_repeats_of_a_key_create_one_row(
    client, factory, run_race, member, resource
):
    first, second = await run_race(
        post_reservation(client, member, resource, key="a"),
        post_reservation(client, member, resource, key="a"),
    )

    assert second.json() == first.json()
    assert await factory.count_rows(ReservationRow) == 1


async def test_request_before_a_deactivation_is_cancelled(
    client, factory, run_race, member, resource
):
    response, _ = await run_race(
        post_reservation(client, member, resource),
        run_as_operator(factory, deactivate_user, member.id),
    )

    assert (await factory.load_row(ReservationRow, response.json()["id"])).status == "cancelled"


async def test_request_during_a_deactivation_is_refused(
    client, factory, run_race, member, reservation
):
    other_resource = await factory.create_resource()

    _, response = await run_race(
        run_as_operator(factory, deactivate_user, member.id),
        post_reservation(client, member, other_resource),
    )

    assert get_error(response) == (401, "invalid_token")
