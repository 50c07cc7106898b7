"""Exports reservations."""

from typing import TextIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from slotline.booking.intervals import Interval
from slotline.domains.reports.period import filter_overlaps
from slotline.domains.spreadsheets.writer import CsvWriter
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow

BATCH_ROW_COUNT = 1000

_Reviewer = aliased(UserRow)
_COLUMNS = {
    "id": ReservationRow.id,
    "resourceName": ResourceRow.name,
    "username": UserRow.username,
    "userDisplayName": UserRow.display_name,
    "start": ReservationRow.start_at,
    "end": ReservationRow.end_at,
    "status": ReservationRow.status,
    "description": ReservationRow.description,
    "reviewerUsername": _Reviewer.username,
    "reviewedAt": ReservationRow.reviewed_at,
    "rejectReason": ReservationRow.reject_reason,
    "seriesId": ReservationRow.series_id,
    "createdAt": ReservationRow.created_at,
}


async def export_reservations(
    connection: AsyncConnection, period: Interval, output: TextIO
) -> None:
    """Write the reservations that overlap `period`, holding one batch in memory at a time."""
    statement = (
        select(*_COLUMNS.values())
        .select_from(ReservationRow)
        .join(ResourceRow)
        .join(UserRow, UserRow.id == ReservationRow.user_id)
        .outerjoin(_Reviewer, _Reviewer.id == ReservationRow.reviewed_by)
        .where(filter_overlaps(period))
        .order_by(ReservationRow.start_at, ReservationRow.id)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    writer = CsvWriter(output, _COLUMNS)
    async with connection.stream(statement) as result:
        async for rows in result.partitions():
            for row in rows:
                writer.write_row(row)
