from typing import Any

import click

from slotline.cli.formatting import format_table
from slotline.cli.options import first_day_option, last_day_option
from slotline.cli.transaction import run_in_transaction
from slotline.cli.user_lookup import resolve_user_id
from slotline.core.schema_types import MAX_ID
from slotline.domains.context import OperatorContext
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.reservations import operator
from slotline.domains.reservations.schemas import (
    Reservation,
    ReservationCancellation,
    ReservationReference,
)
from slotline.domains.resources.records import get_resource_by_name

_ID = click.IntRange(1, MAX_ID)


@click.group()
def reservation() -> None:
    """Manage reservations."""


@reservation.command("cancel")
@click.argument("reservation_id", metavar="[ID]", type=_ID, required=False)
@click.option("--series", "series_id", metavar="ID", type=_ID, help="The dates of this series.")
@click.option("--user", "username", help="Those that this user owns.")
@click.option("--resource", "resource_name", help="Those of this resource.")
@first_day_option
@last_day_option
@click.option("--reason", required=True, help="Shown to the owners.")
@click.option("--dry-run", is_flag=True, help="List the reservations and cancel nothing.")
@run_in_transaction
async def cancel_reservations(
    context: OperatorContext,
    reservation_id: int | None,
    username: str | None,
    resource_name: str | None,
    **values: Any,
) -> str:
    """Cancel pending and approved reservations and notify their owners.

    A reservation must match every condition. Without ID, those that have ended are left.
    """
    if reservation_id is not None:
        values["reservations"] = [ReservationReference(id=reservation_id)]
    if username is not None:
        values["user_id"] = await resolve_user_id(context, username)
    if resource_name is not None:
        values["resource_id"] = (await get_resource_by_name(context.connection, resource_name)).id
    fields = ReservationCancellation(**values)
    selected = await operator.cancel_reservations(context, fields)

    verb = "Would cancel" if fields.dry_run else "Cancelled"
    if not selected:
        return "No pending or approved reservation matches."
    if reservation_id is not None:
        return f"{verb} reservation {reservation_id} of {selected[0].resource_name}."
    return f"{verb} {len(selected)}:\n{await _format_reservations(context, selected)}"


async def _format_reservations(context: OperatorContext, reservations: list[Reservation]) -> str:
    rows = [
        (item.id, item.series_id, item.resource_name, item.user_display_name, item.start, item.end)
        for item in reservations
    ]
    time_zone = (await load_organisation_settings(context.connection)).time_zone
    return format_table(["id", "series", "resource", "owner", "start", "end"], rows, time_zone)
