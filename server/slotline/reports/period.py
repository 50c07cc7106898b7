"""The dates that a report or an export covers."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.errors import ApiError, ErrorCode
from slotline.organisation.service import load_organisation_settings
from slotline.reservations.models import ReservationRow
from slotline.schema_types import MAX_TIME, MIN_TIME


class Period(NamedTuple):
    start: datetime
    end: datetime

    def build_overlap_condition(self) -> ColumnElement[bool]:
        return (ReservationRow.end_at > self.start) & (ReservationRow.start_at < self.end)


async def load_period(
    connection: AsyncConnection, first_day: date | None, last_day: date | None
) -> Period:
    """Return the days, both included, in the organisation's time zone. None is open-ended."""
    if first_day and last_day and last_day < first_day:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"{last_day} is before {first_day}")
    time_zone = (await load_organisation_settings(connection)).time_zone

    def get_midnight(day: date, day_offset: int = 0) -> datetime:
        supported_day = min(max(day, MIN_TIME.date()), MAX_TIME.date())
        local_day = supported_day + timedelta(days=day_offset)
        return datetime.combine(local_day, time(), time_zone).astimezone(UTC)

    return Period(
        get_midnight(first_day) if first_day else MIN_TIME,
        get_midnight(last_day, day_offset=1) if last_day else MAX_TIME,
    )
