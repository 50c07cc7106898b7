"""Opening hours and calendar weeks, which follow the organisation's wall clock."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.tz import datetime_exists

from slotline.booking.intervals import MINUTE, Interval, list_gaps
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME, MIN_TIME, ApiModel

WEEK = timedelta(weeks=1)


class DayHours(ApiModel):
    opens_at: str
    closes_at: str


class OpeningPeriod(NamedTuple):
    weekday: int
    opens_minute: int
    closes_minute: int

    def format_hours(self) -> DayHours:
        return DayHours(
            opens_at=format_minute(self.opens_minute), closes_at=format_minute(self.closes_minute)
        )


def format_minute(minute: int) -> str:
    """Format minutes from midnight as "08:30" or "24:00"."""
    return f"{minute // 60:02}:{minute % 60:02}"


@lru_cache(maxsize=4096)
def convert_local_minute(day: date, minute: int, zone: ZoneInfo) -> datetime:
    """Return the first instant at which the wall clock has reached `minute` of `day`."""
    local_time = datetime.combine(day, time(), zone) + minute * MINUTE
    while not datetime_exists(local_time):
        local_time += MINUTE
    return local_time.astimezone(UTC)


# Most resources share their hours, so a request for all of them repeats the same arguments.
@lru_cache(maxsize=16)
def list_closed_hours(
    periods: tuple[OpeningPeriod, ...], zone: ZoneInfo, window: Interval
) -> Sequence[Interval]:
    """Return the parts of `window` outside `periods`. No periods means always open."""
    if not periods:
        return []
    open_intervals = (
        Interval(
            convert_local_minute(day, period.opens_minute, zone),
            convert_local_minute(day, period.closes_minute, zone),
        )
        for day in list_days(zone, window)
        for period in periods
        if period.weekday == day.isoweekday()
    )
    return list_gaps(window, open_intervals)


def build_period(first_day: date | None, last_day: date | None, zone: ZoneInfo) -> Interval:
    """Return the days, both included. None is open-ended."""
    if first_day and last_day and last_day < first_day:
        message = f"{last_day} is before {first_day}"
        raise InvalidFieldError("lastDay", FieldErrorCode.NOT_AFTER_START, message)

    def convert_day(day: date, minute: int) -> datetime:
        return convert_local_minute(min(max(day, MIN_TIME.date()), MAX_TIME.date()), minute, zone)

    return Interval(
        convert_day(first_day, 0) if first_day else MIN_TIME,
        convert_day(last_day, 24 * 60) if last_day else MAX_TIME,
    )


def list_days(zone: ZoneInfo, interval: Interval) -> list[date]:
    """Return the local dates from that of the start to that of the end."""
    first_day = interval.start.astimezone(zone).date()
    day_count = (interval.end.astimezone(zone).date() - first_day).days + 1
    return [first_day + timedelta(days=offset) for offset in range(day_count)]


def list_weeks(zone: ZoneInfo, interval: Interval) -> list[Interval]:
    """Return the weeks, from Monday 00:00, that `interval` overlaps."""
    first_day = interval.start.astimezone(zone).date()
    monday = first_day - timedelta(days=first_day.weekday())
    weeks = []
    while (week_start := convert_local_minute(monday, 0, zone)) < interval.end:
        monday += WEEK
        weeks.append(Interval(week_start, convert_local_minute(monday, 0, zone)))
    return weeks
