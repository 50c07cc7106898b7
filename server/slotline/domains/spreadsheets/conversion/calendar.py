"""Converts an iCalendar file to one row per occurrence."""

import re
from collections import Counter
from collections.abc import Iterator
from datetime import UTC, date, datetime, time
from typing import Any, NamedTuple
from urllib.parse import unquote

import recurring_ical_events
from icalendar import Calendar, Component

from slotline.domains.spreadsheets.conversion.records import Record
from slotline.domains.spreadsheets.limits import MAX_INVALID_ROW_COUNT, MAX_OCCURRENCE_COUNT
from slotline.domains.spreadsheets.problems import (
    InvalidCellError,
    InvalidFileError,
    Problem,
    create_problem,
)

TITLES = [
    "resourceName",
    "username",
    "email",
    "userDisplayName",
    "start",
    "end",
    "status",
    "description",
]
# The column's limit. models.reservations is not imported, because it loads SQLAlchemy.
MAX_DESCRIPTION_LENGTH = 500
FIRST_YEAR = 1970
LAST_YEAR = 2199

_EVENT = re.compile(rb"^BEGIN:VEVENT\s*?$.*?^END:VEVENT\s*?(?:\n|\Z)", re.I | re.M | re.S)
_EVENT_START = re.compile(rb"^BEGIN:VEVENT", re.I | re.M)
_EVENT_END = re.compile(rb"^END:VEVENT", re.I | re.M)
_UID = re.compile(rb"^UID[;:](.*?)\s*$", re.I | re.M)
_CALENDAR_END = re.compile(rb"END:VCALENDAR\s*\Z", re.I)
# A fold may split a UTF-8 sequence, so lines are unfolded before they are decoded.
_FOLD = re.compile(rb"\r?\n[ \t]")
_TIME_NAMES = ("DTSTART", "DTEND")
# icalendar and dateutil raise each of these for some malformed property.
_PARSE_ERRORS = (ValueError, KeyError, TypeError, AttributeError, OverflowError)


class EventGroup(NamedTuple):
    """The events that share a UID: a series and its exceptions."""

    line_number: int
    spans: list[slice]


def convert_calendar(content: bytes, last_year: int) -> Iterator[Record | Problem]:
    """Yield the occurrences and then the warnings. An endless event stops after `last_year`."""
    if b"\n" not in content:
        content = content.replace(b"\r", b"\n")
    calendar = _parse_without_events(content)
    counts: Counter[str] = Counter()
    problems = []
    yield Record("", 0, TITLES)
    # One group at a time: a parsed event takes about 30 times the memory of its text.
    for group in _group_events(content):
        try:
            for series in _split_series([_parse_event(content[span]) for span in group.spans]):
                calendar.subcomponents = series
                for occurrence in _expand_events(calendar, last_year, counts):
                    yield Record("", group.line_number, _convert_occurrence(occurrence, counts))
        except InvalidCellError as error:
            problems.append(error.problem.locate(group.line_number))
        except _PARSE_ERRORS as error:
            problem = create_problem("invalid_event", detail=str(error)[:200])
            problems.append(problem.locate(group.line_number))
        if len(problems) == MAX_INVALID_ROW_COUNT:
            break
    if problems:
        raise InvalidFileError(problems)
    for code, count in counts.items():
        yield create_problem(code, count=count, year=last_year, limit=MAX_DESCRIPTION_LENGTH)


def _parse_without_events(content: bytes) -> Calendar:
    """Parse the calendar's properties. This also registers its time zones with icalendar."""
    if not _CALENDAR_END.search(content[-1000:]):
        raise InvalidFileError.from_code("truncated_calendar")
    if len(_EVENT_START.findall(content)) != len(_EVENT_END.findall(content)):
        raise InvalidFileError.from_code("unreadable_calendar", detail="an event has no end")
    try:
        text = _decode_lines(_EVENT.sub(b"", content))
        return Calendar.from_ical(text, multiple=True)[0]
    except (IndexError, *_PARSE_ERRORS) as error:
        raise InvalidFileError.from_code("unreadable_calendar", detail=str(error)[:200]) from error


def _decode_lines(content: bytes) -> str:
    lines = _FOLD.sub(b"", content).decode("utf-8-sig").strip().split("\n")
    return "\n".join(line.rstrip() for line in lines)


def _group_events(content: bytes) -> list[EventGroup]:
    groups: dict[bytes | int, EventGroup] = {}
    line_number, counted_position = 1, 0
    for event in _EVENT.finditer(content):
        line_number += content.count(b"\n", counted_position, event.start())
        counted_position = event.start()
        uid = _UID.search(_FOLD.sub(b"", event[0]))
        key = uid[1] if uid and uid[1] else line_number
        groups.setdefault(key, EventGroup(line_number, [])).spans.append(slice(*event.span()))
    return list(groups.values())


