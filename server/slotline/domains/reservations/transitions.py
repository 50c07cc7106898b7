"""Applies a row of the transition table to locked reservations, with all that follows from it."""

from collections.abc import Sequence
from typing import NamedTuple

from slotline.domains.context import AnyWriteContext, SessionUser
from slotline.domains.notifications.read_state import mark_requests_read
from slotline.domains.notifications.reservation_drafts import build_draft, group_by_series
from slotline.domains.notifications.sending import NotificationDraft, send_notifications
from slotline.domains.reservations.schemas import Reservation
from slotline.domains.reservations.statements import write_transition
from slotline.domains.reservations.transition_table import Party, Transition
from slotline.domains.waitlist.offers import claim_freed_slots


class Actor(NamedTuple):
    party: Party
    user: SessionUser | None = None

    @property
    def user_id(self) -> int | None:
        return self.user.id if self.user else None


OPERATOR = Actor("operator")
SERVER = Actor("server")


async def apply_transition(
    context: AnyWriteContext,
    transition: Transition,
    reservations: Sequence[Reservation],
    actor: Actor,
    reason: str | None = None,
) -> list[Reservation]:
    """Return the changed reservations. This locks users, so it comes last in a transaction."""
    if actor.party not in transition.actors:
        raise ValueError(f"The {actor.party} cannot cause the event {transition.event}")
    if not reservations:
        return []

    batches: dict[Transition, list[Reservation]] = {}
    for item in reservations:
        batches.setdefault(transition.select_variant(item, context.now), []).append(item)
    changed, drafts = [], []
    for variant, batch in batches.items():
        written = await write_transition(
            context.connection,
            variant,
            batch,
            actor_id=actor.user_id,
            now=context.now,
            reason=reason,
        )
        changed += written
        drafts += _build_drafts(variant, written, actor, reason)

    if "pending" in transition.sources:
        await mark_requests_read(context, [item.id for item in changed])
    if transition.frees_time:
        drafts += await claim_freed_slots(context, list({item.resource_id for item in changed}))
    await send_notifications(context, drafts)
    return changed


def _build_drafts(
    transition: Transition, reservations: list[Reservation], actor: Actor, reason: str | None
) -> list[NotificationDraft]:
    if transition.notification is None:
        return []
    notification_type, recipient = transition.notification
    to_administrators = recipient == "other_party" and actor.party == "owner"
    return [
        build_draft(
            notification_type,
            group,
            recipient_ids=[] if to_administrators else [group[0].user_id],
            to_administrators=to_administrators,
            status=transition.target,
            actor_display_name=actor.user.display_name if actor.user else None,
            owner_display_name=group[0].user_display_name if recipient == "other_party" else None,
            reason=reason,
        )
        for group in group_by_series(reservations)
    ]
