"""Extensions: the reservations by which an owner continues one of theirs without a gap."""

from bisect import bisect_left
from datetime import timedelta

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import MINUTE, Interval, merge_intervals
from slotline.booking.rules import find_violation
from slotline.core.schema_types import MAX_TIME
from slotline.domains.availability.schemas import Suggestion
from slotline.domains.availability.suggestions import build_suggestion
from slotline.domains.context import RequestContext
from slotline.domains.reservations.queries import load_visible_reservation
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.selects import (
    SELECT_RESERVATIONS,
    START_ORDER,
    fetch_reservations,
)
from slotline.domains.schedules.policies import load_policy
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.requesters import resolve_requester
from slotline.models.reservations import IS_APPROVED, ReservationRow

USUAL_MINUTES = (15, 30, 60, 120)
# How far the owner's adjoining reservations are followed.
LOOKAHEAD = timedelta(days=7)

_SELECT_LATER_APPROVED = SELECT_RESERVATIONS.where(
    IS_APPROVED,
    ReservationRow.resource_id == bindparam("resource_id"),
    ReservationRow.user_id == bindparam("owner_id"),
    ReservationRow.start_at.between(bindparam("first_start"), bindparam("last_start")),
).order_by(*START_ORDER)


async def load_approved_extensions(
    connection: AsyncConnection, reservation: Reservation
) -> list[Reservation]:
    parameters = {
        "resource_id": reservation.resource_id,
        "owner_id": reservation.user_id,
        "first_start": reservation.end,
        "last_start": reservation.end + LOOKAHEAD,
    }
    later = fetch_reservations(await connection.execute(_SELECT_LATER_APPROVED, parameters))
    run = merge_intervals(item.interval for item in [reservation, *later])[0]
    return [item for item in later if item.interval.overlaps(run)]


async def list_extensions(context: RequestContext, reservation_id: int) -> list[Suggestion]:
    """Offer the usual lengths that the rules accept, and the longest one up to the last."""
    reservation = await load_visible_reservation(context, reservation_id)
    policy = await load_policy(context.connection, reservation.resource_id)
    requester = await resolve_requester(context, policy, reservation.user_id)
    if reservation.status != "approved" or not reservation.allow_release or not policy.active:
        return []

    min_minutes = policy.organisation.min_minutes
    lengths = range(min_minutes, max(min_minutes, *USUAL_MINUTES) + 1)
    window = Interval(reservation.end, reservation.end + LOOKAHEAD + lengths[-1] * MINUTE)
    [schedule] = await load_schedules(
        context.connection, [(policy.resource_id, policy.get_rule_window(window))]
    )
    own_runs = merge_intervals([reservation.interval, *schedule.list_owned(requester.id)])
    start = next(filter(reservation.interval.overlaps, own_runs)).end

    def build_slot(minutes: int) -> Interval:
        return Interval(start, start + minutes * MINUTE)

    def is_refused(minutes: int) -> bool:
        slot = build_slot(minutes)
        is_outside_window = slot.end > window.end or slot.end >= MAX_TIME
        return is_outside_window or bool(
            find_violation(policy, schedule, slot, requester, context.now)
        )

    # A rule that refuses one length also refuses every longer one.
    accepted = lengths[: bisect_left(lengths, True, key=is_refused)]
    return [
        build_suggestion(build_slot(minutes), schedule)
        for minutes in accepted
        if minutes in USUAL_MINUTES or minutes == accepted[-1]
    ]
