"""What the server should do with approved reservations: release, check-in and no-shows."""

from tests.guarantees.booking_model import BookingModel, find_first_failure

CHECK_IN_LEAD_MINUTES = 15


class UsageModel(BookingModel):
    def find_release_error(self, reservation, version):
        resource = self.resources[reservation.resource_id]
        is_allowed = resource.allow_release or self.is_automatic(reservation)
        has_started = reservation.minutes.start <= self.now
        return find_first_failure(
            {
                "already_cancelled": reservation.status == "cancelled",
                "release_not_allowed": reservation.status != "approved" or not is_allowed,
                "already_ended": has_started and reservation.minutes.stop <= self.now + 1,
                "version_mismatch": version != reservation.version,
            }
        )

    def release_reservations(self, reservations, user_id):
        """Release one reservation, or the dates of a series that are ahead."""
        for item in reservations:
            if item.minutes.start <= self.now:
                item.minutes = range(item.minutes.start, self.now + 1)
            else:
                item.status = "cancelled"
            item.version += 1
        first = reservations[0]
        administrator_id = self.resources[first.resource_id].administrator_id
        recipient_id = administrator_id if user_id == first.owner_id else first.owner_id
        self.notify_user(recipient_id, "reservation_released", first)

    def check_in(self, reservation):
        """Return the error, if there is one."""
        if reservation.status != "approved":
            return "check_in_not_open"
        if reservation.is_checked_in:
            return None
        minutes = reservation.minutes
        is_due = self.now in range(minutes.start - CHECK_IN_LEAD_MINUTES, minutes.stop)
        if not (is_due and self.resources[reservation.resource_id].check_in_minutes):
            return "check_in_not_open"
        for item in self._list_with_extensions(reservation):
            if not item.is_checked_in:
                item.is_checked_in = True
                item.version += 1
        return None

    def waive_check_in(self, resource_id):
        """Exempt the reservation in progress whose blackout is about to be removed."""
        for item in self.reservations:
            is_in_progress = item.status == "approved" and self.now in item.minutes
            if item.resource_id == resource_id and is_in_progress and self.is_in_blackout(item):
                self.resources[resource_id].check_in_since = self.now

    def release_no_shows(self):
        self.cancel_and_notify(filter(self._is_no_show, self.reservations), "reservation_no_show")

    def cancel_as_operator(self, owner_id):
        held = [item for item in self.list_held() if item.owner_id == owner_id]
        self.cancel_and_notify(held, "reservation_reviewed")

    def cancel_and_notify(self, reservations, notification_type):
        reservations = list(reservations)
        for item in reservations:
            item.status = "cancelled"
            item.version += 1
        self.notify_owners(reservations, notification_type)

    def _list_with_extensions(self, reservation):
        for item in self._list_others(reservation, "approved"):
            is_adjoining = item.minutes.start == reservation.minutes.stop
            if is_adjoining and item.owner_id == reservation.owner_id:
                return [reservation, *self._list_with_extensions(item)]
        return [reservation]

    def _is_no_show(self, item):
        resource = self.resources[item.resource_id]
        if item.status != "approved" or item.is_checked_in or not resource.check_in_minutes:
            return False
        deadline = max(item.minutes.start, item.approved_at) + resource.check_in_minutes
        return (
            deadline <= self.now < item.minutes.stop
            and item.minutes.start >= resource.check_in_since
            and not self.is_in_blackout(item)
        )
