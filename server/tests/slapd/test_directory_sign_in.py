import asyncio
import socket
from functools import partial

import pytest
import trustme

from slotline.domains.accounts.credentials import set_sign_in_method
from slotline.domains.directory.client import find_entry, verify_entry_password
from slotline.domains.membership.deactivation import deactivate_user
from slotline.models.accounts import UserRow
from tests.support.accounts import run_as_operator
from tests.support.api import get_error, get_with_token, log_in
from tests.support.factory import PASSWORD
from tests.support.slapd import DIRECTORY_PASSWORD

INVALID_CREDENTIALS = (401, "invalid_credentials")
DIRECTORY_UNAVAILABLE = (503, "directory_unavailable")

pytestmark = pytest.mark.usefixtures("radu_dn")

log_in_as_radu = partial(log_in, username="radu", password=DIRECTORY_PASSWORD)


async def get_me(client, **credentials):
    token = (await log_in_as_radu(client, **credentials)).json()["token"]
    return (await get_with_token(client, token)).json()


async def test_first_sign_in_creates_a_member(client):
    me = await get_me(client)

    assert (me["displayName"], me["email"], me["role"], me["isDirectoryUser"]) == (
        "Radu Stan",
        "radu@example.test",
        "member",
        True,
    )


@pytest.mark.parametrize("username", ["RADU", "radu@example.test"])
async def test_other_spelling_is_the_same_account(client, username):
    first_id = (await get_me(client, username=username))["id"]

    assert (await get_me(client))["id"] == first_id


async def test_simultaneous_first_sign_ins_both_succeed(client):
    responses = await asyncio.gather(log_in_as_radu(client), log_in_as_radu(client))

    assert [response.status_code for response in responses] == [200, 200]


async def test_numeric_username_keeps_its_zeros(client, slapd):
    slapd.add_person("Agent", uid="007")

    assert (await get_me(client, username="007"))["username"] == "007"


async def test_ldaps_signs_in(open_client, slapd):
    async with open_client(ldap_url=slapd.tls_url) as client:
        assert (await log_in_as_radu(client)).status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "\0", f"{DIRECTORY_PASSWORD}\0tail"])
async def test_wrong_password_is_refused(client, password):
    assert get_error(await log_in_as_radu(client, password=password)) == INVALID_CREDENTIALS


async def test_empty_password_is_refused(settings, clock):
    entry = await find_entry(settings, "radu", clock())

    assert not await verify_entry_password(settings, entry, "")


@pytest.mark.parametrize("username", ["*", "rad*", "x)(uid=radu", "\\72adu", "{username}"])
async def test_filter_syntax_in_the_username_matches_nobody(client, username):
    assert get_error(await log_in_as_radu(client, username=username)) == INVALID_CREDENTIALS


async def test_address_of_two_people_signs_nobody_in(client, slapd):
    slapd.add_person("Other", uid="other", mail="radu@example.test")

    response = await log_in_as_radu(client, username="radu@example.test")

    assert get_error(response) == INVALID_CREDENTIALS


@pytest.mark.parametrize(
    ("user_filter", "expected_status"),
    [("(sn=Radu Stan)", 200), ("(sn=Other)", 401), ("(uid={username})", 200)],
)
async def test_user_filter_decides_who_signs_in(open_client, user_filter, expected_status):
    async with open_client(ldap_user_filter=user_filter) as client:
        assert (await log_in_as_radu(client)).status_code == expected_status


async def test_filter_on_the_address_signs_in_again(open_client):
    async with open_client(ldap_user_filter="(mail={username})") as client:
        await log_in_as_radu(client, username="radu@example.test")

        assert (await log_in_as_radu(client, username="radu@example.test")).status_code == 200


async def test_address_signs_in_with_a_filter_on_the_username(open_client):
    async with open_client(ldap_user_filter="(uid={username})") as client:
        await log_in_as_radu(client)

        assert (await log_in_as_radu(client, username="radu@example.test")).status_code == 200


async def test_wrong_passwords_are_throttled(open_client):
    async with open_client(max_password_failures=1) as client:
        await log_in(client, "radu", "wrong password")

        assert get_error(await log_in_as_radu(client)) == (429, "rate_limited")


async def test_correct_password_resets_the_count(open_client):
    async with open_client(max_password_failures=1) as client:
        assert [(await log_in_as_radu(client)).status_code for _ in range(3)] == [200] * 3


