"""The SQL that writes reservations. Each write also records and publishes its event."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any

from asyncpg import ExclusionViolationError
from sqlalchemy import (
    BigInteger,
    Boolean,
    DateTime,
    FromClause,
    Insert,
    ScalarSelect,
    Text,
    Update,
    bindparam,
    case,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.exc import IntegrityError

from slotline.booking.intervals import Interval
from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.events import build_notify_call
from slotline.core.pagination import MAX_PAGE_SIZE
from slotline.domains.context import WriteContext
from slotline.domains.reservations.schemas import Reservation, ReservationCreate, ReservationUpdate
from slotline.domains.reservations.selects import (
    HAS_LISTED_ID,
    AnySelect,
    fetch_reservations,
    select_reservations,
)
from slotline.domains.reservations.transition_table import ACTOR_ID, NOW, REASON, Transition
from slotline.models.accounts import UserRow
from slotline.models.base import bind_array
from slotline.models.reservations import EventType, ReservationEventRow, ReservationRow

_TIMESTAMP = DateTime(timezone=True)


def _record_event(write: Insert | Update) -> AnySelect:
    """Return one statement that runs `write`, records an event for each row, and selects them."""
    written = write.returning(*ReservationRow.__table__.columns).cte("written")
    event_values = {
        "reservation_id": written.c.id,
        "type": bindparam("event_type", type_=Text),
        "actor_id": ACTOR_ID,
        "occurred_at": NOW,
        "start_at": written.c.start_at,
        "end_at": written.c.end_at,
        "reason": REASON,
    }
    events = insert(ReservationEventRow).from_select(
        list(event_values), select(*event_values.values())
    )
    return (
        select_reservations(written)
        .add_columns(_publish_changes(written))
        .add_cte(events.cte("events"))
        .order_by("start", "id")
    )


def _publish_changes(written: FromClause) -> ScalarSelect[int]:
    """Return a column that publishes one event for each resource, with its ids unless many."""
    notify_call = build_notify_call(
        "reservations_changed",
        resourceId=written.c.resource_id,
        reservationIds=case((func.count() <= MAX_PAGE_SIZE, func.array_agg(written.c.id))),
    )
    published = select(notify_call).group_by(written.c.resource_id).cte("published")
    # PostgreSQL runs a SELECT in a WITH clause only if something reads it.
    return select(func.count()).select_from(published).scalar_subquery()


_NEW_VALUES = {
    "resource_id": bindparam("new_resource_id", type_=BigInteger),
    "user_id": UserRow.id,
    "series_id": bindparam("new_series_id", type_=BigInteger),
    "start_at": func.unnest(bind_array("starts", _TIMESTAMP)),
    "end_at": func.unnest(bind_array("ends", _TIMESTAMP)),
    "description": bindparam("new_description", type_=Text),
    "description_shared": bindparam("new_description_shared", type_=Boolean),
    "checked_in_at": bindparam("new_checked_in_at", type_=_TIMESTAMP),
    "created_at": NOW,
    "updated_at": NOW,
}
_INSERT = _record_event(
    insert(ReservationRow).from_select(
        list(_NEW_VALUES),
        select(*_NEW_VALUES.values()).where(UserRow.id == bindparam("owner_id"), UserRow.active),
    )
)
_UPDATE = (
    update(ReservationRow)
    .where(HAS_LISTED_ID)
    .values(version=ReservationRow.version + 1, updated_at=NOW)
)
_EDIT = _record_event(
    _UPDATE.values(
        start_at=bindparam("new_start"),
        end_at=bindparam("new_end"),
        description=bindparam("new_description"),
        description_shared=bindparam("new_description_shared"),
        checked_in_at=None,
    )
)


@cache
def _build_transition_statement(transition: Transition) -> AnySelect:
    return _record_event(_UPDATE.values(status=transition.target, **transition.columns))


async def insert_reservations(
    context: WriteContext,
    request: ReservationCreate,
    intervals: Sequence[Interval],
    *,
    series_id: int | None,
    checked_in_at: datetime | None,
) -> list[Reservation]:
    """Return the new pending rows, or none if the owner is not an active user."""
    parameters = {
        "owner_id": request.owner_id or context.user.id,
        "new_resource_id": request.resource_id,
        "new_series_id": series_id,
        "new_description": request.description,
        "new_description_shared": request.description_shared,
        "new_checked_in_at": checked_in_at,
        "starts": [interval.start for interval in intervals],
        "ends": [interval.end for interval in intervals],
        **_build_event_parameters("requested", context.user.id, context.now),
    }
    return fetch_reservations(await context.connection.execute(_INSERT, parameters))


async def update_reservation(
    context: WriteContext, reservation: Reservation, changes: ReservationUpdate
) -> Reservation:
    is_shared = changes.description_shared
    if is_shared is None:
        is_shared = reservation.description_shared
    parameters = {
        "reservation_ids": [reservation.id],
        "new_start": changes.start,
        "new_end": changes.end,
        "new_description": changes.description,
        "new_description_shared": is_shared,
        **_build_event_parameters("edited", context.user.id, context.now),
    }
    return fetch_reservations(await context.connection.execute(_EDIT, parameters))[0]


async def write_transition(
    connection: Transaction,
    transition: Transition,
    reservations: Sequence[Reservation],
    *,
    actor_id: int | None,
    now: datetime,
    reason: str | None = None,
) -> list[Reservation]:
    parameters = {
        "reservation_ids": [item.id for item in reservations],
        **_build_event_parameters(transition.event, actor_id, now, reason),
    }
    try:
        result = await connection.execute(_build_transition_statement(transition), parameters)
    except IntegrityError as error:
        # An import or direct SQL can store an approved row without taking the resource lock.
        if isinstance(error.driver_exception, ExclusionViolationError):
            raise ApiError(ErrorCode.APPROVED_CONFLICT) from error
        raise
    return fetch_reservations(result)


def _build_event_parameters(
    event_type: EventType, actor_id: int | None, now: datetime, reason: str | None = None
) -> dict[str, Any]:
    return {
        "event_type": event_type,
        "event_actor_id": actor_id,
        "event_reason": reason,
        "now": now,
    }
