from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base


class ConsoleSubmissionRow(Base):
    """A console form that was applied, with the answer that a repeat of it gets."""

    __tablename__ = "console_submissions"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    digest: Mapped[bytes] = mapped_column(primary_key=True)
    # NULL when the answer was a page with a secret, which is not stored.
    location: Mapped[str | None]
    message: Mapped[str | None]
    is_message_unread: Mapped[bool] = mapped_column(server_default=false())
