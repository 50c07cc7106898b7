"""Relays the events of every process to the sockets that are open in this one."""

import asyncio
import json
import logging

from slotline.api.live.hub import RESYNC_EVENT, SocketHub
from slotline.core.database import open_driver_connection
from slotline.core.events import CHANNEL, RECIPIENT_KEY

APPLICATION_NAME = "slotline-listener"
HEARTBEAT_INTERVAL_SECONDS = 2
HEARTBEAT_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def relay_events(database_url: str, hub: SocketHub) -> None:
    """Listen on a connection outside the pool, and reconnect until cancelled."""
    while True:
        try:
            await _listen_for_events(database_url, hub)
        # No error may end this task: the sockets would stay open and silent.
        except Exception as error:
            logger.warning("The event listener is disconnected and will retry: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(database_url: str, hub: SocketHub) -> None:
    connection = await open_driver_connection(
        database_url, APPLICATION_NAME, HEARTBEAT_TIMEOUT_SECONDS
    )
    try:
        await connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: _dispatch_event(hub, str(payload))
        )
        # Events that were published while nothing listened are lost.
        hub.send_to_all(RESYNC_EVENT)
        # A connection that only listens would never notice that the network dropped it.
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


def _dispatch_event(hub: SocketHub, payload: str) -> None:
    event = json.loads(payload)
    recipient_id = event.pop(RECIPIENT_KEY, None)
    if recipient_id is None:
        hub.send_to_all(json.dumps(event))
    else:
        hub.send_to_user(recipient_id, json.dumps(event))
