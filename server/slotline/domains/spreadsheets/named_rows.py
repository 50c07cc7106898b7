"""Compares rows that have a unique name, users and resources, with the stored ones."""

import codecs
from collections.abc import Mapping, Sequence
from typing import Any, Generic

from pydantic.alias_generators import to_camel

from slotline.domains.spreadsheets.names import NameIndex, build_name_key
from slotline.domains.spreadsheets.plan import ModelT, PlannedRow, RowParser
from slotline.domains.spreadsheets.problems import Problem, create_problem
from slotline.domains.spreadsheets.reader import Table


class NamedRowComparer(Generic[ModelT]):
    def __init__(
        self,
        table: Table,
        record_type: type[ModelT],
        name_fields: Sequence[str],
        stored_rows: Sequence[Mapping[str, Any]],
    ) -> None:
        """The first of `name_fields` is the unique one. Each of `stored_rows` has an `id`."""
        self.warnings: list[Problem] = []
        self._table = table
        self._record_type = record_type
        self._name_fields = name_fields
        self._key_field = name_fields[0]
        self._stored_rows = NameIndex((row[self._key_field], row) for row in stored_rows)
        self._first_row_numbers: dict[int | str, int] = {}

    def compare_values(
        self, parser: RowParser, values: dict[str, Any]
    ) -> PlannedRow[ModelT] | None:
        """A field that `values` lacks keeps its stored value, and the name its stored spelling."""
        name = values[self._key_field]
        stored = self._stored_rows.find_value(name) or {}
        first_number = self._first_row_numbers.setdefault(
            stored.get("id") or build_name_key(name), parser.number
        )
        if name and first_number != parser.number:
            problem = create_problem("duplicate_name", value=name, other=first_number)
            parser.add_problem(to_camel(self._key_field), problem)

        record = parser.validate_values(self._record_type, {**stored, **values})
        if record is None:
            return None
        if not stored:
            self._check_letters(parser, values)
            return PlannedRow(parser.number, record)
        setattr(record, self._key_field, stored[self._key_field])
        previous = {
            field: stored[field] for field in values if getattr(record, field) != stored[field]
        }
        self._check_letters(parser, {field: values[field] for field in previous})
        return PlannedRow(parser.number, record, stored["id"], previous)

    def _check_letters(self, parser: RowParser, new_values: Mapping[str, Any]) -> None:
        """Report "?" in a name: an error in a code page, and a warning in Unicode."""
        encoding = self._table.encoding
        for field in self._name_fields:
            value = new_values.get(field) or ""
            text = "; ".join(value) if isinstance(value, list) else value
            if "?" not in text:
                continue
            if self._table.source.format == "csv" and not _is_unicode(encoding):
                problem = create_problem("lost_letters", value=text, encoding=encoding)
                parser.add_problem(to_camel(field), problem)
            elif not self.warnings:
                problem = create_problem("question_marks", value=text)
                self.warnings.append(problem.locate(parser.number, to_camel(field)))


def _is_unicode(encoding: str) -> bool:
    return codecs.lookup(encoding).name.startswith("utf")
