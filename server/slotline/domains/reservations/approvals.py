"""An administrator's queue of pending requests."""

from sqlalchemy import bindparam, distinct, func, select, tuple_

from slotline.core.errors import ApiError, ErrorCode
from slotline.core.pagination import split_page
from slotline.domains.availability.timeline import build_timeline
from slotline.domains.context import RequestContext
from slotline.domains.reservations.assessments import assess_requests, get_day_bar_window
from slotline.domains.reservations.queries import CURSOR_KEY, build_cursor_parameters
from slotline.domains.reservations.schemas import Approval, ApprovalPage, ApprovalQuery, Reservation
from slotline.domains.reservations.selects import SELECT_RESERVATIONS, fetch_reservations
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.requesters import load_group_names
from slotline.domains.schedules.visibility import IS_ADMINISTERED
from slotline.models.reservations import IS_PENDING, ReservationRow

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


async def list_approvals(context: RequestContext, query: ApprovalQuery) -> ApprovalPage:
    if context.user.role != "admin":
        raise ApiError(ErrorCode.FORBIDDEN)
    caller = build_caller_parameters(context.user)
    statement = _SELECT_FIRST_PAGE if query.cursor is None else _SELECT_NEXT_PAGE
    result = await context.connection.execute(
        statement.where(ReservationRow.id.in_(query.id)) if query.id else statement,
        {**caller, **build_cursor_parameters(query.cursor), "limit": query.limit + 1},
    )
    requests = fetch_reservations(result)
    items = await _build_approvals(context, requests[: query.limit])
    _, next_cursor = split_page(requests, len(items), lambda item: (item.created_at, item.id))
    return ApprovalPage(
        items=items,
        next_cursor=next_cursor,
        waiting_count=(await context.connection.execute(_COUNT_WAITING, caller)).scalar_one(),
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
