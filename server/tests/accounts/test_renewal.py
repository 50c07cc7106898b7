from slotline.domains.accounts.credentials import sign_out_user
from tests.support.accounts import run_as_operator
from tests.support.api import get_with_token


async def renew_session(client, user):
    return await client.post("/me/session", headers=user.headers)


async def test_renewed_session_lasts_30_days_from_the_renewal(client, clock, member):
    clock.advance(days=20)

    assert (await renew_session(client, member)).json()["expiresAt"] == "2027-03-23T08:00:00Z"


async def test_renewed_token_outlives_the_first_expiry(client, clock, member):
    clock.advance(days=20)
    token = (await renew_session(client, member)).json()["token"]
    clock.advance(days=20)

    assert (await get_with_token(client, token)).status_code == 200


async def test_previous_token_works_when_the_response_is_lost(client, member):
    await renew_session(client, member)

    assert (await get_with_token(client, member.token)).status_code == 200


async def test_logout_with_the_previous_token_ends_the_renewed_one(client, clock, member):
    clock.advance(days=1)
    token = (await renew_session(client, member)).json()["token"]

    await client.post("/logout", headers=member.headers)

    assert (await get_with_token(client, token)).status_code == 401


async def test_revoked_session_is_not_renewed(client, factory, member):
    await run_as_operator(factory, sign_out_user, member.id)

    assert (await renew_session(client, member)).status_code == 401


async def test_expired_session_is_not_renewed(client, clock, member):
    clock.advance(days=30)

    assert (await renew_session(client, member)).status_code == 401
