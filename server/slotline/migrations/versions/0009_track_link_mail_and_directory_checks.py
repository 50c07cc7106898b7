"""Track when a link's mail is due, and when the directory last confirmed a user"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.alter_column("password_links", "postponed_until", new_column_name="mail_due_at")
    op.add_column(
        "users", sa.Column("directory_checked_at", sa.DateTime(timezone=True), nullable=True)
    )
