from types import SimpleNamespace

import pytest

from slotline.models.notifications import NotificationRow
from tests.support.api import get_error, get_field_codes, get_json, post_series, put_reservation


@pytest.fixture
async def series(client, member, resource):
    """Three daily occurrences, 10:00 to 11:00."""
    return (await post_series(client, member, resource)).json()


async def post_series_action(client, user, series, action, **body):
    path = f"/reservations/series/{series['seriesId']}/{action}"
    return await client.post(path, json=body, headers=user.headers)


def get_results(response):
    return [
        (result["reservation"]["status"], result["error"] and result["error"]["code"])
        for result in response.json()["results"]
    ]


async def test_approval_has_a_result_for_each_occurrence(
    client, factory, admin, other_member, resource, series
):
    await factory.create_reservation(resource, other_member, status="approved")

    response = await post_series_action(client, admin, series, "approve")

    assert get_results(response) == [
        ("pending", "approved_conflict"),
        ("approved", None),
        ("approved", None),
    ]


async def test_occurrences_that_overlap_each_other_are_not_both_approved(
    client, admin, member, series
):
    await put_reservation(client, member, SimpleNamespace(**series["items"][1]), "10:30", "11:30")

    response = await post_series_action(client, admin, series, "approve")

    assert [status for status, _ in get_results(response)] == ["approved", "pending", "approved"]


async def test_review_is_one_notification(client, factory, admin, member, series):
    await post_series_action(client, admin, series, "reject", reason="Painting")

    assert await factory.count_rows(NotificationRow, NotificationRow.user_id == member.id) == 1


async def test_only_listed_occurrences_at_their_version_change(client, admin, series):
    first, second, _ = series["items"]
    occurrences = [{"id": first["id"], "version": 1}, {"id": second["id"], "version": 2}]

    response = await post_series_action(client, admin, series, "reject", occurrences=occurrences)

    assert get_results(response) == [("rejected", None), ("pending", "version_mismatch")]


async def test_reservation_outside_the_series_is_refused(
    client, factory, admin, member, resource, series
):
    occurrences = [{"id": (await factory.create_reservation(resource, member)).id}]

    response = await post_series_action(client, admin, series, "approve", occurrences=occurrences)

    assert get_field_codes(response) == {"occurrences": "invalid"}


async def test_owner_cancels_the_occurrences_still_pending(client, admin, member, series):
    await client.post(f"/reservations/{series['items'][0]['id']}/approve", headers=admin.headers)

    response = await post_series_action(client, member, series, "cancel")

    assert get_results(response) == [("cancelled", None), ("cancelled", None)]


@pytest.mark.parametrize("action", ["approve", "reject", "cancel"])
async def test_other_member_gets_403(client, other_member, series, action):
    response = await post_series_action(client, other_member, series, action)

    assert get_error(response) == (403, "forbidden")


async def test_series_hides_cancelled_occurrences_from_others(client, member, other_member, series):
    await client.post(f"/reservations/{series['items'][0]['id']}/cancel", headers=member.headers)

    body = await get_json(client, other_member, f"/reservations/series/{series['seriesId']}")

    assert body == {
        "seriesId": series["seriesId"],
        "timeZone": "Europe/Bucharest",
        "recurrence": {
            "frequency": "daily",
            "interval": 1,
            "weekdays": None,
            "weekOfMonth": None,
            "occurrenceCount": 3,
            "untilDate": None,
        },
        "items": [
            {**item, "conflict": None, "overlappingPendingCount": 0} for item in series["items"][1:]
        ],
    }
