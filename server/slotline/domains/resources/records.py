"""Resources as the operator sees them: every column, inactive ones included."""

from pydantic import ConfigDict
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.local_time import OpeningPeriod
from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.operator_lookup import filter_by_name
from slotline.domains.resources.schemas import BaseResource, BaseRules
from slotline.domains.schedules.policies import OPENING_PERIODS, lock_resources
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.resource_groups import ALLOWED_GROUPS, AUTOMATIC_GROUPS
from slotline.models.resources import ResourceAdminRow, ResourceRow


class ResourceRecord(BaseResource, BaseRules):
    # It fills forms, whose fields are in snake case.
    model_config = ConfigDict(serialize_by_alias=False)

    has_calendar_feed: bool
    # The usernames and ids of the assigned users who have the admin role.
    admins: list[str]
    admin_ids: list[int]
    opening_periods: list[OpeningPeriod]


_SELECT_ADMINS = (
    select(UserRow.id)
    .join(ResourceAdminRow)
    .where(ResourceAdminRow.resource_id == ResourceRow.id, UserRow.role == "admin")
    .order_by(order_by_name(UserRow.username))
)
_SELECT_RECORDS = select(
    ResourceRow.__table__,
    ResourceRow.calendar_feed_hash.is_not(None).label("has_calendar_feed"),
    func.array(_SELECT_ADMINS.scalar_subquery()).label("admin_ids"),
    func.array(_SELECT_ADMINS.with_only_columns(UserRow.username).scalar_subquery()).label(
        "admins"
    ),
    OPENING_PERIODS,
    ALLOWED_GROUPS,
    AUTOMATIC_GROUPS,
).order_by(order_by_name(ResourceRow.name))


async def list_resource_records(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> list[ResourceRecord]:
    rows = fetch_dicts(await connection.execute(_SELECT_RECORDS.where(*conditions)))
    return [ResourceRecord.model_validate(row) for row in rows]


async def list_active_resource_ids(connection: AsyncConnection) -> list[int]:
    return list(await connection.scalars(select(ResourceRow.id).where(ResourceRow.active)))


async def get_resource_record(connection: AsyncConnection, resource_id: int) -> ResourceRecord:
    records = await list_resource_records(connection, ResourceRow.id == resource_id)
    if not records:
        raise ApiError(ErrorCode.NOT_FOUND, f"No resource has the id {resource_id}")
    return records[0]


async def lock_resource_record(connection: Transaction, resource_id: int) -> ResourceRecord:
    await lock_resources(connection, [resource_id])
    return await get_resource_record(connection, resource_id)


async def find_resource_by_name(connection: AsyncConnection, name: str) -> ResourceRecord | None:
    records = await list_resource_records(connection, filter_by_name(ResourceRow.name, name))
    return records[0] if records else None


async def get_resource_by_name(connection: AsyncConnection, name: str) -> ResourceRecord:
    record = await find_resource_by_name(connection, name)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No resource has the name {name!r}")
    return record
