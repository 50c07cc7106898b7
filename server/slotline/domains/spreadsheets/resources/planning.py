"""Works out which resources a file creates and changes."""

import asyncio
import re
from collections.abc import Callable, Mapping
from typing import Any

from pydantic import Field
from pydantic.alias_generators import to_snake
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import InvalidFieldError
from slotline.domains.groups.queries import list_groups
from slotline.domains.groups.schemas import GroupName
from slotline.domains.resources.opening_hours_text import format_opening_hours, parse_opening_hours
from slotline.domains.resources.operator_schemas import ResourceFields, RuleChanges
from slotline.domains.resources.records import list_resource_records
from slotline.domains.spreadsheets.cells import (
    ACTIVE_STATES,
    BOOLEANS,
    Choices,
    parse_integer,
    parse_optional_integer,
)
from slotline.domains.spreadsheets.columns import Columns
from slotline.domains.spreadsheets.named_rows import NamedRowComparer
from slotline.domains.spreadsheets.names import GroupNames, NameIndex, sort_names, split_names
from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow, RowParser, fill_plan
from slotline.domains.spreadsheets.problems import InvalidCellError
from slotline.domains.spreadsheets.progress import ProgressCallback
from slotline.domains.spreadsheets.reader import Table
from slotline.models.accounts import UserRow
from slotline.models.resources import ResourceAdminRow

# In the order of the export.
COLUMNS: Columns = {
    "name": ["Resource name", "Resource", "Room name", "Room", "Nume", "Denumire", "Resursă"],
    "type": ["Resource type", "Category", "Tip"],
    "description": ["Notes", "Descriere"],
    "maxBookingMinutes": ["Maximum booking minutes", "Max minutes"],
    "admins": ["Administrators", "Administrator", "Admin", "Administratori"],
    "active": ["Enabled", "Activ", "Status", "Stare"],
    "location": ["Site", "Building", "Area", "Locație"],
    "capacity": ["Seats", "Capacitate"],
    "icon": [],
    "openingHours": ["Program"],
    "bufferMinutes": [],
    "maxAdvanceDays": [],
    "weeklyQuotaMinutes": [],
    "approval": ["Aprobare"],
    "allowRelease": [],
    "checkInMinutes": [],
    "allowedGroups": [],
    "automaticGroups": [],
}

_APPROVALS = Choices({"manual": "manual manuală", "automatic": "automatic auto instant automată"})
_NAME_FIELDS = ("name", "type", "location", "allowed_groups", "automatic_groups")
# An empty cell must not reactivate a resource or change how it is approved.
_COLUMNS_KEPT_IF_EMPTY = ("active", "approval", "allowRelease")

_SELECT_ADMINISTRATORS = select(UserRow.username).where(UserRow.role == "admin")
_SELECT_ASSIGNMENTS = (
    select(ResourceAdminRow.resource_id, func.array_agg(UserRow.username))
    .join(UserRow)
    .group_by(ResourceAdminRow.resource_id)
)


class ImportedResource(ResourceFields, RuleChanges):
    active: bool = True
    admins: list[str] = Field(default_factory=list)
    opening_hours: list[str] = Field(default_factory=list)
    allowed_groups: list[GroupName] = Field(default_factory=list)
    automatic_groups: list[GroupName] = Field(default_factory=list)


async def plan_resource_import(
    connection: AsyncConnection, table: Table, report_progress: ProgressCallback
) -> ImportPlan[ImportedResource]:
    table.require_columns(["name"])
    stored_rows = await _load_stored_rows(connection)
    comparer = NamedRowComparer(table, ImportedResource, _NAME_FIELDS, stored_rows)
    group_names = GroupNames(group.name for group in await list_groups(connection))
    usernames = await connection.scalars(_SELECT_ADMINISTRATORS)
    cell_parsers = _build_cell_parsers(NameIndex((name, name) for name in usernames), group_names)

    def plan_row(parser: RowParser) -> PlannedRow[ImportedResource] | None:
        values = {
            to_snake(column): parser.parse_cell(column, cell_parsers.get(column, str))
            for column, text in parser.cells.items()
            if text or column not in _COLUMNS_KEPT_IF_EMPTY
        }
        return comparer.compare_values(parser, values)

    fields = [to_snake(column) for column in COLUMNS if column in table.column_indexes]
    plan: ImportPlan[ImportedResource] = ImportPlan(table.source.file_name, fields)
    await asyncio.to_thread(fill_plan, plan, table, plan_row, report_progress)
    plan.warnings += comparer.warnings + group_names.list_warnings()
    return plan


async def _load_stored_rows(connection: AsyncConnection) -> list[dict[str, Any]]:
    # Demoted users too, so that a file which omits one removes the assignment.
    assignments = dict((await connection.execute(_SELECT_ASSIGNMENTS)).all())
    return [
        vars(resource)
        | {
            "admins": sort_names(assignments.get(resource.id, [])),
            "opening_hours": format_opening_hours(resource.opening_periods),
            "allowed_groups": sort_names(resource.allowed_groups),
            "automatic_groups": sort_names(resource.automatic_groups),
        }
        for resource in await list_resource_records(connection)
    ]


def _build_cell_parsers(
    administrators: NameIndex[str], group_names: GroupNames
) -> Mapping[str, Callable[[str], object]]:
    def get_administrator(name: str) -> str:
        if username := administrators.find_value(name):
            return username
        raise InvalidCellError("unknown_administrator", value=name)

    return {
        "maxBookingMinutes": parse_integer,
        "admins": lambda text: sort_names(map(get_administrator, split_names(text))),
        "active": ACTIVE_STATES.parse_text,
        "capacity": parse_optional_integer,
        "icon": str.lower,
        "openingHours": _parse_week,
        "bufferMinutes": parse_optional_integer,
        "maxAdvanceDays": parse_optional_integer,
        "weeklyQuotaMinutes": parse_optional_integer,
        "approval": _APPROVALS.parse_text,
        "allowRelease": BOOLEANS.parse_text,
        "checkInMinutes": parse_optional_integer,
        "allowedGroups": group_names.parse_list,
        "automaticGroups": group_names.parse_list,
    }


def _parse_week(text: str) -> list[str]:
    """Return the entries of "mon-fri 08:00-18:00; sat 09:00-12:00" as the export writes them."""
    # A spreadsheet's autocorrection turns a hyphen into an en dash.
    compact_text = re.sub(r"[^\S\n]*([-,])[^\S\n]*", r"\1", text.replace("–", "-"))
    entries = [" ".join(entry.split()) for entry in re.split(r"[;\n]", compact_text)]
    try:
        return format_opening_hours(parse_opening_hours(filter(None, entries)))
    except InvalidFieldError as error:
        raise InvalidCellError("invalid_opening_hours", detail=error.message) from error
