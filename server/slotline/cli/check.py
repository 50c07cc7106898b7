import asyncio

import click

from slotline.cli.environment import load_settings
from slotline.cli.formatting import format_table
from slotline.cli.transaction import report_database_errors
from slotline.core.clock import Clock
from slotline.core.config import Settings
from slotline.domains.checks.service import run_checks


@click.command()
@click.pass_obj
def check(clock: Clock) -> None:
    """Report the state of the installation. Exits with 1 on an error, but not on a warning."""
    with report_database_errors():
        results = asyncio.run(run_checks(load_settings(Settings), clock()))
    click.echo(format_table(["check", "status", "detail"], results))
    if any(result.status == "error" for result in results):
        raise SystemExit(1)
