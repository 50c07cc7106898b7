from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, text, true
from sqlalchemy.orm import Mapped, mapped_column

from slotline.orm import Base, DefaultNow, PrimaryKey, check_interval, check_text

MAX_NAME_LENGTH = 100
MAX_TYPE_LENGTH = 50
MAX_DESCRIPTION_LENGTH = 2000
MAX_BLACKOUT_REASON_LENGTH = 200

MINUTES_PER_DAY = 24 * 60
MAX_BOOKING_MINUTES = 366 * MINUTES_PER_DAY
MAX_BUFFER_MINUTES = MINUTES_PER_DAY
MAX_ADVANCE_DAYS = 3650
MAX_WEEKLY_QUOTA_MINUTES = 7 * MINUTES_PER_DAY


def _check_range(column: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column} BETWEEN {minimum} AND {maximum}", name=column)


class ResourceRow(Base):
    __tablename__ = "resources"
    __table_args__ = (
        Index("uq_resources_name", text("lower(name)"), unique=True),
        check_text("name", MAX_NAME_LENGTH),
        check_text("type", MAX_TYPE_LENGTH),
        check_text("description", MAX_DESCRIPTION_LENGTH),
        _check_range("max_booking_minutes", 1, MAX_BOOKING_MINUTES),
        _check_range("buffer_minutes", 0, MAX_BUFFER_MINUTES),
        _check_range("max_advance_days", 1, MAX_ADVANCE_DAYS),
        _check_range("weekly_quota_minutes", 1, MAX_WEEKLY_QUOTA_MINUTES),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    type: Mapped[str]
    description: Mapped[str | None]
    max_booking_minutes: Mapped[int] = mapped_column(Integer)
    active: Mapped[bool] = mapped_column(server_default=true())
    photo_id: Mapped[str | None]
    buffer_minutes: Mapped[int] = mapped_column(Integer, server_default="0")
    max_advance_days: Mapped[int | None] = mapped_column(Integer)
    weekly_quota_minutes: Mapped[int | None] = mapped_column(Integer)


class ResourceAdminRow(Base):
    __tablename__ = "resource_admins"

    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class OpeningPeriodRow(Base):
    """A weekly period, in minutes from local midnight. A resource with no rows is always open."""

    __tablename__ = "opening_periods"
    __table_args__ = (
        _check_range("weekday", 1, 7),
        CheckConstraint(
            "0 <= opens_minute AND opens_minute < closes_minute"
            f" AND closes_minute <= {MINUTES_PER_DAY}",
            name="within_one_day",
        ),
    )

    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)
    # ISO: 1 is Monday.
    weekday: Mapped[int] = mapped_column(Integer, primary_key=True)
    opens_minute: Mapped[int] = mapped_column(Integer, primary_key=True)
    closes_minute: Mapped[int] = mapped_column(Integer)


class BlackoutRow(Base):
    __tablename__ = "blackouts"
    __table_args__ = (
        Index(None, "resource_id", "end_at"),
        *check_interval(),
        check_text("reason", MAX_BLACKOUT_REASON_LENGTH),
    )

    id: Mapped[PrimaryKey]
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str]
    created_by: Mapped[int | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[DefaultNow]
