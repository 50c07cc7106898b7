"""The SQL that reads and writes reservations. Each write also records its history event."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    FromClause,
    Insert,
    Result,
    Select,
    Text,
    Update,
    any_,
    bindparam,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

from slotline.booking.intervals import Interval
from slotline.core.database import Transaction, fetch_dicts
from slotline.domains.context import WriteContext
from slotline.domains.reservations.schemas import Reservation, ReservationCreate, ReservationUpdate
from slotline.domains.schedules.access import filter_administered
from slotline.models.accounts import UserRow
from slotline.models.base import bind_array
from slotline.models.reservations import (
    IS_PENDING_OR_APPROVED,
    FinalStatus,
    ReservationEventRow,
    ReservationRow,
)
from slotline.models.resources import ResourceRow

AnySelect = Select[*tuple[Any, ...]]

_RESERVATION_LIST = TypeAdapter(list[Reservation])
_TIMESTAMP = DateTime(timezone=True)
_NOW = bindparam("now", type_=_TIMESTAMP)
_ACTOR_ID = bindparam("event_actor_id", type_=BigInteger)
_REASON = bindparam("event_reason", type_=Text)


def _select_reservations(source: FromClause) -> AnySelect:
    """Select the fields of the Reservation schema from the table, or from a write's result."""
    row = source.c
    columns: dict[str, ColumnElement[Any] | AnySelect] = {
        **dict(row.items()),
        "start": row.start_at,
        "end": row.end_at,
        "resource_name": select(ResourceRow.name).where(ResourceRow.id == row.resource_id),
        "user_display_name": select(UserRow.display_name).where(UserRow.id == row.user_id),
    }
    return select(*(columns[name].label(name) for name in Reservation.model_fields))


def _record_event(write: Insert | Update) -> AnySelect:
    """Return one statement that runs `write`, records an event for each row, and selects them."""
    written = write.returning(*ReservationRow.__table__.columns).cte("written")
    event_values = {
        "reservation_id": written.c.id,
        "type": bindparam("event_type", type_=Text),
        "actor_id": _ACTOR_ID,
        "occurred_at": _NOW,
        "start_at": written.c.start_at,
        "end_at": written.c.end_at,
        "reason": _REASON,
    }
    events = insert(ReservationEventRow).from_select(
        list(event_values), select(*event_values.values())
    )
    return _select_reservations(written).add_cte(events.cte("events")).order_by("start", "id")


SELECT_RESERVATIONS = _select_reservations(ReservationRow.__table__)
# Execute with build_caller_parameters.
IS_VISIBLE = (
    IS_PENDING_OR_APPROVED
    | (ReservationRow.user_id == bindparam("caller_id"))
    | filter_administered(ReservationRow.resource_id)
)


_NEW_VALUES = {
    "resource_id": bindparam("new_resource_id", type_=BigInteger),
    "user_id": _ACTOR_ID,
    "series_id": bindparam("new_series_id", type_=BigInteger),
    "start_at": func.unnest(bind_array("starts", _TIMESTAMP)),
    "end_at": func.unnest(bind_array("ends", _TIMESTAMP)),
    "description": bindparam("new_description", type_=Text),
    "created_at": _NOW,
    "updated_at": _NOW,
}
_INSERT = _record_event(
    insert(ReservationRow).from_select(list(_NEW_VALUES), select(*_NEW_VALUES.values()))
)

_UPDATE = (
    update(ReservationRow)
    .where(ReservationRow.id == any_(bindparam("reservation_ids", type_=ARRAY(BigInteger))))
    .values(version=ReservationRow.version + 1, updated_at=_NOW)
)
_EDIT = _record_event(
    _UPDATE.values(
        start_at=bindparam("new_start"),
        end_at=bindparam("new_end"),
        description=bindparam("new_description"),
    )
)
_REVIEW = _UPDATE.values(reviewed_by=_ACTOR_ID, reviewed_at=_NOW)
_SET_STATUS = {
    "approved": _record_event(_REVIEW.values(status="approved")),
    "rejected": _record_event(_REVIEW.values(status="rejected", reject_reason=_REASON)),
    "cancelled": _record_event(_UPDATE.values(status="cancelled")),
}


def fetch_reservations(result: Result[*tuple[Any, ...]]) -> list[Reservation]:
    return _RESERVATION_LIST.validate_python(fetch_dicts(result), by_alias=False, by_name=True)


async def insert_reservations(
    context: WriteContext,
    request: ReservationCreate,
    intervals: Sequence[Interval],
    series_id: int | None = None,
) -> list[Reservation]:
    parameters = {
        "new_resource_id": request.resource_id,
        "new_series_id": series_id,
        "new_description": request.description,
        "starts": [interval.start for interval in intervals],
        "ends": [interval.end for interval in intervals],
        **_build_event_parameters("requested", context.user.id, context.now),
    }
    return fetch_reservations(await context.connection.execute(_INSERT, parameters))


async def update_reservation(
    context: WriteContext, reservation_id: int, changes: ReservationUpdate
) -> Reservation:
    parameters = {
        "reservation_ids": [reservation_id],
        "new_start": changes.start,
        "new_end": changes.end,
        "new_description": changes.description,
        **_build_event_parameters("edited", context.user.id, context.now),
    }
    return fetch_reservations(await context.connection.execute(_EDIT, parameters))[0]


async def set_status(
    connection: Transaction,
    reservation_ids: list[int],
    status: FinalStatus,
    *,
    actor_id: int | None,
    now: datetime,
    reason: str | None = None,
) -> list[Reservation]:
    parameters = {
        "reservation_ids": reservation_ids,
        **_build_event_parameters(status, actor_id, now, reason),
    }
    return fetch_reservations(await connection.execute(_SET_STATUS[status], parameters))


def _build_event_parameters(
    event_type: str, actor_id: int | None, now: datetime, reason: str | None = None
) -> dict[str, Any]:
    return {
        "event_type": event_type,
        "event_actor_id": actor_id,
        "event_reason": reason,
        "now": now,
    }
