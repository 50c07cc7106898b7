"""The real server with a clock that its parent process sets. The seed and the app tests use it.

It migrates DATABASE_URL, listens on an ephemeral loopback port and prints {"port": N}. It then
answers one JSON command per line of standard input, and exits when that input closes.
"""

import argparse
import asyncio
import gc
import json
import logging
import socket
import sys
from datetime import datetime, timedelta

import uvicorn
import uvloop
from passlib.hash import bcrypt_sha256
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from slotline.app import GC_ALLOCATION_THRESHOLD, create_app
from slotline.core.clock import get_utc_now
from slotline.core.config import Settings
from slotline.domains.accounts.sessions import create_session
from slotline.domains.context import AppContext
from slotline.migrations.upgrade import upgrade_database
from slotline.models.metadata import metadata

MINIMUM_BCRYPT_ROUNDS = 4
# One statement, because every test runs it.
DELETES = "".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
DELETE_ALL_ROWS = text(f"DO $$ BEGIN {DELETES} END $$")


class OffsetClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def __call__(self) -> datetime:
        return get_utc_now() + self.offset


class Commands:
    def __init__(self, context: AppContext, clock: OffsetClock) -> None:
        self.context = context
        self.clock = clock

    async def set_time(self, now: str) -> None:
        self.clock.offset = datetime.fromisoformat(now) - get_utc_now()

    async def hash_password(self, password: str) -> str:
        return bcrypt_sha256.using(rounds=MINIMUM_BCRYPT_ROUNDS).hash(password)

    async def issue_token(self, user_id: int) -> dict[str, str]:
        async with self.context.database.begin() as connection:
            issued = await create_session(
                connection, user_id, now=self.clock(), settings=self.context.settings
            )
        return {"token": issued.token, "expiresAt": issued.expires_at.isoformat()}

    async def delete_all_rows(self) -> None:
        try:
            await self._empty_tables()
        except DBAPIError:
            # A write that the previous test left in flight committed between two of the deletes.
            await self._empty_tables()

    async def _empty_tables(self) -> None:
        async with self.context.database.begin() as connection:
            await connection.execute(DELETE_ALL_ROWS)


def write_reply(reply: object) -> None:
    print(json.dumps(reply), flush=True)


async def run_server(
    settings: Settings, certificate_file: str | None, key_file: str | None
) -> None:
    clock = OffsetClock()
    app = create_app(settings, clock)
    config = uvicorn.Config(
        app,
        ssl_certfile=certificate_file,
        ssl_keyfile=key_file,
        log_level="warning",
        timeout_graceful_shutdown=1,
        # A client could otherwise reuse an idle connection just as the server closes it.
        timeout_keep_alive=3600,
    )
    server = uvicorn.Server(config)
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server_task = asyncio.create_task(server.serve([listener]))
    write_reply({"port": listener.getsockname()[1]})

    commands = Commands(app.state.context, clock)
    while line := await asyncio.to_thread(sys.stdin.readline):
        name, *arguments = json.loads(line)
        write_reply(await getattr(commands, name)(*arguments))

    server.should_exit = True
    await server_task


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--tls-cert")
    parser.add_argument("--tls-key")
    options = parser.parse_args()
    logging.basicConfig(level=logging.ERROR)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    settings = Settings()
    upgrade_database(settings.database_url)
    uvloop.run(run_server(settings, options.tls_cert, options.tls_key))


if __name__ == "__main__":
    main()
