"""Approved hours by resource and by member."""

from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import Numeric, func, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import InstrumentedAttribute

from slotline.booking.intervals import Interval
from slotline.domains.reports.period import filter_overlaps
from slotline.models.accounts import UserRow
from slotline.models.reservations import IS_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow

SECONDS_PER_HOUR = 3600


class Usage(NamedTuple):
    name: str
    reservation_count: int
    approved_hours: Decimal


async def load_usage(connection: AsyncConnection, period: Interval) -> dict[str, list[Usage]]:
    """Return the usage of each resource and each member that has any, highest first."""
    return {
        "resource": await _sum_usage(connection, period, ResourceRow.name),
        "member": await _sum_usage(connection, period, UserRow.username),
    }


async def _sum_usage(
    connection: AsyncConnection, period: Interval, name: InstrumentedAttribute[str]
) -> list[Usage]:
    # Only the part inside the period counts, so that consecutive periods add up.
    duration = func.least(ReservationRow.end_at, period.end) - func.greatest(
        ReservationRow.start_at, period.start
    )
    seconds = func.extract("epoch", func.sum(duration)).cast(Numeric)
    hours = func.round(seconds / SECONDS_PER_HOUR, 2).label("hours")
    statement = (
        select(name, func.count(), hours)
        .select_from(ReservationRow)
        .join(ResourceRow)
        .join(UserRow, UserRow.id == ReservationRow.user_id)
        .where(IS_APPROVED, filter_overlaps(period))
        .group_by(name)
        .order_by(hours.desc(), name)
    )
    return [Usage(*row) for row in await connection.execute(statement)]
