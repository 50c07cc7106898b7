"""An administrator's notification of a request is unread only while the request waits."""

from types import SimpleNamespace

import pytest

from tests.support.api import get_json, post_action, post_reservation, post_series


@pytest.fixture
async def colleague(factory, resource):
    """A second administrator of `resource`."""
    return await factory.create_admin(resource)


@pytest.fixture
def count_unread(client):
    async def get_unread_count(user):
        return (await get_json(client, user, "/notifications/unread-count"))["unreadCount"]

    return get_unread_count


@pytest.fixture
def request_reservation(client, resource):
    async def send_request(user):
        return SimpleNamespace(**(await post_reservation(client, user, resource)).json())

    return send_request


@pytest.mark.parametrize("action", ["approve", "reject", "cancel"])
async def test_settled_request_is_read_for_every_administrator(
    client, admin, colleague, member, request_reservation, count_unread, action
):
    request = await request_reservation(member)

    await post_action(client, member if action == "cancel" else admin, request, action)

    assert (await count_unread(admin), await count_unread(colleague)) == (0, 0)


async def test_other_requests_stay_unread(
    client, admin, member, other_member, request_reservation, count_unread
):
    request = await request_reservation(member)
    await request_reservation(other_member)

    await post_action(client, admin, request, "reject")

    assert await count_unread(admin) == 1


@pytest.mark.parametrize(("approved_count", "unread_count"), [(2, 1), (3, 0)])
async def test_series_is_read_when_no_occurrence_is_pending(
    client, admin, member, resource, count_unread, approved_count, unread_count
):
    occurrences = (await post_series(client, member, resource)).json()["items"]

    for occurrence in occurrences[:approved_count]:
        await post_action(client, admin, SimpleNamespace(**occurrence), "approve")

    assert await count_unread(admin) == unread_count


async def test_own_request_is_unread_only_for_the_other_administrators(
    admin, colleague, request_reservation, count_unread
):
    await request_reservation(admin)

    assert (await count_unread(admin), await count_unread(colleague)) == (0, 1)


async def test_own_review_leaves_nothing_unread(client, admin, request_reservation, count_unread):
    await post_action(client, admin, await request_reservation(admin), "approve")

    assert await count_unread(admin) == 0
