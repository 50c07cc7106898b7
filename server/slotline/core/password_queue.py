"""Runs a process's password hashes one at a time, in round-robin order of client address."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field

from slotline.core.errors import RateLimitError

# The answer must arrive within the app's 15 s request timeout, however slow the host.
MAX_WAIT_SECONDS = 8
# About as many hashes as an idle host computes in that time.
MAX_QUEUE_LENGTH_PER_ADDRESS = 24
# Shorter than a full queue takes, so that the refused clients return before it is empty.
RETRY_AFTER_SECONDS = 3


@dataclass
class _AddressQueue:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    length: int = 0


class PasswordQueue:
    """Only the first check of each address waits for the shared lock, so none starves another."""

    def __init__(self, max_wait_seconds: float = MAX_WAIT_SECONDS) -> None:
        self._max_wait_seconds = max_wait_seconds
        self._shared_lock = asyncio.Lock()
        self._queue_by_address: dict[str, _AddressQueue] = {}

    @asynccontextmanager
    async def acquire_slot(self, client_address: str) -> AsyncIterator[None]:
        """Wait for the earlier checks, or raise rate_limited if they are too many or too slow."""
        queue = self._queue_by_address.setdefault(client_address, _AddressQueue())
        if queue.length >= MAX_QUEUE_LENGTH_PER_ADDRESS:
            raise _build_overload_error()
        queue.length += 1
        try:
            async with AsyncExitStack() as held_locks:
                await self._acquire_locks(held_locks, queue)
                yield
        finally:
            queue.length -= 1
            if queue.length == 0:
                del self._queue_by_address[client_address]

    async def _acquire_locks(self, held_locks: AsyncExitStack, queue: _AddressQueue) -> None:
        try:
            async with asyncio.timeout(self._max_wait_seconds):
                await held_locks.enter_async_context(queue.lock)
                await held_locks.enter_async_context(self._shared_lock)
        except TimeoutError:
            raise _build_overload_error() from None


def _build_overload_error() -> RateLimitError:
    return RateLimitError("Too many sign-ins are in progress", RETRY_AFTER_SECONDS, reason="busy")
