"""Runs a process's password checks one at a time, and bounds the number that wait."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from slotline.errors import RateLimitError

# A full queue drains within the app's 15 s request timeout, at about 0.3 s for each hash.
MAX_QUEUE_LENGTH = 32
# Lower, so that a flood from one address leaves capacity for the others.
MAX_QUEUE_LENGTH_PER_ADDRESS = 24
RETRY_AFTER_SECONDS = 5


class PasswordQueue:
    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._count_by_address: Counter[str] = Counter()

    @asynccontextmanager
    async def acquire_slot(self, client_address: str) -> AsyncIterator[None]:
        """Wait for the earlier checks, or raise rate_limited at once if too many wait."""
        if (
            self._count_by_address.total() >= MAX_QUEUE_LENGTH
            or self._count_by_address[client_address] >= MAX_QUEUE_LENGTH_PER_ADDRESS
        ):
            raise RateLimitError("Too many sign-ins are in progress", RETRY_AFTER_SECONDS)
        self._count_by_address[client_address] += 1
        try:
            async with self._lock:
                yield
        finally:
            # Subtracting a Counter also removes an address whose count reaches zero.
            self._count_by_address -= Counter([client_address])
