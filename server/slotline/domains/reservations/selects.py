"""The SQL that reads the fields of the Reservation schema."""

from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    FromClause,
    Interval,
    Result,
    Select,
    case,
    func,
    literal_column,
    select,
    type_coerce,
)

from slotline.core.database import fetch_dicts
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.schedules.closures import build_closure_column, filter_closed
from slotline.domains.schedules.visibility import IS_VISIBLE, READABLE_DESCRIPTION
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_id_parameter
from slotline.models.reservations import ReservationRow
from slotline.models.resource_groups import filter_automatic
from slotline.models.resources import ResourceRow

AnySelect = Select[*tuple[Any, ...]]

START_ORDER = (ReservationRow.start_at, ReservationRow.id)
HAS_LISTED_ID = filter_by_id_parameter(ReservationRow.id, "reservation_ids")

_MINUTE = literal_column("interval '1 minute'", Interval)
_RESERVATION_LIST = TypeAdapter(list[Reservation])


def select_reservations(source: FromClause, **replacements: ColumnElement[Any]) -> AnySelect:
    """Select from the table or from a write's result, joined to the resources table."""
    row = source.c
    columns: dict[str, Any] = {
        **dict(row.items()),
        "start": row.start_at,
        "end": row.end_at,
        "resource_name": ResourceRow.name,
        "resource_location": ResourceRow.location,
        "user_display_name": (
            select(UserRow.display_name).where(UserRow.id == row.user_id).correlate_except(UserRow)
        ),
        "allow_release": ResourceRow.allow_release | filter_automatic(row.user_id),
        "check_in_deadline": build_check_in_deadline(source),
        "closure": build_closure_column(source),
        **replacements,
    }
    return select(*(columns[name].label(name) for name in Reservation.model_fields)).join_from(
        source, ResourceRow, ResourceRow.id == row.resource_id
    )


def build_check_in_deadline(source: FromClause) -> ColumnElement[Any]:
    """Return when the reservation becomes a no-show, or NULL if it cannot become one."""
    row = source.c
    grace_period = ResourceRow.check_in_minutes * _MINUTE
    deadline = type_coerce(
        func.greatest(row.start_at, row.reviewed_at) + grace_period, row.start_at.type
    )
    # A reservation can start in the minute in which it is made, up to 59 seconds before it exists.
    began_at = func.greatest(row.start_at, row.created_at)
    awaits_check_in = (
        ResourceRow.check_in_minutes.is_not(None)
        & (row.status == "approved")
        & row.checked_in_at.is_(None)
        & (began_at >= ResourceRow.check_in_since)
        & (deadline < row.end_at)
        & ~filter_closed(source)
    )
    return case((awaits_check_in, deadline))


# With private descriptions: for the owner, the resource's administrators and the operator.
SELECT_RESERVATIONS = select_reservations(ReservationRow.__table__)
# For any caller. Execute with build_caller_parameters.
SELECT_VISIBLE = select_reservations(
    ReservationRow.__table__, description=READABLE_DESCRIPTION
).where(IS_VISIBLE)


def fetch_reservations(result: Result[*tuple[Any, ...]]) -> list[Reservation]:
    return _RESERVATION_LIST.validate_python(fetch_dicts(result), by_alias=False, by_name=True)
