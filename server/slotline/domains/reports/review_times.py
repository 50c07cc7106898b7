"""How long requests waited for an administrator."""

from typing import NamedTuple

from sqlalchemy import func, select, type_coerce
from sqlalchemy.dialects.postgresql import INTERVAL
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import MINUTE, Interval
from slotline.domains.reports.period import filter_starts_in
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow

_WAIT = type_coerce(ReservationRow.reviewed_at - ReservationRow.created_at, INTERVAL)
_MEDIAN_WAIT = func.percentile_cont(0.5).within_group(_WAIT)
# An automatic approval has no reviewer. An imported review can precede the row's creation.
_IS_REVIEWED = ReservationRow.reviewed_by.is_not(None) & (
    ReservationRow.reviewed_at >= ReservationRow.created_at
)


class ReviewTimes(NamedTuple):
    resource_id: int
    name: str
    review_count: int
    median_minutes: int
    longest_minutes: int


async def load_review_times(connection: AsyncConnection, period: Interval) -> list[ReviewTimes]:
    """Cover the approved and rejected requests that start in `period`, slowest resource first."""
    statement = (
        select(ResourceRow.id, ResourceRow.name, func.count(), _MEDIAN_WAIT, func.max(_WAIT))
        .join(ReservationRow)
        .where(filter_starts_in(period), _IS_REVIEWED)
        .group_by(ResourceRow.id)
        .order_by(_MEDIAN_WAIT.desc(), ResourceRow.id)
    )
    return [
        ReviewTimes(resource_id, name, count, median // MINUTE, longest // MINUTE)
        for resource_id, name, count, median, longest in await connection.execute(statement)
    ]


async def load_median_review_minutes(connection: AsyncConnection, period: Interval) -> int | None:
    median = await connection.scalar(
        select(_MEDIAN_WAIT).where(filter_starts_in(period), _IS_REVIEWED)
    )
    return None if median is None else int(median // MINUTE)
