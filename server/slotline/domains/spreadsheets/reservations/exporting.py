"""Writes reservations as CSV that the import reads back."""

import csv
from typing import Any, TextIO

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute

from slotline.core.database import Transaction
from slotline.domains.spreadsheets.writer import build_line, build_text_cell, build_time_cell
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow

BATCH_ROW_COUNT = 2_000


def _look_up_name(
    name: InstrumentedAttribute[str], row_id: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Format each name once, into an object by id. With joins, the rows would need sorting."""
    cells = func.jsonb_object_agg(name.class_.id, build_text_cell(name), type_=JSONB)
    return select(cells).correlate(None).scalar_subquery().op("->>")(cast(row_id, Text))


_CELLS: dict[str, SQLColumnExpression[Any]] = {
    "id": ReservationRow.id,
    "resourceName": _look_up_name(ResourceRow.name, ReservationRow.resource_id),
    "username": _look_up_name(UserRow.username, ReservationRow.user_id),
    "userDisplayName": _look_up_name(UserRow.display_name, ReservationRow.user_id),
    "start": build_time_cell(ReservationRow.start_at),
    "end": build_time_cell(ReservationRow.end_at),
    "status": ReservationRow.status,
    "description": build_text_cell(ReservationRow.description),
    "reviewerUsername": _look_up_name(UserRow.username, ReservationRow.reviewed_by),
    "reviewedAt": build_time_cell(ReservationRow.reviewed_at),
    "rejectReason": build_text_cell(ReservationRow.reject_reason),
    "seriesId": ReservationRow.series_id,
    "createdAt": build_time_cell(ReservationRow.created_at),
}
_SELECT_LINES = (
    select(build_line(list(_CELLS.values())))
    .order_by(ReservationRow.start_at, ReservationRow.id)
    .execution_options(yield_per=BATCH_ROW_COUNT)
)


async def export_reservations(
    transaction: Transaction, output: TextIO, *conditions: ColumnElement[bool]
) -> None:
    """Write the reservations that meet `conditions`, holding one batch in memory at a time."""
    csv.writer(output).writerow(_CELLS)
    async with transaction.stream_scalars(_SELECT_LINES.where(*conditions)) as result:
        async for lines in result.partitions():
            output.write("".join(lines))
