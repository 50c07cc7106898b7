"""The steps that every import shares: load_source, read_table and plan_import.

None of them writes or locks. The `saving` module of each kind then applies the plan.
"""

import asyncio
from typing import Any

from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.spreadsheets.columns import Columns
from slotline.domains.spreadsheets.plan import ImportPlan
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.progress import ProgressCallback, ignore_progress
from slotline.domains.spreadsheets.reader import Table, find_table
from slotline.domains.spreadsheets.reservations import planning as reservations
from slotline.domains.spreadsheets.resources import planning as resources
from slotline.domains.spreadsheets.schemas import ImportKind, ImportOptions
from slotline.domains.spreadsheets.sources import Source
from slotline.domains.spreadsheets.users import planning as users

COLUMNS_BY_KIND: dict[ImportKind, Columns] = {
    "users": users.COLUMNS,
    "resources": resources.COLUMNS,
    "reservations": reservations.COLUMNS,
}


async def read_table(kind: ImportKind, source: Source, options: ImportOptions) -> Table:
    if source.format == "calendar" and kind != "reservations":
        raise InvalidFileError.from_code("unexpected_calendar")
    return await asyncio.to_thread(
        find_table,
        source,
        COLUMNS_BY_KIND[kind],
        encoding=options.encoding,
        choices=options.column_choices,
    )


async def plan_import(
    connection: AsyncConnection,
    kind: ImportKind,
    table: Table,
    options: ImportOptions,
    report_progress: ProgressCallback = ignore_progress,
) -> ImportPlan[Any]:
    """Raise InvalidFileError for the whole file. A row's problems are in the plan."""
    match kind:
        case "users":
            return await users.plan_user_import(connection, table, options, report_progress)
        case "resources":
            return await resources.plan_resource_import(connection, table, report_progress)
        case "reservations":
            return await reservations.plan_reservation_import(
                connection, table, options, report_progress
            )
