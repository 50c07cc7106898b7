"""Field types for what the operator types in a command or a spreadsheet."""

import unicodedata

from pydantic import AfterValidator
from pydantic_core import ErrorDetails, PydanticCustomError

from slotline.core.text import remove_invisible_characters

MAX_QUOTED_LENGTH = 60

# The two joiners and the emoji selector change how Persian, Indic scripts and emoji are drawn.
_SHAPING_CHARACTERS = "\u200c\u200d\ufe0f"


def normalize_name(name: str) -> str:
    """Give names that look alike one spelling: "ș" as one code point, and ordinary spaces."""
    visible_name = remove_invisible_characters(name, keep=_SHAPING_CHARACTERS)
    return unicodedata.normalize("NFC", " ".join(visible_name.split()))


def _validate_single_line(text: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError("must not contain line breaks or control characters")
    if text and not remove_invisible_characters(text).strip():
        raise PydanticCustomError("missing", "a value is required")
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
