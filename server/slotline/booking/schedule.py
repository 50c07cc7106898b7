"""The input of the booking rules: a resource's policy, and what occupies the resource."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import NamedTuple

from slotline.booking.intervals import MINUTE, Interval
from slotline.booking.local_time import OpeningPeriod, list_weeks
from slotline.booking.organisation import OrganisationSettings
from slotline.core.clock import floor_to_minute


class Requester(NamedTuple):
    """The user who would own a reservation."""

    id: int
    group_names: frozenset[str] = frozenset()


@dataclass(frozen=True, slots=True)
class BookingPolicy:
    resource_id: int
    resource_name: str
    active: bool
    max_booking_minutes: int
    buffer_minutes: int
    max_advance_days: int | None
    weekly_quota_minutes: int | None
    opening_periods: tuple[OpeningPeriod, ...]
    is_automatic: bool
    allow_release: bool
    check_in_minutes: int | None
    allowed_groups: list[str]
    automatic_groups: list[str]
    organisation: OrganisationSettings

    @property
    def buffer(self) -> timedelta:
        return self.buffer_minutes * MINUTE

    @property
    def has_group_rules(self) -> bool:
        return bool(self.allowed_groups or self.automatic_groups)

    @property
    def allows_extension(self) -> bool:
        """Whether any owner may release a reservation, and so also extend one."""
        return self.allow_release or self.is_automatic or bool(self.automatic_groups)

    def is_automatic_for(self, requester: Requester) -> bool:
        return self.is_automatic or not requester.group_names.isdisjoint(self.automatic_groups)

    def get_latest_start(self, now: datetime) -> datetime | None:
        if self.max_advance_days is None:
            return None
        return floor_to_minute(now) + timedelta(days=self.max_advance_days)

    def get_rule_window(self, interval: Interval) -> Interval:
        """Return the period whose schedule the rules read to check a request in `interval`."""
        # The extra minute takes in the reservations that adjoin it.
        window = interval.pad(self.buffer + MINUTE)
        if self.weekly_quota_minutes is not None:
            for week in list_weeks(self.organisation.time_zone, interval):
                window = window.extend_over(week)
        return window


@dataclass(frozen=True, slots=True)
class Booking(Interval):
    """A pending or approved reservation."""

    reservation_id: int
    user_id: int


@dataclass(frozen=True, slots=True)
class BlackoutInterval(Interval):
    reason: str


@dataclass(slots=True)
class Schedule:
    """What occupies one resource during one window."""

    approved: list[Booking] = field(default_factory=list)
    pending: list[Booking] = field(default_factory=list)
    blackouts: list[BlackoutInterval] = field(default_factory=list)

    def list_blocking(self, policy: BookingPolicy) -> list[Booking]:
        """Return the bookings that a new request may not overlap."""
        if policy.organisation.allow_overlap_pending:
            return self.approved
        return self.approved + self.pending

    def count_pending_overlaps(self, interval: Interval) -> int:
        return sum(map(interval.overlaps, self.pending))

    def list_owned(self, user_id: int) -> list[Booking]:
        return [booking for booking in self.approved + self.pending if booking.user_id == user_id]

    def count_remaining_minutes(self, quota_minutes: int, week: Interval, user_id: int) -> int:
        return max(0, quota_minutes - sum(map(week.count_shared_minutes, self.list_owned(user_id))))

    def exclude_pending(self, reservation_id: int | None, owner_id: int) -> "Schedule":
        """Return the schedule without one pending request, which cannot conflict with itself."""
        pending = [
            booking
            for booking in self.pending
            if (booking.reservation_id, booking.user_id) != (reservation_id, owner_id)
        ]
        return Schedule(self.approved, pending, self.blackouts)
