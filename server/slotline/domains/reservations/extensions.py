"""The lengths by which a reservation can be continued with an adjoining one."""

from bisect import bisect_left
from datetime import timedelta

from slotline.booking.intervals import MINUTE, Interval, merge_intervals
from slotline.booking.rules import find_violation
from slotline.core.schema_types import MAX_TIME
from slotline.domains.availability.schemas import Suggestion
from slotline.domains.availability.suggestions import build_suggestion
from slotline.domains.context import RequestContext
from slotline.domains.reservations.queries import load_visible_reservation
from slotline.domains.schedules.policies import load_policy
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.requesters import resolve_requester

USUAL_MINUTES = (15, 30, 60, 120)
# How far the owner's adjoining reservations are followed.
LOOKAHEAD = timedelta(days=7)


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
