from datetime import datetime
from typing import Any, Literal, get_args

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    Integer,
    SQLColumnExpression,
    Text,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from slotline.core.sql_literals import build_text_literal
from slotline.models.base import (
    Base,
    DefaultNow,
    PrimaryKey,
    build_choice_constraint,
    build_interval_constraints,
    build_text_constraint,
)

ReservationStatus = Literal["pending", "approved", "rejected", "cancelled"]
FinalStatus = Literal["approved", "rejected", "cancelled"]
EventType = Literal[
    "requested",
    "edited",
    "approved",
    "auto_approved",
    "rejected",
    "cancelled",
    "released",
    "ended_early",
    "checked_in",
    "no_show",
    "imported",
]

MAX_DESCRIPTION_LENGTH = 500
MAX_REASON_LENGTH = 200


class SeriesRow(Base):
    __tablename__ = "reservation_series"

    id: Mapped[PrimaryKey]
    time_zone: Mapped[str]
    recurrence: Mapped[dict[str, Any]] = mapped_column(JSONB)


class ReservationRow(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        Index(None, "resource_id", "start_at", "id"),
        Index(None, "start_at", "id"),
        Index(None, "user_id", "start_at", "id"),
        Index(
            "ix_reservations_pending",
            "resource_id",
            "created_at",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "series_id", postgresql_where=text("series_id IS NOT NULL")),
        # The longest stored duration gives window queries their lower bound on start_at.
        Index("ix_reservations_duration", text("(end_at - start_at)")),
        Index("ix_reservations_resource_id_duration", "resource_id", text("(end_at - start_at)")),
        ExcludeConstraint(
            ("resource_id", "="),
            (text("tstzrange(start_at, end_at)"), "&&"),
            where=text("status = 'approved'"),
            name="ex_reservations_approved_overlap",
        ),
        *build_interval_constraints(),
        build_choice_constraint("status", get_args(ReservationStatus)),
        build_text_constraint("description", MAX_DESCRIPTION_LENGTH),
        build_text_constraint("reject_reason", MAX_REASON_LENGTH),
        CheckConstraint(
            "reject_reason IS NULL OR status = 'rejected'", name="reason_only_if_rejected"
        ),
        CheckConstraint(
            "status <> 'pending' OR (reviewed_by IS NULL AND reviewed_at IS NULL)",
            name="pending_is_unreviewed",
        ),
        CheckConstraint("version >= 1", name="version"),
    )

    id: Mapped[PrimaryKey]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    series_id: Mapped[int | None] = mapped_column(ForeignKey("reservation_series.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    description: Mapped[str | None]
    description_shared: Mapped[bool] = mapped_column(server_default=false())
    status: Mapped[ReservationStatus] = mapped_column(Text, server_default="pending")
    reviewed_by: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
    checked_in_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(Integer, server_default="1")
    created_at: Mapped[DefaultNow]
    updated_at: Mapped[DefaultNow]


class ReservationEventRow(Base):
    """One step of a reservation's history, with the times that it had after that step."""

    __tablename__ = "reservation_events"
    __table_args__ = (
        build_choice_constraint("type", get_args(EventType)),
        build_text_constraint("reason", MAX_REASON_LENGTH),
    )

    id: Mapped[PrimaryKey]
    reservation_id: Mapped[int] = mapped_column(ForeignKey("reservations.id"), index=True)
    type: Mapped[EventType] = mapped_column(Text)
    # NULL is the operator, or the server itself.
    actor_id: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    occurred_at: Mapped[DefaultNow]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str | None]


def filter_pending_or_approved(status: SQLColumnExpression[str]) -> ColumnElement[bool]:
    return status.in_([build_text_literal("pending"), build_text_literal("approved")])


IS_PENDING = ReservationRow.status == build_text_literal("pending")
IS_APPROVED = ReservationRow.status == build_text_literal("approved")
IS_PENDING_OR_APPROVED = filter_pending_or_approved(ReservationRow.status)
