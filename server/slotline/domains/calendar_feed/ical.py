"""Writes a feed as iCalendar (RFC 5545)."""

from datetime import timedelta
from uuid import UUID, uuid5

from icalendar import Calendar, Event, Timezone, vDuration, vText

from slotline.domains.calendar_feed.schemas import Feed, FeedEvent

REFRESH_INTERVAL = timedelta(minutes=15)

_UID_NAMESPACE = UUID("5d0f3c0e-6a3b-4f0c-9a57-0c1f6f3b8e21")


class LiteralText(vText):
    r"""Text whose backslashes are literal. vText alone writes the `\N` of `C:\New` as a newline."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


def render_calendar(feed: Feed) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Slotline//Reservations//EN")
    calendar.add("version", "2.0")
    calendar.add("name", LiteralText(feed.name))
    calendar.add("refresh-interval", vDuration(REFRESH_INTERVAL), {"VALUE": "DURATION"})
    # Outlook and Google read these in place of the two properties of RFC 7986 above.
    calendar.add("x-wr-calname", LiteralText(feed.name))
    calendar.add("x-published-ttl", vDuration(REFRESH_INTERVAL))
    for event in feed.events:
        calendar.add_component(_build_component(event))
    if not feed.events:
        # A calendar must have at least one component (RFC 5545, section 3.6).
        calendar.add_component(Timezone.from_tzid("UTC"))
    content: bytes = calendar.to_ical()
    return content


def _build_component(event: FeedEvent) -> Event:
    component = Event()
    identity = f"{event.key}/{event.created_at.isoformat()}"
    component.add("uid", str(uuid5(_UID_NAMESPACE, identity)))
    component.add("sequence", event.sequence)
    component.add("dtstamp", event.updated_at)
    component.add("dtstart", event.start)
    component.add("dtend", event.end)
    component.add("status", "CONFIRMED" if event.is_confirmed else "TENTATIVE")
    component.add("summary", LiteralText(event.summary))
    if event.location is not None:
        component.add("location", LiteralText(event.location))
    if description := "\n".join(line for line in event.description_lines if line):
        component.add("description", LiteralText(description))
    return component
