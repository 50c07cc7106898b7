"""How the operator assigns a resource's administrators."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.queries import get_user
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.resource_events import publish_resource_changes
from slotline.domains.resources.records import lock_resource_record
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.resources import ResourceAdminRow


class Candidate(NamedTuple):
    id: int
    username: str
    display_name: str
    active: bool


async def list_candidates(
    connection: AsyncConnection, assigned_ids: Collection[int]
) -> list[Candidate]:
    """Return the users with the admin role who are active or among `assigned_ids`, by name."""
    statement = (
        select(UserRow.id, UserRow.username, UserRow.display_name, UserRow.active)
        .where(UserRow.role == "admin", UserRow.active | UserRow.id.in_(assigned_ids))
        .order_by(order_by_name(UserRow.display_name))
    )
    return [Candidate(*row) for row in await connection.execute(statement)]


async def assign_administrator(context: OperatorContext, resource_id: int, user_id: int) -> None:
    connection = context.connection
    resource = await lock_resource_record(connection, resource_id)
    user = await get_user(connection, user_id)
    if user.role != "admin":
        raise InvalidFieldError(
            "userId",
            FieldErrorCode.ADMIN_ROLE_REQUIRED,
            f"The user {user.username!r} has the role member; give them the role admin first",
            {"username": user.username},
        )
    statement = insert(ResourceAdminRow).values(resource_id=resource_id, user_id=user_id)
    if (await connection.execute(statement.on_conflict_do_nothing())).rowcount == 0:
        return
    details = {"username": user.username}
    await record_activity(
        context, "resource.assign", resource.name, subject_id=resource_id, details=details
    )
    await publish_resource_changes(connection, [resource_id])


async def unassign_administrator(context: OperatorContext, resource_id: int, user_id: int) -> None:
    connection = context.connection
    resource = await lock_resource_record(connection, resource_id)
    user = await get_user(connection, user_id)
    statement = delete(ResourceAdminRow).filter_by(resource_id=resource_id, user_id=user_id)
    if (await connection.execute(statement)).rowcount == 0:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"The user {user.username!r} is not assigned to {resource.name!r}"
        )
    details = {"username": user.username}
    await record_activity(
        context, "resource.unassign", resource.name, subject_id=resource_id, details=details
    )
    await publish_resource_changes(connection, [resource_id])


async def replace_administrators(
    context: OperatorContext, resource_id: int, user_ids: Collection[int]
) -> None:
    """Keep exactly `user_ids`. This also removes the assignments of demoted users."""
    await lock_resource_record(context.connection, resource_id)
    statement = select(ResourceAdminRow.user_id).filter_by(resource_id=resource_id)
    assigned_ids = set(await context.connection.scalars(statement))
    for user_id in sorted(assigned_ids.difference(user_ids)):
        await unassign_administrator(context, resource_id, user_id)
    for user_id in sorted(set(user_ids) - assigned_ids):
        await assign_administrator(context, resource_id, user_id)
