"""Runs a process's password checks one at a time, and bounds the number that wait."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from slotline.core.errors import RateLimitError

# The answer must arrive within the app's 15 s request timeout, however slow the host.
MAX_WAIT_SECONDS = 8
# About as many hashes as an idle host computes in that time.
MAX_QUEUE_LENGTH = 32
# Lower, so that a flood from one address leaves capacity for the others.
MAX_QUEUE_LENGTH_PER_ADDRESS = 24
RETRY_AFTER_SECONDS = 5


class PasswordQueue:
    def __init__(self, max_wait_seconds: float = MAX_WAIT_SECONDS) -> None:
        self._max_wait_seconds = max_wait_seconds
        self._lock = asyncio.Lock()
        self._count_by_address: Counter[str] = Counter()

    @asynccontextmanager
    async def acquire_slot(self, client_address: str) -> AsyncIterator[None]:
        """Wait for the earlier checks, or raise rate_limited if they are too many or too slow."""
        if (
            self._count_by_address.total() >= MAX_QUEUE_LENGTH
            or self._count_by_address[client_address] >= MAX_QUEUE_LENGTH_PER_ADDRESS
        ):
            raise _build_overload_error()
        self._count_by_address[client_address] += 1
        try:
            await self._acquire_lock()
            try:
                yield
            finally:
                self._lock.release()
        finally:
            # Subtracting a Counter also removes an address whose count reaches zero.
            self._count_by_address -= Counter([client_address])

    async def _acquire_lock(self) -> None:
        try:
            async with asyncio.timeout(self._max_wait_seconds):
                await self._lock.acquire()
        except TimeoutError:
            raise _build_overload_error() from None


def _build_overload_error() -> RateLimitError:
    return RateLimitError("Too many sign-ins are in progress", RETRY_AFTER_SECONDS)
