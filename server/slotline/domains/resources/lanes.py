"""What occupies resources on given days, with the owners' names, for the operator's schedule."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import Interval
from slotline.booking.local_time import build_period
from slotline.core.table_paging import TablePage, TableQuery, load_table_page
from slotline.domains.availability.timeline import iterate_closures
from slotline.domains.schedules.policies import load_policies
from slotline.domains.schedules.queries import load_schedules
from slotline.domains.schedules.windows import WINDOW_END, WINDOW_START, filter_ends_after
from slotline.models.accounts import UserRow
from slotline.models.base import order_by_name
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import IS_PENDING_OR_APPROVED, ReservationRow
from slotline.models.resources import ResourceRow

LANES_PER_PAGE = 25

_NAME_ORDER = order_by_name(ResourceRow.name)
_SELECT_NAMES = select(ResourceRow.id, ResourceRow.name)
_IS_BOOKED = exists().where(
    ReservationRow.resource_id == ResourceRow.id,
    IS_PENDING_OR_APPROVED,
    filter_ends_after(WINDOW_START),
    ReservationRow.start_at < WINDOW_END,
)
_SELECT_BOOKED_IDS = (
    select(ResourceRow.id)
    .where(ResourceRow.active, _IS_BOOKED)
    .order_by(_NAME_ORDER)
    .limit(bindparam("limit"))
)


@dataclass(frozen=True, slots=True)
class LaneEntry(Interval):
    kind: Literal["approved", "pending", "blackout", "hours"]
    # A reservation's description, or a blackout's reason.
    text: str | None = None
    reservation_id: int | None = None
    owner_name: str | None = None


@dataclass(frozen=True, slots=True)
class Lane:
    resource_id: int
    resource_name: str
    day: date
    window: Interval
    entries: list[LaneEntry]


async def list_resource_names(connection: AsyncConnection) -> list[tuple[int, str]]:
    """Return the id and name of every resource, inactive ones included."""
    rows = await connection.execute(_SELECT_NAMES.order_by(_NAME_ORDER))
    return [(row.id, row.name) for row in rows]


async def search_active_resources(connection: AsyncConnection, query: TableQuery) -> TablePage:
    return await load_table_page(
        connection,
        _SELECT_NAMES.where(ResourceRow.active),
        query,
        sort_columns={"name": _NAME_ORDER},
        tiebreaker=ResourceRow.id,
        search_columns=[ResourceRow.name, ResourceRow.type, ResourceRow.location],
        size=LANES_PER_PAGE,
    )


async def list_booked_resource_ids(
    connection: AsyncConnection, window: Interval, limit: int
) -> list[int]:
    """Return the first active resources, by name, that have a reservation in `window`."""
    parameters = {"window_start": window.start, "window_end": window.end, "limit": limit}
    return list(await connection.scalars(_SELECT_BOOKED_IDS, parameters))


async def load_lanes(
    connection: AsyncConnection,
    resource_days: Sequence[tuple[int, date]],
    time_zone: ZoneInfo,
    now: datetime,
) -> list[Lane]:
    """Return one lane for each (resource id, day), in the same order."""
    windows = [
        (resource_id, build_period(day, day, time_zone)) for resource_id, day in resource_days
    ]
    policies = await load_policies(connection, {resource_id for resource_id, _ in windows})
    policies_by_id = {policy.resource_id: policy for policy in policies}
    schedules = await load_schedules(connection, windows)
    reservation_ids = [
        booking.reservation_id
        for schedule in schedules
        for booking in schedule.approved + schedule.pending
    ]
    rows = await connection.execute(
        select(ReservationRow.id, ReservationRow.description, UserRow.display_name)
        .join(UserRow, UserRow.id == ReservationRow.user_id)
        .where(filter_by_ids(ReservationRow.id, reservation_ids))
    )
    labels = {row.id: (row.description, row.id, row.display_name) for row in rows}

    lanes = []
    for (resource_id, day), (_, window), schedule in zip(
        resource_days, windows, schedules, strict=True
    ):
        policy = policies_by_id[resource_id]
        entries = [
            LaneEntry(interval.start, interval.end, kind, reason)
            for interval, kind, reason in iterate_closures(policy, schedule, window, now)
            if kind == "hours" or kind == "blackout"
        ]
        entries += [
            LaneEntry(item.start, item.end, "approved", *labels[item.reservation_id])
            for item in schedule.approved
        ]
        entries += [
            LaneEntry(item.start, item.end, "pending", *labels[item.reservation_id])
            for item in schedule.pending
        ]
        lanes.append(Lane(resource_id, policy.resource_name, day, window, entries))
    return lanes
