"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "reservation_series",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("recurrence", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservation_series")),
    )
    op.create_table(
        "resources",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("max_booking_minutes", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("photo_id", sa.Text(), nullable=True),
        sa.Column("buffer_minutes", sa.Integer(), server_default="0", nullable=False),
        sa.Column("max_advance_days", sa.Integer(), nullable=True),
        sa.Column("weekly_quota_minutes", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "buffer_minutes BETWEEN 0 AND 1440", name=op.f("ck_resources_buffer_minutes")
        ),
        sa.CheckConstraint(
            "description = btrim(description) AND char_length(description) BETWEEN 1 AND 2000",
            name=op.f("ck_resources_description"),
        ),
        sa.CheckConstraint(
            "max_advance_days BETWEEN 1 AND 3650", name=op.f("ck_resources_max_advance_days")
        ),
        sa.CheckConstraint(
            "max_booking_minutes BETWEEN 1 AND 527040",
            name=op.f("ck_resources_max_booking_minutes"),
        ),
        sa.CheckConstraint(
            "name = btrim(name) AND char_length(name) BETWEEN 1 AND 100",
            name=op.f("ck_resources_name"),
        ),
        sa.CheckConstraint(
            "type = btrim(type) AND char_length(type) BETWEEN 1 AND 50",
            name=op.f("ck_resources_type"),
        ),
        sa.CheckConstraint(
            "weekly_quota_minutes BETWEEN 1 AND 10080",
            name=op.f("ck_resources_weekly_quota_minutes"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_index(
        "uq_resources_name", "resources", [sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "settings",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(key = 'min_minutes' AND value ~ '^[1-9][0-9]{0,4}$')"
            " OR (key = 'allow_overlap_pending' AND value IN ('true', 'false'))"
            " OR key = 'time_zone'",
            name=op.f("ck_settings_known_key_and_valid_value"),
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_settings")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), server_default="member", nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "must_change_password", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), server_default="en", nullable=False),
        sa.Column(
            "email_notifications", sa.Boolean(), server_default=sa.text("true"), nullable=False
        ),
        sa.Column("calendar_feed_hash", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "email ~ '^[^@\\s]+@[^@\\s]+$' AND char_length(email) <= 254",
            name=op.f("ck_users_email"),
        ),
        sa.CheckConstraint("language IN ('en', 'ro')", name=op.f("ck_users_language")),
        sa.CheckConstraint("role IN ('member', 'admin')", name=op.f("ck_users_role")),
        sa.CheckConstraint(
            "display_name = btrim(display_name) AND char_length(display_name) BETWEEN 1 AND 100",
            name=op.f("ck_users_display_name"),
        ),
        sa.CheckConstraint(
            "username = btrim(username) AND char_length(username) BETWEEN 1 AND 100",
            name=op.f("ck_users_username"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("calendar_feed_hash", name=op.f("uq_users_calendar_feed_hash")),
    )
    op.create_index(
        "uq_users_username", "users", [sa.literal_column("lower(username)")], unique=True
    )
    op.create_table(
        "blackouts",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_by", sa.BigInteger(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "start_at >= '1970-01-01Z' AND end_at < '2200-01-01Z'",
            name=op.f("ck_blackouts_supported_years"),
        ),
        sa.CheckConstraint(
            "extract(second FROM start_at) = 0 AND extract(second FROM end_at) = 0",
            name=op.f("ck_blackouts_whole_minutes"),
        ),
        sa.CheckConstraint(
            "reason = btrim(reason) AND char_length(reason) BETWEEN 1 AND 200",
            name=op.f("ck_blackouts_reason"),
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_blackouts_end_after_start")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_blackouts_created_by")),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_blackouts_resource_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blackouts")),
    )
    op.create_index(
        op.f("ix_blackouts_resource_id_end_at"),
        "blackouts",
        ["resource_id", "end_at"],
        unique=False,
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("sender_id", sa.BigInteger(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint(
            "body = btrim(body) AND char_length(body) BETWEEN 1 AND 2000",
            name=op.f("ck_messages_body"),
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_messages_resource_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_resource_id_id"), "messages", ["resource_id", "id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.BigInteger(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("jsonb_typeof(params) = 'object'", name=op.f("ck_notifications_params")),
        sa.CheckConstraint(
            "type IN ('reservation_new', 'reservation_reviewed', 'message_new')",
            name=op.f("ck_notifications_type"),
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_notifications_resource_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "opening_periods",
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("opens_minute", sa.Integer(), nullable=False),
        sa.Column("closes_minute", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "0 <= opens_minute AND opens_minute < closes_minute AND closes_minute <= 1440",
            name=op.f("ck_opening_periods_within_one_day"),
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_opening_periods_weekday")),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_opening_periods_resource_id")
        ),
        sa.PrimaryKeyConstraint(
            "resource_id", "weekday", "opens_minute", name=op.f("pk_opening_periods")
        ),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("series_id", sa.BigInteger(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), server_default="pending", nullable=False),
        sa.Column("reviewed_by", sa.BigInteger(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("resource_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status = 'approved'"),
            using="gist",
            name="ex_reservations_approved_overlap",
        ),
        sa.CheckConstraint(
            "reject_reason IS NULL OR status = 'rejected'",
            name=op.f("ck_reservations_reason_only_if_rejected"),
        ),
        sa.CheckConstraint(
            "start_at >= '1970-01-01Z' AND end_at < '2200-01-01Z'",
            name=op.f("ck_reservations_supported_years"),
        ),
        sa.CheckConstraint(
            "status <> 'pending' OR (reviewed_by IS NULL AND reviewed_at IS NULL)",
            name=op.f("ck_reservations_pending_is_unreviewed"),
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'approved', 'rejected', 'cancelled')",
            name=op.f("ck_reservations_status"),
        ),
        sa.CheckConstraint(
            "description = btrim(description) AND char_length(description) BETWEEN 1 AND 500",
            name=op.f("ck_reservations_description"),
        ),
        sa.CheckConstraint(
            "extract(second FROM start_at) = 0 AND extract(second FROM end_at) = 0",
            name=op.f("ck_reservations_whole_minutes"),
        ),
        sa.CheckConstraint(
            "reject_reason = btrim(reject_reason) AND char_length(reject_reason) BETWEEN 1 AND 200",
            name=op.f("ck_reservations_reject_reason"),
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_reservations_end_after_start")),
        sa.CheckConstraint("version >= 1", name=op.f("ck_reservations_version")),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_reservations_resource_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["users.id"], name=op.f("fk_reservations_reviewed_by")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["reservation_series.id"], name=op.f("fk_reservations_series_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reservations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(
        "ix_reservations_duration",
        "reservations",
        [sa.literal_column("(end_at - start_at)")],
        unique=False,
    )
    op.create_index(
        "ix_reservations_pending",
        "reservations",
        ["resource_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_reservations_resource_id_duration",
        "reservations",
        ["resource_id", sa.literal_column("(end_at - start_at)")],
        unique=False,
    )
    op.create_index(
        op.f("ix_reservations_resource_id_start_at_id"),
        "reservations",
        ["resource_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reservations_series_id"),
        "reservations",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reservations_start_at_id"), "reservations", ["start_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_reservations_user_id_start_at_id"),
        "reservations",
        ["user_id", "start_at", "id"],
        unique=False,
    )
    op.create_table(
        "resource_admins",
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_resource_admins_resource_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_resource_admins_user_id")),
        sa.PrimaryKeyConstraint("resource_id", "user_id", name=op.f("pk_resource_admins")),
    )
    op.create_index(
        op.f("ix_resource_admins_user_id"), "resource_admins", ["user_id"], unique=False
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "reservation_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("reservation_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "type IN ('requested', 'edited', 'approved', 'rejected', 'cancelled')",
            name=op.f("ck_reservation_events_type"),
        ),
        sa.CheckConstraint(
            "reason = btrim(reason) AND char_length(reason) BETWEEN 1 AND 200",
            name=op.f("ck_reservation_events_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_reservation_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_reservation_events_reservation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservation_events")),
    )
    op.create_index(
        op.f("ix_reservation_events_reservation_id"),
        "reservation_events",
        ["reservation_id"],
        unique=False,
    )
    op.execute("""
        INSERT INTO settings (key, value)
        VALUES ('min_minutes', '15'), ('allow_overlap_pending', 'true'), ('time_zone', 'UTC')
    """)
    # A check constraint cannot read pg_timezone_names.
    op.execute("""
        CREATE FUNCTION check_time_zone_setting() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF NOT EXISTS (SELECT FROM pg_timezone_names WHERE name = NEW.value) THEN
                RAISE check_violation
                    USING MESSAGE = 'time_zone must be an IANA name, such as Europe/Bucharest';
            END IF;
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER settings_check_time_zone BEFORE INSERT OR UPDATE ON settings
        FOR EACH ROW WHEN (NEW.key = 'time_zone') EXECUTE FUNCTION check_time_zone_setting()
    """)
