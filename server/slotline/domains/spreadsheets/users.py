"""Imports and exports users."""

from datetime import datetime
from typing import TextIO

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.database import Transaction
from slotline.domains.accounts import operator
from slotline.domains.accounts.operator import Credential, UserFields
from slotline.domains.membership.deactivation import deactivate_user
from slotline.domains.reservations.operator import cancel_pending_reservations_of_user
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
    for user in await operator.list_users(connection):
        writer.write_row(user[to_snake(column)] for column in COLUMNS)


async def plan_user_import(connection: AsyncConnection, table: Table) -> ImportPlan[UserFields]:
    return plan_import(table, UserFields, "username", await operator.list_users(connection))


async def apply_user_import(
    connection: Transaction,
    plan: ImportPlan[UserFields],
    now: datetime,
    report_progress: ProgressCallback,
) -> CreatedUsers:
    # Hashing takes longest, so it is done before any row is locked.
    created_users = [
        (fields, await operator.create_credential(None))
        for fields in track_progress(plan.creations, report_progress)
    ]
    await operator.insert_users(connection, created_users)
    deactivated_ids = {item.row_id for item in plan.updates if item.changes.get("active") is False}
    # The lock order of every write: all resources first, and then users by id.
    for user_id in deactivated_ids:
        await cancel_pending_reservations_of_user(connection, user_id, now=now)
    for update in track_progress(plan.updates, report_progress):
        if update.row_id in deactivated_ids:
            await deactivate_user(connection, update.row_id, now)
        await operator.save_user_columns(connection, update.row_id, update.changes)
    return created_users


def write_one_time_passwords(created_users: CreatedUsers, output: TextIO) -> None:
    writer = CsvWriter(output, ["username", "displayName", "email", "oneTimePassword"])
    for fields, credential in created_users:
        writer.write_row(
            [fields.username, fields.display_name, fields.email, credential.one_time_password]
        )