def _parse_event(content: bytes) -> Any:
    """Parse one event, and refuse what the libraries would silently reinterpret."""
    event: Any = Component.from_ical(_decode_lines(content))
    for name, detail in event.errors:
        if name in (None, "DTSTART", "DTEND", "DURATION", "RRULE", "RDATE", "EXDATE"):
            raise InvalidCellError("invalid_event", detail=f"{name or 'line'}: {detail[:200]}")
    if "DTSTART" not in event or any(isinstance(event.get(name), list) for name in _TIME_NAMES):
        raise InvalidCellError("invalid_event", detail="it needs one DTSTART and at most one DTEND")
    if "DTEND" in event:
        # Some Android calendars write both, which RFC 5545 forbids.
        event.pop("DURATION", None)
    for name in _TIME_NAMES:
        zone_name = event[name].params.get("TZID") if name in event else None
        if zone_name and isinstance(event[name].dt, datetime) and not event[name].dt.tzinfo:
            raise InvalidCellError("unknown_time_zone", value=zone_name)
    if event.end < event.start:
        raise InvalidCellError("not_after_start")
    if not event.rrules and not FIRST_YEAR <= event.start.year <= LAST_YEAR:
        raise InvalidCellError("invalid_time", value=event.start.isoformat())
    for rule in event.rrules:
        _check_rule(rule)
    return event


def _check_rule(rule: Any) -> None:
    if "FREQ" not in rule or rule.get("INTERVAL", [1])[0] < 1:
        raise InvalidCellError("invalid_event", detail="RRULE needs FREQ, and an INTERVAL above 0")
    if (
        rule["FREQ"][0] in ("HOURLY", "MINUTELY", "SECONDLY")
        or any(len(rule.get(part, ())) > 1 for part in ("BYMINUTE", "BYSECOND"))
        or rule.get("COUNT", [0])[0] > MAX_OCCURRENCE_COUNT
    ):
        raise InvalidCellError("repeats_too_often", limit=MAX_OCCURRENCE_COUNT)


def _split_series(events: list[Any]) -> list[list[Any]]:
    """Separate different events that share a UID, of which the library would keep only one."""
    main_events = [event for event in events if "RECURRENCE-ID" not in event]
    latest_sequence = max((event.sequence for event in main_events), default=0)
    distinct_events = {
        (event.start, event.end, _get_text(event, "LOCATION")): event
        for event in main_events
        if event.sequence == latest_sequence
    }
    if len(distinct_events) <= 1:
        return [events]
    if len(main_events) < len(events):
        raise InvalidCellError("shared_uid")
    return [[event] for event in distinct_events.values()]


def _expand_events(calendar: Any, last_year: int, counts: Counter[str]) -> Iterator[Any]:
    rules = [rule for event in calendar.subcomponents for rule in event.rrules]
    if any(map(_is_endless, rules)):
        counts["endless_events"] += 1
        last_year = max(last_year, *(event.start.year for event in calendar.subcomponents))
    else:
        last_year = LAST_YEAR
    query = recurring_ical_events.of(calendar)
    occurrences = query.occurrences_between(FIRST_YEAR, last_year + 1)
    if len(occurrences) > MAX_OCCURRENCE_COUNT:
        raise InvalidCellError("repeats_too_often", limit=MAX_OCCURRENCE_COUNT)
    for occurrence in sorted(occurrences):
        event = occurrence.as_component(keep_recurrence_attributes=False)
        if _get_text(event, "STATUS").upper() == "CANCELLED":
            counts["cancelled_events"] += 1
        else:
            yield event


def _is_endless(rule: Any) -> bool:
    # Outlook writes "no end date" as a date in the year 4500.
    return "COUNT" not in rule and ("UNTIL" not in rule or rule["UNTIL"][0].year > LAST_YEAR)


def _convert_occurrence(event: Any, counts: Counter[str]) -> list[str]:
    organizer = getattr(event.get("ORGANIZER"), "params", {})
    address = unquote(_get_text(event, "ORGANIZER").rpartition(":")[2])
    parts = dict.fromkeys(_get_text(event, name) for name in ("SUMMARY", "DESCRIPTION"))
    description = "\n".join(filter(None, parts))
    if len(description) > MAX_DESCRIPTION_LENGTH:
        counts["shortened_descriptions"] += 1
        description = description[: MAX_DESCRIPTION_LENGTH - 1] + "…"
    return [
        _get_text(event, "LOCATION"),
        _join_parameter(organizer.get("X-MRBS-USERNAME", "")),
        address if "@" in address else "",
        _join_parameter(organizer.get("CN", "")),
        _format_time(event["DTSTART"].dt),
        _format_time(event["DTEND"].dt),
        "pending" if _get_text(event, "STATUS").upper() == "TENTATIVE" else "approved",
        description,
    ]


def _get_text(event: Any, name: str) -> str:
    value = event.get(name, "")
    return str(value[0] if isinstance(value, list) else value).strip()


def _join_parameter(value: str | list[str]) -> str:
    """Rejoin a parameter that had an unquoted comma, such as CN=Pop, Ana."""
    return ",".join(value) if isinstance(value, list) else value


def _format_time(moment: date) -> str:
    """Return UTC, or a local time for an all-day or floating event."""
    if not isinstance(moment, datetime):
        return datetime.combine(moment, time()).isoformat()
    return (moment.astimezone(UTC) if moment.tzinfo else moment).isoformat()
