import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from slotline.api.live.hub import SocketHub
from slotline.api.live.listener import relay_events
from slotline.api.live.session_monitor import monitor_sessions
from slotline.domains.context import AppContext


@asynccontextmanager
async def run_socket_tasks(app: AppContext, hub: SocketHub) -> AsyncIterator[None]:
    """Run the background tasks that serve this process's sockets."""
    async with asyncio.TaskGroup() as group:
        tasks = [
            group.create_task(relay_events(app.settings.database_url, hub)),
            group.create_task(monitor_sessions(app, hub)),
        ]
        yield
        for task in tasks:
            task.cancel()
