"""Searches, sorts and pages a report, whose rows are already in memory."""

import re

from slotline.console.sections.reports.tables import ReportRow, ReportTable
from slotline.core.table_paging import TABLE_PAGE_SIZE, TablePage, TableQuery
from slotline.core.text_search import fold_text


def build_report_page(table: ReportTable, query: TableQuery) -> TablePage:
    words = fold_text(query.search).split()
    rows = [
        row
        for row in table.rows
        if all(word in fold_text(f"{row.name} {row.username or ''}") for word in words)
    ]
    is_known_sort = query.sort.removeprefix("-") in ("name", *table.columns)
    sort = query.sort if is_known_sort else f"-{table.charted_column}"
    page_rows = sort_rows(rows, sort)[(query.page - 1) * TABLE_PAGE_SIZE :][:TABLE_PAGE_SIZE]
    return TablePage(page_rows, sort, query.page, len(rows))


def sort_rows(rows: list[ReportRow], sort: str) -> list[ReportRow]:
    """`sort` is "name" or a column, with a leading "-" for descending order."""
    column, is_descending = sort.removeprefix("-"), sort.startswith("-")
    if column == "name":
        return sorted(rows, key=lambda row: _build_sort_key(row.name), reverse=is_descending)
    return sorted(rows, key=lambda row: row.figures[column] or 0, reverse=is_descending)


def _build_sort_key(name: str) -> str:
    """Order as the database's collation of names does: "Lab 2" before "Lab 10"."""
    return re.sub(r"\d+", lambda number: number[0].zfill(20), fold_text(name))
