"""Converts the visible sheets of a workbook to rows of text."""

import io
import zipfile
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, time, timedelta

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CellError,
    MergedCellsNotSupported,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
    load_workbook,
)

from slotline.domains.spreadsheets.conversion.records import Record
from slotline.domains.spreadsheets.limits import MAX_UNPACKED_MEGABYTES, MEGABYTE
from slotline.domains.spreadsheets.problems import InvalidFileError

ZIP_SIGNATURE = b"PK"


def convert_workbook(content: bytes) -> Iterator[Record]:
    try:
        if content.startswith(ZIP_SIGNATURE):
            _check_unpacked_size(content)
        workbook = load_workbook(io.BytesIO(content))
        for sheet in workbook.sheets_metadata:
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible:
                yield from _convert_sheet(
                    workbook.get_sheet_by_name(sheet.name, load_merged_cells=True)
                )
    except PasswordError as error:
        raise InvalidFileError.from_code("protected_workbook") from error
    except MergedCellsNotSupported as error:
        raise InvalidFileError.from_code("unreadable_workbook", detail="ODS") from error
    except (CalamineError, zipfile.BadZipFile) as error:
        raise InvalidFileError.from_code("unreadable_workbook", detail=str(error)) from error


def _check_unpacked_size(content: bytes) -> None:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_MEGABYTES * MEGABYTE:
            raise InvalidFileError.from_code("unpacked_too_large", limit=MAX_UNPACKED_MEGABYTES)


def _convert_sheet(sheet: CalamineSheet) -> Iterator[Record]:
    if sheet.start is None:
        return
    merged_columns = _index_merged_columns(sheet, first_column=sheet.start[1])
    values_above: list[str] = []
    # iter_rows starts at the sheet's first row, but at the first column that has a value.
    rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
    for row_index, cells in enumerate(rows):
        values = [_format_cell(cell) for cell in cells]
        for column_index in merged_columns.get(row_index, ()):
            values[column_index] = values_above[column_index]
        values_above = values
        if any(values):
            yield Record(sheet.name, row_index + 1, values)


def _index_merged_columns(sheet: CalamineSheet, first_column: int) -> dict[int, list[int]]:
    """Return, by row index, the columns whose cell is merged with the one above it."""
    merged_columns = defaultdict(list)
    for (top, left), (bottom, _right) in sheet.merged_cell_ranges:
        if 0 <= left - first_column < sheet.width:
            for row_index in range(top + 1, bottom + 1):
                merged_columns[row_index].append(left - first_column)
    return merged_columns


def _format_cell(cell: object) -> str:
    match cell:
        case str():
            return cell
        case bool():
            return str(cell).lower()
        case float() if cell.is_integer():
            return str(int(cell))
        case date() | time():
            return cell.isoformat()
        case timedelta():
            return "{}:{:02}".format(*divmod(round(cell / timedelta(minutes=1)), 60))
        case CellError():
            return cell.value
        case _:
            return str(cell)
