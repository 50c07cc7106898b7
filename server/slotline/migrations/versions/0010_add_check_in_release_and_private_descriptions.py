"""Add check-in, release and private descriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

_EVENT_TYPE_CONDITION = (
    "type IN ('requested', 'edited', 'approved', 'auto_approved', 'rejected', 'cancelled',"
    " 'released', 'ended_early', 'checked_in', 'no_show', 'imported')"
)


def upgrade() -> None:
    op.add_column(
        "reservations",
        sa.Column("description_shared", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("reservations", sa.Column("checked_in_at", sa.DateTime(timezone=True)))
    type_constraint = op.f("ck_reservation_events_type")
    op.drop_constraint(type_constraint, "reservation_events")
    op.create_check_constraint(type_constraint, "reservation_events", _EVENT_TYPE_CONDITION)
    op.create_table(
        "uptime",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("up_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_uptime_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uptime")),
    )
