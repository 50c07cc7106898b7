"""Drains the outbox: one mail, in one transaction, for each user with due notifications.

Entries stay locked while their mail is sent and are deleted afterwards. A worker that is killed
in between loses nothing: the next run sends that mail, possibly for the second time.
"""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select

from slotline.core.database import Transaction
from slotline.domains.context import AppContext
from slotline.domains.mail import outbox
from slotline.domains.mail.digest import render_digest
from slotline.domains.mail.smtp import (
    REFUSAL_RETRY_INTERVAL,
    MailRefusedError,
    MailServerError,
    SmtpConfig,
    build_smtp_config,
    send_mail,
)
from slotline.domains.notifications.schemas import Notification
from slotline.domains.organisation.service import load_organisation_settings
from slotline.models.accounts import UserRow

MAX_REFUSED_AGE = timedelta(days=7)

logger = logging.getLogger(__name__)


async def drain_outbox(app: AppContext) -> None:
    if not app.settings.mail_enabled:
        return
    delay = timedelta(minutes=app.settings.mail_delay_minutes)
    async with app.database.begin() as connection:
        await outbox.discard_undeliverable_entries(connection)
        user_ids = await outbox.list_due_user_ids(connection, app.clock(), delay)
    smtp_config = build_smtp_config(app.settings)
    for user_id in user_ids:
        async with app.database.begin() as connection:
            now = app.clock()
            notifications = await outbox.lock_due_notifications(connection, user_id, now, delay)
            if not notifications:
                continue
            notification_ids = [notification.id for notification in notifications]
            try:
                await _send_digest(connection, smtp_config, user_id, notifications)
            except MailServerError as error:
                logger.warning("The mail server failed; the next run retries: %s", error)
                await outbox.record_failure(connection, notification_ids, str(error), now)
                return
            except MailRefusedError as error:
                logger.warning("Mail to user %d was refused: %s", user_id, error)
                await _handle_refusal(connection, notifications, str(error), now)
            else:
                await outbox.delete_entries(connection, notification_ids)
                # Newer entries wait and share one mail, so a busy thread is not a mail a minute.
                await outbox.postpone_user_entries(connection, user_id, now + delay)


async def _send_digest(
    connection: Transaction,
    smtp_config: SmtpConfig,
    user_id: int,
    notifications: list[Notification],
) -> None:
    user = (await connection.execute(select(UserRow.__table__).where(UserRow.id == user_id))).one()
    digest = render_digest(
        notifications,
        display_name=user.display_name,
        language=user.language,
        time_zone=(await load_organisation_settings(connection)).time_zone,
    )
    await send_mail(smtp_config, address=user.email, subject=digest.subject, body=digest.body)


async def _handle_refusal(
    connection: Transaction, notifications: list[Notification], error: str, now: datetime
) -> None:
    """Retry later, even after a permanent code: a relay or an address can be corrected."""
    notification_ids = [item.id for item in notifications]
    expired_ids = [item.id for item in notifications if item.created_at < now - MAX_REFUSED_AGE]
    await outbox.record_failure(connection, notification_ids, error, now + REFUSAL_RETRY_INTERVAL)
    await outbox.delete_entries(connection, expired_ids)
