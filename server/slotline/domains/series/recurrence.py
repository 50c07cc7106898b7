"""Expands a recurrence on the wall clock of the phone's time zone."""

from datetime import UTC
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo

from dateutil import rrule
from dateutil.tz import datetime_exists

from slotline.booking.intervals import Interval
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.schema_types import MAX_TIME
from slotline.domains.series.schemas import Recurrence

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
    first_start = first.start.astimezone(zone)
    weekdays = recurrence.weekdays if recurrence.frequency == "weekly" else None
    rule = rrule.rrule(
        _FREQUENCIES[recurrence.frequency],
        dtstart=first_start,
        interval=recurrence.interval,
        count=recurrence.occurrence_count,
        byweekday=[weekday - 1 for weekday in weekdays] if weekdays else None,
        wkst=rrule.MO,
    )
    occurrences = []
    for local_start in rule:
        # rrule drops `fold`, which says which of two equal local times the user chose.
        start = local_start.replace(fold=first_start.fold).astimezone(UTC)
        end = start + (first.end - first.start)
        if end >= MAX_TIME:
            raise InvalidFieldError(
                "recurrence",
                FieldErrorCode.OUT_OF_RANGE,
                f"The series must end before the year {MAX_TIME.year}",
            )
        occurrences.append(ExpandedOccurrence(Interval(start, end), datetime_exists(local_start)))
    return occurrences
