from uuid import uuid4

from slotline.api.live.hub import MAX_QUEUED_EVENTS, RESYNC_EVENT, Subscription


def test_overflowing_events_are_replaced_by_one_resync():
    subscription = Subscription(user_id=1, session_id=uuid4())

    for _ in range(MAX_QUEUED_EVENTS * 2):
        subscription.enqueue_event("event")

    queued = [subscription.queue.get_nowait() for _ in range(subscription.queue.qsize())]
    assert queued == ["event"] * MAX_QUEUED_EVENTS + [RESYNC_EVENT]
