import pytest

from slotline.models.resources import OpeningPeriodRow, ResourceRow
from tests.support.accounts import create_group
from tests.support.api import get_json


@pytest.fixture
def save_tab(browser, resource):
    async def submit_form(tab, **changes):
        page = await browser.open(f"resources/{resource.id}/{tab}")
        return await browser.submit(page, "Save", **changes)

    return submit_form


@pytest.fixture
def load_rules(client, resource, member):
    async def get_rules():
        return (await get_json(client, member, f"/resources/{resource.id}"))["rules"]

    return get_rules


async def test_every_rule_is_saved(factory, save_tab, load_rules):
    await create_group(factory, "Trained")

    await save_tab(
        "rules",
        approval="automatic",
        allow_release=True,
        check_in_minutes=10,
        buffer_minutes=5,
        max_advance_days=30,
        weekly_quota_minutes=600,
        allowed_groups=["Trained"],
        automatic_groups=["Trained"],
    )

    assert await load_rules() == {
        "openingHours": [],
        "approval": "automatic",
        "allowRelease": True,
        "checkInMinutes": 10,
        "bufferMinutes": 5,
        "maxAdvanceDays": 30,
        "weeklyQuotaMinutes": 600,
        "allowedGroups": ["Trained"],
        "automaticGroups": ["Trained"],
    }


async def test_empty_field_turns_a_rule_off(factory, resource, save_tab, load_rules):
    await factory.update_row(ResourceRow, resource.id, buffer_minutes=5, check_in_minutes=10)

    await save_tab("rules", buffer_minutes="", check_in_minutes="")

    rules = await load_rules()
    assert (rules["bufferMinutes"], rules["checkInMinutes"]) == (0, None)


async def test_value_out_of_range_is_refused_beside_its_field(save_tab):
    page = await save_tab("rules", check_in_minutes=2000)

    assert page.field_errors == {"check_in_minutes": "Enter 1440 or less."}


@pytest.mark.parametrize("name", ["Deleted", "\0"])
async def test_name_of_no_group_is_refused_beside_its_field(factory, save_tab, name):
    await create_group(factory, "Trained")

    page = await save_tab("rules", allowed_groups=[name])

    assert list(page.field_errors) == ["allowed_groups"]


async def test_hours_with_a_break_are_saved(save_tab, load_rules):
    closed_days = dict.fromkeys(["tue", "wed", "thu", "fri"], "")

    await save_tab("opening-hours", mode="weekly", mon="8:00 – 12:00, 13:00-24:00", **closed_days)

    assert (await load_rules())["openingHours"] == [
        {"weekday": 1, "opensAt": "08:00", "closesAt": "12:00"},
        {"weekday": 1, "opensAt": "13:00", "closesAt": "24:00"},
    ]


async def test_always_open_removes_the_hours(factory, resource, save_tab):
    await factory.create_opening_hours(resource, 8, 18)

    await save_tab("opening-hours", mode="always")

    assert await factory.count_rows(OpeningPeriodRow) == 0


@pytest.mark.parametrize("hours", ["8 to 6", "18:00-08:00", "08:00-12:00, 11:00-14:00"])
async def test_invalid_hours_are_refused_beside_their_day(save_tab, hours):
    page = await save_tab("opening-hours", mode="weekly", wed=hours)

    assert list(page.field_errors) == ["wed"]


async def test_week_without_hours_does_not_become_always_open(save_tab):
    closed_days = dict.fromkeys(["mon", "tue", "wed", "thu", "fri"], "")

    page = await save_tab("opening-hours", mode="weekly", **closed_days)

    assert page.field_errors == {"mode": "Give at least one day its hours."}
