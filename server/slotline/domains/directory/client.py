"""Searches the directory and checks passwords against it, over verified TLS only.

Calls run in threads of their own, because bonsai's asyncio connection blocks the event loop
during an ldaps:// handshake.
"""

import asyncio
import os
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import partial
from itertools import islice
from typing import TypeVar
from uuid import UUID

import bonsai

from slotline.core.config import Settings
from slotline.core.errors import ApiError, ErrorCode
from slotline.domains.directory import entries
from slotline.domains.directory.entries import DirectoryEntry

TIMEOUT_SECONDS = 4
# Below the size limits of OpenLDAP (500) and Active Directory (1,000).
IDS_PER_SEARCH = 100

ResultT = TypeVar("ResultT")

# bonsai's timeout does not cover that handshake. libldap's does, on a blocking connection.
os.environ.setdefault("LDAPNETWORK_TIMEOUT", str(TIMEOUT_SECONDS))
bonsai.set_connect_async(False)

_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="directory")


class DirectoryUnavailableError(ApiError):
    """The directory gave no usable answer. `cause_text` is for the operator, not for responses."""

    def __init__(self, cause_text: str) -> None:
        super().__init__(ErrorCode.DIRECTORY_UNAVAILABLE)
        self.cause_text = cause_text


async def find_entry(settings: Settings, username: str, now: datetime) -> DirectoryEntry | None:
    """Return the one person that `username` matches."""
    search_filter = entries.build_username_filter(settings.ldap_user_filter, username)
    matches = await _run_call(lambda: _search(settings, search_filter, now, max_count=2))
    return matches[0] if len(matches) == 1 else None


async def list_entries(
    settings: Settings, entry_ids: Sequence[UUID], now: datetime
) -> list[DirectoryEntry]:
    """Return those of `entry_ids` that still match the user filter."""
    matches = []
    for index in range(0, len(entry_ids), IDS_PER_SEARCH):
        batch = entry_ids[index : index + IDS_PER_SEARCH]
        search_filter = entries.build_id_filter(settings.ldap_user_filter, batch)
        matches += await _run_call(partial(_search, settings, search_filter, now, len(batch)))
    return matches


async def has_entries(settings: Settings, now: datetime) -> bool:
    search_filter = entries.build_everyone_filter(settings.ldap_user_filter)
    return bool(await _run_call(lambda: _search(settings, search_filter, now, IDS_PER_SEARCH)))


async def verify_entry_password(settings: Settings, entry: DirectoryEntry, password: str) -> bool:
    # A bind with an empty password is anonymous, and can succeed (RFC 4513, section 5.1.2).
    # libldap would end the password at a NUL.
    if entry.is_disabled or not password or "\0" in password:
        return False

    def bind_as_user() -> bool:
        try:
            _connect(settings, entry.dn, password).close()
        except (bonsai.AuthenticationError, bonsai.errors.UnwillingToPerform):
            return False
        return True

    return await _run_call(bind_as_user)


async def _run_call(call: Callable[[], ResultT]) -> ResultT:
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return await asyncio.wrap_future(_executor.submit(call))
    except TimeoutError as error:
        raise DirectoryUnavailableError(f"no answer in {TIMEOUT_SECONDS} s") from error
    except bonsai.LDAPError as error:
        raise DirectoryUnavailableError(str(error)) from error


def _search(
    settings: Settings, search_filter: str, now: datetime, max_count: int
) -> list[DirectoryEntry]:
    bind_password = settings.ldap_bind_password.get_secret_value()
    with _connect(settings, settings.ldap_bind_dn, bind_password) as connection:
        page = connection.paged_search(
            settings.ldap_base_dn,
            bonsai.LDAPSearchScope.SUBTREE,
            search_filter,
            entries.ATTRIBUTES,
            timeout=TIMEOUT_SECONDS,
            page_size=max_count,
        )
        parsed = (entries.parse_entry(str(item.dn), item, now) for item in page)
        return list(islice(filter(None, parsed), max_count))


def _connect(settings: Settings, dn: str, password: str) -> bonsai.LDAPConnection:
    # With `tls`, an ldap:// connection fails unless StartTLS succeeds.
    client = bonsai.LDAPClient(settings.ldap_url, tls=settings.ldap_url.startswith("ldap://"))
    client.set_cert_policy("demand")
    if settings.ldap_ca_file is not None:
        client.set_ca_cert(str(settings.ldap_ca_file))
    # Otherwise bonsai converts what looks like a number, such as the uid "007".
    client.set_raw_attributes(entries.ATTRIBUTES)
    client.set_credentials("SIMPLE", user=dn, password=password)
    return client.connect(timeout=TIMEOUT_SECONDS)
