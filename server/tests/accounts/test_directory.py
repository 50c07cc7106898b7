from uuid import UUID

import pytest
from pydantic import ValidationError

from slotline.core.config import Settings
from slotline.domains.directory.entries import parse_entry
from slotline.jobs.worker import create_celery
from tests.support.clock import DEFAULT_NOW

# As Active Directory sends it: the first three fields are little-endian.
GUID = bytes.fromhex("78563412341278561234567812345678")
PERSON = {"objectGUID": [GUID], "sAMAccountName": [b"radu"]}


def test_guid_is_read_as_active_directory_shows_it():
    entry = parse_entry("cn=Radu", PERSON, DEFAULT_NOW)

    assert entry.id == UUID("12345678-1234-5678-1234-567812345678")


def test_entry_without_an_id_is_ignored():
    assert parse_entry("cn=Radu", {"uid": [b"radu"]}, DEFAULT_NOW) is None


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("userAccountControl", b"512", False),
        ("userAccountControl", b"514", True),
        ("userAccountControl", b"4096", True),
        ("accountExpires", b"0", False),
        ("accountExpires", b"9223372036854775807", False),
        ("pwdAccountLockedTime", b"20270201075900Z", False),
        ("pwdAccountLockedTime", b"000001010000Z", True),
        ("nsAccountLock", b"TRUE", True),
    ],
)
def test_attribute_decides_whether_the_entry_is_disabled(name, value, expected):
    assert parse_entry("cn=Radu", PERSON | {name: [value]}, DEFAULT_NOW).is_disabled is expected


def test_directory_without_a_service_password_is_refused(settings):
    values = {"ldap_url": "ldaps://ldap.test", "ldap_bind_dn": "cn=a", "ldap_base_dn": "dc=a"}

    with pytest.raises(ValidationError, match="SLOTLINE_LDAP_BIND_PASSWORD"):
        Settings(**dict(settings) | values)


def test_worker_synchronises_at_least_twice_an_hour(settings, clock):
    celery = create_celery(settings.model_copy(update={"ldap_url": "ldaps://ldap.test"}), clock)

    assert celery.conf.beat_schedule["sync_directory"]["schedule"].total_seconds() <= 1800
