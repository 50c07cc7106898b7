"""Forgot password, which anybody can ask for."""

from datetime import datetime

from sqlalchemy import Insert, func, insert, literal, select

from slotline.domains.accounts.queries import filter_by_username_or_email
from slotline.domains.accounts.throttle import record_attempt
from slotline.domains.context import AppContext
from slotline.domains.invitations.links import LIFETIME_BY_PURPOSE, can_email_links
from slotline.domains.invitations.schemas import PasswordResetRequest, SignInOptions
from slotline.domains.organisation.service import load_organisation_settings
from slotline.models.accounts import UserRow
from slotline.models.password_links import PasswordLinkRow

# From one client address, within the throttle's window.
MAX_REQUESTS_PER_USERNAME = 5
MAX_REQUESTS_PER_ADDRESS = 50
# From all addresses, so that nobody can flood a mailbox. Further requests send nothing.
MAX_OPEN_RESET_LINKS = 3

_ANY_USERNAME = ""


async def load_sign_in_options(app: AppContext) -> SignInOptions:
    async with app.database.connect() as connection:
        organisation = await load_organisation_settings(connection)
    return SignInOptions(
        password_reset_enabled=can_email_links(app.settings),
        directory_enabled=app.settings.directory_enabled,
        help_contact=organisation.help_contact,
    )


async def request_password_reset(
    app: AppContext, client_address: str, request: PasswordResetRequest
) -> None:
    """Queue a mail if the account can get one, and leave its password and other links alone.

    The same statements run for any username, so that the duration reveals no account.
    """
    now = app.clock()
    limits = [
        (_ANY_USERNAME, MAX_REQUESTS_PER_ADDRESS),
        (request.username, MAX_REQUESTS_PER_USERNAME),
    ]
    async with app.database.begin() as transaction:
        for username, max_count in limits:
            await record_attempt(
                transaction, "request_reset", username, client_address, now=now, max_count=max_count
            )
        if can_email_links(app.settings):
            await transaction.execute(_build_link_insert(request.username, now))


def _build_link_insert(username: str, now: datetime) -> Insert:
    open_link_count = select(func.count()).where(
        PasswordLinkRow.user_id == UserRow.id,
        PasswordLinkRow.purpose == "reset",
        PasswordLinkRow.expires_at > now,
    )
    values = {
        "user_id": UserRow.id,
        "purpose": literal("reset"),
        "created_at": literal(now),
        "expires_at": literal(now + LIFETIME_BY_PURPOSE["reset"]),
        "mail_due_at": literal(now),
    }
    rows = select(*values.values()).where(
        filter_by_username_or_email(username),
        UserRow.active,
        ~UserRow.is_directory_user,
        UserRow.email.is_not(None),
        open_link_count.scalar_subquery() < MAX_OPEN_RESET_LINKS,
    )
    return insert(PasswordLinkRow).from_select(list(values), rows)
