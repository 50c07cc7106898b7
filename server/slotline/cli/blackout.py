from datetime import datetime
from zoneinfo import ZoneInfo

import click
from dateutil.tz import datetime_ambiguous, datetime_exists

from slotline.booking.intervals import Interval
from slotline.cli.formatting import format_table
from slotline.cli.reservation_table import format_remaining_reservations
from slotline.cli.transaction import run_in_transaction
from slotline.core.schema_types import MAX_ID, MAX_TIME, MIN_TIME
from slotline.domains.blackouts import operator
from slotline.domains.blackouts.schemas import BlackoutCreate
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.reports.listings import list_pending_or_approved
from slotline.domains.resources.operator import get_resource, list_resources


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
    """Close the named resources, and list the reservations affected. None is cancelled.

    TIME is "2027-12-24 18:00" in the time_zone setting, a date for the midnight that begins it,
    or an ISO 8601 time with an offset.
    """
    if bool(names) == all_resources:
        raise click.UsageError("Give either NAMES or --all-resources.")
    connection = context.connection
    if all_resources:
        resource_ids = {row["id"] for row in await list_resources(connection) if row["active"]}
    else:
        resource_ids = {(await get_resource(connection, name))["id"] for name in names}

    time_zone = (await load_organisation_settings(connection)).time_zone
    fields = BlackoutCreate(
        start=_apply_time_zone(start, time_zone),
        end=_apply_time_zone(end, time_zone),
        reason=reason,
    )
    await operator.add_blackouts(connection, resource_ids, fields, context.now)
    remaining_period = Interval(max(fields.start, context.now), fields.end)
    affected = await list_pending_or_approved(connection, resource_ids, remaining_period)
    listing = await format_remaining_reservations(connection, "Affected reservations", affected)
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
    await operator.remove_blackouts(context.connection, ids)
    return f"Blackouts removed: {len(set(ids))}"


def _apply_time_zone(moment: datetime, time_zone: ZoneInfo) -> datetime:
    if moment.tzinfo:
        return moment
    if not MIN_TIME.year <= moment.year < MAX_TIME.year:
        raise click.ClickException(f"The year must be from {MIN_TIME.year} to {MAX_TIME.year - 1}.")
    if not datetime_exists(moment, time_zone):
        raise click.ClickException(f"{moment:%Y-%m-%d %H:%M} does not exist in {time_zone}.")
    if datetime_ambiguous(moment, time_zone):
        raise click.ClickException(
            f"{moment:%Y-%m-%d %H:%M} occurs twice in {time_zone}; add its UTC offset."
        )
    return moment.replace(tzinfo=time_zone)
