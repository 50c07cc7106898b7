"""Inserts rows directly, without the API's rules."""

import itertools
from types import SimpleNamespace

from passlib.hash import bcrypt_sha256
from sqlalchemy import func, insert, select, text, update

from slotline.domains.accounts.sessions import create_session
from slotline.domains.organisation.service import save_setting
from slotline.models.accounts import UserRow
from slotline.models.blackouts import BlackoutRow
from slotline.models.metadata import metadata
from slotline.models.reservations import ReservationRow
from slotline.models.resources import OpeningPeriodRow, ResourceAdminRow, ResourceRow
from tests.support.clock import parse_time

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


async def delete_all_rows(database):
    async with database.begin() as connection:
        # One statement, because every test runs this.
        deletes = "".join(f"DELETE FROM {table.name};" for table in metadata.sorted_tables[::-1])
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))


class Factory:
    def __init__(self, database, settings, clock):
        self.database = database
        self.settings = settings
        self.clock = clock
        self.sequence = itertools.count(1)

    async def execute(self, statement, **params):
        """Run a statement, or an SQL string, and commit it."""
        async with self.database.begin() as connection:
            executable = text(statement) if isinstance(statement, str) else statement
            return await connection.execute(executable, params)

    async def insert_row(self, model, **values):
        result = await self.execute(insert(model).values(values).returning(*model.__table__.c))
        return SimpleNamespace(**result.mappings().one())

    async def update_row(self, model, row_id, **values):
        await self.execute(update(model).where(model.id == row_id).values(values))

    async def load_row(self, model, row_id):
        return (await self.execute(select(model.__table__).where(model.id == row_id))).one()

    async def count_rows(self, model, *conditions):
        statement = select(func.count()).select_from(model).where(*conditions)
        return (await self.execute(statement)).scalar_one()

    async def create_user(self, **values):
        """Return a signed-in user: the row's columns, `token` and `headers`."""
        number = next(self.sequence)
        defaults = {
            "username": f"user{number}",
            "display_name": f"User {number}",
            "password_hash": PASSWORD_HASH,
        }
        user = await self.insert_row(UserRow, **defaults | values)
        user.token = await self.create_token(user)
        user.headers = {"Authorization": f"Bearer {user.token}"}
        return user

    async def create_token(self, user):
        async with self.database.begin() as connection:
            issued = await create_session(
                connection, user.id, now=self.clock(), settings=self.settings
            )
        return issued.token

    async def create_admin(self, *resources, **values):
        admin = await self.create_user(role="admin", **values)
        for resource in resources:
            await self.insert_row(ResourceAdminRow, resource_id=resource.id, user_id=admin.id)
        return admin

    async def create_resource(self, **values):
        defaults = {
            "name": f"Room {next(self.sequence)}",
            "type": "room",
            "max_booking_minutes": 120,
        }
        return await self.insert_row(ResourceRow, **defaults | values)

    async def create_reservation(self, resource, user, start="10:00", end="11:00", **values):
        defaults = {
            "resource_id": resource.id,
            "user_id": user.id,
            "start_at": parse_time(start),
            "end_at": parse_time(end),
            "created_at": self.clock(),
            "updated_at": self.clock(),
        }
        return await self.insert_row(ReservationRow, **defaults | values)

    async def create_blackout(self, resource, start="10:00", end="11:00", reason="Maintenance"):
        return await self.insert_row(
            BlackoutRow,
            resource_id=resource.id,
            start_at=parse_time(start),
            end_at=parse_time(end),
            reason=reason,
        )

    async def create_opening_hours(self, resource, opens_hour, closes_hour, weekdays=range(1, 8)):
        for weekday in weekdays:
            await self.insert_row(
                OpeningPeriodRow,
                resource_id=resource.id,
                weekday=weekday,
                opens_minute=int(opens_hour * 60),
                closes_minute=int(closes_hour * 60),
            )

    async def set_setting(self, key, value):
        async with self.database.begin() as connection:
            await save_setting(connection, key, value)
