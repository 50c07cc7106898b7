"""Short lists of reservations, which give the operator the ids for `reservation cancel`."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.domains.reports.period import filter_overlaps
from slotline.models.accounts import UserRow
from slotline.models.reservations import IS_APPROVED, IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow


class ListedReservation(NamedTuple):
    id: int
    resource_name: str
    username: str
    status: str
    start: datetime
    end: datetime


async def list_approved_ahead(
    connection: AsyncConnection, user_id: int, now: datetime
) -> list[ListedReservation]:
    return await _list_reservations(
        connection, IS_APPROVED, ReservationRow.user_id == user_id, ReservationRow.end_at > now
    )


async def list_pending_or_approved(
    connection: AsyncConnection, resource_ids: Collection[int], period: Interval
) -> list[ListedReservation]:
    return await _list_reservations(
        connection,
        IS_PENDING_OR_APPROVED,
        ReservationRow.resource_id.in_(resource_ids),
        filter_overlaps(period),
    )


async def _list_reservations(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> list[ListedReservation]:
    statement = (
        select(
            ReservationRow.id,
            ResourceRow.name,
            UserRow.username,
            ReservationRow.status,
            ReservationRow.start_at,
            ReservationRow.end_at,
        )
        .join_from(ReservationRow, ResourceRow)
        .join(UserRow, UserRow.id == ReservationRow.user_id)
        .where(*conditions)
        .order_by(ReservationRow.start_at, ReservationRow.id)
    )
    return [ListedReservation(*row) for row in await connection.execute(statement)]
