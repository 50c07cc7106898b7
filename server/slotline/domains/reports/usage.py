"""Used time by resource, by member and by group."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any, Literal, NamedTuple

from sqlalchemy import BigInteger, ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.domains.reports.used_time import USED_TIME, build_period_parameters
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.groups import GroupMemberRow, GroupRow
from slotline.models.resources import ResourceRow

Dimension = Literal["resource", "user", "group"]


class Usage(NamedTuple):
    """`id` and the names are None for the members who are in no group."""

    id: int | None
    name: str | None
    display_name: str | None
    reservation_count: int
    used_minutes: int


def _sum_by(key: ColumnElement[int]) -> Select[*tuple[Any, ...]]:
    duration = func.sum((USED_TIME.c.end_at - USED_TIME.c.start_at) * USED_TIME.c.sign)
    return select(
        key.label("id"),
        func.count().filter(USED_TIME.c.sign > 0).label("reservation_count"),
        (func.extract("epoch", duration) / 60).label("minutes"),
    ).group_by(key)


def _select_usage(
    totals: Any, key: SQLColumnExpression[int], *names: SQLColumnExpression[str]
) -> Select[*tuple[Any, ...]]:
    minutes = func.sum(totals.c.minutes).cast(BigInteger)
    return (
        select(key, *names, func.sum(totals.c.reservation_count).cast(BigInteger), minutes)
        .select_from(totals)
        .group_by(key)
        .order_by(minutes.desc(), order_by_name(names[0]))
    )


_BY_RESOURCE = _sum_by(USED_TIME.c.resource_id).subquery()
_BY_USER = _sum_by(USED_TIME.c.user_id).subquery()
_STATEMENTS: dict[Dimension, Select[*tuple[Any, ...]]] = {
    "resource": _select_usage(
        _BY_RESOURCE, ResourceRow.id, ResourceRow.name, ResourceRow.name.label("display_name")
    ).join(ResourceRow, ResourceRow.id == _BY_RESOURCE.c.id),
    "user": _select_usage(_BY_USER, UserRow.id, UserRow.username, UserRow.display_name).join(
        UserRow, UserRow.id == _BY_USER.c.id
    ),
    "group": _select_usage(
        _BY_USER, GroupRow.id, GroupRow.name, GroupRow.name.label("display_name")
    )
    .outerjoin(GroupMemberRow, GroupMemberRow.user_id == _BY_USER.c.id)
    .outerjoin(GroupRow, GroupRow.id == GroupMemberRow.group_id),
}


async def load_usage(
    connection: AsyncConnection, period: Interval, dimension: Dimension
) -> list[Usage]:
    """Return those that have any usage, highest first.

    A member's time counts in full in each group to which they belong today.
    """
    result = await connection.execute(_STATEMENTS[dimension], build_period_parameters(period))
    return [Usage(*row) for row in result]


def convert_to_hours(minutes: int) -> Decimal:
    return (Decimal(minutes) / 60).quantize(Decimal("0.01"), ROUND_HALF_UP)
