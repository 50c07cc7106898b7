from sqlalchemy import event


class StatementCounter:
    """Counts a database's SQL statements. An executemany counts once for each row."""

    def __init__(self, database):
        self._count = 0
        for engine in (database.read_engine, database.write_engine):
            event.listen(
                engine.sync_engine, "before_cursor_execute", self._count_execution, named=True
            )

    def take_count(self):
        """Return the count since the previous call."""
        count, self._count = self._count, 0
        return count

    def _count_execution(self, parameters, executemany, **_):
        self._count += len(parameters) if executemany else 1
