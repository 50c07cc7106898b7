from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, DefaultNow, PrimaryKey, build_text_constraint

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
