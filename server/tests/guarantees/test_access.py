import asyncio
from types import SimpleNamespace

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from slotline.models.metadata import metadata
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceAdminRow
from tests.guarantees.access_table import (
    ACCESS_TABLE,
    APPROVED_ACCESS_TABLE,
    CALLERS,
    REJECTED_ACCESS_TABLE,
)
from tests.guarantees.scenario import (
    build_path_parameters,
    build_request_data,
    create_scenario,
    create_user,
)
from tests.support.clock import parse_time

ANONYMOUS = SimpleNamespace(username="nobody", token="", headers={}, feed_secret="unknown")
# The last two would be allowed everything, as both owner and administrator, but for their state.
USER_VALUES = {
    "member": {},
    "owner": {},
    "other_administrator": {"role": "admin"},
    "assigned_administrator": {"role": "admin"},
    "deactivated": {"role": "admin", "active": False},
    "one_time_password": {"role": "admin", "must_change_password": True},
}
OWNERS = ("owner", "deactivated", "one_time_password")
ADMINISTRATORS = ("assigned_administrator", "deactivated", "one_time_password")


def get_column(table, caller_name):
    return {name: statuses[CALLERS.index(caller_name)] for name, statuses in table.items()}


async def set_up_caller(factory, caller_name, reservation_status="pending"):
    """Return the caller and a scenario in which it has the role `caller_name`."""
    factory.clock.now = parse_time("09:50")
    if caller_name == "anonymous":
        caller = ANONYMOUS
    else:
        caller = await create_user(factory, **USER_VALUES[caller_name])
    if caller_name == "other_administrator":
        other_resource = await factory.create_resource()
        await factory.insert_row(ResourceAdminRow, resource_id=other_resource.id, user_id=caller.id)
    third_party = await factory.create_admin()
    scenario = await create_scenario(
        factory,
        owner=caller if caller_name in OWNERS else third_party,
        administrator=caller if caller_name in ADMINISTRATORS else third_party,
    )
    await factory.update_row(ReservationRow, scenario.reservation.id, status=reservation_status)
    return caller, scenario


async def get_socket_status(app, path, token):
    incoming = asyncio.Queue()
    incoming.put_nowait({"type": "websocket.connect"})
    incoming.put_nowait({"type": "websocket.disconnect", "code": 1000})
    outgoing = asyncio.Queue()
    scope = {
        "type": "websocket",
        "path": path,
        "query_string": f"token={token}".encode(),
        "headers": [],
    }
    await app(scope, incoming.get, outgoing.put)
    assert outgoing.get_nowait()["type"] == "websocket.accept"
    return 101 if outgoing.empty() else outgoing.get_nowait()["code"]


@pytest.fixture
def routes(app):
    return {route.name: route for route in iter_route_contexts(app.routes)}


@pytest.fixture
def get_status(app, client, routes):
    async def call_route(name, caller, scenario):
        route = routes[name]
        path = route.path.format(**build_path_parameters(scenario, caller))
        if not route.methods:
            return await get_socket_status(app, path, caller.token)
        [method] = route.methods
        query, body, files = build_request_data(name, scenario, caller)
        params = {key: value for key, value in (query or {}).items() if value is not None}
        response = await client.request(
            method, path, params=params, json=body, files=files, headers=caller.headers
        )
        return response.status_code

    return call_route


async def dump_tables(factory):
    tables = (table for table in metadata.sorted_tables if table.name != "password_attempts")
    return {table.name: (await factory.execute(select(table))).all() for table in tables}


def test_every_route_is_in_the_table(app):
    # test_console_access.py covers the console and its assets.
    route_names = [
        route.name
        for route in iter_route_contexts(app.routes)
        if not route.path.startswith(("/console", "/assets"))
    ]

    assert sorted(route_names) == sorted(ACCESS_TABLE)


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize(
    ("reservation_status", "table"),
    [
        ("pending", ACCESS_TABLE),
        ("rejected", REJECTED_ACCESS_TABLE),
        ("approved", APPROVED_ACCESS_TABLE),
    ],
    ids=["pending", "rejected", "approved"],
)
async def test_statuses_match_the_table(
    factory, routes, get_status, caller_name, reservation_status, table
):
    statuses = {}
    caller, scenario = await set_up_caller(factory, caller_name, reservation_status)
    for name in table:
        statuses[name] = await get_status(name, caller, scenario)
        if statuses[name] < 400 and routes[name].methods != {"GET"}:
            caller, scenario = await set_up_caller(factory, caller_name, reservation_status)

    assert statuses == get_column(table, caller_name)


@pytest.mark.parametrize("caller_name", CALLERS)
async def test_refused_requests_change_nothing(factory, get_status, caller_name):
    caller, scenario = await set_up_caller(factory, caller_name)
    initial_rows = await dump_tables(factory)

    for name, status in get_column(ACCESS_TABLE, caller_name).items():
        if status >= 400:
            await get_status(name, caller, scenario)

    assert await dump_tables(factory) == initial_rows
