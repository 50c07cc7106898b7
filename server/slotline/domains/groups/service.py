"""The operator creates groups and chooses their members."""

from collections.abc import Collection, Mapping, Sequence

from sqlalchemy import ARRAY, BigInteger, Text, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.queries import list_users
from slotline.domains.activity.schemas import ActivityAction
from slotline.domains.activity.service import diff_fields, record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.groups.queries import (
    find_group,
    get_group,
    list_group_ids_of_user,
    list_group_rules,
)
from slotline.domains.groups.schemas import Group, GroupFields
from slotline.domains.resource_events import publish_group_changes
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids
from slotline.models.groups import GroupMemberRow, GroupRow


async def create_group(context: OperatorContext, fields: GroupFields) -> Group:
    await _require_unused_name(context.connection, fields.name)
    group_id = (await create_missing_groups(context.connection, [fields.name]))[fields.name]
    await record_activity(context, "group.create", fields.name, subject_id=group_id)
    return await get_group(context.connection, group_id)


async def rename_group(context: OperatorContext, group_id: int, fields: GroupFields) -> Group:
    group = await get_group(context.connection, group_id)
    if differences := diff_fields(dict(group), dict(fields)):
        await _require_unused_name(context.connection, fields.name, except_id=group_id)
        await context.connection.execute(
            update(GroupRow).where(GroupRow.id == group_id).values(name=fields.name)
        )
        await record_activity(
            context, "group.update", fields.name, subject_id=group_id, details=differences
        )
        await publish_group_changes(context.connection, [group_id])
    return await get_group(context.connection, group_id)


async def delete_group(context: OperatorContext, group_id: int) -> Group:
    """Refuse while a resource names the group: without it, the resource could be open to all."""
    group = await get_group(context.connection, group_id)
    if rules := await list_group_rules(context.connection, group_id):
        resources = "; ".join(dict.fromkeys(rule.resource_name for rule in rules))
        raise InvalidFieldError(
            "groupId",
            FieldErrorCode.GROUP_IN_USE,
            f"First remove the group {group.name!r} from the rules of: {resources}",
            {"resources": resources},
        )
    await context.connection.execute(delete(GroupRow).where(GroupRow.id == group_id))
    await record_activity(context, "group.delete", group.name, subject_id=group_id)
    return group


async def add_members(context: OperatorContext, group_id: int, user_ids: Collection[int]) -> int:
    """Return the count of users who were not members yet."""
    group = await get_group(context.connection, group_id)
    users = await list_users(context.connection, filter_by_ids(UserRow.id, user_ids))
    pairs = [(group_id, user.id) for user in users]
    added_ids = await _insert_members(context.connection, pairs)
    await _record_and_publish_members(context, "group.add_members", group, added_ids)
    return len(added_ids)


async def remove_members(context: OperatorContext, group_id: int, user_ids: Collection[int]) -> int:
    """Return the count of users who were members."""
    group = await get_group(context.connection, group_id)
    statement = (
        delete(GroupMemberRow)
        .where(GroupMemberRow.group_id == group_id, filter_by_ids(GroupMemberRow.user_id, user_ids))
        .returning(GroupMemberRow.user_id)
    )
    removed_ids = list(await context.connection.scalars(statement))
    await _record_and_publish_members(context, "group.remove_members", group, removed_ids)
    return len(removed_ids)


async def set_user_groups(
    context: OperatorContext, user_id: int, group_ids: Collection[int]
) -> None:
    current_ids = set(await list_group_ids_of_user(context.connection, user_id))
    for group_id in sorted(set(group_ids) - current_ids):
        await add_members(context, group_id, [user_id])
    for group_id in sorted(current_ids - set(group_ids)):
        await remove_members(context, group_id, [user_id])


async def create_missing_groups(transaction: Transaction, names: Collection[str]) -> dict[str, int]:
    """Return the id of the group for each of `names`, which match in any letter case."""
    given_name = func.unnest(literal(list(names), ARRAY(Text))).column_valued("given_name")
    await transaction.execute(
        insert(GroupRow).from_select(["name"], select(given_name)).on_conflict_do_nothing()
    )
    result = await transaction.execute(
        select(given_name, GroupRow.id).where(func.lower(GroupRow.name) == func.lower(given_name))
    )
    return dict(result.all())


async def replace_memberships(
    transaction: Transaction, group_ids_by_user_id: Mapping[int, Collection[int]]
) -> None:
    previous_group_ids = await transaction.scalars(
        delete(GroupMemberRow)
        .where(filter_by_ids(GroupMemberRow.user_id, group_ids_by_user_id))
        .returning(GroupMemberRow.group_id)
    )
    pairs = [
        (group_id, user_id)
        for user_id, group_ids in group_ids_by_user_id.items()
        for group_id in group_ids
    ]
    await _insert_members(transaction, pairs)
    await publish_group_changes(
        transaction, set(previous_group_ids).union(*group_ids_by_user_id.values())
    )


async def _insert_members(transaction: Transaction, pairs: Sequence[tuple[int, int]]) -> list[int]:
    """Insert (group_id, user_id) `pairs`, and return the user id of each that was new."""
    rows = select(
        func.unnest(literal([group_id for group_id, _ in pairs], ARRAY(BigInteger))),
        func.unnest(literal([user_id for _, user_id in pairs], ARRAY(BigInteger))),
    )
    statement = (
        insert(GroupMemberRow)
        .from_select(["group_id", "user_id"], rows)
        .on_conflict_do_nothing()
        .returning(GroupMemberRow.user_id)
    )
    return list(await transaction.scalars(statement))


async def _record_and_publish_members(
    context: OperatorContext, action: ActivityAction, group: Group, user_ids: list[int]
) -> None:
    if not user_ids:
        return
    usernames = await context.connection.scalars(
        select(UserRow.username).where(filter_by_ids(UserRow.id, user_ids))
    )
    details = {"usernames": sorted(usernames)}
    await record_activity(context, action, group.name, subject_id=group.id, details=details)
    await publish_group_changes(context.connection, [group.id])


async def _require_unused_name(
    transaction: Transaction, name: str, except_id: int | None = None
) -> None:
    group = await find_group(transaction, name)
    if group and group.id != except_id:
        raise InvalidFieldError(
            "name",
            FieldErrorCode.GROUP_NAME_TAKEN,
            f"The group {group.name!r} already exists",
            {"name": group.name},
        )
