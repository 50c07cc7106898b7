import pytest

from slotline.models.accounts import UserRow
from slotline.models.notifications import NotificationRow
from slotline.models.resources import ResourceAdminRow, ResourceRow
from tests.support.import_files import export_values, parse_csv

HEADER = "name;type;maxBookingMinutes;admins\r\n"
UNCHANGED_SUMMARY = "0 new, 0 updated, 1 unchanged.\n"
EVERY_COLUMN = {
    "name": "Laser",
    "type": "instrument",
    "description": "Class 4",
    "maxBookingMinutes": "240",
    "admins": "admin1",
    "active": "false",
    "location": "Lab 2",
    "capacity": "3",
    "icon": "microscope",
    "openingHours": "mon,tue 08:00-12:00; mon,tue 13:00-18:00; sat 09:00-12:00",
    "bufferMinutes": "10",
    "maxAdvanceDays": "60",
    "weeklyQuotaMinutes": "480",
    "approval": "automatic",
    "allowRelease": "true",
    "checkInMinutes": "15",
    "allowedGroups": "Staff; Trained",
    "automaticGroups": "Staff",
}


def format_csv(cells):
    return "\t".join(cells) + "\n" + "\t".join(cells.values())


async def export_resource(run_command, name):
    rows = parse_csv((await run_command("export resources")).stdout)
    return next(row for row in rows if row["name"] == name)


async def test_file_saved_by_excel_keeps_the_name_intact(run_command):
    content = f'{HEADER}"Mașina 1; roșie";vehicle;600;\r\n'.encode("utf-8-sig")

    await run_command("import resources -", stdin=content)

    assert await export_values(run_command, "resources", "name") == [("Mașina 1; roșie",)]


@pytest.mark.parametrize("name", ["Mașina 1; roșie", "=1+1", "'@A1", 'The "big", one'])
@pytest.mark.parametrize("options", ["", "--encoding utf-8-sig"])
async def test_export_imports_again_unchanged(run_command, factory, name, options):
    resource = await factory.create_resource(name=name, description="- a\n- b", active=False)
    await factory.create_admin(resource)
    await factory.create_admin(resource)
    exported = await run_command(f"export resources {options}")

    result = await run_command("import resources -", stdin=exported.stdout_bytes)

    assert result.stdout == UNCHANGED_SUMMARY


async def test_admins_cell_replaces_the_assignments(run_command, factory, admin):
    await factory.create_admin(username="ana")
    await factory.create_admin(username="bob")

    await run_command("import resources -", stdin=f"{HEADER}Boardroom;room;120;Bob, ana\n")

    assert await export_values(run_command, "resources", "admins") == [("ana; bob",)]


async def test_file_without_an_admins_column_keeps_the_assignments(run_command, factory, admin):
    await run_command("import resources -", stdin="name,type,maxBookingMinutes\nBoardroom,hall,60")

    assert await factory.count_rows(ResourceAdminRow) == 1


async def test_admin_without_the_role_is_refused(run_command, member):
    result = await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;60;member1\n")

    assert "Row 2, column admins" in result.stderr


@pytest.mark.parametrize("name", ["Sala\u0306 1", "Sală\u00a01", "SALĂ  1"])
async def test_name_that_looks_alike_matches_the_stored_resource(run_command, factory, name):
    await factory.create_resource(name="Sală 1")

    result = await run_command("import resources -", stdin=f"{HEADER}{name};room;120;\n")

    assert result.stdout == UNCHANGED_SUMMARY


@pytest.mark.parametrize("minutes", ["1440", "1,440", "1.440", "1\u00a0440", "1440.0", "1.440,00"])
async def test_formatted_minutes_are_read(run_command, minutes):
    await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;{minutes};\n")

    assert await export_values(run_command, "resources", "maxBookingMinutes") == [("1440",)]


@pytest.mark.parametrize("minutes", ["120.000", "1,5", "2:00", "2h"])
async def test_ambiguous_minutes_are_refused(run_command, minutes):
    result = await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;{minutes};\n")

    assert f"Row 2, column maxBookingMinutes: '{minutes}' is invalid" in result.stderr


@pytest.mark.parametrize("name", ["Laser", "Boardroom"], ids=["new", "stored"])
async def test_every_column_is_exported_as_it_was_imported(run_command, admin, name):
    cells = EVERY_COLUMN | {"name": name}

    await run_command("import resources -", stdin=format_csv(cells))

    assert await export_resource(run_command, name) == cells


async def test_second_run_with_every_column_changes_nothing(run_command, admin):
    await run_command("import resources -", stdin=format_csv(EVERY_COLUMN))

    result = await run_command("import resources -", stdin=format_csv(EVERY_COLUMN))

    assert result.stdout == UNCHANGED_SUMMARY


@pytest.mark.parametrize(
    "column", ["location", "capacity", "openingHours", "checkInMinutes", "allowedGroups"]
)
async def test_empty_cell_clears_only_its_column(run_command, admin, column):
    await run_command("import resources -", stdin=format_csv(EVERY_COLUMN))

    await run_command("import resources -", stdin=f"name,{column}\nLaser,\n")

    assert await export_resource(run_command, "Laser") == EVERY_COLUMN | {column: ""}


async def test_short_row_keeps_the_administrators(run_command, factory, admin):
    content = "name,type,description,maxBookingMinutes,admins\nBoardroom,vehicle,blue,43"

    await run_command("import resources -", stdin=content)

    assert await factory.count_rows(ResourceAdminRow) == 1


async def test_empty_admins_cell_removes_a_demoted_administrator(run_command, factory, admin):
    await factory.update_row(UserRow, admin.id, role="member")

    await run_command("import resources -", stdin="name,admins\nBoardroom,\n")

    assert await factory.count_rows(ResourceAdminRow) == 0


async def test_deactivation_lists_the_reservations_ahead(run_command, approved_reservation):
    result = await run_command("import resources -", stdin="name,active\nBoardroom,false\n")

    assert "Boardroom  member1   approved" in result.stdout


async def test_deactivation_tells_the_owners(run_command, factory, approved_reservation):
    await run_command("import resources -", stdin="name,active\nBoardroom,false\n")

    assert await factory.count_rows(NotificationRow, NotificationRow.type == "resource_closed") == 1


async def test_new_check_in_rule_starts_now(run_command, factory, clock, resource):
    await run_command("import resources -", stdin="name,checkInMinutes\nBoardroom,10\n")

    assert (await factory.load_row(ResourceRow, resource.id)).check_in_since == clock()


async def test_wrong_opening_hours_name_their_row(run_command, resource):
    result = await run_command("import resources -", stdin="name,openingHours\nBoardroom,9 to 5\n")

    assert "Row 2, column openingHours: '9 to 5' is invalid" in result.stderr
