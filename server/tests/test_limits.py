"""Page size, date range, photo size and sockets are tested with their routes."""

import asyncio
import json

import pytest
from sqlalchemy import text

from slotline.booking.policies import lock_policy
from slotline.database import DatabaseUnavailableError, begin_transaction
from slotline.http.body_limits import MAX_BODY_BYTES, MAX_JSON_DEPTH
from slotline.messages.models import MAX_BODY_LENGTH
from slotline.reservations.models import ReservationRow
from tests.support.api import get_error, get_field_params, post_reservation
from tests.support.notifications import post_message
from tests.support.waiting import wait_until

MAX_WRITES_PER_MINUTE = 2
COUNT_IDLE_TRANSACTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle in transaction'
"""


async def post_content(client, user, content, path="/notifications/read"):
    headers = user.headers | {"Content-Type": "application/json"}
    return await client.post(path, content=content, headers=headers)


def build_nested_body(depth):
    return '{"maxId": 0, "extra": ' + "[" * (depth - 1) + "]" * (depth - 1) + "}"


class TestBodySize:
    async def test_body_at_the_limit_is_accepted(self, client, member):
        response = await post_content(client, member, '{"maxId": 0}'.ljust(MAX_BODY_BYTES))

        assert response.status_code == 200

    async def test_larger_body_returns_413_with_the_limit(self, client, member):
        response = await post_content(client, member, '{"maxId": 0}'.ljust(MAX_BODY_BYTES + 1))

        assert get_error(response) == (413, "body_too_large")
        assert response.json()["params"] == {"maxBytes": MAX_BODY_BYTES}

    @pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data"])
    async def test_endless_body_is_refused(self, client, content_type):
        async def generate_chunks():
            while True:
                yield b" " * 1024
                await asyncio.sleep(0)

        response = await client.post(
            "/login", content=generate_chunks(), headers={"Content-Type": content_type}
        )

        assert get_error(response) == (413, "body_too_large")

    async def test_longest_escaped_message_is_accepted(self, client, member, resource):
        content = json.dumps({"resourceId": resource.id, "body": "🔑" * MAX_BODY_LENGTH})

        assert (await post_content(client, member, content, "/messages")).status_code == 201


class TestJsonNesting:
    async def test_nesting_at_the_limit_is_accepted(self, client, member):
        response = await post_content(client, member, build_nested_body(MAX_JSON_DEPTH))

        assert response.status_code == 200

    @pytest.mark.parametrize("depth", [MAX_JSON_DEPTH + 1, 30_000])
    async def test_deeper_nesting_returns_422_with_the_limit(self, client, member, depth):
        response = await post_content(client, member, build_nested_body(depth))

        assert get_error(response) == (422, "validation_failed")
        assert get_field_params(response, "body") == {"maxDepth": MAX_JSON_DEPTH}

    async def test_brackets_in_text_are_not_nesting(self, client, member, resource):
        assert (await post_message(client, member, resource, "[{" * 100)).status_code == 201


class TestWriteRate:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"max_writes_per_minute": MAX_WRITES_PER_MINUTE})

    @pytest.fixture(autouse=True)
    async def _reach_the_limit(self, client, member, resource):
        for _ in range(MAX_WRITES_PER_MINUTE):
            assert (await post_message(client, member, resource)).status_code == 201

    async def test_next_write_returns_429_and_stores_nothing(
        self, client, factory, member, resource
    ):
        response = await post_reservation(client, member, resource)

        assert get_error(response) == (429, "rate_limited")
        assert await factory.count_rows(ReservationRow) == 0

    async def test_retry_after_is_the_rest_of_the_minute(self, client, clock, member, resource):
        clock.advance(seconds=45)

        assert (await post_message(client, member, resource)).headers["Retry-After"] == "15"

    async def test_next_minute_accepts_writes(self, client, clock, member, resource):
        clock.advance(minutes=1)

        assert (await post_message(client, member, resource)).status_code == 201

    async def test_other_user_can_write(self, client, other_member, resource):
        assert (await post_message(client, other_member, resource)).status_code == 201

    async def test_user_can_still_read(self, client, member):
        assert (await client.get("/reservations", headers=member.headers)).status_code == 200

    async def test_user_can_still_log_out(self, client, member):
        assert (await client.post("/logout", headers=member.headers)).status_code == 204


class TestDatabaseTimeout:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"database_timeout_ms": 300})

    async def test_write_behind_an_abandoned_lock_returns_503(
        self, client, database, member, resource
    ):
        async with database.begin() as connection:
            await lock_policy(connection, resource.id)

            response = await post_reservation(client, member, resource)

        assert get_error(response) == (503, "unavailable")

    async def test_stalled_transaction_is_ended(self, app, factory):
        async def has_ended():
            return (await factory.execute(COUNT_IDLE_TRANSACTIONS)).scalar_one() == 0

        async def stall_transaction():
            database = app.state.context.database
            async with database.connect() as connection, begin_transaction(connection):
                await wait_until(has_ended)
                await connection.execute(text("SELECT 1"))

        with pytest.raises(DatabaseUnavailableError):
            await stall_transaction()
