"""The words that a feed adds to users' text."""

from typing import NamedTuple

from slotline.models.accounts import Language


class FeedTexts(NamedTuple):
    closed: str
    resource_inactive: str
    capacity: str


FEED_TEXTS: dict[Language, FeedTexts] = {
    "en": FeedTexts("Closed", "This resource is no longer available", "Capacity"),
    "ro": FeedTexts("Închis", "Această resursă nu mai este disponibilă", "Capacitate"),
}
