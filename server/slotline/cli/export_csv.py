from datetime import date

import click

from slotline.cli.csv_output import open_csv_output
from slotline.cli.options import (
    first_day_option,
    last_day_option,
    output_encoding_option,
)
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.reports.period import load_period
from slotline.domains.spreadsheets import reservations, resources, users


@click.group("export")
def export_csv() -> None:
    """Write CSV to standard output."""


@export_csv.command("users")
@output_encoding_option
@run_in_transaction
async def export_users(context: OperatorContext, encoding: str) -> None:
    """Export users in the format that `import users` reads."""
    with open_csv_output(encoding) as output:
        await users.export_users(context.connection, output)


@export_csv.command("resources")
@output_encoding_option
@run_in_transaction
async def export_resources(context: OperatorContext, encoding: str) -> None:
    """Export resources in the format that `import resources` reads."""
    with open_csv_output(encoding) as output:
        await resources.export_resources(context.connection, output)


@export_csv.command("reservations")
@first_day_option
@last_day_option
@output_encoding_option
@run_in_transaction
async def export_reservations(
    context: OperatorContext, first_day: date | None, last_day: date | None, encoding: str
) -> None:
    """Export reservations of every status, with times in UTC."""
    period = await load_period(context.connection, first_day, last_day)
    with open_csv_output(encoding) as output:
        await reservations.export_reservations(context.connection, period, output)
