import pytest

from slotline.models.notifications import NotificationRow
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
        "descriptionShared": False,
        "status": "pending",
        "resourceLocation": None,
        "allowRelease": False,
        "checkedInAt": None,
        "checkInDeadline": None,
        "closure": None,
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


async def test_time_with_a_lower_case_z_is_accepted(client, member, resource):
    response = await post_reservation(client, member, resource, "2027-02-02T10:00:00z")

    assert response.json()["start"] == "2027-02-02T10:00:00Z"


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
