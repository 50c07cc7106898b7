import pytest

from tests.support.api import get_field_codes, post_message


@pytest.mark.parametrize("text", ["\u200b", "\ufeff \u2060", "\u3164\u2800", "\u00ad\n\x07"])
async def test_message_of_only_invisible_characters_is_refused(client, member, resource, text):
    response = await post_message(client, member, resource, text)

    assert get_field_codes(response) == {"body": "too_short"}


async def test_emoji_keeps_its_joiners(client, member, resource):
    emoji = "👩\u200d🔧"

    assert (await post_message(client, member, resource, emoji)).json()["body"] == emoji
