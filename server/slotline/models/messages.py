from typing import Literal, get_args

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import (
    Base,
    DefaultNow,
    PrimaryKey,
    build_choice_constraint,
    build_text_constraint,
)

StoredSubscription = Literal["following", "muted"]

MAX_BODY_LENGTH = 2000


class MessageRow(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "resource_id", "id"),
        build_text_constraint("body", MAX_BODY_LENGTH),
    )

    id: Mapped[PrimaryKey]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    sender_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    sent_at: Mapped[DefaultNow]


class SubscriptionRow(Base):
    """A user's choice for one thread. Without a row, the default recipients apply."""

    __tablename__ = "thread_subscriptions"
    __table_args__ = (build_choice_constraint("state", get_args(StoredSubscription)),)

    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    state: Mapped[StoredSubscription] = mapped_column(Text)
