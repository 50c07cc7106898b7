"""Loads the schedules of any number of windows in one statement."""

from collections.abc import Sequence

from sqlalchemy import (
    BigInteger,
    DateTime,
    column,
    func,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.booking.rules import check_duration
from slotline.booking.schedule import BlackoutInterval, Booking, BookingPolicy, Schedule
from slotline.core.sql_literals import build_text_literal
from slotline.domains.schedules.windows import filter_ends_after
from slotline.models.base import bind_array
from slotline.models.blackouts import BlackoutRow
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow

_TIMESTAMP = DateTime(timezone=True)

_WINDOWS = (
    func.unnest(
        bind_array("resource_ids", BigInteger()),
        bind_array("starts", _TIMESTAMP),
        bind_array("ends", _TIMESTAMP),
    )
    .table_valued(
        "resource_id",
        column("start_at", _TIMESTAMP),
        column("end_at", _TIMESTAMP),
        with_ordinality="number",
    )
    .render_derived("windows")
)
_BOOKINGS = (
    select(
        ReservationRow.status.label("kind"),
        ReservationRow.start_at,
        ReservationRow.end_at,
        ReservationRow.id,
        ReservationRow.user_id,
        null().label("reason"),
    )
    .where(
        ReservationRow.resource_id == _WINDOWS.c.resource_id,
        ReservationRow.start_at < _WINDOWS.c.end_at,
        filter_ends_after(_WINDOWS.c.start_at, _WINDOWS.c.resource_id),
        IS_PENDING_OR_APPROVED,
    )
    .correlate(_WINDOWS)
)
_BLACKOUTS = (
    select(
        build_text_literal("blackout"),
        BlackoutRow.start_at,
        BlackoutRow.end_at,
        BlackoutRow.id,
        null(),
        BlackoutRow.reason,
    )
    .where(
        BlackoutRow.resource_id == _WINDOWS.c.resource_id,
        BlackoutRow.start_at < _WINDOWS.c.end_at,
        BlackoutRow.end_at > _WINDOWS.c.start_at,
    )
    .correlate(_WINDOWS)
)
# The ORDER BY also makes PostgreSQL run the subquery for each window, on the indexes.
_ENTRIES = union_all(_BOOKINGS, _BLACKOUTS).order_by("start_at", "id").lateral("entries")
_SELECT_ENTRIES = select(_WINDOWS.c.number, _ENTRIES).join_from(_WINDOWS, _ENTRIES, true())


async def load_schedules(
    connection: AsyncConnection, windows: Sequence[tuple[int, Interval]]
) -> list[Schedule]:
    """Return one schedule for each (resource id, window), in the same order."""
    rows = await connection.execute(
        _SELECT_ENTRIES,
        {
            "resource_ids": [resource_id for resource_id, _ in windows],
            "starts": [window.start for _, window in windows],
            "ends": [window.end for _, window in windows],
        },
    )
    schedules = [Schedule() for _ in windows]
    for number, kind, start, end, row_id, user_id, reason in rows:
        schedule = schedules[number - 1]
        if kind == "approved":
            schedule.approved.append(Booking(start, end, row_id, user_id))
        elif kind == "pending":
            schedule.pending.append(Booking(start, end, row_id, user_id))
        else:
            schedule.blackouts.append(BlackoutInterval(start, end, reason))
    return schedules


async def load_request_schedules(
    connection: AsyncConnection, requests: Sequence[tuple[BookingPolicy, Interval]]
) -> list[Schedule]:
    """Return the schedule that find_violation needs for each requested interval."""
    windows = []
    for policy, interval in requests:
        # An invalid duration is refused whatever the schedule holds, and may span centuries.
        if check_duration(policy, interval):
            windows.append((policy.resource_id, Interval(interval.start, interval.start)))
        else:
            windows.append((policy.resource_id, policy.get_rule_window(interval)))
    return await load_schedules(connection, windows)
