"""How the operator sets a resource's booking rules."""

import re
from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise
from typing import NamedTuple

from pydantic import BaseModel, Field
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.booking.local_time import format_minute
from slotline.errors import ApiError, ErrorCode
from slotline.resources.models import (
    MAX_ADVANCE_DAYS,
    MAX_BUFFER_MINUTES,
    MAX_WEEKLY_QUOTA_MINUTES,
    MINUTES_PER_DAY,
    OpeningPeriodRow,
    ResourceRow,
)
from slotline.resources.operator import get_resource, save_resource_columns

WEEKDAY_NAMES = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")

_DAY = f"({'|'.join(WEEKDAY_NAMES)})"
_DAY_RANGE_PATTERN = re.compile(f"{_DAY}(?:-{_DAY})?")
_TIME_RANGE_PATTERN = re.compile(r"(\d\d?):([0-5]\d)-(\d\d?):([0-5]\d)")


class LimitChanges(BaseModel):
    """New values for a resource's limits. Zero turns a limit off."""

    buffer_minutes: int = Field(default=0, ge=0, le=MAX_BUFFER_MINUTES)
    max_advance_days: int = Field(default=0, ge=0, le=MAX_ADVANCE_DAYS)
    weekly_quota_minutes: int = Field(default=0, ge=0, le=MAX_WEEKLY_QUOTA_MINUTES)


class WeeklyPeriod(NamedTuple):
    weekday: int
    opens_minute: int
    closes_minute: int


async def set_limits(connection: AsyncConnection, name: str, changes: LimitChanges) -> None:
    resource = await get_resource(connection, name)
    stored_values = {
        "buffer_minutes": changes.buffer_minutes,
        "max_advance_days": changes.max_advance_days or None,
        "weekly_quota_minutes": changes.weekly_quota_minutes or None,
    }
    columns = {column: stored_values[column] for column in changes.model_fields_set}
    await save_resource_columns(connection, resource["id"], columns)


async def set_opening_hours(
    connection: AsyncConnection, name: str, periods: list[WeeklyPeriod]
) -> None:
    """Replace the resource's week. Without periods it is always open."""
    resource_id = (await get_resource(connection, name))["id"]
    await connection.execute(
        select(ResourceRow.id).filter_by(id=resource_id).with_for_update(key_share=True)
    )
    await connection.execute(delete(OpeningPeriodRow).filter_by(resource_id=resource_id))
    if periods:
        rows = [period._asdict() | {"resource_id": resource_id} for period in periods]
        await connection.execute(insert(OpeningPeriodRow), rows)


async def load_opening_hours(connection: AsyncConnection) -> dict[int, list[WeeklyPeriod]]:
    """Return the sorted periods of every resource that has some, by resource id."""
    columns = (
        OpeningPeriodRow.resource_id,
        OpeningPeriodRow.weekday,
        OpeningPeriodRow.opens_minute,
        OpeningPeriodRow.closes_minute,
    )
    periods_by_resource = defaultdict(list)
    for resource_id, *period in await connection.execute(select(*columns).order_by(*columns)):
        periods_by_resource[resource_id].append(WeeklyPeriod(*period))
    return periods_by_resource


def parse_opening_hours(entries: Iterable[str]) -> list[WeeklyPeriod]:
    """Parse entries such as "mon-fri 08:00-12:00,13:00-18:00" into sorted periods."""
    periods = sorted(period for entry in entries for period in _parse_entry(entry))
    for earlier, later in pairwise(periods):
        if earlier.weekday == later.weekday and later.opens_minute < earlier.closes_minute:
            raise ApiError(
                ErrorCode.VALIDATION_FAILED,
                f"The opening hours overlap on {WEEKDAY_NAMES[later.weekday - 1]}",
            )
    return periods


def format_opening_hours(periods: Iterable[WeeklyPeriod]) -> list[str]:
    """Return entries that parse_opening_hours accepts."""
    days_by_times = defaultdict(list)
    for weekday, opens_minute, closes_minute in periods:
        times = f"{format_minute(opens_minute)}-{format_minute(closes_minute)}"
        days_by_times[times].append(WEEKDAY_NAMES[weekday - 1])
    return [f"{','.join(days)} {times}" for times, days in days_by_times.items()]


def _parse_entry(entry: str) -> list[WeeklyPeriod]:
    days, _, times = entry.strip().lower().partition(" ")
    try:
        return [
            WeeklyPeriod(weekday, *_parse_time_range(time_range.strip()))
            for day_range in days.split(",")
            for weekday in _parse_day_range(day_range)
            for time_range in times.split(",")
        ]
    except ValueError as error:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f'{entry!r} is invalid: {error}. An example: "mon-fri 08:00-18:00"',
        ) from error


def _parse_day_range(day_range: str) -> list[int]:
    match = _DAY_RANGE_PATTERN.fullmatch(day_range)
    if not match:
        raise ValueError(f"the days are {', '.join(WEEKDAY_NAMES)}")
    first_index = WEEKDAY_NAMES.index(match[1])
    last_index = WEEKDAY_NAMES.index(match[2] or match[1])
    # A range such as sun-thu continues past the end of the week.
    day_count = (last_index - first_index) % 7 + 1
    return [(first_index + offset) % 7 + 1 for offset in range(day_count)]


def _parse_time_range(time_range: str) -> tuple[int, int]:
    match = _TIME_RANGE_PATTERN.fullmatch(time_range)
    if not match:
        raise ValueError("the days must be followed by HH:MM-HH:MM")
    opens_minute = int(match[1]) * 60 + int(match[2])
    closes_minute = int(match[3]) * 60 + int(match[4])
    if not opens_minute < closes_minute <= MINUTES_PER_DAY:
        raise ValueError("a period must close after it opens and by 24:00; split one at midnight")
    return opens_minute, closes_minute
