"""Notifications about reservations. Each must be the last locking step of its transaction."""

from slotline.domains.context import WriteContext
from slotline.domains.notifications.events import ReservationSummary, notify_reservation_requested
from slotline.domains.reservations.schemas import Reservation


def summarize_reservations(reservations: list[Reservation]) -> ReservationSummary:
    """Describe one reservation, or several occurrences of one series, in one notification."""
    first = reservations[0]
    return ReservationSummary(
        reservation_id=first.id,
        resource_id=first.resource_id,
        resource_name=first.resource_name,
        start=first.start,
        end=first.end,
        series_id=first.series_id,
        occurrence_count=None if first.series_id is None else len(reservations),
    )


async def notify_administrators(context: WriteContext, reservations: list[Reservation]) -> None:
    await notify_reservation_requested(
        context.connection,
        summarize_reservations(reservations),
        actor_display_name=context.user.display_name,
        now=context.now,
        mail_enabled=context.settings.mail_enabled,
    )
