"""A Hypothesis state machine that compares every answer of the API with BookingModel's."""

import itertools
from dataclasses import replace

from hypothesis import event
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, precondition, rule

from slotline.booking.local_time import OpeningPeriod
from slotline.domains.resources import operator_rules
from slotline.domains.resources.operator_schemas import RuleChanges
from slotline.domains.settings.operator import SettingChanges, update_settings
from tests.guarantees.booking_driver import format_interval, get_error_code
from tests.guarantees.booking_model import DAY, WEEK, ReservationModel
from tests.guarantees.booking_strategies import (
    ACTIONS,
    ACTOR_INDEXES,
    BLACKOUT_STARTS,
    INTERVALS,
    NEW_REQUESTS,
    RESERVATION_INDEXES,
    RESOURCE_INDEXES,
    RESOURCE_RULES,
    UTC_OFFSETS,
    VERSION_OFFSETS,
)


def assert_error(response, expected_code):
    event(f"result: {expected_code or 'success'}")
    assert get_error_code(response) == expected_code, response.text


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, driver):
        super().__init__()
        self.driver = driver
        self.model = driver.reset_data()
        self.user_ids = list(driver.users)
        self.resource_ids = list(self.model.resources)
        self.viewer_ids = itertools.cycle(self.user_ids)
        self.key_numbers = itertools.count()

    @initialize(
        requests=st.lists(NEW_REQUESTS, min_size=6, max_size=6),
        rules=RESOURCE_RULES,
        blackout_start=st.none() | BLACKOUT_STARTS,
    )
    def create_competing_requests(self, requests, rules, blackout_start):
        """Start where a short run can reach a conflict with each rule."""
        for request in requests:
            self.create_reservation(request, repeat=False, by_administrator=False)
        self.change_resource_rules(0, rules)
        if blackout_start is not None:
            self.toggle_blackout(0, blackout_start)
        if self.model.reservations:
            self.change_status(0, None, 0, "approve")

    @rule(request=NEW_REQUESTS, repeat=st.booleans(), by_administrator=st.booleans())
    def create_reservation(self, request, repeat, by_administrator):
        reservation = self._build_reservation(*request)
        administrator_id = self.model.resources[reservation.resource_id].administrator_id
        user_id = administrator_id if by_administrator else reservation.owner_id
        fields = {"ownerId": reservation.owner_id}
        response = self._post_request(user_id, "/reservations", reservation, fields, repeat)
        assert_error(response, self.model.find_request_error(reservation))
        if response.is_success:
            self.model.add_reservations([replace(reservation, id=response.json()["id"])], user_id)

    @rule(
        request=NEW_REQUESTS,
        period=st.sampled_from([("daily", DAY), ("weekly", WEEK)]),
        count=st.integers(1, 4),
        skip_conflicts=st.booleans(),
        repeat=st.booleans(),
    )
    def create_series(self, request, period, count, skip_conflicts, repeat):
        first = self._build_reservation(*request)
        frequency, step = period
        accepted = []
        for offset in range(0, count * step, step):
            minutes = range(first.minutes.start + offset, first.minutes.stop + offset)
            occurrence = replace(first, minutes=minutes)
            if self.model.find_request_error(occurrence, accepted) is None:
                accepted.append(occurrence)
        error = self.model.find_group_error(first) or self.model.find_duration_error(
            first.resource_id, first.minutes
        )
        if len(accepted) < (1 if skip_conflicts else count):
            error = error or "occurrences_unavailable"

        recurrence = {"frequency": frequency, "occurrenceCount": count}
        fields = {"timeZone": "UTC", "recurrence": recurrence, "skipConflicts": skip_conflicts}
        response = self._post_request(first.owner_id, "/reservations/series", first, fields, repeat)
        assert_error(response, error)
        if response.is_success:
            for occurrence, item in zip(accepted, response.json()["items"], strict=True):
                occurrence.id, occurrence.series_id = item["id"], item["seriesId"]
            self.model.add_reservations(accepted, first.owner_id)

    @precondition(lambda self: self.model.reservations)
    @rule(index=RESERVATION_INDEXES, actor=ACTOR_INDEXES, offset=VERSION_OFFSETS, minutes=INTERVALS)
    def edit_reservation(self, index, actor, offset, minutes):
        reservation, user_id = self.select_target(self.model.reservations, index, actor, "edit")
        version = reservation.version + offset
        body = {**format_interval(minutes), "version": version}
        response = self.driver.send_request(user_id, "PUT", f"/reservations/{reservation.id}", body)
        rule_error = self.model.find_request_error(replace(reservation, minutes=minutes))
        assert_error(
            response,
            self.model.find_access_error([reservation], user_id, "edit")
            or self.model.find_state_error(reservation, "edit", version)
            or (rule_error if minutes != reservation.minutes else None),
        )
        if response.is_success:
            reservation.minutes, reservation.version = minutes, version + 1
            reservation.is_checked_in = False

    @precondition(lambda self: self.model.reservations)
    @rule(index=RESERVATION_INDEXES, actor=ACTOR_INDEXES, offset=VERSION_OFFSETS, action=ACTIONS)
    def change_status(self, index, actor, offset, action):
        reservation, user_id = self.select_target(self.model.reservations, index, actor, action)
        path = f"/reservations/{reservation.id}/{action}"
        body = {"version": reservation.version + offset}
        assert_error(
            self.driver.send_request(user_id, "POST", path, body),
            self.model.find_access_error([reservation], user_id, action)
            or self.model.apply_action([reservation], action, offset)[reservation.id],
        )

    @precondition(lambda self: any(item.series_id for item in self.model.reservations))
    @rule(index=RESERVATION_INDEXES, actor=ACTOR_INDEXES, action=ACTIONS)
    def change_series_status(self, index, actor, action):
        candidates = [item for item in self.model.reservations if item.series_id]
        target, user_id = self.select_target(candidates, index, actor, action)
        occurrences = [item for item in candidates if item.series_id == target.series_id]
        path = f"/reservations/series/{target.series_id}/{action}"
        response = self.driver.send_request(user_id, "POST", path)
        assert_error(response, self.model.find_access_error(occurrences, user_id, action))
        if response.is_success:
            errors = {
                result["reservation"]["id"]: result["error"] and result["error"]["code"]
                for result in response.json()["results"]
            }
            pending = [item for item in occurrences if item.status == "pending"]
            assert errors == self.model.apply_action(pending, action)

    @rule(index=RESOURCE_INDEXES, rules=RESOURCE_RULES)
    def change_resource_rules(self, index, rules):
        resource_id = self.resource_ids[index]
        resource = replace(self.model.resources[resource_id], **rules)
        if not self.model.resources[resource_id].check_in_minutes:
            resource.check_in_since = self.model.now
        self.model.resources[resource_id] = resource
        changes = RuleChanges.model_validate(rules)
        open_minutes = resource.open_minutes
        periods = [
            OpeningPeriod(weekday, open_minutes.start, open_minutes.stop) for weekday in range(1, 8)
        ]
        self.driver.run_as_operator(operator_rules.set_rules, resource_id, changes)
        self.driver.run_as_operator(operator_rules.set_opening_hours, resource_id, periods)

    @rule(
        min_minutes=st.sampled_from([15, 30]),
        allow_overlap=st.booleans(),
        zone=st.sampled_from(list(UTC_OFFSETS)),
        elapsed_minutes=st.sampled_from([0, 1, 30]),
    )
    def change_settings_and_time(self, min_minutes, allow_overlap, zone, elapsed_minutes):
        changes = SettingChanges(
            min_minutes=min_minutes, allow_overlap_pending=allow_overlap, time_zone=zone
        )
        self.driver.run_as_operator(update_settings, changes)
        self.model.min_minutes = min_minutes
        self.model.allow_overlap_pending = allow_overlap
        self.model.utc_offset = UTC_OFFSETS[zone]
        self.advance_time(elapsed_minutes)

    @rule(index=RESOURCE_INDEXES, start=BLACKOUT_STARTS)
    def toggle_blackout(self, index, start):
        resource = self.model.resources[self.resource_ids[index]]
        path = f"/resources/{self.resource_ids[index]}/blackouts"
        if resource.blackouts:
            self.model.waive_check_in(self.resource_ids[index])
            path = f"{path}/{resource.blackouts.popitem()[0]}"
            self.driver.send_request(resource.administrator_id, "DELETE", path).raise_for_status()
        elif start + 15 > self.model.now:
            minutes = range(start, start + 15)
            body = {**format_interval(minutes), "reason": "Maintenance"}
            response = self.driver.send_request(resource.administrator_id, "POST", path, body)
            resource.blackouts[response.raise_for_status().json()["id"]] = minutes
            affected = [
                item
                for item in self.model.list_held()
                if item.resource_id == self.resource_ids[index] and self.model.is_in_blackout(item)
            ]
            self.model.notify_owners(affected, "resource_closed")

    @invariant()
    def check_next_viewer(self):
        """A difference persists, so checking one user after each step finds it."""
        user_id = next(self.viewer_ids)
        reservations = self.driver.list_items(user_id, "/reservations?limit=200")
        assert {
            item["id"]: (item["start"], item["end"], item["status"], item["version"])
            for item in reservations
        } == {
            item.id: (*format_interval(item.minutes).values(), item.status, item.version)
            for item in self.model.reservations
            if self.model.is_visible(item, user_id)
        }
        notifications = self.driver.list_items(user_id, "/notifications?afterId=0&limit=200")
        received = [(item["type"], item["refId"]) for item in notifications]
        assert received == self.model.notifications[user_id]

    def advance_time(self, minutes):
        self.driver.factory.clock.advance(minutes=minutes)
        self.model.now += minutes

    def _build_reservation(self, resource_index, user_index, minutes):
        owner_id = self.user_ids[user_index]
        return ReservationModel(self.resource_ids[resource_index], owner_id, minutes)

    def _post_request(self, user_id, path, reservation, fields, repeat):
        """Send a request, and with `repeat` send it again under the same Idempotency-Key."""
        body = {"resourceId": reservation.resource_id, **format_interval(reservation.minutes)}
        headers = {"Idempotency-Key": str(next(self.key_numbers))}
        arguments = (user_id, "POST", path, body | fields, headers)
        response = self.driver.send_request(*arguments)
        if repeat:
            assert self.driver.send_request(*arguments).json() == response.json()
        return response

    def select_target(self, reservations, index, actor_index, action):
        likely_status = "approved" if action in ("release", "check-in") else "pending"
        candidates = [
            item for item in reservations if item.status == likely_status
        ] * 4 + reservations
        reservation = candidates[index % len(candidates)]
        if actor_index is None:
            allowed_ids = self.model.list_allowed_user_ids(reservation, action)
            return reservation, allowed_ids[index % len(allowed_ids)]
        return reservation, self.user_ids[actor_index]
