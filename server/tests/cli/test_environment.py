import pytest

from slotline.cli import COMMANDS
from tests.support.databases import create_temporary_database, replace_database_name


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.mark.parametrize("name", COMMANDS)
async def test_listed_command_has_help(run_command, name):
    result = await run_command(f"{name} --help")

    assert f" {name} [OPTIONS]" in result.stdout


async def test_missing_database_url_is_named(run_command):
    result = await run_command("user list", DATABASE_URL=None)

    assert (result.exit_code, result.stderr) == (1, "Error: DATABASE_URL is not set\n")


async def test_malformed_database_url_is_refused_without_printing_it(run_command):
    result = await run_command("user list", DATABASE_URL="postgresql://ana:hunter2/x@localhost/db")

    assert "DATABASE_URL: the host or port is invalid" in result.stderr
    assert "hunter2" not in result.output


async def test_unavailable_database_is_reported_with_its_cause(run_command, database_url):
    url = replace_database_name(database_url, "slotline_absent")

    result = await run_command("user list", DATABASE_URL=url)

    assert 'database "slotline_absent" does not exist' in result.stderr


async def test_unmigrated_database_names_the_upgrade_command(run_command, empty_database_url):
    result = await run_command("user list", DATABASE_URL=empty_database_url)

    assert "slotline db upgrade" in result.stderr


async def test_db_upgrade_prepares_an_empty_database(run_command, empty_database_url):
    await run_command("db upgrade", DATABASE_URL=empty_database_url)

    result = await run_command("user list", DATABASE_URL=empty_database_url)

    assert result.exit_code == 0


async def test_check_fails_on_an_unmigrated_database(run_command, empty_database_url):
    result = await run_command("check", DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert "run: slotline db upgrade" in result.stdout


async def test_worker_refuses_an_unmigrated_database(run_command, empty_database_url):
    result = await run_command("worker", DATABASE_URL=empty_database_url)

    assert result.exit_code == 1
    assert "slotline db upgrade" in result.stderr
