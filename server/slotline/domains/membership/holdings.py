"""The reservations and resources that depend on some users."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceAdminRow, ResourceRow


class HeldReservation(NamedTuple):
    id: int
    resource_name: str
    username: str
    status: str
    start: datetime
    end: datetime


async def list_held_reservations(
    connection: AsyncConnection, user_ids: Collection[int], condition: ColumnElement[bool]
) -> list[HeldReservation]:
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
        .where(filter_by_ids(ReservationRow.user_id, user_ids), condition)
        .order_by(ReservationRow.start_at, ReservationRow.id)
    )
    return [HeldReservation(*row) for row in await connection.execute(statement)]


async def list_solely_administered_resources(
    connection: AsyncConnection, user_ids: Collection[int]
) -> list[str]:
    """Return the names of the active resources whose active administrators are all `user_ids`."""
    statement = (
        select(ResourceRow.name)
        .join(ResourceAdminRow)
        .join(UserRow)
        .where(ResourceRow.active, UserRow.active, UserRow.role == "admin")
        .group_by(ResourceRow.id)
        .having(func.bool_and(filter_by_ids(UserRow.id, user_ids)))
        .order_by(order_by_name(ResourceRow.name))
    )
    return list(await connection.scalars(statement))
