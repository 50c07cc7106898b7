"""Why a pending or approved reservation cannot be used, although its status stays."""

from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ColumnElement, FromClause, and_, case, exists, null, select

from slotline.core.schema_types import ApiModel
from slotline.core.sql_literals import build_json_object, build_text_literal
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import ReservationRow, filter_pending_or_approved
from slotline.models.resources import ResourceRow


class Closure(ApiModel):
    """The earliest blackout that overlaps, or an inactive resource, which has only the cause."""

    cause: Literal["blackout", "inactive"]
    reason: str | None
    start: datetime | None
    end: datetime | None


_BLACKOUT_JSON = build_json_object(
    cause=build_text_literal("blackout"),
    reason=BlackoutRow.reason,
    start=BlackoutRow.start_at,
    end=BlackoutRow.end_at,
)
_INACTIVE_JSON = build_json_object(
    cause=build_text_literal("inactive"), reason=null(), start=null(), end=null()
)


def _filter_overlapping_blackouts(reservations: FromClause) -> ColumnElement[bool]:
    row = reservations.c
    return and_(
        BlackoutRow.resource_id == row.resource_id,
        BlackoutRow.start_at < row.end_at,
        BlackoutRow.end_at > row.start_at,
    )


def filter_closed(reservations: FromClause) -> ColumnElement[bool]:
    """Match the rows in a blackout or on an inactive resource, whatever their status."""
    is_in_blackout = exists().where(_filter_overlapping_blackouts(reservations))
    return ~ResourceRow.active | is_in_blackout.correlate_except(BlackoutRow)


def build_closure_column(reservations: FromClause) -> ColumnElement[Any]:
    """Return a Closure as JSON, or NULL, for a statement that joins the resources table."""
    first_blackout = (
        select(_BLACKOUT_JSON)
        .where(_filter_overlapping_blackouts(reservations))
        .order_by(BlackoutRow.start_at, BlackoutRow.id)
        .limit(1)
        .correlate_except(BlackoutRow)
        .scalar_subquery()
    )
    closure = case((ResourceRow.active, first_blackout), else_=_INACTIVE_JSON)
    return case((filter_pending_or_approved(reservations.c.status), closure))


IS_CLOSED = filter_closed(ReservationRow.__table__)
CLOSURE_JSON = build_closure_column(ReservationRow.__table__)
