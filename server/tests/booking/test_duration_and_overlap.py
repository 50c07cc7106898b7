import pytest

from tests.support.api import get_field_codes, get_field_params, post_reservation


@pytest.mark.parametrize("end", ["10:15", "12:00"])
async def test_duration_at_a_limit_is_accepted(client, member, resource, end):
    assert (await post_reservation(client, member, resource, "10:00", end)).status_code == 201


@pytest.mark.parametrize(
    ("end", "expected_code", "expected_params"),
    [
        ("09:00", "not_after_start", {}),
        ("10:00", "not_after_start", {}),
        ("10:14", "duration_below_minimum", {"minMinutes": 15}),
        ("12:01", "duration_above_maximum", {"maxMinutes": 120}),
        ("2199-01-01T00:00:00Z", "duration_above_maximum", {"maxMinutes": 120}),
    ],
)
async def test_invalid_duration_is_refused(
    client, member, resource, end, expected_code, expected_params
):
    response = await post_reservation(client, member, resource, "10:00", end)

    assert get_field_codes(response) == {"end": expected_code}
    assert get_field_params(response, "end") == expected_params


async def test_minimum_comes_from_the_settings_table(client, factory, member, resource):
    await factory.set_setting("min_minutes", "5")

    assert (await post_reservation(client, member, resource, "10:00", "10:05")).status_code == 201


async def test_two_wall_clock_hours_in_spring_last_60_minutes(client, factory, member):
    resource = await factory.create_resource(max_booking_minutes=60)

    response = await post_reservation(
        client, member, resource, "2027-03-28T02:30:00+02:00", "2027-03-28T04:30:00+03:00"
    )

    assert response.status_code == 201


async def test_two_wall_clock_hours_in_autumn_last_180_minutes(client, member, resource):
    response = await post_reservation(
        client, member, resource, "2027-10-31T02:30:00+03:00", "2027-10-31T04:30:00+02:00"
    )

    assert get_field_codes(response) == {"end": "duration_above_maximum"}


async def test_start_in_the_current_minute_is_accepted(client, clock, member, resource):
    clock.advance(days=1, seconds=59)

    assert (await post_reservation(client, member, resource, "08:00", "09:00")).status_code == 201


async def test_start_in_the_previous_minute_is_refused(client, clock, member, resource):
    clock.advance(days=1, seconds=60)

    response = await post_reservation(client, member, resource, "08:00", "09:00")

    assert get_field_codes(response) == {"start": "in_past"}


@pytest.fixture
async def overnight_booking(factory, resource, other_member):
    await factory.create_reservation(
        resource, other_member, "2027-02-01T22:00:00Z", "06:00", status="approved"
    )


async def test_overlap_with_approved_is_refused(client, member, resource, overnight_booking):
    response = await post_reservation(client, member, resource, "05:00", "07:00")

    assert response.json()["fieldErrors"] == {
        "start": {
            "code": "overlaps_approved",
            "message": "Overlaps an approved reservation",
            "params": {},
        }
    }


async def test_start_at_an_approved_end_is_accepted(client, member, resource, overnight_booking):
    assert (await post_reservation(client, member, resource, "06:00", "07:00")).status_code == 201


async def test_booking_of_another_resource_does_not_block(
    client, factory, member, overnight_booking
):
    response = await post_reservation(
        client, member, await factory.create_resource(), "05:00", "07:00"
    )

    assert response.status_code == 201


async def test_overlap_with_pending_is_accepted_by_default(client, factory, member, resource):
    await factory.create_reservation(resource, member)

    assert (await post_reservation(client, member, resource)).status_code == 201


async def test_overlap_with_pending_is_refused_when_turned_off(client, factory, member, resource):
    await factory.set_setting("allow_overlap_pending", "false")
    await factory.create_reservation(resource, member)

    response = await post_reservation(client, member, resource)

    assert get_field_codes(response) == {"start": "overlaps_pending"}


@pytest.mark.parametrize("status", ["rejected", "cancelled"])
async def test_rejected_or_cancelled_reservation_does_not_block(
    client, factory, member, resource, status
):
    await factory.set_setting("allow_overlap_pending", "false")
    await factory.create_reservation(resource, member, status=status)

    assert (await post_reservation(client, member, resource)).status_code == 201
