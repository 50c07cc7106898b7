"""Other times to offer when the requested one is refused."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from slotline.booking.intervals import MINUTE, Interval
from slotline.booking.rules import check_allowed_groups, check_duration, find_violation
from slotline.booking.schedule import BookingPolicy, Schedule
from slotline.booking.suggestions import select_slots
from slotline.core.clock import floor_to_minute
from slotline.core.schema_types import MAX_TIME
from slotline.domains.availability.schemas import Suggestion, SuggestionQuery
from slotline.domains.availability.timeline import iterate_closures
from slotline.domains.context import RequestContext
from slotline.domains.schedules.policies import load_active_policy
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.requesters import resolve_requester

SEARCH_RADIUS = timedelta(days=31)


async def suggest_slots(
    context: RequestContext, resource_id: int, query: SuggestionQuery
) -> list[Suggestion]:
    now = context.now
    policy = await load_active_policy(context.connection, resource_id)
    requester = await resolve_requester(context, policy, query.owner_id)
    requested = Interval(query.start, query.end)
    if check_allowed_groups(policy, requester) or check_duration(policy, requested):
        return []

    earliest_start = _get_next_quarter_hour(now)
    target = _move_into_booking_period(policy, requested, earliest_start, now)
    window = Interval(
        max(earliest_start, target.start - SEARCH_RADIUS),
        min(MAX_TIME - MINUTE, target.end + SEARCH_RADIUS),
    )
    [loaded_schedule] = await load_schedules(
        context.connection, [(resource_id, policy.get_rule_window(window))]
    )
    schedule = loaded_schedule.exclude_pending(query.exclude_reservation_id, requester.id)

    closures = [interval for interval, _, _ in iterate_closures(policy, schedule, window, now)]
    slots = select_slots(
        target,
        window,
        ZoneInfo(query.time_zone) if query.time_zone else policy.organisation.time_zone,
        unavailable=[*closures, *schedule.list_blocking(policy)],
        contested=[booking.pad(policy.buffer) for booking in schedule.pending],
        is_bookable=lambda slot: not find_violation(policy, schedule, slot, requester, now),
    )
    return [build_suggestion(slot, schedule) for slot in slots]


def build_suggestion(slot: Interval, schedule: Schedule) -> Suggestion:
    overlap_count = schedule.count_pending_overlaps(slot)
    return Suggestion(start=slot.start, end=slot.end, pending_overlap_count=overlap_count)


def _get_next_quarter_hour(now: datetime) -> datetime:
    # A slot that starts this minute would be in the past before the user saves it.
    return floor_to_minute(now) + (15 - now.minute % 15) * MINUTE


def _move_into_booking_period(
    policy: BookingPolicy, interval: Interval, earliest_start: datetime, now: datetime
) -> Interval:
    start = max(earliest_start, min(interval.start, policy.get_latest_start(now) or MAX_TIME))
    return Interval(start, start + (interval.end - interval.start))
