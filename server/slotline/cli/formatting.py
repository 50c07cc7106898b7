"""Formats results for a terminal."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, tzinfo

from slotline.domains.spreadsheets.writer import format_value


def format_table(
    columns: Sequence[str], rows: Iterable[Iterable[object]], time_zone: tzinfo = UTC
) -> str:
    lines = [list(columns), *([_format_cell(value, time_zone) for value in row] for row in rows)]
    widths = [max(len(line[index]) for line in lines) for index in range(len(columns))]
    return "\n".join(
        "  ".join(cell.ljust(width) for cell, width in zip(line, widths, strict=True)).rstrip()
        for line in lines
    )


def _format_cell(value: object, time_zone: tzinfo) -> str:
    if isinstance(value, datetime):
        return value.astimezone(time_zone).strftime("%Y-%m-%d %H:%M %Z")
    # Users' text must not reach the terminal as escape sequences.
    text = format_value(value)
    return "".join(character if character.isprintable() else " " for character in text) or "-"
