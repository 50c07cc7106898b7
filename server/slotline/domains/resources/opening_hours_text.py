"""Opening hours as the operator writes them, such as "mon-fri 08:00-18:00"."""

import re
from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

from slotline.booking.local_time import OpeningPeriod, format_minute
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.models.resources import MINUTES_PER_DAY

WEEKDAY_NAMES = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
_DAY = f"({'|'.join(WEEKDAY_NAMES)})"
_DAY_RANGE_PATTERN = re.compile(f"{_DAY}(?:-{_DAY})?")
_TIME_RANGE_PATTERN = re.compile(r"(\d\d?):([0-5]\d)\s*[-–]\s*(\d\d?):([0-5]\d)")


def parse_opening_hours(entries: Iterable[str]) -> list[OpeningPeriod]:
    """Parse entries such as "mon-fri 08:00-12:00,13:00-18:00" into sorted periods."""
    periods = sorted(period for entry in entries for period in _parse_entry(entry))
    validate_opening_periods(periods)
    return periods


def parse_day_hours(weekday_name: str, text: str) -> list[OpeningPeriod]:
    """Parse "08:00-12:00, 13:00-18:00", or "" for a closed day. An error names `weekday_name`."""
    weekday = WEEKDAY_NAMES.index(weekday_name) + 1
    try:
        periods = _parse_times(weekday, text) if text.strip() else []
    except ValueError as error:
        raise InvalidFieldError(weekday_name, FieldErrorCode.INVALID_HOURS, str(error)) from error
    validate_opening_periods(periods, weekday_name)
    return periods


def validate_opening_periods(periods: Iterable[OpeningPeriod], field: str = "openingHours") -> None:
    for earlier, later in pairwise(sorted(periods)):
        if earlier.weekday == later.weekday and later.opens_minute < earlier.closes_minute:
            raise InvalidFieldError(
                field,
                FieldErrorCode.PERIODS_OVERLAP,
                f"The opening hours overlap on {WEEKDAY_NAMES[later.weekday - 1]}",
                {"weekday": later.weekday},
            )


def format_opening_hours(periods: Iterable[OpeningPeriod]) -> list[str]:
    """Return entries that parse_opening_hours accepts."""
    days_by_times = defaultdict(list)
    for period in periods:
        days_by_times[_format_times(period)].append(WEEKDAY_NAMES[period.weekday - 1])
    return [f"{','.join(days)} {times}" for times, days in days_by_times.items()]


def format_day_hours(periods: Iterable[OpeningPeriod], weekday: int) -> str:
    """Return the text that parse_day_hours accepts."""
    return ", ".join(_format_times(period) for period in periods if period.weekday == weekday)


def _format_times(period: OpeningPeriod) -> str:
    return f"{format_minute(period.opens_minute)}-{format_minute(period.closes_minute)}"


def _parse_entry(entry: str) -> list[OpeningPeriod]:
    days, _, times = entry.strip().lower().partition(" ")
    try:
        return [
            period
            for day_range in days.split(",")
            for weekday in _parse_day_range(day_range)
            for period in _parse_times(weekday, times)
        ]
    except ValueError as error:
        raise InvalidFieldError(
            "openingHours",
            FieldErrorCode.INVALID_HOURS,
            f'{entry!r} is invalid: {error}. An example: "mon-fri 08:00-18:00"',
        ) from error


def _parse_day_range(day_range: str) -> list[int]:
    match = _DAY_RANGE_PATTERN.fullmatch(day_range)
    if not match:
        raise ValueError(f"the days are {', '.join(WEEKDAY_NAMES)}")
    first_index = WEEKDAY_NAMES.index(match[1])
    last_index = WEEKDAY_NAMES.index(match[2] or match[1])
    # A range such as sun-thu continues past the end of the week.
    day_count = (last_index - first_index) % 7 + 1
    return [(first_index + offset) % 7 + 1 for offset in range(day_count)]


def _parse_times(weekday: int, times: str) -> list[OpeningPeriod]:
    return [OpeningPeriod(weekday, *_parse_time_range(part.strip())) for part in times.split(",")]


def _parse_time_range(time_range: str) -> tuple[int, int]:
    match = _TIME_RANGE_PATTERN.fullmatch(time_range)
    if not match:
        raise ValueError("the days must be followed by HH:MM-HH:MM")
    opens_minute = int(match[1]) * 60 + int(match[2])
    closes_minute = int(match[3]) * 60 + int(match[4])
    if not opens_minute < closes_minute <= MINUTES_PER_DAY:
        raise ValueError("a period must close after it opens and by 24:00; split one at midnight")
    return opens_minute, closes_minute
