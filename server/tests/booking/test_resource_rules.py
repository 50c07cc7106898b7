import pytest

from tests.support.api import get_field_codes, get_field_params, post_reservation


@pytest.fixture(autouse=True)
async def bucharest_time_zone(factory):
    await factory.set_setting("time_zone", "Europe/Bucharest")


async def test_request_from_opening_to_closing_is_accepted(client, factory, member, resource):
    await factory.create_opening_hours(resource, 12, 14)

    assert (await post_reservation(client, member, resource, "10:00", "12:00")).status_code == 201


async def test_request_past_closing_names_the_hours(client, factory, member, resource):
    await factory.create_opening_hours(resource, 8, 13)

    response = await post_reservation(client, member, resource, "10:00", "11:01")

    assert get_field_codes(response) == {"start": "outside_opening_hours"}
    assert get_field_params(response, "start") == {
        "timeZone": "Europe/Bucharest",
        "hours": [{"opensAt": "08:00", "closesAt": "13:00"}],
        "start": "2027-02-02T11:00:00Z",
        "openIntervals": [
            {"start": "2027-02-01T09:00:00Z", "end": "2027-02-01T11:00:00Z"},
            {"start": "2027-02-02T06:00:00Z", "end": "2027-02-02T11:00:00Z"},
            {"start": "2027-02-03T06:00:00Z", "end": "2027-02-03T11:00:00Z"},
        ],
    }


async def test_request_on_a_closed_day_names_no_hours(client, factory, member, resource):
    await factory.create_opening_hours(resource, 0, 24, weekdays=[1])

    response = await post_reservation(client, member, resource)

    assert get_field_params(response, "start")["hours"] == []


async def test_request_across_a_midday_break_is_refused(client, factory, member, resource):
    await factory.create_opening_hours(resource, 8, 12.25)
    await factory.create_opening_hours(resource, 12.5, 18)

    response = await post_reservation(client, member, resource, "10:00", "11:00")

    assert get_field_codes(response) == {"start": "outside_opening_hours"}


async def test_opening_hours_continue_across_midnight(client, factory, member, resource):
    await factory.create_opening_hours(resource, 20, 24, weekdays=[2])
    await factory.create_opening_hours(resource, 0, 2, weekdays=[3])

    assert (await post_reservation(client, member, resource, "21:00", "23:00")).status_code == 201


@pytest.mark.parametrize(
    ("day", "expected_status"),
    [("2027-03-27", 422), ("2027-03-28", 201), ("2027-10-30", 201), ("2027-10-31", 422)],
)
async def test_opening_hours_follow_dst(client, factory, member, resource, day, expected_status):
    await factory.create_opening_hours(resource, 9, 17)

    response = await post_reservation(
        client, member, resource, f"{day}T06:00:00Z", f"{day}T07:00:00Z"
    )

    assert response.status_code == expected_status


async def test_skipped_closing_time_closes_at_the_dst_change(client, factory, member, resource):
    await factory.create_opening_hours(resource, 0, 3.5)

    response = await post_reservation(
        client, member, resource, "2027-03-28T02:00:00+02:00", "2027-03-28T04:01:00+03:00"
    )

    assert get_field_codes(response) == {"start": "outside_opening_hours"}


async def test_request_in_a_blackout_names_it(client, factory, member, resource):
    await factory.create_blackout(resource, "10:59", "12:00", reason="Painting")

    response = await post_reservation(client, member, resource)

    assert get_field_codes(response) == {"start": "in_blackout"}
    assert get_field_params(response, "start") == {
        "reason": "Painting",
        "start": "2027-02-02T10:59:00Z",
        "end": "2027-02-02T12:00:00Z",
    }


@pytest.mark.parametrize(
    ("start", "end", "expected_status"),
    [
        ("09:00", "09:50", 201),
        ("09:00", "09:51", 422),
        ("11:09", "12:00", 422),
        ("11:10", "12:00", 201),
    ],
)
async def test_buffer_applies_on_both_sides(client, factory, member, start, end, expected_status):
    resource = await factory.create_resource(buffer_minutes=10)
    await factory.create_reservation(resource, member, status="approved")

    response = await post_reservation(client, member, resource, start, end)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("allow_overlap", "expected_status"), [("true", 201), ("false", 422)])
async def test_pending_request_has_a_buffer_only_when_it_blocks(
    client, factory, member, allow_overlap, expected_status
):
    await factory.set_setting("allow_overlap_pending", allow_overlap)
    resource = await factory.create_resource(buffer_minutes=10)
    await factory.create_reservation(resource, member)

    response = await post_reservation(client, member, resource, "11:00", "12:00")

    assert response.status_code == expected_status


async def test_start_at_the_advance_limit_is_accepted(client, factory, member):
    resource = await factory.create_resource(max_advance_days=1)

    assert (await post_reservation(client, member, resource, "08:00", "09:00")).status_code == 201


async def test_start_after_the_advance_limit_is_refused(client, factory, member):
    resource = await factory.create_resource(max_advance_days=1)

    response = await post_reservation(client, member, resource, "08:01", "09:00")

    assert get_field_codes(response) == {"start": "too_far_ahead"}
    assert get_field_params(response, "start") == {"maxAdvanceDays": 1}


@pytest.fixture
async def quota_resource(factory, member):
    """A quota of 100 minutes, of which the member has used 60 this week."""
    resource = await factory.create_resource(weekly_quota_minutes=100)
    await factory.create_reservation(resource, member, "06:00", "06:30", status="approved")
    await factory.create_reservation(resource, member, "07:00", "07:30")
    await factory.create_reservation(resource, member, "08:00", "09:00", status="cancelled")
    return resource


async def test_quota_refusal_names_the_remaining_minutes(client, member, quota_resource):
    response = await post_reservation(client, member, quota_resource, "10:00", "10:41")

    assert get_field_codes(response) == {"end": "quota_exceeded"}
    assert get_field_params(response, "end") == {"quotaMinutes": 100, "remainingMinutes": 40}


async def test_quota_is_per_member(client, other_member, quota_resource):
    assert (await post_reservation(client, other_member, quota_resource)).status_code == 201


async def test_quota_splits_a_request_at_local_monday_midnight(client, member, quota_resource):
    response = await post_reservation(
        client, member, quota_resource, "2027-02-07T23:20:00+02:00", "2027-02-08T01:20:00+02:00"
    )

    assert response.status_code == 201
