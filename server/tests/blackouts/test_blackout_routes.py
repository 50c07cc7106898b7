import pytest

from tests.support.api import build_times, get_error, get_field_codes, list_ids, post_reservation


async def post_blackout(client, user, resource, start="10:00", end="12:00", reason="Painting"):
    body = {**build_times(start, end), "reason": reason}
    return await client.post(f"/resources/{resource.id}/blackouts", json=body, headers=user.headers)


async def delete_blackout(client, user, resource, blackout):
    path = f"/resources/{resource.id}/blackouts/{blackout.id}"
    return await client.delete(path, headers=user.headers)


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
