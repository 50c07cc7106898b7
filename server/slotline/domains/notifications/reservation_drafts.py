"""Drafts of notifications about reservations."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any, Protocol, TypeVar

from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.sending import NotificationDraft
from slotline.models.notifications import NotificationType


class ReservationSummary(Protocol):
    @property
    def id(self) -> int: ...
    @property
    def resource_id(self) -> int: ...
    @property
    def resource_name(self) -> str: ...
    @property
    def user_id(self) -> int: ...
    @property
    def series_id(self) -> int | None: ...
    @property
    def start(self) -> datetime: ...
    @property
    def end(self) -> datetime: ...


SummaryT = TypeVar("SummaryT", bound=ReservationSummary)


def group_by_series(reservations: Iterable[SummaryT]) -> list[list[SummaryT]]:
    """Return one group for each series and owner, and one for each single reservation."""
    groups: dict[object, list[SummaryT]] = {}
    for item in reservations:
        key = item.id if item.series_id is None else (item.series_id, item.user_id)
        groups.setdefault(key, []).append(item)
    return list(groups.values())


def build_draft(
    notification_type: NotificationType,
    group: Sequence[ReservationSummary],
    *,
    recipient_ids: Sequence[int] = (),
    to_administrators: bool = False,
    **params: Any,
) -> NotificationDraft:
    """Describe one reservation, or several occurrences of one series, in one notification."""
    first = group[0]
    return NotificationDraft(
        type=notification_type,
        ref_id=first.id,
        resource_id=first.resource_id,
        params=NotificationParams(
            resource_name=first.resource_name,
            start=first.start,
            end=first.end,
            series_id=first.series_id,
            occurrence_count=None if first.series_id is None else len(group),
            **params,
        ),
        recipient_ids=recipient_ids,
        to_administrators=to_administrators,
    )
