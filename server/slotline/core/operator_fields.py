"""Field types for what the operator types in a command or a spreadsheet."""

import unicodedata

from pydantic import AfterValidator
from pydantic_core import ErrorDetails

MAX_QUOTED_LENGTH = 60


def normalize_name(name: str) -> str:
    """Give names that look alike one spelling: "ș" as one code point, and ordinary spaces."""
    return unicodedata.normalize("NFC", " ".join(name.split()))


def _validate_single_line(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("must not contain line breaks or control characters")
    return normalize_name(text)


SINGLE_LINE = AfterValidator(_validate_single_line)


def describe_field_error(details: ErrorDetails) -> str:
    """Return a Pydantic error as one line that quotes the refused value."""
    if details["type"] == "missing" or details["input"] == "":
        return "a value is required"
    if "\0" in str(details["input"]):
        return "the value must not contain a NUL character"
    value = str(details["input"])
    if len(value) > MAX_QUOTED_LENGTH:
        value = value[:MAX_QUOTED_LENGTH] + "..."
    return f"{value!r} is invalid: {details['msg'].removeprefix('Value error, ')}"
