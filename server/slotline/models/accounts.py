from datetime import datetime
from typing import Literal, get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, text, true
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import (
    Base,
    DefaultNow,
    PrimaryKey,
    build_choice_constraint,
    build_text_constraint,
)

Role = Literal["member", "admin"]
Language = Literal["en", "ro"]

MAX_USERNAME_LENGTH = 100
MAX_DISPLAY_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254


class UserRow(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_username", text("lower(username)"), unique=True),
        build_text_constraint("username", MAX_USERNAME_LENGTH),
        build_text_constraint("display_name", MAX_DISPLAY_NAME_LENGTH),
        build_choice_constraint("role", get_args(Role)),
        build_choice_constraint("language", get_args(Language)),
        CheckConstraint(
            rf"email ~ '^[^@\s]+@[^@\s]+$' AND char_length(email) <= {MAX_EMAIL_LENGTH}",
            name="email",
        ),
    )

    id: Mapped[PrimaryKey]
    username: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(Text, server_default="member")
    active: Mapped[bool] = mapped_column(server_default=true())
    password_hash: Mapped[str]
    must_change_password: Mapped[bool] = mapped_column(server_default=false())
    email: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, server_default="en")
    email_notifications: Mapped[bool] = mapped_column(server_default=true())
    calendar_feed_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[DefaultNow]


class SessionRow(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    # Random, so that a token cannot match another user's row after a database restore.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[DefaultNow]
    expires_at: Mapped[datetime]


class PasswordAttemptRow(Base):
    """The password checks of one username from one address since the last correct one."""

    __tablename__ = "password_attempts"

    # A hash, because people sometimes type their password in the username field.
    username_hash: Mapped[bytes] = mapped_column(primary_key=True)
    client_address: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
