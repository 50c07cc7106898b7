"""Following and muting a resource's thread."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from slotline.domains.context import WriteContext
from slotline.domains.messages.schemas import Subscription
from slotline.domains.schedules.access import get_active_resource_name
from slotline.models.messages import SubscriptionRow


async def set_subscription(context: WriteContext, resource_id: int, state: Subscription) -> None:
    await get_active_resource_name(context.connection, resource_id)
    key = {"resource_id": resource_id, "user_id": context.user.id}
    if state == "default":
        await context.connection.execute(delete(SubscriptionRow).filter_by(**key))
    else:
        await context.connection.execute(
            insert(SubscriptionRow)
            .values(**key, state=state)
            .on_conflict_do_update(index_elements=list(key), set_={"state": state})
        )
