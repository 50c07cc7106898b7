"""A client that polls with the largest id it has seen must receive every row."""

import asyncio
import subprocess

import pytest

from slotline.core.schema_types import MAX_ID
from slotline.domains.context import WriteContext
from slotline.domains.messages.schemas import MessageCreate
from slotline.domains.messages.service import send_message
from tests.support.api import get_item_ids, post_message
from tests.support.notifications import create_notification, notify_owner
from tests.support.waiting import IS_BLOCKED, count_connections, wait_until


async def start_and_wait_until_done_or_blocked(factory, coroutine):
    task = asyncio.create_task(coroutine)

    async def is_done_or_blocked():
        return task.done() or await count_connections(factory, IS_BLOCKED) > 0

    await wait_until(is_done_or_blocked)
    return task


async def poll_ids(client, user, path, seen_ids, **params):
    params["afterId"] = max(seen_ids, default=0)
    return get_item_ids(await client.get(path, params=params, headers=user.headers))


async def test_poll_skips_no_notification_when_the_earlier_write_commits_late(
    client, database, factory, resource, member
):
    async with database.begin() as slow_connection:
        await notify_owner(slow_connection, resource, member)
        later_write = await start_and_wait_until_done_or_blocked(
            factory, create_notification(factory, resource, member)
        )
        seen_ids = await poll_ids(client, member, "/notifications", [])
    await later_write

    seen_ids += await poll_ids(client, member, "/notifications", seen_ids)

    assert len(seen_ids) == 2


async def test_poll_skips_no_message_when_the_earlier_write_commits_late(
    client, database, factory, settings, clock, resource, member
):
    async with database.begin() as slow_connection:
        context = WriteContext(slow_connection, member, clock(), settings)
        await send_message(context, MessageCreate(resource_id=resource.id, body="First"))
        later_write = await start_and_wait_until_done_or_blocked(
            factory, post_message(client, member, resource)
        )
        seen_ids = await poll_ids(client, member, "/messages", [], resourceId=resource.id)
    await later_write

    seen_ids += await poll_ids(client, member, "/messages", seen_ids, resourceId=resource.id)

    assert len(seen_ids) == 2


async def test_open_transaction_does_not_block_notifications_of_another_user(
    database, factory, resource, member, other_member
):
    await factory.execute("ALTER TABLE notifications ALTER id RESTART")

    async with database.begin() as slow_connection:
        await notify_owner(slow_connection, resource, member)
        other_write = await start_and_wait_until_done_or_blocked(
            factory, create_notification(factory, resource, other_member)
        )

        assert other_write.done()


async def test_ids_are_exact_in_javascript(factory, resource, member):
    assert await create_notification(factory, resource, member) <= MAX_ID


@pytest.mark.parametrize("path", ["/notifications", "/messages"])
async def test_poll_receives_rows_created_after_a_restore(
    client, database_url, tmp_path, resource, admin, member, path
):
    backup = tmp_path / "backup.dump"
    await post_message(client, member, resource)
    subprocess.run(["pg_dump", "--format=custom", "--file", backup, database_url], check=True)
    for _ in range(3):
        await post_message(client, member, resource, "Lost with the restore")
    seen_ids = await poll_ids(client, admin, path, [], resourceId=resource.id)
    subprocess.run(["pg_restore", "--clean", "--dbname", database_url, backup], check=True)

    await post_message(client, member, resource, "After the restore")

    assert len(await poll_ids(client, admin, path, seen_ids, resourceId=resource.id)) == 1
