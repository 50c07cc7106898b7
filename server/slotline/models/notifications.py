from datetime import datetime
from typing import Any, Literal, get_args

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from slotline.core.sql_literals import build_text_literal
from slotline.models.base import Base, DefaultNow, PrimaryKey, build_choice_constraint

NotificationType = Literal[
    "reservation_new",
    "reservation_assigned",
    "reservation_reviewed",
    "reservation_released",
    "reservation_no_show",
    "resource_closed",
    "slot_available",
    "message_new",
]


class NotificationRow(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_unread_requests",
            "ref_id",
            postgresql_where=text("read_at IS NULL AND type = 'reservation_new'"),
        ),
        Index(
            "ix_notifications_unread_closures",
            "resource_id",
            postgresql_where=text("read_at IS NULL AND type = 'resource_closed'"),
        ),
        build_choice_constraint("type", get_args(NotificationType)),
        CheckConstraint("jsonb_typeof(params) = 'object'", name="params"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType] = mapped_column(Text)
    # A message id for message_new, the resource id for slot_available, otherwise a reservation id.
    ref_id: Mapped[int]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    title: Mapped[str]
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[DefaultNow]
    read_at: Mapped[datetime | None]


IS_UNREAD = NotificationRow.read_at.is_(None)
IS_REQUEST = NotificationRow.type == build_text_literal("reservation_new")
IS_CLOSURE = NotificationRow.type == build_text_literal("resource_closed")
