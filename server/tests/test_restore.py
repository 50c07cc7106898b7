"""The documented restore: pg_restore, then `slotline db upgrade`."""

import asyncio
import subprocess

import pytest

from slotline.core.database import Database
from slotline.migrations.upgrade import upgrade_database
from slotline.models.reservations import ReservationRow
from tests.support.databases import create_temporary_database
from tests.support.factory import Factory


@pytest.fixture(scope="module")
def database_url():
    """A database of this module's own, because a restore moves its sequences."""
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture
async def backup(database_url, tmp_path, reservation):
    await asyncio.to_thread(upgrade_database, database_url)
    path = tmp_path / "slotline.dump"
    subprocess.run(["pg_dump", "--format=custom", "--file", path, database_url], check=True)
    return path


@pytest.fixture
def restored_url(backup):
    with create_temporary_database() as url:
        subprocess.run(["pg_restore", "--no-owner", "--dbname", url, backup], check=True)
        yield url


@pytest.fixture
async def restored_factory(restored_url, settings, clock):
    async with Database(restored_url) as database:
        yield Factory(database, settings, clock)


async def create_row_ids(factory):
    resource, user = await factory.create_resource(name="New"), await factory.create_user()
    reservation = await factory.create_reservation(resource, user)
    return [resource.id, user.id, reservation.id, (await factory.create_blackout(resource)).id]


async def test_no_id_issued_since_the_backup_is_issued_again(
    factory, restored_url, restored_factory
):
    lost_ids = await create_row_ids(factory)

    await asyncio.to_thread(upgrade_database, restored_url)

    new_ids = await create_row_ids(restored_factory)
    assert [new > lost for new, lost in zip(new_ids, lost_ids, strict=True)] == [True] * 4


async def test_no_version_issued_since_the_backup_is_issued_again(
    restored_url, restored_factory, reservation
):
    await asyncio.to_thread(upgrade_database, restored_url)

    assert (await restored_factory.load_row(ReservationRow, reservation.id)).version > 1_000_000


async def test_upgrade_without_a_restore_keeps_the_ids_consecutive(backup, database_url, factory):
    first = await factory.create_resource()

    await asyncio.to_thread(upgrade_database, database_url)

    assert (await factory.create_resource()).id == first.id + 1
