"""The operator may edit tables directly, so the database itself refuses invalid data."""

import pytest
from sqlalchemy.exc import IntegrityError

INVALID_STATEMENTS = {
    "uq_users_username": """
        INSERT INTO users (username, display_name, password_hash) VALUES ('MEMBER1', 'M', 'x')
    """,
    "ck_users_username": "UPDATE users SET username = username || ' '",
    "ck_users_role": "UPDATE users SET role = 'owner'",
    "ck_users_email": r"UPDATE users SET email = E'a@example.test\nBcc: b'",
    "uq_resources_name": """
        INSERT INTO resources (name, type, max_booking_minutes) VALUES ('BOARDROOM', 'room', 60)
    """,
    "ck_resources_max_booking_minutes": "UPDATE resources SET max_booking_minutes = 0",
    "ck_resources_buffer_minutes": "UPDATE resources SET buffer_minutes = -1",
    "ck_opening_periods_within_one_day": """
        INSERT INTO opening_periods SELECT id, 1, 600, 480 FROM resources
    """,
    "ck_opening_periods_weekday": "INSERT INTO opening_periods SELECT id, 0, 0, 60 FROM resources",
    "fk_reservations_resource_id": "DELETE FROM resources",
    "ex_reservations_approved_overlap": "UPDATE reservations SET status = 'approved'",
    "ck_reservations_end_after_start": "UPDATE reservations SET end_at = start_at",
    "ck_reservations_whole_minutes": "UPDATE reservations SET end_at = end_at + interval '1 s'",
    "ck_reservations_supported_years": "UPDATE reservations SET end_at = 'infinity'",
    "ck_reservations_status": "UPDATE reservations SET status = 'done'",
    "ck_reservations_description": "UPDATE reservations SET description = repeat('x', 501)",
    "ck_reservations_reason_only_if_rejected": "UPDATE reservations SET reject_reason = 'No'",
    "ck_reservations_pending_is_unreviewed": "UPDATE reservations SET reviewed_at = now()",
}


@pytest.mark.parametrize("constraint", INVALID_STATEMENTS)
async def test_constraint_refuses_invalid_data(factory, member, resource, constraint):
    await factory.create_reservation(resource, member, "10:00", "11:00")
    await factory.create_reservation(resource, member, "10:30", "11:30")

    with pytest.raises(IntegrityError, match=constraint):
        await factory.execute(INVALID_STATEMENTS[constraint])


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("min_minutes", "0"),
        ("min_minutes", "ten"),
        ("allow_overlap_pending", "maybe"),
        ("time_zone", "Europe/Atlantis"),
        ("minimum_minutes", "15"),
    ],
)
async def test_invalid_setting_is_refused(factory, key, value):
    with pytest.raises(IntegrityError):
        await factory.execute("INSERT INTO settings VALUES (:key, :value)", key=key, value=value)
