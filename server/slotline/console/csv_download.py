"""A CSV file that the browser saves."""

import io
import tempfile
from collections.abc import Iterator
from functools import partial

from starlette.responses import StreamingResponse

MAX_BUFFERED_BYTES = 1024 * 1024
CHUNK_BYTES = 256 * 1024


class CsvDownload:
    """Write to `output` and then answer, so that a slow browser holds no database connection."""

    def __init__(self, file_name: str) -> None:
        self._file_name = file_name
        self._buffer = tempfile.SpooledTemporaryFile(MAX_BUFFERED_BYTES)  # noqa: SIM115
        # Excel reads UTF-8 only after a byte-order mark.
        self.output = io.TextIOWrapper(self._buffer, "utf-8-sig", newline="")

    def build_response(self) -> StreamingResponse:
        self.output.flush()
        headers = {
            "Content-Disposition": f'attachment; filename="{self._file_name}"',
            "Content-Length": str(self._buffer.tell()),
        }
        return StreamingResponse(self._iterate_chunks(), media_type="text/csv", headers=headers)

    def _iterate_chunks(self) -> Iterator[bytes]:
        with self.output:
            self._buffer.seek(0)
            yield from iter(partial(self._buffer.read, CHUNK_BYTES), b"")