async def test_count_does_not_link_an_email_address_to_its_username(open_client):
    async with open_client(max_password_failures=1) as client:
        await log_in(client, "radu@example.test", "wrong password")

        assert get_error(await log_in(client, "radu", "wrong password")) == INVALID_CREDENTIALS


@pytest.mark.parametrize(("failure_count", "expected_status"), [(1, 200), (2, 401)])
async def test_further_spellings_allow_no_further_guesses(
    open_client, failure_count, expected_status
):
    async with open_client(max_password_failures=1) as client:
        # The directory matches full-width letters with ordinary ones.
        for username in ["\uff52adu", "r\uff41du"][:failure_count]:
            await log_in(client, username, "wrong password")

        assert (await log_in_as_radu(client)).status_code == expected_status


async def test_directory_password_does_not_reset_the_count_of_a_local_account(
    open_client, slapd, member
):
    slapd.add_person("Other", uid="other", mail=member.username)
    async with open_client(max_password_failures=1) as client:
        await log_in(client, member.username, DIRECTORY_PASSWORD)

        assert get_error(await log_in(client)) == (429, "rate_limited")


@pytest.mark.parametrize("username", ["radu", "radu@example.test"])
@pytest.mark.parametrize("active", [True, False])
async def test_local_account_is_not_taken_over(client, factory, username, active):
    await factory.create_user(username="Radu", active=active)

    assert get_error(await log_in_as_radu(client, username=username)) == INVALID_CREDENTIALS


async def test_new_person_with_a_previous_username_gets_no_account(client, slapd, radu_dn):
    await log_in_as_radu(client)
    slapd.delete_entry(radu_dn)
    slapd.add_person("Radu Stan", uid="radu")

    assert get_error(await log_in_as_radu(client)) == INVALID_CREDENTIALS


async def test_account_that_the_operator_handed_over_signs_in(client, factory):
    user = await factory.create_user(username="radu")

    await run_as_operator(factory, partial(set_sign_in_method, is_directory_user=True), [user.id])

    assert (await get_me(client))["id"] == user.id


async def test_deactivation_by_the_operator_outlasts_a_sign_in(client, factory):
    await run_as_operator(factory, deactivate_user, (await get_me(client))["id"])

    assert get_error(await log_in_as_radu(client)) == INVALID_CREDENTIALS


async def test_directory_user_cannot_set_a_local_password(client):
    token = (await log_in_as_radu(client)).json()["token"]

    response = await client.post(
        "/me/password",
        json={"currentPassword": DIRECTORY_PASSWORD, "newPassword": PASSWORD},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert get_error(response) == (403, "forbidden")


async def test_outage_is_reported(client, slapd):
    slapd.stop()

    assert get_error(await log_in_as_radu(client)) == DIRECTORY_UNAVAILABLE


async def test_local_account_signs_in_during_an_outage(client, slapd, member):
    slapd.stop()

    assert (await log_in(client)).status_code == 200


@pytest.mark.parametrize("username", ["member1", "radu", "nobody"])
async def test_outage_answers_wrong_passwords_alike(open_client, slapd, member, username):
    slapd.stop()

    async with open_client(max_password_failures=1) as client:
        responses = [await log_in(client, username, "wrong password") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 429]


@pytest.mark.parametrize("scheme", ["ldap", "ldaps"])
async def test_silent_directory_delays_no_local_account(open_client, member, scheme):
    with socket.create_server(("127.0.0.1", 0)) as silent_socket:
        url = f"{scheme}://127.0.0.1:{silent_socket.getsockname()[1]}"
        async with open_client(ldap_url=url) as client:
            requests = asyncio.as_completed([log_in_as_radu(client), log_in(client)])

            assert [(await request).status_code for request in requests] == [200, 503]


@pytest.mark.parametrize("url_name", ["url", "tls_url"])
async def test_untrusted_certificate_is_refused(open_client, slapd, tmp_path, url_name):
    trustme.CA().cert_pem.write_to_path(tmp_path / "other.pem")

    async with open_client(
        ldap_url=getattr(slapd, url_name), ldap_ca_file=tmp_path / "other.pem"
    ) as client:
        assert get_error(await log_in_as_radu(client)) == DIRECTORY_UNAVAILABLE


async def test_certificate_of_another_host_is_refused(open_client, slapd):
    async with open_client(ldap_url=f"ldaps://localhost:{slapd.tls_port}") as client:
        assert get_error(await log_in_as_radu(client)) == DIRECTORY_UNAVAILABLE


async def test_failed_sign_in_creates_no_account(client, factory):
    await log_in_as_radu(client, password="wrong password")

    assert await factory.count_rows(UserRow) == 0
