"""The first steps of every change to existing reservations: check access, then lock."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, RowMapping, bindparam, select

from slotline.booking.schedule import BookingPolicy
from slotline.core.database import Transaction
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.context import WriteContext
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.selects import (
    HAS_LISTED_ID,
    SELECT_RESERVATIONS,
    START_ORDER,
    fetch_reservations,
)
from slotline.domains.reservations.transition_table import Party
from slotline.domains.schedules.access import build_caller_parameters
from slotline.domains.schedules.policies import lock_policies, lock_resources
from slotline.domains.schedules.visibility import IS_ADMINISTERED, IS_OWNED, IS_VISIBLE
from slotline.models.reservations import ReservationRow

# The last two columns are named for a Party.
_SELECT_ACCESS = select(
    ReservationRow.id,
    ReservationRow.resource_id,
    IS_OWNED.label("owner"),
    IS_ADMINISTERED.label("administrator"),
).where(IS_VISIBLE)
_SELECT_ACCESS_BY_ID = _SELECT_ACCESS.where(HAS_LISTED_ID)
_SELECT_ACCESS_BY_SERIES = _SELECT_ACCESS.where(ReservationRow.series_id == bindparam("series_id"))
_LOCK_ROWS = SELECT_RESERVATIONS.order_by(*START_ORDER).with_for_update(
    key_share=True, of=ReservationRow
)
_LOCK_ROWS_BY_ID = _LOCK_ROWS.where(HAS_LISTED_ID)


class LockedReservations(NamedTuple):
    reservations: list[Reservation]
    policies_by_resource: dict[int, BookingPolicy]
    # What the caller is to all of them.
    party: Party


async def lock_reservations(
    context: WriteContext, reservation_ids: Collection[int], parties: Sequence[Party]
) -> LockedReservations:
    """Raise not_found unless the caller sees all, and forbidden unless they are of `parties`."""
    parameters = {"reservation_ids": list(reservation_ids), **build_caller_parameters(context.user)}
    rows = (await context.connection.execute(_SELECT_ACCESS_BY_ID, parameters)).mappings().all()
    if len(rows) < len(reservation_ids):
        raise ApiError(ErrorCode.NOT_FOUND)
    return await _lock_rows(context.connection, rows, parties)


async def lock_series(
    context: WriteContext, series_id: int, parties: Sequence[Party]
) -> LockedReservations:
    parameters = {"series_id": series_id, **build_caller_parameters(context.user)}
    rows = (await context.connection.execute(_SELECT_ACCESS_BY_SERIES, parameters)).mappings().all()
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    return await _lock_rows(context.connection, rows, parties)


async def lock_matching_reservations(
    connection: Transaction, condition: ColumnElement[bool]
) -> list[Reservation]:
    """Lock for the operator or the server, whose access has no limit."""
    matches = SELECT_RESERVATIONS.with_only_columns(ReservationRow.resource_id).where(condition)
    resource_ids = (await connection.scalars(matches.distinct())).all()
    await lock_resources(connection, resource_ids)
    statement = _LOCK_ROWS.where(condition, ReservationRow.resource_id.in_(resource_ids))
    return fetch_reservations(await connection.execute(statement))


async def _lock_rows(
    connection: Transaction, access_rows: Sequence[RowMapping], parties: Sequence[Party]
) -> LockedReservations:
    party = next((name for name in parties if all(row.get(name) for row in access_rows)), None)
    if party is None:
        raise ApiError(ErrorCode.FORBIDDEN)
    policies = await lock_policies(connection, {row["resource_id"] for row in access_rows})
    parameters = {"reservation_ids": [row["id"] for row in access_rows]}
    reservations = fetch_reservations(await connection.execute(_LOCK_ROWS_BY_ID, parameters))
    # Direct SQL can delete a row, or move it to a resource that is not locked.
    if sum(item.resource_id in policies for item in reservations) < len(access_rows):
        raise ApiError(ErrorCode.NOT_FOUND)
    return LockedReservations(reservations, policies, party)
