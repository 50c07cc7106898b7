"""How much of their opening hours the resources are used, and at which hours of the week."""

from bisect import bisect_right
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import accumulate
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.intervals import MINUTE, Interval
from slotline.booking.local_time import OpeningPeriod, list_closed_hours
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.reports.used_time import BLACKOUT_TIME, USED_TIME, build_period_parameters
from slotline.domains.schedules.policies import OPENING_PERIODS
from slotline.models.base import order_by_name
from slotline.models.resources import ResourceRow

# Reservations share few distinct times, so grouping by time leaves little to do in Python.
_SLOT = (USED_TIME.c.start_at, USED_TIME.c.end_at)
_SELECT_SLOT_COUNTS = select(*_SLOT, func.sum(USED_TIME.c.sign)).group_by(*_SLOT)
_SELECT_SLOT_RESOURCES = select(
    *_SLOT, USED_TIME.c.sign, func.array_agg(USED_TIME.c.resource_id)
).group_by(*_SLOT, USED_TIME.c.sign)
_SELECT_RESOURCES = select(
    ResourceRow.id, ResourceRow.name, ResourceRow.active, OPENING_PERIODS
).order_by(order_by_name(ResourceRow.name))
_SELECT_BLACKOUTS = select(BLACKOUT_TIME)


@dataclass(kw_only=True)
class TimeUse:
    used_minutes: int = 0
    used_open_minutes: int = 0
    """The part of `used_minutes` inside today's opening hours."""
    open_minutes: int = 0

    @property
    def ratio(self) -> float | None:
        return self.used_open_minutes / self.open_minutes if self.open_minutes else None


@dataclass(kw_only=True)
class ResourceUtilisation(TimeUse):
    resource_id: int
    name: str
    reservation_count: int = 0


@dataclass(kw_only=True)
class Utilisation(TimeUse):
    resources: list[ResourceUtilisation]


class OpenTime:
    """The time that one week of opening hours leaves open during a period."""

    def __init__(self, closed_hours: Sequence[Interval]) -> None:
        self._closed_hours = closed_hours
        self._ends = [interval.end for interval in closed_hours]
        self._running_totals = [0, *accumulate(interval.minutes for interval in closed_hours)]

    def count_minutes(self, start: datetime, end: datetime) -> int:
        closed_minutes = self._count_closed_before(end) - self._count_closed_before(start)
        return (end - start) // MINUTE - closed_minutes

    def _count_closed_before(self, moment: datetime) -> int:
        index = bisect_right(self._ends, moment)
        if index == len(self._ends) or moment <= self._closed_hours[index].start:
            return self._running_totals[index]
        return self._running_totals[index] + (moment - self._closed_hours[index].start) // MINUTE


async def load_utilisation(connection: AsyncConnection, period: Interval) -> Utilisation:
    """Cover the active resources, and the inactive ones that were used in `period`."""
    time_zone = (await load_organisation_settings(connection)).time_zone
    parameters = build_period_parameters(period)
    slots = await connection.execute(_SELECT_SLOT_RESOURCES, parameters)
    blackouts = await connection.execute(_SELECT_BLACKOUTS, parameters)
    # Last, so that it has every resource that the other results name.
    rows = (await connection.execute(_SELECT_RESOURCES)).all()

    weeks = {row.id: tuple(map(OpeningPeriod._make, row.opening_periods)) for row in rows}
    open_time_by_week = {
        week: OpenTime(list_closed_hours(week, time_zone, period)) for week in set(weeks.values())
    }
    open_times = {resource_id: open_time_by_week[week] for resource_id, week in weeks.items()}
    resources = {
        row.id: ResourceUtilisation(
            resource_id=row.id,
            name=row.name,
            open_minutes=open_times[row.id].count_minutes(period.start, period.end),
        )
        for row in rows
    }
    for resource_id, start, end in blackouts:
        resources[resource_id].open_minutes -= open_times[resource_id].count_minutes(start, end)
    for start, end, sign, resource_ids in slots:
        minutes = (end - start) // MINUTE
        open_minutes = {
            open_time: open_time.count_minutes(start, end)
            for open_time in {open_times[resource_id] for resource_id in resource_ids}
        }
        for resource_id in resource_ids:
            resource = resources[resource_id]
            resource.reservation_count += sign > 0
            resource.used_minutes += sign * minutes
            resource.used_open_minutes += sign * open_minutes[open_times[resource_id]]

    covered = [resources[row.id] for row in rows if row.active or resources[row.id].used_minutes]
    return Utilisation(
        used_minutes=sum(resource.used_minutes for resource in covered),
        used_open_minutes=sum(resource.used_open_minutes for resource in covered),
        open_minutes=sum(resource.open_minutes for resource in covered),
        resources=covered,
    )


async def load_busiest_hours(
    connection: AsyncConnection, period: Interval, time_zone: ZoneInfo
) -> list[list[int]]:
    """Return the used minutes by local weekday, from Monday, and by local hour."""
    slots = await connection.execute(_SELECT_SLOT_COUNTS, build_period_parameters(period))
    minutes: Counter[tuple[int, int]] = Counter()
    for start, end, count in slots:
        position = start.astimezone(UTC)
        while position < end:
            local_time = position.astimezone(time_zone)
            step = min(timedelta(minutes=60 - local_time.minute), end - position)
            minutes[local_time.weekday(), local_time.hour] += count * (step // MINUTE)
            position += step
    return [[minutes[weekday, hour] for hour in range(24)] for weekday in range(7)]
