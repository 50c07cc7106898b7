"""How the operator sets a resource's booking rules and opening hours."""

from sqlalchemy import delete, insert

from slotline.booking.local_time import OpeningPeriod
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.resources.changes import announce_availability_changes
from slotline.domains.resources.groups import replace_groups
from slotline.domains.resources.opening_hours_text import (
    format_opening_hours,
    validate_opening_periods,
)
from slotline.domains.resources.operator import save_resource_columns
from slotline.domains.resources.operator_schemas import RuleChanges
from slotline.domains.resources.records import get_resource_record, lock_resource_record
from slotline.models.resources import OpeningPeriodRow

_GROUP_FIELDS = {"allowed_groups", "automatic_groups"}


async def set_rules(context: OperatorContext, resource_id: int, changes: RuleChanges) -> None:
    connection = context.connection
    before = await lock_resource_record(connection, resource_id)
    columns = changes.model_dump(exclude_unset=True, by_alias=False, exclude=_GROUP_FIELDS)
    if is_stricter_check_in(before.check_in_minutes, changes.check_in_minutes):
        columns["check_in_since"] = context.now
    if columns:
        await save_resource_columns(connection, resource_id, columns)
    if "allowed_groups" in changes.model_fields_set:
        await replace_groups(connection, resource_id, "allowed", changes.allowed_groups)
    if "automatic_groups" in changes.model_fields_set:
        await replace_groups(connection, resource_id, "automatic", changes.automatic_groups)

    after = await get_resource_record(connection, resource_id)
    if differences := diff_fields(dict(before), dict(after)):
        await record_activity(
            context, "resource.set_rules", after.name, subject_id=resource_id, details=differences
        )
        await announce_availability_changes(context, [resource_id])


async def set_opening_hours(
    context: OperatorContext, resource_id: int, periods: list[OpeningPeriod]
) -> None:
    """Replace the resource's week. Without periods it is always open."""
    validate_opening_periods(periods)
    connection = context.connection
    resource = await lock_resource_record(connection, resource_id)
    differences = diff_fields(
        {"opening_hours": format_opening_hours(resource.opening_periods)},
        {"opening_hours": format_opening_hours(sorted(periods))},
    )
    if not differences:
        return
    await connection.execute(delete(OpeningPeriodRow).filter_by(resource_id=resource_id))
    if periods:
        rows = [period._asdict() | {"resource_id": resource_id} for period in periods]
        await connection.execute(insert(OpeningPeriodRow), rows)
    await record_activity(
        context,
        "resource.set_opening_hours",
        resource.name,
        subject_id=resource_id,
        details=differences,
    )
    await announce_availability_changes(context, [resource_id])


def is_stricter_check_in(old_minutes: int | None, new_minutes: int | None) -> bool:
    return new_minutes is not None and (old_minutes is None or new_minutes < old_minutes)
