import pytest

from tests.support.api import get_error, post_action


async def test_cancel_needs_no_body(client, member, reservation):
    response = await client.post(f"/reservations/{reservation.id}/cancel", headers=member.headers)

    assert response.json()["status"] == "cancelled"


async def test_only_the_owner_can_cancel(client, admin, reservation):
    assert get_error(await post_action(client, admin, reservation, "cancel")) == (403, "forbidden")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("approved", "already_reviewed"),
        ("rejected", "already_reviewed"),
        ("cancelled", "already_cancelled"),
    ],
)
async def test_final_status_cannot_be_cancelled(
    client, factory, member, resource, status, expected_code
):
    reservation = await factory.create_reservation(resource, member, status=status)

    response = await post_action(client, member, reservation, "cancel")

    assert get_error(response) == (409, expected_code)
