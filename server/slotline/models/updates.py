from collections.abc import Mapping
from typing import Any

from sqlalchemy import ARRAY, BigInteger, func, literal, update

from slotline.core.database import Transaction
from slotline.models.base import Base


async def update_column(
    transaction: Transaction, model: type[Base], name: str, value_by_id: Mapping[int, Any]
) -> list[int]:
    """Give each row its own value in one statement. Return the ids whose value differed."""
    id_column, column = model.__table__.c.id, model.__table__.c[name]
    new_values = (
        func.unnest(
            literal(list(value_by_id), ARRAY(BigInteger)),
            literal(list(value_by_id.values()), ARRAY(column.type)),
        )
        .table_valued("row_id", "value")
        .render_derived()
    )
    statement = (
        update(model)
        .where(id_column == new_values.c.row_id, column.is_distinct_from(new_values.c.value))
        .values({name: new_values.c.value})
        .returning(id_column)
    )
    return list(await transaction.scalars(statement))
