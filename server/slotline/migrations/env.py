"""Alembic's entry point, for `slotline db upgrade` and for the alembic command."""

import asyncio

from alembic import context
from sqlalchemy import Connection, text

from slotline.core.config import DatabaseSettings
from slotline.core.database import Database
from slotline.models.metadata import metadata


def run_migrations(connection: Connection) -> None:
    # Hosts that upgrade at the same time run one after the other.
    connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('slotline migrations'))"))
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


async def migrate_database(url: str) -> None:
    async with Database(url) as database, database.begin() as connection:
        await connection.run_sync(run_migrations)


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
asyncio.run(migrate_database(database_url))
