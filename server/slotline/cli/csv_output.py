"""Where commands write CSV."""

import io
import os
import shutil
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TextIO

import click

MAX_BUFFERED_BYTES = 8 * 1024 * 1024


@contextmanager
def open_csv_output(encoding: str = "utf-8") -> Iterator[TextIO]:
    """Yield a buffer in `encoding`, and copy it to standard output if the block succeeds.

    So a transaction inside the block never waits for a slow reader, such as a pager.
    """
    with (
        tempfile.SpooledTemporaryFile(MAX_BUFFERED_BYTES) as buffer,
        io.TextIOWrapper(buffer, encoding, newline="") as output,
    ):
        try:
            yield output
            output.flush()
            buffer.seek(0)
            shutil.copyfileobj(buffer, sys.stdout.buffer)
            sys.stdout.buffer.flush()
        except UnicodeEncodeError as error:
            raise click.ClickException(f"Choose another --encoding: {error}") from error
        except BrokenPipeError:
            raise  # click exits quietly with status 1.
        except OSError as error:
            raise click.ClickException(f"Cannot write the CSV: {error}") from error


def create_private_file(path: Path, text: str) -> None:
    """Write a new file that only its owner can read, with the byte-order mark that Excel needs."""
    try:
        descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, 0o600)
    except OSError as error:
        raise click.ClickException(f"Cannot create {path}: {error.strerror}") from error
    try:
        with open(descriptor, "wb") as file:
            file.write(text.encode("utf-8-sig"))
            file.flush()
            os.fsync(file)
    except OSError as error:
        path.unlink()
        raise click.ClickException(f"Cannot write {path}: {error.strerror}") from error
