"""Reads a file from standard input, and writes one line of JSON per Record or warning.

The argument is "workbook", or "calendar" followed by the last year of endless events.
"""

import resource
import signal
import sys
from collections.abc import Iterator
from contextlib import suppress

from pydantic_core import to_json

from slotline.domains.spreadsheets.conversion.records import Record
from slotline.domains.spreadsheets.limits import (
    CONVERTER_MEMORY_MEGABYTES,
    CONVERTER_RESERVE_SECONDS,
    CONVERTER_SECONDS_PER_ROW,
    MEGABYTE,
)
from slotline.domains.spreadsheets.problems import InvalidFileError, Problem


def convert_content(content: bytes, arguments: list[str]) -> Iterator[Record | Problem]:
    # Each format imports only its own library.
    if arguments[0] == "calendar":
        from slotline.domains.spreadsheets.conversion.calendar import convert_calendar

        return convert_calendar(content, last_year=int(arguments[1]))
    from slotline.domains.spreadsheets.conversion.workbook import convert_workbook

    return convert_workbook(content)


def limit_resources() -> None:
    memory_limit = CONVERTER_MEMORY_MEGABYTES * MEGABYTE
    # setrlimit raises ValueError if the inherited hard limit is already lower.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit, memory_limit))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # SIGPROF has no handler, so it ends the process, also inside a library's native code.
    signal.setitimer(signal.ITIMER_PROF, CONVERTER_RESERVE_SECONDS)


def refill_processor_time() -> None:
    seconds = signal.getitimer(signal.ITIMER_PROF)[0] + CONVERTER_SECONDS_PER_ROW
    signal.setitimer(signal.ITIMER_PROF, min(seconds, CONVERTER_RESERVE_SECONDS))


def main() -> None:
    limit_resources()
    output = sys.stdout.buffer
    try:
        for item in convert_content(sys.stdin.buffer.read(), sys.argv[1:]):
            output.write(to_json({"warning": item} if isinstance(item, Problem) else item) + b"\n")
            refill_processor_time()
    except InvalidFileError as error:
        output.write(to_json({"errors": error.problems}) + b"\n")


if __name__ == "__main__":
    main()
