"""Matches the titles in a file to the columns of an import."""

import re
import unicodedata
from collections.abc import Mapping, Sequence

from slotline.domains.spreadsheets.problems import InvalidFileError

# Each column's name, with the other titles that it has in common exports, best first.
Columns = Mapping[str, Sequence[str]]

# Also a remark in brackets, as in "First Name [Required]".
_INSIGNIFICANT = re.compile(r"\[[^\]]*\]|\((?:required|optional|read.only)\)|[\W_]", re.IGNORECASE)


def build_title_key(title: str) -> str:
    """Return `title` without case, diacritics, spaces and punctuation."""
    return _INSIGNIFICANT.sub("", unicodedata.normalize("NFKD", title)).casefold()


class ColumnMatcher:
    def __init__(self, columns: Columns, choices: Mapping[str, str] | Mapping[int, str]) -> None:
        """`choices` maps a title or its index to the chosen column, or to "" to ignore it."""
        self._keys_by_column = {
            column: [build_title_key(title) for title in (column, *aliases)]
            for column, aliases in columns.items()
        }
        self._choices: dict[str | int, str] = {
            title: column and self._get_column(column) for title, column in choices.items()
        }

    def match_titles(self, titles: Sequence[str]) -> dict[str, int]:
        """Return the index in `titles` of each column that has one."""
        keys = [build_title_key(title) for title in titles]
        chosen_columns = {
            index: column
            for title, column in self._choices.items()
            if (index := _find_title(title, titles, keys)) is not None
        }
        indexes = {column: index for index, column in chosen_columns.items() if column}
        chosen_keys = {keys[index] for index in chosen_columns}
        for column, column_keys in self._keys_by_column.items():
            found_keys = [key for key in column_keys if key in keys and key not in chosen_keys]
            if found_keys and column not in indexes:
                indexes[column] = keys.index(found_keys[0])
        return indexes

    def validate_header(self, titles: Sequence[str]) -> None:
        """Refuse a choice that names no title, and a column that two titles would fill."""
        keys = [build_title_key(title) for title in titles]
        chosen_columns = list(self._choices.values())
        for title in self._choices:
            if _find_title(title, titles, keys) is None:
                raise InvalidFileError.from_code("unknown_title", title=title)
        for column, index in self.match_titles(titles).items():
            is_ambiguous = keys.count(keys[index]) > 1 and index not in self._choices
            if is_ambiguous or chosen_columns.count(column) > 1:
                raise InvalidFileError.from_code("duplicate_column", column=column)

    def _get_column(self, name: str) -> str:
        for column, keys in self._keys_by_column.items():
            if build_title_key(name) in keys:
                return column
        known_columns = ", ".join(self._keys_by_column)
        raise InvalidFileError.from_code("unknown_column", column=name, columns=known_columns)


def _find_title(title: str | int, titles: Sequence[str], keys: Sequence[str]) -> int | None:
    if isinstance(title, int):
        return title
    if title in titles:
        return titles.index(title)
    key = build_title_key(title)
    return keys.index(key) if key and key in keys else None
