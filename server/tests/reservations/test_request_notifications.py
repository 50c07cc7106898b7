import pytest

from tests.support.api import get_json, post_reservation, post_series


async def get_unread_count(client, user):
    return (await get_json(client, user, "/notifications/unread-count"))["unreadCount"]


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_review_marks_the_request_read_for_other_administrators(
    client, factory, admin, member, resource, action
):
    colleague = await factory.create_admin(resource)
    request = (await post_reservation(client, member, resource)).json()

    await client.post(f"/reservations/{request['id']}/{action}", headers=admin.headers)

    assert await get_unread_count(client, colleague) == 0


async def test_owners_cancellation_marks_the_request_read(client, admin, member, resource):
    request = (await post_reservation(client, member, resource)).json()

    await client.post(f"/reservations/{request['id']}/cancel", headers=member.headers)

    assert await get_unread_count(client, admin) == 0


async def test_series_stays_unread_until_its_last_date_is_reviewed(client, admin, member, resource):
    unread_counts = []
    for item in (await post_series(client, member, resource)).json()["items"]:
        await client.post(f"/reservations/{item['id']}/approve", headers=admin.headers)
        unread_counts.append(await get_unread_count(client, admin))

    assert unread_counts == [1, 1, 0]


async def test_own_request_and_review_leave_nothing_unread(client, admin, resource):
    request = (await post_reservation(client, admin, resource)).json()
    unread_after_request = await get_unread_count(client, admin)

    await client.post(f"/reservations/{request['id']}/approve", headers=admin.headers)

    assert (unread_after_request, await get_unread_count(client, admin)) == (0, 0)
