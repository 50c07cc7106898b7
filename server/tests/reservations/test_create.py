import pytest

from slotline.notifications.models import NotificationRow
from slotline.reservations.models import ReservationRow
from tests.support.api import get_error, get_field_codes, post_reservation


async def test_create_returns_a_pending_reservation(client, member, resource):
    response = await post_reservation(client, member, resource, description=" Planning ")

    assert response.status_code == 201
    assert response.json() == {
        "id": response.json()["id"],
        "resourceId": resource.id,
        "resourceName": "Boardroom",
        "userId": member.id,
        "userDisplayName": "Maria Member",
        "seriesId": None,
        "start": "2027-02-02T10:00:00Z",
        "end": "2027-02-02T11:00:00Z",
        "description": "Planning",
        "status": "pending",
        "reviewedBy": None,
        "reviewedAt": None,
        "rejectReason": None,
        "version": 1,
        "createdAt": "2027-02-01T08:00:00Z",
        "updatedAt": "2027-02-01T08:00:00Z",
    }


async def test_create_notifies_the_administrator(client, factory, member, resource, admin):
    await post_reservation(client, member, resource)

    assert await factory.count_rows(NotificationRow, NotificationRow.user_id == admin.id) == 1


async def test_time_with_an_offset_is_stored_in_utc(client, member, resource):
    response = await post_reservation(
        client, member, resource, "2027-03-29T09:00:00+03:00", "2027-03-29T10:00:00+03:00"
    )

    assert response.json()["start"] == "2027-03-29T06:00:00Z"


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-02-02T10:00:00", "invalid"),
        ("2027-02-02T10:00:30Z", "invalid"),
        ("2027-02-30T10:00:00Z", "invalid"),
        ("0001-01-01T00:00:00+02:00", "out_of_range"),
        ("9999-12-31T23:59:00-02:00", "out_of_range"),
    ],
)
async def test_malformed_start_is_refused(client, member, resource, start, expected_code):
    response = await post_reservation(client, member, resource, start)

    assert get_field_codes(response) == {"start": expected_code}


async def test_description_length_counts_code_points_after_trimming(client, member, resource):
    response = await post_reservation(client, member, resource, description=f" {'🚗' * 500} ")

    assert response.json()["description"] == "🚗" * 500


@pytest.mark.parametrize(
    ("description", "expected_code"), [("x" * 501, "too_long"), ("a\x00b", "invalid")]
)
async def test_invalid_description_is_refused(client, member, resource, description, expected_code):
    response = await post_reservation(client, member, resource, description=description)

    assert get_field_codes(response) == {"description": expected_code}


async def test_blank_description_is_stored_as_null(client, member, resource):
    response = await post_reservation(client, member, resource, description="  ")

    assert response.json()["description"] is None


async def test_unknown_resource_returns_404(client, member, resource):
    response = await post_reservation(client, member, resource, resourceId=resource.id + 1)

    assert get_error(response) == (404, "not_found")


async def test_inactive_resource_returns_409(client, factory, member):
    resource = await factory.create_resource(active=False)

    assert get_error(await post_reservation(client, member, resource)) == (409, "resource_inactive")


async def test_repeated_key_returns_the_first_response(client, clock, member, resource):
    first = await post_reservation(client, member, resource, key="a")
    clock.advance(minutes=1)

    repeat = await post_reservation(client, member, resource, key="a")

    assert (repeat.status_code, repeat.json()) == (201, first.json())


async def test_repeated_key_writes_nothing(client, factory, member, resource, admin):
    await post_reservation(client, member, resource, key="a")
    await post_reservation(client, member, resource, key="a")

    assert await factory.count_rows(ReservationRow) == 1
    assert await factory.count_rows(NotificationRow) == 1


async def test_repeated_key_succeeds_after_the_start_has_passed(client, clock, member, resource):
    first = await post_reservation(client, member, resource, key="a")
    clock.advance(days=2)

    assert (await post_reservation(client, member, resource, key="a")).json() == first.json()


async def test_same_key_with_another_body_is_refused(client, member, resource):
    await post_reservation(client, member, resource, key="a")

    response = await post_reservation(client, member, resource, "12:00", "13:00", key="a")

    assert get_field_codes(response) == {"Idempotency-Key": "idempotency_key_reused"}


async def test_key_of_a_refused_request_is_not_stored(client, member, resource):
    await post_reservation(client, member, resource, "10:00", "10:01", key="a")

    assert (await post_reservation(client, member, resource, key="a")).status_code == 201


async def test_keys_are_scoped_to_the_user(client, member, other_member, resource):
    await post_reservation(client, member, resource, key="a")

    response = await post_reservation(client, other_member, resource, key="a")

    assert response.json()["userId"] == other_member.id
