from datetime import timedelta
from typing import Any
from uuid import UUID, uuid5

from icalendar import Calendar, Event, vText

REFRESH_INTERVAL = timedelta(minutes=15)

_UID_NAMESPACE = UUID("5d0f3c0e-6a3b-4f0c-9a57-0c1f6f3b8e21")
_EVENT_STATUS = {"pending": "TENTATIVE", "approved": "CONFIRMED"}


class LiteralText(vText):
    r"""Text whose backslashes are literal. vText alone writes the `\N` of `C:\New` as a newline."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


def render_calendar(reservations: list[dict[str, Any]]) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Slotline//Reservations//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = "Slotline"
    calendar.refresh_interval = REFRESH_INTERVAL
    for reservation in reservations:
        calendar.add_component(_build_event(reservation))
    content: bytes = calendar.to_ical()
    return content


def _build_event(reservation: dict[str, Any]) -> Event:
    event = Event()
    # The creation time keeps the UID unique across servers, and when a restore reuses an id.
    identity = f"{reservation['id']}/{reservation['created_at'].isoformat()}"
    event.add("uid", str(uuid5(_UID_NAMESPACE, identity)))
    event.add("sequence", reservation["version"])
    event.add("dtstamp", reservation["updated_at"])
    event.add("dtstart", reservation["start_at"])
    event.add("dtend", reservation["end_at"])
    event.add("status", _EVENT_STATUS[reservation["status"]])
    event.add("summary", LiteralText(reservation["resource_name"]))
    if reservation["description"] is not None:
        event.add("description", LiteralText(reservation["description"]))
    return event
