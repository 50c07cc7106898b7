"""Pagination of append-only lists: newest first, or ascending from `afterId`."""

from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, bindparam

from slotline.core.pagination import PageQuery, decode_cursor
from slotline.core.schema_types import MAX_ID, Id

SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

_CURSOR_KEY: TypeAdapter[int] = TypeAdapter(Id)


class IdPageQuery(PageQuery):
    after_id: Annotated[int, Field(ge=0, le=MAX_ID)] | None = None

    @property
    def is_ascending(self) -> bool:
        return self.after_id is not None

    def build_parameters(self) -> dict[str, int]:
        """Return the parameters of a statement from `paginate_by_id`."""
        if self.cursor is not None:
            boundary_id = decode_cursor(self.cursor, _CURSOR_KEY)
        elif self.after_id is not None:
            boundary_id = self.after_id
        else:
            boundary_id = MAX_ID + 1
        return {"boundary_id": boundary_id, "row_limit": self.limit + 1}


def paginate_by_id(
    statement: SelectT, id_column: SQLColumnExpression[int], *, ascending: bool
) -> SelectT:
    if ascending:
        statement = statement.where(id_column > bindparam("boundary_id")).order_by(id_column)
    else:
        statement = statement.where(id_column < bindparam("boundary_id")).order_by(id_column.desc())
    return statement.limit(bindparam("row_limit"))
