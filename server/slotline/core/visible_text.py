"""Refuses text that is not empty but renders as nothing."""

import unicodedata

from pydantic import AfterValidator
from pydantic_core import PydanticKnownError

from slotline.core.text import remove_invisible_characters


def _require_visible_character(text: str) -> str:
    characters = "".join(remove_invisible_characters(text).split())
    if all(unicodedata.category(character) == "Cc" for character in characters):
        raise PydanticKnownError("string_too_short", {"min_length": 1})
    return text


VISIBLE_TEXT = AfterValidator(_require_visible_character)
