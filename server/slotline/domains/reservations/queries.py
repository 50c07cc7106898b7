"""Reading reservations, limited to those that the caller may see."""

from datetime import datetime
from functools import lru_cache
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    BigInteger,
    DateTime,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    case,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.pagination import decode_cursor, split_page
from slotline.core.schema_types import Id, Timestamp
from slotline.domains.context import RequestContext
from slotline.domains.reservations.assessments import assess_for_caller
from slotline.domains.reservations.schemas import (
    Reservation,
    ReservationDetail,
    ReservationEvent,
    ReservationPage,
    ReservationQuery,
)
from slotline.domains.reservations.selects import (
    HAS_LISTED_ID,
    SELECT_VISIBLE,
    START_ORDER,
    AnySelect,
    fetch_reservations,
)
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.visibility import IS_INVOLVED
from slotline.domains.schedules.windows import WINDOW_END, WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationEventRow, ReservationRow

# The sort key of both reservation lists is a time and an id.
CURSOR_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)),
    bindparam("cursor_id", type_=BigInteger),
)
_CURSOR_TYPE: TypeAdapter[tuple[datetime, int]] = TypeAdapter(tuple[Timestamp, Id])

_SELECT_RESERVATION = SELECT_VISIBLE.where(ReservationRow.id == bindparam("reservation_id"))


def _select_history(reason: SQLColumnExpression[str | None]) -> AnySelect:
    return (
        select(
            ReservationEventRow.type,
            ReservationEventRow.actor_id,
            UserRow.display_name.label("actor_display_name"),
            ReservationEventRow.occurred_at,
            ReservationEventRow.start_at.label("start"),
            ReservationEventRow.end_at.label("end"),
            reason.label("reason"),
        )
        .join_from(ReservationEventRow, ReservationRow)
        .outerjoin(UserRow, UserRow.id == ReservationEventRow.actor_id)
        .where(ReservationEventRow.reservation_id == bindparam("reservation_id"))
        .order_by(ReservationEventRow.id)
    )


_SELECT_HISTORY = _select_history(ReservationEventRow.reason)
# A reservation that was ended early stays visible to all, but the reason is for its owner.
_SELECT_VISIBLE_HISTORY = _select_history(case((IS_INVOLVED, ReservationEventRow.reason)))


async def get_reservation(context: RequestContext, reservation_id: int) -> ReservationDetail:
    reservation = await load_visible_reservation(context, reservation_id)
    [assessed] = await assess_for_caller(context, [reservation])
    parameters = {"reservation_id": reservation_id, **build_caller_parameters(context.user)}
    history = fetch_dicts(await context.connection.execute(_SELECT_VISIBLE_HISTORY, parameters))
    return ReservationDetail.model_validate({**dict(assessed), "history": history})


async def load_visible_reservation(context: RequestContext, reservation_id: int) -> Reservation:
    parameters = {"reservation_id": reservation_id, **build_caller_parameters(context.user)}
    rows = fetch_reservations(await context.connection.execute(_SELECT_RESERVATION, parameters))
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    return rows[0]


async def load_history(connection: AsyncConnection, reservation_id: int) -> list[ReservationEvent]:
    """Return the history with every reason, for the operator."""
    result = await connection.execute(_SELECT_HISTORY, {"reservation_id": reservation_id})
    return [ReservationEvent.model_validate(row) for row in fetch_dicts(result)]


async def list_reservations(context: RequestContext, query: ReservationQuery) -> ReservationPage:
    filters = {
        "reservation_ids": query.id or None,
        "window_start": query.window_start,
        "window_end": query.window_end,
        "resource_id": query.resource_id,
        "owner_id": context.user.id if query.mine else None,
        "statuses": query.status or None,
        **build_cursor_parameters(query.cursor),
    }
    filter_names = frozenset(name for name, value in filters.items() if value is not None)
    statement = _build_list_statement(filter_names, descending=query.order == "desc")
    result = await context.connection.execute(
        statement,
        {**filters, **build_caller_parameters(context.user), "limit": query.limit + 1},
    )
    items, next_cursor = split_page(
        fetch_reservations(result), query.limit, lambda item: (item.start, item.id)
    )
    return ReservationPage(items=items, next_cursor=next_cursor)


def build_cursor_parameters(cursor: str | None) -> dict[str, Any]:
    """Return the values of CURSOR_KEY, or nothing for the first page."""
    if cursor is None:
        return {}
    cursor_time, cursor_id = decode_cursor(cursor, _CURSOR_TYPE)
    return {"cursor_time": cursor_time, "cursor_id": cursor_id}


@lru_cache(maxsize=256)
def _build_list_statement(filter_names: frozenset[str], *, descending: bool) -> AnySelect:
    """Build one statement for each combination of filters, so that each has its own plan."""
    resource_id = bindparam("resource_id", type_=BigInteger)
    sort_key = tuple_(*START_ORDER)
    conditions = {
        "reservation_ids": HAS_LISTED_ID,
        "window_start": filter_ends_after(
            WINDOW_START, resource_id if "resource_id" in filter_names else None
        ),
        "window_end": ReservationRow.start_at < WINDOW_END,
        "resource_id": ReservationRow.resource_id == resource_id,
        "owner_id": ReservationRow.user_id == bindparam("owner_id"),
        "statuses": ReservationRow.status == any_(bindparam("statuses", type_=ARRAY(Text))),
        "cursor_id": sort_key < CURSOR_KEY if descending else sort_key > CURSOR_KEY,
    }
    return (
        SELECT_VISIBLE.where(*(conditions[name] for name in conditions if name in filter_names))
        .order_by(*(column.desc() if descending else column for column in START_ORDER))
        .limit(bindparam("limit"))
    )
