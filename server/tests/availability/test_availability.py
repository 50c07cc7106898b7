import pytest

from tests.support.api import get_error, get_field_codes, get_field_params, get_json, list_items
from tests.support.clock import format_time

DAY = {"from": "2027-02-02T00:00:00Z", "to": "2027-02-03T00:00:00Z"}


async def get_day_availability(client, user, resource):
    [item] = await list_items(client, user, "/availability", resourceId=resource.id, **DAY)
    return item


async def list_closed_intervals(client, user, resource):
    """Return each closed interval as ("HH:MM", "HH:MM", kind)."""
    closed = (await get_day_availability(client, user, resource))["closed"]
    return [(item["start"][11:16], item["end"][11:16], item["kind"]) for item in closed]


async def test_each_active_resource_has_one_item(client, factory, member, resource):
    van = await factory.create_resource()
    await factory.create_resource(active=False)

    items = await list_items(client, member, "/availability", **DAY)

    assert [item["resourceId"] for item in items] == [resource.id, van.id]


async def test_changed_id_adds_the_reservations_that_the_caller_may_see(
    client, factory, member, other_member, resource
):
    own = await factory.create_reservation(resource, member, status="rejected")
    private = await factory.create_reservation(resource, other_member, status="rejected")

    page = await get_json(client, member, "/availability", changedId=[own.id, private.id], **DAY)

    assert [item["id"] for item in page["changedReservations"]] == [own.id]


async def test_reservations_are_listed_by_status_and_unclipped(client, factory, member, resource):
    evening = "2027-02-01T22:00:00Z"
    approved = await factory.create_reservation(
        resource, member, evening, "06:00", status="approved"
    )
    pending = await factory.create_reservation(resource, member)
    await factory.create_reservation(resource, member, status="rejected")

    label = {"userId": member.id, "userDisplayName": "Maria Member", "description": None}
    assert await get_day_availability(client, member, resource) == {
        "resourceId": resource.id,
        "approved": [
            {"reservationId": approved.id, "start": evening, "end": format_time("06:00"), **label}
        ],
        "pending": [
            {
                "reservationId": pending.id,
                "start": format_time("10:00"),
                "end": format_time("11:00"),
                **label,
            }
        ],
        "closed": [],
        "quotaWeeks": [],
    }


async def test_quota_counts_the_callers_whole_week(client, factory, member, other_member):
    resource = await factory.create_resource(weekly_quota_minutes=150)
    await factory.create_reservation(
        resource, member, "2027-02-05T10:00:00Z", "2027-02-05T11:00:00Z"
    )
    await factory.create_reservation(resource, other_member)

    availability = await get_day_availability(client, member, resource)

    assert availability["quotaWeeks"] == [
        {"start": "2027-02-01T00:00:00Z", "end": "2027-02-08T00:00:00Z", "remainingMinutes": 90}
    ]


async def test_hours_outside_opening_are_closed(client, factory, member, resource):
    await factory.create_opening_hours(resource, 8, 18)

    assert await list_closed_intervals(client, member, resource) == [
        ("00:00", "08:00", "hours"),
        ("18:00", "00:00", "hours"),
    ]


async def test_buffer_of_a_booking_before_the_range_is_closed(client, factory, member):
    resource = await factory.create_resource(buffer_minutes=30)
    await factory.create_reservation(
        resource, member, "2027-02-01T23:00:00Z", "00:00", status="approved"
    )

    assert await list_closed_intervals(client, member, resource) == [("00:00", "00:30", "buffer")]


async def test_time_after_the_advance_limit_is_closed(client, factory, member):
    resource = await factory.create_resource(max_advance_days=1)

    assert await list_closed_intervals(client, member, resource) == [
        ("08:00", "00:00", "advance_limit")
    ]


async def test_blackout_is_closed_with_its_reason(client, factory, member, resource):
    await factory.create_blackout(resource, reason="Painting")

    [closed] = (await get_day_availability(client, member, resource))["closed"]

    assert (closed["kind"], closed["reason"]) == ("blackout", "Painting")


@pytest.mark.parametrize(("by_resource", "expected_max_days"), [(False, 32), (True, 366)])
async def test_long_range_is_refused(client, member, resource, by_resource, expected_max_days):
    params = DAY | {"to": "2029-01-01T00:00:00Z"}
    if by_resource:
        params["resourceId"] = resource.id

    response = await client.get("/availability", params=params, headers=member.headers)

    assert get_field_codes(response) == {"to": "range_too_long"}
    assert get_field_params(response, "to") == {"maxDays": expected_max_days}


async def test_inactive_resource_returns_404(client, factory, member):
    params = DAY | {"resourceId": (await factory.create_resource(active=False)).id}

    response = await client.get("/availability", params=params, headers=member.headers)

    assert get_error(response) == (404, "not_found")
