import pytest
from sqlalchemy import func, insert, literal, select

from slotline.domains.blackouts.schemas import MAX_LISTED_RESERVATIONS, CreatedBlackout
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import ReservationRow
from tests.support.api import get_error, get_field_codes, get_json, list_ids, post_reservation
from tests.support.blackouts import delete_blackout, post_blackout


async def test_new_blackout_refuses_requests(client, admin, member, resource):
    await post_blackout(client, admin, resource)

    response = await post_reservation(client, member, resource)

    assert get_field_codes(response) == {"start": "in_blackout"}


async def test_new_blackout_lists_affected_reservations_unchanged(
    client, factory, admin, member, resource
):
    approved = await factory.create_reservation(resource, member, "09:30", status="approved")
    pending = await factory.create_reservation(resource, member, "11:30", "12:30")
    await factory.create_reservation(resource, member, "12:00", "13:00")
    await factory.create_reservation(resource, member, status="cancelled")

    affected = (await post_blackout(client, admin, resource)).json()["affectedReservations"]

    assert [(item["id"], item["status"]) for item in affected] == [
        (approved.id, "approved"),
        (pending.id, "pending"),
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"end": "09:00"}, {"end": "not_after_start"}),
        ({"start": "2027-01-01T10:00:00Z", "end": "2027-01-02T10:00:00Z"}, {"end": "in_past"}),
        ({"reason": " "}, {"reason": "too_short"}),
        ({"reason": "\u200b"}, {"reason": "too_short"}),
    ],
)
async def test_invalid_blackout_is_refused(client, admin, resource, fields, expected):
    assert get_field_codes(await post_blackout(client, admin, resource, **fields)) == expected


async def test_administrator_of_another_resource_cannot_add(client, factory, admin):
    response = await post_blackout(client, admin, await factory.create_resource())

    assert get_error(response) == (403, "forbidden")


async def test_list_omits_ended_blackouts(client, factory, member, resource):
    await factory.create_blackout(resource, "2027-01-01T10:00:00Z", "2027-01-02T10:00:00Z")
    current = await factory.create_blackout(resource, "2027-01-30T10:00:00Z", "10:00")

    assert await list_ids(client, member, f"/resources/{resource.id}/blackouts") == [current.id]


async def test_deleted_blackout_frees_the_time(client, factory, admin, member, resource):
    await delete_blackout(client, admin, resource, await factory.create_blackout(resource))

    assert (await post_reservation(client, member, resource)).status_code == 201


async def test_member_cannot_delete(client, factory, member, resource):
    blackout = await factory.create_blackout(resource)

    assert (await delete_blackout(client, member, resource, blackout)).status_code == 403


async def test_blackout_cannot_be_deleted_through_another_resource(
    client, factory, admin, resource
):
    blackout = await factory.create_blackout(await factory.create_resource())

    assert (await delete_blackout(client, admin, resource, blackout)).status_code == 404


async def test_repeated_key_creates_one_blackout(client, factory, admin, resource):
    first = await post_blackout(client, admin, resource, key="a")

    repeated = await post_blackout(client, admin, resource, key="a")

    assert (repeated.json(), await factory.count_rows(BlackoutRow)) == (first.json(), 1)


async def test_key_of_another_resources_blackout_is_refused(client, factory, resource):
    van = await factory.create_resource()
    admin = await factory.create_admin(resource, van)
    await post_blackout(client, admin, resource, key="a")

    response = await post_blackout(client, admin, van, key="a")

    assert get_field_codes(response) == {"Idempotency-Key": "idempotency_key_reused"}


async def test_affected_list_can_be_reopened(client, factory, admin, resource, reservation):
    blackout = await factory.create_blackout(resource)

    body = await get_json(client, admin, f"/resources/{resource.id}/blackouts/{blackout.id}")

    assert [item["id"] for item in body["affectedReservations"]] == [reservation.id]


async def test_long_affected_list_is_cut_and_counted(client, factory, admin, resource, reservation):
    names = ["resource_id", "user_id", "start_at", "end_at"]
    copies = select(*(literal(getattr(reservation, name)) for name in names)).select_from(
        func.generate_series(1, MAX_LISTED_RESERVATIONS)
    )
    await factory.execute(insert(ReservationRow).from_select(names, copies))

    body = (await post_blackout(client, admin, resource)).json()

    assert (len(body["affectedReservations"]), body["affectedCount"]) == (1000, 1001)


async def test_stored_response_without_a_count_is_readable(client, admin, resource, reservation):
    body = (await post_blackout(client, admin, resource)).json()
    del body["affectedCount"]

    assert CreatedBlackout.model_validate(body).affected_count == 1
