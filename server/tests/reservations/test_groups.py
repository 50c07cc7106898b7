import pytest

from slotline.models.resource_groups import ResourceGroupRow
from tests.support.accounts import create_group
from tests.support.api import (
    build_times,
    get_field_codes,
    get_field_params,
    list_ids,
    list_items,
    post_reservation,
    post_series,
    put_reservation,
)


@pytest.fixture
def add_group_rule(factory, resource, member):
    async def add_rule(kind):
        """Give `resource` a rule about the group Trained, whose one member is `member`."""
        group = await create_group(factory, "Trained", member)
        await factory.insert_row(
            ResourceGroupRow, resource_id=resource.id, group_id=group.id, kind=kind
        )

    return add_rule


async def test_member_of_an_allowed_group_can_request(client, add_group_rule, member, resource):
    await add_group_rule("allowed")

    assert (await post_reservation(client, member, resource)).json()["status"] == "pending"


@pytest.mark.parametrize("post_request", [post_reservation, post_series])
async def test_outsider_is_told_the_allowed_groups(
    client, add_group_rule, other_member, resource, post_request
):
    await add_group_rule("allowed")

    response = await post_request(client, other_member, resource)

    assert get_field_codes(response) == {"resourceId": "not_in_allowed_group"}
    assert get_field_params(response, "resourceId") == {"groups": ["Trained"]}


async def test_outsider_cannot_move_an_earlier_request(
    client, factory, add_group_rule, other_member, resource
):
    request = await factory.create_reservation(resource, other_member)
    await add_group_rule("allowed")

    response = await put_reservation(client, other_member, request)

    assert get_field_codes(response) == {"resourceId": "not_in_allowed_group"}


async def test_owners_groups_apply_when_an_administrator_books(
    client, add_group_rule, admin, member, resource
):
    await add_group_rule("allowed")

    assert (await post_reservation(client, admin, resource, ownerId=member.id)).status_code == 201


async def test_search_omits_the_resource_only_for_outsiders(
    client, add_group_rule, member, other_member, resource
):
    await add_group_rule("allowed")
    start, end = build_times("10:00", "11:00").values()

    found_ids = [
        await list_ids(client, user, "/resources", availableFrom=start, availableTo=end)
        for user in (member, other_member)
    ]

    assert found_ids == [[resource.id], []]


async def test_outsider_gets_no_suggestions(client, add_group_rule, other_member, resource):
    await add_group_rule("allowed")

    path = f"/resources/{resource.id}/suggestions"

    assert await list_items(client, other_member, path, **build_times("10:00", "11:00")) == []


async def test_automatic_group_books_at_once_and_can_release(
    client, add_group_rule, member, resource
):
    await add_group_rule("automatic")

    booked = (await post_reservation(client, member, resource)).json()

    assert (booked["status"], booked["allowRelease"]) == ("approved", True)


async def test_outsider_of_an_automatic_group_requests_as_usual(
    client, add_group_rule, other_member, resource
):
    await add_group_rule("automatic")

    requested = (await post_reservation(client, other_member, resource)).json()

    assert (requested["status"], requested["allowRelease"]) == ("pending", False)


async def test_queue_shows_the_requesters_groups(client, add_group_rule, admin, reservation):
    await add_group_rule("allowed")

    [item] = await list_items(client, admin, "/approvals")

    assert item["userGroups"] == ["Trained"]
