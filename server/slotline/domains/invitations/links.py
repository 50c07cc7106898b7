"""The address and the lifetime of a link."""

from datetime import timedelta
from typing import NamedTuple

from slotline.core.config import CommandSettings
from slotline.core.errors import FieldErrorCode, InvalidFieldError
from slotline.core.link_secrets import generate_secret, hash_secret
from slotline.models.password_links import LinkPurpose

LIFETIME_BY_PURPOSE: dict[LinkPurpose, timedelta] = {
    "invitation": timedelta(days=7),
    "reset": timedelta(hours=1),
}


class GeneratedLink(NamedTuple):
    url: str
    token_hash: str


def generate_link(settings: CommandSettings) -> GeneratedLink:
    token = generate_secret()
    return GeneratedLink(f"{require_public_url(settings)}/password/{token}", hash_secret(token))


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
