"""Records since when the API has been up, so that an outage never makes a no-show."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import case, literal
from sqlalchemy.dialects.postgresql import insert

from slotline.domains.context import AppContext
from slotline.models.uptime import UptimeRow

HEARTBEAT_INTERVAL = timedelta(seconds=10)
# A longer gap is an outage that no process noticed, such as a suspended host.
MAX_HEARTBEAT_GAP = 3 * HEARTBEAT_INTERVAL

logger = logging.getLogger(__name__)


@asynccontextmanager
async def record_uptime(app: AppContext) -> AsyncIterator[None]:
    """Send heartbeats for as long as this process serves the API."""
    async with asyncio.TaskGroup() as group:
        task = group.create_task(_send_heartbeats(app))
        yield
        task.cancel()


async def _send_heartbeats(app: AppContext) -> None:
    was_interrupted = True
    while True:
        try:
            await record_heartbeat(app, was_interrupted=was_interrupted)
            was_interrupted = False
        except Exception as error:
            if not was_interrupted:
                logger.warning("Cannot record the uptime: %s", error)
            was_interrupted = True
        await asyncio.sleep(HEARTBEAT_INTERVAL.total_seconds())


async def record_heartbeat(app: AppContext, *, was_interrupted: bool) -> None:
    """`was_interrupted` says that this process has just started, or had lost the database."""
    now = app.clock()
    has_restarted = literal(was_interrupted) | (UptimeRow.last_seen_at < now - MAX_HEARTBEAT_GAP)
    changes = {
        "up_since": case((has_restarted, now), else_=UptimeRow.up_since),
        "last_seen_at": now,
    }
    async with app.database.begin() as connection:
        await connection.execute(
            insert(UptimeRow)
            .values(id=1, up_since=now, last_seen_at=now)
            .on_conflict_do_update(index_elements=[UptimeRow.id], set_=changes)
        )
