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


async def test_empty_value_removes_a_text_setting(run_command, factory):
    await run_command("setting set help_contact 'Ana, room 12'")

    await run_command("setting set help_contact ''")

    assert "Ana" not in (await run_command("setting list")).stdout


@pytest.mark.parametrize(
    ("url", "is_saved"), [("https://example.test/app", True), ("javascript:alert(1)", False)]
)
async def test_download_url_must_be_https(run_command, url, is_saved):
    await run_command(f"setting set app_download_url '{url}'")

    assert (url in (await run_command("setting list")).stdout) is is_saved
