"""Offers a time to those who wait for it, once the booking rules accept it."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, delete, select

from slotline.booking.intervals import MINUTE, Interval
from slotline.booking.schedule import BookingPolicy
from slotline.core.clock import floor_to_minute
from slotline.domains.context import AnyWriteContext, AppContext, OperatorContext
from slotline.domains.notifications.schemas import NotificationParams
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.schedules.policies import load_policies, lock_resources
from slotline.domains.schedules.violations import find_violations
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_id_parameter
from slotline.models.resources import ResourceRow
from slotline.models.waitlist import WaitlistEntryRow


class _Entry(NamedTuple):
    id: int
    resource_id: int
    user_id: int
    start: datetime
    end: datetime


class _Offer(NamedTuple):
    entry: _Entry
    policy: BookingPolicy
    interval: Interval


_SELECT_ENTRIES = (
    select(
        WaitlistEntryRow.id,
        WaitlistEntryRow.resource_id,
        WaitlistEntryRow.user_id,
        WaitlistEntryRow.start_at,
        WaitlistEntryRow.end_at,
    )
    .join_from(WaitlistEntryRow, ResourceRow)
    .join(UserRow, UserRow.id == WaitlistEntryRow.user_id)
    .where(
        filter_by_id_parameter(WaitlistEntryRow.resource_id, "resource_ids"),
        WaitlistEntryRow.end_at > bindparam("now"),
        ResourceRow.active,
        UserRow.active,
    )
    .order_by(WaitlistEntryRow.id)
)
_DELETE_ENTRIES = (
    delete(WaitlistEntryRow)
    .where(filter_by_id_parameter(WaitlistEntryRow.id, "entry_ids"))
    .returning(WaitlistEntryRow.id)
)
SELECT_AWAITED_RESOURCE_IDS = select(WaitlistEntryRow.resource_id).distinct()


async def claim_freed_slots(
    context: AnyWriteContext, resource_ids: Collection[int]
) -> list[NotificationDraft]:
    """Delete the entries that can now be booked, and return a `slot_available` for each.

    The caller holds the locks of `resource_ids`, and passes the result to send_notifications.
    """
    return await _claim_entries(context, await _load_entries(context, resource_ids))


async def offer_freed_slots(app: AppContext) -> None:
    """The job for what no use case announces: the advance limit, group members, direct SQL."""
    async with app.database.connect() as connection:
        resource_ids = list(await connection.scalars(SELECT_AWAITED_RESOURCE_IDS))
    for resource_id in resource_ids:
        async with app.database.begin() as connection:
            context = OperatorContext(connection, app.clock(), app.settings)
            await lock_resources(connection, [resource_id])
            entries = await _load_entries(context, [resource_id])
            # The rest of an interval that has begun is offered only when a change frees it.
            future_entries = [entry for entry in entries if entry.start > context.now]
            drafts = await _claim_entries(context, future_entries)
            await send_notifications(context, drafts)


async def _load_entries(context: AnyWriteContext, resource_ids: Collection[int]) -> list[_Entry]:
    parameters = {"resource_ids": list(resource_ids), "now": context.now}
    return [_Entry(*row) for row in await context.connection.execute(_SELECT_ENTRIES, parameters)]


async def _claim_entries(
    context: AnyWriteContext, entries: list[_Entry]
) -> list[NotificationDraft]:
    offers = await _find_offers(context, entries) if entries else {}
    if not offers:
        return []
    # An entry that its owner has removed in the meantime is not returned.
    claimed_ids = await context.connection.scalars(_DELETE_ENTRIES, {"entry_ids": list(offers)})
    return [_build_draft(offers[entry_id]) for entry_id in sorted(claimed_ids)]


async def _find_offers(context: AnyWriteContext, entries: list[_Entry]) -> dict[int, _Offer]:
    """Map the id of each bookable entry to the first of its intervals that the rules accept."""
    policies = await load_policies(context.connection, {entry.resource_id for entry in entries})
    policies_by_id = {policy.resource_id: policy for policy in policies}
    candidates = [
        candidate
        for entry in entries
        for candidate in _list_candidates(entry, policies_by_id[entry.resource_id], context.now)
    ]
    requests = [(policy, interval, entry.user_id) for entry, policy, interval in candidates]
    violations = await find_violations(context.connection, requests, context.now)
    offers: dict[int, _Offer] = {}
    for candidate, violation in zip(candidates, violations, strict=True):
        if violation is None:
            offers.setdefault(candidate.entry.id, candidate)
    return offers


def _list_candidates(entry: _Entry, policy: BookingPolicy, now: datetime) -> list[_Offer]:
    """Return the entry's interval or, once it has begun, what a reservation ending now leaves."""
    next_minute = floor_to_minute(now) + MINUTE
    starts = [entry.start] if entry.start > now else [next_minute, next_minute + policy.buffer]
    return [_Offer(entry, policy, Interval(start, entry.end)) for start in starts]


def _build_draft(offer: _Offer) -> NotificationDraft:
    entry, policy, interval = offer
    return NotificationDraft(
        type="slot_available",
        ref_id=entry.resource_id,
        resource_id=entry.resource_id,
        params=NotificationParams(
            resource_name=policy.resource_name, start=interval.start, end=interval.end
        ),
        recipient_ids=[entry.user_id],
    )
