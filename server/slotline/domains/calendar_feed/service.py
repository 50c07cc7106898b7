"""A user's private feed of their own reservations."""

from datetime import datetime

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode
from slotline.core.link_secrets import generate_secret, hash_secret
from slotline.domains.accounts.sessions import load_session_user
from slotline.domains.calendar_feed.events import HISTORY_PERIOD, SELECT_FEED_ROWS, build_event
from slotline.domains.calendar_feed.schemas import Feed
from slotline.domains.calendar_feed.texts import FEED_TEXTS
from slotline.domains.context import WriteContext
from slotline.domains.schedules.windows import WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow

_SELECT_OWNER = select(UserRow.id, UserRow.language).where(
    UserRow.calendar_feed_hash == bindparam("feed_hash"), UserRow.active
)
_SELECT_RESERVATIONS = SELECT_FEED_ROWS.where(
    ReservationRow.user_id == bindparam("user_id"), filter_ends_after(WINDOW_START)
)


async def create_feed_secret(context: WriteContext) -> str:
    """Return a new secret, which replaces the previous one."""
    secret = generate_secret()
    await _store_feed_hash(context, hash_secret(secret))
    # That may have waited for a revocation, which the new feed must not outlive.
    await load_session_user(context.connection, context.user.session_id, context.now)
    return secret


async def revoke_feed_secret(context: WriteContext) -> None:
    await _store_feed_hash(context, None)


async def load_user_feed(connection: AsyncConnection, secret: str, now: datetime) -> Feed:
    owner = (await connection.execute(_SELECT_OWNER, {"feed_hash": hash_secret(secret)})).first()
    if owner is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    parameters = {"user_id": owner.id, "window_start": now - HISTORY_PERIOD}
    events = [
        build_event(
            row,
            FEED_TEXTS[owner.language],
            now,
            key=str(row.id),
            summary=row.resource_name,
            description=row.description,
        )
        for row in await connection.execute(_SELECT_RESERVATIONS, parameters)
    ]
    return Feed("Slotline", events)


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
