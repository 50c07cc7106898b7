"""Field types for what the operator types in a command or a spreadsheet."""

import unicodedata

from pydantic import AfterValidator
from pydantic_core import ErrorDetails

MAX_QUOTED_LENGTH = 60


def normalize_name(name: str) -> str:
    # macOS can store "ș" as two code points, while phone keyboards type one.
    return unicodedata.normalize("NFC", name.strip())


def _validate_single_line(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("must not contain line breaks or control characters")
    return normalize_name(text)


SINGLE_LINE = AfterValidator(_validate_single_line)


def describe_field_error(details: ErrorDetails) -> str:
    """Return a Pydantic error as one line that quotes the refused value."""
    if details["type"] == "missing" or details["input"] == "":
        return "a value is required"
    value = str(details["input"])
    if len(value) > MAX_QUOTED_LENGTH:
        value = value[:MAX_QUOTED_LENGTH] + "..."
    return f"{value!r} is invalid: {details['msg'].removeprefix('Value error, ')}"
