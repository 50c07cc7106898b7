"""The groups that may reserve a resource, and those whose requests it approves automatically."""

from collections.abc import Collection

from sqlalchemy import delete, insert

from slotline.core.database import Transaction
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.groups.queries import find_group
from slotline.models.resource_groups import GroupKind, ResourceGroupRow


async def replace_groups(
    connection: Transaction, resource_id: int, kind: GroupKind, names: Collection[str]
) -> None:
    group_ids = {await _get_group_id(connection, kind, name) for name in names}
    await connection.execute(delete(ResourceGroupRow).filter_by(resource_id=resource_id, kind=kind))
    if group_ids:
        statement = insert(ResourceGroupRow).values(resource_id=resource_id, kind=kind)
        await connection.execute(statement, [{"group_id": group_id} for group_id in group_ids])


async def _get_group_id(connection: Transaction, kind: GroupKind, name: str) -> int:
    group = await find_group(connection, name)
    if group is None:
        raise InvalidFieldError(
            f"{kind}Groups",
            FieldErrorCode.UNKNOWN_GROUP,
            f"No group has the name {name!r}",
            {"name": name},
        )
    return group.id
