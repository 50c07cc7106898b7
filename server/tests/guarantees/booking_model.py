"""What the server should do, written without its code. Times are minutes from Monday 00:00 UTC."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field

DAY = 24 * 60
WEEK = 7 * DAY
STATUS_BY_ACTION = {"approve": "approved", "reject": "rejected", "cancel": "cancelled"}


@dataclass
class ResourceModel:
    name: str
    administrator_id: int
    max_booking_minutes: int
    buffer_minutes: int = 0
    max_advance_days: int = 0
    weekly_quota_minutes: int = 0
    open_minutes: range = range(DAY)
    blackouts: dict[int, range] = field(default_factory=dict)


@dataclass
class ReservationModel:
    resource_id: int
    owner_id: int
    minutes: range
    id: int | None = None
    series_id: int | None = None
    status: str = "pending"
    version: int = 1


def has_shared_minute(first, second, margin=0):
    return not set(range(first.start - margin, first.stop + margin)).isdisjoint(second)


def find_first_failure(checks):
    return next((code for code, has_failed in checks.items() if has_failed), None)


@dataclass
class BookingModel:
    now: int
    resources: dict[int, ResourceModel]
    min_minutes: int = 15
    allow_overlap_pending: bool = True
    utc_offset: int = 0
    reservations: list[ReservationModel] = field(default_factory=list)
    # (type, reservation id) by recipient, oldest first.
    notifications: dict[int, list] = field(default_factory=lambda: defaultdict(list))

    def find_duration_error(self, resource_id, minutes):
        return find_first_failure(
            {
                "not_after_start": len(minutes) == 0,
                "duration_below_minimum": len(minutes) < self.min_minutes,
                "duration_above_maximum": (
                    len(minutes) > self.resources[resource_id].max_booking_minutes
                ),
            }
        )

    def find_request_error(self, request, unsaved=()):
        """Return the code of the first rule that `request` breaks, with `unsaved` as if saved."""
        resource, minutes = self.resources[request.resource_id], request.minutes
        approved = self._list_others(request, "approved")
        pending = [*self._list_others(request, "pending"), *unsaved]
        exclusive = [] if self.allow_overlap_pending else pending
        if minutes.start < self.now:
            return "in_past"
        return self.find_duration_error(request.resource_id, minutes) or find_first_failure(
            {
                "too_far_ahead": 0 < resource.max_advance_days * DAY < minutes.start - self.now,
                "outside_opening_hours": any(
                    (minute + self.utc_offset) % DAY not in resource.open_minutes
                    for minute in minutes
                ),
                "in_blackout": self._is_in_blackout(request),
                "overlaps_approved": self._overlaps(request, approved),
                "overlaps_pending": self._overlaps(request, exclusive),
                "buffer_conflict": self._overlaps(
                    request, approved + exclusive, resource.buffer_minutes
                ),
                "quota_exceeded": self._exceeds_quota(request, approved + pending),
            }
        )

    def get_allowed_user_id(self, reservation, action):
        if action in ("edit", "cancel"):
            return reservation.owner_id
        return self.resources[reservation.resource_id].administrator_id

    def find_access_error(self, reservations, user_id, action):
        return find_first_failure(
            {
                "not_found": not any(self.is_visible(item, user_id) for item in reservations),
                "forbidden": user_id != self.get_allowed_user_id(reservations[0], action),
            }
        )

    def find_state_error(self, reservation, action, version):
        approved = self._list_others(reservation, "approved")
        buffer_minutes = self.resources[reservation.resource_id].buffer_minutes
        checks = {
            "already_cancelled": reservation.status == "cancelled",
            "already_reviewed": reservation.status != "pending",
            "version_mismatch": version != reservation.version,
        }
        if action == "approve":
            checks["approved_conflict"] = self._overlaps(reservation, approved)
            checks["in_blackout"] = self._is_in_blackout(reservation)
            checks["buffer_conflict"] = self._overlaps(reservation, approved, buffer_minutes)
        return find_first_failure(checks)

    def is_visible(self, reservation, user_id):
        administrator_id = self.resources[reservation.resource_id].administrator_id
        is_involved = user_id in (reservation.owner_id, administrator_id)
        return is_involved or reservation.status in ("pending", "approved")

    def add_reservations(self, reservations):
        self.reservations.extend(reservations)
        administrator_id = self.resources[reservations[0].resource_id].administrator_id
        self.notifications[administrator_id].append(("reservation_new", reservations[0].id))

    def apply_action(self, reservations, action, version_offset=0):
        """Change those of `reservations` that allow it, and return each one's error by id."""
        errors, changed = {}, []
        for item in sorted(reservations, key=lambda item: (item.minutes.start, item.id)):
            errors[item.id] = self.find_state_error(item, action, item.version + version_offset)
            if errors[item.id] is None:
                item.status = STATUS_BY_ACTION[action]
                item.version += 1
                changed.append(item)
        if changed and action != "cancel":
            self.notifications[changed[0].owner_id].append(("reservation_reviewed", changed[0].id))
        return errors

    def _list_others(self, reservation, status):
        return [
            other
            for other in self.reservations
            if (other.resource_id, other.status) == (reservation.resource_id, status)
            and other.id != reservation.id
        ]

    def _overlaps(self, reservation, others, margin=0):
        return any(
            has_shared_minute(reservation.minutes, other.minutes, margin) for other in others
        )

    def _is_in_blackout(self, reservation):
        blackouts = self.resources[reservation.resource_id].blackouts.values()
        return any(has_shared_minute(reservation.minutes, blackout) for blackout in blackouts)

    def _exceeds_quota(self, request, others):
        quota = self.resources[request.resource_id].weekly_quota_minutes
        own = [item for item in [request, *others] if item.owner_id == request.owner_id]
        used = Counter(self._get_week(minute) for item in own for minute in item.minutes)
        return any(0 < quota < used[self._get_week(minute)] for minute in request.minutes)

    def _get_week(self, minute):
        return (minute + self.utc_offset) // WEEK
