"""Compares a table with the stored rows, so that an import is validated before it writes."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake

from slotline.core.operator_fields import describe_field_error, normalize_name
from slotline.core.schema_types import ApiModel
from slotline.domains.spreadsheets.reader import InvalidFileError, Row, RowError, Table

PROGRESS_INTERVAL_ROWS = 250

FieldsT = TypeVar("FieldsT", bound=ApiModel)
ItemT = TypeVar("ItemT")
ProgressCallback = Callable[[int, int], None]


@dataclass(frozen=True)
class RowUpdate:
    row_id: int
    name: str
    changes: dict[str, Any]


@dataclass
class ImportPlan(Generic[FieldsT]):
    creations: list[FieldsT] = field(default_factory=list)
    updates: list[RowUpdate] = field(default_factory=list)
    unchanged_count: int = 0


def build_name_key(name: str) -> str:
    return normalize_name(name).lower()


def plan_import(
    table: Table,
    fields_type: type[FieldsT],
    key_field: str,
    stored_rows: list[dict[str, Any]],
    validation_context: object = None,
) -> ImportPlan[FieldsT]:
    """Match rows to `stored_rows` by `key_field`, or raise InvalidFileError with every error."""
    stored_rows_by_key = {build_name_key(row[key_field]): row for row in stored_rows}
    key_column = to_camel(key_field)
    plan: ImportPlan[FieldsT] = ImportPlan()
    errors = list(table.errors)
    first_row_numbers: dict[str, int] = {}

    for row in table.rows:
        name = row.cells[key_column]
        key = build_name_key(name)
        if key and first_row_numbers.setdefault(key, row.number) != row.number:
            message = f"{name!r} is already in row {first_row_numbers[key]}"
            errors.append(RowError(row.number, key_column, message))
        try:
            fields = fields_type.model_validate(_select_values(row), context=validation_context)
        except ValidationError as error:
            errors.extend(
                RowError(
                    row.number, to_camel(str(details["loc"][0])), describe_field_error(details)
                )
                for details in error.errors()
            )
            continue

        stored_row = stored_rows_by_key.get(key)
        if stored_row is None:
            plan.creations.append(fields)
        elif changes := _find_changes(fields, stored_row, key_field):
            plan.updates.append(RowUpdate(stored_row["id"], name, changes))
        else:
            plan.unchanged_count += 1

    if errors:
        raise InvalidFileError.from_row_errors(errors)
    # Rows are locked in id order, as in every other write.
    plan.updates.sort(key=lambda update: update.row_id)
    return plan


def track_progress(items: Sequence[ItemT], report_progress: ProgressCallback) -> Iterator[ItemT]:
    for done_count, item in enumerate(items, start=1):
        yield item
        if done_count % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(done_count, len(items))


def _select_values(row: Row) -> dict[str, str]:
    # An empty cell must not demote or reactivate anything: in these columns it changes nothing.
    return {
        to_snake(column): value
        for column, value in row.cells.items()
        if value or column not in ("role", "active")
    }


def _find_changes(fields: ApiModel, stored_row: dict[str, Any], key_field: str) -> dict[str, Any]:
    """Return the given values that differ. The key keeps its stored spelling."""
    return {
        name: value
        for name, value in fields
        if name in fields.model_fields_set and name != key_field and value != stored_row[name]
    }
