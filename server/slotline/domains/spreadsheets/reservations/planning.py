"""Works out which reservations a file adds. The booking rules do not apply to them."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.schema_types import EMPTY_AS_NONE, ApiModel, constrain_text
from slotline.domains.accounts.queries import get_user, list_users
from slotline.domains.organisation.service import load_organisation_settings
from slotline.domains.resources.records import (
    ResourceRecord,
    get_resource_record,
    list_resource_records,
)
from slotline.domains.spreadsheets.cells import Choices
from slotline.domains.spreadsheets.columns import Columns
from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow, RowParser, fill_plan
from slotline.domains.spreadsheets.problems import InvalidCellError, Problem, create_problem
from slotline.domains.spreadsheets.progress import ProgressCallback
from slotline.domains.spreadsheets.reader import Table
from slotline.domains.spreadsheets.reservations.comparison import compare_with_schedules
from slotline.domains.spreadsheets.reservations.records import ImportedReservation
from slotline.domains.spreadsheets.reservations.references import ResourceFinder, UserFinder
from slotline.domains.spreadsheets.schemas import ImportOptions
from slotline.domains.spreadsheets.times import (
    DateOrder,
    has_time,
    parse_moment,
    round_to_minute,
    strip_time,
)
from slotline.models.reservations import (
    MAX_DESCRIPTION_LENGTH,
    MAX_REASON_LENGTH,
    ReservationStatus,
)

COLUMNS: Columns = {
    "resourceName": ["Resource", "Room", "Room name", "Resursă", "Sala", "Location"],
    "username": ["Owner", "User", "Booked by", "Created by", "Organizer", "Utilizator"],
    "email": ["Email address", "Owner email", "User email"],
    "userDisplayName": ["Display name", "Full name", "Meeting organizer"],
    "startDate": ["Date", "Day", "Data", "Ziua"],
    "start": ["Start time", "Starts", "Begin", "From", "Început", "De la"],
    "endDate": [],
    "end": ["End time", "Ends", "Until", "To", "Sfârșit", "Până la"],
    "status": ["State", "Stare"],
    "description": ["Title", "Subject", "Summary", "Purpose", "Notes", "Descriere"],
    "reviewerUsername": [],
    "reviewedAt": [],
    "rejectReason": [],
    "createdAt": [],
}

_FIELDS = ["resource_name", "username", "start", "end"]
_OPTIONAL_FIELDS = ["status", "description"]
_STATUSES: Choices[ReservationStatus] = Choices(
    {
        "approved": "approved confirmed booked accepted aprobată aprobat",
        "pending": "pending tentative requested",
        "rejected": "rejected declined denied respinsă respins",
        "cancelled": "cancelled canceled anulată anulat",
    }
)


class _Texts(ApiModel):
    description: Annotated[
        str, constrain_text(max_length=MAX_DESCRIPTION_LENGTH), EMPTY_AS_NONE
    ] = ""
    reject_reason: Annotated[str, constrain_text(max_length=MAX_REASON_LENGTH), EMPTY_AS_NONE] = ""


async def plan_reservation_import(
    connection: AsyncConnection,
    table: Table,
    options: ImportOptions,
    report_progress: ProgressCallback,
) -> ImportPlan[ImportedReservation]:
    required_columns = [["start", "startDate"], ["end", "endDate"]]
    if options.resource_id is None:
        required_columns.append(["resourceName"])
    if options.default_owner_id is None:
        required_columns.append(["username", "email", "userDisplayName"])
    table.require_columns(*required_columns)

    owner_id, resource_id = options.default_owner_id, options.resource_id
    default_owner = await get_user(connection, owner_id) if owner_id else None
    planner = _RowPlanner(
        resources=ResourceFinder(await list_resource_records(connection)),
        users=UserFinder(await list_users(connection), default_owner),
        chosen_resource=await get_resource_record(connection, resource_id) if resource_id else None,
        time_zone=(await load_organisation_settings(connection)).time_zone,
        date_order=options.date_order,
    )
    fields = _FIELDS + [name for name in _OPTIONAL_FIELDS if name in table.column_indexes]
    plan: ImportPlan[ImportedReservation] = ImportPlan(table.source.file_name, fields)
    await asyncio.to_thread(fill_plan, plan, table, planner.plan_row, report_progress)
    plan.warnings += planner.list_warnings()
    await compare_with_schedules(connection, plan)
    return plan


@dataclass
class _RowPlanner:
    resources: ResourceFinder
    users: UserFinder
    chosen_resource: ResourceRecord | None
    time_zone: ZoneInfo
    date_order: DateOrder | None
    midnight_end_count: int = 0

    def plan_row(self, parser: RowParser) -> PlannedRow[ImportedReservation] | None:
        cells = parser.cells
        resource = self.chosen_resource or parser.parse_cell(
            "resourceName", self.resources.get_resource
        )
        owner = parser.parse_cell("username", lambda _text: self.users.get_owner(cells))
        start, end = self._parse_interval(parser)
        status = parser.parse_cell("status", lambda text: _STATUSES.parse_text(text or "approved"))
        texts = parser.validate_values(_Texts, cells)
        if not (resource and owner and start and end and status and texts):
            return None
        if status == "pending" and not owner.active:
            parser.add_problem("username", create_problem("inactive_owner", value=owner.username))

        reviewer = parser.parse_cell("reviewerUsername", self.users.get_reviewer)
        reviewed_at = parser.parse_cell("reviewedAt", self._parse_optional_time)
        reservation = ImportedReservation(
            resource_id=resource.id,
            resource_name=resource.name,
            user_id=owner.id,
            username=owner.username,
            start=start,
            end=end,
            status=status,
            description=texts.description or None,
            reviewed_by=reviewer.id if reviewer and status != "pending" else None,
            reviewed_at=reviewed_at if status != "pending" else None,
            reject_reason=(texts.reject_reason or None) if status == "rejected" else None,
            created_at=parser.parse_cell("createdAt", self._parse_optional_time),
        )
        return PlannedRow(parser.number, reservation)

    def list_warnings(self) -> list[Problem]:
        warnings = self.resources.list_warnings() + self.users.list_warnings()
        if self.midnight_end_count:
            warnings.append(create_problem("midnight_end", count=self.midnight_end_count))
        return warnings

    def _parse_interval(self, parser: RowParser) -> tuple[datetime | None, datetime | None]:
        cells = parser.cells
        start_text = _join_date_and_time(cells.get("startDate", ""), cells.get("start", ""))
        end_text = cells.get("end", "")
        end_date = cells.get("endDate") or (start_text if end_text else "")
        cells["start"], cells["end"] = start_text, _join_date_and_time(end_date, end_text)
        start = parser.parse_cell("start", self._parse_minute)
        # An end that takes its date from a refused start would only repeat the error.
        has_end = start is not None or end_date != start_text or bool(strip_time(end_text))
        end = parser.parse_cell("end", self._parse_minute) if has_end else None
        if start and end and end <= start:
            parser.add_problem("end", create_problem("not_after_start"))
        if end and not has_time(cells["end"]):
            self.midnight_end_count += 1
        return start, end

    def _parse_minute(self, text: str) -> datetime:
        if not text:
            raise InvalidCellError("required")
        return round_to_minute(parse_moment(text, self.time_zone, self.date_order))

    def _parse_optional_time(self, text: str) -> datetime | None:
        return parse_moment(text, self.time_zone, self.date_order) if text else None


def _join_date_and_time(date_text: str, time_text: str) -> str:
    """Put the date of `date_text` before `time_text`, unless that has a date of its own."""
    if not time_text:
        return date_text
    if not date_text or strip_time(time_text):
        return time_text
    return f"{strip_time(date_text)} {time_text}"
