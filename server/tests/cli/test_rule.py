import pytest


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
