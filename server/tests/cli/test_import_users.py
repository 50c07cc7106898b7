import pytest

from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from tests.support.api import get_with_token, log_in
from tests.support.import_files import create_workbook, export_values, parse_csv, save_workbook

HEADER = "username,displayName,role,email\n"
USERS_CSV = HEADER + "ana,Ana Țurcanu,Admin,ana@example.org\nbob,Bob,,\n"


async def test_imported_users_are_exported(run_command):
    await run_command("import users -", stdin=USERS_CSV)

    assert (await run_command("export users")).stdout.splitlines() == [
        "username,displayName,role,email,active,groups,language",
        "ana,Ana Țurcanu,admin,ana@example.org,true,,en",
        "bob,Bob,member,,true,,en",
    ]


async def test_one_time_password_opens_only_the_password_change(run_command, client):
    result = await run_command("import users -", stdin=USERS_CSV)
    first_row = parse_csv(result.stdout)[0]

    token = (await log_in(client, "ana", first_row["oneTimePassword"])).json()["token"]
    response = await get_with_token(client, token, "/resources")

    assert response.json()["code"] == "password_change_required"


async def test_second_run_changes_nothing(run_command):
    await run_command("import users -", stdin=USERS_CSV)

    result = await run_command("import users -", stdin=USERS_CSV)

    assert (result.stdout, result.stderr) == ("", "0 new, 0 updated, 2 unchanged.\n")


async def test_dry_run_saves_nothing(run_command, factory):
    await run_command("import users - --dry-run", stdin=USERS_CSV)

    assert await factory.count_rows(UserRow) == 0


async def test_dry_run_lists_the_changes(run_command, member):
    result = await run_command("import users - --dry-run", stdin="username,name\nmember1,M\nb,B\n")

    assert result.stdout.splitlines() == [
        "Update member1: displayName='M'",
        "Create: username='b' displayName='B'",
        "Dry run, nothing was saved: 1 new, 1 updated, 0 unchanged.",
    ]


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


async def test_deactivation_lists_the_remaining_reservations(run_command, approved_reservation):
    result = await run_command("import users -", stdin="username,active\nmember1,no\n")

    assert "Boardroom  member1   approved" in result.stderr


async def test_deactivating_the_only_administrator_warns(run_command, admin):
    result = await run_command("import users -", stdin="username,active\nadmin1,no\n")

    assert "Boardroom has no active administrator" in result.stderr


@pytest.mark.parametrize("username", ["member1\u200b", "mem\u200dber1", "\ufeffMember1"])
async def test_invisible_character_creates_no_second_account(run_command, member, username):
    await run_command("import users -", stdin=f"{HEADER}{username},Maria,,\n")

    assert await export_values(run_command, "users", "username") == [("member1",)]


async def test_question_mark_from_a_code_page_is_refused(run_command):
    content = f"{HEADER}stefan,Ștefan Bălan,,\n".encode("cp1250", errors="replace")

    result = await run_command("import users - --encoding cp1250", stdin=content)

    assert "column displayName: '?tefan Bălan' has a question mark. cp1250 lacks" in result.stderr


async def test_question_mark_in_unicode_is_a_warning(run_command):
    result = await run_command("import users -", stdin=f"{HEADER}stefan,?tefan,,\n")

    assert "Warning: Row 2, column displayName: '?tefan' has a question mark" in result.stderr


@pytest.mark.parametrize(
    ("content", "expected_values"),
    [
        pytest.param(
            '#TYPE Selected.ADUser\r\n"SamAccountName","DisplayName","EmailAddress","Enabled"\r\n'
            '"ana","Ana Pop","ana@example.org","False"\r\n',
            ("ana", "Ana Pop", "member", "ana@example.org", "false"),
            id="directory",
        ),
        pytest.param(
            "First Name,Last Name,Username,E-mail address,Role\n"
            "Ana,Pop,ana,ana@example.org,Administrator\n",
            ("ana", "Ana Pop", "admin", "ana@example.org", "true"),
            id="peer",
        ),
        pytest.param(
            "Username,Display Name,First Name,Last Name,Role,Status\nana,,Ana,Pop,User,Inactive\n",
            ("ana", "Ana Pop", "member", "", "false"),
            id="status",
        ),
        pytest.param(
            "Username,Name,Surname,Activated\nana,Ana,Pop,FALSE\n",
            ("ana", "Ana Pop", "member", "", "false"),
            id="activated",
        ),
        pytest.param(
            "Username,Name,Surname\ncostin,Constantin,Stan\n",
            ("costin", "Constantin Stan", "member", "", "true"),
            id="surname inside the first name",
        ),
        pytest.param(
            "Utilizator;Nume;Prenume;Suspended\nana;Pop;Ana;ADEVĂRAT\n",
            ("ana", "Ana Pop", "member", "", "false"),
            id="suspended",
        ),
        pytest.param(
            "First Name [Required],Last Name [Required],Email Address [Required]\n"
            "Ana,Pop,ana@example.org\n",
            ("ana@example.org", "Ana Pop", "member", "ana@example.org", "true"),
            id="no username",
        ),
    ],
)
async def test_common_headers_match_by_themselves(run_command, content, expected_values):
    await run_command("import users -", stdin=content)

    columns = ("username", "displayName", "role", "email", "active")
    assert await export_values(run_command, "users", *columns) == [expected_values]


async def test_file_without_usernames_finds_accounts_by_email(run_command, factory):
    await factory.create_user(username="ana", email="ana@example.org")

    await run_command("import users -", stdin="Name,Email\nAna Pop,ana@example.org\n")

    assert await export_values(run_command, "users", "username", "displayName") == [
        ("ana", "Ana Pop")
    ]


async def test_unknown_status_is_refused(run_command):
    result = await run_command("import users -", stdin="username,name,Status\nana,Ana,On leave\n")

    assert "Row 2, column active: 'On leave' is invalid" in result.stderr


async def test_workbook_is_imported(run_command):
    workbook = create_workbook(["Username", "Name", "Enabled"], [1024, "Ștefan", False])

    await run_command("import users -", stdin=save_workbook(workbook))

    assert await export_values(run_command, "users", "username", "displayName", "active") == [
        ("1024", "Ștefan", "false")
    ]


async def test_groups_are_created_with_one_spelling(run_command):
    content = 'username,name,Department\nana,Ana,"Sales; Lab"\nbob,Bob,SALES\n'

    await run_command("import users - --column Department=groups", stdin=content)

    assert await export_values(run_command, "users", "groups") == [("Lab; Sales",), ("Sales",)]


async def test_groups_cell_replaces_the_memberships(run_command):
    await run_command("import users -", stdin="username,name,groups\nana,Ana,Sales\n")

    await run_command("import users -", stdin="username,groups\nana,Lab\n")

    assert await export_values(run_command, "users", "groups") == [("Lab",)]


async def test_language_is_imported(run_command, member):
    await run_command("import users -", stdin="username,language\nmember1,Română\n")

    assert await export_values(run_command, "users", "language") == [("ro",)]
