"""The source of the current time, injected so that tests control it."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def floor_to_minute(moment: datetime) -> datetime:
    return moment.replace(second=0, microsecond=0)
