"""Works out which accounts a file creates and changes."""

import asyncio
import re
from typing import Any

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.accounts.queries import list_users
from slotline.domains.accounts.schemas import UserFields
from slotline.domains.groups.queries import list_group_names_by_user, list_groups
from slotline.domains.groups.schemas import GroupName
from slotline.domains.spreadsheets.cells import ACTIVE_STATES, BOOLEANS, Choices
from slotline.domains.spreadsheets.columns import Columns
from slotline.domains.spreadsheets.named_rows import NamedRowComparer
from slotline.domains.spreadsheets.names import GroupNames, NameIndex, build_name_key, sort_names
from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow, RowParser, fill_plan
from slotline.domains.spreadsheets.problems import InvalidCellError, create_problem
from slotline.domains.spreadsheets.progress import ProgressCallback
from slotline.domains.spreadsheets.reader import Table
from slotline.domains.spreadsheets.schemas import ImportOptions

COLUMNS: Columns = {
    "username": ["SamAccountName", "Login", "Login name", "uid", "User", "Utilizator"],
    "displayName": ["Full name", "Nume complet", "Nume și prenume", "Name", "cn"],
    "firstName": ["Given name", "Forename", "fname", "Prenume"],
    "lastName": ["Surname", "Family name", "sn", "lname", "Nume de familie", "Nume"],
    "role": ["User role", "Rol"],
    "email": ["Email address", "Mail", "Primary email", "Work email", "Adresă de email"],
    "active": ["Enabled", "Activated", "Account enabled", "Is active", "Activ", "Status", "Stare"],
    "inactive": ["Disabled", "Deactivated", "Suspended", "Blocked", "Block credential", "Archived"],
    "groups": ["Group", "Group names", "Grupuri", "Grup"],
    "language": ["Limbă"],
}

_ROLES = Choices(
    {"member": "member user standard membru utilizator", "admin": "admin administrator"}
)
_LANGUAGES = Choices({"en": "en en-GB en-US English engleză", "ro": "ro ro-RO Romanian română"})
_NAME_FIELDS = ("username", "display_name", "groups")
# The columns that fill each field of a record.
_COLUMNS_BY_FIELD = {
    "username": {"username", "email"},
    "display_name": {"displayName", "firstName", "lastName"},
    "email": {"email"},
    "role": {"role"},
    "active": {"active", "inactive"},
    "groups": {"groups"},
    "language": {"language"},
}


class ImportedUser(UserFields):
    groups: list[GroupName] = Field(default_factory=list)


async def plan_user_import(
    connection: AsyncConnection,
    table: Table,
    options: ImportOptions,
    report_progress: ProgressCallback,
) -> ImportPlan[ImportedUser]:
    table.require_columns(["username", "email"])
    users = await list_users(connection)
    groups_by_user = await list_group_names_by_user(connection)
    stored_rows = [vars(user) | {"groups": sort_names(groups_by_user[user.id])} for user in users]
    comparer = NamedRowComparer(table, ImportedUser, _NAME_FIELDS, stored_rows)
    usernames = NameIndex((user.username, user.username) for user in users)
    usernames_by_email = NameIndex((user.email, user.username) for user in users)
    group_names = GroupNames(group.name for group in await list_groups(connection))

    def get_username(email: str) -> str:
        username = usernames_by_email.find_value(email) or usernames.find_value(email)
        if username is None and email in usernames_by_email:
            raise InvalidCellError("shared_email", value=email)
        return username or email

    def plan_row(parser: RowParser) -> PlannedRow[ImportedUser] | None:
        cells = parser.cells
        if "username" not in cells:
            cells["username"] = parser.parse_cell("email", get_username) or cells["email"]
        row = comparer.compare_values(parser, _parse_values(parser, group_names))
        if row and row.outcome == "new" and not cells.get("language"):
            row.record.language = options.default_language
        return row

    columns = table.column_indexes.keys()
    fields = [field for field, sources in _COLUMNS_BY_FIELD.items() if sources & columns]
    plan: ImportPlan[ImportedUser] = ImportPlan(table.source.file_name, fields)
    await asyncio.to_thread(fill_plan, plan, table, plan_row, report_progress)
    if "username" not in columns:
        plan.warnings.append(create_problem("email_as_username"))
    plan.warnings += comparer.warnings + group_names.list_warnings()
    return plan


def _parse_values(parser: RowParser, group_names: GroupNames) -> dict[str, Any]:
    cells = parser.cells
    values: dict[str, Any] = {"username": cells["username"]}
    if _COLUMNS_BY_FIELD["display_name"] & cells.keys():
        values["display_name"] = cells["displayName"] = _compose_name(cells)
    if "email" in cells:
        values["email"] = cells["email"]
    if "groups" in cells:
        values["groups"] = group_names.parse_list(cells["groups"])
    # An empty cell must not demote or reactivate anybody: in these columns it changes nothing.
    if cells.get("role"):
        values["role"] = parser.parse_cell("role", _ROLES.parse_text)
    if cells.get("language"):
        values["language"] = parser.parse_cell("language", _LANGUAGES.parse_text)
    if cells.get("active"):
        values["active"] = parser.parse_cell("active", ACTIVE_STATES.parse_text)
    if cells.get("inactive"):
        is_inactive = parser.parse_cell("inactive", BOOLEANS.parse_text)
        values["active"] = values.get("active", True) and not is_inactive
    return values


def _compose_name(cells: dict[str, str]) -> str:
    name, last_name = cells.get("displayName", ""), cells.get("lastName", "")
    # Beside a surname and no first name, a column titled "Name" holds the first name.
    if name and ("firstName" in cells or _split_words(last_name) <= _split_words(name)):
        return name
    return f"{cells.get('firstName', name)} {last_name}".strip()


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", build_name_key(text)))
