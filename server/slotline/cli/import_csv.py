from collections.abc import Collection
from typing import Any, BinaryIO

import click
from pydantic.alias_generators import to_camel

from slotline.cli.csv_output import open_csv_output
from slotline.cli.options import create_encoding_option
from slotline.cli.transaction import run_in_transaction
from slotline.domains.context import OperatorContext
from slotline.domains.spreadsheets import resources, users
from slotline.domains.spreadsheets.plan import ImportPlan
from slotline.domains.spreadsheets.reader import Table, decode_file, read_table
from slotline.domains.spreadsheets.writer import format_value

_file_argument = click.argument("file", type=click.File("rb"))
_dry_run_option = click.option("--dry-run", is_flag=True, help="Only show what would change.")
_encoding_option = create_encoding_option("For example cp1250 or utf-16.")


@click.group("import")
def import_csv() -> None:
    """Create and update rows from a CSV file, all or nothing."""


@import_csv.command("users")
@_file_argument
@_dry_run_option
@_encoding_option
@run_in_transaction
async def import_users(
    context: OperatorContext, file: BinaryIO, dry_run: bool, encoding: str
) -> str | None:
    """Import users, and print each new account's one-time password as CSV.

    Columns: username, displayName, and optionally role, email, active.
    """
    table = _read_file(file, encoding, users.COLUMNS, users.REQUIRED_COLUMNS)
    plan = await users.plan_user_import(context.connection, table)
    if dry_run:
        return _describe_plan(plan)
    created_users = await users.apply_user_import(context, plan, _print_progress)
    if created_users:
        # Before the commit: no account is created whose password could not be written.
        with open_csv_output() as output:
            users.write_one_time_passwords(created_users, output)
    await context.connection.commit()
    # Standard output holds only the CSV.
    click.echo(_summarize_plan(plan), err=True)
    return None


@import_csv.command("resources")
@_file_argument
@_dry_run_option
@_encoding_option
@run_in_transaction
async def import_resources(
    context: OperatorContext, file: BinaryIO, dry_run: bool, encoding: str
) -> str:
    """Import resources and their administrators.

    Columns: name, type, maxBookingMinutes, and optionally description, admins, active.
    """
    table = _read_file(file, encoding, resources.COLUMNS, resources.REQUIRED_COLUMNS)
    plan = await resources.plan_resource_import(context.connection, table)
    if dry_run:
        return _describe_plan(plan)
    await resources.apply_resource_import(context, plan, _print_progress)
    return _summarize_plan(plan)


def _read_file(
    file: BinaryIO, encoding: str, columns: Collection[str], required_columns: Collection[str]
) -> Table:
    table = read_table(decode_file(file.read(), encoding), columns, required_columns)
    for title in table.ignored_columns:
        click.echo(
            f"Warning: the column {title!r} is ignored. Known columns: {', '.join(columns)}.",
            err=True,
        )
    return table


def _print_progress(done_count: int, row_count: int) -> None:
    click.echo(f"Processed {done_count} of {row_count} rows", err=True)


def _summarize_plan(plan: ImportPlan[Any]) -> str:
    return (
        f"{len(plan.creations)} new, {len(plan.updates)} updated, {plan.unchanged_count} unchanged."
    )


def _describe_plan(plan: ImportPlan[Any]) -> str:
    lines = [f"Create: {_format_values(dict(fields))}" for fields in plan.creations]
    lines += [f"Update {row.name}: {_format_values(row.changes)}" for row in plan.updates]
    return "\n".join([*lines, f"Dry run, nothing was saved: {_summarize_plan(plan)}"])


def _format_values(values: dict[str, Any]) -> str:
    return " ".join(f"{to_camel(name)}={format_value(value)!r}" for name, value in values.items())
