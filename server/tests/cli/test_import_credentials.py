import asyncio
import os
import stat
import subprocess
import sys
from pathlib import Path

import pytest

from slotline.models.accounts import UserRow
from slotline.models.password_links import PasswordLinkRow
from tests.support.api import log_in
from tests.support.import_files import parse_csv
from tests.support.waiting import count_connections

USERS_CSV = "username,name,email,active\nana,Ana Țurcanu,ana@example.org,\nbob,Bob,,no\n"
PUBLIC_URL = {"SLOTLINE_PUBLIC_URL": "https://example.test"}
MAIL = {"SLOTLINE_SMTP_HOST": "localhost", "SLOTLINE_MAIL_FROM": "slotline@example.org"}


@pytest.fixture
def path(tmp_path):
    return tmp_path / "passwords.csv"


@pytest.fixture
def import_users(run_command, path):
    return lambda: run_command(f"import users - --passwords-file {path}", stdin=USERS_CSV)


async def test_password_in_the_file_signs_in(import_users, path, client):
    await import_users()
    first_row = parse_csv(path.read_text("utf-8-sig"))[0]

    response = await log_in(client, first_row["username"], first_row["oneTimePassword"])

    assert response.status_code == 200


async def test_passwords_file_is_private(import_users, path):
    await import_users()

    assert stat.S_IMODE(path.stat().st_mode) == 0o600


async def test_passwords_file_has_the_byte_order_mark_that_excel_needs(import_users, path):
    await import_users()

    assert path.read_bytes().startswith(b"\xef\xbb\xbfusername,")


async def test_second_run_keeps_the_passwords_file(import_users, path):
    await import_users()
    content = path.read_bytes()

    await import_users()

    assert path.read_bytes() == content


async def test_existing_passwords_file_stops_the_import(import_users, path, factory):
    path.write_text("earlier passwords")

    await import_users()

    assert (path.read_text(), await factory.count_rows(UserRow)) == ("earlier passwords", 0)


async def test_unwritable_passwords_file_creates_no_account(run_command, path, factory):
    await run_command(f"import users - --passwords-file {path}/missing/a.csv", stdin=USERS_CSV)

    assert await factory.count_rows(UserRow) == 0


async def test_invite_queues_an_email_for_each_new_active_user(run_command, factory):
    await run_command("import users - --invite", stdin=USERS_CSV, **PUBLIC_URL, **MAIL)

    assert await factory.count_rows(PasswordLinkRow, PasswordLinkRow.mail_due_at.is_not(None)) == 1


async def test_invite_without_email_prints_the_links(run_command):
    result = await run_command("import users - --invite", stdin=USERS_CSV, **PUBLIC_URL)

    [row] = parse_csv(result.stdout)
    assert row["invitationLink"].startswith("https://example.test/password/")


async def test_invite_without_a_public_url_imports_nothing(run_command, factory):
    await run_command("import users - --invite", stdin=USERS_CSV)

    assert await factory.count_rows(UserRow) == 0


async def test_blocked_output_holds_no_transaction(database_url, factory, tmp_path):
    # More output than a pipe holds, so the command blocks until the pipe is read.
    path = tmp_path / "users.csv"
    path.write_text("username,name\n" + "".join(f"{n:0100},{'ș' * 100}\n" for n in range(300)))
    command = [Path(sys.executable).with_name("slotline"), "import", "users", path]
    environment = os.environ | {"DATABASE_URL": database_url}

    with subprocess.Popen(command, env=environment, stdout=subprocess.PIPE, bufsize=0) as process:
        await asyncio.to_thread(process.stdout.read, 1)
        transaction_count = await count_connections(factory, "state = 'idle in transaction'")
        process.communicate()

    assert (transaction_count, process.returncode) == (0, 0)
