"""Why a pending or approved reservation cannot be used, although its status stays."""

from datetime import datetime
from typing import Any, Literal

from sqlalchemy import JSON, ColumnElement, FromClause, case, func, select

from slotline.core.schema_types import ApiModel
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow


class Closure(ApiModel):
    """The earliest blackout that overlaps, or an inactive resource, which has only the cause."""

    cause: Literal["blackout", "inactive"]
    reason: str | None
    start: datetime | None
    end: datetime | None


def build_closure_column(reservations: FromClause) -> ColumnElement[Any]:
    """Return a Closure as JSON, or NULL, for a statement that joins the resources table."""
    row = reservations.c
    blackout_json = _build_json(
        "blackout", BlackoutRow.reason, BlackoutRow.start_at, BlackoutRow.end_at
    )
    first_blackout = (
        select(blackout_json)
        .where(
            BlackoutRow.resource_id == row.resource_id,
            BlackoutRow.start_at < row.end_at,
            BlackoutRow.end_at > row.start_at,
        )
        .order_by(BlackoutRow.start_at, BlackoutRow.id)
        .limit(1)
        .correlate_except(BlackoutRow)
        .scalar_subquery()
    )
    closure = case((ResourceRow.active, first_blackout), else_=_build_json("inactive"))
    return case(((row.status == "pending") | (row.status == "approved"), closure))


def _build_json(
    cause: str, reason: Any = None, start: Any = None, end: Any = None
) -> ColumnElement[Any]:
    return func.json_build_object(
        "cause", cause, "reason", reason, "start", start, "end", end, type_=JSON
    )


CLOSURE_JSON = build_closure_column(ReservationRow.__table__)
