from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import (
    Base,
    DefaultNow,
    PrimaryKey,
    build_interval_constraints,
    build_text_constraint,
)

MAX_REASON_LENGTH = 200


class BlackoutRow(Base):
    __tablename__ = "blackouts"
    __table_args__ = (
        Index(None, "resource_id", "end_at"),
        *build_interval_constraints(),
        build_text_constraint("reason", MAX_REASON_LENGTH),
    )

    id: Mapped[PrimaryKey]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str]
    created_by: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[DefaultNow]
