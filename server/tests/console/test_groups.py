import pytest

from slotline.models.groups import GroupMemberRow, GroupRow
from slotline.models.resource_groups import ResourceGroupRow
from tests.support.accounts import create_group


@pytest.fixture
async def group(factory, member):
    return await create_group(factory, "Lab", member)


async def limit_resource(factory, resource, group):
    await factory.insert_row(
        ResourceGroupRow, resource_id=resource.id, kind="allowed", group_id=group.id
    )


async def test_table_shows_the_resources_and_the_member_count(browser, factory, resource, group):
    await limit_resource(factory, resource, group)

    assert (await browser.open("groups")).rows == [["Lab", "Boardroom", "", "1"]]


async def test_group_is_added(browser):
    page = await browser.submit(await browser.open("groups/new"), "Add", name="Lab")

    assert page.flash == "Added the group Lab."


async def test_taken_name_is_shown_beside_its_field(browser, group):
    page = await browser.submit(await browser.open("groups/new"), "Add", name="lab")

    assert page.field_errors == {"name": "The group “Lab” already exists."}


async def test_group_is_renamed(browser, factory, group):
    await browser.submit(await browser.open(f"groups/{group.id}"), "Rename", name="Workshop")

    assert (await factory.load_row(GroupRow, group.id)).name == "Workshop"


async def test_candidates_omit_the_members(browser, group, other_member):
    page = await browser.open(f"groups/{group.id}/add")

    assert page.list_texts(".username") == ["member2", "operator1"]


async def test_selected_people_are_added(browser, group, other_member):
    page = await browser.open(f"groups/{group.id}/add")

    page = await browser.submit(page, "Add selected", user_ids=[other_member.id])

    assert page.list_texts(".username") == ["member1", "member2"]


async def test_empty_selection_is_refused(browser, group):
    page = await browser.submit(await browser.open(f"groups/{group.id}/add"), "Add selected")

    assert page.alert == "Select at least one person."


async def test_selected_members_are_removed(browser, factory, group, member):
    page = await browser.open(f"groups/{group.id}")

    await browser.submit(page, "Remove selected", user_ids=[member.id])

    assert await factory.count_rows(GroupMemberRow) == 0


async def test_group_is_deleted(browser, factory, group):
    await browser.submit(await browser.open(f"groups/{group.id}/delete"), "Delete the group")

    assert await factory.count_rows(GroupRow) == 0


async def test_group_that_a_resource_began_to_use_is_kept(browser, factory, resource, group):
    page = await browser.open(f"groups/{group.id}/delete")
    await limit_resource(factory, resource, group)

    page = await browser.submit(page, "Delete the group")

    assert "these resources use it: Boardroom" in page.alert
