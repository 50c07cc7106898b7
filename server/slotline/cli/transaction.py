"""Runs a command in one database transaction, so that a failure changes nothing."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any

import click
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.environment import load_settings
from slotline.core.clock import Clock
from slotline.core.config import CommandSettings
from slotline.core.database import Database, DatabaseUnavailableError
from slotline.core.revisions import is_schema_current
from slotline.domains.context import OperatorContext


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError as error:
        raise click.ClickException(f"The database is unavailable: {error.cause_text}") from error
    except DBAPIError as error:
        raise click.ClickException(f"Database error: {error.orig}") from error


async def require_current_schema(connection: AsyncConnection) -> None:
    if not await is_schema_current(connection):
        raise click.ClickException("The database is not migrated. Run: slotline db upgrade")


def run_in_transaction(command: Callable[..., Awaitable[str | None]]) -> Callable[..., None]:
    """Pass `command` an OperatorContext, and print the text that it returns after the commit."""

    async def run_command(clock: Clock, parameters: dict[str, Any]) -> str | None:
        settings = load_settings(CommandSettings)
        async with Database(settings.database_url) as database, database.begin() as connection:
            await require_current_schema(connection)
            return await command(OperatorContext(connection, clock(), settings), **parameters)

    @wraps(command)
    def invoke_command(**parameters: Any) -> None:
        with report_database_errors():
            output = asyncio.run(run_command(click.get_current_context().obj, parameters))
        if output:
            click.echo(output)

    return invoke_command
