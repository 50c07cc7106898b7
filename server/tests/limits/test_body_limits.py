import asyncio
import json

import pytest

from slotline.models.messages import MAX_BODY_LENGTH
from slotline.web.body_limits import MAX_BODY_BYTES, MAX_JSON_DEPTH
from tests.support.api import get_error, get_field_params, post_message


async def post_content(client, user, content, path="/notifications/read"):
    headers = user.headers | {"Content-Type": "application/json"}
    return await client.post(path, content=content, headers=headers)


def build_nested_body(depth):
    return '{"maxId": 0, "extra": ' + "[" * (depth - 1) + "]" * (depth - 1) + "}"


async def test_body_at_the_limit_is_accepted(client, member):
    response = await post_content(client, member, '{"maxId": 0}'.ljust(MAX_BODY_BYTES))

    assert response.status_code == 200


async def test_larger_body_returns_413_with_the_limit(client, member):
    response = await post_content(client, member, '{"maxId": 0}'.ljust(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert response.json()["params"] == {"maxBytes": MAX_BODY_BYTES}


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data"])
async def test_endless_body_is_refused(client, content_type):
    async def generate_chunks():
        while True:
            yield b" " * 1024
            await asyncio.sleep(0)

    response = await client.post(
        "/login", content=generate_chunks(), headers={"Content-Type": content_type}
    )

    assert get_error(response) == (413, "body_too_large")


async def test_longest_escaped_message_is_accepted(client, member, resource):
    content = json.dumps({"resourceId": resource.id, "body": "🔑" * MAX_BODY_LENGTH})

    assert (await post_content(client, member, content, "/messages")).status_code == 201


async def test_nesting_at_the_limit_is_accepted(client, member):
    response = await post_content(client, member, build_nested_body(MAX_JSON_DEPTH))

    assert response.status_code == 200


@pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 30_000])
async def test_deeper_nesting_returns_422_with_the_limit(client, member, depth):
    response = await post_content(client, member, build_nested_body(depth))

    assert get_error(response) == (422, "validation_failed")
    assert get_field_params(response, "body") == {"maxDepth": MAX_JSON_DEPTH}


async def test_brackets_in_text_are_not_nesting(client, member, resource):
    assert (await post_message(client, member, resource, "[{" * 100)).status_code == 201
