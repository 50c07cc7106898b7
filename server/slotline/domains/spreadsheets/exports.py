"""Writes users, resources and reservations as CSV that the imports read back."""

from typing import Any, TextIO

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from slotline.core.database import Transaction
from slotline.domains.accounts.queries import list_users
from slotline.domains.groups.queries import list_group_names_by_user
from slotline.domains.resources.opening_hours_text import format_opening_hours
from slotline.domains.resources.records import list_resource_records
from slotline.domains.spreadsheets.resources.planning import COLUMNS as RESOURCE_COLUMNS
from slotline.domains.spreadsheets.writer import CsvWriter
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow

BATCH_ROW_COUNT = 2_000

USER_COLUMNS = ("username", "displayName", "role", "email", "active", "groups")


def _format_time(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    # PostgreSQL formats a time several times faster than Python decodes and formats it.
    return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS"Z"')


_Reviewer = aliased(UserRow)
_RESERVATION_COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "id": ReservationRow.id,
    "resourceName": ResourceRow.name,
    "username": UserRow.username,
    "userDisplayName": UserRow.display_name,
    "start": _format_time(ReservationRow.start_at),
    "end": _format_time(ReservationRow.end_at),
    "status": ReservationRow.status,
    "description": ReservationRow.description,
    "reviewerUsername": _Reviewer.username,
    "reviewedAt": _format_time(ReservationRow.reviewed_at),
    "rejectReason": ReservationRow.reject_reason,
    "seriesId": ReservationRow.series_id,
    "createdAt": _format_time(ReservationRow.created_at),
}
_TEXT_COLUMNS = (
    "resourceName",
    "username",
    "userDisplayName",
    "description",
    "reviewerUsername",
    "rejectReason",
)
_SELECT_RESERVATIONS = (
    select(*_RESERVATION_COLUMNS.values())
    .join_from(ReservationRow, ResourceRow)
    .join(UserRow, UserRow.id == ReservationRow.user_id)
    .outerjoin(_Reviewer, _Reviewer.id == ReservationRow.reviewed_by)
    .order_by(ReservationRow.start_at, ReservationRow.id)
    .execution_options(yield_per=BATCH_ROW_COUNT)
)


async def export_users(connection: AsyncConnection, output: TextIO) -> None:
    users = await list_users(connection)
    group_names = await list_group_names_by_user(connection)
    writer = CsvWriter(output, USER_COLUMNS)
    for user in users:
        values = vars(user) | {"groups": group_names[user.id]}
        writer.write_row(values[to_snake(column)] for column in USER_COLUMNS)


async def export_resources(connection: AsyncConnection, output: TextIO) -> None:
    writer = CsvWriter(output, RESOURCE_COLUMNS)
    for resource in await list_resource_records(connection):
        values = vars(resource) | {"opening_hours": format_opening_hours(resource.opening_periods)}
        writer.write_row(values[to_snake(column)] for column in RESOURCE_COLUMNS)


async def export_reservations(
    transaction: Transaction, output: TextIO, *conditions: ColumnElement[bool]
) -> None:
    """Write the reservations that meet `conditions`, holding one batch in memory at a time."""
    writer = CsvWriter(output, _RESERVATION_COLUMNS)
    async with transaction.stream(_SELECT_RESERVATIONS.where(*conditions)) as result:
        async for rows in result.partitions():
            writer.write_formatted_rows(rows, text_columns=_TEXT_COLUMNS)
