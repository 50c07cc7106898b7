import pytest
from sqlalchemy import text

from slotline.core.database import DatabaseUnavailableError
from slotline.domains.schedules.policies import lock_policy
from tests.support.api import get_error, post_reservation
from tests.support.waiting import wait_for_connections


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_timeout_ms": 300})


async def test_write_behind_an_abandoned_lock_returns_503(client, database, member, resource):
    async with database.begin() as connection:
        await lock_policy(connection, resource.id)

        response = await post_reservation(client, member, resource)

    assert get_error(response) == (503, "unavailable")


async def test_stalled_transaction_is_ended(app, factory):

    async def stall_transaction():
        database = app.state.context.database
        async with database.begin() as connection:
            await connection.execute(text("SELECT 1"))
            await wait_for_connections(factory, "state = 'idle in transaction'", 0)
            await connection.execute(text("SELECT 1"))

    with pytest.raises(DatabaseUnavailableError):
        await stall_transaction()
