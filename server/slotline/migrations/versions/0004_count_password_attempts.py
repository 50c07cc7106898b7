"""Count password attempts by username and client address"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "password_attempts",
        sa.Column("username_hash", sa.LargeBinary(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "username_hash", "client_address", name=op.f("pk_password_attempts")
        ),
    )
