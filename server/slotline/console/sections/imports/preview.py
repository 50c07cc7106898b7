"""The rows of a plan as the preview shows them: errors first, then changes, then the rest."""

from datetime import datetime
from typing import Any, NamedTuple

from pydantic.alias_generators import to_camel

from slotline.console.dependencies import PageRequest
from slotline.console.sections.imports.choices import ImportQuery
from slotline.console.sections.imports.problem_text import describe_problem
from slotline.core.table_paging import TABLE_PAGE_SIZE, TablePage
from slotline.domains.spreadsheets.plan import ImportPlan, PlannedRow
from slotline.domains.spreadsheets.reader import Row
from slotline.domains.spreadsheets.writer import format_value
from slotline.web.formatting import Formatter

# For a refused cell, which can have any length.
MAX_CELL_LENGTH = 80

_RESULT_ORDER = ["error", "changed", "new", "unchanged"]
_LABEL_PREFIXES = {
    "role": "imports.role",
    "language": "languages",
    "approval": "imports.approval",
    "status": "common.status",
}


class PreviewCell(NamedTuple):
    column: str
    text: str
    previous_text: str | None = None
    is_invalid: bool = False


class PreviewRow(NamedTuple):
    number: int
    result: str
    cells: list[PreviewCell]
    messages: list[str]


def build_preview(page: PageRequest, plan: ImportPlan[Any], query: ImportQuery) -> TablePage:
    all_rows: list[Row | PlannedRow[Any]] = [*plan.invalid_rows, *plan.rows]
    rows = [row for row in all_rows if query.result in (None, _get_result(row))]
    rows.sort(key=lambda row: (_RESULT_ORDER.index(_get_result(row)), row.number))
    page_rows = rows[(query.page - 1) * TABLE_PAGE_SIZE :][:TABLE_PAGE_SIZE]
    presented_rows = [_present_row(page, plan.fields, row) for row in page_rows]
    return TablePage(presented_rows, "", query.page, len(rows))


def _get_result(row: Row | PlannedRow[Any]) -> str:
    return "error" if isinstance(row, Row) else row.outcome


def _present_row(page: PageRequest, fields: list[str], row: Row | PlannedRow[Any]) -> PreviewRow:
    if isinstance(row, Row):
        invalid_columns = {problem.column for problem in row.problems}
        cells = [
            PreviewCell(
                column,
                _shorten_text(row.cells.get(column, "")),
                is_invalid=column in invalid_columns,
            )
            for column in map(to_camel, fields)
        ]
        messages = [describe_problem(problem, page.translate) for problem in row.problems]
        return PreviewRow(row.number, "error", cells, messages)
    previous = row.previous or {}
    cells = [
        PreviewCell(
            to_camel(field),
            _format_field(page, field, getattr(row.record, field)),
            _format_field(page, field, previous[field]) if field in previous else None,
        )
        for field in fields
    ]
    return PreviewRow(row.number, row.outcome, cells, [])


def _format_field(page: PageRequest, field: str, value: object) -> str:
    if isinstance(value, datetime):
        return Formatter(page.translate, page.organisation.time_zone).date_time(value)
    if isinstance(value, bool):
        return page.translate("common.yes" if value else "common.no")
    if field in _LABEL_PREFIXES:
        return page.translate(f"{_LABEL_PREFIXES[field]}.{value}")
    return format_value(value)


def _shorten_text(text: str) -> str:
    return text if len(text) <= MAX_CELL_LENGTH else text[: MAX_CELL_LENGTH - 1] + "…"
