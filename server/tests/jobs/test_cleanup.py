from datetime import timedelta

from sqlalchemy import select

from slotline.domains.context import AppContext
from slotline.jobs.cleanup import delete_expired_rows
from slotline.models.accounts import PasswordAttemptRow, SessionRow
from slotline.models.idempotency import IdempotencyKeyRow
from slotline.models.waitlist import WaitlistEntryRow
from tests.support.clock import parse_time
from tests.support.waitlist import create_waitlist_entry


async def test_only_expired_sessions_are_deleted(settings, clock, database, factory, member):
    clock.advance(days=settings.session_days)
    recent_user = await factory.create_user()

    await delete_expired_rows(AppContext(settings, clock, database))

    assert list((await factory.execute(select(SessionRow.user_id))).scalars()) == [recent_user.id]


async def test_only_week_old_idempotency_keys_are_deleted(
    settings, clock, database, factory, member
):
    for key, age_days in [("old", 7), ("recent", 6)]:
        await factory.insert_row(
            IdempotencyKeyRow,
            user_id=member.id,
            key=key,
            request_hash=b"",
            response_json="{}",
            created_at=clock() - timedelta(days=age_days),
        )

    await delete_expired_rows(AppContext(settings, clock, database))

    assert list((await factory.execute(select(IdempotencyKeyRow.key))).scalars()) == ["recent"]


async def test_only_expired_password_attempts_are_deleted(settings, clock, database, factory):
    for address, remaining_minutes in [("192.0.2.1", 0), ("192.0.2.2", 1)]:
        await factory.insert_row(
            PasswordAttemptRow,
            username_hash=b"",
            client_address=address,
            attempt_count=1,
            expires_at=clock() + timedelta(minutes=remaining_minutes),
        )

    await delete_expired_rows(AppContext(settings, clock, database))

    addresses = (await factory.execute(select(PasswordAttemptRow.client_address))).scalars()
    assert list(addresses) == ["192.0.2.2"]


async def test_only_ended_waitlist_entries_are_deleted(
    settings, clock, database, factory, resource, member
):
    await create_waitlist_entry(factory, resource, member, "09:00", "10:00")
    current = await create_waitlist_entry(factory, resource, member, "09:00", "11:00")
    clock.now = parse_time("10:00")

    await delete_expired_rows(AppContext(settings, clock, database))

    assert list((await factory.execute(select(WaitlistEntryRow.id))).scalars()) == [current.id]
