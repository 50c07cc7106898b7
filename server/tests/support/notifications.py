"""Creates and reads notifications without going through the routes that cause them."""

from sqlalchemy import select

from slotline.domains.notifications.events import ReservationSummary, notify_reservation_reviewed
from slotline.models.notifications import NotificationRow
from tests.support.clock import DEFAULT_NOW, parse_time


def build_summary(resource, **values):
    defaults = {
        "reservation_id": 7,
        "resource_id": resource.id,
        "resource_name": resource.name,
        "start": parse_time("10:00"),
        "end": parse_time("11:00"),
    }
    return ReservationSummary(**defaults | values)


async def notify_owner(connection, resource, owner, **values):
    defaults = {
        "status": "approved",
        "actor_display_name": "Andrei Admin",
        "reason": None,
        "now": DEFAULT_NOW,
        "mail_enabled": False,
    }
    await notify_reservation_reviewed(
        connection, build_summary(resource), owner_id=owner.id, **defaults | values
    )


async def create_notification(factory, resource, owner, **values):
    """Commit a review notification, and return its id."""
    async with factory.database.begin() as connection:
        await notify_owner(connection, resource, owner, **{"now": factory.clock()} | values)
    own_ids = select(NotificationRow.id).where(NotificationRow.user_id == owner.id)
    return max((await factory.execute(own_ids)).scalars())


async def list_recipient_ids(factory):
    statement = select(NotificationRow.user_id).order_by(NotificationRow.user_id)
    return list((await factory.execute(statement)).scalars())
