from collections.abc import Collection

from sqlalchemy import ARRAY, BigInteger, ColumnElement, SQLColumnExpression, any_, literal


def filter_by_ids(column: SQLColumnExpression[int], ids: Collection[int]) -> ColumnElement[bool]:
    """Like `in_`, but with one parameter, because a statement can have at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(BigInteger)))
