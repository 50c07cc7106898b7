"""A TCP relay to the test database that can stop forwarding without closing its connections."""

import asyncio
from contextlib import asynccontextmanager, suppress

import psycopg
from sqlalchemy import URL


class DatabaseRelay:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            info = connection.info
            self._host, self._port = info.host, info.port
            self._url = URL.create(
                "postgresql", info.user, info.password or None, "127.0.0.1", None, info.dbname
            )
        self._writers = []
        self._stalled_writers = set()

    def stall_open_connections(self):
        self._stalled_writers.update(self._writers)

    @asynccontextmanager
    async def listen(self):
        """Yield the database's URL through the relay."""
        async with await asyncio.start_server(self._relay_connection, "127.0.0.1", 0) as server:
            url = self._url.set(port=server.sockets[0].getsockname()[1])
            yield url.render_as_string(hide_password=False)
            for writer in self._writers:
                writer.close()

    async def _relay_connection(self, client_reader, client_writer):
        if self._host.startswith("/"):
            streams = await asyncio.open_unix_connection(f"{self._host}/.s.PGSQL.{self._port}")
        else:
            streams = await asyncio.open_connection(self._host, self._port)
        server_reader, server_writer = streams
        self._writers += [client_writer, server_writer]
        await asyncio.gather(
            self._forward_bytes(client_reader, server_writer),
            self._forward_bytes(server_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while (chunk := await reader.read(65536)) and writer not in self._stalled_writers:
                writer.write(chunk)
        if writer not in self._stalled_writers:
            writer.close()
