"""The first steps of every change to existing reservations: lock, then check access."""

from typing import Literal, NamedTuple

from sqlalchemy import ColumnElement, bindparam, select

from slotline.booking.schedule import BookingPolicy
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.context import WriteContext
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.statements import (
    IS_VISIBLE,
    SELECT_RESERVATIONS,
    AnySelect,
    fetch_reservations,
)
from slotline.domains.schedules.access import build_caller_parameters, filter_administered
from slotline.domains.schedules.policies import lock_policy
from slotline.models.reservations import ReservationRow

RequiredRole = Literal["owner", "administrator"]


class LockedReservations(NamedTuple):
    policy: BookingPolicy
    reservations: list[Reservation]


class _LockStatements(NamedTuple):
    select_access: AnySelect
    lock_rows: AnySelect


def _build_lock_statements(is_target: ColumnElement[bool]) -> _LockStatements:
    select_access = select(
        ReservationRow.resource_id,
        (ReservationRow.user_id == bindparam("caller_id")).label("owner"),
        filter_administered(ReservationRow.resource_id).label("administrator"),
    ).where(is_target, IS_VISIBLE)
    lock_rows = (
        SELECT_RESERVATIONS.where(is_target, ReservationRow.resource_id == bindparam("resource_id"))
        .order_by(ReservationRow.start_at, ReservationRow.id)
        .with_for_update(key_share=True, of=ReservationRow)
    )
    return _LockStatements(select_access, lock_rows)


_BY_ID = _build_lock_statements(ReservationRow.id == bindparam("target_id"))
_BY_SERIES = _build_lock_statements(ReservationRow.series_id == bindparam("target_id"))


async def lock_reservation(
    context: WriteContext, reservation_id: int, role: RequiredRole
) -> LockedReservations:
    return await _lock_rows(context, _BY_ID, reservation_id, role)


async def lock_series(
    context: WriteContext, series_id: int, role: RequiredRole
) -> LockedReservations:
    return await _lock_rows(context, _BY_SERIES, series_id, role)


def find_state_error(reservation: Reservation, expected_version: int | None) -> ApiError | None:
    """Return why a locked reservation can no longer be changed, if it cannot."""
    if reservation.status == "cancelled":
        return ApiError(ErrorCode.ALREADY_CANCELLED)
    if reservation.status != "pending":
        return ApiError(ErrorCode.ALREADY_REVIEWED)
    if expected_version not in (None, reservation.version):
        return ApiError(ErrorCode.VERSION_MISMATCH)
    return None


async def _lock_rows(
    context: WriteContext, statements: _LockStatements, target_id: int, role: RequiredRole
) -> LockedReservations:
    connection = context.connection
    parameters = {"target_id": target_id, **build_caller_parameters(context.user)}
    access_rows = (await connection.execute(statements.select_access, parameters)).mappings().all()
    if not access_rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    if not all(row[role] for row in access_rows):
        raise ApiError(ErrorCode.FORBIDDEN)

    policy = await lock_policy(connection, access_rows[0]["resource_id"])
    result = await connection.execute(
        statements.lock_rows, {"target_id": target_id, "resource_id": policy.resource_id}
    )
    reservations = fetch_reservations(result)
    if not reservations:
        raise ApiError(ErrorCode.NOT_FOUND)
    return LockedReservations(policy, reservations)
