"""Add resource rules, the waitlist, subscriptions and favorites"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

_RESOURCE_CONSTRAINTS = {
    "location": "location = btrim(location) AND char_length(location) BETWEEN 1 AND 100",
    "capacity": "capacity BETWEEN 1 AND 100000",
    "icon": (
        "icon IN ('door-open', 'account-group-outline', 'phone-outline', 'desk',"
        " 'book-open-variant', 'microphone-outline', 'school-outline', 'car-outline',"
        " 'van-utility', 'truck-outline', 'bike', 'parking', 'projector',"
        " 'camera-outline', 'video-outline', 'laptop', 'monitor', 'printer-3d',"
        " 'microscope', 'flask-outline', 'tools', 'basketball', 'cube-outline')"
    ),
    "approval": "approval IN ('manual', 'automatic')",
    "check_in_minutes": "check_in_minutes BETWEEN 1 AND 1440",
}
_NOTIFICATION_TYPE_CONDITION = (
    "type IN ('reservation_new', 'reservation_assigned', 'reservation_reviewed',"
    " 'reservation_released', 'reservation_no_show', 'resource_closed', 'slot_available',"
    " 'message_new')"
)
_SETTING_CONDITION = (
    "(key = 'min_minutes' AND value ~ '^[1-9][0-9]{0,4}$')"
    " OR (key = 'allow_overlap_pending' AND value IN ('true', 'false'))"
    " OR (key = 'help_contact' AND char_length(value) BETWEEN 1 AND 200)"
    r" OR (key = 'app_download_url' AND value ~ '^https://\S+$')"
    " OR key = 'time_zone'"
)


def upgrade() -> None:
    # Alphabetical in any language, with numbers compared by value.
    op.execute("CREATE COLLATION name_order (provider = icu, locale = 'und-u-kn-true')")
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_favorites_resource_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("user_id", "resource_id", name=op.f("pk_favorites")),
    )
    op.create_table(
        "resource_groups",
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("group_id", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('allowed', 'automatic')", name=op.f("ck_resource_groups_kind")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_resource_groups_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_resource_groups_resource_id")
        ),
        sa.PrimaryKeyConstraint("resource_id", "kind", "group_id", name=op.f("pk_resource_groups")),
    )
    op.create_index(
        op.f("ix_resource_groups_group_id"), "resource_groups", ["group_id"], unique=False
    )
    op.create_table(
        "thread_subscriptions",
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "state IN ('following', 'muted')", name=op.f("ck_thread_subscriptions_state")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_thread_subscriptions_resource_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_subscriptions_user_id")
        ),
        sa.PrimaryKeyConstraint("resource_id", "user_id", name=op.f("pk_thread_subscriptions")),
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("resource_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "start_at >= '1970-01-01Z' AND end_at < '2200-01-01Z'",
            name=op.f("ck_waitlist_entries_supported_years"),
        ),
        sa.CheckConstraint(
            "extract(second FROM start_at) = 0 AND extract(second FROM end_at) = 0",
            name=op.f("ck_waitlist_entries_whole_minutes"),
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_waitlist_entries_end_after_start")),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_waitlist_entries_resource_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "user_id",
            "resource_id",
            "start_at",
            "end_at",
            name=op.f("uq_waitlist_entries_user_id_resource_id_start_at_end_at"),
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_resource_id"), "waitlist_entries", ["resource_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread_requests",
        "notifications",
        ["ref_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL AND type = 'reservation_new'"),
    )
    op.add_column("resources", sa.Column("location", sa.Text(), nullable=True))
    op.add_column("resources", sa.Column("capacity", sa.Integer(), nullable=True))
    op.add_column("resources", sa.Column("icon", sa.Text(), nullable=True))
    op.add_column(
        "resources", sa.Column("approval", sa.Text(), server_default="manual", nullable=False)
    )
    op.add_column(
        "resources",
        sa.Column("allow_release", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column("resources", sa.Column("check_in_minutes", sa.Integer(), nullable=True))
    op.add_column(
        "resources",
        sa.Column(
            "check_in_since",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.add_column("resources", sa.Column("calendar_feed_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_resources_calendar_feed_hash"), "resources", ["calendar_feed_hash"]
    )
    for name, condition in _RESOURCE_CONSTRAINTS.items():
        op.create_check_constraint(op.f(f"ck_resources_{name}"), "resources", condition)
    _replace_constraint("notifications", "type", _NOTIFICATION_TYPE_CONDITION)
    _replace_constraint("settings", "known_key_and_valid_value", _SETTING_CONDITION)
    # Check-in that is turned on by direct SQL must not release the reservations in progress.
    op.execute("""
        CREATE FUNCTION reset_check_in_since() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.check_in_since := now();
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER resources_reset_check_in_since BEFORE UPDATE ON resources FOR EACH ROW
        WHEN (
            NEW.check_in_minutes < coalesce(OLD.check_in_minutes, NEW.check_in_minutes + 1)
            AND NEW.check_in_since = OLD.check_in_since
        )
        EXECUTE FUNCTION reset_check_in_since()
    """)


def _replace_constraint(table: str, name: str, condition: str) -> None:
    constraint_name = op.f(f"ck_{table}_{name}")
    op.drop_constraint(constraint_name, table)
    op.create_check_constraint(constraint_name, table, condition)
