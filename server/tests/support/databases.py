"""Temporary databases on the PostgreSQL server named by DATABASE_URL, or on the local one."""

import asyncio
import os
import secrets
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import asyncpg
from sqlalchemy import make_url

from slotline.core.database import Database

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"


def replace_database_name(url, name):
    return make_url(url).set(database=name).render_as_string(hide_password=False)


def execute_on_server(*statements):
    async def execute_statements():
        connection = await asyncpg.connect(replace_database_name(SERVER_URL, "postgres"))
        try:
            for statement in statements:
                await connection.execute(statement)
        finally:
            await connection.close()

    # A thread, because the caller may already be inside an event loop.
    with ThreadPoolExecutor(max_workers=1) as executor:
        executor.submit(asyncio.run, execute_statements()).result()


@contextmanager
def create_temporary_database(template="template1", *, durable=False):
    """Yield the URL of a new database, by default an empty one."""
    name = f"slotline_test_{secrets.token_hex(6)}"
    execute_on_server(
        f"CREATE DATABASE {name} TEMPLATE {template}",
        f"ALTER DATABASE {name} SET synchronous_commit = {'on' if durable else 'off'}",
    )
    try:
        yield replace_database_name(SERVER_URL, name)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


class DatabaseCache:
    """One Database for each set of arguments. A test reuses its connections and compiled SQL."""

    def __init__(self):
        self._databases = {}

    def get_database(self, url, **options):
        key = (url, *options.items())
        if key not in self._databases:
            self._databases[key] = Database(url, **options)
        return self._databases[key]

    async def close_connections(self):
        for database in self._databases.values():
            await database.close()
