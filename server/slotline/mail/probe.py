from aiosmtplib import SMTPException
from fastapi_mail.connection import Connection
from fastapi_mail.errors import ConnectionErrors

from slotline.config import Settings
from slotline.mail.smtp import MailServerError, build_smtp_config

__all__ = ["MailServerError", "probe_mail_server"]


async def probe_mail_server(settings: Settings) -> None:
    """Connect and log in as the worker does, and send nothing. Raises MailServerError."""
    try:
        async with Connection(build_smtp_config(settings)):
            pass
    except (ConnectionErrors, SMTPException) as error:
        raise MailServerError(str(error)) from error
