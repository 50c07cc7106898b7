"""Imports and exports resources with their administrators."""

import re
from typing import Any, TextIO

from pydantic import ValidationInfo, field_validator
from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.accounts.fields import NAME_SEPARATORS
from slotline.domains.accounts.queries import list_users
from slotline.domains.context import OperatorContext
from slotline.domains.resources import operator
from slotline.domains.resources.administrators import replace_administrators
from slotline.domains.resources.operator_schemas import ResourceChanges, ResourceFields
from slotline.domains.resources.records import list_resource_records
from slotline.domains.spreadsheets.plan import (
    ImportPlan,
    ProgressCallback,
    build_name_key,
    plan_import,
    track_progress,
)
from slotline.domains.spreadsheets.reader import Table
from slotline.domains.spreadsheets.writer import CsvWriter

COLUMNS = ("name", "type", "description", "maxBookingMinutes", "admins", "active")
REQUIRED_COLUMNS = ("name", "type", "maxBookingMinutes")

# A whole number as a spreadsheet may format it: 1440, 1,440, 1.440, 1 440 or 1440,00.
_FORMATTED_INTEGER = re.compile(r"(?P<integer>\d+|\d{1,3}(?:[.,'\s]\d{3})+)(?:[.,]00?)?")
# Either thousands or three decimals.
_AMBIGUOUS_INTEGER = re.compile(r"\d{1,3}[.,]000")


class ResourceCells(ResourceFields):
    """A row of the file. Its validation context is the result of _load_admin_ids."""

    active: bool = True
    admins: frozenset[str] = frozenset()

    @field_validator("max_booking_minutes", mode="before")
    @classmethod
    def parse_minutes(cls, text: str) -> int:
        match = _FORMATTED_INTEGER.fullmatch(text)
        if not match or _AMBIGUOUS_INTEGER.fullmatch(text):
            raise ValueError("write the minutes in digits only, such as 120")
        return int(re.sub(r"\D", "", match["integer"]))

    @field_validator("admins", mode="before")
    @classmethod
    def parse_admins(cls, text: str, info: ValidationInfo) -> frozenset[str]:
        usernames = re.split(f"[{NAME_SEPARATORS}\n]", text)
        keys = frozenset(build_name_key(username) for username in usernames) - {""}
        if unknown_keys := keys.difference(info.context or ()):
            quoted_keys = " or ".join(repr(key) for key in sorted(unknown_keys))
            raise ValueError(f"no user with the role admin has the username {quoted_keys}")
        return keys


async def export_resources(connection: AsyncConnection, output: TextIO) -> None:
    writer = CsvWriter(output, COLUMNS)
    for resource in await list_resource_records(connection):
        writer.write_row(getattr(resource, to_snake(column)) for column in COLUMNS)


async def plan_resource_import(
    connection: AsyncConnection, table: Table
) -> ImportPlan[ResourceCells]:
    stored_rows: list[dict[str, Any]] = [
        dict(resource) | {"admins": frozenset(map(build_name_key, resource.admins))}
        for resource in await list_resource_records(connection)
    ]
    return plan_import(table, ResourceCells, "name", stored_rows, await _load_admin_ids(connection))


async def apply_resource_import(
    context: OperatorContext, plan: ImportPlan[ResourceCells], report_progress: ProgressCallback
) -> None:
    admin_ids = await _load_admin_ids(context.connection)

    async def save_values(resource_id: int, values: dict[str, Any]) -> None:
        await operator.update_resource(context, resource_id, ResourceChanges(**values))
        if "admins" in values:
            user_ids = [admin_ids[key] for key in values["admins"]]
            await replace_administrators(context, resource_id, user_ids)
        if values.get("active") is True:
            await operator.activate_resource(context, resource_id)
        elif values.get("active") is False:
            await operator.deactivate_resource(context, resource_id)

    for fields in track_progress(plan.creations, report_progress):
        await save_values((await operator.create_resource(context, fields)).id, dict(fields))
    for update in track_progress(plan.updates, report_progress):
        await save_values(update.row_id, update.changes)


async def _load_admin_ids(connection: AsyncConnection) -> dict[str, int]:
    """Return the ids of the users with the role admin, by the key of their username."""
    users = await list_users(connection)
    return {build_name_key(user.username): user.id for user in users if user.role == "admin"}
