"""Formats results for a terminal."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from slotline.spreadsheets.writer import format_value


def format_table(columns: Sequence[str], rows: Iterable[Iterable[object]]) -> str:
    lines = [list(columns), *([_format_cell(value) for value in row] for row in rows)]
    widths = [max(len(line[index]) for line in lines) for index in range(len(columns))]
    return "\n".join(
        "  ".join(cell.ljust(width) for cell, width in zip(line, widths, strict=True)).rstrip()
        for line in lines
    )


def format_local_time(moment: datetime, time_zone: ZoneInfo) -> str:
    return moment.astimezone(time_zone).strftime("%Y-%m-%d %H:%M %Z")


def _format_cell(value: object) -> str:
    # Users' text must not reach the terminal as escape sequences.
    text = format_value(value)
    return "".join(character if character.isprintable() else " " for character in text) or "-"
