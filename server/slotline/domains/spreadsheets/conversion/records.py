from typing import NamedTuple


class Record(NamedTuple):
    """One row of a file, before its columns are known."""

    section: str
    """The name of a workbook's sheet, or the delimiter with which CSV was split."""
    number: int
    values: list[str]
