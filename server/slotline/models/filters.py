from collections.abc import Collection

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    SQLColumnExpression,
    any_,
    bindparam,
    literal,
)


def filter_by_ids(column: SQLColumnExpression[int], ids: Collection[int]) -> ColumnElement[bool]:
    """Like `in_`, but with one parameter, because a statement can have at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(BigInteger)))


def filter_by_id_parameter(column: SQLColumnExpression[int], name: str) -> ColumnElement[bool]:
    """Like filter_by_ids, for a statement that is built once. The parameter `name` is a list."""
    return column == any_(bindparam(name, type_=ARRAY(BigInteger)))
