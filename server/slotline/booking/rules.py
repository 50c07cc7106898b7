"""Every booking rule. Create, edit, series, search, suggestions and approve all use these."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple

from pydantic_core import to_jsonable_python

from slotline.booking.intervals import Interval, list_gaps, merge_intervals
from slotline.booking.local_time import list_closed_hours, list_weeks
from slotline.booking.schedule import Booking, BookingPolicy, Requester, Schedule
from slotline.core.clock import floor_to_minute
from slotline.core.errors import FieldError, FieldErrorCode, InvalidFieldError

# Covers the local day of a moment in any time zone, on a 25-hour day too.
LOCAL_DAY_MARGIN = timedelta(hours=26)


class Violation(NamedTuple):
    field: str
    error: FieldError

    def build_exception(self) -> InvalidFieldError:
        return InvalidFieldError(self.field, self.error.code, self.error.message, self.error.params)


def find_violation(
    policy: BookingPolicy,
    schedule: Schedule,
    interval: Interval,
    requester: Requester,
    now: datetime,
) -> Violation | None:
    """Return the first rule that forbids `requester` to request `interval`."""
    return (
        check_allowed_groups(policy, requester)
        or check_not_past(interval, now)
        or check_duration(policy, interval)
        or _check_advance_limit(policy, interval, now)
        or _check_opening_hours(policy, interval)
        or _check_blackouts(schedule, interval)
        or _check_approved_overlap(schedule, interval)
        or _check_pending_overlap(policy, schedule, interval)
        or _check_buffer(policy, schedule.list_blocking(policy), interval, requester.id)
        or _check_quota(policy, schedule, interval, requester.id)
    )


def find_approval_conflict(
    policy: BookingPolicy, schedule: Schedule, interval: Interval, owner_id: int
) -> FieldError | None:
    """Return what forbids approving `interval`. The other rules apply only when requesting."""
    violation = (
        _check_approved_overlap(schedule, interval)
        or _check_blackouts(schedule, interval)
        or _check_buffer(policy, schedule.approved, interval, owner_id)
    )
    return violation.error if violation else None


def check_allowed_groups(policy: BookingPolicy, requester: Requester) -> Violation | None:
    groups = policy.allowed_groups
    if not groups or not requester.group_names.isdisjoint(groups):
        return None
    message = f"Only members of these groups can reserve this resource: {', '.join(groups)}"
    return _build_violation(
        "resourceId", FieldErrorCode.NOT_IN_ALLOWED_GROUP, message, groups=groups
    )


def check_order(interval: Interval) -> Violation | None:
    if interval.end > interval.start:
        return None
    return _build_violation(
        "end", FieldErrorCode.NOT_AFTER_START, "The end must be after the start"
    )


def check_duration(policy: BookingPolicy, interval: Interval) -> Violation | None:
    if violation := check_order(interval):
        return violation
    minimum, maximum = policy.organisation.min_minutes, policy.max_booking_minutes
    if interval.minutes < minimum:
        message = f"A reservation lasts at least {minimum} minutes"
        return _build_violation(
            "end", FieldErrorCode.DURATION_BELOW_MINIMUM, message, minMinutes=minimum
        )
    if interval.minutes > maximum:
        message = f"This resource can be reserved for at most {maximum} minutes"
        return _build_violation(
            "end", FieldErrorCode.DURATION_ABOVE_MAXIMUM, message, maxMinutes=maximum
        )
    return None


def check_not_past(interval: Interval, now: datetime) -> Violation | None:
    if interval.start >= floor_to_minute(now):
        return None
    return _build_violation("start", FieldErrorCode.IN_PAST, "The start is in the past")


def _check_advance_limit(
    policy: BookingPolicy, interval: Interval, now: datetime
) -> Violation | None:
    latest_start = policy.get_latest_start(now)
    if latest_start is None or interval.start <= latest_start:
        return None
    days = policy.max_advance_days
    message = f"This resource can be reserved at most {days} days ahead"
    return _build_violation("start", FieldErrorCode.TOO_FAR_AHEAD, message, maxAdvanceDays=days)


def _check_opening_hours(policy: BookingPolicy, interval: Interval) -> Violation | None:
    zone = policy.organisation.time_zone
    closed_intervals = list_closed_hours(policy.opening_periods, zone, interval)
    if not closed_intervals:
        return None
    closed_start = closed_intervals[0].start
    nearby = Interval(closed_start, closed_start).pad(LOCAL_DAY_MARGIN)
    weekday = closed_start.astimezone(zone).isoweekday()
    hours = [
        period.format_hours() for period in policy.opening_periods if period.weekday == weekday
    ]
    hours_text = ", ".join(f"{item.opens_at}–{item.closes_at}" for item in hours)
    return _build_violation(
        "start",
        FieldErrorCode.OUTSIDE_OPENING_HOURS,
        f"Outside opening hours ({hours_text or 'closed all day'}, {zone.key})",
        timeZone=zone.key,
        hours=hours,
        start=closed_start,
        openIntervals=list_gaps(nearby, list_closed_hours(policy.opening_periods, zone, nearby)),
    )


def _check_blackouts(schedule: Schedule, interval: Interval) -> Violation | None:
    blackout = next(filter(interval.overlaps, schedule.blackouts), None)
    if blackout is None:
        return None
    return _build_violation(
        "start",
        FieldErrorCode.IN_BLACKOUT,
        f"The resource is closed at this time: {blackout.reason}",
        reason=blackout.reason,
        start=blackout.start,
        end=blackout.end,
    )


def _check_approved_overlap(schedule: Schedule, interval: Interval) -> Violation | None:
    if not any(map(interval.overlaps, schedule.approved)):
        return None
    return _build_violation(
        "start", FieldErrorCode.OVERLAPS_APPROVED, "Overlaps an approved reservation"
    )


def _check_pending_overlap(
    policy: BookingPolicy, schedule: Schedule, interval: Interval
) -> Violation | None:
    if policy.organisation.allow_overlap_pending or not schedule.count_pending_overlaps(interval):
        return None
    return _build_violation(
        "start", FieldErrorCode.OVERLAPS_PENDING, "Overlaps a pending reservation"
    )


def _check_buffer(
    policy: BookingPolicy, bookings: list[Booking], interval: Interval, owner_id: int
) -> Violation | None:
    minutes = policy.buffer_minutes
    if minutes == 0:
        return None
    neighbours = list(filter(interval.pad(policy.buffer).overlaps, bookings))
    if policy.allows_extension:
        neighbours = _exclude_own_run(neighbours, interval, owner_id)
    if not neighbours:
        return None
    message = f"This resource needs {minutes} minutes between reservations"
    return _build_violation("start", FieldErrorCode.BUFFER_CONFLICT, message, bufferMinutes=minutes)


def _exclude_own_run(bookings: list[Booking], interval: Interval, owner_id: int) -> list[Booking]:
    """Drop the owner's bookings that adjoin `interval`, directly or through one another."""
    own_bookings = [booking for booking in bookings if booking.user_id == owner_id]
    [run] = filter(interval.overlaps, merge_intervals([interval, *own_bookings]))
    return [item for item in bookings if item.user_id != owner_id or not item.overlaps(run)]


def _check_quota(
    policy: BookingPolicy, schedule: Schedule, interval: Interval, user_id: int
) -> Violation | None:
    quota = policy.weekly_quota_minutes
    if quota is None:
        return None
    for week in list_weeks(policy.organisation.time_zone, interval):
        remaining = schedule.count_remaining_minutes(quota, week, user_id)
        if week.count_shared_minutes(interval) > remaining:
            return _build_violation(
                "end",
                FieldErrorCode.QUOTA_EXCEEDED,
                f"The weekly quota is {quota} minutes, and {remaining} remain in that week",
                quotaMinutes=quota,
                remainingMinutes=remaining,
            )
    return None


def _build_violation(field: str, code: FieldErrorCode, message: str, **params: Any) -> Violation:
    json_params = to_jsonable_python(params)
    return Violation(field, FieldError(code=code, message=message, params=json_params))
