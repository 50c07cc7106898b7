from tests.support.api import build_times, list_items


async def list_suggestions(client, user, resource, start="10:00", end="11:00", **params):
    path = f"/resources/{resource.id}/suggestions"
    return await list_items(client, user, path, **build_times(start, end), **params)


def get_start_times(slots):
    return [slot["start"][11:16] for slot in slots]


async def test_suggestions_surround_the_conflict(client, factory, member, resource):
    await factory.create_reservation(resource, member, status="approved")

    slots = await list_suggestions(client, member, resource)

    assert get_start_times(slots) == ["08:00", "09:00", "11:00", "12:00"]


async def test_suggestions_avoid_pending_requests(client, factory, member, resource):
    await factory.create_reservation(resource, member, status="approved")
    await factory.create_reservation(resource, member, "11:00", "11:30")

    slots = await list_suggestions(client, member, resource)

    assert get_start_times(slots) == ["08:00", "09:00", "11:30", "12:30"]


async def test_suggestions_fall_back_to_slots_with_pending_requests(client, factory, member):
    resource = await factory.create_resource(max_advance_days=2)
    await factory.create_opening_hours(resource, 10, 11, weekdays=[2])
    await factory.create_reservation(resource, member)

    slots = await list_suggestions(client, member, resource, "12:00", "13:00")

    assert slots == [{**build_times("10:00", "11:00"), "pendingOverlapCount": 1}]


async def test_suggestions_ignore_the_edited_reservation(client, factory, member, resource):
    await factory.set_setting("allow_overlap_pending", "false")
    edited = await factory.create_reservation(resource, member)

    slots = await list_suggestions(client, member, resource, excludeReservationId=edited.id)

    assert "10:00" in get_start_times(slots)


async def test_suggestions_for_a_past_time_start_at_the_next_quarter_hour(client, member, resource):
    slots = await list_suggestions(
        client, member, resource, "2026-01-01T10:00:00Z", "2026-01-01T11:00:00Z"
    )

    assert slots[0]["start"] == "2027-02-01T08:15:00Z"


async def test_suggestions_continue_after_a_long_blackout(client, factory, member, resource):
    await factory.create_blackout(resource, "2027-01-01T00:00:00Z", "2027-02-20T00:00:00Z")

    assert (await list_suggestions(client, member, resource))[0]["start"] == "2027-02-20T08:00:00Z"


async def test_full_day_suggests_the_daytime_of_other_days(client, factory, member, resource):
    await factory.create_reservation(resource, member, "08:00", "20:00", status="approved")

    slots = await list_suggestions(client, member, resource)

    assert [slot["start"][8:16] for slot in slots] == [
        "01T10:00",
        "01T19:00",
        "03T08:00",
        "03T10:00",
    ]


async def test_daytime_is_that_of_the_callers_time_zone(client, factory, member, resource):
    await factory.create_reservation(resource, member, "10:00", "11:00", status="approved")

    slots = await list_suggestions(client, member, resource, timeZone="Asia/Tokyo")

    assert get_start_times(slots) == ["06:00", "07:00", "08:00", "09:00"]


async def test_request_at_night_gets_suggestions_at_night(client, factory, member, resource):
    await factory.create_reservation(resource, member, "22:00", "23:00", status="approved")

    assert "21:00" in get_start_times(
        await list_suggestions(client, member, resource, "22:00", "23:00")
    )


async def test_suggestions_stay_outside_the_buffer_of_a_request(client, factory, member):
    resource = await factory.create_resource(buffer_minutes=15)
    await factory.create_reservation(resource, member)

    slots = await list_suggestions(client, member, resource)

    assert get_start_times(slots) == ["08:45", "11:15", "12:15", "13:15"]


async def test_used_quota_moves_suggestions_to_the_next_week(client, factory, member):
    resource = await factory.create_resource(weekly_quota_minutes=60)
    await factory.create_reservation(resource, member, "14:00", "15:00")

    slots = await list_suggestions(client, member, resource)

    assert slots[0]["start"] == "2027-02-08T08:00:00Z"
