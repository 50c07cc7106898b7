"""Imports and exports users."""

from typing import TextIO

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.accounts.credentials import Credential, create_credential
from slotline.domains.accounts.queries import list_users
from slotline.domains.accounts.schemas import UserChanges, UserFields
from slotline.domains.accounts.users import insert_users, save_user_changes
from slotline.domains.context import OperatorContext
from slotline.domains.membership.deactivation import activate_users, deactivate_users
from slotline.domains.spreadsheets.plan import (
    ImportPlan,
    ProgressCallback,
    plan_import,
    track_progress,
)
from slotline.domains.spreadsheets.reader import Table
from slotline.domains.spreadsheets.writer import CsvWriter

COLUMNS = ("username", "displayName", "role", "email", "active")
REQUIRED_COLUMNS = ("username", "displayName")

CreatedUsers = list[tuple[UserFields, Credential]]


async def export_users(connection: AsyncConnection, output: TextIO) -> None:
    writer = CsvWriter(output, COLUMNS)
    for user in await list_users(connection):
        writer.write_row(getattr(user, to_snake(column)) for column in COLUMNS)


async def plan_user_import(connection: AsyncConnection, table: Table) -> ImportPlan[UserFields]:
    return plan_import(
        table, UserFields, "username", [dict(user) for user in await list_users(connection)]
    )


async def apply_user_import(
    context: OperatorContext,
    plan: ImportPlan[UserFields],
    report_progress: ProgressCallback,
) -> CreatedUsers:
    # Hashing takes longest, so it is done before any row is locked.
    created_users = [
        (fields, await create_credential(None))
        for fields in track_progress(plan.creations, report_progress)
    ]
    await insert_users(context.connection, created_users)
    changes = {item.row_id: dict(item.changes) for item in plan.updates}
    active_by_id = {user_id: values.pop("active", None) for user_id, values in changes.items()}
    await deactivate_users(context, [key for key, value in active_by_id.items() if value is False])
    await activate_users(context, [key for key, value in active_by_id.items() if value])
    await save_user_changes(context, {key: UserChanges(**value) for key, value in changes.items()})
    return created_users


def write_one_time_passwords(created_users: CreatedUsers, output: TextIO) -> None:
    writer = CsvWriter(output, ["username", "displayName", "email", "oneTimePassword"])
    for fields, credential in created_users:
        writer.write_row(
            [fields.username, fields.display_name, fields.email, credential.one_time_password]
        )
