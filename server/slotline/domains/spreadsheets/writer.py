"""Writes CSV that is safe to open in a spreadsheet."""

import csv
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from typing import Any, TextIO

from slotline.domains.spreadsheets.formulas import escape_formulas


class CsvWriter:
    def __init__(self, output: TextIO, columns: Iterable[str]) -> None:
        self._columns = list(columns)
        self._writer = csv.writer(output)
        self._writer.writerow(self._columns)

    def write_row(self, values: Iterable[object]) -> None:
        self._writer.writerow(escape_formulas(format_value(value)) for value in values)

    def write_formatted_rows(
        self, rows: Sequence[Sequence[Any]], *, text_columns: Iterable[str]
    ) -> None:
        """Write a batch of a long export. Only `text_columns` may hold what users typed."""
        columns: list[Iterable[Any]] = list(zip(*rows, strict=True))
        for index in map(self._columns.index, text_columns):
            # Names repeat, so each distinct text is escaped once.
            escaped_texts = {text: escape_formulas(text) for text in set(columns[index]) if text}
            columns[index] = map(escaped_texts.get, columns[index])
        self._writer.writerows(zip(*columns, strict=True))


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
