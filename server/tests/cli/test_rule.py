import pytest

from slotline.models.resources import ResourceRow
from tests.support.accounts import create_group


@pytest.fixture
def load_rules(client, resource, member):
    async def get_rules():
        response = await client.get(f"/resources/{resource.id}", headers=member.headers)
        return response.json()["rules"]

    return get_rules


async def test_zero_turns_off_only_the_named_limit(run_command, load_rules):
    await run_command(
        "rule set Boardroom --buffer-minutes 10 --max-advance-days 30 --weekly-quota-minutes 240"
    )

    await run_command("rule set Boardroom --max-advance-days 0")

    assert await load_rules() == {
        "openingHours": [],
        "bufferMinutes": 10,
        "maxAdvanceDays": None,
        "weeklyQuotaMinutes": 240,
        "approval": "manual",
        "allowRelease": False,
        "checkInMinutes": None,
        "allowedGroups": [],
        "automaticGroups": [],
    }


async def test_opening_hours_replace_the_previous_week(run_command, load_rules):
    await run_command("rule set-hours Boardroom 'mon-fri 08:00-18:00'")

    await run_command("rule set-hours Boardroom 'Sun-Mon 8:00-12:00' 'mon 13:30-24:00'")

    assert (await load_rules())["openingHours"] == [
        {"weekday": 1, "opensAt": "08:00", "closesAt": "12:00"},
        {"weekday": 1, "opensAt": "13:30", "closesAt": "24:00"},
        {"weekday": 7, "opensAt": "08:00", "closesAt": "12:00"},
    ]


async def test_always_open_removes_the_opening_hours(run_command, factory, resource, load_rules):
    await factory.create_opening_hours(resource, 8, 18)

    await run_command("rule set-hours Boardroom --always-open")

    assert (await load_rules())["openingHours"] == []


@pytest.mark.parametrize(
    ("hours", "expected_message"),
    [
        ("", "either HOURS or --always-open"),
        ("'luni 08:00-18:00'", "the days are mon, tue"),
        ("'mon 8-18'", "HH:MM-HH:MM"),
        ("'mon 22:00-06:00'", "split one at midnight"),
        ("'mon-tue 08:00-12:00' 'tue 11:00-13:00'", "overlap on tue"),
    ],
)
async def test_invalid_opening_hours_are_refused(run_command, resource, hours, expected_message):
    result = await run_command(f"rule set-hours Boardroom {hours}")

    assert expected_message in result.stderr


async def test_list_shows_opening_hours_as_they_are_typed(run_command, factory, resource):
    await factory.create_opening_hours(resource, 8, 18, weekdays=[1, 3])

    assert "mon,wed 08:00-18:00" in (await run_command("rule list")).stdout


@pytest.mark.parametrize(
    ("options", "key", "expected"),
    [
        ("--approval automatic", "approval", "automatic"),
        ("--allow-release", "allowRelease", True),
        ("--check-in-minutes 10", "checkInMinutes", 10),
        ("--allowed-groups 'trained, Staff'", "allowedGroups", ["Staff", "Trained"]),
        ("--automatic-groups Staff", "automaticGroups", ["Staff"]),
    ],
)
async def test_option_sets_its_rule(run_command, factory, load_rules, options, key, expected):
    await create_group(factory, "Trained")
    await create_group(factory, "Staff")

    await run_command(f"rule set Boardroom {options}")

    assert (await load_rules())[key] == expected


async def test_every_rule_can_be_turned_off_again(run_command, factory, load_rules):
    await create_group(factory, "Staff")
    default_rules = await load_rules()
    await run_command(
        "rule set Boardroom --approval automatic --allow-release --check-in-minutes 10"
        " --allowed-groups Staff --automatic-groups Staff"
    )

    await run_command(
        "rule set Boardroom --approval manual --no-allow-release --check-in-minutes 0"
        " --allowed-groups '' --automatic-groups ''"
    )

    assert await load_rules() == default_rules


async def test_unknown_group_changes_no_rule(run_command, load_rules):
    result = await run_command("rule set Boardroom --allow-release --allowed-groups Pilots")

    assert "No group has the name 'Pilots'" in result.stderr
    assert (await load_rules())["allowRelease"] is False


@pytest.mark.parametrize(("minutes", "is_restarted"), [(5, True), (10, False), (20, False)])
async def test_only_a_shorter_check_in_restarts_the_rule(
    run_command, factory, clock, resource, minutes, is_restarted
):
    await run_command("rule set Boardroom --check-in-minutes 10")
    clock.advance(hours=1)

    await run_command(f"rule set Boardroom --check-in-minutes {minutes}")

    row = await factory.load_row(ResourceRow, resource.id)
    assert (row.check_in_since == clock()) is is_restarted


async def test_check_in_set_by_direct_sql_applies_from_then_on(factory, resource):
    await factory.execute("UPDATE resources SET check_in_minutes = 10")

    row = await factory.load_row(ResourceRow, resource.id)

    assert row.check_in_since > resource.check_in_since
