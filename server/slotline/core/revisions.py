"""Schema revisions, read without importing Alembic into a server process."""

from functools import cache
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection


@cache
def get_head_revision() -> str:
    paths = (Path(__file__).parents[1] / "migrations/versions").glob("[0-9][0-9][0-9][0-9]_*.py")
    return max(path.name[:4] for path in paths)


async def load_current_revision(connection: AsyncConnection) -> str | None:
    """Return the database's revision, or None if it was never migrated."""
    if await connection.scalar(text("SELECT to_regclass('alembic_version')")) is None:
        return None
    revision: str | None = await connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision


async def is_schema_current(connection: AsyncConnection) -> bool:
    # A newer schema passes, so that old workers keep serving during an upgrade.
    revision = await load_current_revision(connection)
    return revision is not None and revision >= get_head_revision()
