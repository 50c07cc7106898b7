import pytest
from sqlalchemy import make_url

from slotline.domains.checks.service import run_checks
from tests.support.api import get_error, post_reservation
from tests.support.databases import execute_on_server


@pytest.fixture
async def restore_writes(database_url, app, member, resource):
    """Make the database read-only for `app`, and return the function that undoes it."""
    alter_database = f"ALTER DATABASE {make_url(database_url).database}"

    def reset_setting():
        execute_on_server(f"{alter_database} RESET default_transaction_read_only")

    execute_on_server(f"{alter_database} SET default_transaction_read_only = on")
    # A connection keeps the value that it started with, and the pools outlive a test.
    await app.state.context.database.close()
    yield reset_setting
    reset_setting()
    await app.state.context.database.close()


async def test_write_returns_503(restore_writes, client, member, resource):
    assert get_error(await post_reservation(client, member, resource)) == (503, "unavailable")


async def test_read_succeeds(restore_writes, client, member):
    assert (await client.get("/resources", headers=member.headers)).status_code == 200


async def test_server_is_not_ready(restore_writes, client):
    assert get_error(await client.get("/health/ready")) == (503, "unavailable")


async def test_write_succeeds_once_the_database_is_writable(
    restore_writes, client, member, resource
):
    await post_reservation(client, member, resource)

    restore_writes()

    assert (await post_reservation(client, member, resource)).status_code == 201


async def test_check_fails(restore_writes, settings, clock):
    results = await run_checks(settings, clock())

    assert (results[0].name, results[0].status) == ("database", "error")
    assert "read-only" in results[0].detail
