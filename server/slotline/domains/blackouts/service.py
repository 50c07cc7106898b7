from datetime import datetime

from sqlalchemy import BigInteger, bindparam, delete, insert, select

from slotline.booking.rules import check_order
from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.blackouts.schemas import Blackout, BlackoutCreate, CreatedBlackout
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.reservations.statements import SELECT_RESERVATIONS, fetch_reservations
from slotline.domains.resources.access import require_administrator
from slotline.domains.schedules.policies import load_active_policy, lock_policy
from slotline.domains.schedules.windows import WINDOW_END, WINDOW_START, filter_ends_after
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow

_RESOURCE_ID = bindparam("resource_id", type_=BigInteger)
_COLUMNS = (
    BlackoutRow.id,
    BlackoutRow.resource_id,
    BlackoutRow.start_at.label("start"),
    BlackoutRow.end_at.label("end"),
    BlackoutRow.reason,
)
_INSERT = insert(BlackoutRow).returning(*_COLUMNS)
_SELECT_UPCOMING = (
    select(*_COLUMNS)
    .where(BlackoutRow.resource_id == _RESOURCE_ID, BlackoutRow.end_at > bindparam("now"))
    .order_by(BlackoutRow.start_at, BlackoutRow.id)
)
_SELECT_AFFECTED = SELECT_RESERVATIONS.where(
    ReservationRow.resource_id == _RESOURCE_ID,
    ReservationRow.start_at < WINDOW_END,
    filter_ends_after(WINDOW_START, _RESOURCE_ID),
    IS_PENDING_OR_APPROVED,
).order_by(ReservationRow.start_at, ReservationRow.id)


async def list_blackouts(context: RequestContext, resource_id: int) -> list[Blackout]:
    await load_active_policy(context.connection, resource_id)
    result = await context.connection.execute(
        _SELECT_UPCOMING, {"resource_id": resource_id, "now": context.now}
    )
    return [Blackout.model_validate(row) for row in fetch_dicts(result)]


async def create_blackout(
    context: WriteContext, resource_id: int, request: BlackoutCreate
) -> CreatedBlackout:
    """Add a blackout and list the reservations in it, unchanged."""
    await require_administrator(context, resource_id)
    validate_blackout(request, context.now)

    # With the lock, a concurrent request is either listed below or refused.
    await lock_policy(context.connection, resource_id)
    inserted = await context.connection.execute(
        _INSERT,
        {
            "resource_id": resource_id,
            "start_at": request.start,
            "end_at": request.end,
            "reason": request.reason,
            "created_by": context.user.id,
            "created_at": context.now,
        },
    )
    affected = await context.connection.execute(
        _SELECT_AFFECTED,
        {
            "resource_id": resource_id,
            "window_start": max(request.start, context.now),
            "window_end": request.end,
        },
    )
    return CreatedBlackout(
        **inserted.mappings().one(), affected_reservations=fetch_reservations(affected)
    )


def validate_blackout(request: BlackoutCreate, now: datetime) -> None:
    if violation := check_order(request.interval):
        raise violation.build_exception()
    if request.end <= now:
        raise InvalidFieldError("end", FieldErrorCode.IN_PAST, "The end is in the past")


async def delete_blackout(context: WriteContext, resource_id: int, blackout_id: int) -> None:
    await require_administrator(context, resource_id)
    result = await context.connection.execute(
        delete(BlackoutRow).where(
            BlackoutRow.id == blackout_id, BlackoutRow.resource_id == resource_id
        )
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND)
