"""Who administers a resource: a user with the admin role and a resource_admins row."""

from typing import Any

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.context import RequestContext, SessionUser
from slotline.models.resources import ResourceAdminRow, ResourceRow


def filter_administered(resource_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Match the caller's resources. Execute the statement with build_caller_parameters."""
    assigned_ids = select(ResourceAdminRow.resource_id).where(
        ResourceAdminRow.user_id == bindparam("administrator_id", type_=BigInteger)
    )
    return resource_id.in_(assigned_ids)


def build_caller_parameters(user: SessionUser) -> dict[str, Any]:
    return {"caller_id": user.id, "administrator_id": user.id if user.role == "admin" else None}


SELECT_ACTIVE_NAME = select(ResourceRow.name).where(
    ResourceRow.id == bindparam("resource_id"), ResourceRow.active
)
_SELECT_IS_ADMINISTRATOR = select(filter_administered(ResourceRow.id)).where(
    ResourceRow.id == bindparam("resource_id"), ResourceRow.active
)


async def get_active_resource_name(connection: AsyncConnection, resource_id: int) -> str:
    """Raise not_found for a missing or inactive resource."""
    name = await connection.scalar(SELECT_ACTIVE_NAME, {"resource_id": resource_id})
    if name is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return name


async def require_administrator(context: RequestContext, resource_id: int) -> None:
    """Raise not_found for a missing or inactive resource, and forbidden for another's."""
    is_administrator = await context.connection.scalar(
        _SELECT_IS_ADMINISTRATOR,
        {"resource_id": resource_id, **build_caller_parameters(context.user)},
    )
    if is_administrator is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if not is_administrator:
        raise ApiError(ErrorCode.FORBIDDEN)
