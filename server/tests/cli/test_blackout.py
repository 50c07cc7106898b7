from slotline.models.blackouts import BlackoutRow
from tests.support.clock import format_time

BLACKOUT_OPTIONS = "--start '2027-02-02 12:00' --end '2027-02-02 14:00' --reason Painting"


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


async def test_blackout_refuses_an_unsupported_year(run_command, resource):
    result = await run_command(
        "blackout add Boardroom --start 0001-01-01 --end 2027-03-29 --reason Painting"
    )

    assert "The year must be from 1970 to 2199" in result.stderr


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


async def test_blackout_omits_reservations_that_have_ended(
    run_command, clock, approved_reservation
):
    clock.advance(days=1, hours=3)

    result = await run_command(
        "blackout add Boardroom --start 2027-02-02 --end 2027-02-03 --reason A"
    )

    assert "Affected reservations: none" in result.stdout
