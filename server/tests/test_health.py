from tests.support.application import create_client, open_app
from tests.support.databases import (
    SERVER_URL,
    create_temporary_database,
    replace_database_name,
)


async def request_readiness(settings, database_url):
    settings = settings.model_copy(update={"database_url": database_url})
    async with open_app(settings) as app, create_client(app) as client:
        return await client.get("/health/ready")


async def test_health_identifies_the_server(client):
    response = await client.get("/health")

    assert response.json() == {"service": "slotline", "version": "1.1.0", "apiVersion": 1}


async def test_ready_returns_200_when_migrated(client):
    assert (await client.get("/health/ready")).status_code == 200


async def test_ready_returns_503_when_not_migrated(settings):
    with create_temporary_database() as url:
        response = await request_readiness(settings, url)

    assert response.status_code == 503


async def test_ready_returns_503_with_retry_after_when_database_is_unreachable(settings):
    url = replace_database_name(SERVER_URL, "slotline_test_missing")

    response = await request_readiness(settings, url)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
    assert response.headers["Retry-After"] == "5"
