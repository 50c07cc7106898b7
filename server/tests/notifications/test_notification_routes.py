import pytest

from tests.support.api import get_item_ids
from tests.support.notifications import create_notification


@pytest.fixture
async def notification_ids(factory, resource, member):
    """The ids of three unread notifications of `member`, oldest first."""
    return [await create_notification(factory, resource, member) for _ in range(3)]


async def get_page(client, user, **params):
    return await client.get("/notifications", params=params, headers=user.headers)


async def mark_read(client, user, **body):
    return await client.post("/notifications/read", json=body, headers=user.headers)


async def list_unread_ids(client, user):
    items = (await get_page(client, user, afterId=0)).json()["items"]
    return [item["id"] for item in items if item["readAt"] is None]


async def test_rejection_carries_its_reason_and_times(client, factory, resource, member):
    notification_id = await create_notification(
        factory, resource, member, status="rejected", reason="Board meeting"
    )

    response = await get_page(client, member)

    assert response.json()["items"] == [
        {
            "id": notification_id,
            "userId": member.id,
            "type": "reservation_reviewed",
            "refId": 7,
            "resourceId": resource.id,
            "title": "Your reservation of Boardroom was rejected",
            "params": {
                "resourceName": "Boardroom",
                "actorDisplayName": "Andrei Admin",
                "ownerDisplayName": None,
                "start": "2027-02-02T10:00:00Z",
                "end": "2027-02-02T11:00:00Z",
                "status": "rejected",
                "reason": "Board meeting",
                "preview": None,
                "seriesId": None,
                "occurrenceCount": None,
            },
            "createdAt": "2027-02-01T08:00:00Z",
            "readAt": None,
        }
    ]


async def test_history_pages_newest_first(client, member, notification_ids):
    first = await get_page(client, member, limit=2)
    second = await get_page(client, member, limit=2, cursor=first.json()["nextCursor"])

    assert (get_item_ids(first), get_item_ids(second)) == (
        [notification_ids[2], notification_ids[1]],
        [notification_ids[0]],
    )


async def test_last_page_has_no_cursor(client, member, notification_ids):
    assert (await get_page(client, member, limit=3)).json()["nextCursor"] is None


async def test_poll_returns_later_ids_in_ascending_order(client, member, notification_ids):
    assert (
        get_item_ids(await get_page(client, member, afterId=notification_ids[0]))
        == notification_ids[1:]
    )


async def test_poll_continues_from_its_cursor(client, member, notification_ids):
    first = await get_page(client, member, afterId=0, limit=2)

    second = await get_page(client, member, afterId=0, cursor=first.json()["nextCursor"])

    assert get_item_ids(second) == [notification_ids[2]]


async def test_empty_poll_carries_the_unread_count(client, member, notification_ids):
    response = await get_page(client, member, afterId=notification_ids[-1])

    assert response.json() == {"items": [], "nextCursor": None, "unreadCount": 3}


async def test_other_users_notifications_are_not_listed(client, other_member, notification_ids):
    response = await get_page(client, other_member)

    assert response.json() == {"items": [], "nextCursor": None, "unreadCount": 0}


@pytest.mark.parametrize("params", [{"afterId": -1}, {"afterId": 2**63}, {"cursor": "forged"}])
async def test_invalid_position_returns_422(client, member, params):
    response = await get_page(client, member, **params)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(params))


async def test_unread_count_excludes_read_notifications(client, member, notification_ids):
    await mark_read(client, member, ids=[notification_ids[0]])

    response = await client.get("/notifications/unread-count", headers=member.headers)

    assert response.json() == {"unreadCount": 2}


async def test_read_by_ids_marks_only_those(client, member, notification_ids):
    await mark_read(client, member, ids=[notification_ids[1]])

    assert await list_unread_ids(client, member) == [notification_ids[0], notification_ids[2]]


async def test_read_returns_the_unread_count(client, member, notification_ids):
    response = await mark_read(client, member, ids=[notification_ids[1]])

    assert response.json() == {"unreadCount": 2}


async def test_read_by_max_id_leaves_newer_notifications_unread(client, member, notification_ids):
    await mark_read(client, member, maxId=notification_ids[1])

    assert await list_unread_ids(client, member) == [notification_ids[2]]


async def test_read_ignores_other_users_notifications(
    client, member, other_member, notification_ids
):
    await mark_read(client, other_member, ids=notification_ids)

    assert await list_unread_ids(client, member) == notification_ids


async def test_second_read_keeps_the_first_time(client, clock, member, notification_ids):
    await mark_read(client, member, maxId=notification_ids[-1])
    clock.advance(hours=1)

    await mark_read(client, member, maxId=notification_ids[-1])

    assert (await get_page(client, member)).json()["items"][0]["readAt"] == "2027-02-01T08:00:00Z"


@pytest.mark.parametrize("body", [{}, {"ids": [1], "maxId": 1}])
async def test_read_requires_exactly_one_selector(client, member, body):
    assert (await mark_read(client, member, **body)).status_code == 422
