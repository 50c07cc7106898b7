import pytest

from slotline.models.accounts import UserRow
from tests.support.api import (
    build_headers,
    build_times,
    get_error,
    get_json,
    list_items,
    post_reservation,
    post_series,
    put_reservation,
)

DESCRIPTION = "Interview with a candidate"
WINDOW = {"from": "2027-02-02T00:00:00Z", "to": "2027-02-03T00:00:00Z"}


@pytest.fixture
def read_descriptions(client):
    async def read_every_route(user, series):
        """Return the first occurrence's description as each reading route gives it."""
        first_id = series["items"][0]["id"]
        [availability] = await list_items(client, user, "/availability", **WINDOW)
        items = [
            (await list_items(client, user, "/reservations"))[0],
            await get_json(client, user, f"/reservations/{first_id}"),
            (await list_items(client, user, f"/reservations/series/{series['seriesId']}"))[0],
            availability["pending"][0],
        ]
        return {item["description"] for item in items}

    return read_every_route


@pytest.fixture
async def series(client, member, resource):
    return (await post_series(client, member, resource, description=DESCRIPTION)).json()


async def test_owner_reads_the_description(read_descriptions, member, series):
    assert await read_descriptions(member, series) == {DESCRIPTION}


async def test_administrator_of_the_resource_reads_the_description(
    read_descriptions, admin, series
):
    assert await read_descriptions(admin, series) == {DESCRIPTION}


async def test_other_member_reads_no_description(read_descriptions, other_member, series):
    assert await read_descriptions(other_member, series) == {None}


async def test_unassigned_administrator_reads_no_description(read_descriptions, factory, series):
    assert await read_descriptions(await factory.create_admin(), series) == {None}


async def test_everyone_reads_a_shared_description(
    client, read_descriptions, member, other_member, resource
):
    response = await post_series(
        client, member, resource, description=DESCRIPTION, descriptionShared=True
    )

    assert await read_descriptions(other_member, response.json()) == {DESCRIPTION}


@pytest.mark.parametrize(
    ("fields", "expected"), [({}, True), ({"descriptionShared": False}, False)]
)
async def test_edit_changes_sharing_only_when_it_names_it(
    client, factory, member, resource, fields, expected
):
    reservation = await factory.create_reservation(resource, member, description_shared=True)

    response = await put_reservation(client, member, reservation, **fields)

    assert response.json()["descriptionShared"] is expected


async def test_another_users_idempotency_key_returns_nothing_of_their_request(
    client, member, other_member, resource
):
    await post_reservation(client, member, resource, key="a", description=DESCRIPTION)

    response = await post_reservation(client, other_member, resource, key="a")

    assert DESCRIPTION not in response.text


async def test_demoted_administrator_cannot_read_a_stored_response(
    client, factory, admin, resource, series
):
    path = f"/resources/{resource.id}/blackouts"
    body = {**build_times("10:00", "11:00"), "reason": "Painting"}
    await client.post(path, json=body, headers=build_headers(admin, "a"))
    await factory.update_row(UserRow, admin.id, role="member")

    repeat = await client.post(path, json=body, headers=build_headers(admin, "a"))

    assert get_error(repeat) == (403, "forbidden")
