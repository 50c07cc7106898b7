import pytest

from slotline.models.notifications import NotificationRow
from slotline.models.reservations import ReservationRow
from tests.support.api import get_field_codes, get_field_params, get_json, post_series


@pytest.fixture
async def second_day_booked(factory, resource, other_member):
    await factory.create_reservation(
        resource, other_member, "2027-02-03T10:00:00Z", "2027-02-03T11:00:00Z", status="approved"
    )


async def preview_error_codes(client, user, resource, *times, **fields):
    response = await post_series(client, user, resource, *times, preview=True, **fields)
    return [item["error"] and item["error"]["code"] for item in response.json()["occurrences"]]


async def test_series_creates_pending_reservations_with_its_id(client, member, resource):
    series = (await post_series(client, member, resource)).json()

    assert [(item["start"], item["status"], item["seriesId"]) for item in series["items"]] == [
        (f"2027-02-0{day}T10:00:00Z", "pending", series["seriesId"]) for day in (2, 3, 4)
    ]


async def test_longest_series_is_one_notification(client, factory, member, resource, admin):
    recurrence = {"frequency": "weekly", "occurrenceCount": 104}

    await post_series(client, member, resource, recurrence=recurrence)

    assert await factory.count_rows(ReservationRow) == 104
    assert await factory.count_rows(NotificationRow) == 1


async def test_preview_marks_conflicts(client, member, resource, second_day_booked):
    assert await preview_error_codes(client, member, resource) == [None, "overlaps_approved", None]


async def test_preview_writes_nothing(client, factory, member, resource):
    await post_series(client, member, resource, preview=True)

    assert await factory.count_rows(ReservationRow) == 0


async def test_conflict_refuses_the_whole_series(
    client, factory, member, resource, second_day_booked
):
    response = await post_series(client, member, resource)

    assert get_field_codes(response) == {"recurrence": "occurrences_unavailable"}
    assert get_field_params(response, "recurrence") == {"count": 1}
    assert await factory.count_rows(ReservationRow, ReservationRow.user_id == member.id) == 0


async def test_conflicts_can_be_skipped(client, member, resource, second_day_booked):
    series = (await post_series(client, member, resource, skipConflicts=True)).json()

    assert [item["start"][:10] for item in series["items"]] == ["2027-02-02", "2027-02-04"]
    assert [item["start"][:10] for item in series["skippedOccurrences"]] == ["2027-02-03"]


async def test_series_with_nothing_bookable_is_refused(client, factory, member, resource):
    await factory.create_opening_hours(resource, 20, 22)

    response = await post_series(client, member, resource, skipConflicts=True)

    assert get_field_codes(response) == {"recurrence": "occurrences_unavailable"}


async def test_earlier_occurrences_count_toward_the_quota(client, factory, member):
    resource = await factory.create_resource(weekly_quota_minutes=120)

    assert await preview_error_codes(client, member, resource) == [None, None, "quota_exceeded"]


async def test_skipped_local_time_is_never_moved(client, member, resource):
    codes = await preview_error_codes(
        client, member, resource, "2027-03-27T03:30:00+02:00", "2027-03-27T04:30:00+02:00"
    )

    assert codes == [None, "nonexistent_local_time", None]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"end": "12:01"}, {"end": "duration_above_maximum"}),
        ({"timeZone": "Europe"}, {"timeZone": "invalid"}),
        (
            {"recurrence": {"frequency": "daily", "occurrenceCount": 105}},
            {"recurrence.occurrenceCount": "out_of_range"},
        ),
    ],
)
async def test_invalid_series_is_refused(client, member, resource, fields, expected):
    assert get_field_codes(await post_series(client, member, resource, **fields)) == expected


async def test_repeated_key_returns_the_first_series(client, member, resource, second_day_booked):
    first = await post_series(client, member, resource, key="a", skipConflicts=True)

    repeat = await post_series(client, member, resource, key="a", skipConflicts=True)

    assert (repeat.status_code, repeat.json()) == (201, first.json())


@pytest.mark.parametrize("preview", [False, True])
async def test_series_that_overlaps_itself_is_refused(client, factory, member, preview):
    van = await factory.create_resource(max_booking_minutes=3 * 24 * 60)

    response = await post_series(
        client, member, van, "10:00", "2027-02-05T10:00:00Z", preview=preview, skipConflicts=True
    )

    assert get_field_codes(response) == {"recurrence": "occurrences_overlap"}


async def test_dates_keep_the_buffer_from_one_another(client, factory, member):
    van = await factory.create_resource(max_booking_minutes=24 * 60, buffer_minutes=30)

    preview = await post_series(client, member, van, "10:00", "2027-02-03T09:45:00Z", preview=True)

    assert preview.json()["occurrences"][1]["error"]["code"] == "buffer_conflict"


async def test_series_keeps_its_end_date(client, member, resource):
    recurrence = {"frequency": "weekly", "untilDate": "2027-02-16"}
    created = (await post_series(client, member, resource, recurrence=recurrence)).json()

    series = await get_json(client, member, f"/reservations/series/{created['seriesId']}")

    assert (series["recurrence"]["untilDate"], len(series["items"])) == ("2027-02-16", 3)
