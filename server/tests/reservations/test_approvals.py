from types import SimpleNamespace

import pytest

from tests.support.api import (
    build_times,
    get_error,
    get_json,
    list_ids,
    list_items,
    post_action,
    post_reservation,
    post_series,
    put_reservation,
)

LATER_TIMES = ("2027-02-20T10:00", "2027-02-20T11:00")


async def test_queue_holds_only_pending_rows_of_assigned_resources(
    client, factory, admin, member, resource, reservation
):
    await factory.create_reservation(await factory.create_resource(), member)
    await factory.create_reservation(resource, member, "12:00", "13:00", status="approved")

    assert await list_ids(client, admin, "/approvals") == [reservation.id]


async def test_id_selects_among_the_callers_queue(
    client, factory, admin, member, resource, reservation
):
    await factory.create_reservation(resource, member, "12:00", "13:00")
    unassigned = await factory.create_reservation(await factory.create_resource(), member)

    listed_ids = await list_ids(client, admin, "/approvals", id=[reservation.id, unassigned.id])

    assert listed_ids == [reservation.id]


async def test_changed_id_selects_the_requests_near_that_reservation(
    client, factory, admin, member, resource, reservation
):
    changed = await factory.create_reservation(
        resource, member, "12:00", "13:00", status="approved"
    )
    await factory.create_reservation(resource, member, *LATER_TIMES)

    assert await list_ids(client, admin, "/approvals", changedId=changed.id) == [reservation.id]


async def test_changed_id_selects_the_requests_near_the_time_before_an_edit(
    client, admin, member, resource, reservation
):
    edited = SimpleNamespace(**(await post_reservation(client, member, resource)).json())
    await put_reservation(client, member, edited, *LATER_TIMES)

    listed_ids = await list_ids(client, admin, "/approvals", changedId=edited.id)

    assert listed_ids == [reservation.id, edited.id]


async def test_changed_reservations_are_those_that_the_caller_may_see(
    client, factory, admin, member, resource
):
    assigned = await factory.create_reservation(resource, member, status="rejected")
    other_resource = await factory.create_resource()
    unassigned = await factory.create_reservation(other_resource, member, status="rejected")

    page = await get_json(client, admin, "/approvals", changedId=[assigned.id, unassigned.id])

    assert [item["id"] for item in page["changedReservations"]] == [assigned.id]


async def test_member_gets_403(client, member):
    assert get_error(await client.get("/approvals", headers=member.headers)) == (403, "forbidden")


async def test_administrator_without_resources_gets_an_empty_queue(client, factory, reservation):
    page = await get_json(client, await factory.create_admin(), "/approvals")

    assert page == {"items": [], "nextCursor": None, "waitingCount": 0}


async def test_queue_pages_from_the_oldest_request(client, factory, clock, admin, member, resource):
    older = await factory.create_reservation(resource, member, "12:00", "13:00")
    clock.advance(microseconds=1)
    newer = await factory.create_reservation(resource, member, "09:00", "10:00")

    first = await get_json(client, admin, "/approvals", limit=1)
    second = await get_json(client, admin, "/approvals", limit=1, cursor=first["nextCursor"])

    assert [item["id"] for item in first["items"] + second["items"]] == [older.id, newer.id]


async def test_competing_requests_are_counted(
    client, factory, admin, other_member, resource, reservation
):
    await factory.create_reservation(resource, other_member, "10:30", "11:30")

    items = await list_items(client, admin, "/approvals")

    assert [item["overlappingPendingCount"] for item in items] == [1, 1]


async def test_request_stays_flagged_when_its_competitor_is_approved(
    client, factory, admin, other_member, resource, reservation
):
    competitor = await factory.create_reservation(resource, other_member, "10:30", "11:30")
    await post_action(client, admin, competitor, "approve")

    [item] = await list_items(client, admin, "/approvals")

    assert (item["id"], item["conflict"]["code"]) == (reservation.id, "overlaps_approved")


