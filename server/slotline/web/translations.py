"""The text of pages, from `translations/LANGUAGE/NAME.toml` in each package.

A key is the file's name followed by the dotted path in it. A table of CLDR plural categories
(`one`, `few`, `other`) is one message, whose form the parameter `count` chooses.
"""

import tomllib
from collections.abc import Iterable, Iterator
from functools import cache
from typing import Any

from babel import Locale
from babel.numbers import format_decimal

from slotline.models.accounts import Language
from slotline.web.packages import get_package_directories

_LOCALE_NAMES: dict[Language, str] = {"en": "en_GB", "ro": "ro_RO"}
_PLURAL_CATEGORIES = {"one", "few", "other"}

Message = str | dict[str, str]


class Translator:
    def __init__(self, language: Language) -> None:
        self.language = language
        self.locale = Locale.parse(_LOCALE_NAMES[language])
        self.messages: dict[str, Message] = {}
        for directory in get_package_directories(f"translations/{language}").values():
            for path in directory.glob("*.toml"):
                self.messages.update(_flatten(path.stem, tomllib.loads(path.read_text("utf-8"))))

    def __contains__(self, key: str) -> bool:
        return key in self.messages

    def __call__(self, key: str, /, **params: Any) -> str:
        message = self.messages[key]
        if isinstance(message, dict):
            count = params["count"]
            message = message.get(self.locale.plural_form(count), message["other"])
            params["count"] = format_decimal(count, locale=self.locale)
        return message.format_map(params)

    def list_options(self, key_prefix: str, values: Iterable[str]) -> list[tuple[str, str]]:
        """Return (value, label) pairs for a select."""
        return [(value, self(f"{key_prefix}.{value}")) for value in values]


@cache
def get_translator(language: Language) -> Translator:
    return Translator(language)


def _flatten(key: str, value: Any) -> Iterator[tuple[str, Message]]:
    if isinstance(value, str) or ("other" in value and value.keys() <= _PLURAL_CATEGORIES):
        yield key, value
    else:
        for name, child in value.items():
            yield from _flatten(f"{key}.{name}", child)
