"""Adds release, check-in, no-shows and the operator's cancellation to the state machine."""

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from slotline.domains.reservations.operator import cancel_reservations
from slotline.domains.reservations.schemas import ReservationCancellation
from tests.guarantees.booking_machine import BookingMachine, assert_error
from tests.guarantees.booking_strategies import (
    ACTOR_INDEXES,
    MINUTES_AFTER_START,
    RESERVATION_INDEXES,
    USER_INDEXES,
    VERSION_OFFSETS,
)


def has_approved_reservation(machine):
    return any(item.status == "approved" for item in machine.model.reservations)


class UsageMachine(BookingMachine):
    @precondition(has_approved_reservation)
    @rule(
        index=RESERVATION_INDEXES,
        actor=ACTOR_INDEXES,
        offset=VERSION_OFFSETS,
        minutes=st.none() | MINUTES_AFTER_START,
    )
    def release_reservation(self, index, actor, offset, minutes):
        reservation, user_id = self.select_target(self.model.reservations, index, actor, "release")
        self._advance_past_start(reservation, minutes)
        version = reservation.version + offset
        path = f"/reservations/{reservation.id}/release"
        response = self.driver.send_request(
            user_id, "POST", path, {"version": version, "reason": "Not needed"}
        )
        assert_error(
            response,
            self.model.find_access_error([reservation], user_id, "release")
            or self.model.find_release_error(reservation, version),
        )
        if response.is_success:
            self.model.release_reservations([reservation], user_id)

    @precondition(lambda self: any(item.series_id for item in self.model.reservations))
    @rule(index=RESERVATION_INDEXES, actor=ACTOR_INDEXES)
    def release_series(self, index, actor):
        candidates = [item for item in self.model.reservations if item.series_id]
        target, user_id = self.select_target(candidates, index, actor, "release")
        occurrences = [item for item in candidates if item.series_id == target.series_id]
        path = f"/reservations/series/{target.series_id}/release"
        response = self.driver.send_request(user_id, "POST", path, {"reason": "Not needed"})
        assert_error(response, self.model.find_access_error(occurrences, user_id, "release"))
        released = [
            item
            for item in sorted(occurrences, key=lambda item: item.minutes.start)
            if item.minutes.start > self.model.now
            and self.model.find_release_error(item, item.version) is None
        ]
        if response.is_success and released:
            self.model.release_reservations(released, user_id)

    @precondition(has_approved_reservation)
    @rule(index=RESERVATION_INDEXES, actor=ACTOR_INDEXES, minutes=MINUTES_AFTER_START)
    def check_in(self, index, actor, minutes):
        reservation, user_id = self.select_target(self.model.reservations, index, actor, "check-in")
        self._advance_past_start(reservation, minutes)
        assert_error(
            self.driver.send_request(user_id, "POST", f"/reservations/{reservation.id}/check-in"),
            self.model.find_access_error([reservation], user_id, "check-in")
            or self.model.check_in(reservation),
        )

    @precondition(has_approved_reservation)
    @rule(index=RESERVATION_INDEXES, minutes=MINUTES_AFTER_START)
    def release_no_shows(self, index, minutes):
        reservation, _ = self.select_target(self.model.reservations, index, None, "check-in")
        self._advance_past_start(reservation, minutes)
        self.driver.release_no_shows()
        self.model.release_no_shows()

    @rule(index=USER_INDEXES)
    def cancel_as_operator(self, index):
        fields = ReservationCancellation(user_id=self.user_ids[index], reason="Left")
        self.driver.run_as_operator(cancel_reservations, fields)
        self.model.cancel_as_operator(self.user_ids[index])

    def _advance_past_start(self, reservation, minutes):
        if minutes is not None:
            self.advance_time(max(0, reservation.minutes.start + minutes - self.model.now))
