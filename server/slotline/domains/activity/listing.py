from typing import Literal

from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.table_paging import TablePage, TableQuery, load_table_page
from slotline.models.accounts import UserRow
from slotline.models.activity import ActivityRow
from slotline.models.base import order_by_name

SubjectType = Literal["user", "group", "resource", "blackout", "reservation", "import", "setting"]

_SELECT_ACTIVITY = select(
    ActivityRow.__table__, UserRow.display_name.label("operator_name")
).outerjoin(UserRow, UserRow.id == ActivityRow.operator_id)


class ActivityQuery(TableQuery):
    subject_type: SubjectType | None = None
    source: Literal["console", "command"] | None = None


async def list_activity(connection: AsyncConnection, query: ActivityQuery) -> TablePage:
    statement = _SELECT_ACTIVITY
    if query.subject_type:
        statement = statement.where(ActivityRow.action.startswith(f"{query.subject_type}."))
    if query.source:
        statement = statement.where(
            ActivityRow.operator_id.is_(None) == (query.source == "command")
        )
    return await load_table_page(
        connection,
        statement,
        query,
        sort_columns={
            "time": ActivityRow.occurred_at,
            "operator": order_by_name(UserRow.display_name),
        },
        default_sort="-time",
        tiebreaker=ActivityRow.id,
        search_columns=[ActivityRow.subject, UserRow.display_name, cast(ActivityRow.details, Text)],
    )
