"""Runs a command in one database transaction, so that a failure changes nothing."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass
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


@dataclass(frozen=True, slots=True)
class CommandContext:
    """For a command that does slow work or prints, and so must hold no lock meanwhile."""

    database: Database
    clock: Clock
    settings: CommandSettings

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[OperatorContext]:
        async with self.database.begin() as transaction:
            yield OperatorContext(transaction, self.clock(), self.settings)


def run_with_database(command: Callable[..., Awaitable[str | None]]) -> Callable[..., None]:
    """Pass `command` a CommandContext, and print the text that it returns."""

    async def run_command(clock: Clock, parameters: dict[str, Any]) -> str | None:
        settings = load_settings(CommandSettings)
        async with Database(settings.database_url) as database:
            async with database.connect() as connection:
                await require_current_schema(connection)
            return await command(CommandContext(database, clock, settings), **parameters)

    @wraps(command)
    def invoke_command(**parameters: Any) -> None:
        with report_database_errors():
            output = asyncio.run(run_command(click.get_current_context().obj, parameters))
        if output:
            click.echo(output)

    return invoke_command


def run_in_transaction(command: Callable[..., Awaitable[str | None]]) -> Callable[..., None]:
    """Pass `command` an OperatorContext, and print the text that it returns after the commit."""

    @wraps(command)
    async def run_command(command_context: CommandContext, **parameters: Any) -> str | None:
        async with command_context.begin() as context:
            return await command(context, **parameters)

    return run_with_database(run_command)
