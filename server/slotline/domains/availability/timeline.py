"""Turns a schedule into the intervals that a day bar draws."""

from collections.abc import Iterator
from datetime import datetime
from operator import itemgetter

from slotline.booking.intervals import Interval
from slotline.booking.local_time import list_closed_hours
from slotline.booking.schedule import Booking, BookingPolicy, Schedule
from slotline.domains.availability.schemas import (
    ClosedInterval,
    ClosedKind,
    ReservedInterval,
    Timeline,
)


def build_timeline(
    policy: BookingPolicy, schedule: Schedule, window: Interval, now: datetime
) -> Timeline:
    """Describe `window`. `schedule` must cover it, padded by the policy's buffer."""
    return Timeline(
        resource_id=policy.resource_id,
        approved=_list_reserved_intervals(schedule.approved, window),
        pending=_list_reserved_intervals(schedule.pending, window),
        closed=list_closed_intervals(policy, schedule, window, now),
    )


def list_closed_intervals(
    policy: BookingPolicy, schedule: Schedule, window: Interval, now: datetime
) -> list[ClosedInterval]:
    closed = [
        ClosedInterval(start=interval.start, end=interval.end, kind=kind, reason=reason)
        for interval, kind, reason in iterate_closures(policy, schedule, window, now)
        if interval.overlaps(window)
    ]
    return sorted(closed, key=itemgetter("start"))


def iterate_closures(
    policy: BookingPolicy, schedule: Schedule, window: Interval, now: datetime
) -> Iterator[tuple[Interval, ClosedKind, str | None]]:
    """Yield (interval, kind, reason) for all that the rules exclude besides the bookings."""
    zone = policy.organisation.time_zone
    for interval in list_closed_hours(policy.opening_periods, zone, window):
        yield interval, "hours", None
    for blackout in schedule.blackouts:
        yield blackout, "blackout", blackout.reason
    if buffer := policy.buffer:
        for booking in schedule.list_blocking(policy):
            yield Interval(booking.start - buffer, booking.start), "buffer", None
            yield Interval(booking.end, booking.end + buffer), "buffer", None
    latest_start = policy.get_latest_start(now)
    if latest_start is not None and latest_start < window.end:
        yield Interval(max(latest_start, window.start), window.end), "advance_limit", None


def _list_reserved_intervals(bookings: list[Booking], window: Interval) -> list[ReservedInterval]:
    return [
        ReservedInterval(reservation_id=item.reservation_id, start=item.start, end=item.end)
        for item in bookings
        if item.overlaps(window)
    ]
