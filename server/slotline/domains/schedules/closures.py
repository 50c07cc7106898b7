"""Why a pending or approved reservation cannot be used, although its status stays."""

from datetime import datetime
from typing import Any, Literal

from sqlalchemy import JSON, ColumnElement, FromClause, case, func, literal_column, select

from slotline.core.schema_types import ApiModel
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import ReservationRow, filter_pending_or_approved
from slotline.models.resources import ResourceRow


class Closure(ApiModel):
    """The earliest blackout that overlaps, or an inactive resource, which has only the cause."""

    cause: Literal["blackout", "inactive"]
    reason: str | None
    start: datetime | None
    end: datetime | None


def _build_json(cause: str, reason: Any, start: Any, end: Any) -> ColumnElement[Any]:
    # Literals, because every list of reservations would otherwise bind each of these texts.
    return func.json_build_object(
        *(literal_column("'cause'"), literal_column(f"'{cause}'")),
        *(literal_column("'reason'"), reason),
        *(literal_column("'start'"), start),
        *(literal_column("'end'"), end),
        type_=JSON,
    )


_BLACKOUT_JSON = _build_json(
    "blackout", BlackoutRow.reason, BlackoutRow.start_at, BlackoutRow.end_at
)
_INACTIVE_JSON = _build_json("inactive", None, None, None)


def build_closure_column(reservations: FromClause) -> ColumnElement[Any]:
    """Return a Closure as JSON, or NULL, for a statement that joins the resources table."""
    row = reservations.c
    first_blackout = (
        select(_BLACKOUT_JSON)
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
    closure = case((ResourceRow.active, first_blackout), else_=_INACTIVE_JSON)
    return case((filter_pending_or_approved(row.status), closure))


CLOSURE_JSON = build_closure_column(ReservationRow.__table__)
