import pytest

from slotline.core.config import Settings
from slotline.core.database import Database
from slotline.migrations.upgrade import upgrade_database
from tests.support.application import create_client, open_app
from tests.support.clock import FakeClock
from tests.support.databases import create_temporary_database
from tests.support.factory import Factory, delete_all_rows
from tests.support.smtp import SmtpServer


@pytest.fixture(scope="session")
def database_url():
    """A migrated database for this test process."""
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def database(database_url):
    """A pool of the test's own, with every table emptied."""
    async with Database(database_url) as database:
        await delete_all_rows(database)
        yield database


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-" * 4,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def app(settings, clock, database):
    async with open_app(settings, clock) as app:
        yield app


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def smtp():
    async with SmtpServer() as server:
        yield server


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


@pytest.fixture
async def reservation(factory, resource, member):
    """The member's pending request for 10:00 to 11:00."""
    return await factory.create_reservation(resource, member)


@pytest.fixture
async def approved_reservation(factory, resource, member):
    """The member's approved reservation of 10:00 to 11:00."""
    return await factory.create_reservation(resource, member, status="approved")
