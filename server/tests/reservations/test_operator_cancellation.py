import pytest

from slotline.core.errors import ApiError
from slotline.domains.reservations.operator import (
    cancel_pending_reservations_of_user,
    cancel_reservation_as_operator,
)
from slotline.models.notifications import NotificationRow
from tests.support.api import get_json, post_reservation


@pytest.fixture
def cancel_as_operator(database, clock):
    async def cancel_reservation(reservation, reason="Flooded"):
        async with database.begin() as connection:
            await cancel_reservation_as_operator(
                connection, reservation.id, reason=reason, now=clock(), mail_enabled=False
            )

    return cancel_reservation


async def test_cancellation_releases_the_slot(
    client, member, resource, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    assert (await post_reservation(client, member, resource)).status_code == 201


async def test_cancellation_is_recorded_without_an_actor(
    client, member, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    [event] = (await get_json(client, member, f"/reservations/{approved_reservation.id}"))[
        "history"
    ]

    assert (event["type"], event["actorId"], event["reason"]) == ("cancelled", None, "Flooded")


async def test_cancellation_notifies_the_owner(
    factory, member, approved_reservation, cancel_as_operator
):
    await cancel_as_operator(approved_reservation)

    assert await factory.count_rows(NotificationRow, NotificationRow.user_id == member.id) == 1


async def test_second_cancellation_is_refused(approved_reservation, cancel_as_operator):
    await cancel_as_operator(approved_reservation)

    with pytest.raises(ApiError, match="already cancelled"):
        await cancel_as_operator(approved_reservation)


@pytest.mark.parametrize("reason", [" ", "x" * 201])
async def test_invalid_reason_is_refused(approved_reservation, cancel_as_operator, reason):
    with pytest.raises(ApiError, match="1 to 200 characters"):
        await cancel_as_operator(approved_reservation, reason)


async def test_only_the_users_pending_requests_are_cancelled(
    database, factory, clock, member, other_member, resource, reservation, approved_reservation
):
    await factory.create_reservation(resource, other_member)

    async with database.begin() as connection:
        cancelled = await cancel_pending_reservations_of_user(connection, member.id, now=clock())

    assert [(item.id, item.status) for item in cancelled] == [(reservation.id, "cancelled")]
