"""What is wrong with a file. A command prints the message; the console translates the code."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Any

from slotline.core.errors import ApiError, ErrorCode

MESSAGES = {
    # The whole file
    "file_too_large": "The file is larger than {limit} MB. Split it.",
    "unpacked_too_large": "The file unpacks to more than {limit} MB. Split it.",
    "too_many_rows": "The file has more than {limit} rows. Split it.",
    "too_many_errors": "Checking stopped after {limit} rows with errors.",
    "too_complex": (
        "Reading the file takes too much memory or time. Split it, and remove cells far outside "
        "the table or repeat rules that never occur."
    ),
    "line_too_long": "A line has more than {limit} characters, so this is not a table.",
    "wrong_encoding": (
        "The file is not valid {encoding}. Save it as CSV UTF-8, or name its encoding with "
        "--encoding, for example --encoding cp1250 or --encoding utf-16."
    ),
    "unreadable_workbook": "The workbook cannot be read ({detail}). Save it again as .xlsx.",
    "protected_workbook": "The workbook has a password. Save a copy without one.",
    "unreadable_calendar": "The calendar cannot be read ({detail}). Export it again.",
    "truncated_calendar": "The calendar is cut short: END:VCALENDAR is missing. Export it again.",
    "unexpected_calendar": "The file is a calendar. Only reservations can be imported from one.",
    "no_header": (
        "No header row with the columns {columns} was found. The file must be an .xlsx workbook, "
        "or CSV separated by commas, semicolons or tabs. Remove any rows above the header, or "
        "name a column with --column TITLE=COLUMN."
    ),
    "missing_columns": (
        "The header row lacks the columns: {columns}. Remove any rows above the header, or name a "
        "column with --column TITLE=COLUMN."
    ),
    "duplicate_column": "The header row has the column {column} more than once.",
    "unknown_title": "The header row has no column {title!r}.",
    "unknown_column": "{column!r} is not a column of this import. Known columns: {columns}.",
    "changed_meanwhile": "Somebody changed the same data during the import. Run it again.",
    # A row
    "malformed_quotes": (
        "A quoted value is malformed ({detail}). It must end with a double quote directly before "
        "the delimiter, and a double quote inside it must be doubled."
    ),
    "extra_cell": (
        "{value!r} is beyond the last column. Give that column a title, or put a value that "
        "contains the delimiter in double quotes."
    ),
    "missing_cells": (
        "the row ends before the column {title!r}. An empty cell needs its delimiter too."
    ),
    "different_header": "this is a second header row with other columns. Import that part alone.",
    "invalid_event": "the event cannot be read ({detail})",
    "unknown_time_zone": "the time zone {value!r} is not defined in the calendar",
    "shared_uid": "several series with exceptions have the same UID. Import each calendar alone.",
    "repeats_too_often": "the event repeats more often than daily, or more than {limit} times",
    "overlaps_row": "{start} to {end} overlaps the approved reservation from row {other}",
    "overlaps_reservation": "{start} to {end} overlaps the approved reservation {other}",
    # A cell
    "required": "a value is required",
    "duplicate_name": "{value!r} is already in row {other}",
    "shared_email": "several accounts have the address {value!r}. Add a username column.",
    "formula_error": "{value!r} is the result of a broken formula",
    "lost_letters": (
        "{value!r} has a question mark. {encoding} lacks letters such as ș and ț, so the "
        "spreadsheet has already replaced them. Save the original as .xlsx or CSV UTF-8."
    ),
    "invalid_choice": "{value!r} is invalid: write one of {choices}",
    "invalid_integer": "{value!r} is invalid: write a whole number in digits only, such as 120",
    "invalid_opening_hours": "{detail}",
    "invalid_time": "{value!r} is invalid: write a date and time such as 2027-03-25 09:30",
    "serial_date": "{value!r} is a spreadsheet's day number. Format the column as dates.",
    "ambiguous_date": (
        "{value!r} could be day-first or month-first. Write it as YYYY-MM-DD, or pass "
        "--date-order day-first or --date-order month-first."
    ),
    "skipped_time": "{value!r} does not exist in {zone}: the clocks skip it",
    "repeated_time": "{value!r} occurs twice in {zone}. Add its UTC offset, such as +03:00.",
    "not_after_start": "the end must be after the start",
    "unknown_administrator": "no user with the role admin has the username {value!r}",
    "missing_resource": "the row names no resource. Pass --resource.",
    "unknown_resource": "no resource has the name {value!r}",
    "unknown_owner": "no user matches {value!r}. Import them first, or pass --default-owner.",
    "missing_owner": "the row names no owner. Pass --default-owner.",
    "unknown_reviewer": "no user has the username {value!r}",
    "inactive_owner": "{value!r} is deactivated, and cannot have a pending request",
    # Warnings
    "ignored_column": "the column {title!r} is ignored. Known columns: {columns}.",
    "ignored_sheet": "only the sheet {used!r} is read; the sheet {sheet!r} is ignored.",
    "question_marks": (
        "{value!r} has a question mark. Excel writes one in place of ș and ț unless the file is "
        "saved as .xlsx or CSV UTF-8."
    ),
    "new_groups": "these groups are new: {names}.",
    "email_as_username": "the file has no username column, so the email address is the username.",
    "default_owner": "rows that go to {username} because their owner is unknown: {count}.",
    "merged_locations": "the locations {locations} all name the resource {resource!r}.",
    "midnight_end": "an end without a time is the midnight that begins its day. Rows: {count}.",
    "endless_events": "events that repeat without end are imported through {year}: {count}.",
    "cancelled_events": "cancelled events that are left out: {count}.",
    "shortened_descriptions": "descriptions that are cut to {limit} characters: {count}.",
}

MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True, slots=True)
class Problem:
    code: str
    message: str
    params: dict[str, Any]
    row_number: int | None = None
    """As a spreadsheet shows it. In a calendar, the line on which the event begins."""
    column: str | None = None

    def locate(self, row_number: int | None, column: str | None = None) -> "Problem":
        return replace(self, row_number=row_number, column=column or self.column)

    def __str__(self) -> str:
        if self.row_number is None:
            return self.message
        column = f", column {self.column}" if self.column else ""
        return f"Row {self.row_number}{column}: {self.message}"


def create_problem(code: str, **params: Any) -> Problem:
    if len(params.get("value", "")) > MAX_QUOTED_LENGTH:
        params["value"] = params["value"][:MAX_QUOTED_LENGTH] + "..."
    return Problem(code, MESSAGES[code].format(**params), params)


class InvalidCellError(Exception):
    """A value is refused. The caller knows its row and column."""

    def __init__(self, code: str, **params: Any) -> None:
        self.problem = create_problem(code, **params)


class InvalidFileError(ApiError):
    """The file cannot be imported. The message lists every problem, one per line."""

    def __init__(self, problems: Iterable[Problem]) -> None:
        self.problems = list(problems)
        lines = ["Nothing was imported.", *map(str, self.problems)]
        super().__init__(ErrorCode.VALIDATION_FAILED, "\n".join(lines))

    @classmethod
    def from_code(cls, code: str, **params: Any) -> "InvalidFileError":
        return cls([create_problem(code, **params)])
