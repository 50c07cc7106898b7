"""Closes sockets whose session has ended.

Reading the tables covers every cause alike: sign-out, expiry, revocation, deactivation, direct SQL.
"""

import asyncio
import logging

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from slotline.api.live.hub import CloseCode, SocketHub
from slotline.domains.accounts.sessions import IS_SESSION_VALID
from slotline.domains.context import AppContext
from slotline.models.accounts import SessionRow, UserRow

CHECK_INTERVAL_SECONDS = 2

logger = logging.getLogger(__name__)

_SELECT_VALID_SESSION_IDS = (
    select(SessionRow.id)
    .join(UserRow)
    .where(SessionRow.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))), IS_SESSION_VALID)
)


async def monitor_sessions(app: AppContext, hub: SocketHub) -> None:
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        try:
            await _close_ended_sessions(app, hub)
        # No error may end this task: a revoked session would keep its socket.
        except Exception as error:
            logger.warning("The sessions of open sockets were not checked: %r", error)


async def _close_ended_sessions(app: AppContext, hub: SocketHub) -> None:
    subscriptions = hub.list_subscriptions()
    if not subscriptions:
        return
    parameters = {"session_ids": [item.session_id for item in subscriptions], "now": app.clock()}
    async with app.database.connect() as connection:
        valid_ids = set(await connection.scalars(_SELECT_VALID_SESSION_IDS, parameters))
    for subscription in subscriptions:
        if subscription.session_id not in valid_ids:
            subscription.queue.put_nowait(CloseCode.SESSION_ENDED)
