"""The sockets that are open in this process, and the events that wait to be sent to each."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

MAX_SOCKETS_PER_USER = 10
MAX_QUEUED_EVENTS = 100
# Every write is broadcast, so a burst of them on many sockets would leave no CPU for requests.
MAX_BROADCAST_SENDS = 10_000
BUDGET_SECONDS = 2
RESYNC_EVENT = json.dumps({"type": "resync"})


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    SESSION_ENDED = 4401
    PASSWORD_CHANGE_REQUIRED = 4403
    TOO_MANY_SOCKETS = 4429


@dataclass(eq=False)
class Subscription:
    user_id: int
    session_id: UUID
    # Holds serialised events, or the code with which the socket is to be closed.
    queue: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def enqueue_event(self, event: str) -> None:
        if self.queue.qsize() < MAX_QUEUED_EVENTS:
            self.queue.put_nowait(event)
        elif self.queue.qsize() == MAX_QUEUED_EVENTS:
            # The client reads too slowly. One resync stands for the events dropped after it.
            self.queue.put_nowait(RESYNC_EVENT)


class SocketHub:
    def __init__(
        self, max_broadcast_sends: int = MAX_BROADCAST_SENDS, budget_seconds: float = BUDGET_SECONDS
    ) -> None:
        self._max_broadcast_sends = max_broadcast_sends
        self._budget_seconds = budget_seconds
        self._budget_timer: asyncio.TimerHandle | None = None
        self._broadcast_send_count = 0
        self._has_dropped_broadcast = False
        self._subscriptions_by_user: dict[int, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: int, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(user_id, session_id)
        user_subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions_by_user[user_id]

    def count_user_sockets(self, user_id: int) -> int:
        return len(self._subscriptions_by_user.get(user_id, ()))

    def list_subscriptions(self) -> list[Subscription]:
        return [
            subscription
            for user_subscriptions in self._subscriptions_by_user.values()
            for subscription in user_subscriptions
        ]

    def send_to_user(self, user_id: int, event: str) -> None:
        for subscription in self._subscriptions_by_user.get(user_id, ()):
            subscription.enqueue_event(event)

    def send_to_all(self, event: str) -> None:
        """Past the period's budget, drop `event` and send one resync when the period ends."""
        if self._budget_timer is None:
            loop = asyncio.get_running_loop()
            self._budget_timer = loop.call_later(self._budget_seconds, self._renew_budget)
        if self._broadcast_send_count >= self._max_broadcast_sends:
            self._has_dropped_broadcast = True
            return
        for subscription in self.list_subscriptions():
            subscription.enqueue_event(event)
            self._broadcast_send_count += 1

    def _renew_budget(self) -> None:
        self._budget_timer = None
        self._broadcast_send_count = 0
        if self._has_dropped_broadcast:
            self._has_dropped_broadcast = False
            self.send_to_all(RESYNC_EVENT)
