"""Reads a table from CSV as spreadsheets save it."""

import csv
import io
from collections.abc import Collection, Iterator
from dataclasses import dataclass

from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.spreadsheets.formulas import unescape_formulas

DELIMITERS = (",", ";", "\t")
MAX_TITLE_LINES = 50


@dataclass(frozen=True)
class RowError:
    row_number: int
    column: str | None
    message: str

    def __str__(self) -> str:
        column = f", column {self.column}" if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


class InvalidFileError(ApiError):
    """The file cannot be imported. The message lists every cause, one per line."""

    def __init__(self, causes: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, f"Nothing was imported.\n{causes}")

    @classmethod
    def from_row_errors(cls, errors: Collection[RowError]) -> "InvalidFileError":
        sorted_errors = sorted(errors, key=lambda error: error.row_number)
        return cls("\n".join(str(error) for error in sorted_errors))


@dataclass(frozen=True)
class Row:
    number: int
    """The row's number as a spreadsheet shows it."""
    cells: dict[str, str]


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_columns: list[str]
    errors: list[RowError]
    """Rows that could not be split into the header's columns; they are not in `rows`."""


@dataclass(frozen=True)
class _Header:
    line_index: int
    delimiter: str
    titles: list[str]


def decode_file(content: bytes, encoding: str) -> str:
    try:
        return content.decode(encoding)
    except UnicodeError as error:
        raise InvalidFileError(
            f"The file is not valid {encoding} ({error}). Save it as CSV UTF-8, or name its "
            "encoding with --encoding, for example --encoding cp1250 or --encoding utf-16."
        ) from error


def read_table(text: str, columns: Collection[str], required_columns: Collection[str]) -> Table:
    """Return the rows below the header, with cells keyed by the names in `columns`."""
    lines = io.StringIO(text, newline=None).readlines()
    header = _find_header(lines, required_columns)
    column_indexes = _index_columns(header, columns)
    ignored_columns = [
        title
        for index, title in enumerate(header.titles)
        if title and index not in column_indexes.values()
    ]

    rows, errors = [], []
    for row_number, values in _iterate_records(lines, header):
        if len(values) > len(header.titles):
            message = (
                f"{values[-1]!r} is beyond the last column. "
                f"Put a value that contains {header.delimiter!r} in double quotes."
            )
            errors.append(RowError(row_number, None, message))
        elif values and values != header.titles:
            padded_values = values + [""] * (len(header.titles) - len(values))
            cells = {
                column: unescape_formulas(padded_values[index])
                for column, index in column_indexes.items()
            }
            rows.append(Row(row_number, cells))
    return Table(rows, ignored_columns, errors)


def _normalize_title(title: str) -> str:
    return "".join(character for character in title.lower() if character.isalnum())


def _trim_values(values: list[str]) -> list[str]:
    """Strip each value and drop the empty ones at the end of the row."""
    trimmed_values = [value.strip() for value in values]
    while trimmed_values and not trimmed_values[-1]:
        trimmed_values.pop()
    return trimmed_values


def _find_header(lines: list[str], required_columns: Collection[str]) -> _Header:
    """Return the first line that names every required column, which also fixes the delimiter."""
    missing_columns = list(required_columns)
    for line_index, line in enumerate(lines[:MAX_TITLE_LINES]):
        for delimiter in DELIMITERS:
            record = line[: csv.field_size_limit()]
            [titles] = csv.reader([record], delimiter=delimiter, skipinitialspace=True)
            keys = {_normalize_title(title) for title in titles}
            absent = [name for name in required_columns if _normalize_title(name) not in keys]
            if not absent:
                return _Header(line_index, delimiter, _trim_values(titles))
            missing_columns = min(missing_columns, absent, key=len)
    if len(missing_columns) < len(required_columns):
        raise InvalidFileError(f"The header row lacks the columns: {', '.join(missing_columns)}.")
    raise InvalidFileError(
        f"No header row with the columns {', '.join(required_columns)} was found. The file must "
        "be CSV separated by commas, semicolons or tabs; if it is not UTF-8, pass --encoding."
    )


def _index_columns(header: _Header, columns: Collection[str]) -> dict[str, int]:
    keys = [_normalize_title(title) for title in header.titles]
    column_indexes = {}
    for column in columns:
        key = _normalize_title(column)
        if keys.count(key) > 1:
            raise InvalidFileError(f"The header row has the column {column} more than once.")
        if key in keys:
            column_indexes[column] = keys.index(key)
    return column_indexes


def _iterate_records(lines: list[str], header: _Header) -> Iterator[tuple[int, list[str]]]:
    # Without strict, an unclosed quote would swallow the following rows into one cell.
    records = csv.reader(
        lines[header.line_index + 1 :],
        delimiter=header.delimiter,
        skipinitialspace=True,
        strict=True,
    )
    row_number = header.line_index + 2
    try:
        for values in records:
            yield row_number, _trim_values(values)
            row_number += 1
    except csv.Error as error:
        message = (
            f"A quoted value is malformed ({error}). It must end with a double quote directly "
            "before the delimiter, and a double quote inside it must be doubled."
        )
        raise InvalidFileError.from_row_errors([RowError(row_number, None, message)]) from error
