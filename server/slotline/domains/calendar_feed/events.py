"""Loads the reservations of a feed, and describes each as an event."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Row, select

from slotline.domains.calendar_feed.schemas import FeedEvent
from slotline.domains.calendar_feed.texts import FeedTexts
from slotline.domains.schedules.closures import CLOSURE_JSON
from slotline.models.accounts import UserRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow

HISTORY_PERIOD = timedelta(days=90)

FeedRow = Row[*tuple[Any, ...]]

SELECT_FEED_ROWS = (
    select(
        ReservationRow.__table__,
        ResourceRow.name.label("resource_name"),
        ResourceRow.location,
        ResourceRow.capacity,
        UserRow.display_name.label("user_display_name"),
        CLOSURE_JSON.label("closure"),
    )
    .join_from(ReservationRow, ResourceRow)
    .join(UserRow, UserRow.id == ReservationRow.user_id)
    .where(IS_PENDING_OR_APPROVED)
    .order_by(ReservationRow.start_at, ReservationRow.id)
)


def build_event(
    row: FeedRow,
    texts: FeedTexts,
    now: datetime,
    *,
    key: str,
    summary: str,
    description: str | None,
) -> FeedEvent:
    closure_reason = _get_closure_reason(row, texts, now)
    return FeedEvent(
        key=key,
        created_at=row.created_at,
        updated_at=row.updated_at,
        sequence=row.version,
        start=row.start_at,
        end=row.end_at,
        # A closed reservation is not CANCELLED: it still stands, and calendars would hide it.
        is_confirmed=row.status == "approved" and closure_reason is None,
        summary=summary if closure_reason is None else f"{texts.closed}: {summary}",
        location=row.location,
        description_lines=[
            closure_reason,
            description,
            None if row.capacity is None else f"{texts.capacity}: {row.capacity}",
        ],
    )


def _get_closure_reason(row: FeedRow, texts: FeedTexts, now: datetime) -> str | None:
    if row.closure is None:
        return None
    if row.closure["cause"] == "inactive":
        return texts.resource_inactive if row.end_at > now else None
    return f"{texts.closed}: {row.closure['reason']}"
