from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.api import get_error, get_field_codes, post_action, put_reservation


async def test_edit_changes_the_time_and_stays_pending(client, member, reservation):
    edited = (await put_reservation(client, member, reservation, end="11:30", version=1)).json()

    assert edited["end"] == "2027-02-02T11:30:00Z"
    assert (edited["status"], edited["version"]) == ("pending", 2)


async def test_edit_does_not_conflict_with_itself(client, factory, member, reservation):
    await factory.set_setting("allow_overlap_pending", "false")

    assert (await put_reservation(client, member, reservation, end="11:30")).status_code == 200


async def test_edit_does_not_count_itself_toward_the_quota(client, factory, member):
    resource = await factory.create_resource(weekly_quota_minutes=90)
    reservation = await factory.create_reservation(resource, member)

    assert (await put_reservation(client, member, reservation, end="11:30")).status_code == 200


async def test_edit_applies_the_booking_rules(client, factory, member, resource, reservation):
    await factory.create_reservation(resource, member, "11:00", "12:00", status="approved")

    response = await put_reservation(client, member, reservation, end="11:30")

    assert get_field_codes(response) == {"start": "overlaps_approved"}


async def test_edit_after_review_returns_409(client, member, admin, reservation):
    await post_action(client, admin, reservation, "approve")

    response = await put_reservation(client, member, reservation, version=1)

    assert get_error(response) == (409, "already_reviewed")
    assert response.json()["message"] == "This reservation was already reviewed"


async def test_edit_after_review_leaves_the_row(client, factory, member, admin, reservation):
    await post_action(client, admin, reservation, "approve")

    await put_reservation(client, member, reservation, end="11:30")

    assert (await factory.load_row(ReservationRow, reservation.id)).end_at == reservation.end_at


async def test_edit_with_a_stale_version_returns_409(client, member, reservation):
    await put_reservation(client, member, reservation, version=1)

    response = await put_reservation(client, member, reservation, version=1)

    assert get_error(response) == (409, "version_mismatch")


async def test_administrator_cannot_edit_anothers_request(client, admin, reservation):
    assert get_error(await put_reservation(client, admin, reservation)) == (403, "forbidden")


async def test_description_is_saved_although_the_times_now_break_a_rule(
    client, factory, member, resource
):
    request = await factory.create_reservation(resource, member, "10:00", "13:00")

    response = await put_reservation(client, member, request, "10:00", "13:00", description="Typo")

    assert response.json()["description"] == "Typo"


async def test_edit_on_an_inactive_resource_is_refused_with_unchanged_times(
    client, factory, member, resource, reservation
):
    await factory.update_row(ResourceRow, resource.id, active=False)

    response = await put_reservation(client, member, reservation, "10:00", "11:00")

    assert get_error(response) == (409, "resource_inactive")
