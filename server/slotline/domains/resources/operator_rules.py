"""How the operator sets a resource's booking rules."""

from pydantic import BaseModel, Field
from sqlalchemy import delete, insert

from slotline.booking.local_time import OpeningPeriod
from slotline.core.database import Transaction
from slotline.domains.resources.operator import get_resource, save_resource_columns
from slotline.domains.schedules.policies import lock_resources
from slotline.models.resources import (
    MAX_ADVANCE_DAYS,
    MAX_BUFFER_MINUTES,
    MAX_WEEKLY_QUOTA_MINUTES,
    OpeningPeriodRow,
)


class LimitChanges(BaseModel):
    """New values for a resource's limits. Zero turns a limit off."""

    buffer_minutes: int = Field(default=0, ge=0, le=MAX_BUFFER_MINUTES)
    max_advance_days: int = Field(default=0, ge=0, le=MAX_ADVANCE_DAYS)
    weekly_quota_minutes: int = Field(default=0, ge=0, le=MAX_WEEKLY_QUOTA_MINUTES)


async def set_limits(connection: Transaction, name: str, changes: LimitChanges) -> None:
    resource = await get_resource(connection, name)
    stored_values = {
        "buffer_minutes": changes.buffer_minutes,
        "max_advance_days": changes.max_advance_days or None,
        "weekly_quota_minutes": changes.weekly_quota_minutes or None,
    }
    columns = {column: stored_values[column] for column in changes.model_fields_set}
    await save_resource_columns(connection, resource["id"], columns)


async def set_opening_hours(
    connection: Transaction, name: str, periods: list[OpeningPeriod]
) -> None:
    """Replace the resource's week. Without periods it is always open."""
    resource_id = (await get_resource(connection, name))["id"]
    await lock_resources(connection, [resource_id])
    await connection.execute(delete(OpeningPeriodRow).filter_by(resource_id=resource_id))
    if periods:
        rows = [period._asdict() | {"resource_id": resource_id} for period in periods]
        await connection.execute(insert(OpeningPeriodRow), rows)
