"""The operator's table of resources, and the choices that its filters and forms offer."""

from typing import Annotated, Literal, NamedTuple

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.operator_lookup import filter_by_name
from slotline.core.schema_types import ApiModel, Id, constrain_text
from slotline.core.table_paging import TablePage, TableQuery, load_table_page
from slotline.domains.resources.service import ADMINISTRATORS
from slotline.models.base import order_by_name
from slotline.models.resource_groups import ALLOWED_GROUPS, AUTOMATIC_GROUPS
from slotline.models.resources import MAX_LOCATION_LENGTH, ResourceRow

_Location = Annotated[str, constrain_text(max_length=MAX_LOCATION_LENGTH)]

_SELECT_ROWS = select(ResourceRow.__table__, ADMINISTRATORS, ALLOWED_GROUPS, AUTOMATIC_GROUPS)
_SELECT_LABELS = select(
    ResourceRow.id, ResourceRow.name, ResourceRow.location, ResourceRow.check_in_minutes
).order_by(order_by_name(ResourceRow.name))


class ResourceTableQuery(TableQuery):
    location: _Location | None = None
    status: Literal["active", "inactive"] | None = None


class Label(NamedTuple):
    id: int
    name: str
    location: str | None
    check_in_minutes: int | None


class LabelQuery(ApiModel):
    location: _Location | None = None
    resource_id: Id | None = None


async def load_resource_table(connection: AsyncConnection, query: ResourceTableQuery) -> TablePage:
    statement = _SELECT_ROWS
    if query.location:
        statement = statement.where(filter_by_name(ResourceRow.location, query.location))
    if query.status:
        statement = statement.where(ResourceRow.active == (query.status == "active"))
    return await load_table_page(
        connection,
        statement,
        query,
        sort_columns={
            "name": order_by_name(ResourceRow.name),
            "location": order_by_name(ResourceRow.location),
            "capacity": ResourceRow.capacity,
        },
        search_columns=[ResourceRow.name, ResourceRow.type, ResourceRow.location],
        tiebreaker=order_by_name(ResourceRow.name),
    )


async def list_labels(connection: AsyncConnection, query: LabelQuery) -> list[Label]:
    """Return the label of the one resource of `query`, or else those of the active resources."""
    is_listed = ResourceRow.id == query.resource_id if query.resource_id else ResourceRow.active
    statement = _SELECT_LABELS.where(is_listed)
    if query.location:
        statement = statement.where(filter_by_name(ResourceRow.location, query.location))
    return [Label(*row) for row in await connection.execute(statement)]


async def list_locations(connection: AsyncConnection) -> list[str]:
    return await _list_distinct_values(connection, ResourceRow.location)


async def list_types(connection: AsyncConnection) -> list[str]:
    return await _list_distinct_values(connection, ResourceRow.type)


async def _list_distinct_values(
    connection: AsyncConnection, column: SQLColumnExpression[str | None]
) -> list[str]:
    value = order_by_name(column)
    statement = select(value).where(column.is_not(None)).distinct().order_by(value)
    return list(await connection.scalars(statement))
