"""What the operator does to a resource's details and activation."""

from typing import Any

from sqlalchemy import insert, update

from slotline.booking.intervals import Interval
from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.resources.changes import (
    announce_availability_changes,
    publish_resource_changes,
)
from slotline.domains.resources.closures import (
    AffectedReservation,
    build_closure_drafts,
    list_affected_reservations,
    withdraw_closure_notifications,
)
from slotline.domains.resources.operator_schemas import ResourceChanges, ResourceFields
from slotline.domains.resources.records import (
    ResourceRecord,
    find_resource_by_name,
    get_resource_record,
    lock_resource_record,
)
from slotline.models.resources import ResourceRow


async def create_resource(context: OperatorContext, fields: ResourceFields) -> ResourceRecord:
    connection = context.connection
    await _require_unused_name(connection, fields.name)
    columns = {name: getattr(fields, name) for name in ResourceFields.model_fields}
    inserted = await connection.execute(insert(ResourceRow).returning(ResourceRow.id), columns)
    resource_id = inserted.scalar_one()
    await record_activity(context, "resource.create", fields.name, subject_id=resource_id)
    await publish_resource_changes(connection, [resource_id])
    return await get_resource_record(connection, resource_id)


async def update_resource(
    context: OperatorContext, resource_id: int, changes: ResourceChanges
) -> ResourceRecord:
    resource = await lock_resource_record(context.connection, resource_id)
    columns = changes.model_dump(exclude_unset=True, by_alias=False)
    differences = diff_fields(dict(resource), columns)
    if not differences:
        return resource
    if "name" in differences:
        await _require_unused_name(context.connection, changes.name, resource_id)
    await save_resource_columns(context.connection, resource_id, columns)
    await record_activity(
        context, "resource.update", resource.name, subject_id=resource_id, details=differences
    )
    await announce_availability_changes(context, [resource_id], actor_id=context.operator_id)
    return resource.model_copy(update=columns)


async def deactivate_resource(
    context: OperatorContext, resource_id: int
) -> list[AffectedReservation]:
    """Hide the resource and tell the owners of its remaining reservations, which stay unchanged."""
    resource = await lock_resource_record(context.connection, resource_id)
    affected = await list_affected_reservations(
        context.connection, [resource_id], Interval(context.now, MAX_TIME), context.now
    )
    if resource.active:
        await save_resource_columns(context.connection, resource_id, {"active": False})
        await record_activity(context, "resource.deactivate", resource.name, subject_id=resource_id)
        await announce_availability_changes(
            context,
            [resource_id],
            actor_id=context.operator_id,
            drafts=build_closure_drafts(affected, reason=None),
        )
    return affected


async def activate_resource(context: OperatorContext, resource_id: int) -> None:
    resource = await lock_resource_record(context.connection, resource_id)
    if resource.active:
        return
    # Nobody could check in while the resource was hidden.
    columns = {"active": True, "check_in_since": context.now}
    await save_resource_columns(context.connection, resource_id, columns)
    await record_activity(context, "resource.activate", resource.name, subject_id=resource_id)
    await withdraw_closure_notifications(context, [resource_id])
    await announce_availability_changes(context, [resource_id], actor_id=context.operator_id)


async def save_resource_columns(
    connection: Transaction, resource_id: int, columns: dict[str, Any]
) -> None:
    statement = update(ResourceRow).where(ResourceRow.id == resource_id).values(columns)
    await connection.execute(statement)


async def _require_unused_name(
    connection: Transaction, name: str, except_resource_id: int | None = None
) -> None:
    resource = await find_resource_by_name(connection, name)
    if resource and resource.id != except_resource_id:
        raise InvalidFieldError(
            "name",
            FieldErrorCode.ALREADY_EXISTS,
            f"The resource {resource.name!r} already exists",
            {"name": resource.name},
        )
