"""Every change of a reservation's state: from, to, who may make it, and who is told."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any, Literal

from sqlalchemy import BigInteger, DateTime, Text, bindparam, func

from slotline.booking.intervals import MINUTE
from slotline.booking.schedule import BookingPolicy
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.reservations.schemas import Reservation
from slotline.models.notifications import NotificationType
from slotline.models.reservations import EventType, FinalStatus, ReservationStatus

Party = Literal["owner", "administrator", "operator", "server"]
# The other party is the administrators when the owner acts, and otherwise the owner.
Recipient = Literal["owner", "other_party"]
Precondition = Callable[[Reservation, BookingPolicy, datetime], ErrorCode | None]

CHECK_IN_LEAD_TIME = timedelta(minutes=15)

# The parameters that `Transition.columns` can use.
NOW = bindparam("now", type_=DateTime(timezone=True))
ACTOR_ID = bindparam("event_actor_id", type_=BigInteger)
REASON = bindparam("event_reason", type_=Text)

_FINAL_STATUS_ERRORS: dict[ReservationStatus, ErrorCode] = {
    "approved": ErrorCode.ALREADY_REVIEWED,
    "rejected": ErrorCode.ALREADY_REVIEWED,
    "cancelled": ErrorCode.ALREADY_CANCELLED,
}
_RELEASE_STATUS_ERRORS: Mapping[ReservationStatus, ErrorCode] = {
    "pending": ErrorCode.RELEASE_NOT_ALLOWED,
    "rejected": ErrorCode.RELEASE_NOT_ALLOWED,
    "cancelled": ErrorCode.ALREADY_CANCELLED,
}


@dataclass(frozen=True, kw_only=True, eq=False)
class Transition:
    event: EventType
    sources: tuple[ReservationStatus, ...]
    target: FinalStatus
    actors: tuple[Party, ...]
    notification: tuple[NotificationType, Recipient] | None = None
    # What it writes besides the status.
    columns: Mapping[str, Any] = field(default_factory=dict)
    # The refusal for each status that is not a source.
    status_errors: Mapping[ReservationStatus, ErrorCode] = field(
        default_factory=_FINAL_STATUS_ERRORS.copy
    )
    precondition: Precondition | None = None
    # Replaces this transition from the reservation's start.
    after_start: "Transition | None" = None

    @property
    def frees_time(self) -> bool:
        return self.target != "approved" or "end_at" in self.columns

    def select_variant(self, reservation: Reservation, now: datetime) -> "Transition":
        return self.after_start if self.after_start and reservation.start <= now else self

    def find_error(
        self, reservation: Reservation, policy: BookingPolicy, version: int | None, now: datetime
    ) -> ApiError | None:
        """The precondition comes before the version, so that a repeat learns what happened."""
        is_source = reservation.status in self.sources
        if (
            is_source
            and self.precondition
            and (code := self.precondition(reservation, policy, now))
        ):
            return ApiError(code)
        return self.find_state_error(reservation, version)

    def find_state_error(self, reservation: Reservation, version: int | None) -> ApiError | None:
        if reservation.status not in self.sources:
            return ApiError(self.status_errors[reservation.status])
        if version not in (None, reservation.version):
            return ApiError(ErrorCode.VERSION_MISMATCH)
        return None


def _check_release(
    reservation: Reservation, _policy: BookingPolicy, now: datetime
) -> ErrorCode | None:
    if not reservation.allow_release:
        return ErrorCode.RELEASE_NOT_ALLOWED
    # In its last minute there is no time left to give back.
    has_ended = reservation.start <= now and reservation.end <= now + MINUTE
    return ErrorCode.ALREADY_ENDED if has_ended else None


def _check_check_in(
    reservation: Reservation, policy: BookingPolicy, now: datetime
) -> ErrorCode | None:
    is_due = reservation.start - CHECK_IN_LEAD_TIME <= now < reservation.end
    return None if policy.check_in_minutes and is_due else ErrorCode.CHECK_IN_NOT_OPEN


_REVIEW_COLUMNS = {"reviewed_by": ACTOR_ID, "reviewed_at": NOW}

APPROVE = Transition(
    event="approved",
    sources=("pending",),
    target="approved",
    actors=("administrator",),
    notification=("reservation_reviewed", "owner"),
    columns=_REVIEW_COLUMNS,
)
# Part of a create, whose own notification says that the reservation is approved.
APPROVE_AUTOMATICALLY = Transition(
    event="auto_approved",
    sources=("pending",),
    target="approved",
    actors=("server",),
    columns=_REVIEW_COLUMNS,
)
REJECT = Transition(
    event="rejected",
    sources=("pending",),
    target="rejected",
    actors=("administrator",),
    notification=("reservation_reviewed", "owner"),
    columns={**_REVIEW_COLUMNS, "reject_reason": REASON},
)
CANCEL = Transition(
    event="cancelled",
    sources=("pending",),
    target="cancelled",
    # The operator's is part of deactivating the owner.
    actors=("owner", "operator"),
)
CANCEL_AS_OPERATOR = Transition(
    event="cancelled",
    sources=("pending", "approved"),
    target="cancelled",
    actors=("operator",),
    notification=("reservation_reviewed", "owner"),
)
END_EARLY = Transition(
    event="ended_early",
    sources=("approved",),
    target="approved",
    actors=("owner", "administrator"),
    notification=("reservation_released", "other_party"),
    columns={"end_at": func.date_trunc("minute", NOW, type_=NOW.type) + MINUTE},
    status_errors=_RELEASE_STATUS_ERRORS,
    precondition=_check_release,
)
RELEASE = Transition(
    event="released",
    sources=("approved",),
    target="cancelled",
    actors=("owner", "administrator"),
    notification=("reservation_released", "other_party"),
    status_errors=_RELEASE_STATUS_ERRORS,
    precondition=_check_release,
    after_start=END_EARLY,
)
CHECK_IN = Transition(
    event="checked_in",
    sources=("approved",),
    target="approved",
    actors=("owner", "administrator"),
    columns={"checked_in_at": NOW},
    status_errors=dict.fromkeys(("pending", "rejected", "cancelled"), ErrorCode.CHECK_IN_NOT_OPEN),
    precondition=_check_check_in,
)
RELEASE_NO_SHOW = Transition(
    event="no_show",
    sources=("approved",),
    target="cancelled",
    actors=("server",),
    notification=("reservation_no_show", "owner"),
)
