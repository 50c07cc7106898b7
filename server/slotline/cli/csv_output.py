import io
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import TextIO

import click


@contextmanager
def open_csv_output(encoding: str = "utf-8") -> Iterator[TextIO]:
    """Yield standard output in `encoding`, whatever the locale, and flush it afterwards."""
    output = io.TextIOWrapper(sys.stdout.buffer, encoding, newline="")
    try:
        yield output
        output.flush()
    except UnicodeEncodeError as error:
        raise click.ClickException(f"Choose another --encoding: {error}") from error
    except BrokenPipeError:
        raise  # click exits quietly with status 1.
    except OSError as error:
        raise click.ClickException(f"Cannot write to standard output: {error}") from error
    finally:
        # Otherwise the wrapper would close standard output when it is collected.
        with suppress(OSError):
            output.detach()
