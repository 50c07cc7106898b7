from tests.support.import_files import parse_csv


async def read_csv_output(run_command, command_line):
    return parse_csv((await run_command(command_line)).stdout)


async def load_hours(run_command, options=""):
    rows = await read_csv_output(run_command, f"report usage --csv {options}")
    return {row["name"]: row["approvedHours"] for row in rows}


async def test_usage_sums_only_approved_hours(run_command, factory, resource, member, other_member):
    await factory.create_reservation(resource, member, "10:00", "11:30", status="approved")
    await factory.create_reservation(resource, other_member, "12:00", "12:20", status="approved")
    await factory.create_reservation(resource, member, "14:00", "16:00")

    hours = await load_hours(run_command)

    assert hours == {"Boardroom": "1.83", "member1": "1.50", "member2": "0.33"}


async def test_usage_counts_only_the_local_days_of_the_period(
    run_command, factory, resource, member
):
    await factory.set_setting("time_zone", "Europe/Bucharest")
    await factory.create_reservation(
        resource, member, "2027-03-26T00:00Z", "2027-03-31T00:00Z", status="approved"
    )

    hours = await load_hours(run_command, "--from 2027-03-28 --to 2027-03-28")

    assert hours["Boardroom"] == "23.00"


async def test_time_inside_a_blackout_is_not_usage(
    run_command, factory, resource, approved_reservation
):
    await factory.create_blackout(resource, "10:45", "12:00")

    assert await load_hours(run_command) == {"Boardroom": "0.75", "member1": "0.75"}


async def test_member_of_two_groups_counts_in_both(run_command, approved_reservation):
    await run_command("import users -", stdin='username,groups\nmember1,"Lab; Sales"\n')

    assert await load_hours(run_command, "--by group") == {"Lab": "1.00", "Sales": "1.00"}


async def test_members_of_no_group_share_a_row_without_a_name(run_command, approved_reservation):
    assert await load_hours(run_command, "--by group") == {"": "1.00"}


async def test_unknown_table_is_refused(run_command):
    result = await run_command("report usage --by resource,floor")

    assert "write one or more of resource,user,group" in result.stderr


async def test_usage_is_printed_as_tables(run_command, factory, resource, member):
    await factory.create_reservation(resource, member, status="approved")

    lines = (await run_command("report usage")).stdout.splitlines()

    assert [lines[1].split(), lines[4].split()] == [
        ["Boardroom", "1", "1.00"],
        ["member1", "1", "1.00"],
    ]


async def test_reversed_period_is_refused(run_command):
    result = await run_command("report usage --from 2027-02-02 --to 2027-02-01")

    assert "2027-02-01 is before 2027-02-02" in result.stderr


async def test_export_keeps_only_reservations_in_the_period(run_command, factory, resource, member):
    await factory.create_reservation(resource, member)
    await factory.create_reservation(resource, member, "2027-02-03T10:00Z", "2027-02-03T11:00Z")

    rows = await read_csv_output(run_command, "export reservations --to 2027-02-02")

    assert [row["start"] for row in rows] == ["2027-02-02T10:00:00Z"]


async def test_export_escapes_a_formula_in_a_description(run_command, factory, resource, member):
    await factory.create_reservation(resource, member, description="=SUM(A1:A9)")

    [row] = await read_csv_output(run_command, "export reservations")

    assert row["description"] == "'=SUM(A1:A9)"
