import asyncio
import gc

import pytest

from slotline.app import GC_ALLOCATION_THRESHOLD, create_app
from slotline.core.config import Settings
from slotline.migrations.upgrade import upgrade_database
from tests.support.application import create_client
from tests.support.clock import FakeClock
from tests.support.databases import DatabaseCache, create_temporary_database
from tests.support.factory import Factory, delete_all_rows
from tests.support.smtp import SmtpServer

DATABASE_CACHE = DatabaseCache()


def pytest_configure():
    """Collect garbage as rarely as a server does."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@pytest.fixture(autouse=True)
async def cancel_remaining_tasks():
    """Tests share one event loop, so a task that a failed test left could hold a row lock."""
    yield
    tasks = asyncio.all_tasks() - {asyncio.current_task()}
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)


@pytest.fixture(scope="session")
def database_url():
    """A migrated database for this test process."""
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="module")
async def database_cache():
    """Disconnects after each file, so that many workers stay within `max_connections`."""
    yield DATABASE_CACHE
    await DATABASE_CACHE.close_connections()


@pytest.fixture
async def database(database_cache, database_url):
    """Pools that the app does not use, with every table emptied."""
    database = database_cache.get_database(database_url)
    await delete_all_rows(database)
    return database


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
def app(settings, clock, database, database_cache):
    """A new application on the process's pools. Without its lifespan, it has no background task."""
    return create_app(settings, clock, database_cache.get_database)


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
