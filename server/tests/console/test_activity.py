from typing import get_args

from slotline.domains.activity.schemas import ActivityAction
from slotline.domains.groups.schemas import GroupFields
from slotline.domains.groups.service import create_group
from slotline.web.translations import get_translator
from tests.support.accounts import run_as_operator


def test_every_action_has_a_translation():
    keys = {f"activity.actions.{action}" for action in get_args(ActivityAction)}

    assert keys <= get_translator("en").messages.keys()


async def test_an_empty_log_says_what_it_will_hold(browser):
    assert "No changes yet" in (await browser.open("activity")).text


async def test_a_console_change_names_the_operator_and_both_values(browser):
    await browser.submit(await browser.open("settings"), "Save", min_minutes=30)

    assert (await browser.open("activity")).rows == [
        [
            "Changed the settings",
            "Shortest booking, in minutes: 15 → 30",
            "Olga Operator",
            "1 Feb 2027, 08:00",
        ]
    ]


async def test_the_source_filter_keeps_only_commands(browser, factory, operator):
    await run_as_operator(factory, create_group, GroupFields(name="Lab"))
    await run_as_operator(factory, create_group, GroupFields(name="Sales"), operator=operator)

    page = await browser.submit(await browser.open("activity"), "Search", source="command")

    assert [(row[0], row[2]) for row in page.rows] == [("Created a group Lab", "Command")]
