from datetime import timedelta

import pytest

from slotline.models.accounts import UserRow
from slotline.models.mail import OutboxRow
from tests.support.api import post_message
from tests.support.notifications import (
    build_draft,
    create_notification,
    list_recipient_ids,
    notify_owner,
    send_drafts,
)


async def notify_request(factory, resource):
    async with factory.database.begin() as connection:
        draft = build_draft(resource, "reservation_new", to_administrators=True)
        await send_drafts(connection, draft)


async def test_request_notifies_only_that_resources_administrators(
    factory, resource, admin, member
):
    second_admin = await factory.create_admin(resource)
    await factory.create_admin(await factory.create_resource())

    await notify_request(factory, resource)

    assert await list_recipient_ids(factory) == [admin.id, second_admin.id]


@pytest.mark.parametrize("change", [{"active": False}, {"role": "member"}])
async def test_request_skips_a_former_administrator(factory, resource, admin, change):
    await factory.update_row(UserRow, admin.id, **change)

    await notify_request(factory, resource)

    assert await list_recipient_ids(factory) == []


async def test_review_notifies_only_the_owner(factory, resource, admin, member, other_member):
    await create_notification(factory, resource, member)

    assert await list_recipient_ids(factory) == [member.id]


async def test_rollback_leaves_no_notification(database, factory, resource, member):
    async with database.begin() as connection:
        await notify_owner(connection, resource, member)
        await connection.rollback()

    assert await list_recipient_ids(factory) == []


@pytest.mark.parametrize(
    ("status", "is_notified"),
    [("pending", True), ("approved", True), ("rejected", False), ("cancelled", False)],
)
async def test_message_notifies_owners_of_pending_and_approved_reservations(
    client, factory, resource, member, other_member, status, is_notified
):
    await factory.create_reservation(resource, other_member, status=status)

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == ([other_member.id] if is_notified else [])


@pytest.mark.parametrize(
    ("time_since_end", "is_notified"),
    [(timedelta(days=90, minutes=-1), True), (timedelta(days=90, minutes=1), False)],
)
async def test_message_notifies_until_90_days_after_the_end(
    client, factory, clock, resource, member, other_member, time_since_end, is_notified
):
    end = clock() - time_since_end
    await factory.create_reservation(resource, other_member, end - timedelta(days=30), end)

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == ([other_member.id] if is_notified else [])


async def test_message_notifies_an_administrator_without_reservations(
    client, factory, resource, admin, member
):
    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == [admin.id]


async def test_message_notifies_each_recipient_once(client, factory, resource, admin, member):
    await factory.create_reservation(resource, admin, "10:00", "11:00")
    await factory.create_reservation(resource, admin, "12:00", "13:00")

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == [admin.id]


async def test_message_skips_its_sender(client, factory, resource, admin):
    await factory.create_reservation(resource, admin)

    await post_message(client, admin, resource)

    assert await list_recipient_ids(factory) == []


async def test_message_skips_inactive_users(client, factory, resource, member):
    await factory.create_reservation(resource, await factory.create_user(active=False))

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == []


async def test_message_skips_users_of_other_resources(client, factory, resource, member):
    other_resource = await factory.create_resource()
    await factory.create_reservation(other_resource, await factory.create_admin(other_resource))

    await post_message(client, member, resource)

    assert await list_recipient_ids(factory) == []


async def test_user_who_is_named_and_an_administrator_gets_one_copy(factory, resource, admin):
    draft = build_draft(resource, recipient_ids=[admin.id], to_administrators=True)

    async with factory.database.begin() as connection:
        await send_drafts(connection, draft)

    assert await list_recipient_ids(factory) == [admin.id]


async def test_actors_own_copy_is_not_mailed(factory, resource):
    actor = await factory.create_user(email="actor@example.test")
    draft = build_draft(resource, recipient_ids=[actor.id])

    async with factory.database.begin() as connection:
        await send_drafts(connection, draft, mail_enabled=True, actor_id=actor.id)

    assert await factory.count_rows(OutboxRow) == 0
