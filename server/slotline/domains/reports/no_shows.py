"""Reservations that were released because nobody checked in."""

from typing import Literal, NamedTuple

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.domains.reports.period import filter_starts_in
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.reservations import ReservationEventRow, ReservationRow
from slotline.models.resources import ResourceRow

_IS_NO_SHOW = (ReservationRow.status == "cancelled") & exists().where(
    ReservationEventRow.reservation_id == ReservationRow.id, ReservationEventRow.type == "no_show"
)
_IS_CHECKED_IN = ReservationRow.checked_in_at.is_not(None)
_NO_SHOW_COUNT = func.count().filter(~_IS_CHECKED_IN)


class Attendance(NamedTuple):
    id: int
    name: str
    display_name: str
    no_show_count: int
    check_in_count: int

    @property
    def no_show_ratio(self) -> float:
        return self.no_show_count / (self.no_show_count + self.check_in_count)


async def load_attendance(
    connection: AsyncConnection, period: Interval, dimension: Literal["resource", "user"]
) -> list[Attendance]:
    """Count the reservations that start in `period`, with the most no-shows first."""
    if dimension == "resource":
        key, name, display_name = ResourceRow.id, ResourceRow.name, ResourceRow.name
        foreign_key = ReservationRow.resource_id
    else:
        key, name, display_name = UserRow.id, UserRow.username, UserRow.display_name
        foreign_key = ReservationRow.user_id
    statement = (
        select(key, name, display_name, _NO_SHOW_COUNT, func.count().filter(_IS_CHECKED_IN))
        .join(ReservationRow, foreign_key == key)
        .where(filter_starts_in(period), _IS_CHECKED_IN | _IS_NO_SHOW)
        .group_by(key)
        .order_by(_NO_SHOW_COUNT.desc(), order_by_name(display_name))
    )
    return [Attendance(*row) for row in await connection.execute(statement)]
