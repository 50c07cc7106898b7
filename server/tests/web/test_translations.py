import re
from string import Formatter

import pytest

from slotline.web.packages import get_package_directories
from slotline.web.translations import get_translator


def get_placeholders(message):
    text = message["other"] if isinstance(message, dict) else message
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def test_both_languages_have_the_same_keys_and_placeholders():
    english, romanian = (
        {key: get_placeholders(text) for key, text in get_translator(language).messages.items()}
        for language in ("en", "ro")
    )

    assert romanian == english


def test_every_literal_key_in_a_template_exists():
    keys = {
        key
        for directory in get_package_directories("templates").values()
        for path in directory.rglob("*.html")
        for key in re.findall(r"""\bt\(["']([\w.]+)["'][,)]""", path.read_text("utf-8"))
    }

    assert keys - get_translator("en").messages.keys() == set()


def test_romanian_has_no_cedilla():
    assert re.findall("[şţŞŢ]", str(get_translator("ro").messages)) == []


@pytest.mark.parametrize(("count", "expected"), [(1, "1 zi"), (15, "15 zile"), (20, "20 de zile")])
def test_romanian_has_three_plural_forms(count, expected):
    assert get_translator("ro")("units.days", count=count) == expected
