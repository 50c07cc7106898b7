"""Splits a Source into records."""

import csv
import io
from collections import Counter
from collections.abc import Iterator
from functools import partial
from itertools import islice

from pydantic_core import from_json

from slotline.domains.spreadsheets.conversion.records import Record
from slotline.domains.spreadsheets.limits import MAX_LINE_LENGTH
from slotline.domains.spreadsheets.problems import InvalidFileError, create_problem
from slotline.domains.spreadsheets.sources import Source

DELIMITERS = (",", ";", "\t", "|")
MAX_TITLE_ROWS = 50


def iterate_header_candidates(source: Source, encoding: str) -> Iterator[Record]:
    """Yield the first rows of each sheet, or the first lines of CSV split at each delimiter."""
    if source.format == "csv":
        lines = islice(_iterate_lines(source.content, encoding), MAX_TITLE_ROWS)
        for number, line in enumerate(lines, start=1):
            # UTF-16 without a byte-order mark is valid UTF-8, with a NUL beside each letter.
            if line.count("\0") > len(line) / 3:
                raise InvalidFileError.from_code("wrong_encoding", encoding=encoding)
            for delimiter in DELIMITERS:
                text = line[: csv.field_size_limit()]
                [values] = csv.reader([text], delimiter=delimiter, skipinitialspace=True)
                yield Record(delimiter, number, values)
        return
    row_counts: Counter[str] = Counter()
    for record in _iterate_converted_records(source):
        row_counts[record.section] += 1
        if row_counts[record.section] <= MAX_TITLE_ROWS:
            yield record


def iterate_records_below(source: Source, encoding: str, header: Record) -> Iterator[Record]:
    if source.format == "csv":
        return _iterate_csv_records(source.content, encoding, header)
    return (
        record
        for record in _iterate_converted_records(source)
        if record.section == header.section and record.number > header.number
    )


def _iterate_converted_records(source: Source) -> Iterator[Record]:
    return (Record(*from_json(line)) for line in io.BytesIO(source.content))


def _iterate_lines(content: bytes, encoding: str) -> Iterator[str]:
    text = io.TextIOWrapper(io.BytesIO(content), encoding)
    try:
        for line in iter(partial(text.readline, MAX_LINE_LENGTH), ""):
            if len(line) == MAX_LINE_LENGTH:
                raise InvalidFileError.from_code("line_too_long", limit=MAX_LINE_LENGTH)
            # Concatenated files have a byte-order mark at the start of each part.
            yield line.lstrip("\ufeff")
    except UnicodeError as error:
        raise InvalidFileError.from_code("wrong_encoding", encoding=encoding) from error


def _iterate_csv_records(content: bytes, encoding: str, header: Record) -> Iterator[Record]:
    lines = islice(_iterate_lines(content, encoding), header.number, None)
    # Without strict, an unclosed quote would swallow the following rows into one cell.
    rows = csv.reader(lines, delimiter=header.section, skipinitialspace=True, strict=True)
    number = header.number + 1
    try:
        for values in rows:
            yield Record(header.section, number, values)
            number += 1
    except csv.Error as error:
        problem = create_problem("malformed_quotes", detail=str(error))
        raise InvalidFileError([problem.locate(number)]) from error
