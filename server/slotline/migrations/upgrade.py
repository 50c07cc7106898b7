import asyncio

from alembic import command
from alembic.config import Config

from slotline.core.database import Database
from slotline.core.revisions import load_current_revision
from slotline.migrations.restore import advance_counters_after_restore


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "slotline:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations in one transaction. Call it outside an event loop."""
    is_new = asyncio.run(_is_database_new(database_url))
    command.upgrade(build_alembic_config(database_url), "head")
    asyncio.run(_finish_restore(database_url, is_new=is_new))


async def _is_database_new(database_url: str) -> bool:
    async with Database(database_url) as database, database.connect() as connection:
        return await load_current_revision(connection) is None


async def _finish_restore(database_url: str, *, is_new: bool) -> None:
    async with Database(database_url) as database, database.begin() as transaction:
        await advance_counters_after_restore(transaction, is_new=is_new)
