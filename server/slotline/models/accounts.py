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
ThrottledAction = Literal["check_password", "request_reset"]

MAX_USERNAME_LENGTH = 100
MAX_DISPLAY_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254


class UserRow(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index("uq_users_username", text("lower(username)"), unique=True),
        Index("ix_users_email", text("lower(email)")),
        build_text_constraint("username", MAX_USERNAME_LENGTH),
        build_text_constraint("display_name", MAX_DISPLAY_NAME_LENGTH),
        build_choice_constraint("role", get_args(Role)),
        build_choice_constraint("language", get_args(Language)),
        CheckConstraint(
            rf"email ~ '^[^@\s]+@[^@\s]+$' AND char_length(email) <= {MAX_EMAIL_LENGTH}",
            name="email",
        ),
        CheckConstraint(
            "CASE WHEN is_directory_user THEN password_hash IS NULL ELSE directory_id IS NULL END",
            name="one_sign_in_method",
        ),
    )

    id: Mapped[PrimaryKey]
    username: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(Text, server_default="member")
    active: Mapped[bool] = mapped_column(server_default=true())
    is_operator: Mapped[bool] = mapped_column(server_default=false())
    # NULL for a directory user, and for an invited one who has yet to choose a password.
    password_hash: Mapped[str | None]
    password_changed_at: Mapped[datetime | None]
    must_change_password: Mapped[bool] = mapped_column(server_default=false())
    email: Mapped[str | None]
    language: Mapped[Language] = mapped_column(Text, server_default="en")
    email_notifications: Mapped[bool] = mapped_column(server_default=true())
    calendar_feed_hash: Mapped[str | None] = mapped_column(unique=True)
    calendar_feed_created_at: Mapped[datetime | None]
    # Set when a password change or a revocation ended the feed, so that the app can say so.
    calendar_feed_revoked_at: Mapped[datetime | None]
    is_directory_user: Mapped[bool] = mapped_column(server_default=false())
    # The entry's entryUUID or objectGUID, known from the first sign-in.
    directory_id: Mapped[UUID | None] = mapped_column(unique=True)
    directory_checked_at: Mapped[datetime | None]
    # Unlike the operator's deactivation, this one ends when the directory accepts the user again.
    is_deactivated_by_directory: Mapped[bool] = mapped_column(server_default=false())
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
    """The attempts for one username from one address since the last correct password."""

    __tablename__ = "password_attempts"

    # A hash, because people sometimes type their password in the username field.
    username_hash: Mapped[bytes] = mapped_column(primary_key=True)
    client_address: Mapped[str] = mapped_column(primary_key=True)
    action: Mapped[ThrottledAction] = mapped_column(
        Text, primary_key=True, server_default="check_password"
    )
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
