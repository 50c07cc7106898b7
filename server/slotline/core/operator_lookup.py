"""Finds a row by the name that the operator typed."""

from sqlalchemy import ColumnElement, SQLColumnExpression, func

from slotline.core.operator_fields import normalize_name


def filter_by_name(column: SQLColumnExpression[str | None], name: str) -> ColumnElement[bool]:
    # The exact spelling matches too, because direct SQL can store a name that is not normalised.
    return func.lower(column).in_([func.lower(name), func.lower(normalize_name(name))])
