"""Creates notifications. Call one of these functions last in the transaction of its cause."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from sqlalchemy import Boolean, ColumnElement, Select, bindparam, insert, literal, select

from slotline.core.database import Transaction
from slotline.core.events import RECIPIENT_KEY, build_notify_call
from slotline.domains.notifications import recipients
from slotline.domains.notifications.schemas import NotificationParams
from slotline.models.accounts import UserRow
from slotline.models.mail import OutboxRow
from slotline.models.notifications import NotificationRow, NotificationType
from slotline.models.reservations import FinalStatus

MAX_PREVIEW_LENGTH = 140


@dataclass(frozen=True, kw_only=True)
class ReservationSummary:
    """A reservation, or the first of the `occurrence_count` affected occurrences of a series."""

    reservation_id: int
    resource_id: int
    resource_name: str
    start: datetime
    end: datetime
    series_id: int | None = None
    occurrence_count: int | None = None


class MessageSummary(Protocol):
    id: int
    resource_id: int
    sender_id: int
    sender_display_name: str
    body: str
    sent_at: datetime


def _build_statement(type_: NotificationType, is_recipient: ColumnElement[bool]) -> Select[None]:
    """Build the one statement that locks, inserts, queues mail and publishes the socket events.

    A user's row stays locked from before an id is drawn until the commit. That user's ids
    therefore become visible in ascending order, and a poll with `afterId` cannot skip one.
    """
    recipient = (
        select(UserRow.id, UserRow.email, UserRow.email_notifications)
        .where(UserRow.active, is_recipient)
        .order_by(UserRow.id)
        .with_for_update(key_share=True)
        .cte("recipient")
    )
    shared_names = ["ref_id", "resource_id", "title", "params", "created_at"]
    shared_values = [
        bindparam(name, type_=NotificationRow.__table__.c[name].type) for name in shared_names
    ]
    inserted = (
        insert(NotificationRow)
        .from_select(
            ["user_id", "type", *shared_names],
            select(recipient.c.id, literal(type_), *shared_values),
        )
        .returning(NotificationRow.id, NotificationRow.user_id)
        .cte("inserted")
    )
    queued = insert(OutboxRow).from_select(
        ["notification_id"],
        select(inserted.c.id)
        .join(recipient, recipient.c.id == inserted.c.user_id)
        .where(
            bindparam("mail_enabled", type_=Boolean),
            recipient.c.email.is_not(None),
            recipient.c.email_notifications,
        ),
    )
    notify_call = build_notify_call("notification_new", **{RECIPIENT_KEY: inserted.c.user_id})
    return select(notify_call).add_cte(queued.cte("queued"))


_NOTIFY_ADMINISTRATORS = _build_statement("reservation_new", recipients.IS_ADMINISTRATOR)
_NOTIFY_OWNER = _build_statement("reservation_reviewed", recipients.IS_OWNER)
_NOTIFY_THREAD = _build_statement("message_new", recipients.IS_MESSAGE_RECIPIENT)


async def notify_reservation_requested(
    connection: Transaction,
    summary: ReservationSummary,
    *,
    actor_display_name: str,
    now: datetime,
    mail_enabled: bool,
) -> None:
    await connection.execute(
        _NOTIFY_ADMINISTRATORS,
        {
            **_build_reservation_values(summary, actor_display_name=actor_display_name),
            "title": f"{actor_display_name} requested {summary.resource_name}",
            "created_at": now,
            "mail_enabled": mail_enabled,
        },
    )


async def notify_reservation_reviewed(
    connection: Transaction,
    summary: ReservationSummary,
    *,
    owner_id: int,
    status: FinalStatus,
    actor_display_name: str | None,
    reason: str | None,
    now: datetime,
    mail_enabled: bool,
) -> None:
    """`actor_display_name` is None when the operator cancelled the reservation."""
    await connection.execute(
        _NOTIFY_OWNER,
        {
            **_build_reservation_values(
                summary, actor_display_name=actor_display_name, status=status, reason=reason
            ),
            "owner_id": owner_id,
            "title": f"Your reservation of {summary.resource_name} was {status}",
            "created_at": now,
            "mail_enabled": mail_enabled,
        },
    )


async def notify_message_sent(
    connection: Transaction, message: MessageSummary, *, resource_name: str, mail_enabled: bool
) -> None:
    params = NotificationParams(
        resource_name=resource_name,
        actor_display_name=message.sender_display_name,
        preview=_build_preview(message.body),
    )
    await connection.execute(
        _NOTIFY_THREAD,
        {
            "ref_id": message.id,
            "resource_id": message.resource_id,
            "params": _dump_params(params),
            "sender_id": message.sender_id,
            "window_start": message.sent_at - recipients.PARTICIPATION_PERIOD,
            "title": f"{message.sender_display_name} wrote about {resource_name}",
            "created_at": message.sent_at,
            "mail_enabled": mail_enabled,
        },
    )


def _build_reservation_values(summary: ReservationSummary, **details: Any) -> dict[str, Any]:
    params = NotificationParams(
        resource_name=summary.resource_name,
        start=summary.start,
        end=summary.end,
        series_id=summary.series_id,
        occurrence_count=summary.occurrence_count,
        **details,
    )
    return {
        "ref_id": summary.reservation_id,
        "resource_id": summary.resource_id,
        "params": _dump_params(params),
    }


def _dump_params(params: NotificationParams) -> dict[str, Any]:
    return params.model_dump(mode="json", exclude_none=True)


def _build_preview(body: str) -> str:
    line = " ".join(body.split())
    return line if len(line) <= MAX_PREVIEW_LENGTH else line[: MAX_PREVIEW_LENGTH - 1] + "…"
