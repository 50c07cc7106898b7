"""Matches the names in a file to stored ones."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from typing import Generic, TypeVar

from slotline.domains.accounts.fields import NAME_SEPARATORS, normalize_identifier
from slotline.domains.spreadsheets.problems import Problem, create_problem

ValueT = TypeVar("ValueT")

_LIST_SEPARATOR = re.compile(f"[{NAME_SEPARATORS}\n]")
# cp1250 has a cedilla in place of the comma below, and autocorrection curls an apostrophe.
_LOOKALIKES = str.maketrans("şţ’–", "șț'-")


@lru_cache(maxsize=4096)
def build_name_key(name: str) -> str:
    """Return one key for the spellings of a name that look alike."""
    return normalize_identifier(name).lower().translate(_LOOKALIKES)


def sort_names(names: Iterable[str]) -> list[str]:
    return sorted(set(names), key=build_name_key)


def split_names(text: str) -> list[str]:
    return [name for item in _LIST_SEPARATOR.split(text) if (name := normalize_identifier(item))]


class NameIndex(Generic[ValueT]):
    def __init__(self, items: Iterable[tuple[str | None, ValueT]]) -> None:
        self._items_by_key: dict[str, list[tuple[str, ValueT]]] = defaultdict(list)
        for name, value in items:
            if name:
                self._items_by_key[build_name_key(name)].append((name, value))

    def __contains__(self, name: str) -> bool:
        return build_name_key(name) in self._items_by_key

    def find_value(self, name: str) -> ValueT | None:
        """Return the one value whose name looks like `name`, or else is spelled exactly so."""
        items = self._items_by_key.get(build_name_key(name), [])
        if len(items) > 1:
            items = [item for item in items if item[0] == name]
        return items[0][1] if len(items) == 1 else None


class GroupNames:
    """Gives each group one spelling: the stored one, or else the first in the file."""

    def __init__(self, stored_names: Iterable[str]) -> None:
        self._stored_names = NameIndex((name, name) for name in stored_names)
        self._new_names: dict[str, str] = {}

    def parse_list(self, text: str) -> list[str]:
        return sort_names(
            self._stored_names.find_value(name)
            or self._new_names.setdefault(build_name_key(name), name)
            for name in split_names(text)
        )

    def list_warnings(self) -> list[Problem]:
        names = ", ".join(sort_names(self._new_names.values()))
        return [create_problem("new_groups", names=names)] if names else []
