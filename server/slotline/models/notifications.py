from datetime import datetime
from typing import Any, Literal, get_args

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, DefaultNow, PrimaryKey, build_choice_constraint

NotificationType = Literal["reservation_new", "reservation_reviewed", "message_new"]


class NotificationRow(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        build_choice_constraint("type", get_args(NotificationType)),
        CheckConstraint("jsonb_typeof(params) = 'object'", name="params"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType] = mapped_column(Text)
    # A reservation id or a message id, depending on the type.
    ref_id: Mapped[int]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    title: Mapped[str]
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[DefaultNow]
    read_at: Mapped[datetime | None]
