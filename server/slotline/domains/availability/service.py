from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select

from slotline.booking.intervals import Interval
from slotline.booking.local_time import list_weeks
from slotline.booking.schedule import Booking, BookingPolicy, Schedule
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.availability.schemas import (
    Availability,
    AvailabilityQuery,
    LabelledInterval,
    QuotaWeek,
)
from slotline.domains.availability.timeline import list_closed_intervals
from slotline.domains.context import RequestContext
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.policies import load_active_policy, load_policies
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.visibility import READABLE_DESCRIPTION
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_id_parameter
from slotline.models.reservations import ReservationRow

MAX_DAYS_FOR_ALL_RESOURCES = 32
MAX_DAYS_FOR_ONE_RESOURCE = 366

_SELECT_LABELS = (
    select(ReservationRow.id, UserRow.display_name, READABLE_DESCRIPTION)
    .join_from(ReservationRow, UserRow, UserRow.id == ReservationRow.user_id)
    .where(filter_by_id_parameter(ReservationRow.id, "reservation_ids"))
)


class _Label(NamedTuple):
    user_display_name: str
    description: str | None


async def list_availability(
    context: RequestContext, query: AvailabilityQuery
) -> list[Availability]:
    window = Interval(query.window_start, query.window_end)
    if query.resource_id is None:
        _check_window(window, MAX_DAYS_FOR_ALL_RESOURCES)
        policies = await load_policies(context.connection)
    else:
        _check_window(window, MAX_DAYS_FOR_ONE_RESOURCE)
        policies = [await load_active_policy(context.connection, query.resource_id)]
    schedules = await load_schedules(
        context.connection,
        [(policy.resource_id, policy.get_rule_window(window)) for policy in policies],
    )
    labels = await _load_labels(context, schedules, window)
    return [
        Availability(
            resource_id=policy.resource_id,
            approved=_label_bookings(schedule.approved, labels),
            pending=_label_bookings(schedule.pending, labels),
            closed=list_closed_intervals(policy, schedule, window, context.now),
            quota_weeks=_list_quota_weeks(policy, schedule, window, context.user.id),
        )
        for policy, schedule in zip(policies, schedules, strict=True)
    ]


def _check_window(window: Interval, max_days: int) -> None:
    if window.end <= window.start:
        raise InvalidFieldError("to", FieldErrorCode.NOT_AFTER_START, "`to` must be after `from`")
    if window.end - window.start > timedelta(days=max_days):
        raise InvalidFieldError(
            "to",
            FieldErrorCode.RANGE_TOO_LONG,
            f"The range may span at most {max_days} days",
            {"maxDays": max_days},
        )


async def _load_labels(
    context: RequestContext, schedules: list[Schedule], window: Interval
) -> dict[int, _Label]:
    """Return the label of each booking in `window`, by reservation id."""
    reservation_ids = [
        booking.reservation_id
        for schedule in schedules
        for booking in filter(window.overlaps, schedule.approved + schedule.pending)
    ]
    rows = await context.connection.execute(
        _SELECT_LABELS,
        {"reservation_ids": reservation_ids, **build_caller_parameters(context.user)},
    )
    return {row_id: _Label(name, description) for row_id, name, description in rows}


def _label_bookings(bookings: list[Booking], labels: dict[int, _Label]) -> list[LabelledInterval]:
    return [
        LabelledInterval(
            reservation_id=booking.reservation_id,
            start=booking.start,
            end=booking.end,
            user_id=booking.user_id,
            user_display_name=label.user_display_name,
            description=label.description,
        )
        for booking in bookings
        if (label := labels.get(booking.reservation_id))
    ]


def _list_quota_weeks(
    policy: BookingPolicy, schedule: Schedule, window: Interval, user_id: int
) -> list[QuotaWeek]:
    quota_minutes = policy.weekly_quota_minutes
    if quota_minutes is None:
        return []
    return [
        QuotaWeek(
            start=week.start,
            end=week.end,
            remaining_minutes=schedule.count_remaining_minutes(quota_minutes, week, user_id),
        )
        for week in list_weeks(policy.organisation.time_zone, window)
    ]
