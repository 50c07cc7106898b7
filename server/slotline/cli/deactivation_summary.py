"""Shows what a deactivation did, and what it left for the operator."""

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.cli.affected_reservations import format_affected_reservations
from slotline.domains.membership.deactivation import Deactivation


async def format_deactivation(connection: AsyncConnection, deactivation: Deactivation) -> str:
    approved = deactivation.approved_ahead
    lines = [
        f"Sessions ended: {deactivation.ended_session_count}",
        f"Pending requests cancelled: {deactivation.cancelled_request_count}",
        await format_affected_reservations(connection, approved, "Approved ahead"),
    ]
    return "\n".join([*lines, *format_review_warnings(deactivation.unreviewed_resources)])


def format_review_warnings(resource_names: list[str]) -> list[str]:
    return [
        f"Warning: {name} has no active administrator. Run: slotline resource assign"
        for name in resource_names
    ]
