from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, DefaultNow, PrimaryKey


class ActivityRow(Base):
    """One change by the operator. It has no foreign key, so that recording it takes no lock."""

    __tablename__ = "activity"
    __table_args__ = (Index(None, "occurred_at", "id"),)

    id: Mapped[PrimaryKey]
    occurred_at: Mapped[DefaultNow]
    # The user who was signed in to the console. NULL is a command.
    operator_id: Mapped[int | None]
    action: Mapped[str]
    # The name of the changed user, group or resource at that time.
    subject: Mapped[str]
    subject_id: Mapped[int | None]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
