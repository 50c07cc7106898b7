"""The last step of a change to a resource: tells open screens and the users concerned."""

from collections.abc import Collection, Sequence

from slotline.domains.context import AnyWriteContext
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.resource_events import publish_resource_changes
from slotline.domains.waitlist.offers import claim_freed_slots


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
