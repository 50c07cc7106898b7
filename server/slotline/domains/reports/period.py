"""The dates that a report or an export covers."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, literal
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.booking.local_time import convert_local_minute
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME, MIN_TIME
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.reservations import ReservationRow
from slotline.models.resources import MINUTES_PER_DAY


def build_period(first_day: date | None, last_day: date | None, time_zone: ZoneInfo) -> Interval:
    """Return the days, both included. None is open-ended."""
    if first_day and last_day and last_day < first_day:
        raise InvalidFieldError(
            "lastDay", FieldErrorCode.NOT_AFTER_START, f"{last_day} is before {first_day}"
        )
    return Interval(
        _convert_day(first_day, 0, time_zone) if first_day else MIN_TIME,
        _convert_day(last_day, MINUTES_PER_DAY, time_zone) if last_day else MAX_TIME,
    )


async def load_period(
    connection: AsyncConnection, first_day: date | None, last_day: date | None
) -> Interval:
    """Like build_period, in the organisation's time zone."""
    organisation = await load_organisation_settings(connection)
    return build_period(first_day, last_day, organisation.time_zone)


def filter_overlaps(period: Interval) -> ColumnElement[bool]:
    return filter_ends_after(literal(period.start)) & (ReservationRow.start_at < period.end)


def _convert_day(day: date, minute: int, time_zone: ZoneInfo) -> datetime:
    supported_day = min(max(day, MIN_TIME.date()), MAX_TIME.date())
    return convert_local_minute(supported_day, minute, time_zone)
