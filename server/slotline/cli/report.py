from datetime import date
from typing import cast

import click

from slotline.cli.csv_output import open_csv_output
from slotline.cli.formatting import format_table
from slotline.cli.options import first_day_option, last_day_option, output_encoding_option
from slotline.cli.transaction import CommandContext, run_with_database
from slotline.domains.reports.period import load_period
from slotline.domains.reports.usage import Dimension, convert_to_hours, load_usage
from slotline.domains.spreadsheets.writer import CsvWriter

_TOTAL_COLUMNS = ("reservationCount", "approvedHours")
_HEADINGS: dict[Dimension, str] = {"resource": "resource", "user": "member", "group": "group"}


def _parse_dimensions(
    _context: click.Context, _option: click.Parameter, text: str
) -> list[Dimension]:
    names = [name.strip().lower() for name in text.split(",")]
    if not set(names) <= _HEADINGS.keys():
        raise click.BadParameter(f"write one or more of {','.join(_HEADINGS)}")
    return cast(list[Dimension], names)


@click.group()
def report() -> None:
    """Summarise reservations."""


@report.command("usage")
@first_day_option
@last_day_option
@click.option(
    "--by",
    "dimensions",
    default="resource,user",
    show_default=True,
    metavar="resource,user,group",
    callback=_parse_dimensions,
    help="The tables to show.",
)
@click.option("--csv", "as_csv", is_flag=True, help="Write CSV instead of tables.")
@output_encoding_option
@run_with_database
async def report_usage(
    command: CommandContext,
    first_day: date | None,
    last_day: date | None,
    dimensions: list[Dimension],
    as_csv: bool,
    encoding: str,
) -> str | None:
    """Show approved hours outside blackouts. Without dates, all time is covered.

    A member of two groups counts in full in both.
    """
    async with command.database.connect() as connection:
        period = await load_period(connection, first_day, last_day)
        tables = {
            _HEADINGS[dimension]: [
                (usage.name, usage.reservation_count, convert_to_hours(usage.used_minutes))
                for usage in await load_usage(connection, period, dimension)
            ]
            for dimension in dimensions
        }
    if not as_csv:
        return "\n\n".join(
            format_table([heading, *_TOTAL_COLUMNS], rows) for heading, rows in tables.items()
        )
    with open_csv_output(encoding) as output:
        writer = CsvWriter(output, ["group", "name", *_TOTAL_COLUMNS])
        for heading, rows in tables.items():
            for row in rows:
                writer.write_row([heading, *row])
    return None
