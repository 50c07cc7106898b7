"""Queries on the mail outbox. An entry is due once its notification is older than the delay."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.config import MAX_MAIL_DELAY_MINUTES
from slotline.core.database import Transaction, fetch_dicts
from slotline.domains.notifications.schemas import Notification
from slotline.models.accounts import UserRow
from slotline.models.mail import OutboxRow
from slotline.models.notifications import NotificationRow

# An entry waits for at most twice the delay, plus the interval between the worker's runs.
OVERDUE_AFTER = timedelta(minutes=2 * MAX_MAIL_DELAY_MINUTES + 5)

_ENTRIES = select(OutboxRow.notification_id).join(NotificationRow).join(UserRow)
_IS_DELIVERABLE = (
    NotificationRow.read_at.is_(None)
    & UserRow.active
    & UserRow.email_notifications
    & UserRow.email.is_not(None)
)


@dataclass(frozen=True)
class OutboxBacklog:
    overdue_count: int
    oldest_queued_at: datetime | None
    last_error: str | None


async def discard_undeliverable_entries(connection: Transaction) -> None:
    """Discard what was read since it was queued, or whose user no longer receives mail."""
    entry_ids = _ENTRIES.where(~_IS_DELIVERABLE).with_for_update(of=OutboxRow, skip_locked=True)
    await connection.execute(delete(OutboxRow).where(OutboxRow.notification_id.in_(entry_ids)))


async def list_due_user_ids(
    connection: AsyncConnection, now: datetime, delay: timedelta
) -> list[int]:
    statement = (
        _ENTRIES.with_only_columns(UserRow.id)
        .where(_filter_due(now, delay))
        .group_by(UserRow.id)
        # Users whose mail failed come last, so that one such mail cannot delay the others.
        .order_by(func.max(OutboxRow.postponed_until).nulls_first(), UserRow.id)
    )
    return list(await connection.scalars(statement))


async def lock_due_notifications(
    connection: Transaction, user_id: int, now: datetime, delay: timedelta
) -> list[Notification]:
    """Lock the user's due entries, except those that another worker is sending."""
    statement = (
        _ENTRIES.with_only_columns(NotificationRow.__table__)
        .where(UserRow.id == user_id, _filter_due(now, delay))
        .order_by(NotificationRow.id)
        .with_for_update(of=OutboxRow, skip_locked=True)
    )
    rows = fetch_dicts(await connection.execute(statement))
    return [Notification.model_validate(row) for row in rows]


async def delete_entries(connection: Transaction, notification_ids: list[int]) -> None:
    await connection.execute(
        delete(OutboxRow).where(OutboxRow.notification_id.in_(notification_ids))
    )


async def record_failure(
    connection: Transaction, notification_ids: list[int], error: str, retry_at: datetime
) -> None:
    await connection.execute(
        update(OutboxRow)
        .where(OutboxRow.notification_id.in_(notification_ids))
        .values(last_error=error, postponed_until=retry_at)
    )


async def postpone_user_entries(connection: Transaction, user_id: int, until: datetime) -> None:
    entry_ids = _ENTRIES.where(UserRow.id == user_id).with_for_update(
        of=OutboxRow, skip_locked=True
    )
    await connection.execute(
        update(OutboxRow)
        .where(OutboxRow.notification_id.in_(entry_ids))
        .values(postponed_until=until)
    )


async def load_outbox_backlog(connection: AsyncConnection, now: datetime) -> OutboxBacklog:
    """Summarise the entries that failed, or that a running worker would have sent by now."""
    statement = _ENTRIES.with_only_columns(
        func.count(), func.min(NotificationRow.created_at), func.max(OutboxRow.last_error)
    ).where(
        _IS_DELIVERABLE,
        OutboxRow.last_error.is_not(None) | (NotificationRow.created_at <= now - OVERDUE_AFTER),
    )
    return OutboxBacklog(*(await connection.execute(statement)).one())


def _filter_due(now: datetime, delay: timedelta) -> ColumnElement[bool]:
    return (
        _IS_DELIVERABLE
        & (NotificationRow.created_at <= now - delay)
        & or_(OutboxRow.postponed_until.is_(None), OutboxRow.postponed_until <= now)
    )
