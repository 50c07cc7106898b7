"""Conditions that select the reservations in a time window without scanning older history."""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, bindparam, func, select
from sqlalchemy.orm import aliased

from slotline.models.reservations import ReservationRow

WINDOW_START = bindparam("window_start", type_=DateTime(timezone=True))
WINDOW_END = bindparam("window_end", type_=DateTime(timezone=True))


def filter_ends_after(
    moment: ColumnElement[Any], resource_id: ColumnElement[Any] | None = None
) -> ColumnElement[bool]:
    """Return `end_at > moment`, with the lower bound on start_at that lets an index serve it.

    The bound is the longest stored duration, not max_booking_minutes, which may have been
    lowered since a row was stored. Pass `resource_id` if the query is for one resource.
    """
    other = aliased(ReservationRow)
    longest_duration = select(func.max(other.end_at - other.start_at)).correlate_except(other)
    if resource_id is not None:
        longest_duration = longest_duration.where(other.resource_id == resource_id)
    return (ReservationRow.end_at > moment) & (
        ReservationRow.start_at > moment - longest_duration.scalar_subquery()
    )
