"""Parses dates and times as spreadsheets and other booking systems write them."""

import re
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import Literal
from zoneinfo import ZoneInfo

from dateutil import parser
from dateutil.tz import datetime_exists

from slotline.core.schema_types import MAX_TIME, MIN_TIME
from slotline.domains.spreadsheets.problems import InvalidCellError

DateOrder = Literal["day-first", "month-first"]

_TIME = re.compile(
    r"""(?:^|(?<=[\sT,]))
    (?P<hour>\d\d?)
    (?: [:.](?P<minute>\d\d) (?::(?P<second>\d\d)(?:[.,]\d+)?)? | (?=\s*[ap]\.?m) )
    \s* (?:(?P<half>[ap])\.?m\.?)?
    \s* (?P<offset>Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$""",
    re.IGNORECASE | re.VERBOSE,
)
_NUMERIC_DATE = re.compile(r"(\d{4}|\d\d?)[./-] ?(\d\d?)[./-] ?(\d{4}|\d\d?)\.?")
_SERIAL_DATE = re.compile(r"\d{5}(?:[.,]\d+)?")
# A part that the text omits takes its value from the default, and so differs between these.
_DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def has_time(text: str) -> bool:
    return bool(_TIME.search(text))


def strip_time(text: str) -> str:
    """Return `text` without its time."""
    return _TIME.sub("", text).rstrip("Tt, ")


@lru_cache(maxsize=4096)
def parse_moment(text: str, zone: ZoneInfo, date_order: DateOrder | None) -> datetime:
    """Return UTC. Without an offset `text` is in `zone`, and without a time it is midnight."""
    try:
        day = _parse_date(strip_time(text), date_order)
        time_match = _TIME.search(text)
        moment = datetime.combine(day, time(), _parse_offset(time_match) or zone)
        moment += _parse_time_of_day(time_match)
        if not MIN_TIME <= moment < MAX_TIME - timedelta(minutes=1):
            raise ValueError(f"{moment} is out of range")
    except (ValueError, OverflowError) as error:
        raise InvalidCellError("invalid_time", value=text) from error
    # A clock change at midnight must not refuse an all-day event.
    if moment.time() != time() and moment.utcoffset() != moment.replace(fold=1).utcoffset():
        code = "repeated_time" if datetime_exists(moment) else "skipped_time"
        raise InvalidCellError(code, value=text, zone=zone.key)
    return moment.astimezone(UTC)


def round_to_minute(moment: datetime) -> datetime:
    """Round, because other systems end a day at 23:59:59, and spreadsheets store fractions."""
    return (moment + timedelta(seconds=30)).replace(second=0) if moment.second else moment


@lru_cache(maxsize=4096)
def _parse_date(text: str, date_order: DateOrder | None) -> date:
    if _SERIAL_DATE.fullmatch(text):
        raise InvalidCellError("serial_date", value=text)
    match = _NUMERIC_DATE.fullmatch(text)
    if not match:
        return _parse_date_with_month_name(text)
    first, second, third = map(int, match.groups())
    if len(match[1]) == 4:
        return date(first, second, third)
    # Two digits name one of the hundred years from the first supported one.
    year = third if len(match[3]) == 4 else MIN_TIME.year + (third - MIN_TIME.year) % 100
    if date_order is None and first != second and max(first, second) <= 12:
        raise InvalidCellError("ambiguous_date", value=text)
    is_day_first = date_order == "day-first" if date_order else first > 12
    return date(year, second, first) if is_day_first else date(year, first, second)


def _parse_date_with_month_name(text: str) -> date:
    words = re.findall(r"[^\W\d]+", text)
    if ":" in text or not any(map(parser.parserinfo().month, words)):
        raise ValueError(f"{text!r} is not a date")
    days = {parser.parse(text, default=default, ignoretz=True).date() for default in _DEFAULT_DATES}
    if len(days) > 1:
        raise ValueError(f"{text!r} lacks the day or the year")
    return days.pop()


def _parse_time_of_day(match: re.Match[str] | None) -> timedelta:
    if match is None:
        return timedelta()
    hour, minute, second = (int(match[name] or 0) for name in ("hour", "minute", "second"))
    if match["half"]:
        if not 1 <= hour <= 12:
            raise ValueError(f"hour {hour} is not on a 12-hour clock")
        hour = hour % 12 + (12 if match["half"].lower() == "p" else 0)
    elapsed = timedelta(hours=hour, minutes=minute, seconds=second)
    if max(minute, second) > 59 or elapsed > timedelta(hours=24):
        raise ValueError(f"{match[0]!r} is not a time of day")
    return elapsed


def _parse_offset(match: re.Match[str] | None) -> tzinfo | None:
    if match is None or not match["offset"]:
        return None
    return (
        UTC if match["offset"].isalpha() else time.fromisoformat(f"00:00{match['offset']}").tzinfo
    )
