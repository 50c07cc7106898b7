"""The reservations and resources that depend on some users."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.resources.closures import AffectedReservation, fetch_affected_reservations
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceAdminRow, ResourceRow


async def list_owned_reservations(
    connection: AsyncConnection, user_ids: Collection[int], condition: ColumnElement[bool]
) -> list[AffectedReservation]:
    is_owned = filter_by_ids(ReservationRow.user_id, user_ids)
    return await fetch_affected_reservations(connection, is_owned & condition)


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
