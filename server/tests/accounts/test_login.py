import jwt
import pytest

from slotline.domains.accounts.passwords import hash_password
from slotline.models.accounts import UserRow
from tests.support.api import get_error, get_json, get_with_token, log_in
from tests.support.factory import PASSWORD

INVALID_TOKEN = (401, "invalid_token")
INVALID_CREDENTIALS = (401, "invalid_credentials")


async def test_login_returns_a_working_token(client, member):
    session = (await log_in(client)).json()

    assert (await get_with_token(client, session["token"])).json()["id"] == member.id


async def test_session_lasts_30_days(client, member):
    assert (await log_in(client)).json()["expiresAt"] == "2027-03-03T08:00:00Z"


async def test_username_ignores_case_and_spaces(client, member):
    assert (await log_in(client, "Member1 ")).json()["userId"] == member.id


@pytest.mark.parametrize(
    ("username", "password"),
    [("member1", "wrong password"), ("member1", f"{PASSWORD} "), ("nobody", PASSWORD)],
)
async def test_wrong_credentials_return_401(client, member, username, password):
    assert get_error(await log_in(client, username, password)) == INVALID_CREDENTIALS


async def test_inactive_user_cannot_log_in(client, factory, member):
    await factory.update_row(UserRow, member.id, active=False)

    assert get_error(await log_in(client)) == INVALID_CREDENTIALS


async def test_malformed_stored_hash_returns_401(client, factory, member):
    await factory.update_row(UserRow, member.id, password_hash=PASSWORD)

    assert get_error(await log_in(client)) == INVALID_CREDENTIALS


@pytest.mark.parametrize(("last_letter", "expected_status"), [("ș", 200), ("ț", 401)])
async def test_password_counts_past_72_bytes(client, factory, last_letter, expected_status):
    await factory.create_user(username="member1", password_hash=await hash_password("ș" * 37))

    response = await log_in(client, password="ș" * 36 + last_letter)

    assert response.status_code == expected_status


async def test_missing_token_returns_401(client):
    assert get_error(await client.get("/me")) == INVALID_TOKEN


async def test_token_signed_with_another_key_returns_401(client, member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("another-key-" * 4, "HS256"), "HS256")

    assert get_error(await get_with_token(client, token)) == INVALID_TOKEN


async def test_expired_token_returns_401(client, clock, member):
    await get_json(client, member, "/me")
    clock.advance(days=30)

    assert get_error(await get_with_token(client, member.token)) == INVALID_TOKEN


async def test_deactivation_ends_the_session(client, factory, member):
    await get_json(client, member, "/me")
    await factory.update_row(UserRow, member.id, active=False)

    assert get_error(await get_with_token(client, member.token)) == INVALID_TOKEN


async def test_logout_revokes_its_token(client, member):
    await client.post("/logout", headers=member.headers)

    assert get_error(await get_with_token(client, member.token)) == INVALID_TOKEN


async def test_logout_keeps_other_tokens(client, factory, member):
    other_token = await factory.create_token(member)

    await client.post("/logout", headers=member.headers)

    assert (await get_with_token(client, other_token)).status_code == 200


async def test_user_without_a_password_cannot_log_in(client, factory):
    await factory.create_user(username="ana", password_hash=None)

    assert get_error(await log_in(client, "ana")) == INVALID_CREDENTIALS


@pytest.mark.parametrize(("stored", "entered"), [("ana", "ana\u200b"), ("ana\u200b", "ana\u200b")])
async def test_username_with_an_invisible_character_signs_in(client, factory, stored, entered):
    user = await factory.create_user(username=stored)

    assert (await log_in(client, entered)).json()["userId"] == user.id


async def test_email_address_signs_in(client, factory):
    user = await factory.create_user(email="ana@example.org")

    assert (await log_in(client, "Ana@Example.org")).json()["userId"] == user.id


async def test_shared_email_address_does_not_sign_in(client, factory):
    await factory.create_user(email="office@example.org")
    await factory.create_user(email="office@example.org")

    assert get_error(await log_in(client, "office@example.org")) == INVALID_CREDENTIALS


async def test_username_takes_precedence_over_an_email_address(client, factory):
    await factory.create_user(email="ana@example.org")
    user = await factory.create_user(username="ana@example.org")

    assert (await log_in(client, "ana@example.org")).json()["userId"] == user.id
