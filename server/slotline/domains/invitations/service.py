"""The operator invites users, or sends one a reset link."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, delete, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.domains.accounts.credentials import require_local_account
from slotline.domains.accounts.queries import get_user, list_users, lock_users
from slotline.domains.accounts.schemas import User
from slotline.domains.activity.service import record_activity
from slotline.domains.context import OperatorContext
from slotline.domains.invitations.links import (
    LIFETIME_BY_PURPOSE,
    generate_link,
    require_public_url,
)
from slotline.models.accounts import UserRow
from slotline.models.filters import filter_by_ids
from slotline.models.password_links import LinkPurpose, PasswordLinkRow

# An active local user who has never chosen a password: they have none, or a one-time password.
IS_NEW_USER = (
    UserRow.active
    & ~UserRow.is_directory_user
    & (UserRow.password_hash.is_(None) | UserRow.must_change_password)
)


class IssuedLink(NamedTuple):
    user_id: int
    username: str
    display_name: str
    email: str | None
    # The link for the operator to hand over, or None if the worker emails it.
    url: str | None
    expires_at: datetime


async def invite_users(
    context: OperatorContext, user_ids: Collection[int], *, by_email: bool = True
) -> list[IssuedLink]:
    """Replace the users' invitations. A password that they have works until the link is used."""
    links = await _issue_links(context, user_ids, "invitation", by_email=by_email)
    if len(links) == 1:
        await record_activity(
            context, "user.invite", links[0].username, subject_id=links[0].user_id
        )
    elif links:
        await record_activity(context, "user.invite", details={"count": len(links)})
    return links


async def issue_reset_link(
    context: OperatorContext, user_id: int, *, by_email: bool = True
) -> IssuedLink:
    user = await get_user(context.connection, user_id)
    [link] = await _issue_links(context, [user_id], "reset", by_email=by_email)
    await record_activity(context, "user.reset_password", user.username, subject_id=user_id)
    return link


async def list_uninvited_user_ids(connection: AsyncConnection, now: datetime) -> list[int]:
    """Return the new users who have no open invitation."""
    statement = select(UserRow.id).where(IS_NEW_USER, ~filter_invited(now)).order_by(UserRow.id)
    return list(await connection.scalars(statement))


async def count_open_invitations(connection: AsyncConnection, now: datetime) -> int:
    statement = select(func.count()).select_from(UserRow).where(filter_invited(now))
    return (await connection.execute(statement)).scalar_one()


def filter_invited(now: datetime) -> ColumnElement[bool]:
    return exists().where(
        PasswordLinkRow.user_id == UserRow.id,
        PasswordLinkRow.purpose == "invitation",
        PasswordLinkRow.expires_at > now,
    )


async def _issue_links(
    context: OperatorContext, user_ids: Collection[int], purpose: LinkPurpose, *, by_email: bool
) -> list[IssuedLink]:
    require_public_url(context.settings)
    await lock_users(context.connection, user_ids)
    expires_at = context.now + LIFETIME_BY_PURPOSE[purpose]
    links, rows = [], []
    for user in await list_users(context.connection, filter_by_ids(UserRow.id, user_ids)):
        _require_active_local_account(user)
        is_emailed = by_email and context.settings.mail_enabled and user.email is not None
        url, token_hash = (None, None) if is_emailed else generate_link(context.settings)
        links.append(
            IssuedLink(user.id, user.username, user.display_name, user.email, url, expires_at)
        )
        rows.append(
            {
                "user_id": user.id,
                "purpose": purpose,
                "token_hash": token_hash,
                "created_at": context.now,
                "expires_at": expires_at,
                "mail_due_at": context.now if is_emailed else None,
            }
        )
    await context.connection.execute(
        delete(PasswordLinkRow).where(
            filter_by_ids(PasswordLinkRow.user_id, user_ids), PasswordLinkRow.purpose == purpose
        )
    )
    if rows:
        await context.connection.execute(insert(PasswordLinkRow), rows)
    return links


def _require_active_local_account(user: User) -> None:
    require_local_account(user)
    if not user.active:
        raise InvalidFieldError(
            "userId",
            FieldErrorCode.USER_INACTIVE,
            f"The user {user.username!r} is deactivated",
            {"username": user.username},
        )
