import pytest

from slotline.models.accounts import UserRow
from slotline.models.notifications import NotificationRow
from slotline.models.resources import ResourceRow
from tests.support.api import get_error, get_json, post_action, post_reservation, put_reservation


async def test_approve_records_the_reviewer(client, admin, reservation):
    approved = (await post_action(client, admin, reservation, "approve", version=1)).json()

    assert (approved["status"], approved["reviewedBy"]) == ("approved", admin.id)
    assert approved["reviewedAt"] == "2027-02-01T08:00:00Z"


async def test_reject_stores_the_reason(client, admin, reservation):
    rejected = (await post_action(client, admin, reservation, "reject", reason="Painting")).json()

    assert (rejected["status"], rejected["rejectReason"]) == ("rejected", "Painting")


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_review_notifies_the_owner(client, factory, member, admin, reservation, action):
    await post_action(client, admin, reservation, action)

    assert await factory.count_rows(NotificationRow, NotificationRow.user_id == member.id) == 1


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_owner_cannot_review(client, member, reservation, action):
    assert get_error(await post_action(client, member, reservation, action)) == (403, "forbidden")


async def test_administrator_cannot_approve_own_request_on_another_resource(client, factory, admin):
    reservation = await factory.create_reservation(await factory.create_resource(), admin)

    assert get_error(await post_action(client, admin, reservation, "approve")) == (403, "forbidden")


async def test_administrator_can_approve_own_request(client, factory, admin, resource):
    reservation = await factory.create_reservation(resource, admin)

    assert (await post_action(client, admin, reservation, "approve")).status_code == 200


async def test_assignment_without_the_admin_role_cannot_review(client, factory, admin, reservation):
    await factory.update_row(UserRow, admin.id, role="member")

    assert get_error(await post_action(client, admin, reservation, "approve")) == (403, "forbidden")


async def test_approve_returns_409_when_overlap_was_approved(
    client, factory, admin, other_member, resource, reservation
):
    await factory.create_reservation(resource, other_member, "10:30", "11:30", status="approved")

    response = await post_action(client, admin, reservation, "approve")

    assert get_error(response) == (409, "approved_conflict")
    assert response.json()["message"] == "Conflicts with an approved reservation"


async def test_approve_returns_409_when_the_owner_edited_first(client, member, admin, reservation):
    await put_reservation(client, member, reservation, "12:00", "13:00")

    response = await post_action(client, admin, reservation, "approve", version=1)

    assert get_error(response) == (409, "version_mismatch")


async def test_approve_rechecks_the_buffer(client, factory, admin, member, resource, reservation):
    await factory.update_row(ResourceRow, resource.id, buffer_minutes=10)
    await factory.create_reservation(resource, member, "11:05", "12:00", status="approved")

    response = await post_action(client, admin, reservation, "approve")

    assert get_error(response) == (409, "buffer_conflict")
    assert response.json()["params"] == {"bufferMinutes": 10}


async def test_approve_rechecks_blackouts(client, factory, admin, resource, reservation):
    await factory.create_blackout(resource)

    response = await post_action(client, admin, reservation, "approve")

    assert get_error(response) == (409, "in_blackout")


async def test_approve_ignores_request_time_rules(
    client, factory, clock, admin, resource, reservation
):
    await factory.update_row(ResourceRow, resource.id, max_booking_minutes=15)
    await factory.create_opening_hours(resource, 14, 18)
    clock.advance(days=3)

    assert (await post_action(client, admin, reservation, "approve")).status_code == 200


async def test_inactive_resource_takes_no_approval(client, factory, admin, resource, reservation):
    await factory.update_row(ResourceRow, resource.id, active=False)

    response = await post_action(client, admin, reservation, "approve")

    assert get_error(response) == (409, "resource_inactive")


async def test_history_lists_each_event_with_its_times(client, member, admin, resource):
    created = (await post_reservation(client, member, resource)).json()
    path = f"/reservations/{created['id']}"
    changes = {"start": created["start"], "end": "2027-02-02T11:30:00Z"}
    await client.put(path, json=changes, headers=member.headers)
    await client.post(f"{path}/reject", json={"reason": "Painting"}, headers=admin.headers)

    history = (await get_json(client, member, path))["history"]

    assert [
        (event["type"], event["actorDisplayName"], event["end"], event["reason"])
        for event in history
    ] == [
        ("requested", "Maria Member", "2027-02-02T11:00:00Z", None),
        ("edited", "Maria Member", "2027-02-02T11:30:00Z", None),
        ("rejected", "Andrei Admin", "2027-02-02T11:30:00Z", "Painting"),
    ]
