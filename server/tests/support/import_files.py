"""Builds the files that imports read, and reads the CSV that commands write."""

import csv
import io

from openpyxl import Workbook

from slotline.domains.spreadsheets.schemas import ImportOptions
from slotline.domains.spreadsheets.service import plan_import, read_table
from slotline.domains.spreadsheets.sources import Source


def create_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_event(*lines, uid="1"):
    return "\r\n".join(["BEGIN:VEVENT", f"UID:{uid}", *lines, "END:VEVENT"])


def build_calendar(*components):
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", *components, "END:VCALENDAR", ""]
    return "\r\n".join(lines).encode()


def parse_csv(text):
    return list(csv.DictReader(io.StringIO(text)))


async def export_values(run_command, kind, *columns):
    """Return each exported row as a tuple of `columns`."""
    rows = parse_csv((await run_command(f"export {kind}")).stdout)
    return [tuple(row[column] for column in columns) for row in rows]


async def plan_csv(database, kind, text):
    table = await read_table(kind, Source("file.csv", "csv", text.encode()), ImportOptions())
    async with database.connect() as connection:
        return await plan_import(connection, kind, table, ImportOptions())
