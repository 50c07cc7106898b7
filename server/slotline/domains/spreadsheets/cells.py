"""Parses the text of a cell. Each function raises InvalidCellError."""

import re
from collections.abc import Mapping
from typing import Generic, TypeVar

from slotline.domains.spreadsheets.columns import build_title_key
from slotline.domains.spreadsheets.problems import InvalidCellError

ValueT = TypeVar("ValueT")

# A whole number as a spreadsheet may format it: 1440, 1,440, 1.440, 1 440 or 1440,00.
_FORMATTED_INTEGER = re.compile(r"(?P<integer>\d{1,15}|\d{1,3}(?:[.,'’\s]\d{3}){1,4})(?:[.,]00?)?")
# Either thousands or three decimals.
_AMBIGUOUS_INTEGER = re.compile(r"\d{1,3}[.,]000")


class Choices(Generic[ValueT]):
    """A closed set of values, each with the words that files use for it."""

    def __init__(self, words_by_value: Mapping[ValueT, str]) -> None:
        self._values = {
            build_title_key(word): value
            for value, words in words_by_value.items()
            for word in words.split()
        }
        self._listing = ", ".join(words.split()[0] for words in words_by_value.values())

    def parse_text(self, text: str) -> ValueT:
        key = build_title_key(text)
        if key not in self._values:
            raise InvalidCellError("invalid_choice", value=text, choices=self._listing)
        return self._values[key]


_TRUE_WORDS = "true yes y t on 1 da adevărat wahr vrai"
_FALSE_WORDS = "false no n f off 0 nu fals falsch faux"
BOOLEANS = Choices({True: _TRUE_WORDS, False: _FALSE_WORDS})
ACTIVE_STATES = Choices(
    {
        True: f"{_TRUE_WORDS} active activated enabled available activ activă",
        False: (
            f"{_FALSE_WORDS} inactive deactivated disabled suspended archived blocked terminated"
            " inactiv inactivă dezactivat"
        ),
    }
)


def parse_integer(text: str) -> int:
    if not text:
        raise InvalidCellError("required")
    match = _FORMATTED_INTEGER.fullmatch(text)
    if not match or _AMBIGUOUS_INTEGER.fullmatch(text):
        raise InvalidCellError("invalid_integer", value=text)
    return int(re.sub(r"\D", "", match["integer"]))


def parse_optional_integer(text: str) -> int | None:
    return parse_integer(text) if text else None
