"""A link's token and address. Only the token's hash is stored, so a backup does not reveal it."""

import hashlib
import secrets
from datetime import timedelta
from typing import NamedTuple

from slotline.core.config import CommandSettings
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.models.password_links import LinkPurpose

LIFETIME_BY_PURPOSE: dict[LinkPurpose, timedelta] = {
    "invitation": timedelta(days=7),
    "reset": timedelta(hours=1),
}


class GeneratedLink(NamedTuple):
    url: str
    token_hash: str


def generate_link(settings: CommandSettings) -> GeneratedLink:
    # Hexadecimal, because mail clients leave a trailing "-" or "_" out of a link.
    token = secrets.token_hex(20)
    return GeneratedLink(f"{require_public_url(settings)}/password/{token}", hash_token(token))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def can_email_links(settings: CommandSettings) -> bool:
    return settings.mail_enabled and settings.public_url is not None


def require_public_url(settings: CommandSettings) -> str:
    if settings.public_url is None:
        raise InvalidFieldError(
            "publicUrl",
            FieldErrorCode.PUBLIC_URL_MISSING,
            "A link needs SLOTLINE_PUBLIC_URL, the address that members enter in the app",
        )
    return settings.public_url
