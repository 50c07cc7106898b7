import httpx
import pytest

from slotline.app import create_app
from slotline.config import Settings
from slotline.database import Database
from slotline.migrations.upgrade import upgrade_database
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tests.support.factory import Factory, delete_all_rows


@pytest.fixture(scope="session")
def database_url():
    """A migrated database for this test process."""
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def database(database_url):
    """A pool of the test's own, with every table emptied."""
    database = Database(database_url)
    await delete_all_rows(database)
    yield database
    await database.close()


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, secret_key="test-secret-key-" * 4)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def app(settings, clock, database):
    """The application. Its lifespan is not run, so it starts no background task."""
    app = create_app(settings, clock)
    yield app
    await app.state.context.database.close()


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://slotline.test") as client:
        yield client


@pytest.fixture
def factory(database, settings, clock):
    return Factory(database, settings, clock)


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(name="Boardroom", max_booking_minutes=120)


@pytest.fixture
async def member(factory):
    return await factory.create_user(username="member1", display_name="Maria Member")


@pytest.fixture
async def other_member(factory):
    return await factory.create_user(username="member2", display_name="Oana Other")


@pytest.fixture
async def admin(factory, resource):
    """The administrator of `resource`."""
    return await factory.create_admin(resource, username="admin1", display_name="Andrei Admin")
