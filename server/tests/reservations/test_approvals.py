from tests.support.api import get_error, get_json, list_ids, list_items, post_action, post_series


async def test_queue_holds_only_pending_rows_of_assigned_resources(
    client, factory, admin, member, resource, reservation
):
    await factory.create_reservation(await factory.create_resource(), member)
    await factory.create_reservation(resource, member, "12:00", "13:00", status="approved")

    assert await list_ids(client, admin, "/approvals") == [reservation.id]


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
