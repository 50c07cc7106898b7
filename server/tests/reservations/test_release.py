import pytest

from tests.support.api import (
    get_error,
    get_field_params,
    get_json,
    list_items,
    post_action,
    post_reservation,
)
from tests.support.clock import format_time, parse_time

IN_PROGRESS = parse_time("2027-02-02T10:20:30Z")


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(allow_release=True, weekly_quota_minutes=60)


async def test_release_is_off_by_default(client, factory, member):
    approved = await factory.create_reservation(
        await factory.create_resource(), member, status="approved"
    )

    response = await post_action(client, member, approved, "release")

    assert get_error(response) == (409, "release_not_allowed")


async def test_pending_request_cannot_be_released(client, member, reservation):
    response = await post_action(client, member, reservation, "release")

    assert get_error(response) == (409, "release_not_allowed")


async def test_release_before_the_start_cancels(client, member, approved_reservation):
    response = await post_action(client, member, approved_reservation, "release")

    assert response.json()["status"] == "cancelled"


async def test_repeated_release_says_that_it_is_cancelled(client, member, approved_reservation):
    await post_action(client, member, approved_reservation, "release")

    response = await post_action(client, member, approved_reservation, "release")

    assert get_error(response) == (409, "already_cancelled")


async def test_release_of_a_stale_version_is_refused(client, member, approved_reservation):
    response = await post_action(client, member, approved_reservation, "release", version=7)

    assert get_error(response) == (409, "version_mismatch")


@pytest.mark.parametrize(
    ("now", "expected_end"), [(IN_PROGRESS, "10:21"), (parse_time("10:00"), "10:01")]
)
async def test_release_in_progress_ends_at_the_next_minute(
    client, clock, member, approved_reservation, now, expected_end
):
    clock.now = now

    ended = (await post_action(client, member, approved_reservation, "release")).json()

    assert (ended["status"], ended["end"]) == ("approved", format_time(expected_end))


async def test_repeated_end_says_that_it_has_ended(client, clock, member, approved_reservation):
    clock.now = IN_PROGRESS
    await post_action(client, member, approved_reservation, "release", version=1)

    response = await post_action(client, member, approved_reservation, "release", version=1)

    assert get_error(response) == (409, "already_ended")


async def test_past_reservation_cannot_be_released(client, clock, member, approved_reservation):
    clock.now = parse_time("11:00")

    response = await post_action(client, member, approved_reservation, "release")

    assert get_error(response) == (409, "already_ended")


async def test_time_used_still_counts_toward_the_quota(
    client, clock, member, resource, approved_reservation
):
    clock.now = IN_PROGRESS
    await post_action(client, member, approved_reservation, "release")

    response = await post_reservation(client, member, resource, "14:00", "15:00")

    assert get_field_params(response, "end")["remainingMinutes"] == 39


async def test_administrators_reason_is_optional(client, admin, approved_reservation):
    assert (await post_action(client, admin, approved_reservation, "release")).status_code == 200


async def test_owners_release_tells_only_the_administrators(
    client, member, admin, approved_reservation
):
    await post_action(client, member, approved_reservation, "release")

    inboxes = [await list_items(client, user, "/notifications") for user in (member, admin)]

    assert [[item["type"] for item in inbox] for inbox in inboxes] == [[], ["reservation_released"]]


async def test_administrators_release_tells_the_owner_why(
    client, member, admin, approved_reservation
):
    await post_action(client, admin, approved_reservation, "release", reason="Fire drill")

    [notification] = await list_items(client, member, "/notifications")

    assert notification["params"]["reason"] == "Fire drill"


async def test_reason_for_ending_early_is_hidden_from_other_members(
    client, clock, member, other_member, admin, approved_reservation
):
    clock.now = IN_PROGRESS
    await post_action(client, admin, approved_reservation, "release", reason="Noise")

    path = f"/reservations/{approved_reservation.id}"
    details = [await get_json(client, user, path) for user in (member, other_member)]

    assert [detail["history"][-1]["reason"] for detail in details] == ["Noise", None]
