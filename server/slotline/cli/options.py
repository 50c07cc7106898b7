"""Options that several commands share."""

from collections.abc import Callable
from datetime import date, datetime
from typing import Any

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


def select_given_options(options: dict[str, Any]) -> dict[str, Any]:
    """Return the options of an update command that were given; at least one must be."""
    given_options = {name: value for name, value in options.items() if value is not None}
    if not given_options:
        raise click.UsageError("Give at least one option to change.")
    return given_options
