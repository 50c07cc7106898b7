import pytest

from tests.support.api import get_field_codes, post_message
from tests.support.notifications import create_notification


@pytest.fixture
def mark_read(client, admin):
    return lambda **body: client.post("/notifications/read", json=body, headers=admin.headers)


async def test_thread_is_read_up_to_the_given_message(client, member, resource, mark_read):
    messages = [(await post_message(client, member, resource)).json() for _ in range(3)]

    response = await mark_read(threadId=resource.id, maxMessageId=messages[1]["id"])

    assert response.json() == {"unreadCount": 1}


async def test_reading_a_thread_leaves_the_resources_other_notifications(
    client, factory, admin, member, resource, mark_read
):
    await create_notification(factory, resource, admin)
    message = (await post_message(client, member, resource)).json()

    response = await mark_read(threadId=resource.id, maxMessageId=message["id"])

    assert response.json() == {"unreadCount": 1}


async def test_reading_a_thread_leaves_other_threads(client, factory, member, resource, mark_read):
    message = (await post_message(client, member, resource)).json()
    van = await factory.create_resource()

    response = await mark_read(threadId=van.id, maxMessageId=message["id"])

    assert response.json() == {"unreadCount": 1}


async def test_thread_without_a_message_id_is_refused(resource, mark_read):
    assert get_field_codes(await mark_read(threadId=resource.id)) == {"body": "invalid"}
