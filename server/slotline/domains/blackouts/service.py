"""A resource's blackouts, as its members and administrators see and change them."""

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.blackouts.changes import BLACKOUT_COLUMNS, create_blackouts, delete_blackouts
from slotline.domains.blackouts.schemas import (
    MAX_LISTED_RESERVATIONS,
    Blackout,
    BlackoutRequest,
    CreatedBlackout,
)
from slotline.domains.context import RequestContext, WriteContext
from slotline.domains.reservations.selects import (
    SELECT_RESERVATIONS,
    START_ORDER,
    fetch_reservations,
)
from slotline.domains.resources.closures import filter_affected
from slotline.domains.schedules.access import get_active_resource_name, require_administrator
from slotline.models.blackouts import BlackoutRow

_SELECT_BLACKOUTS = select(*BLACKOUT_COLUMNS).where(
    BlackoutRow.resource_id == bindparam("resource_id", type_=BigInteger)
)
_SELECT_BLACKOUT = _SELECT_BLACKOUTS.where(BlackoutRow.id == bindparam("blackout_id"))
_SELECT_UPCOMING = _SELECT_BLACKOUTS.where(BlackoutRow.end_at > bindparam("now")).order_by(
    BlackoutRow.start_at, BlackoutRow.id
)


async def list_blackouts(context: RequestContext, resource_id: int) -> list[Blackout]:
    await get_active_resource_name(context.connection, resource_id)
    result = await context.connection.execute(
        _SELECT_UPCOMING, {"resource_id": resource_id, "now": context.now}
    )
    return [Blackout.model_validate(row) for row in fetch_dicts(result)]


async def get_blackout(
    context: RequestContext, resource_id: int, blackout_id: int
) -> CreatedBlackout:
    await require_administrator(context, resource_id)
    blackout = await load_blackout(context.connection, resource_id, blackout_id)
    return await _add_affected_reservations(context, blackout)


async def create_blackout(context: WriteContext, request: BlackoutRequest) -> CreatedBlackout:
    await require_administrator(context, request.resource_id)
    created = await create_blackouts(context, [request.resource_id], request)
    return await _add_affected_reservations(context, created.blackouts[0])


async def delete_blackout(context: WriteContext, resource_id: int, blackout_id: int) -> None:
    await require_administrator(context, resource_id)
    await load_blackout(context.connection, resource_id, blackout_id)
    await delete_blackouts(context, [blackout_id])


async def load_blackout(
    connection: AsyncConnection, resource_id: int, blackout_id: int
) -> Blackout:
    parameters = {"resource_id": resource_id, "blackout_id": blackout_id}
    rows = fetch_dicts(await connection.execute(_SELECT_BLACKOUT, parameters))
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND)
    return Blackout.model_validate(rows[0])


async def _add_affected_reservations(
    context: RequestContext, blackout: Blackout
) -> CreatedBlackout:
    is_affected = filter_affected([blackout.resource_id], blackout.interval, context.now)
    result = await context.connection.execute(
        SELECT_RESERVATIONS.where(is_affected).order_by(*START_ORDER).limit(MAX_LISTED_RESERVATIONS)
    )
    count_result = await context.connection.execute(select(func.count()).where(is_affected))
    return CreatedBlackout(
        **dict(blackout),
        affected_reservations=fetch_reservations(result),
        affected_count=count_result.scalar_one(),
    )
