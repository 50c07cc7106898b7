"""Constants that are written into a statement's SQL instead of being bound."""

from typing import Any, LiteralString

from sqlalchemy import JSON, ColumnElement, SQLColumnExpression, Text, func, literal_column


def build_text_literal(text: LiteralString) -> ColumnElement[str]:
    """Return `text`, which must come from source code and is not escaped, as an SQL literal.

    The plan of a prepared statement uses a partial index only for a literal, and SQLAlchemy
    processes each bound parameter again at every execution.
    """
    return literal_column(f"'{text}'", Text)


def build_json_object(**fields: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Return a JSON object whose keys are the names of `fields`, as literals."""
    arguments = [item for key, value in fields.items() for item in (build_text_literal(key), value)]
    return func.json_build_object(*arguments, type_=JSON)
