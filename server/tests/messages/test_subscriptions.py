import pytest

from tests.support.api import get_error, get_json, post_message
from tests.support.notifications import list_recipient_ids


@pytest.fixture
def set_subscription(client, resource):
    async def put_subscription(user, state, resource_id=resource.id):
        path = f"/resources/{resource_id}/subscription"
        return await client.put(path, json={"state": state}, headers=user.headers)

    return put_subscription


async def test_follower_without_a_reservation_is_notified(
    client, factory, resource, member, other_member, set_subscription
):
    await set_subscription(other_member, "following")

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == [other_member.id]


async def test_muted_administrator_is_not_notified(
    client, factory, resource, member, admin, set_subscription
):
    await set_subscription(admin, "muted")

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == []


async def test_default_restores_the_usual_recipients(
    client, factory, resource, member, admin, set_subscription
):
    await set_subscription(admin, "muted")
    await set_subscription(admin, "default")

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == [admin.id]


async def test_subscription_applies_to_one_thread(
    client, factory, member, other_member, set_subscription
):
    await set_subscription(other_member, "following")

    await post_message(client, member, await factory.create_resource())

    assert await list_recipient_ids(factory) == []


@pytest.mark.parametrize(
    ("states", "expected"),
    [
        ([], ("default", False)),
        (["following"], ("following", True)),
        (["following", "muted"], ("muted", False)),
    ],
)
async def test_page_reports_the_callers_subscription(
    client, resource, member, set_subscription, states, expected
):
    for state in states:
        await set_subscription(member, state)

    page = await get_json(client, member, "/messages", resourceId=resource.id)

    assert (page["subscription"], page["isRecipient"]) == expected


async def test_inactive_resource_returns_404(factory, member, set_subscription):
    resource = await factory.create_resource(active=False)

    assert get_error(await set_subscription(member, "following", resource.id)) == (404, "not_found")
