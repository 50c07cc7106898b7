"""Writes resources as CSV that the import reads back."""

from typing import TextIO

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.resources.opening_hours_text import format_opening_hours
from slotline.domains.resources.records import list_resource_records
from slotline.domains.spreadsheets.resources.planning import COLUMNS
from slotline.domains.spreadsheets.writer import CsvWriter


async def export_resources(connection: AsyncConnection, output: TextIO) -> None:
    writer = CsvWriter(output, COLUMNS)
    for resource in await list_resource_records(connection):
        values = vars(resource) | {"opening_hours": format_opening_hours(resource.opening_periods)}
        writer.write_row(values[to_snake(column)] for column in COLUMNS)
