"""Creates and reads notifications without going through the routes that cause them."""

from types import SimpleNamespace

from sqlalchemy import select

from slotline.domains.context import OperatorContext
from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.models.notifications import NotificationRow
from tests.support.api import list_items
from tests.support.clock import DEFAULT_NOW, parse_time


def build_draft(resource, notification_type="reservation_reviewed", params=None, **recipients):
    defaults = {
        "resource_name": resource.name,
        "actor_display_name": "Andrei Admin",
        "start": parse_time("10:00"),
        "end": parse_time("11:00"),
        "status": "approved",
    }
    return NotificationDraft(
        type=notification_type,
        ref_id=7,
        resource_id=resource.id,
        params=NotificationParams(**defaults | (params or {})),
        **recipients,
    )


async def send_drafts(connection, *drafts, now=DEFAULT_NOW, mail_enabled=False, actor_id=None):
    context = OperatorContext(connection, now, SimpleNamespace(mail_enabled=mail_enabled), actor_id)
    await send_notifications(context, drafts)


async def notify_owner(connection, resource, owner, now=DEFAULT_NOW, mail_enabled=False, **params):
    draft = build_draft(resource, params=params, recipient_ids=[owner.id])
    await send_drafts(connection, draft, now=now, mail_enabled=mail_enabled)


async def create_notification(factory, resource, owner, **values):
    """Commit a review notification, and return its id."""
    async with factory.database.begin() as connection:
        await notify_owner(connection, resource, owner, **{"now": factory.clock()} | values)
    own_ids = select(NotificationRow.id).where(NotificationRow.user_id == owner.id)
    return max((await factory.execute(own_ids)).scalars())


async def list_notifications(client, user, notification_type):
    items = await list_items(client, user, "/notifications")
    return [item for item in items if item["type"] == notification_type]


async def list_recipient_ids(factory):
    statement = select(NotificationRow.user_id).order_by(NotificationRow.user_id)
    return list((await factory.execute(statement)).scalars())
