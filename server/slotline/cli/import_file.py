import io
from collections.abc import Callable
from pathlib import Path
from typing import Any, BinaryIO, get_args

import click

from slotline.cli.affected_reservations import format_affected_reservations
from slotline.cli.csv_output import create_private_file, open_csv_output
from slotline.cli.deactivation_summary import format_deactivation
from slotline.cli.import_output import (
    format_summary,
    open_progress_output,
    print_dry_run,
    print_warnings,
)
from slotline.cli.options import create_encoding_option
from slotline.cli.transaction import CommandContext, run_with_database
from slotline.domains.accounts.credentials import Credential
from slotline.domains.accounts.queries import get_user_by_username
from slotline.domains.invitations.links import require_public_url
from slotline.domains.resources.records import get_resource_by_name
from slotline.domains.spreadsheets.plan import ImportPlan
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.reservations.saving import apply_reservation_import
from slotline.domains.spreadsheets.resources.saving import apply_resource_import
from slotline.domains.spreadsheets.schemas import ImportKind, ImportOptions
from slotline.domains.spreadsheets.service import plan_import, read_table
from slotline.domains.spreadsheets.sources import MAX_FILE_BYTES, load_source
from slotline.domains.spreadsheets.times import DateOrder
from slotline.domains.spreadsheets.users import saving as users


def _parse_column_choices(
    _context: click.Context, _option: click.Parameter, choices: tuple[str, ...]
) -> dict[str, str]:
    parts = [choice.rpartition("=") for choice in choices]
    if not all(title for title, _, _ in parts):
        raise click.BadParameter("write SOURCE=TARGET, such as Department=groups")
    return {title.strip(): column.strip() for title, _, column in parts}


def _add_file_options(command: Callable[..., None]) -> Callable[..., None]:
    options = [
        click.argument("file", type=click.File("rb")),
        click.option("--dry-run", is_flag=True, help="Only show what would change."),
        click.option(
            "--column",
            "column_choices",
            multiple=True,
            metavar="SOURCE=TARGET",
            callback=_parse_column_choices,
            help="Read the file's column SOURCE as TARGET. An empty TARGET ignores it.",
        ),
        create_encoding_option("Of a CSV file, for example utf-16 or cp1252."),
    ]
    for option in reversed(options):
        command = option(command)
    return command


@click.group("import")
def import_file() -> None:
    """Create and update rows from a file, all or nothing. FILE may be - for standard input."""


@import_file.command("users")
@_add_file_options
@click.option("--invite", is_flag=True, help="Invite the new users to choose a password.")
@click.option(
    "--passwords-file",
    type=click.Path(dir_okay=False, path_type=Path),
    help="Write the one-time passwords to this new file.",
)
@run_with_database
async def import_users(
    command: CommandContext,
    file: BinaryIO,
    dry_run: bool,
    invite: bool,
    passwords_file: Path | None,
    **options: Any,
) -> None:
    """Import users from CSV or .xlsx. By default, print their one-time passwords as CSV.

    Columns: username, displayName (or firstName and lastName), role, email, active, groups.
    """
    if invite and passwords_file:
        raise click.UsageError("Give either --invite or --passwords-file.")
    if invite:
        require_public_url(command.settings)
    plan = await _plan_file(command, "users", file, ImportOptions(**options))
    if dry_run:
        return print_dry_run(plan)

    # Before the transaction, so that no account exists whose password could not be written.
    credentials = None if invite else await _issue_passwords(plan, passwords_file)
    try:
        async with command.begin() as context:
            result = await users.apply_user_import(context, plan, credentials)
    except InvalidFileError:
        if passwords_file and credentials:
            passwords_file.unlink()
        raise

    # Standard output holds only CSV.
    click.echo(format_summary(plan), err=True)
    if result.deactivation:
        async with command.database.connect() as connection:
            listing = await format_deactivation(connection, result.deactivation)
        click.echo(listing, err=True)
    if links := [invitation for invitation in result.invitations if invitation.url]:
        click.echo(f"Invitations that cannot be emailed, to hand over: {len(links)}", err=True)
        with open_csv_output() as output:
            users.write_invitation_links(links, output)
    if emailed_count := len(result.invitations) - len(links):
        click.echo(f"Invitations that the worker will email: {emailed_count}", err=True)


@import_file.command("resources")
@_add_file_options
@run_with_database
async def import_resources(
    command: CommandContext, file: BinaryIO, dry_run: bool, **options: Any
) -> str | None:
    """Import resources from CSV or .xlsx, with their administrators, opening hours and rules.

    A new resource needs name, type and maxBookingMinutes. `export resources` has every column.
    """
    plan = await _plan_file(command, "resources", file, ImportOptions(**options))
    if dry_run:
        print_dry_run(plan)
        return None
    async with command.begin() as context:
        affected = await apply_resource_import(context, plan)
        if affected is None:
            return format_summary(plan)
        listing = await format_affected_reservations(context.connection, affected)
        return f"{format_summary(plan)}\n{listing}"


@import_file.command("reservations")
@_add_file_options
@click.option("--resource", metavar="NAME", help="Put every reservation on this resource.")
@click.option("--default-owner", metavar="USERNAME", help="For rows with no known owner.")
@click.option(
    "--date-order",
    type=click.Choice(get_args(DateOrder)),
    help="How to read a date such as 01/02/2027.",
)
@run_with_database
async def import_reservations(
    command: CommandContext,
    file: BinaryIO,
    dry_run: bool,
    resource: str | None,
    default_owner: str | None,
    **options: Any,
) -> str | None:
    """Import past and future reservations from CSV, .xlsx or iCalendar. Nobody is notified.

    Columns: resourceName, username, start, end, and optionally status and description.
    """
    async with command.database.connect() as connection:
        if resource:
            options["resource_id"] = (await get_resource_by_name(connection, resource)).id
        if default_owner:
            options["default_owner_id"] = (await get_user_by_username(connection, default_owner)).id
    plan = await _plan_file(command, "reservations", file, ImportOptions(**options))
    if dry_run:
        print_dry_run(plan)
        return None
    with open_progress_output() as print_progress:
        async with command.begin() as context:
            await apply_reservation_import(context, plan, print_progress)
    return format_summary(plan)


async def _plan_file(
    command: CommandContext, kind: ImportKind, file: BinaryIO, options: ImportOptions
) -> ImportPlan[Any]:
    """Return a valid plan, after printing its warnings."""
    file_name = click.format_filename(getattr(file, "name", "-"), shorten=True)
    with open_progress_output() as print_progress:
        source = await load_source(
            file_name, file.read(MAX_FILE_BYTES + 1), command.clock(), print_progress
        )
        table = await read_table(kind, source, options)
        async with command.database.connect() as connection:
            plan = await plan_import(connection, kind, table, options, print_progress)
    print_warnings(plan)
    plan.require_valid()
    return plan


async def _issue_passwords(plan: ImportPlan[Any], path: Path | None) -> list[Credential]:
    """Generate the new users' passwords, and write them to `path` or to standard output."""
    if not plan.list_new_records():
        return []
    if path and path.exists():
        raise click.ClickException(f"{path} exists, and is never overwritten. Name a new file.")
    with open_progress_output() as print_progress:
        credentials = await users.create_credentials(plan, print_progress)
    if path:
        text = io.StringIO()
        users.write_one_time_passwords(plan, credentials, text)
        create_private_file(path, text.getvalue())
    else:
        with open_csv_output() as output:
            users.write_one_time_passwords(plan, credentials, output)
    return credentials
