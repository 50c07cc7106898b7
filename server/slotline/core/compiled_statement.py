"""Runs the statements of the most frequent requests without SQLAlchemy's per-call work."""

from collections.abc import Mapping
from typing import Any

from asyncpg import Record
from sqlalchemy import Insert, Select
from sqlalchemy.dialects.postgresql.asyncpg import PGDialect_asyncpg
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import get_driver_connection

_DIALECT = PGDialect_asyncpg()  # type: ignore[no-untyped-call]


class CompiledStatement:
    """A SQLAlchemy statement that is compiled once and then executed by asyncpg.

    It raises asyncpg's exceptions and returns asyncpg's values. Its SQL must be the same for all
    parameters: compare with `any_` and an array, not with `in_`.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]] | Insert) -> None:
        self._compiled = statement.compile(dialect=_DIALECT)
        # Each placeholder's parameter name and converter, such as the one that serialises JSON.
        self._placeholders = [
            (name, self._compiled.binds[name].type.dialect_impl(_DIALECT).bind_processor(_DIALECT))
            for name in self._compiled.positiontup or ()
        ]

    async def fetch_rows(
        self, connection: AsyncConnection, parameters: Mapping[str, Any]
    ) -> list[Record]:
        values = self._compiled.construct_params(parameters)
        arguments = [
            convert(values[name]) if convert else values[name]
            for name, convert in self._placeholders
        ]
        driver_connection = await get_driver_connection(connection)
        return await driver_connection.fetch(self._compiled.string, *arguments)
