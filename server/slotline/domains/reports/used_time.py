"""What every report counts as usage: approved time inside the period and outside blackouts."""

from datetime import datetime

from sqlalchemy import Integer, func, literal_column, select, union_all

from slotline.booking.intervals import Interval
from slotline.domains.schedules.windows import WINDOW_END, WINDOW_START, filter_ends_after
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import IS_APPROVED, ReservationRow

_blackout_range = func.tstzrange(
    func.greatest(BlackoutRow.start_at, WINDOW_START), func.least(BlackoutRow.end_at, WINDOW_END)
)
# range_agg merges a resource's overlapping blackouts, so that no minute is subtracted twice.
_merged_blackouts = (
    select(BlackoutRow.resource_id, func.unnest(func.range_agg(_blackout_range)).label("span"))
    .where(BlackoutRow.end_at > WINDOW_START, BlackoutRow.start_at < WINDOW_END)
    .group_by(BlackoutRow.resource_id)
    .subquery()
)
BLACKOUT_TIME = select(
    _merged_blackouts.c.resource_id,
    func.lower(_merged_blackouts.c.span).label("start_at"),
    func.upper(_merged_blackouts.c.span).label("end_at"),
).subquery("blackout_time")

_approved_time = select(
    ReservationRow.resource_id,
    ReservationRow.user_id,
    func.greatest(ReservationRow.start_at, WINDOW_START).label("start_at"),
    func.least(ReservationRow.end_at, WINDOW_END).label("end_at"),
    literal_column("1", Integer).label("sign"),
).where(IS_APPROVED, filter_ends_after(WINDOW_START), ReservationRow.start_at < WINDOW_END)
_approved_time_in_blackouts = (
    select(
        ReservationRow.resource_id,
        ReservationRow.user_id,
        func.greatest(ReservationRow.start_at, BLACKOUT_TIME.c.start_at),
        func.least(ReservationRow.end_at, BLACKOUT_TIME.c.end_at),
        literal_column("-1", Integer),
    )
    .join(BLACKOUT_TIME, BLACKOUT_TIME.c.resource_id == ReservationRow.resource_id)
    .where(
        IS_APPROVED,
        filter_ends_after(BLACKOUT_TIME.c.start_at),
        ReservationRow.start_at < BLACKOUT_TIME.c.end_at,
    )
)
# Each reservation with the sign 1, and each part of it inside a blackout with the sign -1.
USED_TIME = union_all(_approved_time, _approved_time_in_blackouts).subquery("used_time")


def build_period_parameters(period: Interval) -> dict[str, datetime]:
    return {"window_start": period.start, "window_end": period.end}
