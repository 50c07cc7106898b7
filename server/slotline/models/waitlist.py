from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, DefaultNow, PrimaryKey, build_interval_constraints


class WaitlistEntryRow(Base):
    """A time that a user could not book. The row is deleted when that time is offered."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "resource_id", "start_at", "end_at"),
        *build_interval_constraints(),
    )

    id: Mapped[PrimaryKey]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), index=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    created_at: Mapped[DefaultNow]
