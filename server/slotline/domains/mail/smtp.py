"""The connection to the organisation's SMTP server. Web processes do not import this module."""

from datetime import timedelta
from email.message import Message
from typing import cast

import idna
from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from slotline.core.config import Settings

SMTP_TIMEOUT_SECONDS = 30
REFUSAL_RETRY_INTERVAL = timedelta(minutes=15)


class MailServerError(Exception):
    """The server is misconfigured, unreachable, or accepts no mail from this sender."""


class MailRefusedError(Exception):
    """The server refused one mail or its recipient, and may accept others."""


class SmtpConfig(ConnectionConfig):
    # The library's address type refuses intranet domains such as example.local.
    MAIL_FROM: str


def build_smtp_config(settings: Settings) -> SmtpConfig:
    if settings.smtp_host is None or settings.mail_from is None:
        raise MailServerError("SLOTLINE_SMTP_HOST and SLOTLINE_MAIL_FROM must both be set")
    if settings.smtp_username is not None and settings.smtp_security == "none":
        raise MailServerError(
            "SLOTLINE_SMTP_USERNAME requires SLOTLINE_SMTP_SECURITY to be starttls or tls"
        )
    try:
        sender = _encode_domain(settings.mail_from)
    except idna.IDNAError as error:
        raise MailServerError(f"The domain of SLOTLINE_MAIL_FROM is invalid: {error}") from error
    return SmtpConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=sender,
        MAIL_FROM_NAME="Slotline",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
        # Explicit, because the library would read environment variables of these names.
        VALIDATE_CERTS=True,
        SUPPRESS_SEND=0,
    )


async def send_mail(config: SmtpConfig, *, address: str, subject: str, body: str) -> None:
    try:
        recipient = _encode_domain(address)
    except idna.IDNAError as error:
        raise MailRefusedError(f"The domain of {address!r} is invalid: {error}") from error
    message = MessageSchema(
        recipients=[NameEmail("", recipient)],
        subject=subject,
        body=body,
        subtype=MessageType.plain,
        # RFC 3834: out-of-office responders do not answer such a mail.
        headers={"Auto-Submitted": "auto-generated"},
    )
    mime_message = cast(Message, await FastMail(config).get_message(message))
    # The library declares the multipart container as base64, which RFC 2045 forbids.
    del mime_message["Content-Transfer-Encoding"]
    try:
        async with Connection(config) as connection:
            await connection.session.send_message(mime_message)
    # SMTPNotSupported and ValueError come from an address that cannot be encoded for this server.
    except (SMTPRecipientsRefused, SMTPDataError, SMTPNotSupported, ValueError) as error:
        raise MailRefusedError(str(error)) from error
    except (ConnectionErrors, SMTPException, OSError) as error:
        raise MailServerError(str(error)) from error


async def probe_mail_server(settings: Settings) -> None:
    """Connect and log in as the worker does, and send nothing. Raises MailServerError."""
    try:
        async with Connection(build_smtp_config(settings)):
            pass
    except (ConnectionErrors, SMTPException) as error:
        raise MailServerError(str(error)) from error


def _encode_domain(address: str) -> str:
    """Write a non-ASCII domain as IDNA (RFC 5891), which is the form that DNS resolves."""
    local_part, _, domain = address.rpartition("@")
    if domain.isascii():
        return address
    return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"
