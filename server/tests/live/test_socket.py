import asyncio
import json
from types import SimpleNamespace

import httpx
import pytest
from websockets.asyncio.client import connect

from slotline.api.live.hub import MAX_SOCKETS_PER_USER
from slotline.domains.resources.operator_rules import set_rules
from slotline.domains.resources.operator_schemas import RuleChanges
from tests.support.accounts import run_as_operator
from tests.support.api import post_action, post_message, post_reservation
from tests.support.blackouts import post_blackout
from tests.support.notifications import create_notification, notify_owner
from tests.support.outage import take_database_offline
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


async def receive_event(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_event_type(websocket):
    return (await receive_event(websocket))["type"]


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def test_message_reaches_sockets_on_every_server(
    client, servers, open_socket, resource, member, other_member
):
    websockets = [await open_socket(other_member.token, server) for server in servers]

    message = (await post_message(client, member, resource)).json()

    expected = {"type": "message_new", "resourceId": resource.id, "messageId": message["id"]}
    assert [await receive_event(websocket) for websocket in websockets] == [expected, expected]


async def test_notification_reaches_its_recipient(factory, open_socket, resource, member):
    websocket = await open_socket(member.token)

    await create_notification(factory, resource, member)

    assert await receive_event(websocket) == {"type": "notification_new", "threadId": None}


async def test_notification_of_a_message_names_its_thread(
    client, open_socket, resource, member, admin
):
    websocket = await open_socket(admin.token)

    await post_message(client, member, resource)

    await receive_event(websocket)
    assert await receive_event(websocket) == {"type": "notification_new", "threadId": resource.id}


async def test_blackout_reaches_every_user(client, open_socket, resource, member, admin):
    websocket = await open_socket(member.token)

    await post_blackout(client, admin, resource)

    assert await receive_event(websocket) == {"type": "resource_changed", "resourceId": resource.id}


async def test_rule_change_reaches_every_user(factory, open_socket, resource, member):
    websocket = await open_socket(member.token)

    await run_as_operator(factory, set_rules, resource.id, RuleChanges(buffer_minutes=5))

    assert await receive_event(websocket) == {"type": "resource_changed", "resourceId": resource.id}


async def test_cancellation_tells_administrators_that_the_request_is_read(
    client, open_socket, resource, member, admin
):
    request = SimpleNamespace(**(await post_reservation(client, member, resource)).json())
    websocket = await open_socket(admin.token)

    await post_action(client, member, request, "cancel")

    assert "notifications_read" in [await receive_event_type(websocket) for _ in range(2)]


async def test_notification_does_not_reach_another_user(
    client, factory, open_socket, resource, member, other_member
):
    websocket = await open_socket(other_member.token)

    await create_notification(factory, resource, member)
    await post_message(client, member, resource)

    assert await receive_event_type(websocket) == "message_new"


async def test_rolled_back_write_sends_no_event(client, database, open_socket, resource, member):
    websocket = await open_socket(member.token)

    async with database.begin() as connection:
        await notify_owner(connection, resource, member)
        await connection.rollback()
    await post_message(client, member, resource)

    assert await receive_event_type(websocket) == "message_new"


async def test_frames_from_the_client_are_ignored(client, open_socket, resource, member):
    websocket = await open_socket(member.token)

    await websocket.send("text")
    await websocket.send(b"bytes")
    await post_message(client, member, resource)

    assert await receive_event_type(websocket) == "message_new"


@pytest.mark.parametrize("token", ["", "forged"])
async def test_invalid_token_closes_with_4401(open_socket, token):
    assert await wait_for_close_code(await open_socket(token)) == 4401


async def test_one_time_password_closes_with_4403(factory, open_socket):
    user = await factory.create_user(must_change_password=True)

    assert await wait_for_close_code(await open_socket(user.token)) == 4403


async def test_socket_over_the_limit_closes_with_4429(open_socket, member):
    for _ in range(MAX_SOCKETS_PER_USER):
        await open_socket(member.token)

    assert await wait_for_close_code(await open_socket(member.token)) == 4429


async def test_closed_socket_is_unsubscribed(servers, open_socket, member):
    hub = servers[0].app.state.socket_hub
    websocket = await open_socket(member.token)
    assert hub.count_user_sockets(member.id) == 1

    await websocket.close()

    await wait_until(lambda: hub.count_user_sockets(member.id) == 0)


@pytest.mark.parametrize("statement", ["DELETE FROM sessions", "UPDATE users SET active = false"])
async def test_session_ended_by_sql_closes_with_4401(factory, open_socket, member, statement):
    websocket = await open_socket(member.token)

    await factory.execute(statement)

    assert await wait_for_close_code(websocket) == 4401


async def test_expiry_closes_with_4401(clock, open_socket, member):
    websocket = await open_socket(member.token)

    clock.advance(days=31)

    assert await wait_for_close_code(websocket) == 4401


async def test_logout_closes_only_that_sessions_socket(
    client, factory, open_socket, resource, member
):
    signed_out = await open_socket(member.token)
    other_device = await open_socket(await factory.create_token(member))

    await client.post("/logout", headers=member.headers)

    assert await wait_for_close_code(signed_out) == 4401
    await create_notification(factory, resource, member)
    assert await receive_event_type(other_device) == "notification_new"


async def test_more_sockets_than_pooled_connections_leave_requests_working(
    settings, servers, factory, open_socket, member
):
    for _ in range(settings.database_pool_size + 1):
        await open_socket((await factory.create_user()).token)

    async with httpx.AsyncClient(trust_env=False, headers=member.headers) as client:
        response = await client.get(f"http://{servers[0].address}/notifications")

    assert response.status_code == 200


async def test_open_socket_gets_resync_and_later_events_after_a_database_outage(
    factory, open_socket, database_url, caplog, resource, member
):
    websocket = await open_socket(member.token)

    with take_database_offline(database_url):
        await wait_until(lambda: "not currently accepting connections" in caplog.text)

    assert await receive_event(websocket) == {"type": "resync"}
    await create_notification(factory, resource, member)
    assert await receive_event_type(websocket) == "notification_new"


async def test_new_socket_closes_with_1013_during_a_database_outage(
    open_socket, database_url, member
):
    with take_database_offline(database_url):
        assert await wait_for_close_code(await open_socket(member.token)) == 1013


@pytest.mark.parametrize("query", ["token=", "a=1&%74oken="])
async def test_token_is_not_logged(servers, caplog, member, query):
    async with connect(f"ws://{servers[0].address}/ws?{query}{member.token}", proxy=None):
        pass

    assert '"WebSocket /ws?[redacted]" [accepted]' in caplog.text
    assert member.token not in caplog.text


async def test_calendar_secret_is_not_logged(client, servers, caplog, member):
    path = (await client.post("/me/calendar-feed", headers=member.headers)).json()["feedPath"]

    async with httpx.AsyncClient(trust_env=False) as calendar_client:
        await calendar_client.get(f"http://{servers[0].address}{path}")

    assert '"GET /calendar/[redacted] HTTP/1.1" 200' in caplog.text
    assert path not in caplog.text
