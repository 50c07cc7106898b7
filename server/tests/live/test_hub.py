from uuid import uuid4

from slotline.api.live.hub import MAX_QUEUED_EVENTS, RESYNC_EVENT, SocketHub, Subscription
from tests.support.waiting import wait_until


def test_overflowing_events_are_replaced_by_one_resync():
    subscription = Subscription(user_id=1, session_id=uuid4())

    for _ in range(MAX_QUEUED_EVENTS * 2):
        subscription.enqueue_event("event")

    queued = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert queued == ["event"] * MAX_QUEUED_EVENTS + [RESYNC_EVENT]


async def test_broadcasts_past_the_budget_are_replaced_by_one_resync():
    hub = SocketHub(max_broadcast_sends=3, budget_seconds=0.01)
    with hub.subscribe(user_id=1, session_id=uuid4()) as subscription:
        for _ in range(10):
            hub.send_to_all("event")

        await wait_until(lambda: subscription.queue.qsize() > 3)

    queued = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert queued == ["event"] * 3 + [RESYNC_EVENT]
