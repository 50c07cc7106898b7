"""Record the database's identity, by which an upgrade recognises a restore"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table("database_identity", sa.Column("fingerprint", sa.Text(), primary_key=True))
