import asyncio

from sqlalchemy import event


class StatementCounter:
    """Counts a database's SQL statements. An executemany counts once for each row."""

    def __init__(self, database):
        self._count = 0
        engine = database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", self._count_execution, named=True)
        # A CompiledStatement raises no SQLAlchemy event.
        event.listen(engine, "checkout", self._add_query_logger)

    async def take_count(self):
        """Return the count since the previous call."""
        # asyncpg calls its loggers in the event loop's next iteration.
        await asyncio.sleep(0)
        count, self._count = self._count, 0
        return count

    def _count_execution(self, parameters, executemany, **_):
        self._count += len(parameters) if executemany else 1

    def _add_query_logger(self, dbapi_connection, _record, _proxy):
        dbapi_connection.driver_connection.add_query_logger(self._count_driver_query)

    def _count_driver_query(self, _logged_query):
        self._count += 1
