"""What the server should do, written without its code. Times are minutes from Monday 00:00 UTC."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from itertools import count, takewhile

DAY = 24 * 60
WEEK = 7 * DAY
# The one group. Its one member is BookingModel.group_member_id.
GROUP_NAME = "Trained"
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
    approval: str = "manual"
    allow_release: bool = False
    check_in_minutes: int = 0
    check_in_since: int = 0
    allowed_groups: list[str] = field(default_factory=list)
    automatic_groups: list[str] = field(default_factory=list)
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
    approved_at: int | None = None
    is_checked_in: bool = False


def has_shared_minute(first, second, margin=0):
    return not set(range(first.start - margin, first.stop + margin)).isdisjoint(second)


def find_first_failure(checks):
    return next((code for code, has_failed in checks.items() if has_failed), None)


@dataclass
class BookingModel:
    now: int
    resources: dict[int, ResourceModel]
    group_member_id: int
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

    def find_group_error(self, request):
        is_limited = self.resources[request.resource_id].allowed_groups
        is_outsider = request.owner_id != self.group_member_id
        return "not_in_allowed_group" if is_limited and is_outsider else None

    def is_automatic(self, request):
        resource = self.resources[request.resource_id]
        is_member = request.owner_id == self.group_member_id
        return resource.approval == "automatic" or bool(resource.automatic_groups and is_member)

    def find_request_error(self, request, unsaved=()):
        """Return the code of the first rule that `request` breaks, with `unsaved` as approved."""
        resource, minutes = self.resources[request.resource_id], request.minutes
        approved = [*self._list_others(request, "approved"), *unsaved]
        pending = self._list_others(request, "pending")
        exclusive = [] if self.allow_overlap_pending else pending
        if error := self.find_group_error(request):
            return error
        if minutes.start < self.now:
            return "in_past"
        return self.find_duration_error(request.resource_id, minutes) or find_first_failure(
            {
                "too_far_ahead": 0 < resource.max_advance_days * DAY < minutes.start - self.now,
                "outside_opening_hours": any(
                    (minute + self.utc_offset) % DAY not in resource.open_minutes
                    for minute in minutes
                ),
                "in_blackout": self.is_in_blackout(request),
                "overlaps_approved": self._overlaps_any(request, approved),
                "overlaps_pending": self._overlaps_any(request, exclusive),
                "buffer_conflict": self._breaks_buffer(request, approved + exclusive),
                "quota_exceeded": self._exceeds_quota(request, approved + pending),
            }
        )

    def list_allowed_user_ids(self, reservation, action):
        administrator_id = self.resources[reservation.resource_id].administrator_id
        if action in ("approve", "reject"):
            return [administrator_id]
        if action in ("edit", "cancel"):
            return [reservation.owner_id]
        return [reservation.owner_id, administrator_id]

    def find_access_error(self, reservations, user_id, action):
        return find_first_failure(
            {
                "not_found": not any(self.is_visible(item, user_id) for item in reservations),
                "forbidden": user_id not in self.list_allowed_user_ids(reservations[0], action),
            }
        )

    def find_state_error(self, reservation, action, version):
        approved = self._list_others(reservation, "approved")
        checks = {
            "already_cancelled": reservation.status == "cancelled",
            "already_reviewed": reservation.status != "pending",
            "version_mismatch": version != reservation.version,
        }
        if action == "approve":
            checks["approved_conflict"] = self._overlaps_any(reservation, approved)
            checks["in_blackout"] = self.is_in_blackout(reservation)
            checks["buffer_conflict"] = self._breaks_buffer(reservation, approved)
        return find_first_failure(checks)

    def is_visible(self, reservation, user_id):
        administrator_id = self.resources[reservation.resource_id].administrator_id
        is_involved = user_id in (reservation.owner_id, administrator_id)
        return is_involved or reservation.status in ("pending", "approved")

    def add_reservations(self, reservations, actor_id):
        first = reservations[0]
        resource = self.resources[first.resource_id]
        if resource.check_in_minutes and first.series_id is None:
            first.is_checked_in = any(
                item.is_checked_in
                and (item.owner_id, item.minutes.stop) == (first.owner_id, first.minutes.start)
                for item in self._list_others(first, "approved")
            )
        for item in filter(self.is_automatic, reservations):
            item.status, item.version, item.approved_at = "approved", 2, self.now
        self.reservations.extend(reservations)
        self.notify_user(resource.administrator_id, "reservation_new", first)
        if actor_id != first.owner_id:
            self.notify_user(first.owner_id, "reservation_assigned", first)

    def apply_action(self, reservations, action, version_offset=0):
        """Change those of `reservations` that allow it, and return each one's error by id."""
        errors, changed = {}, []
        for item in sorted(reservations, key=lambda item: (item.minutes.start, item.id)):
            errors[item.id] = self.find_state_error(item, action, item.version + version_offset)
            if errors[item.id] is None:
                item.status = STATUS_BY_ACTION[action]
                item.version += 1
                item.approved_at = self.now
                changed.append(item)
        if changed and action != "cancel":
            self.notify_user(changed[0].owner_id, "reservation_reviewed", changed[0])
        return errors

    def list_held(self):
        """Return the pending and approved reservations that have not ended."""
        return [
            item
            for item in self.reservations
            if item.status in ("pending", "approved") and item.minutes.stop > self.now
        ]

    def notify_user(self, user_id, notification_type, reservation):
        self.notifications[user_id].append((notification_type, reservation.id))

    def notify_owners(self, reservations, notification_type):
        """Send one for each series, and for each reservation outside a series."""
        series_ids = set()
        for item in sorted(reservations, key=lambda item: (item.minutes.start, item.id)):
            if item.series_id is None or item.series_id not in series_ids:
                self.notify_user(item.owner_id, notification_type, item)
            series_ids.add(item.series_id)

    def _list_others(self, reservation, status):
        return [
            other
            for other in self.reservations
            if (other.resource_id, other.status) == (reservation.resource_id, status)
            and other.id != reservation.id
        ]

    def _overlaps_any(self, reservation, others, margin=0):
        return any(
            has_shared_minute(reservation.minutes, other.minutes, margin) for other in others
        )

    def _breaks_buffer(self, reservation, others):
        resource = self.resources[reservation.resource_id]
        exempt_minutes = set()
        if resource.allow_release or resource.approval == "automatic" or resource.automatic_groups:
            own = [item for item in others if item.owner_id == reservation.owner_id]
            own_minutes = {minute for item in own for minute in item.minutes}
            for minute, step in (
                (reservation.minutes.start - 1, -1),
                (reservation.minutes.stop, 1),
            ):
                exempt_minutes.update(takewhile(own_minutes.__contains__, count(minute, step)))
            others = [
                item
                for item in others
                if item not in own or exempt_minutes.isdisjoint(item.minutes)
            ]
        return self._overlaps_any(reservation, others, resource.buffer_minutes)

    def is_in_blackout(self, reservation):
        blackouts = self.resources[reservation.resource_id].blackouts.values()
        return any(has_shared_minute(reservation.minutes, blackout) for blackout in blackouts)

    def _exceeds_quota(self, request, others):
        quota = self.resources[request.resource_id].weekly_quota_minutes
        own = [item for item in [request, *others] if item.owner_id == request.owner_id]
        used = Counter(self._get_week(minute) for item in own for minute in item.minutes)
        return any(0 < quota < used[self._get_week(minute)] for minute in request.minutes)

    def _get_week(self, minute):
        return (minute + self.utc_offset) // WEEK
