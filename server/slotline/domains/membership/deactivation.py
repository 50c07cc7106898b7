"""Deactivates and activates accounts, with a fixed number of statements for any number of them."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.domains.accounts.queries import get_user, lock_users
from slotline.domains.accounts.revocation import revoke_access, revoke_password_links
from slotline.domains.accounts.users import require_remaining_operator
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.membership.holdings import (
    list_owned_reservations,
    list_solely_administered_resources,
)
from slotline.domains.reservations.operator import cancel_requests_of_users
from slotline.domains.resource_events import publish_administrator_changes
from slotline.domains.resources.closures import AffectedReservation
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids
from slotline.models.reservations import IS_APPROVED, IS_PENDING, ReservationRow


class DeactivationPreview(NamedTuple):
    pending: list[AffectedReservation]
    approved_ahead: list[AffectedReservation]
    # The names of the resources that are left without an active administrator.
    unreviewed_resources: list[str]


class Deactivation(NamedTuple):
    ended_session_count: int
    cancelled_request_count: int
    approved_ahead: list[AffectedReservation]
    unreviewed_resources: list[str]


async def preview_deactivation(
    connection: AsyncConnection, user_ids: Collection[int], now: datetime
) -> DeactivationPreview:
    return DeactivationPreview(
        await list_owned_reservations(connection, user_ids, IS_PENDING),
        await _list_approved_ahead(connection, user_ids, now),
        await list_solely_administered_resources(connection, user_ids),
    )


async def deactivate_user(context: OperatorContext, user_id: int) -> Deactivation:
    user = await get_user(context.connection, user_id)
    deactivation = await deactivate_users(context, [user_id])
    if user.active:
        await record_activity(context, "user.deactivate", user.username, subject_id=user_id)
    return deactivation


async def activate_user(context: OperatorContext, user_id: int) -> None:
    user = await get_user(context.connection, user_id)
    await activate_users(context, [user_id])
    if not user.active:
        await record_activity(context, "user.activate", user.username, subject_id=user_id)


async def deactivate_users(
    context: OperatorContext, user_ids: Collection[int], *, by_directory: bool = False
) -> Deactivation:
    """End the users' access and cancel their pending requests. Approved reservations remain."""
    if not user_ids:
        return Deactivation(0, 0, [], [])
    transaction = context.connection
    unreviewed_resources = await list_solely_administered_resources(transaction, user_ids)
    # Resources and reservations are locked before the users' rows.
    cancelled_requests = await cancel_requests_of_users(context, user_ids)
    await _set_active(context, user_ids, active=False, by_directory=by_directory)
    # Revocation keeps a later activation from reviving a session, a feed or a link.
    session_count = await revoke_access(transaction, user_ids, context.now)
    await revoke_password_links(transaction, user_ids)
    await require_remaining_operator(context, "active")
    approved_ahead = await _list_approved_ahead(transaction, user_ids, context.now)
    return Deactivation(
        session_count, len(cancelled_requests), approved_ahead, unreviewed_resources
    )


async def activate_users(context: OperatorContext, user_ids: Collection[int]) -> None:
    await _set_active(context, user_ids, active=True)


async def _set_active(
    context: OperatorContext, user_ids: Collection[int], *, active: bool, by_directory: bool = False
) -> None:
    await lock_users(context.connection, user_ids)
    await context.connection.execute(
        update(UserRow)
        .where(filter_by_ids(UserRow.id, user_ids))
        .values(active=active, is_deactivated_by_directory=by_directory)
    )
    await publish_administrator_changes(context.connection, user_ids)


async def _list_approved_ahead(
    connection: AsyncConnection, user_ids: Collection[int], now: datetime
) -> list[AffectedReservation]:
    is_ahead = ReservationRow.end_at > now
    return await list_owned_reservations(connection, user_ids, IS_APPROVED & is_ahead)
