"""Limits each user's writes, in this process's memory so that it costs no database round trip."""

from collections import Counter
from datetime import datetime

from slotline.core.clock import floor_to_minute
from slotline.core.errors import RateLimitError


class WriteCounter:
    """Counts writes by user in the current clock minute."""

    def __init__(self) -> None:
        self._minute: datetime | None = None
        self._count_by_user: Counter[int] = Counter()

    def record_write(self, user_id: int, now: datetime, max_per_minute: int) -> None:
        """Count one write, or raise rate_limited."""
        minute = floor_to_minute(now)
        if minute != self._minute:
            self._minute = minute
            self._count_by_user.clear()
        if self._count_by_user[user_id] >= max_per_minute:
            raise RateLimitError(
                f"A user may send at most {max_per_minute} writes per minute", 60 - now.second
            )
        self._count_by_user[user_id] += 1
