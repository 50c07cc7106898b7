"""Search that ignores case and diacritics."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true

_COMBINING_MARK = "[\u0300-\u036f]"
# Latin, Greek and Cyrillic, and their additional letters with diacritics.
_LETTER_RANGES = (range(0xC0, 0x500), range(0x1E00, 0x2000))


def fold_text(text: str) -> str:
    """Return "sedinte" for "Ședințe"."""
    unmarked = re.sub(_COMBINING_MARK, "", unicodedata.normalize("NFD", text))
    return unicodedata.normalize("NFC", unmarked).lower()


def filter_by_search(
    search: str, columns: Sequence[SQLColumnExpression[Any]]
) -> ColumnElement[bool]:
    """Require each word of `search` in one of `columns`."""
    patterns = map(_build_pattern, fold_text(search).split())
    return and_(
        true(),
        *(or_(*(column.bool_op("~*")(pattern) for column in columns)) for pattern in patterns),
    )


def _build_pattern(folded_word: str) -> str:
    """Match each letter's variants, which takes PostgreSQL half as long as folding every row."""
    variants = _get_letter_variants()
    return f"{_COMBINING_MARK}*".join(
        f"[{letter}{variants[letter]}]" if letter in variants else re.escape(letter)
        for letter in folded_word
    )


@cache
def _get_letter_variants() -> dict[str, str]:
    variants: defaultdict[str, str] = defaultdict(str)
    for code_points in _LETTER_RANGES:
        for letter in filter(str.isalpha, map(chr, code_points)):
            variants[fold_text(letter)] += letter
    return dict(variants)
