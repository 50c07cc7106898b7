from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class OutboxRow(Base):
    """A notification that is yet to be emailed. The row is deleted once it is sent or read."""

    __tablename__ = "mail_outbox"

    notification_id: Mapped[int] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    postponed_until: Mapped[datetime | None]
    last_error: Mapped[str | None]
