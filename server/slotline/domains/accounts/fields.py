"""The rules for an account's fields, whether a command, a form or a file supplies them."""

import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator
from pydantic_core import PydanticCustomError

from slotline.core.operator_fields import SINGLE_LINE, normalize_name
from slotline.core.schema_types import constrain_text
from slotline.core.text import remove_invisible_characters
from slotline.models.accounts import (
    MAX_DISPLAY_NAME_LENGTH,
    MAX_EMAIL_LENGTH,
    MAX_USERNAME_LENGTH,
    Role,
)

# These separate the names in a spreadsheet's `admins` and `groups` cells.
NAME_SEPARATORS = ",;"

_EMAIL_PATTERN = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)*")


def normalize_identifier(name: str) -> str:
    """Give usernames, or group names, that look alike one spelling."""
    return normalize_name(remove_invisible_characters(name))


def is_email_address(text: str) -> bool:
    # Only the shape is checked: an internal mail server may use a domain such as .local.
    return len(text) <= MAX_EMAIL_LENGTH and _EMAIL_PATTERN.fullmatch(text) is not None


def _validate_identifier(name: str) -> str:
    if any(separator in name for separator in NAME_SEPARATORS):
        raise PydanticCustomError("contains_separator", "must not contain a comma or a semicolon")
    return normalize_identifier(name)


def _validate_email(text: str) -> str | None:
    address = normalize_identifier(text)
    if address and not is_email_address(address):
        raise PydanticCustomError(
            "invalid_email", "must be one email address, such as ana@example.org"
        )
    return address or None


IDENTIFIER = AfterValidator(_validate_identifier)

Username = Annotated[
    str, constrain_text(min_length=1, max_length=MAX_USERNAME_LENGTH), SINGLE_LINE, IDENTIFIER
]
DisplayName = Annotated[
    str, constrain_text(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE
]
RoleName = Annotated[Role, BeforeValidator(lambda role: str(role).lower())]
EmailAddress = Annotated[
    str, constrain_text(max_length=MAX_EMAIL_LENGTH), AfterValidator(_validate_email)
]
