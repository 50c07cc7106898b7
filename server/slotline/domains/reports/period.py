"""The dates that a report or an export covers."""

from datetime import date

from sqlalchemy import ColumnElement, literal
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.booking.local_time import build_period
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.reservations import ReservationRow


async def load_period(
    connection: AsyncConnection, first_day: date | None, last_day: date | None
) -> Interval:
    """Return the days, both included, in the organisation's time zone. None is open-ended."""
    organisation = await load_organisation_settings(connection)
    return build_period(first_day, last_day, organisation.time_zone)


def filter_overlaps(period: Interval) -> ColumnElement[bool]:
    return filter_ends_after(literal(period.start)) & (ReservationRow.start_at < period.end)


def filter_starts_in(period: Interval) -> ColumnElement[bool]:
    return (ReservationRow.start_at >= period.start) & (ReservationRow.start_at < period.end)
