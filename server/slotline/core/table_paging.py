"""Search, sorting and numbered pages for the operator's tables."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.schema_types import ApiModel, constrain_text
from slotline.core.text_search import filter_by_search

TABLE_PAGE_SIZE = 50
# Rows are counted only this far past the page, so that a long history does not slow a table.
MAX_COUNTED_ROWS = 1000


SortKey = SQLColumnExpression[Any]


class TableQuery(ApiModel):
    search: Annotated[str, constrain_text(max_length=200)] = ""
    # A column's name, with a leading "-" for descending order.
    sort: str = ""
    page: int = Field(default=1, ge=1, le=100_000)


@dataclass(frozen=True, slots=True)
class TablePage:
    rows: Sequence[Any]
    sort: str
    number: int
    total_count: int
    is_count_exact: bool = True
    size: int = TABLE_PAGE_SIZE

    @property
    def offset(self) -> int:
        return (self.number - 1) * self.size

    @property
    def has_next(self) -> bool:
        return self.offset + self.size < self.total_count


async def load_table_page(
    connection: AsyncConnection,
    statement: Select[*tuple[Any, ...]],
    query: TableQuery,
    *,
    sort_columns: Mapping[str, SortKey | tuple[SortKey, ...]],
    tiebreaker: SortKey,
    search_columns: Sequence[SQLColumnExpression[Any]] = (),
    default_sort: str | None = None,
    size: int = TABLE_PAGE_SIZE,
) -> TablePage:
    """Load one page of `statement`. `default_sort` defaults to the first of `sort_columns`."""
    sort = query.sort
    if sort.removeprefix("-") not in sort_columns:
        sort = default_sort or next(iter(sort_columns))
    chosen = sort_columns[sort.removeprefix("-")]
    sort_keys = [*chosen, tiebreaker] if isinstance(chosen, tuple) else [chosen, tiebreaker]
    order = [key.desc() if sort.startswith("-") else key.asc() for key in sort_keys]
    if search_columns:
        statement = statement.where(filter_by_search(query.search, search_columns))

    offset = (query.page - 1) * size
    rows = (await connection.execute(statement.order_by(*order).offset(offset).limit(size))).all()
    if len(rows) < size and (rows or offset == 0):
        return TablePage(rows, sort, query.page, offset + len(rows), size=size)

    max_count = offset + MAX_COUNTED_ROWS
    counted_rows = statement.limit(max_count + 1).subquery()
    count = (await connection.execute(select(func.count()).select_from(counted_rows))).scalar_one()
    return TablePage(rows, sort, query.page, min(count, max_count), count <= max_count, size)
