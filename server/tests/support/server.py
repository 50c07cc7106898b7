import asyncio
import socket
from contextlib import asynccontextmanager
from types import SimpleNamespace

import uvicorn

from slotline.web.server_options import UVICORN_OPTIONS
from tests.support.waiting import wait_until


@asynccontextmanager
async def run_server(app, **options):
    config = uvicorn.Config(app, log_config=None, log_level="info", **UVICORN_OPTIONS | options)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            await wait_until(lambda: server.started)
            yield SimpleNamespace(app=app, address=f"127.0.0.1:{listening_socket.getsockname()[1]}")
        finally:
            server.should_exit = True
            await server_task
