"""Runs a command in one database transaction, so that a failure changes nothing."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import wraps
from typing import Any

import click
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.environment import load_settings
from slotline.clock import Clock
from slotline.config import DatabaseSettings
from slotline.database import Database, DatabaseUnavailableError
from slotline.migrations.revisions import is_schema_current


@dataclass(frozen=True)
class CommandContext:
    connection: AsyncConnection
    now: datetime


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError as error:
        raise click.ClickException(f"The database is unavailable: {error.cause_text}") from error
    except DBAPIError as error:
        raise click.ClickException(f"Database error: {error.orig}") from error


def run_in_transaction(command: Callable[..., Awaitable[str | None]]) -> Callable[..., None]:
    """Pass `command` a CommandContext, and print the text that it returns after the commit."""

    async def run_command(clock: Clock, parameters: dict[str, Any]) -> str | None:
        database = Database(load_settings(DatabaseSettings).database_url, pool_size=1)
        try:
            async with database.begin() as connection:
                if not await is_schema_current(connection):
                    raise click.ClickException(
                        "The database is not migrated. Run: slotline db upgrade"
                    )
                return await command(CommandContext(connection, clock()), **parameters)
        finally:
            await database.close()

    @wraps(command)
    def invoke_command(**parameters: Any) -> None:
        with report_database_errors():
            output = asyncio.run(run_command(click.get_current_context().obj, parameters))
        if output:
            click.echo(output)

    return invoke_command


def select_given_options(options: dict[str, Any]) -> dict[str, Any]:
    """Return the options of an update command that were given; at least one must be."""
    given_options = {name: value for name, value in options.items() if value is not None}
    if not given_options:
        raise click.UsageError("Give at least one option to change.")
    return given_options
