import pytest

from slotline.models.reservations import ReservationRow
from tests.support.api import get_error, post_message, post_reservation

MAX_WRITES_PER_MINUTE = 2


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"max_writes_per_minute": MAX_WRITES_PER_MINUTE})


@pytest.fixture(autouse=True)
async def writes_at_the_limit(client, member, resource):
    for _ in range(MAX_WRITES_PER_MINUTE):
        assert (await post_message(client, member, resource)).status_code == 201


async def test_next_write_returns_429_and_stores_nothing(client, factory, member, resource):
    response = await post_reservation(client, member, resource)

    assert get_error(response) == (429, "rate_limited")
    assert await factory.count_rows(ReservationRow) == 0


async def test_retry_after_is_the_rest_of_the_minute(client, clock, member, resource):
    clock.advance(seconds=45)

    assert (await post_message(client, member, resource)).headers["Retry-After"] == "15"


async def test_next_minute_accepts_writes(client, clock, member, resource):
    clock.advance(minutes=1)

    assert (await post_message(client, member, resource)).status_code == 201


async def test_other_user_can_write(client, other_member, resource):
    assert (await post_message(client, other_member, resource)).status_code == 201


async def test_user_can_still_read(client, member):
    assert (await client.get("/reservations", headers=member.headers)).status_code == 200


async def test_user_can_still_log_out(client, member):
    assert (await client.post("/logout", headers=member.headers)).status_code == 204
