"""What the operator does to a resource's details and activation."""

from collections.abc import Collection
from typing import Any, NamedTuple

from sqlalchemy import insert, update

from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.notifications.sending import NotificationDraft
from slotline.domains.resource_events import publish_resource_changes
from slotline.domains.resources.changes import announce_availability_changes
from slotline.domains.resources.closures import (
    AffectedReservation,
    build_closure_drafts,
    list_remaining_reservations,
    waive_check_ins,
    withdraw_closure_notifications,
)
from slotline.domains.resources.operator_schemas import ResourceChanges, ResourceFields
from slotline.domains.resources.records import (
    ResourceRecord,
    find_resource_by_name,
    get_resource_record,
    lock_resource_record,
)
from slotline.models.filters import filter_by_ids
from slotline.models.resources import ResourceRow


class ResourceDeactivation(NamedTuple):
    affected: list[AffectedReservation]
    drafts: list[NotificationDraft]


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
    await announce_availability_changes(context, [resource_id])
    return resource.model_copy(update=columns)


async def deactivate_resource(
    context: OperatorContext, resource_id: int
) -> list[AffectedReservation]:
    resource = await lock_resource_record(context.connection, resource_id)
    if resource.active:
        await record_activity(context, "resource.deactivate", resource.name, subject_id=resource_id)
    affected, drafts = await deactivate_resources(context, [resource_id])
    await announce_availability_changes(context, [resource_id], drafts)
    return affected


async def activate_resource(context: OperatorContext, resource_id: int) -> None:
    resource = await lock_resource_record(context.connection, resource_id)
    if not resource.active:
        await record_activity(context, "resource.activate", resource.name, subject_id=resource_id)
        await activate_resources(context, [resource_id])
        await announce_availability_changes(context, [resource_id])


async def deactivate_resources(
    context: OperatorContext, resource_ids: Collection[int]
) -> ResourceDeactivation:
    """Hide the resources. Their reservations stay unchanged.

    The caller holds the locks of `resource_ids`, records the activity and announces the change.
    """
    changed_ids = await _set_active(context, resource_ids, active=False)
    affected = await list_remaining_reservations(context.connection, resource_ids, context.now)
    newly_closed = [item for item in affected if item.resource_id in changed_ids]
    return ResourceDeactivation(affected, build_closure_drafts(newly_closed, reason=None))


async def activate_resources(context: OperatorContext, resource_ids: Collection[int]) -> None:
    """The caller holds the locks of `resource_ids`, records the activity and announces it."""
    await waive_check_ins(context, resource_ids)
    changed_ids = await _set_active(context, resource_ids, active=True)
    await withdraw_closure_notifications(context, changed_ids)


async def _set_active(
    context: OperatorContext, resource_ids: Collection[int], *, active: bool
) -> set[int]:
    """Return the ids of the resources that changed."""
    statement = (
        update(ResourceRow)
        .where(filter_by_ids(ResourceRow.id, resource_ids), ResourceRow.active != active)
        .values(active=active)
        .returning(ResourceRow.id)
    )
    return set(await context.connection.scalars(statement))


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
