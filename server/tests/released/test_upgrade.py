"""Data that release 1.0.0 stored opens whole.

The directory 1.0.0 has the rows and the photo files that it wrote, and in client.json a member's
token, her feed's path and the responses that it gave her. These files never change.
"""

import json
from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import make_url

from slotline.migrations.upgrade import build_alembic_config, upgrade_database
from tests.support.application import open_app
from tests.support.databases import create_temporary_database
from tests.support.factory import PASSWORD

RELEASE_DIRECTORY = Path(__file__).parent / "1.0.0"
RELEASED_REVISION = "0004"
CLIENT = json.loads((RELEASE_DIRECTORY / "client.json").read_text(encoding="utf-8"))
HEADERS = {"Authorization": f"Bearer {CLIENT['token']}"}


def load_tables(database_url):
    with psycopg.connect(database_url) as connection:
        names = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: [row for [row] in connection.execute(f"SELECT to_jsonb(t) FROM {name} t")]
            for [name] in names.fetchall()
            if name != "alembic_version"
        }


def select_known_fields(value, released_value):
    """Return `value` without the fields that were added since `released_value` was recorded."""
    if isinstance(released_value, dict):
        return {key: select_known_fields(value[key], item) for key, item in released_value.items()}
    if isinstance(released_value, list):
        return [select_known_fields(*pair) for pair in zip(value, released_value, strict=True)]
    return value


@pytest.fixture(scope="module")
def released_url():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), RELEASED_REVISION)
        with psycopg.connect(url) as connection:
            connection.execute((RELEASE_DIRECTORY / "rows.sql").read_text(encoding="utf-8"))
        yield url


@pytest.fixture(scope="module")
def database_url(released_url):
    """An upgraded copy of the released database."""
    with create_temporary_database(make_url(released_url).database) as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def app(settings, clock):
    changes = {"media_directory": RELEASE_DIRECTORY / "media", "smtp_host": "localhost"}
    async with open_app(settings.model_copy(update=changes), clock) as app:
        yield app


def test_every_row_keeps_its_values(released_url):
    released_tables = load_tables(released_url)

    with create_temporary_database(make_url(released_url).database) as url:
        upgrade_database(url)
        tables = load_tables(url)

    assert select_known_fields(tables, released_tables) == released_tables


@pytest.mark.parametrize(
    ("path", "released_body"), CLIENT["responses"].items(), ids=CLIENT["responses"]
)
async def test_released_token_gets_the_released_response(client, path, released_body):
    body = (await client.get(path, headers=HEADERS)).json()

    assert select_known_fields(body, released_body) == released_body


async def test_password_still_signs_in(client):
    response = await client.post("/login", json={"username": "mihai", "password": PASSWORD})

    assert response.status_code == 200


async def test_calendar_link_still_works(client):
    assert (await client.get(CLIENT["feedPath"])).text.count("BEGIN:VEVENT") == 6


@pytest.mark.parametrize("size", ["card", "detail"])
async def test_photo_is_served_unchanged(client, size):
    [path] = (RELEASE_DIRECTORY / "media").glob(f"*-{size}.jpg")

    response = await client.get(f"/resources/1/photo?size={size}", headers=HEADERS)

    assert response.content == path.read_bytes()


async def test_request_repeated_across_the_upgrade_returns_its_first_result(client):
    body = {
        "resourceId": 1,
        "start": "2027-03-04T09:00:00Z",
        "end": "2027-03-04T10:00:00Z",
        "description": "Ședință de buget",
    }

    response = await client.post(
        "/reservations", json=body, headers=HEADERS | {"Idempotency-Key": "key-04"}
    )

    assert (response.status_code, response.json()["id"]) == (201, 4)
