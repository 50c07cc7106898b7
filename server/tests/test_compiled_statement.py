import pytest
from sqlalchemy import Text, bindparam, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import InvalidRequestError

from slotline.core.compiled_statement import CompiledStatement
from slotline.core.database import DatabaseUnavailableError
from slotline.models.organisation import SettingRow

SELECT_TEXT = CompiledStatement(select(literal("constant"), bindparam("value", type_=Text)))


async def fetch_first_row(database, statement, parameters):
    async with database.connect() as connection:
        return tuple((await statement.fetch_rows(connection, parameters))[0])


async def test_text_is_bound_as_a_value(database):
    value = "'); DROP TABLE users; -- $1 %s"

    assert await fetch_first_row(database, SELECT_TEXT, {"value": value}) == ("constant", value)


async def test_json_survives_a_round_trip(database):
    statement = CompiledStatement(select(bindparam("value", type_=JSONB)))

    assert await fetch_first_row(database, statement, {"value": {"a": "ș"}}) == ({"a": "ș"},)


async def test_missing_parameter_is_an_error(database):
    with pytest.raises(InvalidRequestError, match="value"):
        await fetch_first_row(database, SELECT_TEXT, {"other": "text"})


async def test_lost_connection_is_an_outage(database):
    statement = CompiledStatement(select(func.pg_terminate_backend(func.pg_backend_pid())))

    with pytest.raises(DatabaseUnavailableError):
        await fetch_first_row(database, statement, {})


async def test_first_statement_of_a_transaction_rolls_back_with_it(database, factory):
    statement = CompiledStatement(insert(SettingRow).values(key="min_minutes", value="5"))

    async with database.begin() as connection:
        await statement.fetch_rows(connection, {})
        await connection.rollback()

    assert await factory.count_rows(SettingRow) == 0
