import click

from slotline.cli.environment import load_settings
from slotline.cli.transaction import CommandContext, run_in_transaction
from slotline.config import Settings
from slotline.jobs.worker import run_worker
from slotline.mail.smtp import MailServerError, build_smtp_config


@click.command()
@click.pass_context
def worker(click_context: click.Context) -> None:
    """Send email and remove expired rows, on a schedule."""
    settings = load_settings(Settings)
    if settings.mail_enabled:
        try:
            build_smtp_config(settings)
        except MailServerError as error:
            raise click.ClickException(str(error)) from error
    _require_migrated_database()
    click_context.exit(run_worker(settings, click_context.obj))


@run_in_transaction
async def _require_migrated_database(_context: CommandContext) -> None:
    """The decorator reports a database that is unreachable or not migrated."""
