"""Deactivates an account."""

from datetime import datetime
from typing import NamedTuple

from slotline.core.database import Transaction
from slotline.domains.accounts.operator import save_user_columns
from slotline.domains.accounts.sessions import revoke_user_sessions
from slotline.domains.reservations.operator import cancel_pending_reservations_of_user


class Deactivation(NamedTuple):
    ended_session_count: int
    cancelled_request_count: int


async def deactivate_user(connection: Transaction, user_id: int, now: datetime) -> Deactivation:
    """End the user's access and cancel their pending requests. Approved reservations remain."""
    # Resources and reservations are locked before the user's row.
    cancelled_requests = await cancel_pending_reservations_of_user(connection, user_id, now=now)
    # Revoking the feed and the sessions keeps a later activation from reviving them.
    await save_user_columns(connection, user_id, {"active": False, "calendar_feed_hash": None})
    session_count = await revoke_user_sessions(connection, user_id)
    return Deactivation(session_count, len(cancelled_requests))
