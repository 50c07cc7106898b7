"""Socket events, which reach every process through PostgreSQL's NOTIFY when their cause commits."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

CHANNEL = "slotline_events"
# An event with this key goes to one user's sockets, without the key. Any other goes to all.
RECIPIENT_KEY = "userId"


def build_notify_call(event_type: str, **fields: SQLColumnExpression[Any]) -> ColumnElement[None]:
    """Return a column that publishes one event per row. `fields` hold ids, never text."""
    keys_and_values = [item for field in fields.items() for item in field]
    event = func.json_build_object("type", event_type, *keys_and_values)
    return func.pg_notify(CHANNEL, cast(event, Text))
