"""Writes CSV that is safe to open in a spreadsheet."""

import csv
from collections.abc import Iterable
from datetime import UTC, datetime
from typing import TextIO

from slotline.domains.spreadsheets.formulas import escape_formulas


class CsvWriter:
    def __init__(self, output: TextIO, columns: Iterable[str]) -> None:
        self._writer = csv.writer(output)
        self._writer.writerow(columns)

    def write_row(self, values: Iterable[object]) -> None:
        self._writer.writerow(map(_format_cell, values))


def _format_cell(value: object) -> str:
    text = format_value(value)
    # Most cells of a long export are empty, ids or times, none of which can be a formula.
    return text if value is None or isinstance(value, int | datetime) else escape_formulas(text)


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
        case frozenset():
            return format_value(sorted(value))
        case _:
            return str(value)
