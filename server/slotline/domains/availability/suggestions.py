"""The bookable slots nearest to a refused one. The booking rules decide what is bookable."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from slotline.booking.intervals import MINUTE, Interval, list_gaps
from slotline.booking.rules import check_duration, find_violation
from slotline.booking.schedule import BookingPolicy, Schedule
from slotline.core.clock import floor_to_minute
from slotline.core.schema_types import MAX_TIME
from slotline.domains.availability.schemas import Suggestion, SuggestionQuery
from slotline.domains.availability.timeline import iterate_closures
from slotline.domains.context import RequestContext
from slotline.domains.schedules.policies import load_active_policy
from slotline.domains.schedules.queries import load_schedules

SUGGESTION_COUNT = 4
SEARCH_RADIUS = timedelta(days=31)


async def suggest_slots(
    context: RequestContext, resource_id: int, query: SuggestionQuery
) -> list[Suggestion]:
    policy = await load_active_policy(context.connection, resource_id)
    requested = Interval(query.start, query.end)
    if check_duration(policy, requested):
        return []

    earliest_start = _get_next_quarter_hour(context.now)
    target = _move_into_booking_period(policy, requested, earliest_start, context.now)
    window = Interval(
        max(earliest_start, target.start - SEARCH_RADIUS),
        min(MAX_TIME - MINUTE, target.end + SEARCH_RADIUS),
    )
    [schedule] = await load_schedules(
        context.connection, [(resource_id, policy.get_rule_window(window))]
    )
    schedule = schedule.exclude_pending(query.exclude_reservation_id, context.user.id)

    slots: list[Interval] = []
    for slot in _iterate_candidates(policy, schedule, window, target, context.now):
        if slot in slots:
            continue
        if not find_violation(policy, schedule, slot, user_id=context.user.id, now=context.now):
            slots.append(slot)
        if len(slots) == SUGGESTION_COUNT:
            break
    return [
        Suggestion(
            start=slot.start,
            end=slot.end,
            pending_overlap_count=schedule.count_pending_overlaps(slot),
        )
        for slot in sorted(slots, key=lambda slot: slot.start)
    ]


def _get_next_quarter_hour(now: datetime) -> datetime:
    # A slot that starts this minute would be in the past before the user saves it.
    return floor_to_minute(now) + (15 - now.minute % 15) * MINUTE


def _move_into_booking_period(
    policy: BookingPolicy, interval: Interval, earliest_start: datetime, now: datetime
) -> Interval:
    start = max(earliest_start, min(interval.start, policy.get_latest_start(now) or MAX_TIME))
    return Interval(start, start + (interval.end - interval.start))


def _iterate_candidates(
    policy: BookingPolicy, schedule: Schedule, window: Interval, target: Interval, now: datetime
) -> Iterator[Interval]:
    """Yield the slots with no pending request, nearest first, and then all slots."""
    closures = [interval for interval, _, _ in iterate_closures(policy, schedule, window, now)]
    unavailable = closures + list(schedule.list_blocking(policy))
    for obstacles in ([*unavailable, *schedule.pending], unavailable):
        slots = [slot for gap in list_gaps(window, obstacles) for slot in _fit_slots(gap, target)]
        yield from sorted(slots, key=lambda slot: abs(slot.start - target.start))


def _fit_slots(gap: Interval, target: Interval) -> list[Interval]:
    """Return the slot in `gap` that is nearest to `target`, and its adjacent slots."""
    duration = target.end - target.start
    last_start = gap.end - duration
    nearest_start = max(gap.start, min(target.start, last_start))
    steps = range(1 - SUGGESTION_COUNT, SUGGESTION_COUNT)
    starts = (nearest_start + step * duration for step in steps)
    return [
        Interval(start, start + duration) for start in starts if gap.start <= start <= last_start
    ]
