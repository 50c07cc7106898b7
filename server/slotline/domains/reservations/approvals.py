"""An administrator's queue of pending requests."""

from datetime import timedelta

from sqlalchemy import bindparam, distinct, func, select, tuple_

from slotline.booking.intervals import Interval
from slotline.booking.rules import find_approval_conflict
from slotline.booking.schedule import BookingPolicy, Schedule
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.pagination import PageQuery, split_page
from slotline.domains.availability.timeline import build_availability
from slotline.domains.context import RequestContext
from slotline.domains.reservations.queries import CURSOR_KEY, build_cursor_parameters
from slotline.domains.reservations.schemas import Approval, ApprovalPage, Reservation
from slotline.domains.reservations.statements import SELECT_RESERVATIONS, fetch_reservations
from slotline.domains.schedules.access import build_caller_parameters, filter_administered
from slotline.domains.schedules.policies import load_policies
from slotline.domains.schedules.queries import load_schedules
from slotline.models.reservations import IS_PENDING, ReservationRow

# Covers the local day of the start in any time zone, on a 25-hour day too.
DAY_BAR_MARGIN = timedelta(hours=26)

_IS_IN_QUEUE = IS_PENDING & filter_administered(ReservationRow.resource_id)
_SORT_COLUMNS = (ReservationRow.created_at, ReservationRow.id)
_SELECT_FIRST_PAGE = (
    SELECT_RESERVATIONS.where(_IS_IN_QUEUE).order_by(*_SORT_COLUMNS).limit(bindparam("limit"))
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(tuple_(*_SORT_COLUMNS) > CURSOR_KEY)
_COUNT_WAITING = select(
    func.count().filter(ReservationRow.series_id.is_(None))
    + func.count(distinct(ReservationRow.series_id))
).where(_IS_IN_QUEUE)


async def list_approvals(context: RequestContext, query: PageQuery) -> ApprovalPage:
    if context.user.role != "admin":
        raise ApiError(ErrorCode.FORBIDDEN)
    caller = build_caller_parameters(context.user)
    result = await context.connection.execute(
        _SELECT_FIRST_PAGE if query.cursor is None else _SELECT_NEXT_PAGE,
        {**caller, **build_cursor_parameters(query.cursor), "limit": query.limit + 1},
    )
    reservations, next_cursor = split_page(
        fetch_reservations(result), query.limit, lambda item: (item.created_at, item.id)
    )
    return ApprovalPage(
        items=await _build_approvals(context, reservations),
        next_cursor=next_cursor,
        waiting_count=(await context.connection.execute(_COUNT_WAITING, caller)).scalar_one(),
    )


async def _build_approvals(
    context: RequestContext, reservations: list[Reservation]
) -> list[Approval]:
    resource_ids = {item.resource_id for item in reservations}
    policies = {
        policy.resource_id: policy
        for policy in await load_policies(context.connection, resource_ids)
    }
    windows = []
    for item in reservations:
        window = _get_day_bar_window(item).extend_over(item.interval)
        windows.append((item.resource_id, window.pad(policies[item.resource_id].buffer)))
    schedules = await load_schedules(context.connection, windows)
    return [
        _build_approval(context, item, policies[item.resource_id], schedule)
        for item, schedule in zip(reservations, schedules, strict=True)
    ]


def _build_approval(
    context: RequestContext, reservation: Reservation, policy: BookingPolicy, schedule: Schedule
) -> Approval:
    others = schedule.exclude_pending(reservation.id, reservation.user_id)
    day_bar_window = _get_day_bar_window(reservation)
    return Approval(
        **dict(reservation),
        overlapping_pending_count=others.count_pending_overlaps(reservation.interval),
        conflict=find_approval_conflict(policy, schedule, reservation.interval),
        availability=build_availability(policy, schedule, day_bar_window, context.now),
    )


def _get_day_bar_window(reservation: Reservation) -> Interval:
    return Interval(reservation.start - DAY_BAR_MARGIN, reservation.start + DAY_BAR_MARGIN)
