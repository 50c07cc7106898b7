"""Creates and deletes blackouts, for an administrator and for the operator alike."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import delete, insert, select

from slotline.booking.rules import check_order
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.blackouts.schemas import Blackout, BlackoutCreate
from slotline.domains.context import AnyWriteContext
from slotline.domains.resources.changes import announce_availability_changes
from slotline.domains.resources.closures import (
    AffectedReservation,
    build_closure_drafts,
    list_affected_reservations,
    waive_check_ins,
    withdraw_closure_notifications,
)
from slotline.domains.schedules.policies import lock_resources
from slotline.models.blackouts import BlackoutRow

BLACKOUT_COLUMNS = (
    BlackoutRow.id,
    BlackoutRow.resource_id,
    BlackoutRow.start_at.label("start"),
    BlackoutRow.end_at.label("end"),
    BlackoutRow.reason,
)


class CreatedBlackouts(NamedTuple):
    blackouts: list[Blackout]
    affected: list[AffectedReservation]


async def create_blackouts(
    context: AnyWriteContext, resource_ids: Collection[int], request: BlackoutCreate
) -> CreatedBlackouts:
    """Close each resource, and tell the owners of the reservations, which stay unchanged."""
    validate_times(request, context.now)
    if not resource_ids:
        return CreatedBlackouts([], [])
    connection = context.connection
    # With the lock, a concurrent request is either refused or among the affected.
    await lock_resources(connection, resource_ids)
    columns = {
        "start_at": request.start,
        "end_at": request.end,
        "reason": request.reason,
        "created_by": context.actor_id,
        "created_at": context.now,
    }
    rows = [columns | {"resource_id": resource_id} for resource_id in sorted(resource_ids)]
    inserted = await connection.execute(insert(BlackoutRow).returning(*BLACKOUT_COLUMNS), rows)
    affected = await list_affected_reservations(
        connection, resource_ids, request.interval, context.now
    )
    drafts = build_closure_drafts(affected, request.reason)
    await announce_availability_changes(context, resource_ids, drafts)
    return CreatedBlackouts([Blackout(**row) for row in inserted.mappings()], affected)


async def delete_blackouts(
    context: AnyWriteContext, blackout_ids: Collection[int]
) -> list[Blackout]:
    """Delete all of `blackout_ids`, or raise not_found, and return what was deleted."""
    is_selected = BlackoutRow.id.in_(blackout_ids)
    resource_ids = set(
        await context.connection.scalars(select(BlackoutRow.resource_id).where(is_selected))
    )
    await lock_resources(context.connection, resource_ids)
    await waive_check_ins(context, resource_ids)
    statement = delete(BlackoutRow).where(is_selected).returning(*BLACKOUT_COLUMNS)
    deleted = [Blackout(**row) for row in (await context.connection.execute(statement)).mappings()]
    if unknown_ids := set(blackout_ids).difference(blackout.id for blackout in deleted):
        raise ApiError(ErrorCode.NOT_FOUND, f"No blackout has the id {min(unknown_ids)}")
    await withdraw_closure_notifications(context, resource_ids)
    await announce_availability_changes(context, resource_ids)
    return deleted


def validate_times(request: BlackoutCreate, now: datetime) -> None:
    if violation := check_order(request.interval):
        raise violation.build_exception()
    if request.end <= now:
        raise InvalidFieldError("end", FieldErrorCode.IN_PAST, "The end is in the past")
