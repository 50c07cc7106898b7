"""The changes to groups and users that change a resource's fields."""

import pytest

from slotline.domains.accounts.schemas import UserChanges
from slotline.domains.accounts.users import update_user
from slotline.domains.groups.schemas import GroupFields
from slotline.domains.groups.service import (
    add_members,
    remove_members,
    rename_group,
    replace_memberships,
)
from slotline.domains.membership.deactivation import deactivate_user
from slotline.models.resource_groups import ResourceGroupRow
from tests.support.accounts import create_group, run_as_operator


@pytest.fixture
async def group(factory, resource, member):
    group = await create_group(factory, "Lab", member)
    await factory.insert_row(
        ResourceGroupRow, resource_id=resource.id, kind="allowed", group_id=group.id
    )
    return group


@pytest.fixture
def expected_event(resource):
    return {"type": "resource_changed", "resourceId": resource.id}


async def test_added_member_changes_the_resource(
    factory, list_events, group, other_member, expected_event
):
    await run_as_operator(factory, add_members, group.id, [other_member.id])

    assert await list_events() == [expected_event]


async def test_removed_member_changes_the_resource(
    factory, list_events, group, member, expected_event
):
    await run_as_operator(factory, remove_members, group.id, [member.id])

    assert await list_events() == [expected_event]


async def test_imported_memberships_change_the_resource_of_the_previous_group(
    database, list_events, group, member, expected_event
):
    async with database.begin() as transaction:
        await replace_memberships(transaction, {member.id: []})

    assert await list_events() == [expected_event]


async def test_imported_memberships_change_the_resource_of_the_new_group(
    database, list_events, group, other_member, expected_event
):
    async with database.begin() as transaction:
        await replace_memberships(transaction, {other_member.id: [group.id]})

    assert await list_events() == [expected_event]


async def test_renamed_group_changes_the_resource(factory, list_events, group, expected_event):
    await run_as_operator(factory, rename_group, group.id, GroupFields(name="Laser"))

    assert await list_events() == [expected_event]


async def test_group_that_no_rule_names_changes_no_resource(factory, list_events, group, member):
    other_group = await create_group(factory, "Choir")

    await run_as_operator(factory, add_members, other_group.id, [member.id])

    assert await list_events() == []


@pytest.mark.parametrize("changes", [{"role": "member"}, {"display_name": "Renamed"}])
async def test_edited_administrator_changes_the_resource(
    factory, list_events, admin, expected_event, changes
):
    await run_as_operator(factory, update_user, admin.id, UserChanges(**changes))

    assert await list_events() == [expected_event]


async def test_deactivated_administrator_changes_the_resource(
    factory, list_events, admin, expected_event
):
    await run_as_operator(factory, deactivate_user, admin.id)

    assert await list_events() == [expected_event]
