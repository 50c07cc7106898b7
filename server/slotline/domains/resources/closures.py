"""The reservations that a blackout or a deactivation affects, and what their owners are told."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, literal, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.core.schema_types import MAX_TIME
from slotline.domains.context import AnyWriteContext
from slotline.domains.notifications.read_state import withdraw_notifications
from slotline.domains.notifications.reservation_drafts import build_draft, group_by_series
from slotline.domains.notifications.sending import NotificationDraft
from slotline.domains.schedules.closures import IS_CLOSED
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.notifications import IS_CLOSURE, NotificationRow
from slotline.models.reservations import IS_APPROVED, IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow


class AffectedReservation(NamedTuple):
    id: int
    resource_id: int
    resource_name: str
    user_id: int
    username: str
    user_display_name: str
    series_id: int | None
    status: str
    start: datetime
    end: datetime


_SELECT_AFFECTED = (
    select(
        ReservationRow.id,
        ReservationRow.resource_id,
        ResourceRow.name,
        ReservationRow.user_id,
        UserRow.username,
        UserRow.display_name,
        ReservationRow.series_id,
        ReservationRow.status,
        ReservationRow.start_at,
        ReservationRow.end_at,
    )
    .join_from(ReservationRow, ResourceRow)
    .join(UserRow, UserRow.id == ReservationRow.user_id)
    .order_by(ReservationRow.start_at, ReservationRow.id)
)
_REFERS_TO_OPEN_RESERVATION = (
    select(ReservationRow.id)
    .join(ResourceRow)
    .where(ReservationRow.id == NotificationRow.ref_id, ~IS_CLOSED)
    .exists()
)


def filter_affected(
    resource_ids: Collection[int], closed: Interval, now: datetime
) -> ColumnElement[bool]:
    """Match the pending and approved reservations that overlap `closed` and have not ended."""
    return (
        IS_PENDING_OR_APPROVED
        & ReservationRow.resource_id.in_(resource_ids)
        & (ReservationRow.start_at < closed.end)
        & filter_ends_after(literal(max(closed.start, now), ReservationRow.end_at.type))
    )


async def fetch_affected_reservations(
    connection: AsyncConnection, condition: ColumnElement[bool]
) -> list[AffectedReservation]:
    result = await connection.execute(_SELECT_AFFECTED.where(condition))
    return [AffectedReservation._make(row) for row in result]


async def list_affected_reservations(
    connection: AsyncConnection, resource_ids: Collection[int], closed: Interval, now: datetime
) -> list[AffectedReservation]:
    return await fetch_affected_reservations(connection, filter_affected(resource_ids, closed, now))


async def list_remaining_reservations(
    connection: AsyncConnection, resource_ids: Collection[int], now: datetime
) -> list[AffectedReservation]:
    """Return the reservations that a deactivation affects."""
    return await list_affected_reservations(connection, resource_ids, Interval(now, MAX_TIME), now)


def build_closure_drafts(
    affected: list[AffectedReservation], reason: str | None
) -> list[NotificationDraft]:
    """Return one `resource_closed` for each series, and for each reservation outside a series."""
    return [
        build_draft("resource_closed", group, recipient_ids=[group[0].user_id], reason=reason)
        for group in group_by_series(affected)
    ]


async def waive_check_ins(context: AnyWriteContext, resource_ids: Collection[int]) -> None:
    """Keep a closed reservation in progress from becoming a no-show once its closure is lifted.

    Call this while the closure applies. Approved reservations never overlap, so the resource's
    check_in_since exempts no other.
    """
    closed_resource_ids = (
        select(ReservationRow.resource_id)
        .join(ResourceRow)
        .where(
            ReservationRow.resource_id.in_(resource_ids),
            IS_APPROVED,
            ReservationRow.start_at <= context.now,
            filter_ends_after(literal(context.now)),
            IS_CLOSED,
        )
        .correlate(None)
    )
    await context.connection.execute(
        update(ResourceRow)
        .where(ResourceRow.id.in_(closed_resource_ids))
        .values(check_in_since=context.now)
    )


async def withdraw_closure_notifications(
    context: AnyWriteContext, resource_ids: Collection[int]
) -> None:
    """Mark the `resource_closed` of each reservation that is open again as read."""
    await withdraw_notifications(
        context,
        IS_CLOSURE,
        NotificationRow.resource_id.in_(resource_ids),
        _REFERS_TO_OPEN_RESERVATION,
    )
