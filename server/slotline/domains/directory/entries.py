"""Reads a person from an LDAP entry, and builds the filters that find people."""

from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from bonsai import escape_filter_exp

ATTRIBUTES = [
    *("objectGUID", "entryUUID", "sAMAccountName", "uid", "displayName", "cn", "mail"),
    *("userAccountControl", "accountExpires", "pwdAccountLockedTime", "nsAccountLock"),
]

_PLACEHOLDER = "{username}"
_DEFAULT_FILTER = (
    "(&(objectClass=person)(|(uid={username})(sAMAccountName={username})(mail={username})))"
)

# userAccountControl: disabled, or the account of a trust, a workstation or a server.
_NO_SIGN_IN_FLAGS = 0x2 | 0x800 | 0x1000 | 0x2000
_FILE_TIME_EPOCH = datetime(1601, 1, 1, tzinfo=UTC)
# Any other value is a temporary lockout, which a stranger's wrong guesses can cause.
_PERMANENT_LOCK_TIME = "000001010000Z"

Attributes = Mapping[str, Any]


class DirectoryEntry(NamedTuple):
    # Unlike the other fields, it survives a rename and is never given to another person.
    id: UUID
    dn: str
    username: str
    display_name: str
    email: str
    is_disabled: bool


def build_username_filter(user_filter: str | None, username: str) -> str:
    return _expand_filter(user_filter, escape_filter_exp(username))


def build_everyone_filter(user_filter: str | None) -> str:
    return _expand_filter(user_filter, "*")


def build_id_filter(user_filter: str | None, entry_ids: Iterable[UUID]) -> str:
    conditions = "".join(
        f"(entryUUID={entry_id})(objectGUID={_escape_bytes(entry_id.bytes_le)})"
        for entry_id in entry_ids
    )
    return f"(&{build_everyone_filter(user_filter)}(|{conditions}))"


def parse_entry(dn: str, attributes: Attributes, now: datetime) -> DirectoryEntry | None:
    """Return None if the entry has no id or no username."""
    entry_id = _read_id(attributes)
    username = _read_text(attributes, "sAMAccountName", "uid")
    if entry_id is None or not username:
        return None
    return DirectoryEntry(
        id=entry_id,
        dn=dn,
        username=username,
        display_name=_read_text(attributes, "displayName", "cn") or username,
        email=_read_text(attributes, "mail"),
        is_disabled=_is_disabled(attributes, now),
    )


def _expand_filter(user_filter: str | None, value: str) -> str:
    """A `user_filter` without the placeholder narrows the default filter."""
    template = user_filter or ""
    if _PLACEHOLDER not in template:
        template = f"(&{template}{_DEFAULT_FILTER})"
    return template.replace(_PLACEHOLDER, value)


def _escape_bytes(value: bytes) -> str:
    return "".join(f"\\{byte:02x}" for byte in value)


def _read_id(attributes: Attributes) -> UUID | None:
    if guids := attributes.get("objectGUID"):
        return UUID(bytes_le=guids[0])
    entry_uuid = _read_text(attributes, "entryUUID")
    return UUID(entry_uuid) if entry_uuid else None


def _read_text(attributes: Attributes, *names: str) -> str:
    """Return the first value of the first of `names` that is present, or ""."""
    values = (value for name in names for value in attributes.get(name, ()))
    return bytes(next(values, b"")).decode(errors="replace")


def _is_disabled(attributes: Attributes, now: datetime) -> bool:
    # Active Directory counts in 100 ns from 1601, and 0 is "never".
    expiry = int(_read_text(attributes, "accountExpires") or 0)
    return (
        bool(int(_read_text(attributes, "userAccountControl") or 0) & _NO_SIGN_IN_FLAGS)
        or 0 < expiry <= (now - _FILE_TIME_EPOCH) // timedelta(microseconds=1) * 10
        or _read_text(attributes, "pwdAccountLockedTime") == _PERMANENT_LOCK_TIME
        or _read_text(attributes, "nsAccountLock").lower() == "true"
    )
