"""Publishes `resource_changed`, which makes open screens reload the resource."""

from collections.abc import Collection

from sqlalchemy import Select, select

from slotline.core.database import Transaction
from slotline.core.events import build_notify_call
from slotline.models.filters import filter_by_ids
from slotline.models.resource_groups import ResourceGroupRow
from slotline.models.resources import ResourceAdminRow, ResourceRow


async def publish_resource_changes(
    transaction: Transaction, resource_ids: Collection[int] | Select[int]
) -> None:
    notify_call = build_notify_call("resource_changed", resourceId=ResourceRow.id)
    await transaction.execute(select(notify_call).where(ResourceRow.id.in_(resource_ids)))


async def publish_group_changes(transaction: Transaction, group_ids: Collection[int]) -> None:
    """Publish the resources whose rules name one of `group_ids`."""
    is_changed = filter_by_ids(ResourceGroupRow.group_id, group_ids)
    await publish_resource_changes(
        transaction, select(ResourceGroupRow.resource_id).where(is_changed)
    )


async def publish_administrator_changes(
    transaction: Transaction, user_ids: Collection[int]
) -> None:
    """Publish the resources to which one of `user_ids` is assigned."""
    is_changed = filter_by_ids(ResourceAdminRow.user_id, user_ids)
    await publish_resource_changes(
        transaction, select(ResourceAdminRow.resource_id).where(is_changed)
    )
