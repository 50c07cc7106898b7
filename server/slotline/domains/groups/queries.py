"""Finds groups and their members."""

from typing import get_args

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode, FieldErrorCode, InvalidFieldError
from slotline.core.operator_lookup import filter_by_name
from slotline.core.table_paging import TablePage, TableQuery, load_table_page
from slotline.domains.accounts.fields import normalize_identifier
from slotline.domains.groups.schemas import Group, GroupRule
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.groups import GroupMemberRow, GroupRow, select_group_names
from slotline.models.resource_groups import GroupKind, ResourceGroupRow
from slotline.models.resources import ResourceRow

MEMBER_COUNT = (
    select(func.count()).where(GroupMemberRow.group_id == GroupRow.id).scalar_subquery()
).label("member_count")
SELECT_GROUPS = select(GroupRow.id, GroupRow.name, MEMBER_COUNT)


async def list_groups(connection: AsyncConnection) -> list[Group]:
    return await _fetch_groups(connection)


async def get_group(connection: AsyncConnection, group_id: int) -> Group:
    groups = await _fetch_groups(connection, GroupRow.id == group_id)
    if not groups:
        raise ApiError(ErrorCode.NOT_FOUND, f"No group has the id {group_id}")
    return groups[0]


async def find_group(connection: AsyncConnection, name: str) -> Group | None:
    groups = await _fetch_groups(
        connection, filter_by_name(GroupRow.name, normalize_identifier(name))
    )
    return groups[0] if groups else None


async def get_group_by_name(connection: AsyncConnection, name: str) -> Group:
    group = await find_group(connection, name)
    if group is None:
        raise InvalidFieldError(
            "name", FieldErrorCode.UNKNOWN_GROUP, f"No group has the name {name!r}", {"name": name}
        )
    return group


async def list_group_names_by_user(connection: AsyncConnection) -> dict[int, list[str]]:
    result = await connection.execute(select(UserRow.id, select_group_names(UserRow.id)))
    return dict(result.all())


async def list_group_ids_of_user(connection: AsyncConnection, user_id: int) -> list[int]:
    statement = select(GroupMemberRow.group_id).where(GroupMemberRow.user_id == user_id)
    return list(await connection.scalars(statement))


async def list_usernames_by_group(connection: AsyncConnection) -> dict[int, list[str]]:
    usernames = (
        select(UserRow.username)
        .join(GroupMemberRow)
        .where(GroupMemberRow.group_id == GroupRow.id)
        .order_by(order_by_name(UserRow.username))
    )
    result = await connection.execute(select(GroupRow.id, func.array(usernames.scalar_subquery())))
    return dict(result.all())


async def list_group_rules(connection: AsyncConnection, group_id: int) -> list[GroupRule]:
    statement = (
        select(ResourceRow.id, ResourceRow.name, ResourceGroupRow.kind)
        .join(ResourceGroupRow)
        .where(ResourceGroupRow.group_id == group_id)
        .order_by(order_by_name(ResourceRow.name), ResourceGroupRow.kind)
    )
    return [GroupRule(*row) for row in await connection.execute(statement)]


async def load_groups_page(connection: AsyncConnection, query: TableQuery) -> TablePage:
    """Each row has the fields of Group, and the resource names `allowed` and `automatic`."""
    return await load_table_page(
        connection,
        SELECT_GROUPS.add_columns(*map(_select_resource_names, get_args(GroupKind))),
        query,
        sort_columns={"name": order_by_name(GroupRow.name), "members": MEMBER_COUNT},
        search_columns=[GroupRow.name],
        tiebreaker=GroupRow.id,
    )


def _select_resource_names(kind: GroupKind) -> ColumnElement[list[str]]:
    names = (
        select(ResourceRow.name)
        .join(ResourceGroupRow)
        .where(ResourceGroupRow.group_id == GroupRow.id, ResourceGroupRow.kind == kind)
        .order_by(order_by_name(ResourceRow.name))
    )
    return func.array(names.scalar_subquery()).label(kind)


async def _fetch_groups(
    connection: AsyncConnection, *conditions: ColumnElement[bool]
) -> list[Group]:
    statement = SELECT_GROUPS.where(*conditions).order_by(order_by_name(GroupRow.name))
    return [Group.model_validate(row) for row in fetch_dicts(await connection.execute(statement))]
