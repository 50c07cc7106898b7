"""Index the unread closure notifications, which lifting a closure marks as read"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_notifications_unread_closures",
        "notifications",
        ["resource_id"],
        postgresql_where=sa.text("read_at IS NULL AND type = 'resource_closed'"),
    )
