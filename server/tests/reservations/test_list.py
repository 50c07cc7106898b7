import pytest

from slotline.models.resources import ResourceRow
from tests.support.api import get_error, get_field_codes, get_json, list_ids
from tests.support.clock import format_time


async def list_window_ids(client, user, start, end, **params):
    window = {"from": format_time(start), "to": format_time(end)}
    return await list_ids(client, user, "/reservations", **window, **params)


async def test_window_is_half_open(client, factory, member, resource):
    await factory.create_reservation(resource, member, "09:00", "10:00")
    in_progress = await factory.create_reservation(resource, member, "09:30", "10:01")
    await factory.create_reservation(resource, member, "11:00", "12:00")

    assert await list_window_ids(client, member, "10:00", "11:00") == [in_progress.id]


@pytest.mark.parametrize("by_resource", [True, False])
async def test_window_finds_a_row_longer_than_the_current_maximum(
    client, factory, member, resource, by_resource
):
    long_row = await factory.create_reservation(resource, member, "2026-06-01T00:00:00Z", "10:30")
    await factory.update_row(ResourceRow, resource.id, max_booking_minutes=15)
    params = {"resourceId": resource.id} if by_resource else {}

    assert await list_window_ids(client, member, "10:00", "11:00", **params) == [long_row.id]


async def test_resource_and_mine_combine_with_and(
    client, factory, member, other_member, resource, reservation
):
    await factory.create_reservation(resource, other_member)
    await factory.create_reservation(await factory.create_resource(), member)

    ids = await list_ids(client, member, "/reservations", resourceId=resource.id, mine=True)

    assert ids == [reservation.id]


async def test_status_filter_is_repeatable(client, factory, member, resource, reservation):
    await factory.create_reservation(resource, member, status="cancelled")
    approved = await factory.create_reservation(resource, member, status="approved")

    ids = await list_ids(client, member, "/reservations", status=["pending", "approved"])

    assert ids == [reservation.id, approved.id]


@pytest.mark.parametrize("order", ["asc", "desc"])
async def test_pages_list_each_row_once_by_start_then_id(client, factory, member, resource, order):
    starts = ["10:30", "10:00", "10:00", "09:30", "10:00"]
    rows = [await factory.create_reservation(resource, member, start) for start in starts]
    rows.sort(key=lambda row: (row.start_at, row.id), reverse=order == "desc")

    pages = [await get_json(client, member, "/reservations", limit=2, order=order)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(
            await get_json(client, member, "/reservations", limit=2, order=order, cursor=cursor)
        )

    assert [item["id"] for page in pages for item in page["items"]] == [row.id for row in rows]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"cursor": "forged"}, {"cursor": "invalid"}),
        ({"cursor": "ș"}, {"cursor": "invalid"}),
        ({"limit": 201}, {"limit": "out_of_range"}),
        ({"resourceId": 2**63}, {"resourceId": "out_of_range"}),
        ({"from": "2027-02-02T10:00:00"}, {"from": "invalid"}),
    ],
)
async def test_invalid_query_is_refused(client, member, params, expected):
    response = await client.get("/reservations", params=params, headers=member.headers)

    assert get_field_codes(response) == expected


@pytest.mark.parametrize("status", ["pending", "approved"])
async def test_everyone_sees_pending_and_approved_rows(
    client, factory, member, other_member, resource, status
):
    row = await factory.create_reservation(resource, member, status=status)

    assert await list_ids(client, other_member, "/reservations") == [row.id]


@pytest.mark.parametrize("status", ["rejected", "cancelled"])
async def test_only_owner_and_administrator_list_rejected_and_cancelled_rows(
    client, factory, member, other_member, admin, resource, status
):
    row = await factory.create_reservation(resource, member, status=status)
    other_admin = await factory.create_admin(await factory.create_resource())

    viewers = [member, admin, other_member, other_admin]
    ids_by_viewer = [await list_ids(client, viewer, "/reservations") for viewer in viewers]

    assert ids_by_viewer == [[row.id], [row.id], [], []]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_hidden_row_returns_404(
    client, factory, member, other_member, resource, method, suffix
):
    row = await factory.create_reservation(resource, member, status="rejected")

    response = await client.request(
        method, f"/reservations/{row.id}{suffix}", headers=other_member.headers
    )

    assert get_error(response) == (404, "not_found")


async def test_listed_reservation_has_the_fields_of_the_response_model(
    client, factory, clock, resource, member, admin
):
    reviewed_at = clock().replace(microsecond=120_000)
    reservation = await factory.create_reservation(
        resource, member, status="approved", reviewed_by=admin.id, reviewed_at=reviewed_at
    )
    detail = (await client.get(f"/reservations/{reservation.id}", headers=member.headers)).json()
    del detail["history"], detail["conflict"], detail["overlappingPendingCount"]

    response = await client.get("/reservations", headers=member.headers)

    assert response.json() == {"items": [detail], "nextCursor": None}


async def test_ids_select_those_that_the_caller_may_see(
    client, factory, member, other_member, resource, reservation
):
    await factory.create_reservation(resource, member)
    hidden = await factory.create_reservation(resource, other_member, status="rejected")

    listed_ids = await list_ids(client, member, "/reservations", id=[reservation.id, hidden.id])

    assert listed_ids == [reservation.id]
