"""A feed, apart from its format."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True, kw_only=True)
class FeedEvent:
    # Unique within one server. With `created_at`, it is unique across servers too.
    key: str
    created_at: datetime
    updated_at: datetime
    sequence: int
    start: datetime
    end: datetime
    is_confirmed: bool
    summary: str
    location: str | None
    description_lines: list[str | None]


@dataclass(frozen=True)
class Feed:
    name: str
    events: list[FeedEvent]
