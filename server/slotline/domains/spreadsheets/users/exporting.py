"""Writes users as CSV that the import reads back."""

from typing import TextIO

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.accounts.queries import list_users
from slotline.domains.groups.queries import list_group_names_by_user
from slotline.domains.spreadsheets.writer import CsvWriter

COLUMNS = ("username", "displayName", "role", "email", "active", "groups", "language")


async def export_users(connection: AsyncConnection, output: TextIO) -> None:
    users = await list_users(connection)
    group_names = await list_group_names_by_user(connection)
    writer = CsvWriter(output, COLUMNS)
    for user in users:
        values = vars(user) | {"groups": group_names[user.id]}
        writer.write_row(values[to_snake(column)] for column in COLUMNS)
