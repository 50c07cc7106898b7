"""Emails the links that are due. Web processes do not import this module.

No row is locked while a mail is sent. If the worker is killed meanwhile, the mail is sent again
with a new token.
"""

import logging
from datetime import datetime, timedelta
from typing import NamedTuple

from babel.dates import format_datetime
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy import select, update

from slotline.domains.context import AppContext
from slotline.domains.invitations.links import GeneratedLink, can_email_links, generate_link
from slotline.domains.mail.smtp import (
    REFUSAL_RETRY_INTERVAL,
    MailRefusedError,
    MailServerError,
    build_smtp_config,
    send_mail,
)
from slotline.domains.organisation.service import load_organisation_settings
from slotline.models.accounts import Language, UserRow
from slotline.models.password_links import LinkPurpose, PasswordLinkRow

# Keeps a large batch of invitations from delaying the worker's other jobs.
MAX_MAILS_PER_RUN = 100
# Longer than one mail can take, so that no other worker sends it too.
SENDING_TIMEOUT = timedelta(minutes=5)
OUTAGE_RETRY_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)

# The mail is plain text, so nothing is escaped.
_TEMPLATES = Environment(
    loader=PackageLoader("slotline.domains.invitations"), undefined=StrictUndefined
)


class DueMail(NamedTuple):
    link_id: int
    purpose: LinkPurpose
    expires_at: datetime
    username: str
    display_name: str
    email: str
    language: Language


async def send_password_links(app: AppContext) -> None:
    if not can_email_links(app.settings):
        return
    for _ in range(MAX_MAILS_PER_RUN):
        link = generate_link(app.settings)
        mail = await _claim_due_mail(app, link)
        if mail is None:
            return
        try:
            await _send_link(app, mail, link.url)
        except MailServerError as error:
            logger.warning("The mail server failed; a later run retries: %s", error)
            await _record_result(app, mail, str(error), app.clock() + OUTAGE_RETRY_INTERVAL)
            return
        except MailRefusedError as error:
            logger.warning("Mail to user %r was refused: %s", mail.username, error)
            await _record_result(app, mail, str(error), app.clock() + REFUSAL_RETRY_INTERVAL)
        else:
            await _record_result(app, mail, error=None, retry_at=None)


async def _claim_due_mail(app: AppContext, link: GeneratedLink) -> DueMail | None:
    """Give the most urgent due mail the token of `link`, and return it."""
    now = app.clock()
    statement = (
        select(
            PasswordLinkRow.id,
            PasswordLinkRow.purpose,
            PasswordLinkRow.expires_at,
            UserRow.username,
            UserRow.display_name,
            UserRow.email,
            UserRow.language,
        )
        .join_from(PasswordLinkRow, UserRow)
        .where(
            PasswordLinkRow.mail_due_at <= now,
            PasswordLinkRow.expires_at > now,
            UserRow.active,
            UserRow.email.is_not(None),
        )
        # Resets come first, because their users wait for the mail.
        .order_by(PasswordLinkRow.purpose != "reset", PasswordLinkRow.mail_due_at)
        .limit(1)
        .with_for_update(of=PasswordLinkRow, skip_locked=True)
    )
    async with app.database.begin() as transaction:
        row = (await transaction.execute(statement)).first()
        if row is None:
            return None
        await transaction.execute(
            update(PasswordLinkRow)
            .where(PasswordLinkRow.id == row.id)
            .values(token_hash=link.token_hash, mail_due_at=now + SENDING_TIMEOUT)
        )
    return DueMail._make(row)


async def _send_link(app: AppContext, mail: DueMail, url: str) -> None:
    async with app.database.connect() as connection:
        organisation = await load_organisation_settings(connection)
    time_zone = organisation.time_zone
    text = _TEMPLATES.get_template(f"{mail.purpose}.{mail.language}.txt").render(
        mail._asdict(),
        url=url,
        public_url=app.settings.public_url,
        expiry=format_datetime(mail.expires_at, "d MMMM y, HH:mm", time_zone, mail.language),
        time_zone=time_zone.key,
    )
    # A template's first paragraph is the subject.
    subject, body = text.split("\n\n", maxsplit=1)
    await send_mail(build_smtp_config(app.settings), address=mail.email, subject=subject, body=body)


async def _record_result(
    app: AppContext, mail: DueMail, error: str | None, retry_at: datetime | None
) -> None:
    async with app.database.begin() as transaction:
        await transaction.execute(
            update(PasswordLinkRow)
            .where(PasswordLinkRow.id == mail.link_id)
            .values(mail_due_at=retry_at, last_error=error)
        )
