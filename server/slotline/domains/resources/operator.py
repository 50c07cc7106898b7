"""What the operator does to resources and their administrators."""

from collections.abc import Collection
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction, fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.core.operator_fields import SINGLE_LINE
from slotline.core.operator_lookup import filter_by_name
from slotline.core.schema_types import EMPTY_AS_NONE, ApiModel, constrain_text
from slotline.domains.accounts.queries import get_user_by_username
from slotline.domains.schedules.policies import OPENING_PERIODS
from slotline.models.accounts import UserRow
from slotline.models.resources import (
    MAX_BOOKING_MINUTES,
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_TYPE_LENGTH,
    ResourceAdminRow,
    ResourceRow,
)


class ResourceFields(ApiModel):
    name: Annotated[str, constrain_text(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
    type: Annotated[str, constrain_text(min_length=1, max_length=MAX_TYPE_LENGTH), SINGLE_LINE]
    description: (
        Annotated[str, constrain_text(max_length=MAX_DESCRIPTION_LENGTH), EMPTY_AS_NONE] | None
    ) = None
    max_booking_minutes: int = Field(ge=1, le=MAX_BOOKING_MINUTES)
    active: bool = True


_ADMIN_USERNAMES = func.array(
    select(UserRow.username)
    .join(ResourceAdminRow)
    .where(ResourceAdminRow.resource_id == ResourceRow.id, UserRow.role == "admin")
    .order_by(func.lower(UserRow.username))
    .scalar_subquery()
)
_SELECT_RESOURCES = select(
    ResourceRow.__table__, _ADMIN_USERNAMES.label("admins"), OPENING_PERIODS
).order_by(func.lower(ResourceRow.name))


async def list_resources(connection: AsyncConnection) -> list[dict[str, Any]]:
    """Return each resource's columns, `admins` (usernames) and `opening_periods`, by name."""
    return fetch_dicts(await connection.execute(_SELECT_RESOURCES))


async def find_resource(connection: AsyncConnection, name: str) -> dict[str, Any] | None:
    has_name = filter_by_name(ResourceRow.name, name)
    resources = fetch_dicts(await connection.execute(_SELECT_RESOURCES.where(has_name)))
    return resources[0] if resources else None


async def get_resource(connection: AsyncConnection, name: str) -> dict[str, Any]:
    resource = await find_resource(connection, name)
    if resource is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No resource has the name {name!r}")
    return resource


async def create_resource(connection: Transaction, fields: ResourceFields) -> int:
    await _require_unused_name(connection, fields.name)
    columns = {name: getattr(fields, name) for name in ResourceFields.model_fields}
    result = await connection.execute(insert(ResourceRow).returning(ResourceRow.id), columns)
    return result.scalar_one()


async def update_resource(connection: Transaction, name: str, changes: dict[str, Any]) -> None:
    resource = await get_resource(connection, name)
    fields = ResourceFields.model_validate(resource | changes)
    await _require_unused_name(connection, fields.name, except_resource_id=resource["id"])
    columns = {column: getattr(fields, column) for column in changes}
    await save_resource_columns(connection, resource["id"], columns)


async def save_resource_columns(
    connection: Transaction, resource_id: int, columns: dict[str, Any]
) -> None:
    statement = update(ResourceRow).where(ResourceRow.id == resource_id).values(columns)
    await connection.execute(statement)


async def assign_administrator(connection: Transaction, name: str, username: str) -> None:
    resource = await get_resource(connection, name)
    user = await get_user_by_username(connection, username)
    if user.role != "admin":
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"The user {username!r} has the role member; give them the role admin first",
        )
    await _insert_assignments(connection, resource["id"], [user.id])


async def unassign_administrator(connection: Transaction, name: str, username: str) -> None:
    resource = await get_resource(connection, name)
    user = await get_user_by_username(connection, username)
    statement = delete(ResourceAdminRow).filter_by(resource_id=resource["id"], user_id=user.id)
    if (await connection.execute(statement)).rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND, f"The user {username!r} is not assigned to {name!r}")


async def replace_administrators(
    connection: Transaction, resource_id: int, user_ids: Collection[int]
) -> None:
    await connection.execute(delete(ResourceAdminRow).filter_by(resource_id=resource_id))
    await _insert_assignments(connection, resource_id, user_ids)


async def _insert_assignments(
    connection: Transaction, resource_id: int, user_ids: Collection[int]
) -> None:
    rows = [{"resource_id": resource_id, "user_id": user_id} for user_id in user_ids]
    if rows:
        await connection.execute(insert(ResourceAdminRow).on_conflict_do_nothing(), rows)


async def _require_unused_name(
    connection: AsyncConnection, name: str, except_resource_id: int | None = None
) -> None:
    resource = await find_resource(connection, name)
    if resource and resource["id"] != except_resource_id:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, f"The resource {resource['name']!r} already exists"
        )
