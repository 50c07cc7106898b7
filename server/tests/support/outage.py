from contextlib import contextmanager

from sqlalchemy import make_url

from tests.support.databases import execute_on_server


@contextmanager
def take_database_offline(database_url):
    """End the connections to one database and refuse new ones, as during a restart."""
    name = make_url(database_url).database
    execute_on_server(
        f"ALTER DATABASE {name} ALLOW_CONNECTIONS false",
        f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'",
    )
    try:
        yield
    finally:
        execute_on_server(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
