"""Checks independent requests against the booking rules, in a fixed number of statements."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.booking.rules import Violation, find_violation
from slotline.booking.schedule import BookingPolicy
from slotline.domains.schedules.queries import load_request_schedules
from slotline.domains.schedules.requesters import load_requesters


async def find_violations(
    connection: AsyncConnection,
    requests: Sequence[tuple[BookingPolicy, Interval, int]],
    now: datetime,
) -> list[Violation | None]:
    """Return the first rule that forbids each (policy, interval, user id)."""
    requesters = await load_requesters(
        connection, {user_id for _, _, user_id in requests}, (policy for policy, _, _ in requests)
    )
    schedules = await load_request_schedules(
        connection, [(policy, interval) for policy, interval, _ in requests]
    )
    return [
        find_violation(policy, schedule, interval, requesters[user_id], now)
        for (policy, interval, user_id), schedule in zip(requests, schedules, strict=True)
    ]
