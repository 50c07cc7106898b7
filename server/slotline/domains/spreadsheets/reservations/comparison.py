"""Compares a plan with the stored reservations: which rows exist already, and which overlap."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.schedules.windows import WINDOW_END, WINDOW_START, filter_ends_after
from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow
from slotline.domains.spreadsheets.problems import create_problem
from slotline.domains.spreadsheets.reader import Row
from slotline.domains.spreadsheets.reservations.records import ImportedReservation
from slotline.models.reservations import ReservationRow

ReservationPlanRow = PlannedRow[ImportedReservation]

_SELECT_STORED = (
    select(
        ReservationRow.id,
        ReservationRow.user_id,
        ReservationRow.start_at,
        ReservationRow.end_at,
        ReservationRow.status,
    )
    .where(
        ReservationRow.resource_id == bindparam("resource_id"),
        filter_ends_after(WINDOW_START),
        ReservationRow.start_at < WINDOW_END,
    )
    .order_by(ReservationRow.start_at, ReservationRow.id)
)


async def compare_with_schedules(
    connection: AsyncConnection, plan: ImportPlan[ImportedReservation]
) -> None:
    """Set the `stored_id` of the rows that exist, and move overlapping ones to `invalid_rows`."""
    time_zone = (await load_organisation_settings(connection)).time_zone
    rows_by_resource = defaultdict(list)
    for row in plan.rows:
        rows_by_resource[row.record.resource_id].append(row)

    overlapping_ids = set()
    # One resource at a time, so that the whole history is never in memory.
    for resource_id, rows in rows_by_resource.items():
        parameters = {
            "resource_id": resource_id,
            "window_start": min(row.record.start for row in rows),
            "window_end": max(row.record.end for row in rows),
        }
        stored_rows = (await connection.execute(_SELECT_STORED, parameters)).all()
        _match_stored_rows(rows, stored_rows)
        for row, code, other in _find_overlaps(rows, stored_rows):
            overlapping_ids.add(id(row))
            if not plan.has_too_many_errors:
                plan.invalid_rows.append(_build_invalid_row(row, code, other, time_zone))
    plan.rows = [row for row in plan.rows if id(row) not in overlapping_ids]


def _match_stored_rows(rows: list[ReservationPlanRow], stored_rows: Sequence[Any]) -> None:
    """Pair rows with stored ones of the same owner and times, those of the same status first.

    Another status matches too, so that a second run does not bring back a cancelled reservation.
    """
    unmatched_rows = defaultdict(list)
    for stored in stored_rows:
        unmatched_rows[stored.user_id, stored.start_at, stored.end_at].append(stored)
    for row in rows:
        row.stored_id = None
    for requires_same_status in (True, False):
        for row in (row for row in rows if row.stored_id is None):
            record = row.record
            candidates = unmatched_rows.get((record.user_id, record.start, record.end), [])
            for index, stored in enumerate(candidates):
                if stored.status == record.status or not requires_same_status:
                    row.stored_id = candidates.pop(index).id
                    break


def _find_overlaps(
    rows: list[ReservationPlanRow], stored_rows: Sequence[Any]
) -> Iterator[tuple[ReservationPlanRow, str, int]]:
    """Yield each new approved row that overlaps, with a problem code and the other's number."""
    approved = [stored for stored in stored_rows if stored.status == "approved"]
    # Approved reservations never overlap, so their ends are sorted as well as their starts.
    approved_ends = [stored.end_at for stored in approved]
    new_rows = [row for row in rows if row.stored_id is None and row.record.status == "approved"]
    last_row = None
    for row in sorted(new_rows, key=lambda row: row.record.start):
        index = bisect_right(approved_ends, row.record.start)
        if index < len(approved) and approved[index].start_at < row.record.end:
            yield row, "overlaps_reservation", approved[index].id
        elif last_row and row.record.start < last_row.record.end:
            yield row, "overlaps_row", last_row.number
        else:
            last_row = row


def _build_invalid_row(row: ReservationPlanRow, code: str, other: int, time_zone: ZoneInfo) -> Row:
    def format_time(moment: datetime) -> str:
        return moment.astimezone(time_zone).strftime("%Y-%m-%d %H:%M")

    record = row.record
    start, end = format_time(record.start), format_time(record.end)
    problem = create_problem(code, start=start, end=end, other=other)
    cells = {
        "resourceName": record.resource_name,
        "username": record.username,
        "start": start,
        "end": end,
        "status": record.status,
        "description": record.description or "",
    }
    return Row(row.number, cells, [problem.locate(row.number, "start")])
