import csv
import io

import pytest

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from tests.support.api import get_with_token, log_in

HEADER = "username,displayName,role,email\n"
USERS_CSV = HEADER + "ana,Ana Țurcanu,Admin,ana@example.org\nbob,Bob,,\n"


async def test_imported_users_are_exported(run_command):
    await run_command("import users -", stdin=USERS_CSV)

    assert (await run_command("export users")).stdout.splitlines() == [
        "username,displayName,role,email,active",
        "ana,Ana Țurcanu,admin,ana@example.org,true",
        "bob,Bob,member,,true",
    ]


async def test_one_time_password_opens_only_the_password_change(run_command, client):
    result = await run_command("import users -", stdin=USERS_CSV)
    first_row = next(csv.DictReader(io.StringIO(result.stdout)))

    token = (await log_in(client, "ana", first_row["oneTimePassword"])).json()["token"]
    response = await get_with_token(client, token, "/resources")

    assert response.json()["code"] == "password_change_required"


async def test_second_run_changes_nothing(run_command):
    await run_command("import users -", stdin=USERS_CSV)

    result = await run_command("import users -", stdin=USERS_CSV)

    assert (result.stdout, result.stderr) == ("", "0 new, 0 updated, 2 unchanged.\n")


async def test_dry_run_saves_nothing(run_command, factory):
    result = await run_command("import users - --dry-run", stdin=USERS_CSV)

    assert "2 new" in result.stdout
    assert await factory.count_rows(UserRow) == 0


async def test_one_invalid_row_imports_nothing(run_command, factory):
    result = await run_command("import users -", stdin=USERS_CSV + "eva,Eva,owner,\n")

    assert (result.exit_code, await factory.count_rows(UserRow)) == (1, 0)


async def test_every_error_names_its_row_and_column(run_command):
    result = await run_command("import users -", stdin=USERS_CSV + "eva,,,eva\nANA,Ana,,\n")

    assert result.stderr.splitlines()[1:] == [
        "Row 4, column displayName: a value is required",
        "Row 4, column email: 'eva' is invalid: must be one email address, such as ana@example.org",
        "Row 5, column username: 'ANA' is already in row 2",
    ]


async def test_update_keeps_the_password_and_what_the_file_omits(run_command, factory):
    before = await factory.create_admin(username="ana", email="ana@example.org", active=False)

    await run_command("import users -", stdin="username,displayName,role,active\nANA,Ana Pop,,\n")

    after = await factory.load_row(UserRow, before.id)
    changed = {name for name, value in after._asdict().items() if value != getattr(before, name)}
    assert changed == {"display_name"}


async def test_inactive_row_deactivates_in_full(run_command, factory, resource, member):
    pending = await factory.create_reservation(resource, member)

    await run_command("import users -", stdin="username,displayName,active\nmember1,Maria,FALSE\n")

    assert (await factory.load_row(ReservationRow, pending.id)).status == "cancelled"


@pytest.mark.parametrize("encoding", ["cp1250", "utf-16"])
async def test_named_encoding_is_read(run_command, encoding):
    content = f"{HEADER}ana,Ană,,\n".encode(encoding)

    await run_command(f"import users - --encoding {encoding}", stdin=content)

    assert "Ană" in (await run_command("user list")).stdout


async def test_long_import_reports_progress(run_command):
    rows = "".join(f"user{number},User,,\n" for number in range(251))

    result = await run_command("import users -", stdin=HEADER + rows)

    assert "Processed 250 of 251 rows" in result.stderr
