from datetime import datetime

import click

from slotline.cli.affected_reservations import format_affected_reservations
from slotline.cli.formatting import format_table
from slotline.cli.transaction import run_in_transaction
from slotline.core.schema_types import MAX_ID
from slotline.domains.blackouts import operator
from slotline.domains.blackouts.schemas import BlackoutFields
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.resources.records import get_resource_by_name, list_active_resource_ids


@click.group()
def blackout() -> None:
    """Close resources for maintenance or holidays."""


@blackout.command("add")
@click.argument("names", nargs=-1)
@click.option("--all-resources", is_flag=True, help="Close every active resource.")
@click.option("--start", type=datetime.fromisoformat, metavar="TIME", required=True)
@click.option("--end", type=datetime.fromisoformat, metavar="TIME", required=True)
@click.option("--reason", required=True, help="Shown to members.")
@run_in_transaction
async def add_blackouts(
    context: OperatorContext,
    names: tuple[str, ...],
    all_resources: bool,
    start: datetime,
    end: datetime,
    reason: str,
) -> str:
    """Close the named resources, and tell the owners of their reservations. None is cancelled.

    TIME is "2027-12-24 18:00" in the time_zone setting, a date for the midnight that begins it,
    or an ISO 8601 time with an offset.
    """
    if bool(names) == all_resources:
        raise click.UsageError("Give either NAMES or --all-resources.")
    connection = context.connection
    if all_resources:
        resource_ids = set(await list_active_resource_ids(connection))
    else:
        resource_ids = {(await get_resource_by_name(connection, name)).id for name in names}

    fields = BlackoutFields(start=start, end=end, reason=reason)
    affected = await operator.add_blackouts(context, resource_ids, fields)
    listing = await format_affected_reservations(connection, affected)
    return f"Blackouts added: {len(resource_ids)}\n{listing}"


@blackout.command("list")
@run_in_transaction
async def list_blackouts(context: OperatorContext) -> str:
    """Show current and future blackouts."""
    return format_table(
        ["id", "resource", "start", "end", "reason"],
        await operator.list_blackouts(context.connection, context.now),
        (await load_organisation_settings(context.connection)).time_zone,
    )


@blackout.command("remove")
@click.argument("ids", nargs=-1, type=click.IntRange(1, MAX_ID), required=True)
@run_in_transaction
async def remove_blackouts(context: OperatorContext, ids: tuple[int, ...]) -> str:
    """Remove blackouts by the ids that `blackout list` shows."""
    await operator.remove_blackouts(context, ids)
    return f"Blackouts removed: {len(set(ids))}"
