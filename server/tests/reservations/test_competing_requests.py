from slotline.models.resources import ResourceRow
from tests.support.api import get_error, list_ids, list_items, post_action, post_series


async def reject_together(client, user, references, **body):
    body = {"reservations": references, **body}
    return await client.post("/reservations/reject", json=body, headers=user.headers)


def get_competing_ids(response):
    return [item["id"] for item in response.json()["competingRequests"]]


async def test_approval_lists_the_requests_that_it_makes_impossible(
    client, factory, admin, other_member, resource, reservation
):
    await factory.update_row(ResourceRow, resource.id, buffer_minutes=15)
    overlapping = await factory.create_reservation(resource, other_member, "10:30", "11:30")
    too_close = await factory.create_reservation(resource, other_member, "11:10", "12:00")
    await factory.create_reservation(resource, other_member, "11:15", "12:00")

    response = await post_action(client, admin, reservation, "approve")

    assert get_competing_ids(response) == [overlapping.id, too_close.id]


async def test_series_approval_lists_the_competitors_of_any_date(
    client, factory, admin, member, other_member, resource
):
    series_id = (await post_series(client, member, resource)).json()["seriesId"]
    competitor = await factory.create_reservation(
        resource, other_member, "2027-02-04T10:30:00Z", "2027-02-04T11:30:00Z"
    )

    response = await client.post(f"/reservations/series/{series_id}/approve", headers=admin.headers)

    assert get_competing_ids(response) == [competitor.id]


async def test_rejection_across_resources_tells_each_owner_the_reason(
    client, factory, member, other_member, resource, reservation
):
    other_resource = await factory.create_resource()
    other = await factory.create_reservation(other_resource, other_member)
    admin = await factory.create_admin(resource, other_resource)

    await reject_together(client, admin, [{"id": reservation.id}, {"id": other.id}], reason="Past")

    inboxes = [await list_items(client, user, "/notifications") for user in (member, other_member)]
    assert [(item["refId"], item["params"]["reason"]) for [item] in inboxes] == [
        (reservation.id, "Past"),
        (other.id, "Past"),
    ]


async def test_edited_request_is_left_pending(
    client, factory, admin, member, resource, reservation
):
    edited = await factory.create_reservation(resource, member, "12:00", "13:00", version=2)
    references = [{"id": item.id, "version": 1} for item in (reservation, edited)]

    results = (await reject_together(client, admin, references)).json()["results"]

    assert [
        (result["reservation"]["status"], result["error"] and result["error"]["code"])
        for result in results
    ] == [("rejected", None), ("pending", "version_mismatch")]


async def test_one_request_of_another_resource_refuses_all(
    client, factory, admin, member, reservation
):
    foreign = await factory.create_reservation(await factory.create_resource(), member)

    response = await reject_together(client, admin, [{"id": reservation.id}, {"id": foreign.id}])

    assert get_error(response) == (403, "forbidden")
    assert await list_ids(client, admin, "/approvals") == [reservation.id]
