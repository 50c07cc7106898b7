"""Opens a link and uses it. Opening changes nothing, because mail scanners open links too."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.errors import ApiError, ErrorCode
from slotline.core.link_secrets import hash_secret
from slotline.domains.accounts.credentials import create_credential, store_credential
from slotline.domains.accounts.queries import lock_users
from slotline.domains.context import AppContext
from slotline.domains.invitations.schemas import PasswordChoice
from slotline.models.accounts import UserRow
from slotline.models.password_links import LinkPurpose, PasswordLinkRow


class OpenLink(NamedTuple):
    purpose: LinkPurpose
    user_id: int
    username: str
    display_name: str
    is_operator: bool


class InvalidLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "The link is unknown, used or expired")


async def open_link(app: AppContext, token: str) -> OpenLink:
    async with app.database.connect() as connection:
        return await _get_link(connection, token, app.clock())


async def redeem_link(
    app: AppContext, client_address: str, token: str, choice: PasswordChoice
) -> None:
    """Set the password, and end the user's sessions, calendar feed and links."""
    link = await open_link(app, token)
    async with app.password_queue.acquire_slot(client_address):
        credential = await create_credential(choice.password)
    async with app.database.begin() as transaction:
        await lock_users(transaction, [link.user_id])
        # Another request may have used the link during the hashing.
        await _get_link(transaction, token, app.clock())
        await store_credential(transaction, link.user_id, credential, app.clock())


async def _get_link(connection: AsyncConnection, token: str, now: datetime) -> OpenLink:
    statement = (
        select(
            PasswordLinkRow.purpose,
            UserRow.id,
            UserRow.username,
            UserRow.display_name,
            UserRow.is_operator,
        )
        .join_from(PasswordLinkRow, UserRow)
        .where(
            PasswordLinkRow.token_hash == hash_secret(token),
            PasswordLinkRow.expires_at > now,
            UserRow.active,
            ~UserRow.is_directory_user,
        )
    )
    row = (await connection.execute(statement)).first()
    if row is None:
        raise InvalidLinkError
    return OpenLink(*row)
