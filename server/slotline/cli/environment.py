"""Reads the configuration for a command."""

from typing import TypeVar

import click
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from slotline.core.config import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Return the settings, or fail with the name of each bad variable but never its value."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [_describe_variable_error(details) for details in error.errors()]
        raise click.ClickException("\n".join(lines)) from None


def _describe_variable_error(details: ErrorDetails) -> str:
    message = details["msg"].removeprefix("Value error, ")
    if not details["loc"]:
        return message
    name = str(details["loc"][0]).upper()
    variable = name if name == "DATABASE_URL" else f"SLOTLINE_{name}"
    return f"{variable} is not set" if details["type"] == "missing" else f"{variable}: {message}"
