"""What an import would do, worked out before it writes anything."""

import hashlib
from collections import Counter
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any, Generic, Literal, TypeVar, get_args

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import IntegrityError

from slotline.core.operator_fields import describe_field_error
from slotline.domains.spreadsheets.limits import MAX_INVALID_ROW_COUNT
from slotline.domains.spreadsheets.problems import (
    InvalidCellError,
    InvalidFileError,
    Problem,
    create_problem,
)
from slotline.domains.spreadsheets.progress import ProgressCallback, track_progress
from slotline.domains.spreadsheets.reader import Row, Table

RecordT = TypeVar("RecordT")
ModelT = TypeVar("ModelT", bound=BaseModel)
ValueT = TypeVar("ValueT")
Outcome = Literal["new", "changed", "unchanged"]


@dataclass(slots=True)
class PlannedRow(Generic[RecordT]):
    number: int
    record: RecordT
    stored_id: int | None = None
    previous: Mapping[str, Any] | None = None
    """The stored value of each field that changes."""

    @property
    def outcome(self) -> Outcome:
        if self.stored_id is None:
            return "new"
        return "changed" if self.previous else "unchanged"


@dataclass
class ImportPlan(Generic[RecordT]):
    file_name: str
    fields: list[str]
    """The attributes of a record that the file fills."""
    rows: list[PlannedRow[RecordT]] = field(default_factory=list)
    invalid_rows: list[Row] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)

    @property
    def has_too_many_errors(self) -> bool:
        return len(self.invalid_rows) >= MAX_INVALID_ROW_COUNT

    def count_outcomes(self) -> dict[str, int]:
        counts = Counter(row.outcome for row in self.rows)
        return {outcome: counts[outcome] for outcome in get_args(Outcome)}

    def list_new_records(self) -> list[RecordT]:
        return [row.record for row in self.rows if row.stored_id is None]

    def index_changed_records(self, field_name: str) -> dict[int, RecordT]:
        """Return, by stored id, the records in which `field_name` changes."""
        return {
            row.stored_id: row.record
            for row in self.rows
            if row.stored_id is not None and field_name in (row.previous or ())
        }

    def compute_digest(self) -> str:
        """Return a value that differs between two plans unless they make the same changes."""
        digest = hashlib.sha256()
        for row in self.rows:
            digest.update(repr(row).encode())
        return digest.hexdigest()

    def require_valid(self) -> None:
        rows = sorted(self.invalid_rows, key=lambda row: row.number)
        problems = [problem for row in rows for problem in row.problems]
        if self.has_too_many_errors:
            problems.append(create_problem("too_many_errors", limit=MAX_INVALID_ROW_COUNT))
        if problems:
            raise InvalidFileError(problems)


class RowParser:
    """Parses one row, and collects its problems so that all of them are reported at once."""

    def __init__(self, row: Row) -> None:
        self.number = row.number
        self.cells = row.cells
        self.problems: list[Problem] = []

    def add_problem(self, column: str | None, problem: Problem) -> None:
        if all(other.column != column for other in self.problems):
            self.problems.append(problem.locate(self.number, column))

    def parse_cell(self, column: str, parse_text: Callable[[str], ValueT]) -> ValueT | None:
        """Return None if `parse_text` refuses the cell. An absent column is an empty cell."""
        try:
            return parse_text(self.cells.get(column, ""))
        except InvalidCellError as error:
            self.add_problem(column, error.problem)
            return None

    def validate_values(self, model: type[ModelT], values: Mapping[str, Any]) -> ModelT | None:
        try:
            return model.model_validate(values)
        except ValidationError as error:
            for details in error.errors():
                column = to_camel(str(details["loc"][0]))
                is_missing = details["type"] == "missing" or details["input"] == ""
                code = "required" if is_missing else details["type"]
                problem = Problem(code, describe_field_error(details), details.get("ctx", {}))
                self.add_problem(column, problem)
            return None


def fill_plan(
    plan: ImportPlan[RecordT],
    table: Table,
    plan_row: Callable[[RowParser], PlannedRow[RecordT] | None],
    report_progress: ProgressCallback,
) -> None:
    """Add the rows of `table`. `plan_row` may return None once it has added a problem."""
    plan.warnings += table.list_warnings()
    rows = table.iterate_rows()
    for row in track_progress(rows, "checking", report_progress, total_count=table.count_rows()):
        parser = RowParser(row)
        planned_row = None if row.problems else plan_row(parser)
        if planned_row and not parser.problems:
            plan.rows.append(planned_row)
            continue
        plan.invalid_rows.append(row._replace(problems=row.problems or parser.problems))
        if plan.has_too_many_errors:
            return


@contextmanager
def refuse_concurrent_changes() -> Iterator[None]:
    """A plan is made without locks, so a constraint catches what has changed since."""
    try:
        yield
    except IntegrityError as error:
        raise InvalidFileError.from_code("changed_meanwhile") from error
