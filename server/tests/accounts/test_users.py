import asyncio

import pytest
from pydantic import ValidationError

from slotline.core.errors import ApiError
from slotline.domains.accounts.schemas import UserChanges, UserFields
from slotline.domains.accounts.users import create_user, save_user_changes, update_user
from slotline.domains.membership.deactivation import deactivate_user
from slotline.models.accounts import UserRow
from tests.support.accounts import run_as_operator

NO_OPERATOR = UserChanges(is_operator=False)


@pytest.fixture
async def operator(factory):
    return await factory.create_user(is_operator=True)


def get_field_codes(error):
    return {field: item.code for field, item in error.value.field_errors.items()}


def test_changes_cannot_bypass_deactivation():
    with pytest.raises(ValidationError):
        UserChanges(active=False)


def test_display_name_keeps_its_joiners():
    name = "علی\u200cرضا"

    assert UserFields(username="ali", display_name=name).display_name == name


async def test_taken_username_is_an_error_of_that_field(factory, member):
    fields = UserFields(username="MEMBER1", display_name="Maria")

    with pytest.raises(ApiError) as error:
        await run_as_operator(factory, create_user, fields, None)

    assert get_field_codes(error) == {"username": "username_taken"}


async def test_each_user_gets_only_their_own_changes(factory, member, other_member):
    changes = {member.id: UserChanges(role="admin"), other_member.id: UserChanges(email="o@a.ro")}

    await run_as_operator(factory, save_user_changes, changes)

    rows = [await factory.load_row(UserRow, user_id) for user_id in changes]
    assert [(row.role, row.email) for row in rows] == [("admin", None), ("member", "o@a.ro")]


async def test_console_cannot_demote_the_last_operator(factory, operator):
    with pytest.raises(ApiError) as error:
        await run_as_operator(factory, update_user, operator.id, NO_OPERATOR, operator=operator)

    assert get_field_codes(error) == {"isOperator": "last_operator"}


async def test_console_cannot_deactivate_the_last_operator(factory, operator):
    with pytest.raises(ApiError) as error:
        await run_as_operator(factory, deactivate_user, operator.id, operator=operator)

    assert get_field_codes(error) == {"active": "last_operator"}


async def test_operators_who_demote_each_other_leave_one(factory, operator):
    other = await factory.create_user(is_operator=True)

    await asyncio.gather(
        run_as_operator(factory, update_user, other.id, NO_OPERATOR, operator=operator),
        run_as_operator(factory, update_user, operator.id, NO_OPERATOR, operator=other),
        return_exceptions=True,
    )

    assert await factory.count_rows(UserRow, UserRow.is_operator) == 1
