"""Shows the reservations that a blackout or a deactivation left in place."""

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.reservation_table import format_remaining_reservations
from slotline.domains.resources.closures import AffectedReservation


async def format_affected_reservations(
    connection: AsyncConnection, affected: list[AffectedReservation]
) -> str:
    rows = [
        (item.id, item.resource_name, item.username, item.status, item.start, item.end)
        for item in affected
    ]
    return await format_remaining_reservations(connection, "Affected reservations", rows)
