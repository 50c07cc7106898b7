import pytest

from slotline.models.resources import ResourceAdminRow, ResourceRow

HEADER = "name;type;maxBookingMinutes;admins\r\n"
UNCHANGED_SUMMARY = "0 new, 0 updated, 1 unchanged.\n"


async def export_rows(run_command):
    return (await run_command("export resources")).stdout.splitlines()[1:]


async def test_file_saved_by_excel_keeps_the_name_intact(run_command):
    content = f'{HEADER}"Mașina 1; roșie";vehicle;600;\r\n'.encode("utf-8-sig")

    await run_command("import resources -", stdin=content)

    assert await export_rows(run_command) == ["Mașina 1; roșie,vehicle,,600,,true"]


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

    assert await export_rows(run_command) == ["Boardroom,room,,120,ana; bob,true"]


async def test_file_without_an_admins_column_keeps_the_assignments(run_command, factory, admin):
    await run_command("import resources -", stdin="name,type,maxBookingMinutes\nBoardroom,hall,60")

    assert await factory.count_rows(ResourceAdminRow) == 1


async def test_admin_without_the_role_imports_nothing(run_command, factory, member):
    result = await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;60;member1\n")

    assert "Row 2, column admins" in result.stderr
    assert await factory.count_rows(ResourceRow) == 0


@pytest.mark.parametrize("name", ["Sala\u0306 1", "Sală\u00a01", "SALĂ  1"])
async def test_name_that_looks_alike_matches_the_stored_resource(run_command, factory, name):
    await factory.create_resource(name="Sală 1")

    result = await run_command("import resources -", stdin=f"{HEADER}{name};room;120;\n")

    assert result.stdout == UNCHANGED_SUMMARY


@pytest.mark.parametrize("minutes", ["1440", "1,440", "1.440", "1\u00a0440", "1440.0", "1.440,00"])
async def test_formatted_minutes_are_read(run_command, minutes):
    await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;{minutes};\n")

    assert await export_rows(run_command) == ["Van,vehicle,,1440,,true"]


@pytest.mark.parametrize("minutes", ["120.000", "1,5", "2:00", "2h"])
async def test_ambiguous_minutes_are_refused(run_command, minutes):
    result = await run_command("import resources -", stdin=f"{HEADER}Van;vehicle;{minutes};\n")

    assert f"Row 2, column maxBookingMinutes: '{minutes}' is invalid" in result.stderr
