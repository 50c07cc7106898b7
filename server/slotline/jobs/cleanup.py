from datetime import timedelta

from sqlalchemy import delete, text

from slotline.domains.context import AppContext
from slotline.jobs.broker import BROKER_SCHEMA
from slotline.models.accounts import PasswordAttemptRow, SessionRow
from slotline.models.idempotency import IdempotencyKeyRow
from slotline.models.password_links import PasswordLinkRow
from slotline.models.waitlist import WaitlistEntryRow

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)

# The broker hides a message that a worker has taken, and never deletes it.
_DELETE_CONSUMED_TASKS = text(f"DELETE FROM {BROKER_SCHEMA}.kombu_message WHERE NOT visible")


async def delete_expired_rows(app: AppContext) -> None:
    now = app.clock()
    async with app.database.begin() as connection:
        await connection.execute(delete(SessionRow).where(SessionRow.expires_at <= now))
        await connection.execute(
            delete(PasswordAttemptRow).where(PasswordAttemptRow.expires_at <= now)
        )
        await connection.execute(delete(PasswordLinkRow).where(PasswordLinkRow.expires_at <= now))
        await connection.execute(delete(WaitlistEntryRow).where(WaitlistEntryRow.end_at <= now))
        await connection.execute(
            delete(IdempotencyKeyRow).where(
                IdempotencyKeyRow.created_at <= now - IDEMPOTENCY_KEY_LIFETIME
            )
        )


async def delete_consumed_tasks(app: AppContext) -> None:
    async with app.database.begin() as connection:
        await connection.execute(_DELETE_CONSUMED_TASKS)
