import asyncio
from unittest.mock import ANY

import pytest

from slotline.models.messages import MessageRow
from slotline.models.resources import ResourceRow
from tests.support.api import get_field_codes, get_item_ids, list_items, post_message
from tests.support.notifications import list_recipient_ids
from tests.support.statements import StatementCounter


@pytest.fixture
async def message_ids(client, resource, member):
    """The ids of three messages about `resource`, oldest first."""
    return [(await post_message(client, member, resource)).json()["id"] for _ in range(3)]


async def get_thread(client, user, resource, **params):
    params["resourceId"] = resource.id
    return await client.get("/messages", params=params, headers=user.headers)


async def test_send_returns_the_trimmed_message(client, resource, member):
    response = await post_message(client, member, resource, "  Key is at reception\n")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "resourceId": resource.id,
        "senderId": member.id,
        "body": "Key is at reception",
        "sentAt": "2027-02-01T08:00:00Z",
        "senderDisplayName": "Maria Member",
        "senderIsAdministrator": False,
    }


async def test_any_user_reads_the_thread(client, resource, member, other_member):
    sent = await post_message(client, member, resource)

    assert (await get_thread(client, other_member, resource)).json()["items"] == [sent.json()]


async def test_only_that_resources_administrator_is_marked(client, factory, resource, admin):
    await post_message(client, admin, resource)
    await post_message(
        client, await factory.create_admin(await factory.create_resource()), resource
    )

    items = (await get_thread(client, admin, resource, afterId=0)).json()["items"]

    assert [item["senderIsAdministrator"] for item in items] == [True, False]


async def test_thread_pages_from_newest_to_oldest(client, resource, member, message_ids):
    first = await get_thread(client, member, resource, limit=2)
    second = await get_thread(client, member, resource, cursor=first.json()["nextCursor"])

    assert (get_item_ids(first), get_item_ids(second)) == (
        [message_ids[2], message_ids[1]],
        [message_ids[0]],
    )


async def test_after_id_returns_later_messages_in_ascending_order(
    client, resource, member, message_ids
):
    assert (
        get_item_ids(await get_thread(client, member, resource, afterId=message_ids[0]))
        == message_ids[1:]
    )


async def test_thread_omits_messages_about_other_resources(client, factory, member, message_ids):
    assert get_item_ids(await get_thread(client, member, await factory.create_resource())) == []


async def test_thread_of_an_inactive_resource_returns_404(client, factory, resource, member):
    await factory.update_row(ResourceRow, resource.id, active=False)

    assert (await get_thread(client, member, resource)).status_code == 404


async def test_send_to_an_inactive_resource_returns_404(client, factory, resource, member):
    await factory.update_row(ResourceRow, resource.id, active=False)

    assert (await post_message(client, member, resource)).status_code == 404


async def test_body_length_counts_code_points(client, resource, admin, member):
    assert (await post_message(client, member, resource, "🔑" * 2000)).status_code == 201


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n ", "too_short"), ("x" * 2001, "too_long"), ("a\x00b", "invalid")],
    ids=["blank", "long", "nul"],
)
async def test_invalid_body_returns_422(client, resource, member, body, expected_code):
    response = await post_message(client, member, resource, body)

    assert get_field_codes(response) == {"body": expected_code}


async def test_notification_refers_to_the_message(client, resource, admin, member):
    message = (await post_message(client, member, resource)).json()

    [item] = await list_items(client, admin, "/notifications")

    assert (item["type"], item["refId"]) == ("message_new", message["id"])


async def test_preview_is_one_shortened_line(client, resource, admin, member):
    await post_message(client, member, resource, "Hello\n\n" + "x" * 200)

    [item] = await list_items(client, admin, "/notifications")

    assert item["params"]["preview"] == "Hello " + "x" * 133 + "…"


async def test_simultaneous_repeats_store_one_message_and_one_notification(
    client, factory, resource, admin, member
):
    first, second = await asyncio.gather(
        *(post_message(client, member, resource, key="a") for _ in range(2))
    )

    assert (first.status_code, second.status_code, first.json()) == (201, 201, second.json())
    assert await factory.count_rows(MessageRow) == 1
    assert await list_recipient_ids(factory) == [admin.id]


async def test_key_reused_with_another_body_returns_422(client, resource, member):
    await post_message(client, member, resource, "First", key="a")

    response = await post_message(client, member, resource, "Second", key="a")

    assert get_field_codes(response) == {"Idempotency-Key": "idempotency_key_reused"}


async def test_statement_count_is_the_same_for_1_and_200_recipients(
    app, client, factory, resource, admin, member
):
    counter = StatementCounter(app.state.context.database)
    await post_message(client, member, resource)
    count_for_one_recipient = counter.take_count()
    for _ in range(199):
        await factory.create_admin(resource)
    counter.take_count()

    await post_message(client, member, resource)

    assert len(await list_recipient_ids(factory)) == 1 + 200
    assert counter.take_count() == count_for_one_recipient
