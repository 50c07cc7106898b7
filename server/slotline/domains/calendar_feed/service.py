"""A user's private feed. Only a hash of its secret is stored, so a backup does not reveal it."""

import hashlib
import secrets
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import fetch_dicts
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.context import WriteContext
from slotline.domains.schedules.windows import WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow

HISTORY_PERIOD = timedelta(days=90)

_SELECT_OWNER_ID = select(UserRow.id).where(
    UserRow.calendar_feed_hash == bindparam("feed_hash"), UserRow.active
)
_SELECT_RESERVATIONS = (
    select(ReservationRow.__table__, ResourceRow.name.label("resource_name"))
    .join_from(ReservationRow, ResourceRow)
    .where(
        ReservationRow.user_id == bindparam("user_id"),
        filter_ends_after(WINDOW_START),
        IS_PENDING_OR_APPROVED,
    )
    .order_by(ReservationRow.start_at, ReservationRow.id)
)


async def create_feed_secret(context: WriteContext) -> str:
    """Return a new secret, which replaces the previous one."""
    secret = secrets.token_urlsafe(32)
    await _store_feed_hash(context, _hash_secret(secret))
    return secret


async def revoke_feed_secret(context: WriteContext) -> None:
    await _store_feed_hash(context, None)


async def list_feed_reservations(
    connection: AsyncConnection, secret: str, now: datetime
) -> list[dict[str, Any]]:
    user_id = await connection.scalar(_SELECT_OWNER_ID, {"feed_hash": _hash_secret(secret)})
    if user_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    parameters = {"user_id": user_id, "window_start": now - HISTORY_PERIOD}
    return fetch_dicts(await connection.execute(_SELECT_RESERVATIONS, parameters))


async def _store_feed_hash(context: WriteContext, feed_hash: str | None) -> None:
    await context.connection.execute(
        update(UserRow)
        .where(UserRow.id == context.user.id)
        .values(
            calendar_feed_hash=feed_hash,
            calendar_feed_created_at=context.now if feed_hash else None,
            calendar_feed_revoked_at=None,
        )
    )


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
