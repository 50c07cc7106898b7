from datetime import timedelta

from sqlalchemy import select

from slotline.accounts.models import SessionRow
from slotline.context import AppContext
from slotline.idempotency.models import IdempotencyKeyRow
from slotline.jobs.cleanup import delete_expired_rows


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
