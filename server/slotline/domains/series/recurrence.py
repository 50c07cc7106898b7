"""Expands a recurrence on the wall clock of the phone's time zone."""

from datetime import UTC, datetime, time
from itertools import islice, pairwise
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo

from dateutil import rrule
from dateutil.tz import datetime_exists

from slotline.booking.intervals import Interval
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME
from slotline.domains.series.schemas import MAX_OCCURRENCE_COUNT, Recurrence

_FREQUENCIES: dict[str, Literal[1, 2, 3]] = {
    "daily": rrule.DAILY,
    "weekly": rrule.WEEKLY,
    "monthly": rrule.MONTHLY,
}


class ExpandedOccurrence(NamedTuple):
    interval: Interval
    # False when a DST change skips the local start time.
    exists: bool


def expand_recurrence(
    first: Interval, recurrence: Recurrence, zone: ZoneInfo
) -> list[ExpandedOccurrence]:
    """Repeat the local start time and the elapsed duration of `first`.

    As in iCalendar, a monthly series skips the months that lack its day.
    """
    _check_options(recurrence)
    first_start = first.start.astimezone(zone)
    occurrences = []
    for local_start in _list_local_starts(first_start, recurrence):
        # rrule drops `fold`, which says which of two equal local times the user chose.
        start = local_start.replace(fold=first_start.fold).astimezone(UTC)
        end = start + (first.end - first.start)
        if end >= MAX_TIME:
            message = f"The series must end before the year {MAX_TIME.year}"
            raise InvalidFieldError("recurrence", FieldErrorCode.OUT_OF_RANGE, message)
        occurrences.append(ExpandedOccurrence(Interval(start, end), datetime_exists(local_start)))

    if any(earlier.interval.overlaps(later.interval) for earlier, later in pairwise(occurrences)):
        message = "An occurrence would start before the previous one ends"
        raise InvalidFieldError("recurrence", FieldErrorCode.OCCURRENCES_OVERLAP, message)
    return occurrences


def _check_options(recurrence: Recurrence) -> None:
    """Refuse an option that the frequency would ignore."""
    weekday_count = len(recurrence.weekdays or [])
    has_week_of_month = recurrence.week_of_month is not None
    if (recurrence.occurrence_count is None) == (recurrence.until_date is None):
        message = "Exactly one of occurrenceCount and untilDate is required"
    elif has_week_of_month and (recurrence.frequency != "monthly" or weekday_count != 1):
        message = "weekOfMonth requires the monthly frequency and exactly one of weekdays"
    elif weekday_count and recurrence.frequency != "weekly" and not has_week_of_month:
        message = "weekdays requires the weekly frequency, or the monthly one with weekOfMonth"
    else:
        return
    raise InvalidFieldError("recurrence", FieldErrorCode.INVALID, message)


def _list_local_starts(first_start: datetime, recurrence: Recurrence) -> list[datetime]:
    last_day = recurrence.until_date
    weekdays = [
        rrule.weekday(day - 1, recurrence.week_of_month) for day in recurrence.weekdays or []
    ]
    rule = rrule.rrule(
        _FREQUENCIES[recurrence.frequency],
        dtstart=first_start,
        interval=recurrence.interval,
        count=recurrence.occurrence_count,
        until=datetime.combine(last_day, time.max, first_start.tzinfo) if last_day else None,
        byweekday=weekdays or None,
        wkst=rrule.MO,
    )
    starts = list(islice(rule, MAX_OCCURRENCE_COUNT + 1))
    if not starts:
        message = f"untilDate {last_day} is before the first occurrence"
        raise InvalidFieldError("recurrence", FieldErrorCode.NO_OCCURRENCES, message)
    if len(starts) > MAX_OCCURRENCE_COUNT:
        raise InvalidFieldError(
            "recurrence",
            FieldErrorCode.TOO_MANY_OCCURRENCES,
            f"A series has at most {MAX_OCCURRENCE_COUNT} occurrences",
            {"maxCount": MAX_OCCURRENCE_COUNT},
        )
    return starts
