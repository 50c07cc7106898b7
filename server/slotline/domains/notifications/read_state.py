"""Marks notifications as read, which also withdraws their mail."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, Update, bindparam, func, select, union, update
from sqlalchemy.orm import aliased

from slotline.core.events import RECIPIENT_KEY, build_notify_call
from slotline.domains.context import AnyWriteContext
from slotline.models.filters import filter_by_id_parameter
from slotline.models.notifications import IS_REQUEST, IS_UNREAD, NotificationRow
from slotline.models.reservations import IS_PENDING, ReservationRow


def build_read_update(*conditions: ColumnElement[bool]) -> Update:
    """Build the update of the unread notifications that match `conditions`. It takes `now`."""
    # Locked in id order, so that two writers cannot deadlock.
    selected_ids = (
        select(NotificationRow.id)
        .where(IS_UNREAD, *conditions)
        .order_by(NotificationRow.id)
        .with_for_update(key_share=True, of=NotificationRow)
    )
    return (
        update(NotificationRow)
        .where(NotificationRow.id.in_(selected_ids))
        .values(read_at=bindparam("now"))
    )


_PUBLISH_READ = build_notify_call(
    "notifications_read",
    notificationId=NotificationRow.id,
    **{RECIPIENT_KEY: NotificationRow.user_id},
)

_changed = aliased(ReservationRow)
_IS_CHANGED = filter_by_id_parameter(_changed.id, "reservation_ids")
# The notification of a series refers to its first occurrence, which may not be among the changed.
_SETTLED_REQUEST_IDS = union(
    select(_changed.id).where(_IS_CHANGED, _changed.series_id.is_(None)),
    select(func.unnest(func.array_agg(ReservationRow.id)))
    .where(ReservationRow.series_id.in_(select(_changed.series_id).where(_IS_CHANGED)))
    .group_by(ReservationRow.series_id)
    .having(~func.bool_or(IS_PENDING)),
)
_MARK_REQUESTS_READ = build_read_update(
    IS_REQUEST, NotificationRow.ref_id.in_(_SETTLED_REQUEST_IDS)
).returning(_PUBLISH_READ)


async def withdraw_notifications(
    context: AnyWriteContext, *conditions: ColumnElement[bool]
) -> None:
    """Mark the notifications that no longer need attention, and tell their owners' sockets."""
    statement = build_read_update(*conditions).returning(_PUBLISH_READ)
    await context.connection.execute(statement, {"now": context.now})


async def mark_requests_read(context: AnyWriteContext, reservation_ids: Collection[int]) -> None:
    """Mark the administrators' `reservation_new` of reservations that are no longer pending.

    That of a series stays unread while any of its occurrences is pending.
    """
    parameters = {"reservation_ids": list(reservation_ids), "now": context.now}
    await context.connection.execute(_MARK_REQUESTS_READ, parameters)
