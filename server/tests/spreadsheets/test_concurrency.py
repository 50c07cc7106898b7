import asyncio

import pytest
from sqlalchemy import select

from slotline.domains.accounts.queries import lock_users
from slotline.domains.context import OperatorContext
from slotline.domains.schedules.policies import lock_resources
from slotline.domains.spreadsheets.problems import InvalidFileError
from slotline.domains.spreadsheets.progress import ignore_progress
from slotline.domains.spreadsheets.reservations.saving import apply_reservation_import
from slotline.domains.spreadsheets.resources.saving import apply_resource_import
from slotline.domains.spreadsheets.users.saving import apply_user_import
from slotline.models.accounts import UserRow
from slotline.models.reservations import ReservationRow
from slotline.models.resources import ResourceRow
from tests.support.accounts import run_as_operator
from tests.support.import_files import plan_csv
from tests.support.statements import StatementCounter
from tests.support.waiting import IS_BLOCKED, wait_for_connections
from tests.support.waitlist import create_waitlist_entry

PENDING_CSV = "resource,owner,start,end,status\nBoardroom,member1,2027-02-02 10:00,11:00,pending\n"
APPROVED_CSV = PENDING_CSV.replace("pending", "approved")


@pytest.fixture
def create_context(clock, settings):
    return lambda transaction: OperatorContext(transaction, clock(), settings)


@pytest.fixture
def apply_users(database, create_context):
    async def apply_plan(plan):
        async with database.begin() as transaction:
            await apply_user_import(create_context(transaction), plan, credentials=[])

    return apply_plan


@pytest.fixture
def apply_reservations(database, create_context, resource, member):
    async def apply_plan(plan):
        async with database.begin() as transaction:
            await apply_reservation_import(create_context(transaction), plan, ignore_progress)

    return apply_plan


async def list_unlocked_ids(transaction, model):
    statement = select(model.id).with_for_update(key_share=True, skip_locked=True)
    return set(await transaction.scalars(statement))


async def test_user_import_locks_no_user_while_it_waits_for_a_resource(
    database, factory, apply_users, member, other_member, resource
):
    await factory.create_reservation(resource, other_member)
    plan = await plan_csv(database, "users", "username,active\nmember1,no\nmember2,no\n")

    async with database.begin() as transaction:
        await lock_resources(transaction, [resource.id])
        importing = asyncio.create_task(apply_users(plan))
        await wait_for_connections(factory, IS_BLOCKED, 1)
        unlocked_ids = await list_unlocked_ids(transaction, UserRow)
    await importing

    assert unlocked_ids == {member.id, other_member.id}


async def test_resource_import_locks_its_recipients_in_id_order(
    database, factory, resource, member, other_member, reservation
):
    van = await factory.create_resource(name="Van", active=False)
    await create_waitlist_entry(factory, van, other_member)
    plan = await plan_csv(database, "resources", "name,active\nVan,yes\nBoardroom,no\n")

    async with database.begin() as transaction:
        await lock_users(transaction, [member.id])
        importing = asyncio.create_task(run_as_operator(factory, apply_resource_import, plan))
        await wait_for_connections(factory, IS_BLOCKED, 1)
        unlocked_ids = await list_unlocked_ids(transaction, UserRow)
    await importing

    assert unlocked_ids == {member.id, other_member.id}


async def test_deactivating_more_users_takes_no_more_statements(
    database, factory, apply_users, resource
):
    counter, statement_counts = StatementCounter(database), []
    for user_count in (1, 5):
        users = [await factory.create_user() for _ in range(user_count)]
        for user in users:
            await factory.create_reservation(resource, user)
        rows = "".join(f"{user.username},Leaver,no\n" for user in users)
        plan = await plan_csv(database, "users", "username,name,active\n" + rows)
        counter.take_count()
        await apply_users(plan)
        statement_counts.append(counter.take_count())

    assert statement_counts[0] == statement_counts[1]


async def test_user_created_after_the_plan_refuses_the_import(database, factory, apply_users):
    plan = await plan_csv(database, "users", "username,name\nana,Ana\n")
    await factory.create_user(username="ana")

    with pytest.raises(InvalidFileError, match="changed the same data"):
        await apply_users(plan)


async def test_reservation_import_locks_no_resource(database, create_context, resource, member):
    plan = await plan_csv(database, "reservations", APPROVED_CSV)

    async with database.begin() as importing, database.begin() as booking:
        await apply_reservation_import(create_context(importing), plan, ignore_progress)

        assert await list_unlocked_ids(booking, ResourceRow) == {resource.id}


async def test_simultaneous_imports_of_one_file_add_it_once(database, factory, apply_reservations):
    plans = [await plan_csv(database, "reservations", PENDING_CSV) for _ in range(2)]

    await asyncio.gather(*map(apply_reservations, plans))

    assert await factory.count_rows(ReservationRow) == 1


async def test_approval_after_the_plan_refuses_the_import(
    database, factory, apply_reservations, resource, other_member
):
    plan = await plan_csv(database, "reservations", APPROVED_CSV)
    await factory.create_reservation(resource, other_member, status="approved")

    with pytest.raises(InvalidFileError, match="overlaps the approved reservation"):
        await apply_reservations(plan)
