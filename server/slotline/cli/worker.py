import asyncio

import click

from slotline.cli.environment import load_settings
from slotline.cli.transaction import report_database_errors, require_current_schema
from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.domains.mail.smtp import MailServerError, build_smtp_config
from slotline.jobs.worker import run_worker


@click.command()
@click.pass_context
def worker(click_context: click.Context) -> None:
    """Send email, release no-shows, synchronise the directory and remove expired rows."""
    settings = load_settings(Settings)
    if settings.mail_enabled:
        try:
            build_smtp_config(settings)
        except MailServerError as error:
            raise click.ClickException(str(error)) from error
    with report_database_errors():
        asyncio.run(_check_database(settings.database_url))
    click_context.exit(run_worker(settings, click_context.obj))


async def _check_database(database_url: str) -> None:
    async with Database(database_url) as database, database.connect() as connection:
        await require_current_schema(connection)
