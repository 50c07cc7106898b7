"""Options that several commands share."""

import io
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from datetime import date, datetime
from typing import Any, TextIO

import click


def _validate_encoding(_context: click.Context, _option: click.Parameter, encoding: str) -> str:
    try:
        "".encode(encoding)
    except LookupError as error:
        raise click.BadParameter(str(error)) from error
    return encoding


def _convert_to_date(
    _context: click.Context, _option: click.Parameter, value: datetime | None
) -> date | None:
    return value.date() if value else None


def create_encoding_option(help_text: str) -> Callable[[Any], Any]:
    return click.option(
        "--encoding",
        default="utf-8",
        show_default=True,
        callback=_validate_encoding,
        help=help_text,
    )


def _create_day_option(flag: str, name: str, help_text: str) -> Callable[[Any], Any]:
    return click.option(
        flag, name, type=click.DateTime(["%Y-%m-%d"]), callback=_convert_to_date, help=help_text
    )


output_encoding_option = create_encoding_option("Excel needs utf-8-sig.")
first_day_option = _create_day_option("--from", "first_day", "First day, in the time_zone setting.")
last_day_option = _create_day_option("--to", "last_day", "Last day, included.")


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
