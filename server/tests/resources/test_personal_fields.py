"""The fields of a resource that depend on the caller."""

import pytest

from slotline.domains.resources.operator_rules import set_rules
from slotline.domains.resources.operator_schemas import RuleChanges
from tests.support.accounts import create_group, run_as_operator
from tests.support.api import get_error, get_json


@pytest.fixture
def load_resource(client, resource):
    return lambda user: get_json(client, user, f"/resources/{resource.id}")


@pytest.fixture
async def change_rules(factory, resource, member):
    """Set rules, with `member` in the group Trained."""
    await create_group(factory, "Trained", member)
    return lambda **rules: run_as_operator(factory, set_rules, resource.id, RuleChanges(**rules))


async def test_only_members_of_an_allowed_group_can_reserve(
    member, other_member, change_rules, load_resource
):
    await change_rules(allowed_groups=["Trained"])

    values = [(await load_resource(user))["canReserve"] for user in (member, other_member)]

    assert values == [True, False]


async def test_only_members_of_an_automatic_group_book_instantly(
    member, other_member, change_rules, load_resource
):
    await change_rules(automatic_groups=["Trained"])

    values = [(await load_resource(user))["isInstant"] for user in (member, other_member)]

    assert values == [True, False]


async def test_automatic_group_does_not_restrict_others(other_member, change_rules, load_resource):
    await change_rules(automatic_groups=["Trained"])

    assert (await load_resource(other_member))["canReserve"] is True


async def test_automatic_approval_implies_release(member, change_rules, load_resource):
    await change_rules(approval="automatic")

    assert (await load_resource(member))["rules"]["allowRelease"] is True


async def test_favorite_belongs_to_its_user(client, resource, member, other_member, load_resource):
    await client.put(f"/me/favorites/{resource.id}", headers=member.headers)

    values = [(await load_resource(user))["isFavorite"] for user in (member, other_member)]

    assert values == [True, False]


@pytest.mark.parametrize(
    ("methods", "expected"), [(["PUT", "PUT"], True), (["PUT", "DELETE", "DELETE"], False)]
)
async def test_favorite_requests_can_be_repeated(
    client, resource, member, load_resource, methods, expected
):
    for method in methods:
        path = f"/me/favorites/{resource.id}"
        (await client.request(method, path, headers=member.headers)).raise_for_status()

    assert (await load_resource(member))["isFavorite"] is expected


async def test_unknown_resource_cannot_be_a_favorite(client, resource, member):
    response = await client.put(f"/me/favorites/{resource.id + 1}", headers=member.headers)

    assert get_error(response) == (404, "not_found")
