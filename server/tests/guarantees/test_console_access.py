"""The console's access table. A route that it does not name has the row OPERATORS_ONLY."""

import re

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from slotline.console.session import SESSION_COOKIE, create_form_token
from slotline.domains.photos.schemas import PhotoSize
from slotline.domains.photos.storage import write_photo
from slotline.models.groups import GroupRow
from slotline.models.metadata import metadata
from slotline.models.resources import ResourceRow
from tests.support.browser import Browser

# Each caller but the first has a console session, as a former operator would.
CALLER_VALUES = {
    "anonymous": None,
    "member": {},
    "administrator": {"role": "admin"},
    "deactivated": {"is_operator": True, "active": False},
    "one_time_password": {"is_operator": True, "must_change_password": True},
    "operator": {"is_operator": True},
}

# "open", or the page to which the caller is redirected.
# fmt: off
#                        anonymous  member     admin.     deactiv.   one-time    operator
PUBLIC =                ("open",    "open",    "open",    "open",    "open",     "open")
OWN_ACCOUNT =           ("sign-in", "sign-in", "sign-in", "sign-in", "open",     "open")
OPERATORS_ONLY =        ("sign-in", "sign-in", "sign-in", "sign-in", "password", "open")
# fmt: on
ACCESS_TABLE = {
    "show_sign_in": PUBLIC,
    "sign_in": PUBLIC,
    "sign_out": OWN_ACCOUNT,
    "set_language": OWN_ACCOUNT,
    "show_own_password": OWN_ACCOUNT,
    "change_own_password": OWN_ACCOUNT,
}


@pytest.fixture
def routes(app):
    console = next(route.app for route in app.routes if getattr(route, "name", "") == "console")
    return list(iter_route_contexts(console.routes))


@pytest.fixture
async def path_parameters(factory, settings, resource, member, admin, reservation):
    photo_id = await write_photo(settings.media_directory, dict.fromkeys(PhotoSize, b""))
    await factory.update_row(ResourceRow, resource.id, photo_id=photo_id)
    return {
        "resource_id": resource.id,
        "user_id": member.id,
        "reservation_id": reservation.id,
        "group_id": (await factory.insert_row(GroupRow, name="Lab")).id,
        "blackout_id": (await factory.create_blackout(resource, "14:00", "15:00")).id,
    }


@pytest.fixture
def call_route(client, path_parameters):
    async def call(route, **fields):
        [method] = route.methods
        path = re.sub(
            r"{(\w+)[^}]*}", lambda match: str(path_parameters.get(match[1], 1)), route.path
        )
        return await client.request(method, f"/console{path}", data=fields or None)

    return call


async def sign_in_as(client, factory, caller_name):
    if CALLER_VALUES[caller_name] is not None:
        user = await factory.create_user(**CALLER_VALUES[caller_name])
        client.headers.update(user.headers)
        await Browser(client).start_session(factory, user)


def get_expected_access(route, caller_name):
    return ACCESS_TABLE.get(route.name, OPERATORS_ONLY)[list(CALLER_VALUES).index(caller_name)]


def get_access(response):
    page_name = response.headers.get("location", "").partition("?")[0].rpartition("/console/")[2]
    return page_name if page_name in ("sign-in", "password") else "open"


async def dump_tables(factory):
    tables = metadata.sorted_tables
    return {table.name: (await factory.execute(select(table))).all() for table in tables}


def test_route_names_are_unique_and_include_the_table(routes):
    names = [route.name for route in routes]

    assert len(names) == len(set(names))
    assert ACCESS_TABLE.keys() <= set(names)


@pytest.mark.parametrize("caller_name", list(CALLER_VALUES)[:-1])
async def test_callers_are_refused_as_in_the_table(
    client, factory, settings, routes, call_route, caller_name
):
    await sign_in_as(client, factory, caller_name)
    token = create_form_token(client.cookies.get(SESSION_COOKIE, ""), settings)
    expected = {route.name: get_expected_access(route, caller_name) for route in routes}
    refused_routes = [route for route in routes if expected[route.name] != "open"]

    access = {
        route.name: get_access(await call_route(route, _token=token)) for route in refused_routes
    }

    assert access == {route.name: expected[route.name] for route in refused_routes}


@pytest.mark.parametrize("language", ["en", "ro"])
async def test_an_operator_opens_every_page(
    client, factory, routes, call_route, path_parameters, language
):
    await sign_in_as(client, factory, "operator")
    client.headers["Accept-Language"] = language
    pages = [
        route
        for route in routes
        if route.methods == {"GET"}
        and set(re.findall(r"{(\w+)", route.path)) <= path_parameters.keys()
    ]

    responses = {route.name: await call_route(route) for route in pages}

    assert {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code not in (200, 303) or get_access(response) != "open"
    } == {}


async def test_reading_changes_nothing(client, factory, routes, call_route):
    await sign_in_as(client, factory, "operator")
    initial_rows = await dump_tables(factory)

    for route in routes:
        if route.methods == {"GET"}:
            await call_route(route)

    assert await dump_tables(factory) == initial_rows


@pytest.mark.parametrize("token_cookie", [None, "the cookie of another session"])
async def test_every_write_requires_the_sessions_own_token(
    client, factory, settings, routes, call_route, token_cookie
):
    await sign_in_as(client, factory, "operator")
    token = create_form_token(token_cookie, settings) if token_cookie else ""
    writes = [route for route in routes if route.methods != {"GET"}]

    statuses = {route.name: (await call_route(route, _token=token)).status_code for route in writes}

    assert statuses == dict.fromkeys(statuses, 403)
