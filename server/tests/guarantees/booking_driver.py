"""Blocking access to the API and the operator's functions, for a thread that runs Hypothesis."""

import asyncio
from datetime import timedelta

from slotline.core.schema_types import MAX_TIME
from slotline.domains.context import AppContext, OperatorContext
from slotline.domains.reservations.no_shows import release_no_shows
from slotline.models.uptime import UptimeRow
from tests.guarantees.booking_model import GROUP_NAME, ResourceModel
from tests.guarantees.usage_model import UsageModel
from tests.support.accounts import create_group
from tests.support.clock import DEFAULT_NOW
from tests.support.factory import delete_all_rows

MONDAY = DEFAULT_NOW.replace(hour=0)
MINUTE = timedelta(minutes=1)


def format_interval(minutes):
    start, end = (MONDAY + minute * MINUTE for minute in (minutes.start, minutes.stop))
    return {"start": f"{start:%Y-%m-%dT%H:%M:%SZ}", "end": f"{end:%Y-%m-%dT%H:%M:%SZ}"}


def get_error_code(response):
    """Return None for a success, the rule's code for a 422, and otherwise the error's code."""
    if response.is_success:
        return None
    error = response.json()
    return next(iter(error["fieldErrors"].values()), error)["code"]


class BookingDriver:
    def __init__(self, client, factory):
        self.client = client
        self.factory = factory
        self.loop = asyncio.get_running_loop()
        self.users = {}

    def reset_data(self):
        """Leave two resources, an administrator for each and two members, and return the model."""
        return self._run_coroutine(self._reset_data())

    def send_request(self, user_id, method, path, body=None, headers=None):
        all_headers = self.users[user_id].headers | (headers or {})
        return self._run_coroutine(
            self.client.request(method, path, json=body, headers=all_headers)
        )

    def list_items(self, user_id, path):
        return self.send_request(user_id, "GET", path).raise_for_status().json()["items"]

    def run_as_operator(self, function, *arguments):
        async def run_in_transaction():
            async with self.factory.database.begin() as connection:
                context = OperatorContext(connection, self.factory.clock(), self.factory.settings)
                await function(context, *arguments)

        self._run_coroutine(run_in_transaction())

    def release_no_shows(self):
        factory = self.factory
        self._run_coroutine(
            release_no_shows(AppContext(factory.settings, factory.clock, factory.database))
        )

    def _run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def _reset_data(self):
        await delete_all_rows(self.factory.database)
        self.factory.clock.now = DEFAULT_NOW
        users = [await self.factory.create_user() for _ in range(2)]
        resources = {}
        for _ in range(2):
            resource = await self.factory.create_resource()
            users.append(await self.factory.create_admin(resource))
            resources[resource.id] = ResourceModel(
                resource.name, users[-1].id, resource.max_booking_minutes
            )
        self.users = {user.id: user for user in users}
        await create_group(self.factory, GROUP_NAME, users[0])
        await self.factory.insert_row(UptimeRow, id=1, up_since=MONDAY, last_seen_at=MAX_TIME)
        return UsageModel((DEFAULT_NOW - MONDAY) // MINUTE, resources, users[0].id)
