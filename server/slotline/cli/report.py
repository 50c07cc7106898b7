from datetime import date

import click

from slotline.cli.csv_output import open_csv_output
from slotline.cli.formatting import format_table
from slotline.cli.options import (
    first_day_option,
    last_day_option,
    output_encoding_option,
)
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.reports.period import load_period
from slotline.domains.reports.usage import load_usage
from slotline.domains.spreadsheets.writer import CsvWriter

_TOTAL_COLUMNS = ("reservationCount", "approvedHours")


@click.group()
def report() -> None:
    """Summarise reservations."""


@report.command("usage")
@first_day_option
@last_day_option
@click.option("--csv", "as_csv", is_flag=True, help="Write CSV instead of tables.")
@output_encoding_option
@run_in_transaction
async def report_usage(
    context: OperatorContext,
    first_day: date | None,
    last_day: date | None,
    as_csv: bool,
    encoding: str,
) -> str | None:
    """Show approved hours by resource and by member. Without dates, all time is covered."""
    period = await load_period(context.connection, first_day, last_day)
    usage_by_group = await load_usage(context.connection, period)
    if not as_csv:
        return "\n\n".join(
            format_table([group, *_TOTAL_COLUMNS], rows) for group, rows in usage_by_group.items()
        )
    with open_csv_output(encoding) as output:
        writer = CsvWriter(output, ["group", "name", *_TOTAL_COLUMNS])
        for group, rows in usage_by_group.items():
            for row in rows:
                writer.write_row([group, *row])
    return None
