"""The last step of a change to a resource: tells open screens and the users concerned."""

from collections.abc import Collection, Sequence

from sqlalchemy import select

from slotline.core.database import Transaction
from slotline.core.events import build_notify_call
from slotline.domains.context import AnyWriteContext
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.waitlist.offers import claim_freed_slots
from slotline.models.resources import ResourceRow


async def publish_resource_changes(connection: Transaction, resource_ids: Collection[int]) -> None:
    notify_call = build_notify_call("resource_changed", resourceId=ResourceRow.id)
    await connection.execute(select(notify_call).where(ResourceRow.id.in_(resource_ids)))


async def announce_availability_changes(
    context: AnyWriteContext,
    resource_ids: Collection[int],
    drafts: Sequence[NotificationDraft] = (),
) -> None:
    """Publish the change, and send `drafts` together with the waitlist's offers.

    The caller holds the locks of `resource_ids`. This locks users, so call it once.
    """
    await publish_resource_changes(context.connection, resource_ids)
    offers = await claim_freed_slots(context, resource_ids)
    await send_notifications(context, [*drafts, *offers])
