"""Reversible escaping of text that a spreadsheet would evaluate as a formula."""

import re

# What a spreadsheet saves in place of a broken formula, and reads back as an error.
FORMULA_ERRORS = ("#N/A", "#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "#NUM!", "#NULL!", "#SPILL!")

# A spreadsheet whose list separator is not the comma splits our cells at semicolons, tabs and
# line breaks, so a formula can start after any of them.
_CELL_START = r"(^|[;\t\r\n])"
_FORMULA_START = "|".join([r"[=+\-@]", *map(re.escape, FORMULA_ERRORS)])
# Apostrophes that are already there are matched too, which makes the escaping reversible.
_FORMULA_AHEAD = rf"(?=[' \"]*(?:{_FORMULA_START}))"

# PostgreSQL runs these two as well.
UNESCAPED_FORMULA = re.compile(_CELL_START + _FORMULA_AHEAD)
ESCAPE_REPLACEMENT = r"\1'"
_ESCAPED_FORMULA = re.compile(_CELL_START + "'" + _FORMULA_AHEAD)


def escape_formulas(text: str) -> str:
    return UNESCAPED_FORMULA.sub(ESCAPE_REPLACEMENT, text)


def unescape_formulas(text: str) -> str:
    return _ESCAPED_FORMULA.sub(r"\1", text)
