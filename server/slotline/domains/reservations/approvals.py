"""An administrator's queue of pending requests."""

from sqlalchemy import bindparam, distinct, exists, func, select, tuple_, union
from sqlalchemy.orm import aliased

from slotline.booking.rules import LOCAL_DAY_MARGIN
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.pagination import split_page
from slotline.domains.availability.timeline import build_timeline
from slotline.domains.context import RequestContext
from slotline.domains.reservations.assessments import assess_requests, get_day_bar_window
from slotline.domains.reservations.changes import load_changed_reservations
from slotline.domains.reservations.queries import CURSOR_KEY, build_cursor_parameters
from slotline.domains.reservations.schemas import (
    Approval,
    ApprovalPage,
    ApprovalQuery,
    Reservation,
)
from slotline.domains.reservations.selects import SELECT_RESERVATIONS, fetch_reservations
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.requesters import load_group_names
from slotline.domains.schedules.visibility import IS_ADMINISTERED
from slotline.models.filters import filter_by_id_parameter
from slotline.models.reservations import IS_PENDING, ReservationEventRow, ReservationRow

# Each item carries a day bar, so a page ends early when the days are crowded.
MAX_PAGE_BYTES = 250_000

_IS_IN_QUEUE = IS_PENDING & IS_ADMINISTERED
_SORT_COLUMNS = (ReservationRow.created_at, ReservationRow.id)
_SELECT_FIRST_PAGE = (
    SELECT_RESERVATIONS.where(_IS_IN_QUEUE).order_by(*_SORT_COLUMNS).limit(bindparam("limit"))
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(tuple_(*_SORT_COLUMNS) > CURSOR_KEY)
_COUNT_WAITING = select(
    func.count().filter(ReservationRow.series_id.is_(None))
    + func.count(distinct(ReservationRow.series_id))
).where(_IS_IN_QUEUE)

_changed = aliased(ReservationRow)
_IS_CHANGED = filter_by_id_parameter(_changed.id, "changed_ids")
# The history holds the times before an edit. A row that direct SQL inserted has no history.
_CHANGED_TIMES = union(
    select(_changed.resource_id, _changed.start_at, _changed.end_at).where(_IS_CHANGED),
    select(_changed.resource_id, ReservationEventRow.start_at, ReservationEventRow.end_at)
    .join_from(_changed, ReservationEventRow)
    .where(_IS_CHANGED),
).subquery("changed_times")
_IS_NEAR_CHANGE = exists().where(
    _CHANGED_TIMES.c.resource_id == ReservationRow.resource_id,
    _CHANGED_TIMES.c.start_at - LOCAL_DAY_MARGIN < ReservationRow.end_at,
    _CHANGED_TIMES.c.end_at + LOCAL_DAY_MARGIN > ReservationRow.start_at,
)


async def list_approvals(context: RequestContext, query: ApprovalQuery) -> ApprovalPage:
    if context.user.role != "admin":
        raise ApiError(ErrorCode.FORBIDDEN)
    statement = _SELECT_FIRST_PAGE if query.cursor is None else _SELECT_NEXT_PAGE
    if query.id:
        statement = statement.where(ReservationRow.id.in_(query.id))
    if query.changed_id:
        statement = statement.where(_IS_NEAR_CHANGE)
    changed_reservations = await load_changed_reservations(context, query)

    caller = build_caller_parameters(context.user)
    parameters = {"changed_ids": query.changed_id, "limit": query.limit + 1}
    result = await context.connection.execute(
        statement, {**caller, **build_cursor_parameters(query.cursor), **parameters}
    )
    requests = fetch_reservations(result)
    items = await _build_approvals(context, requests[: query.limit])
    _, next_cursor = split_page(requests, len(items), lambda item: (item.created_at, item.id))
    return ApprovalPage(
        items=items,
        next_cursor=next_cursor,
        waiting_count=(await context.connection.execute(_COUNT_WAITING, caller)).scalar_one(),
        changed_reservations=changed_reservations,
    )


async def _build_approvals(context: RequestContext, requests: list[Reservation]) -> list[Approval]:
    """Describe as many of `requests` as fit in MAX_PAGE_BYTES, and at least the first."""
    assessments = await assess_requests(context.connection, requests)
    group_names = await load_group_names(context.connection, {item.user_id for item in requests})
    approvals: list[Approval] = []
    byte_count = 0
    for request, policy, schedule in (assessments[item.id] for item in requests):
        approval = Approval(
            **dict(request),
            user_groups=group_names[request.user_id],
            availability=build_timeline(policy, schedule, get_day_bar_window(request), context.now),
        )
        byte_count += len(approval.model_dump_json().encode())
        if approvals and byte_count > MAX_PAGE_BYTES:
            break
        approvals.append(approval)
    return approvals
