from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import Base, PrimaryKey, build_choice_constraint

LinkPurpose = Literal["invitation", "reset"]


class PasswordLinkRow(Base):
    """A link with which a user chooses a password. Using it deletes all of that user's links."""

    __tablename__ = "password_links"
    __table_args__ = (build_choice_constraint("purpose", get_args(LinkPurpose)),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[LinkPurpose] = mapped_column(Text)
    # NULL until the mail is sent: the worker generates the token, so no table ever holds it.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # NULL once the mail is sent, and for a link that the operator hands over.
    mail_due_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
