"""Lets Celery use the database as its broker, and recover after that broker was down."""

import time
from typing import Any

import psycopg
from celery.beat import ScheduleEntry, Scheduler

from slotline.core.database_url import parse_database_url

# Celery creates its tables here, apart from the tables that migrations manage.
BROKER_SCHEMA = "celery"
RECONNECT_DELAY_SECONDS = 2
# These end a connection to a vanished host in about 20 seconds.
_KEEPALIVE_OPTIONS: dict[str, Any] = {
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
}


class ReconnectingScheduler(Scheduler):
    """Opens a connection for each task.

    Scheduler keeps one producer, whose channel stays closed once the database broker has failed.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Any = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, connection.Producer())


def build_database_broker_config(database_url: str) -> dict[str, Any]:
    return {
        "broker_url": "sqla+postgresql+psycopg://",
        "broker_transport_options": {
            # psycopg parses the URL itself, as libpq would, and Celery cannot log its password.
            "creator": lambda: _open_connection(database_url),
            "pool_pre_ping": True,
            "execution_options": {"schema_translate_map": {None: BROKER_SCHEMA}},
        },
    }


def _open_connection(database_url: str) -> psycopg.Connection[Any]:
    try:
        timeout = parse_database_url(database_url).timeout_seconds
        return psycopg.connect(database_url, connect_timeout=timeout, **_KEEPALIVE_OPTIONS)
    except psycopg.OperationalError:
        # On this transport Celery retries without a pause, and logs every attempt.
        time.sleep(RECONNECT_DELAY_SECONDS)
        raise
