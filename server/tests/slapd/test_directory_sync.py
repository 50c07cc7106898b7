from uuid import uuid4

import pytest
from pydantic import SecretStr

from slotline.domains.checks.sign_in import check_directory
from slotline.domains.context import AppContext
from slotline.domains.membership.directory_sync import sync_directory
from slotline.models.accounts import UserRow
from tests.support.api import get_with_token, log_in
from tests.support.slapd import BASE_DN, DIRECTORY_PASSWORD

ENABLED_ACCOUNT = 512
DISABLED_ACCOUNT = 514
# 2020-01-01, in 100 ns from 1601.
PAST_FILE_TIME = 132223104000000000


@pytest.fixture
def run_sync(settings, clock, database):
    return lambda **values: sync_directory(
        AppContext(settings.model_copy(update=values), clock, database)
    )


@pytest.fixture
def run_check(settings, clock, database):
    async def check_with_settings(**values):
        async with database.connect() as connection:
            return await check_directory(connection, settings.model_copy(update=values), clock())

    return check_with_settings


@pytest.fixture
async def token(client, slapd, radu_dn):
    """The session of the only person who has signed in."""
    slapd.add_person("Ioana Marin", uid="ioana")
    return (await log_in(client, "radu", DIRECTORY_PASSWORD)).json()["token"]


async def test_present_user_keeps_access(client, run_sync, token):
    await run_sync()

    assert (await get_with_token(client, token)).status_code == 200


async def test_removed_user_loses_access(client, slapd, radu_dn, run_sync, token):
    slapd.delete_entry(radu_dn)

    await run_sync()

    assert (await get_with_token(client, token)).status_code == 401


@pytest.mark.parametrize(
    "attributes", [{"userAccountControl": DISABLED_ACCOUNT}, {"accountExpires": PAST_FILE_TIME}]
)
async def test_disabled_user_loses_access(client, slapd, radu_dn, run_sync, token, attributes):
    slapd.modify_entry(radu_dn, **attributes)

    await run_sync()

    assert (await get_with_token(client, token)).status_code == 401


async def test_user_who_left_the_filter_loses_access(client, run_sync, token):
    await run_sync(ldap_user_filter="(uid=ioana)")

    assert (await get_with_token(client, token)).status_code == 401


async def test_disabled_user_cannot_sign_in(client, slapd, radu_dn):
    slapd.modify_entry(radu_dn, userAccountControl=DISABLED_ACCOUNT)

    assert (await log_in(client, "radu", DIRECTORY_PASSWORD)).status_code == 401


async def test_user_who_is_enabled_again_signs_in(client, slapd, radu_dn, run_sync, token):
    slapd.modify_entry(radu_dn, userAccountControl=DISABLED_ACCOUNT)
    await run_sync()

    slapd.modify_entry(radu_dn, userAccountControl=ENABLED_ACCOUNT)

    assert (await log_in(client, "radu", DIRECTORY_PASSWORD)).status_code == 200


async def test_renamed_user_keeps_the_account(client, slapd, radu_dn, run_sync, token):
    slapd.modify_entry(radu_dn, uid="rstan", displayName="Radu Ștefan")

    await run_sync()

    me = (await get_with_token(client, token)).json()
    assert (me["username"], me["displayName"]) == ("rstan", "Radu Ștefan")


async def test_outage_removes_nobody(client, slapd, run_sync, token):
    slapd.stop()

    await run_sync()

    assert (await get_with_token(client, token)).status_code == 200


@pytest.mark.parametrize(
    "values",
    [
        {"ldap_user_filter": "(uid=nobody)"},
        {"ldap_base_dn": f"ou=absent,{BASE_DN}"},
        {"ldap_bind_password": SecretStr("wrong password")},
    ],
)
async def test_empty_or_refused_answer_removes_nobody(client, run_sync, token, values):
    await run_sync(**values)

    assert (await get_with_token(client, token)).status_code == 200


async def test_more_users_than_the_size_limit_keep_access(slapd, factory, run_sync):
    for index in range(250):
        guid = uuid4()
        slapd.add_person(f"p{index}", sAMAccountName=f"p{index}", objectGUID=guid.bytes_le)
        await factory.insert_row(
            UserRow,
            username=f"p{index}",
            display_name="Outdated",
            is_directory_user=True,
            directory_id=guid,
        )

    await run_sync()

    assert (
        await factory.count_rows(UserRow, UserRow.active, UserRow.display_name != "Outdated") == 250
    )


async def test_check_passes_on_a_directory_above_the_size_limit(slapd, run_check):
    for index in range(250):
        slapd.add_person(f"p{index}", uid=f"p{index}")

    assert (await run_check()).status == "ok"


async def test_check_reports_a_wrong_service_password(run_check, radu_dn):
    result = await run_check(ldap_bind_password=SecretStr("wrong password"))

    assert "Invalid credentials" in result.detail


async def test_check_reports_a_filter_that_matches_nobody(run_check, radu_dn):
    assert (await run_check(ldap_user_filter="(uid=nobody)")).status == "error"


async def test_check_reports_an_overdue_sync(clock, run_check, token):
    clock.advance(minutes=61)

    assert "not synchronised since" in (await run_check()).detail


async def test_sync_satisfies_the_check(clock, run_sync, run_check, token):
    clock.advance(minutes=61)

    await run_sync()

    assert (await run_check()).status == "ok"
