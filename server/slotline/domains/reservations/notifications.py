"""Drafts of notifications about reservations."""

from collections.abc import Iterable, Sequence
from typing import Any

from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.sending import NotificationDraft
from slotline.domains.reservations.schemas import Reservation
from slotline.models.notifications import NotificationType


def group_by_series(reservations: Iterable[Reservation]) -> list[list[Reservation]]:
    """Return one group for each series and owner, and one for each single reservation."""
    groups: dict[object, list[Reservation]] = {}
    for item in reservations:
        key = item.id if item.series_id is None else (item.series_id, item.user_id)
        groups.setdefault(key, []).append(item)
    return list(groups.values())


def build_draft(
    notification_type: NotificationType,
    group: Sequence[Reservation],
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
