"""Saves a plan of resources in batches, so that locks are held briefly."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import delete, insert, select

from slotline.core.database import Transaction
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.groups.service import create_missing_groups
from slotline.domains.resources.changes import announce_availability_changes
from slotline.domains.resources.closures import AffectedReservation
from slotline.domains.resources.opening_hours_text import parse_opening_hours
from slotline.domains.resources.operator import activate_resources, deactivate_resources
from slotline.domains.resources.operator_rules import is_stricter_check_in
from slotline.domains.schedules.policies import lock_resources
from slotline.domains.spreadsheets.plan import ImportPlan, refuse_concurrent_changes
from slotline.domains.spreadsheets.resources.planning import ImportedResource
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids
from slotline.models.resource_groups import GroupKind, ResourceGroupRow
from slotline.models.resources import OpeningPeriodRow, ResourceAdminRow, ResourceRow
from slotline.models.updates import update_column

ResourcesById = dict[int, ImportedResource]

_COLUMN_FIELDS = [name for name in ImportedResource.model_fields if name in ResourceRow.__table__.c]


async def apply_resource_import(
    context: OperatorContext, plan: ImportPlan[ImportedResource]
) -> list[AffectedReservation] | None:
    """Return the reservations ahead on the resources that `plan` deactivates.

    Return None if it deactivates no resource.
    """
    plan.require_valid()
    transaction = context.connection
    changed_ids = [row.stored_id for row in plan.rows if row.stored_id and row.previous]
    with refuse_concurrent_changes():
        created = await _insert_resources(context, plan.list_new_records())
        await _save_administrators(transaction, created | plan.index_changed_records("admins"))
        await _save_hours(transaction, created | plan.index_changed_records("opening_hours"))
        for kind in ("allowed", "automatic"):
            changed = plan.index_changed_records(f"{kind}_groups")
            await _save_groups(transaction, created | changed, kind)
        # Only now, because bookings wait for these locks. Until the commit they see the old rules.
        await lock_resources(transaction, changed_ids)
        await _update_columns(context, plan)
    if not created and not changed_ids:
        return None

    switched = plan.index_changed_records("active")
    activated_ids = {resource_id for resource_id, resource in switched.items() if resource.active}
    deactivated_ids = switched.keys() - activated_ids
    await activate_resources(context, activated_ids)
    affected, drafts = await deactivate_resources(context, deactivated_ids)
    await announce_availability_changes(context, [*created, *changed_ids], drafts)
    await record_activity(
        context, "import.resources", plan.file_name, details=plan.count_outcomes()
    )
    return affected if deactivated_ids else None


async def _insert_resources(
    context: OperatorContext, resources: list[ImportedResource]
) -> ResourcesById:
    if not resources:
        return {}
    rows = [
        {name: getattr(resource, name) for name in _COLUMN_FIELDS} | {"check_in_since": context.now}
        for resource in resources
    ]
    statement = insert(ResourceRow).returning(ResourceRow.id, sort_by_parameter_order=True)
    return dict(zip(await context.connection.scalars(statement, rows), resources, strict=True))


async def _update_columns(context: OperatorContext, plan: ImportPlan[ImportedResource]) -> None:
    values_by_column = {
        name: {
            resource_id: getattr(resource, name)
            for resource_id, resource in plan.index_changed_records(name).items()
        }
        for name in _COLUMN_FIELDS
        if name != "active"
    }
    values_by_column["check_in_since"] = {
        row.stored_id: context.now
        for row in plan.rows
        if row.stored_id
        and row.previous
        and "check_in_minutes" in row.previous
        and is_stricter_check_in(row.previous["check_in_minutes"], row.record.check_in_minutes)
    }
    for name, value_by_id in values_by_column.items():
        if value_by_id:
            await update_column(context.connection, ResourceRow, name, value_by_id)


async def _save_administrators(transaction: Transaction, resources: ResourcesById) -> None:
    user_ids = dict((await transaction.execute(select(UserRow.username, UserRow.id))).all())
    rows = [
        {"resource_id": resource_id, "user_id": user_ids.get(username)}
        for resource_id, resource in resources.items()
        for username in resource.admins
    ]
    await _replace_rows(transaction, ResourceAdminRow, resources, rows)


async def _save_hours(transaction: Transaction, resources: ResourcesById) -> None:
    rows = [
        {"resource_id": resource_id, **period._asdict()}
        for resource_id, resource in resources.items()
        for period in parse_opening_hours(resource.opening_hours)
    ]
    await _replace_rows(transaction, OpeningPeriodRow, resources, rows)


async def _save_groups(transaction: Transaction, resources: ResourcesById, kind: GroupKind) -> None:
    pairs = [
        (resource_id, name)
        for resource_id, resource in resources.items()
        for name in getattr(resource, f"{kind}_groups")
    ]
    group_ids = await create_missing_groups(transaction, {name for _, name in pairs})
    rows = [
        {"resource_id": resource_id, "kind": kind, "group_id": group_ids[name]}
        for resource_id, name in pairs
    ]
    await _replace_rows(transaction, ResourceGroupRow, resources, rows, kind=kind)


async def _replace_rows(
    transaction: Transaction,
    model: type[ResourceAdminRow | OpeningPeriodRow | ResourceGroupRow],
    resource_ids: Collection[int],
    rows: list[dict[str, Any]],
    **column_values: str,
) -> None:
    has_resource = filter_by_ids(model.resource_id, resource_ids)
    await transaction.execute(delete(model).where(has_resource).filter_by(**column_values))
    if rows:
        await transaction.execute(insert(model), rows)
