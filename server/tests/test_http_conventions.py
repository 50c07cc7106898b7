import pytest

from slotline.openapi import render_openapi_document
from tests.support.api import get_error, get_field_codes
from tests.support.application import OPENAPI_PATH, create_client

JSON_HEADERS = {"Content-Type": "application/json"}


def test_openapi_file_is_current():
    committed = OPENAPI_PATH.read_text(encoding="utf-8")

    is_current = committed == render_openapi_document()

    assert is_current, "Run `poetry run python -m slotline.openapi openapi.json` in server/"


async def test_error_body_has_every_field(client):
    assert (await client.get("/missing")).json() == {
        "code": "not_found",
        "message": "Not found",
        "params": {},
        "fieldErrors": {},
    }


async def test_wrong_method_returns_405(client):
    assert get_error(await client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/health/", "/docs", "/redoc"])
async def test_server_has_no_redirects_or_pages(client, path):
    assert (await client.get(path)).status_code == 404


@pytest.mark.parametrize("path", ["/health", "/me", "/missing"])
async def test_response_is_not_cacheable(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_cross_origin_request_is_not_allowed(client):
    response = await client.get("/health", headers={"Origin": "https://example.test"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_missing_fields_are_reported_by_name(client):
    response = await client.post("/login", json={})

    assert get_field_codes(response) == {"username": "required", "password": "required"}


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff\xfe\xfd", b"[" * 5000])
async def test_malformed_body_returns_422(client, content):
    response = await client.post("/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_lone_surrogates_are_refused(client):
    content = rb'{"username": "\ud800", "password": "\ud800"}'

    response = await client.post("/login", content=content, headers=JSON_HEADERS)

    assert get_field_codes(response) == {"username": "invalid", "password": "invalid"}


async def test_lone_surrogate_in_a_time_is_refused(client, member):
    content = rb'{"start": "\ud800", "end": 1800000000}'

    response = await client.put(
        "/reservations/1", content=content, headers=JSON_HEADERS | member.headers
    )

    assert get_field_codes(response) == {"start": "invalid", "end": "invalid"}


async def test_unexpected_exception_returns_500_without_detail(app):
    @app.get("/failing")
    async def raise_error():
        raise RuntimeError("internal detail")

    async with create_client(app, raise_app_exceptions=False) as client:
        response = await client.get("/failing")

    assert (response.status_code, response.json()["message"]) == (500, "Internal server error")
