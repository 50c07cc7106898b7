"""Shows the reservations that a blackout or a deactivation left in place."""

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.formatting import format_table
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.resources.closures import AffectedReservation


async def format_affected_reservations(
    connection: AsyncConnection,
    affected: list[AffectedReservation],
    heading: str = "Affected reservations",
) -> str:
    if not affected:
        return f"{heading}: none"
    rows = [
        (item.id, item.resource_name, item.username, item.status, item.start, item.end)
        for item in affected
    ]
    time_zone = (await load_organisation_settings(connection)).time_zone
    table = format_table(["id", "resource", "username", "status", "start", "end"], rows, time_zone)
    return f"{heading} (release one with `slotline reservation cancel`):\n{table}"
