import pytest
from sqlalchemy import Text, literal, select

from slotline.core.text_search import filter_by_search


async def check_match(factory, search, text):
    statement = select(filter_by_search(search, [literal(text, Text)]))
    return (await factory.execute(statement)).scalar_one()


@pytest.mark.parametrize(
    ("search", "text"),
    [
        ("sedinte", "Sala de Ședințe"),
        ("şedinţe", "Sala de Ședințe"),
        ("ȘEDINȚE sala", "Sala de Sedinte"),
        ("sedinte", "S\u0326edint\u0326e"),
        ("зал", "Большой ЗАЛ"),
        ("회의", "큰 회의실"),
        ("c++ (a|b) [1] \\d", "C++ (a|b) [1] \\d"),
        ("***=x", "***=x"),
    ],
)
async def test_a_search_matches(factory, search, text):
    assert await check_match(factory, search, text)


@pytest.mark.parametrize("search", [".", "%", "_", "r.*m", "^room", "\\w", "room hall"])
async def test_a_search_has_no_wildcards_and_needs_every_word(factory, search):
    assert not await check_match(factory, search, "Room")
