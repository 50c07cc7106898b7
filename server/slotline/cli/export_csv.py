"""Each command imports only its own module, because start-up is much of an export's time."""

from datetime import date

import click

from slotline.cli.csv_output import open_csv_output
from slotline.cli.options import first_day_option, last_day_option, output_encoding_option
from slotline.cli.transaction import CommandContext, run_with_database
from slotline.domains.reports.period import filter_overlaps, load_period


@click.group("export")
def export_csv() -> None:
    """Write CSV to standard output, in the format that `import` reads."""


@export_csv.command("users")
@output_encoding_option
@run_with_database
async def export_users(command: CommandContext, encoding: str) -> None:
    """Export users with their groups."""
    from slotline.domains.spreadsheets.users import exporting

    with open_csv_output(encoding) as output:
        async with command.database.connect() as connection:
            await exporting.export_users(connection, output)


@export_csv.command("resources")
@output_encoding_option
@run_with_database
async def export_resources(command: CommandContext, encoding: str) -> None:
    """Export resources with their administrators, opening hours and rules."""
    from slotline.domains.spreadsheets.resources import exporting

    with open_csv_output(encoding) as output:
        async with command.database.connect() as connection:
            await exporting.export_resources(connection, output)


@export_csv.command("reservations")
@first_day_option
@last_day_option
@output_encoding_option
@run_with_database
async def export_reservations(
    command: CommandContext, first_day: date | None, last_day: date | None, encoding: str
) -> None:
    """Export reservations of every status, with times in UTC."""
    from slotline.domains.spreadsheets.reservations import exporting

    with open_csv_output(encoding) as output:
        async with command.database.begin() as transaction:
            period = await load_period(transaction, first_day, last_day)
            await exporting.export_reservations(transaction, output, filter_overlaps(period))
