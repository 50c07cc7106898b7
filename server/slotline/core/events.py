"""Socket events, which reach every process through PostgreSQL's NOTIFY when their cause commits."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func

from slotline.core.sql_literals import build_json_object, build_text_literal

CHANNEL = "slotline_events"
# An event with this key goes to one user's sockets, without the key. Any other goes to all.
RECIPIENT_KEY = "userId"


def build_notify_call(event_type: str, **fields: SQLColumnExpression[Any]) -> ColumnElement[None]:
    """Return a column that publishes one event per row. `fields` hold ids, never text."""
    event = build_json_object(type=build_text_literal(event_type), **fields)
    return func.pg_notify(build_text_literal(CHANNEL), cast(event, Text))
