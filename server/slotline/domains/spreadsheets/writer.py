"""Writes CSV that is safe to open in a spreadsheet.

A long export has PostgreSQL build its lines, which is several times faster than `csv.writer`.
"""

import csv
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import Any, TextIO

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, case, func, or_

from slotline.domains.spreadsheets.formulas import (
    ESCAPE_REPLACEMENT,
    UNESCAPED_FORMULA,
    escape_formulas,
)


class CsvWriter:
    def __init__(self, output: TextIO, columns: Iterable[str]) -> None:
        self._writer = csv.writer(output)
        self._writer.writerow(columns)

    def write_row(self, values: Iterable[object]) -> None:
        self._writer.writerow(escape_formulas(format_value(value)) for value in values)


def format_value(value: object) -> str:
    """Return `value` as the text of a cell; null is the empty string."""
    match value:
        case None:
            return ""
        case bool():
            return "true" if value else "false"
        case datetime():
            return value.astimezone(UTC).isoformat(timespec="seconds").replace("+00:00", "Z")
        case list():
            return "; ".join(value)
        case _:
            return str(value)


def build_text_cell(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return SQL for the cell that CsvWriter would write for a text."""
    escaped = case(
        (
            # Most texts have none of these characters, and the pattern is slow.
            _contains_any(column, "=+-@#"),
            func.regexp_replace(column, UNESCAPED_FORMULA.pattern, ESCAPE_REPLACEMENT, "g"),
        ),
        else_=column,
    )
    quoted = '"' + func.replace(escaped, '"', '""', type_=Text) + '"'
    return case((_contains_any(column, ',"\r\n'), quoted), else_=escaped)


def build_time_cell(column: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return SQL for the cell that CsvWriter would write for a time."""
    return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS"Z"')


def build_line(cells: Sequence[SQLColumnExpression[Any]]) -> ColumnElement[str]:
    return func.format(",".join(["%s"] * len(cells)) + csv.excel.lineterminator, *cells)


def _contains_any(column: SQLColumnExpression[Any], characters: str) -> ColumnElement[bool]:
    return or_(*(func.strpos(column, character) > 0 for character in characters))
