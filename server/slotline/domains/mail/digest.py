"""Writes one mail from a user's unread notifications."""

from datetime import datetime
from functools import partial
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from jinja2 import Environment, PackageLoader, StrictUndefined

from slotline.domains.notifications.schemas import Notification
from slotline.models.accounts import Language

MAX_LISTED_NOTIFICATIONS = 20

_DATE_TIME_PATTERN = "EEE d MMM y, HH:mm"
_TIME_PATTERN = "HH:mm"

# The mail is plain text, so nothing is escaped.
_TEMPLATES = Environment(
    loader=PackageLoader("slotline.domains.mail"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class Digest(NamedTuple):
    subject: str
    body: str


def render_digest(
    notifications: list[Notification], *, display_name: str, language: Language, time_zone: ZoneInfo
) -> Digest:
    values = {
        "language": language,
        "display_name": display_name,
        "time_zone": time_zone.key,
        "notifications": notifications[:MAX_LISTED_NOTIFICATIONS],
        "notification_count": len(notifications),
        "omitted_count": len(notifications[MAX_LISTED_NOTIFICATIONS:]),
        "format_interval": partial(_format_interval, language=language, time_zone=time_zone),
    }
    subject = _TEMPLATES.get_template("subject.txt").render(values)
    # A line break in a name must not end the header.
    return Digest(" ".join(subject.split()), _TEMPLATES.get_template("digest.txt").render(values))


def _format_interval(
    start: datetime, end: datetime, *, language: Language, time_zone: ZoneInfo
) -> str:
    is_same_day = start.astimezone(time_zone).date() == end.astimezone(time_zone).date()
    end_pattern = _TIME_PATTERN if is_same_day else _DATE_TIME_PATTERN
    start_text = format_datetime(start, _DATE_TIME_PATTERN, time_zone, language)
    return f"{start_text} – {format_datetime(end, end_pattern, time_zone, language)}"
