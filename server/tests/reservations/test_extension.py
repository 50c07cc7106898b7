import pytest

from slotline.models.resources import ResourceRow
from tests.support.api import get_field_codes, list_items, post_action, post_reservation


@pytest.fixture
async def resource(factory):
    return await factory.create_resource(allow_release=True, buffer_minutes=30)


async def list_extensions(client, user, reservation):
    items = await list_items(client, user, f"/reservations/{reservation.id}/extensions")
    return [f"{item['start'][11:16]}-{item['end'][11:16]}" for item in items]


async def test_free_resource_offers_the_usual_lengths(client, member, approved_reservation):
    assert await list_extensions(client, member, approved_reservation) == [
        "11:00-11:15",
        "11:00-11:30",
        "11:00-12:00",
        "11:00-13:00",
    ]


async def test_longest_offer_stops_at_the_next_buffer(
    client, factory, member, other_member, resource, approved_reservation
):
    await factory.create_reservation(resource, other_member, "12:10", "13:00", status="approved")

    assert (await list_extensions(client, member, approved_reservation))[-1] == "11:00-11:40"


async def test_offers_follow_an_earlier_extension(
    client, factory, member, resource, approved_reservation
):
    await factory.create_reservation(resource, member, "11:00", "11:15", status="approved")

    assert (await list_extensions(client, member, approved_reservation))[0] == "11:15-11:30"


async def test_resource_without_release_offers_nothing(
    client, factory, member, resource, approved_reservation
):
    await factory.update_row(ResourceRow, resource.id, allow_release=False)

    assert await list_extensions(client, member, approved_reservation) == []


async def test_owner_adjoins_their_reservation_without_a_buffer(
    client, member, resource, approved_reservation
):
    assert (await post_reservation(client, member, resource, "11:00", "12:00")).status_code == 201


async def test_extension_can_be_approved(
    client, factory, member, admin, resource, approved_reservation
):
    extension = await factory.create_reservation(resource, member, "11:00", "12:00")

    assert (await post_action(client, admin, extension, "approve")).status_code == 200


async def test_owner_keeps_the_buffer_after_a_gap(client, member, resource, approved_reservation):
    response = await post_reservation(client, member, resource, "11:05", "12:00")

    assert get_field_codes(response) == {"start": "buffer_conflict"}


async def test_other_member_keeps_the_buffer(client, other_member, resource, approved_reservation):
    response = await post_reservation(client, other_member, resource, "11:00", "12:00")

    assert get_field_codes(response) == {"start": "buffer_conflict"}


async def test_owner_keeps_the_buffer_where_release_is_off(
    client, factory, member, resource, approved_reservation
):
    await factory.update_row(ResourceRow, resource.id, allow_release=False)

    response = await post_reservation(client, member, resource, "11:00", "12:00")

    assert get_field_codes(response) == {"start": "buffer_conflict"}
