"""Revokes what gives access to an account without its password."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update

from slotline.core.database import Transaction
from slotline.domains.accounts.queries import lock_users
from slotline.models.accounts import SessionRow, UserRow
from slotline.models.filters import filter_by_ids
from slotline.models.password_links import PasswordLinkRow


async def revoke_access(
    transaction: Transaction,
    user_ids: Collection[int],
    now: datetime,
    *,
    except_session_id: UUID | None = None,
) -> int:
    """Revoke the users' sessions and calendar feeds, and return the count of sessions."""
    # A sign-in holds this lock until its session is committed.
    await lock_users(transaction, user_ids)
    await transaction.execute(
        update(UserRow)
        .where(filter_by_ids(UserRow.id, user_ids), UserRow.calendar_feed_hash.is_not(None))
        .values(
            calendar_feed_hash=None, calendar_feed_created_at=None, calendar_feed_revoked_at=now
        )
    )
    result = await transaction.execute(
        delete(SessionRow).where(
            filter_by_ids(SessionRow.user_id, user_ids),
            SessionRow.id.is_distinct_from(except_session_id),
        )
    )
    return result.rowcount


async def revoke_password_links(transaction: Transaction, user_ids: Collection[int]) -> None:
    await transaction.execute(
        delete(PasswordLinkRow).where(filter_by_ids(PasswordLinkRow.user_id, user_ids))
    )
