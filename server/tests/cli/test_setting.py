import pytest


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
