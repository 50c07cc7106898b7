import pytest

from slotline.models.groups import GroupMemberRow, GroupRow
from tests.support.accounts import create_group


async def test_list_shows_the_added_members(run_command, member, other_member):
    await run_command("group create 'Laser users'")
    await run_command("group add 'laser users' MEMBER2 member1")

    result = await run_command("group list")

    assert result.stdout.splitlines()[1] == "Laser users  2            member1, member2"


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [
        ("LAB", "The group 'Lab' already exists"),
        ("Lab\u200b", "The group 'Lab' already exists"),
        ("A,B", "must not contain a comma or a semicolon"),
        ("' '", "name"),
    ],
)
async def test_invalid_group_is_not_created(run_command, factory, name, expected_message):
    await create_group(factory, "Lab")

    result = await run_command(f"group create {name}")

    assert expected_message in result.stderr


async def test_adding_a_member_again_changes_nothing(run_command, factory, member):
    await create_group(factory, "Lab", member)

    assert (await run_command("group add Lab member1")).stdout == "Added to Lab: 0\n"


async def test_unknown_username_adds_nobody(run_command, factory, member):
    await create_group(factory, "Lab")

    await run_command("group add Lab member1 nobody")

    assert await factory.count_rows(GroupMemberRow) == 0


async def test_unknown_group_is_named(run_command, member):
    result = await run_command("group add Lab member1")

    assert "No group has the name 'Lab'" in result.stderr


async def test_remove_keeps_the_other_members(run_command, factory, member, other_member):
    await create_group(factory, "Lab", member, other_member)

    await run_command("group remove Lab member1")

    assert (await run_command("group list")).stdout.split()[-2:] == ["1", "member2"]


async def test_rename_can_change_only_the_letter_case(run_command, factory):
    group = await create_group(factory, "lab")

    await run_command("group rename lab Lab")

    assert (await factory.load_row(GroupRow, group.id)).name == "Lab"


async def test_group_that_limits_a_resource_is_not_deleted(run_command, factory, resource):
    await create_group(factory, "Lab")
    await run_command("rule set Boardroom --allowed-groups Lab")

    result = await run_command("group delete Lab")

    assert "from the rules of: Boardroom" in result.stderr


async def test_group_with_members_is_deleted(run_command, factory, member):
    await create_group(factory, "Lab", member)

    await run_command("group delete Lab")

    assert await factory.count_rows(GroupRow) == 0


async def test_rule_finds_a_group_by_the_name_it_was_created_with(run_command, resource):
    # The stored name has no emoji selector.
    await run_command("group create Lab\u2764\ufe0f")

    result = await run_command("rule set Boardroom --allowed-groups Lab\u2764\ufe0f")

    assert result.exit_code == 0


async def test_exact_spelling_of_a_username_comes_first(run_command, factory):
    await factory.create_user(username="ana")
    user = await factory.create_user(username="a\u200bna")
    await create_group(factory, "Lab")

    await run_command("group add Lab a\u200bna")

    assert await factory.count_rows(GroupMemberRow, GroupMemberRow.user_id == user.id) == 1


async def test_unknown_username_is_named(run_command, factory, member):
    await create_group(factory, "Lab")

    result = await run_command("group add Lab member1 nobody")

    assert "No user has the username 'nobody'" in result.stderr
