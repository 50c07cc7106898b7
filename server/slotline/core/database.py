"""The connection pools and the one transaction helper."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Any, NewType, Self

import asyncpg
from sqlalchemy import Result, event, exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from slotline.core.errors import RETRY_AFTER_PARAM, ApiError, ErrorCode

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
RETRY_AFTER_SECONDS = 5

_SESSION_SETTINGS = {
    "application_name": "slotline",
    # Interval arithmetic must not depend on the database server's time zone.
    "timezone": "UTC",
    # The default, 4, assumes a hard disk, and scans all resources to find one by id.
    "random_page_cost": "1.1",
    # Compiling a query takes longer than any of these queries runs.
    "jit": "off",
}

# A retry can succeed after each: connection exception, idle transaction timeout, deadlock (with
# an operator's transaction), insufficient resources, and shutdown or statement timeout.
_OUTAGE_SQLSTATE_PREFIXES = ("08", "25P03", "40P01", "53", "57")
# asyncpg raises InternalClientError when the server has announced a shutdown on an idle connection.
_LOST_CONNECTION_ERRORS = (
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    ConnectionResetError,
)
_DRIVER_ERRORS = (exc.DBAPIError, asyncpg.PostgresError, *_LOST_CONNECTION_ERRORS)


class DatabaseUnavailableError(ApiError):
    """The database is unreachable. `__cause__` has the detail, which responses omit."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAVAILABLE, params={RETRY_AFTER_PARAM: RETRY_AFTER_SECONDS})

    @property
    def cause_text(self) -> str:
        """The driver's own message, for the operator. A timeout has none but its type."""
        cause = getattr(self.__cause__, "orig", self.__cause__)
        return str(cause) or type(cause).__name__


# A connection inside `Database.begin`. A function that writes or locks takes this type.
Transaction = NewType("Transaction", AsyncConnection)


class Database:
    """One pool for reads and one for transactions, so that no read waits behind a lock."""

    def __init__(self, url: str, *, pool_size: int = 10, statement_timeout_ms: int = 0) -> None:
        """Each pool gets half of `pool_size`, and at least one connection.

        `statement_timeout_ms` also limits the pause between a transaction's statements. Without
        it, a lock that is never released, by a frozen host or an operator's open transaction,
        would hold every pooled connection that waits for it. 0 is no limit.
        """
        settings = _SESSION_SETTINGS | {
            "statement_timeout": str(statement_timeout_ms),
            "idle_in_transaction_session_timeout": str(statement_timeout_ms),
        }
        read_settings = settings | {"default_transaction_read_only": "on"}
        self.read_engine = _create_engine(url, "AUTOCOMMIT", pool_size // 2, read_settings)
        self.write_engine = _create_engine(url, "READ COMMITTED", (pool_size + 1) // 2, settings)

    def connect(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open an autocommit connection, on which PostgreSQL refuses writes and row locks."""
        return _open_connection(self.read_engine)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Transaction]:
        """Yield a transaction that commits unless the block raises."""
        async with _open_connection(self.write_engine) as connection:
            yield Transaction(connection)
            await connection.commit()

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.close()

    async def close(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()


def _create_engine(
    url: str, isolation_level: str, pool_size: int, session_settings: dict[str, str]
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # Only asyncpg's own URL parser understands libpq options such as sslmode.
            "dsn": url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": session_settings,
        },
        isolation_level=isolation_level,
        pool_size=max(pool_size, 1),
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    return engine


@asynccontextmanager
async def _open_connection(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    try:
        connection = await engine.connect()
    except (*_DRIVER_ERRORS, OSError, exc.TimeoutError) as error:
        raise DatabaseUnavailableError from error
    try:
        yield connection
    except _DRIVER_ERRORS as error:
        if _is_outage(error):
            raise DatabaseUnavailableError from error
        raise
    finally:
        # Closing rolls back an uncommitted transaction.
        await connection.close()


def fetch_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return rows as dicts, which Pydantic validates much faster than Row or RowMapping."""
    keys = tuple(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def _discard_closed_connection(dbapi_connection: Any, _record: Any, _proxy: Any) -> None:
    """Replace connections that a database restart closed, without the round trip of a ping."""
    if dbapi_connection.driver_connection.is_closed():
        raise exc.DisconnectionError


def _is_outage(error: BaseException | None) -> bool:
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or _is_outage(error.driver_exception)
    if isinstance(error, _LOST_CONNECTION_ERRORS):
        return True
    sqlstate = getattr(error, "sqlstate", None) or ""
    return sqlstate.startswith(_OUTAGE_SQLSTATE_PREFIXES)
