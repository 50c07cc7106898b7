"""Checks the directory, and the mail with invitation and reset links."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from slotline.core.config import Settings
from slotline.domains.checks.result import CheckResult
from slotline.domains.directory.client import DirectoryUnavailableError, has_entries
from slotline.models.accounts import UserRow
from slotline.models.password_links import PasswordLinkRow

# Allows for a large batch of invitations, of which each run sends MAX_MAILS_PER_RUN.
LINK_OVERDUE_AFTER = timedelta(minutes=30)
SYNC_OVERDUE_AFTER = timedelta(hours=1)

_WORKER_HINT = "is `slotline worker` running?"


async def check_password_links(
    connection: AsyncConnection, settings: Settings, now: datetime
) -> CheckResult:
    statement = select(func.count(), func.max(PasswordLinkRow.last_error)).where(
        PasswordLinkRow.expires_at > now,
        PasswordLinkRow.last_error.is_not(None)
        | (PasswordLinkRow.mail_due_at < now - LINK_OVERDUE_AFTER),
    )
    unsent_count, last_error = (await connection.execute(statement)).one()
    if unsent_count:
        cause = f"last error: {last_error}" if last_error else _WORKER_HINT
        return CheckResult(
            "links", "error", f"unsent invitations and resets: {unsent_count}; {cause}"
        )
    if settings.public_url is None:
        detail = "off: SLOTLINE_PUBLIC_URL is not set"
        return CheckResult("links", "warning" if settings.mail_enabled else "ok", detail)
    return CheckResult("links", "ok", f"lead to {settings.public_url}")


async def check_directory(
    connection: AsyncConnection, settings: Settings, now: datetime
) -> CheckResult:
    statement = select(func.count(), func.min(UserRow.directory_checked_at)).where(
        UserRow.active, UserRow.directory_id.is_not(None)
    )
    user_count, checked_at = (await connection.execute(statement)).one()
    if not settings.directory_enabled:
        if user_count:
            detail = f"SLOTLINE_LDAP_URL is not set; directory users: {user_count}"
            return CheckResult("directory", "error", detail)
        return CheckResult("directory", "ok", "off: SLOTLINE_LDAP_URL is not set")
    try:
        if not await has_entries(settings, now):
            detail = "no entry with an id and a username matches the base DN and the user filter"
            return CheckResult("directory", "error", detail)
    except DirectoryUnavailableError as error:
        return CheckResult("directory", "error", error.cause_text)
    if checked_at is not None and checked_at < now - SYNC_OVERDUE_AFTER:
        detail = f"not synchronised since {checked_at:%F %R} UTC; {_WORKER_HINT}"
        return CheckResult("directory", "error", detail)
    return CheckResult("directory", "ok", f"connected to {settings.ldap_url}")
