from typing import Literal, get_args

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, Text, false, text, true
from sqlalchemy.orm import Mapped, mapped_column

from slotline.models.base import (
    Base,
    DefaultNow,
    PrimaryKey,
    build_choice_constraint,
    build_text_constraint,
)

Approval = Literal["manual", "automatic"]
# Names in the MaterialCommunityIcons set, which the app and the console both draw.
ResourceIcon = Literal[
    "door-open",
    "account-group-outline",
    "phone-outline",
    "desk",
    "book-open-variant",
    "microphone-outline",
    "school-outline",
    "car-outline",
    "van-utility",
    "truck-outline",
    "bike",
    "parking",
    "projector",
    "camera-outline",
    "video-outline",
    "laptop",
    "monitor",
    "printer-3d",
    "microscope",
    "flask-outline",
    "tools",
    "basketball",
    "cube-outline",
]
RESOURCE_ICONS: tuple[str, ...] = get_args(ResourceIcon)

MAX_NAME_LENGTH = 100
MAX_TYPE_LENGTH = 50
MAX_DESCRIPTION_LENGTH = 2000
MAX_LOCATION_LENGTH = 100
MAX_CAPACITY = 100_000

MINUTES_PER_DAY = 24 * 60
MAX_BOOKING_MINUTES = 366 * MINUTES_PER_DAY
MAX_BUFFER_MINUTES = MINUTES_PER_DAY
MAX_CHECK_IN_MINUTES = MINUTES_PER_DAY
MAX_ADVANCE_DAYS = 3650
MAX_WEEKLY_QUOTA_MINUTES = 7 * MINUTES_PER_DAY


def _build_range_constraint(column: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column} BETWEEN {minimum} AND {maximum}", name=column)


class ResourceRow(Base):
    __tablename__ = "resources"
    __table_args__ = (
        Index("uq_resources_name", text("lower(name)"), unique=True),
        build_text_constraint("name", MAX_NAME_LENGTH),
        build_text_constraint("type", MAX_TYPE_LENGTH),
        build_text_constraint("description", MAX_DESCRIPTION_LENGTH),
        _build_range_constraint("max_booking_minutes", 1, MAX_BOOKING_MINUTES),
        _build_range_constraint("buffer_minutes", 0, MAX_BUFFER_MINUTES),
        _build_range_constraint("max_advance_days", 1, MAX_ADVANCE_DAYS),
        _build_range_constraint("weekly_quota_minutes", 1, MAX_WEEKLY_QUOTA_MINUTES),
        build_text_constraint("location", MAX_LOCATION_LENGTH),
        _build_range_constraint("capacity", 1, MAX_CAPACITY),
        build_choice_constraint("icon", RESOURCE_ICONS),
        build_choice_constraint("approval", get_args(Approval)),
        _build_range_constraint("check_in_minutes", 1, MAX_CHECK_IN_MINUTES),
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
    location: Mapped[str | None]
    capacity: Mapped[int | None] = mapped_column(Integer)
    icon: Mapped[str | None]
    approval: Mapped[Approval] = mapped_column(Text, server_default="manual")
    allow_release: Mapped[bool] = mapped_column(server_default=false())
    check_in_minutes: Mapped[int | None] = mapped_column(Integer)
    # When check-in was last turned on or shortened, or a closure was lifted. It does not apply to
    # reservations that began earlier.
    check_in_since: Mapped[DefaultNow]
    calendar_feed_hash: Mapped[str | None] = mapped_column(unique=True)


class ResourceAdminRow(Base):
    __tablename__ = "resource_admins"

    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)
    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class FavoriteRow(Base):
    __tablename__ = "favorites"

    user_id: Mapped[int] = mapped_column(ForeignKey("users.id"), primary_key=True)
    resource_id: Mapped[int] = mapped_column(ForeignKey("resources.id"), primary_key=True)


class OpeningPeriodRow(Base):
    """A weekly period, in minutes from local midnight. A resource with no rows is always open."""

    __tablename__ = "opening_periods"
    __table_args__ = (
        _build_range_constraint("weekday", 1, 7),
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