async def test_item_carries_the_day_bar(client, factory, admin, member, resource, reservation):
    same_day = await factory.create_reservation(
        resource, member, "20:00", "21:00", status="approved"
    )

    [item] = await list_items(client, admin, "/approvals")

    assert [entry["reservationId"] for entry in item["availability"]["approved"]] == [same_day.id]


async def test_series_counts_once_in_waiting_count(client, admin, member, resource, reservation):
    await post_series(client, member, resource)

    assert (await get_json(client, admin, "/approvals"))["waitingCount"] == 2


async def test_day_bar_merges_the_other_requests(
    client, factory, admin, other_member, resource, reservation
):
    await factory.create_reservation(resource, other_member, "10:30", "11:30")
    await factory.create_reservation(resource, other_member, "11:00", "12:00")

    first = (await list_items(client, admin, "/approvals"))[0]

    [run] = first["availability"]["pending"]
    assert {"start": run["start"], "end": run["end"]} == build_times("10:30", "12:00")


async def insert_requests(factory, resource, owner, *, count, step_minutes, minutes):
    await factory.execute(
        "INSERT INTO reservations (resource_id, user_id, start_at, end_at)"
        " SELECT :resource_id, :user_id, start_at, start_at + make_interval(mins => :minutes)"
        " FROM generate_series(1, :count) AS number, LATERAL (SELECT timestamptz '2027-02-02Z'"
        " + make_interval(mins => number % 200 * :step_minutes)) AS starts (start_at)",
        resource_id=resource.id,
        user_id=owner.id,
        count=count,
        step_minutes=step_minutes,
        minutes=minutes,
    )


@pytest.fixture
async def overlapping_requests(factory, resource, member):
    await insert_requests(factory, resource, member, count=2000, step_minutes=0, minutes=60)


async def test_page_stays_small_when_thousands_overlap(client, admin, overlapping_requests):
    response = await client.get("/approvals", headers=admin.headers)

    assert len(response.content) < 300_000


async def test_competitors_beyond_the_page_are_counted(client, admin, overlapping_requests):
    items = await list_items(client, admin, "/approvals")

    assert [item["overlappingPendingCount"] for item in items] == [1999] * 50


@pytest.fixture
async def crowded_pages(client, factory, admin, member, resource):
    """Every page of a queue of 100 requests, each of which has all the others in its day bar."""
    await insert_requests(factory, resource, member, count=100, step_minutes=16, minutes=15)
    responses = [await client.get("/approvals?limit=200", headers=admin.headers)]
    while cursor := responses[-1].json()["nextCursor"]:
        path = f"/approvals?limit=200&cursor={cursor}"
        responses.append(await client.get(path, headers=admin.headers))
    return responses


async def test_crowded_days_end_a_page_early(crowded_pages):
    assert max(len(response.content) for response in crowded_pages) < 300_000


async def test_page_that_ends_early_skips_no_request(crowded_pages):
    assert len({item["id"] for page in crowded_pages for item in page.json()["items"]}) == 100


@pytest.fixture
async def contested_request(factory, other_member, resource, reservation):
    await factory.create_reservation(resource, other_member)
    await factory.create_blackout(resource)
    return reservation


async def test_detail_warns_the_administrator(client, admin, contested_request):
    detail = await get_json(client, admin, f"/reservations/{contested_request.id}")

    assert (detail["overlappingPendingCount"], detail["conflict"]["code"]) == (1, "in_blackout")


async def test_detail_has_no_warning_for_the_owner(client, member, contested_request):
    detail = await get_json(client, member, f"/reservations/{contested_request.id}")

    assert (detail["overlappingPendingCount"], detail["conflict"]) == (0, None)


async def test_series_warns_the_administrator_of_each_date(
    client, factory, admin, member, resource
):
    series_id = (await post_series(client, member, resource)).json()["seriesId"]
    await factory.create_blackout(resource)

    items = await list_items(client, admin, f"/reservations/series/{series_id}")

    assert [item["conflict"] is not None for item in items] == [True, False, False]
