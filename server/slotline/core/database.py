"""The connection pools and the one transaction helper."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Any, NewType, Self
from weakref import WeakSet

import asyncpg
from sqlalchemy import Result, event, exc, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from slotline.core.database_url import parse_database_url
from slotline.core.errors import RETRY_AFTER_PARAM, ApiError, ErrorCode

POOL_TIMEOUT_SECONDS = 10
RETRY_AFTER_SECONDS = 5
# PostgreSQL answers a statement by its timeout. A connection that is silent this much longer hangs.
HANG_MARGIN_SECONDS = 2

_SESSION_SETTINGS = {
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

# A connection inside `Database.begin`. A function that writes or locks takes this type.
Transaction = NewType("Transaction", AsyncConnection)


class DatabaseUnavailableError(ApiError):
    """The database is unreachable. `__cause__` has the detail, which responses omit."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAVAILABLE, params={RETRY_AFTER_PARAM: RETRY_AFTER_SECONDS})

    @property
    def cause_text(self) -> str:
        """The driver's own message, for the operator. A timeout has none but its type."""
        cause = getattr(self.__cause__, "orig", self.__cause__)
        return str(cause) or type(cause).__name__


class Database:
    """One pool for reads and one for transactions, so that no read waits behind a lock."""

    def __init__(self, url: str, *, pool_size: int = 10, statement_timeout_ms: int = 0) -> None:
        """Each pool gets half of `pool_size`, and at least one connection.

        `statement_timeout_ms` also limits the pause between a transaction's statements. Without
        it, a lock that is never released, by a frozen host or an operator's open transaction,
        would hold every pooled connection that waits for it. 0 is no limit.
        """
        self._url = url
        self._statement_timeout_ms = statement_timeout_ms
        self._driver_connections: WeakSet[asyncpg.Connection[Any]] = WeakSet()
        self.read_engine = self._create_engine(
            "AUTOCOMMIT", pool_size // 2, default_transaction_read_only="on"
        )
        self.write_engine = self._create_engine("READ COMMITTED", (pool_size + 1) // 2)

    def connect(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """Open an autocommit connection, on which PostgreSQL refuses writes and row locks."""
        return self._check_out_connection(self.read_engine)

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[Transaction]:
        """Yield a transaction that commits unless the block raises."""
        async with self._check_out_connection(self.write_engine) as connection:
            try:
                yield Transaction(connection)
            except exc.DBAPIError as error:
                if not isinstance(error.driver_exception, asyncpg.ReadOnlySQLTransactionError):
                    raise
                # After a failover, only a new connection reaches the new primary.
                self._terminate_connections()
                await connection.invalidate()
                raise DatabaseUnavailableError from error
            await connection.commit()

    async def require_writable(self) -> None:
        """Raise DatabaseUnavailableError if the migrated database refuses writes."""
        async with self.begin() as transaction:
            await transaction.execute(text("DELETE FROM settings WHERE false"))

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.close()

    async def close(self) -> None:
        self._terminate_connections()
        await self.read_engine.dispose()
        await self.write_engine.dispose()

    def _create_engine(self, isolation_level: str, pool_size: int, **settings: str) -> AsyncEngine:
        timeout_ms = self._statement_timeout_ms
        all_settings = {
            **_SESSION_SETTINGS,
            "statement_timeout": timeout_ms,
            "idle_in_transaction_session_timeout": timeout_ms,
            **settings,
        }
        # PgBouncer refuses these as startup parameters.
        set_statements = "".join(f"SET {name} = '{value}';" for name, value in all_settings.items())
        hang_timeout = timeout_ms / 1000 + HANG_MARGIN_SECONDS if timeout_ms else None

        async def open_configured_connection() -> "asyncpg.Connection[Any]":
            connection = await open_driver_connection(self._url, "slotline", hang_timeout)
            self._driver_connections.add(connection)
            await connection.execute(set_statements)
            return connection

        engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=open_configured_connection,
            isolation_level=isolation_level,
            pool_size=max(pool_size, 1),
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            hide_parameters=True,
        )
        event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
        return engine

    @asynccontextmanager
    async def _check_out_connection(self, engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
        try:
            connection = await engine.connect()
        except (*_DRIVER_ERRORS, OSError, exc.TimeoutError) as error:
            raise DatabaseUnavailableError from error
        try:
            try:
                yield connection
            finally:
                # Closing rolls back an uncommitted transaction.
                await connection.close()
        except TimeoutError as error:
            # Connections hang together, and finding each one would take a timeout of its own.
            self._terminate_connections()
            raise DatabaseUnavailableError from error
        except _DRIVER_ERRORS as error:
            if _is_outage(error):
                raise DatabaseUnavailableError from error
            raise

    def _terminate_connections(self) -> None:
        """Close every connection without waiting for the server. The pools then replace them."""
        for connection in list(self._driver_connections):
            connection.terminate()


async def open_driver_connection(
    url: str, application_name: str, command_timeout: float | None
) -> "asyncpg.Connection[Any]":
    options = parse_database_url(url)
    return await asyncpg.connect(
        options.dsn,
        timeout=options.timeout_seconds,
        command_timeout=command_timeout,
        server_settings={"application_name": application_name},
    )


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
