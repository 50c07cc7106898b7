from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class UptimeRow(Base):
    """The latest period in which the API ran without an interruption."""

    __tablename__ = "uptime"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    up_since: Mapped[datetime]
    last_seen_at: Mapped[datetime]
