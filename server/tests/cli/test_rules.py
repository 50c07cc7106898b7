import pytest

from slotline.blackouts.models import BlackoutRow
from tests.support.clock import format_time

BLACKOUT_OPTIONS = "--start '2027-02-02 12:00' --end '2027-02-02 14:00' --reason Painting"


@pytest.fixture
def load_rules(client, resource, member):
    async def get_rules():
        response = await client.get(f"/resources/{resource.id}", headers=member.headers)
        return response.json()["rules"]

    return get_rules


async def test_setting_applies_without_a_restart(run_command, client, member):
    await run_command("setting set time_zone Europe/Bucharest")

    response = await client.get("/config", headers=member.headers)

    assert response.json()["timeZone"] == "Europe/Bucharest"


@pytest.mark.parametrize("arguments", ["time_zone Mars/Olympus", "min_minutes 0", "colour red"])
async def test_invalid_setting_changes_nothing(run_command, arguments):
    settings_before = (await run_command("setting list")).stdout

    result = await run_command(f"setting set {arguments}")

    assert result.exit_code != 0
    assert (await run_command("setting list")).stdout == settings_before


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


async def test_blackout_is_typed_in_the_organisation_time_zone(
    run_command, factory, client, resource, member
):
    await factory.set_setting("time_zone", "Europe/Bucharest")

    await run_command(f"blackout add Boardroom {BLACKOUT_OPTIONS}")

    response = await client.get(f"/resources/{resource.id}/blackouts", headers=member.headers)
    [blackout] = response.json()["items"]
    assert (blackout["start"], blackout["end"]) == (format_time("10:00"), format_time("12:00"))


async def test_blackout_refuses_a_local_time_that_does_not_exist(run_command, factory, resource):
    await factory.set_setting("time_zone", "Europe/Bucharest")

    result = await run_command(
        "blackout add Boardroom --start '2027-03-28 03:30' --end 2027-03-29 --reason Painting"
    )

    assert "2027-03-28 03:30 does not exist" in result.stderr


async def test_blackout_lists_the_affected_reservations(run_command, factory, resource, member):
    await factory.create_reservation(resource, member, "11:00", "13:00", status="approved")
    await factory.create_reservation(resource, member, "14:00", "15:00", status="approved")

    result = await run_command(f"blackout add Boardroom {BLACKOUT_OPTIONS}")

    assert "2027-02-02 11:00" in result.stdout
    assert "2027-02-02 15:00" not in result.stdout


async def test_blackout_of_all_resources_skips_inactive_ones(run_command, factory, resource):
    await factory.create_resource()
    await factory.create_resource(active=False)

    await run_command(f"blackout add --all-resources {BLACKOUT_OPTIONS}")

    assert await factory.count_rows(BlackoutRow) == 2


async def test_removed_blackout_is_not_listed(run_command, factory, resource):
    removed = await factory.create_blackout(resource, reason="Painting")
    await factory.create_blackout(resource, reason="Holiday")

    await run_command(f"blackout remove {removed.id}")

    rows = (await run_command("blackout list")).stdout.splitlines()[1:]
    assert [row.split()[-1] for row in rows] == ["Holiday"]


async def test_one_unknown_id_keeps_every_blackout(run_command, factory, resource):
    blackout = await factory.create_blackout(resource)

    result = await run_command(f"blackout remove {blackout.id} {blackout.id + 1}")

    assert (result.exit_code, await factory.count_rows(BlackoutRow)) == (1, 1)
