"""Shows the reservations that a command left in place."""

from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.formatting import format_table
from slotline.domains.organisation.service import load_organisation_settings


async def format_remaining_reservations(
    connection: AsyncConnection, heading: str, reservations: Sequence[Iterable[object]]
) -> str:
    if not reservations:
        return f"{heading}: none"
    time_zone = (await load_organisation_settings(connection)).time_zone
    table = format_table(
        ["id", "resource", "username", "status", "start", "end"], reservations, time_zone
    )
    return f"{heading} (release one with `slotline reservation cancel`):\n{table}"
