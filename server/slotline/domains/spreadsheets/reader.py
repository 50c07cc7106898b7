"""Finds the table in a file, and reads its rows."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from typing import NamedTuple

from slotline.domains.spreadsheets.columns import ColumnMatcher, Columns, build_title_key
from slotline.domains.spreadsheets.conversion.records import Record
from slotline.domains.spreadsheets.formulas import FORMULA_ERRORS, unescape_formulas
from slotline.domains.spreadsheets.limits import (
    MAX_COLUMN_COUNT,
    MAX_EMPTY_ROW_COUNT,
    MAX_ROW_COUNT,
)
from slotline.domains.spreadsheets.problems import InvalidFileError, Problem, create_problem
from slotline.domains.spreadsheets.records import iterate_header_candidates, iterate_records_below
from slotline.domains.spreadsheets.sources import Source

# Zero-width space, directional marks, word joiner and byte-order mark.
_INVISIBLE_CHARACTERS = "\u200b\u200e\u200f\u2060\ufeff"
# An email address, a number, a date or a time.
_DATA_VALUE = re.compile(r"\w@\w|^\d[\d\s.,:/+TZ-]*$")


class Row(NamedTuple):
    number: int
    cells: dict[str, str]
    problems: Sequence[Problem] = ()
    """Why the cells cannot be trusted."""


@dataclass(frozen=True)
class Table:
    source: Source
    encoding: str
    header: Record
    columns: Columns
    matcher: ColumnMatcher
    other_sheets: list[str]

    @property
    def titles(self) -> list[str]:
        return self.header.values

    @cached_property
    def column_indexes(self) -> dict[str, int]:
        """The index in `titles` of each column that the file has."""
        return self.matcher.match_titles(self.titles)

    def choose_columns(self, columns_by_index: Mapping[int, str]) -> "Table":
        """Return the table with the same header row, and these choices for its titles."""
        return replace(self, matcher=ColumnMatcher(self.columns, columns_by_index))

    def require_columns(self, *alternatives: Sequence[str]) -> None:
        """Validate the header, which must have one column of each of `alternatives`."""
        self.matcher.validate_header(self.titles)
        missing_columns = [
            columns[0] for columns in alternatives if self.column_indexes.keys().isdisjoint(columns)
        ]
        if missing_columns:
            code = "missing_columns" if self.column_indexes else "no_header"
            raise InvalidFileError.from_code(code, columns=", ".join(missing_columns))

    def list_warnings(self) -> list[Problem]:
        return [
            *self.source.warnings,
            *(
                create_problem("ignored_sheet", sheet=sheet, used=self.header.section)
                for sheet in self.other_sheets
            ),
            *(
                create_problem("ignored_column", title=title, columns=", ".join(self.columns))
                for index, title in enumerate(self.titles)
                if title and index not in self.column_indexes.values()
            ),
        ]

    def count_rows(self) -> int:
        """Count the rows that are not empty, and refuse too many before any is parsed."""
        row_count = 0
        records = iterate_records_below(self.source, self.encoding, self.header)
        for index, record in enumerate(records):
            row_count += any(record.values)
            if row_count > MAX_ROW_COUNT or index - row_count > MAX_EMPTY_ROW_COUNT:
                raise InvalidFileError.from_code("too_many_rows", limit=MAX_ROW_COUNT)
        return row_count

    def iterate_rows(self) -> Iterator[Row]:
        """Yield the rows below the header, except empty ones and repetitions of the header."""
        title_keys = [build_title_key(title) for title in self.titles]
        first_index = min(self.column_indexes.values(), default=0)
        for record in iterate_records_below(self.source, self.encoding, self.header):
            values = [_trim_value(value) for value in record.values]
            if not any(values):
                continue
            problems = self._check_length(values)
            values += [""] * (len(self.titles) - len(values))
            if values[first_index] and build_title_key(values[first_index]) in title_keys:
                keys = [build_title_key(value) for value in values[: len(title_keys)]]
                if keys == title_keys:
                    continue
                if len(set(filter(None, keys)).intersection(title_keys)) > 1:
                    problems = [create_problem("different_header")]
            yield self._build_row(record.number, values, problems)

    def _check_length(self, values: list[str]) -> list[Problem]:
        if len(values) < len(self.titles):
            return [create_problem("missing_cells", title=self.titles[len(values)])]
        extra_values = [value for value in values[len(self.titles) :] if value]
        # Only in CSV can a stray delimiter have moved the cells. A workbook has notes there.
        if extra_values and self.source.format == "csv":
            return [create_problem("extra_cell", value=extra_values[-1])]
        return []

    def _build_row(self, number: int, values: list[str], problems: list[Problem]) -> Row:
        cells = {column: values[index] for column, index in self.column_indexes.items()}
        if self.source.format != "calendar":
            problems += [
                create_problem("formula_error", value=text).locate(number, column)
                for column, text in cells.items()
                if text in FORMULA_ERRORS
            ]
            cells = {column: unescape_formulas(text) for column, text in cells.items()}
        return Row(number, cells, [problem.locate(number) for problem in problems])


def find_table(
    source: Source, columns: Columns, *, encoding: str = "utf-8", choices: Mapping[str, str]
) -> Table:
    """Take as the header the first row that names the most columns, or else the widest row.

    This also fixes the delimiter of CSV, and the sheet of a workbook. Values such as "Room",
    "User" and "Admin" are also known titles, so rows of data are excluded first.
    """
    matcher = ColumnMatcher(columns, choices)
    header, best_score = Record(",", 0, []), (0, 0)
    # For each section, the indexes of the text cells in each of its rows so far.
    text_indexes_by_section: dict[str, list[set[int]]] = defaultdict(list)
    for record in iterate_header_candidates(source, encoding):
        titles = _trim_titles(record.values[:MAX_COLUMN_COUNT])
        filled_indexes = {index for index, title in enumerate(titles) if title}
        text_indexes = {index for index in filled_indexes if not _DATA_VALUE.search(titles[index])}
        matched_indexes = set(matcher.match_titles(titles).values())
        has_data_value = text_indexes != filled_indexes
        rows_above = text_indexes_by_section[record.section]
        is_data_row = (has_data_value or bool(matched_indexes)) and any(
            _is_header_of(row, filled_indexes, matched_indexes) for row in rows_above
        )
        rows_above.append(text_indexes)
        match_count = 0 if has_data_value else len(matched_indexes)
        score = (match_count, 0 if match_count > 1 else len(filled_indexes))
        if score > best_score and not is_data_row:
            header, best_score = record._replace(values=titles), score
    other_sheets = [name for name in text_indexes_by_section if name != header.section]
    return Table(
        source, encoding, header, columns, matcher, [] if source.format == "csv" else other_sheets
    )


def _is_header_of(
    title_indexes: set[int], filled_indexes: set[int], matched_indexes: set[int]
) -> bool:
    """Return whether a row with text at `title_indexes` can be the header of a later row.

    It must have a title above each of that row's `matched_indexes`, and more than half as many
    titles as that row has `filled_indexes`. A caption above a table has fewer.
    """
    return matched_indexes <= title_indexes and len(title_indexes) > len(filled_indexes) / 2


def _trim_value(value: str) -> str:
    return value.strip().strip(_INVISIBLE_CHARACTERS).strip()


def _trim_titles(values: list[str]) -> list[str]:
    """Put each title on one line, and drop the empty ones at the end of the row."""
    titles = [" ".join(_trim_value(value).split()) for value in values]
    while titles and not titles[-1]:
        titles.pop()
    return titles
