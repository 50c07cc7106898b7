import socket

import pytest

from slotline.models.accounts import UserRow
from slotline.models.resources import ResourceRow
from tests.support.databases import replace_database_name


def get_check_line(result, name):
    [line] = [line for line in result.stdout.splitlines() if line.startswith(name)]
    return " ".join(line.split()[1:])


@pytest.fixture
def mail_variables():
    """The settings of a mail server on a local port that refuses connections."""
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        yield {
            "SLOTLINE_SMTP_HOST": "127.0.0.1",
            "SLOTLINE_SMTP_PORT": str(unlistening_socket.getsockname()[1]),
            "SLOTLINE_MAIL_FROM": "slotline@example.org",
        }


async def test_healthy_installation_passes(run_command, admin):
    result = await run_command("check")

    statuses = {line.split()[1] for line in result.stdout.splitlines()[1:]}

    assert (result.exit_code, statuses) == (0, {"ok"})


async def test_unreachable_database_is_an_error(run_command, database_url):
    url = replace_database_name(database_url, "slotline_absent")

    result = await run_command("check", DATABASE_URL=url)

    assert (result.exit_code, get_check_line(result, "database").split()[0]) == (1, "error")


@pytest.mark.parametrize("change", [{"active": False}, {"role": "member"}])
async def test_resource_without_an_administrator_is_named(run_command, factory, admin, change):
    await factory.update_row(UserRow, admin.id, **change)

    line = get_check_line(await run_command("check"), "administrators")

    assert line == "warning no active administrator for: Boardroom"


async def test_only_long_waiting_requests_are_counted(
    run_command, factory, clock, resource, member
):
    await factory.create_reservation(resource, member)
    clock.advance(hours=49)
    await factory.create_reservation(resource, member)

    line = get_check_line(await run_command("check"), "requests")

    assert line == "warning pending for more than 48 hours: Boardroom (1)"


async def test_missing_photo_file_is_a_warning(run_command, factory, resource):
    await factory.update_row(ResourceRow, resource.id, photo_id="absent")

    assert get_check_line(await run_command("check"), "photos").startswith("warning missing")


async def test_unusable_media_directory_is_an_error(run_command):
    result = await run_command("check", SLOTLINE_MEDIA_DIRECTORY=f"{__file__}/media")

    assert get_check_line(result, "photos").startswith("error")


async def test_unreachable_mail_server_is_an_error(run_command, mail_variables):
    result = await run_command("check", **mail_variables)

    assert (result.exit_code, get_check_line(result, "mail").split()[0]) == (1, "error")


@pytest.fixture
async def overdue_mail(run_command, factory, clock, resource, mail_variables):
    owner = await factory.create_user(email="ana@example.org")
    reservation = await factory.create_reservation(resource, owner, status="approved")
    await run_command(f"reservation cancel {reservation.id} --reason Flooded", **mail_variables)
    clock.advance(hours=2)


async def test_overdue_mail_is_an_error(run_command, mail_variables, overdue_mail):
    result = await run_command("check", **mail_variables)

    assert get_check_line(result, "worker").startswith(
        "error overdue mail: 1 since 2027-02-01 08:00 UTC"
    )


async def test_overdue_mail_is_a_warning_once_mail_is_off(run_command, overdue_mail):
    result = await run_command("check")

    assert (result.exit_code, get_check_line(result, "worker").split()[0]) == (0, "warning")
