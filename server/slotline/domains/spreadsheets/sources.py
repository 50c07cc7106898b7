"""Turns a file of any supported format into a Source, from which tables are read."""

import asyncio
import io
import re
import sys
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

from pydantic_core import from_json

from slotline.domains.spreadsheets import limits
from slotline.domains.spreadsheets.problems import InvalidFileError, Problem
from slotline.domains.spreadsheets.progress import (
    PROGRESS_INTERVAL_ROWS,
    Progress,
    ProgressCallback,
    ignore_progress,
)

FileFormat = Literal["csv", "workbook", "calendar"]

MAX_FILE_BYTES = limits.MAX_FILE_MEGABYTES * limits.MEGABYTE

# A ZIP archive (.xlsx), or a compound file (.xls, or an .xlsx with a password).
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
_CALENDAR_START = re.compile(rb"(?:\xef\xbb\xbf)?\s*BEGIN:VCALENDAR", re.IGNORECASE)
_CONVERTER_MODULE = "slotline.domains.spreadsheets.conversion"


@dataclass(frozen=True)
class Source:
    file_name: str
    format: FileFormat
    content: bytes
    """CSV as it was saved. For the other formats, one Record per line, as JSON."""
    warnings: list[Problem] = field(default_factory=list)


async def load_source(
    file_name: str,
    content: bytes,
    now: datetime,
    report_progress: ProgressCallback = ignore_progress,
) -> Source:
    """Recognise the format by `content`, because a file's extension is often wrong."""
    if len(content) > MAX_FILE_BYTES:
        raise InvalidFileError.from_code("file_too_large", limit=limits.MAX_FILE_MEGABYTES)
    if content.startswith(_WORKBOOK_SIGNATURES):
        converted = await _run_converter(content, ["workbook"], report_progress)
        return Source(file_name, "workbook", *converted)
    if _CALENDAR_START.match(content):
        converted = await _run_converter(content, ["calendar", str(now.year + 1)], report_progress)
        return Source(file_name, "calendar", *converted)
    return Source(file_name, "csv", content)


async def _run_converter(
    content: bytes, arguments: list[str], report_progress: ProgressCallback
) -> tuple[bytes, list[Problem]]:
    """Convert in a child process, whose memory and time can be limited.

    A workbook of 5 KB can ask for gigabytes, and a repeat rule can search for minutes.
    """
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-P", "-m", _CONVERTER_MODULE, *arguments),
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.DEVNULL,
        limit=limits.MAX_LINE_LENGTH,
    )
    assert process.stdin
    assert process.stdout
    try:
        await _write_input(process.stdin, content)
        converted = await _read_output(process.stdout, report_progress)
        if await process.wait() != 0:
            raise InvalidFileError.from_code("too_complex")
    except ConnectionError as error:
        raise InvalidFileError.from_code("too_complex") from error
    finally:
        if process.returncode is None:
            process.kill()
            await process.communicate()
    return converted


async def _write_input(stream: asyncio.StreamWriter, content: bytes) -> None:
    # In pieces, because the stream buffers a copy of what it is given.
    for offset in range(0, len(content), limits.MEGABYTE):
        stream.write(content[offset : offset + limits.MEGABYTE])
        await stream.drain()
    stream.close()


async def _read_output(
    stream: asyncio.StreamReader, report_progress: ProgressCallback
) -> tuple[bytes, list[Problem]]:
    records, warnings, record_count = io.BytesIO(), [], 0
    while line := await _read_line(stream):
        if line.startswith(b"{"):
            message = from_json(line)
            if "errors" in message:
                raise InvalidFileError(Problem(**problem) for problem in message["errors"])
            warnings.append(Problem(**message["warning"]))
            continue
        records.write(line)
        record_count += 1
        if record_count > limits.MAX_ROW_COUNT + 1:
            raise InvalidFileError.from_code("too_many_rows", limit=limits.MAX_ROW_COUNT)
        if records.tell() > MAX_FILE_BYTES:
            raise InvalidFileError.from_code("too_complex")
        if record_count % PROGRESS_INTERVAL_ROWS == 0:
            report_progress(Progress("reading", record_count))
    return records.getvalue(), warnings


async def _read_line(stream: asyncio.StreamReader) -> bytes:
    try:
        return await stream.readline()
    except ValueError as error:
        raise InvalidFileError.from_code("line_too_long", limit=limits.MAX_LINE_LENGTH) from error
